"""The kinds that are due at a time relative to an event: recording them, and listing them ahead."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking
from wellmet.core.context import AppContext
from wellmet.events.models import Event
from wellmet.notifications.kinds import TOGGLE_BY_KIND
from wellmet.notifications.models import NotificationFanOut
from wellmet.notifications.prefs import get_prefs
from wellmet.notifications.schemas import ScheduledNotification
from wellmet.notifications.service import record_notifications
from wellmet.notifications.timed_rules import TIMED_RULES, TimedRule

# Android allows 50 pending local notifications, and iOS 64.
MAX_SCHEDULED_COUNT = 40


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


async def list_scheduled_notifications(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[ScheduledNotification]:
    """Return what record_timed_notifications will record for user_id if nothing changes."""
    prefs = await get_prefs(session, user_id=user_id)
    scheduled = []
    for rule in TIMED_RULES:
        if getattr(prefs, TOGGLE_BY_KIND[rule.payload_type.kind]):
            scheduled += await _list_for_rule(session, rule, user_id=user_id, now=now)
    return sorted(scheduled, key=lambda item: (item.due_at, item.key))[:MAX_SCHEDULED_COUNT]


async def _list_for_rule(
    session: AsyncSession, rule: TimedRule, *, user_id: UUID, now: datetime
) -> list[ScheduledNotification]:
    rows = await session.execute(
        select(Event, Booking, rule.anchor + rule.due_offset)
        .join_from(Event, Booking)
        .where(
            Booking.user_id == user_id,
            Event.status.in_(rule.event_statuses),
            rule.anchor > now - rule.due_offset,
            rule.is_recipient,
        )
    )
    return [
        ScheduledNotification(payload=rule.build_payload(event, booking), due_at=due_at)
        for event, booking, due_at in rows
    ]
