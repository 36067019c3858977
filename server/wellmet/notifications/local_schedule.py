"""What a phone should schedule: the timed kinds that its user will get if nothing changes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking
from wellmet.events.models import Event
from wellmet.notifications.kinds import TOGGLE_BY_KIND
from wellmet.notifications.models import NotificationPref
from wellmet.notifications.schemas import ScheduledNotification
from wellmet.notifications.timed_rules import TIMED_RULES, TimedRule

# Android allows 50 pending local notifications, and iOS 64.
MAX_SCHEDULED_COUNT = 40


def _build_due_at_column(rule: TimedRule) -> ColumnElement[datetime | None]:
    """The column is NULL unless rule is still ahead for the booking."""
    due_at = rule.anchor + rule.due_offset
    toggle_column = getattr(NotificationPref, TOGGLE_BY_KIND[rule.payload_type.kind])
    is_scheduled = and_(
        due_at > bindparam("now"),
        Event.status.in_(rule.event_statuses),
        toggle_column.is_not(False),
        rule.is_recipient,
    )
    return case((is_scheduled, due_at))


_DUE_AT_COLUMNS = [_build_due_at_column(rule) for rule in TIMED_RULES]
_SELECT_DUE_TIMES = (
    select(Event, Booking, *_DUE_AT_COLUMNS)
    .join_from(Event, Booking)
    .outerjoin(NotificationPref, NotificationPref.user_id == Booking.user_id)
    .where(Booking.user_id == bindparam("user_id"), func.coalesce(*_DUE_AT_COLUMNS).is_not(None))
)


async def list_scheduled_notifications(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[ScheduledNotification]:
    rows = await session.execute(_SELECT_DUE_TIMES, {"user_id": user_id, "now": now})
    scheduled = [
        ScheduledNotification(payload=rule.build_payload(event, booking), due_at=due_at)
        for event, booking, *due_times in rows
        for rule, due_at in zip(TIMED_RULES, due_times, strict=True)
        if due_at is not None
    ]
    return sorted(scheduled, key=lambda item: item.due_at)[:MAX_SCHEDULED_COUNT]
