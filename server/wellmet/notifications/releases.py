"""The "new event" notice, recorded for each user when their sale opens.

It can have 100,000 recipients, so the database writes it in resumable batches. It also skips the
per-user PushSender: one broadcast makes each process emit it to the users that it has connected.
"""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, case, exists, func, literal, select, true
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.broadcast import publish_ids
from wellmet.core.context import AppContext
from wellmet.core.pagination import MAX_UUID, MIN_UUID
from wellmet.events.models import Event, EventStatus
from wellmet.notifications.kinds import NotificationKind
from wellmet.notifications.models import Notification, NotificationFanOut, NotificationPref
from wellmet.notifications.payloads import NewEventPayload
from wellmet.users.models import IS_ACTIVE_USER, User

RELEASE_TOPIC = "release_notice"
BATCH_SIZE = 5000
# A sale that opened longer ago than this is not announced.
MAX_DELAY = timedelta(hours=24)


async def record_release_notices(context: AppContext) -> None:
    async with context.database.begin_transaction() as session:
        await _create_due_fan_outs(session, now=context.clock.get_time())
    while True:
        async with context.database.begin_transaction() as session:
            fan_out = await _lock_incomplete_fan_out(session)
            if fan_out is None:
                return
            await _record_next_batch(session, fan_out, now=context.clock.get_time())


async def _create_due_fan_outs(session: AsyncSession, *, now: datetime) -> None:
    """Create one fan-out when an event's early window opens, and one when its public sale does."""
    phase_start = case(
        (Event.public_sale_from <= now, Event.public_sale_from), else_=Event.early_access_from
    )
    due_at = func.greatest(phase_start, Event.published_at)
    due_events = (
        select(Event.id, literal(NotificationKind.NEW_EVENT.value), due_at, literal(MIN_UUID))
        .where(_is_on_sale(now), due_at > now - MAX_DELAY)
        .order_by(Event.id)
    )
    await session.execute(
        insert(NotificationFanOut)
        .from_select(["event_id", "kind", "due_at", "after_user_id"], due_events)
        .on_conflict_do_nothing()
    )


def _is_on_sale(now: datetime) -> ColumnElement[bool]:
    return and_(
        Event.status == EventStatus.PUBLISHED, Event.early_access_from <= now, Event.starts_at > now
    )


async def _lock_incomplete_fan_out(session: AsyncSession) -> NotificationFanOut | None:
    fan_outs = await session.scalars(
        select(NotificationFanOut)
        .where(NotificationFanOut.after_user_id.is_not(None))
        .order_by(NotificationFanOut.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return fan_outs.first()


async def _record_next_batch(
    session: AsyncSession, fan_out: NotificationFanOut, *, now: datetime
) -> None:
    event = await session.scalar(
        select(Event).where(Event.id == fan_out.event_id, _is_on_sale(now))
    )
    if event is None:
        await session.delete(fan_out)
        return

    is_after_cursor = User.id > fan_out.after_user_id
    last_user_id = await session.scalar(
        select(User.id).where(is_after_cursor).order_by(User.id).offset(BATCH_SIZE - 1).limit(1)
    )
    payload = NewEventPayload.from_event(event, is_early_access=now < event.public_sale_from)
    rows = select(
        User.id,
        literal(payload.kind.value),
        literal(payload.model_dump(mode="json"), JSONB),
        literal(payload.get_deduplication_key()),
        literal(now),
    ).where(
        is_after_cursor,
        User.id <= (last_user_id or MAX_UUID),
        _is_recipient(is_early_window=payload.is_early_access),
    )
    await session.execute(
        insert(Notification)
        .from_select(
            ["user_id", "kind", "payload", "deduplication_key", "created_at"],
            # The lock excludes a user whose deletion is in progress.
            rows.order_by(User.id).with_for_update(read=True, key_share=True),
            include_defaults=False,
        )
        .on_conflict_do_nothing(index_elements=["deduplication_key", "user_id"])
    )

    fan_out.after_user_id = last_user_id
    if last_user_id is None:
        fan_out_id = f"{fan_out.event_id} {fan_out.due_at.isoformat()}"
        await publish_ids(session, topic=RELEASE_TOPIC, ids=[fan_out_id])


def _is_recipient(*, is_early_window: bool) -> ColumnElement[bool]:
    """Match the users whose sale is open and who allow release notices."""
    return and_(
        IS_ACTIVE_USER,
        User.is_profile_complete,
        User.early_access if is_early_window else true(),
        ~exists().where(NotificationPref.user_id == User.id, ~NotificationPref.releases),
    )
