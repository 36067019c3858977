"""Changes of an event's status by staff. Each takes a locked event."""

from datetime import datetime

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking, WaitlistEntry
from wellmet.core.errors import DomainError
from wellmet.events.editing import validate_future_start
from wellmet.events.models import Event, EventStatus


class EventNotEditableError(DomainError):
    code = "event_not_editable"


class EventHasBookingsError(DomainError):
    code = "event_has_bookings"


def validate_editable(event: Event) -> None:
    if event.status in (EventStatus.CANCELLED, EventStatus.COMPLETED):
        raise EventNotEditableError(f"event_id={event.id} has the final status={event.status}")


async def has_bookings(session: AsyncSession, event: Event) -> bool:
    """Return whether anyone holds, has paid for or waits for a seat. Ended holds are ignored."""
    is_counted = or_(Booking.is_active, Booking.paid_at.is_not(None))
    has_booking = exists().where(Booking.event_id == event.id, is_counted)
    has_waitlist = exists().where(WaitlistEntry.event_id == event.id)
    return bool(await session.scalar(select(has_booking | has_waitlist)))


def mark_event_published(event: Event, *, now: datetime) -> None:
    validate_editable(event)
    if event.status is EventStatus.DRAFT:
        validate_future_start(event.starts_at, now=now)
        event.status = EventStatus.PUBLISHED
        event.published_at = now


async def return_event_to_draft(session: AsyncSession, event: Event) -> None:
    validate_editable(event)
    if await has_bookings(session, event):
        raise EventHasBookingsError(f"event_id={event.id} has bookings or waitlist entries")
    event.status = EventStatus.DRAFT
    event.published_at = None


def mark_event_cancelled(event: Event) -> None:
    validate_editable(event)
    event.status = EventStatus.CANCELLED
