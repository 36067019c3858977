"""The seed's tickets, check-ins and waitlists."""

from dev.factory import Factory
from wellmet.events.models import Event
from wellmet.users.models import User

TICKET_HOLDERS = {
    "tonight": ["Chloe", "Imogen", "Marcus", "Owen"],
    "on_sale": ["Chloe", "Sofia", "Niamh", "Sam", "Callum", "Idris"],
    "early_access": ["Maya", "Leo", "Zara"],
    "free": ["Chloe", "Robin", "Owen"],
    "sold_out": ["Sofia", "Zara", "Ash", "Dev", "Idris", "Marcus"],
}
CHECKED_IN_ATTENDEES = {
    "tonight": ["Sofia", "Sam", "Niamh", "Callum", "Zara", "Idris"],
    "picks_open": ["Amara", "Tom", "Sofia", "Dev", "Niamh", "Sam", "Leo", "Robin", "Owen", "Idris"],
    "matched_recently": ["Maya", "Tom", "Leo", "Chloe", "Callum", "Imogen", "Marcus"],
    "matched_last_week": ["Maya", "Dev", "Zara", "Owen", "Ash"],
}
WAITING_USERS = {"sold_out": ["Niamh", "Chloe", "Callum"]}


async def create_bookings(
    factory: Factory, *, events: dict[str, Event], people: dict[str, User]
) -> None:
    for key, first_names in TICKET_HOLDERS.items():
        for first_name in first_names:
            await factory.create_paid_booking(event=events[key], user=people[first_name])
    for key, first_names in CHECKED_IN_ATTENDEES.items():
        for badge_number, first_name in enumerate(first_names, start=1):
            await factory.create_checked_in_booking(
                event=events[key], user=people[first_name], badge_number=badge_number
            )
    for key, first_names in WAITING_USERS.items():
        for first_name in first_names:
            await factory.create_waitlist_entry(event=events[key], user=people[first_name])
