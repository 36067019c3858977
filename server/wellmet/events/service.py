"""Event operations that other features build on."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.errors import NotFoundError
from wellmet.events.models import Event, EventStatus

# FOR NO KEY UPDATE, which does not block inserts that only refer to the event.
_LOCK_EVENT = (
    select(Event)
    .where(Event.id == bindparam("event_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def get_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await session.get(Event, event_id)
    if event is None:
        raise NotFoundError(f"no event has event_id={event_id}")
    return event


async def lock_event(session: AsyncSession, event_id: UUID) -> Event:
    """Lock the event until the transaction ends, and return it with current seat counts.

    Every change to an event's seats, waitlist, check-ins, picks or matches takes this lock before
    any other, which serialises those changes and prevents deadlocks between them.
    """
    event = await session.scalar(_LOCK_EVENT, {"event_id": event_id})
    if event is None:
        raise NotFoundError(f"no event has event_id={event_id}")
    return event


async def lock_events(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Take lock_event's lock on the events that match conditions, in order of id."""
    await session.execute(
        select(Event.id).where(*conditions).order_by(Event.id).with_for_update(key_share=True)
    )


def mark_event_completed(event: Event, *, now: datetime) -> None:
    event.status = EventStatus.COMPLETED
    event.matching_closed_at = now
