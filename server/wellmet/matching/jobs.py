from sqlalchemy import select

from wellmet.core.context import AppContext
from wellmet.core.jobs import Job, isolate_event_failure
from wellmet.events.models import PICK_WINDOW, Event, EventStatus
from wellmet.matching.matches import expire_due_matches
from wellmet.matching.rounds import close_matching_round


async def close_due_rounds(context: AppContext) -> None:
    due_events = await context.database.fetch_rows(
        select(Event.id).where(
            Event.status == EventStatus.PUBLISHED,
            Event.ends_at <= context.clock.get_time() - PICK_WINDOW,
        )
    )
    for event in due_events:
        with isolate_event_failure(event.id):
            async with context.database.begin_transaction() as session:
                await close_matching_round(session, event_id=event.id, now=context.clock.get_time())


async def expire_chats(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        await expire_due_matches(session, now=context.clock.get_time())


JOBS = [Job(close_due_rounds, interval_seconds=15), Job(expire_chats, interval_seconds=15)]
