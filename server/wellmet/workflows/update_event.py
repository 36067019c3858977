"""Editing an event, with the consequences for its attendees and waitlist."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.event_changes import apply_event_changes, lock_event_and_holds
from wellmet.bookings.models import TICKET_STATUSES, Booking
from wellmet.events import editing
from wellmet.events.edit_guards import find_booking_conflicts
from wellmet.events.inputs import EventChanges, merge_event_input
from wellmet.events.lifecycle import validate_editable
from wellmet.events.models import Event, EventStatus
from wellmet.notifications.payloads import EventChangedPayload
from wellmet.notifications.service import record_notifications

TIME_COLUMNS = {"starts_at", "ends_at", "time_zone"}
VENUE_COLUMNS = {"venue_name", "venue_address", "city"}


async def _notify_ticket_holders(
    session: AsyncSession, event: Event, *, changed_columns: set[str], now: datetime
) -> None:
    tickets = await session.execute(
        select(Booking.user_id, Booking.id).where(
            Booking.event_id == event.id, Booking.status.in_(TICKET_STATUSES)
        )
    )
    change_flags = {
        "has_time_changed": bool(changed_columns & TIME_COLUMNS),
        "has_venue_changed": bool(changed_columns & VENUE_COLUMNS),
    }
    notifications = [
        (user_id, EventChangedPayload.from_event(event, booking_id=booking_id, **change_flags))
        for user_id, booking_id in tickets
    ]
    await record_notifications(session, notifications, now=now)


async def update_event(
    session: AsyncSession, *, event_id: UUID, changes: EventChanges, now: datetime
) -> Event:
    event = await lock_event_and_holds(session, event_id)
    validate_editable(event)
    edited = merge_event_input(event, changes.model_dump(exclude_unset=True, by_alias=False))
    changed_columns = {name for name, value in edited if value != getattr(event, name)}

    if "starts_at" in changed_columns:
        editing.validate_future_start(edited.starts_at, now=now)
    booking_conflicts = await find_booking_conflicts(session, event, edited, now=now)
    editing.raise_field_errors(booking_conflicts | editing.find_input_errors(edited))
    await editing.apply_event_input(session, event, edited, now=now)

    if changed_columns & (TIME_COLUMNS | VENUE_COLUMNS):
        await _notify_ticket_holders(session, event, changed_columns=changed_columns, now=now)
    if event.status is EventStatus.PUBLISHED:
        await apply_event_changes(session, event, now=now)
    return event
