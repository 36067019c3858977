"""The seed's picks, matches and chats."""

from datetime import timedelta

from dev.factory import Factory
from wellmet.events.models import Event
from wellmet.matching.models import Match
from wellmet.users.models import User

PICKS = {
    "picks_open": {
        "Tom": ["Amara", "Sofia"],
        "Sam": ["Amara"],
        "Idris": ["Amara", "Niamh"],
        "Sofia": ["Owen"],
        "Niamh": ["Idris", "Dev"],
        "Robin": ["Leo"],
    },
    "matched_recently": {
        "Maya": ["Tom", "Leo"],
        "Tom": ["Maya"],
        "Leo": ["Maya", "Imogen"],
        "Imogen": ["Marcus"],
        "Marcus": ["Imogen"],
        "Callum": ["Chloe"],
    },
    "matched_last_week": {"Maya": ["Dev"], "Dev": ["Maya"], "Zara": ["Owen"], "Ash": ["Dev"]},
}
# (event, user, other user): the chat, as (sender, minutes ago, text).
CHATS = {
    ("matched_recently", "Maya", "Tom"): [
        ("Tom", 25, "So you did make it up that last hill"),
        ("Maya", 23, "Only because you promised there was coffee at the top"),
        ("Tom", 22, "I owe you one, then. This weekend?"),
        ("Maya", 20, "Saturday morning? No running."),
        ("Tom", 20, "Saturday at 11 it is"),
    ],
    ("matched_recently", "Maya", "Leo"): [],
    ("matched_recently", "Imogen", "Marcus"): [],
    ("matched_last_week", "Maya", "Dev"): [
        ("Dev", 7200, "I still say that last round of Catan was rigged"),
        ("Maya", 7150, "You traded me all your wheat of your own free will"),
        ("Dev", 1500, "I was distracted by the bao. And the company."),
        ("Maya", 1440, "Rematch soon?"),
    ],
}


async def create_picks_and_matches(
    factory: Factory, *, events: dict[str, Event], people: dict[str, User]
) -> None:
    for key, picked_names_by_name in PICKS.items():
        for first_name, picked_names in picked_names_by_name.items():
            for picked_name in picked_names:
                await factory.create_pick(
                    event=events[key], from_user=people[first_name], to_user=people[picked_name]
                )
    for (key, first_name, other_name), messages in CHATS.items():
        match = await factory.create_match(
            event=events[key],
            user=people[first_name],
            other_user=people[other_name],
            created_at=events[key].matching_closed_at,
        )
        await _create_chat(factory, match=match, messages=messages, people=people)


async def _create_chat(
    factory: Factory, *, match: Match, messages: list[tuple[str, int, str]], people: dict[str, User]
) -> None:
    """Store messages. Each user has read up to their own last one."""
    read_sequences = {}
    for first_name, minutes_ago, text in messages:
        message = await factory.create_message(
            match=match,
            sender=people[first_name],
            text=text,
            created_at=factory.now - timedelta(minutes=minutes_ago),
        )
        read_sequences[first_name] = message.sequence
    for first_name, sequence in read_sequences.items():
        await factory.create_read_position(
            match=match, user=people[first_name], last_read_sequence=sequence
        )
