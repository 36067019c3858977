"""Sample data for an empty development database."""

from dev.factory import Factory
from dev.seed.bookings import create_bookings
from dev.seed.events import create_events
from dev.seed.feedback import create_feedback
from dev.seed.matching import create_picks_and_matches
from dev.seed.moderation import create_reports
from dev.seed.notifications import create_notifications
from dev.seed.people import create_people
from wellmet.core.context import AppContext


async def seed_database(context: AppContext) -> None:
    factory = Factory(context)
    people = await create_people(factory)
    events = await create_events(factory)
    await create_bookings(factory, events=events, people=people)
    await create_picks_and_matches(factory, events=events, people=people)
    await create_feedback(factory, events=events, people=people)
    await create_reports(factory, events=events, people=people)
    await create_notifications(factory, events=events, people=people)
