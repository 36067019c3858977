"""The seed's feedback. Maya has given none, so that her login can try the form."""

from dev.factory import Factory
from wellmet.events.models import Event
from wellmet.users.models import User

RESPONSES = {
    "matched_recently": [
        ("Tom", 5, "So much easier to talk while running. The pace groups were spot on."),
        ("Leo", 4, None),
        ("Chloe", 5, "I came on my own and never felt like it. Lovely hosts."),
        ("Callum", 3, "Good route, but the café queue took most of the chatting time."),
        ("Imogen", 5, None),
    ],
    "matched_last_week": [
        ("Dev", 4, "Great games. The music was a bit loud by the bar."),
        ("Zara", 5, "Swapping tables every half hour was perfect."),
        ("Ash", 4, None),
    ],
}


async def create_feedback(
    factory: Factory, *, events: dict[str, Event], people: dict[str, User]
) -> None:
    for key, responses in RESPONSES.items():
        for first_name, rating, comment in responses:
            await factory.create_feedback(
                event=events[key], user=people[first_name], rating=rating, comment=comment
            )
