"""Recording the kinds that are due at a time relative to an event."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking
from wellmet.core.context import AppContext
from wellmet.events.models import Event
from wellmet.notifications.models import NotificationFanOut
from wellmet.notifications.service import record_notifications
from wellmet.notifications.timed_rules import TIMED_RULES, TimedRule


async def record_timed_notifications(context: AppContext) -> None:
    now = context.clock.get_time()
    for rule in TIMED_RULES:
        async with context.database.begin_transaction() as session:
            event_ids = await _claim_due_events(session, rule, now=now)
            if not event_ids:
                continue
            rows = await session.execute(
                select(Event, Booking)
                .join_from(Event, Booking)
                .where(Event.id.in_(event_ids), rule.is_recipient)
            )
            await record_notifications(
                session,
                [(booking.user_id, rule.build_payload(event, booking)) for event, booking in rows],
                now=now,
            )


async def _claim_due_events(
    session: AsyncSession, rule: TimedRule, *, now: datetime
) -> Sequence[UUID]:
    """Insert a fan-out for each event for which rule is due, and return those that were new."""
    due_events = (
        select(Event.id, literal(rule.payload_type.kind.value), rule.anchor + rule.due_offset)
        .where(
            Event.status.in_(rule.event_statuses),
            rule.anchor <= now - rule.due_offset,
            rule.anchor > now - rule.expiry_offset,
        )
        # Two schedulers that insert in the same order cannot deadlock.
        .order_by(Event.id)
    )
    event_ids = await session.scalars(
        insert(NotificationFanOut)
        .from_select(["event_id", "kind", "due_at"], due_events)
        .on_conflict_do_nothing()
        .returning(NotificationFanOut.event_id)
    )
    return event_ids.all()
