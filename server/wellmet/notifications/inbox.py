"""Reading a user's inbox and marking it read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.database import AnyRow
from wellmet.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.notifications.local_schedule import list_scheduled_notifications
from wellmet.notifications.models import Notification
from wellmet.notifications.payloads import parse_payload
from wellmet.notifications.schemas import NotificationResponse, NotificationSummary

MAX_DISPLAYABLE_COUNT = 20

_NEWEST_FIRST = (Notification.created_at.desc(), Notification.id.desc())
_SELECT_UNREAD = (
    select(Notification, func.count().over().label("unread_count"))
    .where(Notification.user_id == bindparam("user_id"), Notification.read_at.is_(None))
    .order_by(*_NEWEST_FIRST)
    .limit(MAX_DISPLAYABLE_COUNT)
)


def build_notification_response(notification: Notification | AnyRow) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        payload=parse_payload(notification.kind, notification.payload),
        created_at=notification.created_at,
        read_at=notification.read_at,
    )


async def list_inbox(
    session: AsyncSession, *, user_id: UUID, cursor: str | None, limit: int
) -> Page[NotificationResponse]:
    statement = (
        select(Notification)
        .where(Notification.user_id == user_id)
        .order_by(*_NEWEST_FIRST)
        .limit(limit + 1)
    )
    if sort_key := decode_cursor(cursor, TIME_AND_ID_KEY):
        statement = statement.where(tuple_(Notification.created_at, Notification.id) < sort_key)
    rows, next_cursor = split_page(
        (await session.scalars(statement)).all(),
        limit=limit,
        get_key=lambda row: (row.created_at, row.id),
    )
    return Page(items=[build_notification_response(row) for row in rows], next_cursor=next_cursor)


async def build_summary(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> NotificationSummary:
    rows = (await session.execute(_SELECT_UNREAD, {"user_id": user_id})).all()
    unread = [build_notification_response(row.Notification) for row in rows]
    return NotificationSummary(
        unread_count=rows[0].unread_count if rows else 0,
        displayable=[item for item in unread if not item.payload.is_expired(now)],
        scheduled=await list_scheduled_notifications(session, user_id=user_id, now=now),
    )


async def mark_notifications_read(
    session: AsyncSession, *, user_id: UUID, key: str | None = None, now: datetime
) -> None:
    """Mark user_id's notification with key as read, or all of them if key is None."""
    statement = (
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .values(read_at=now)
    )
    if key is not None:
        statement = statement.where(Notification.deduplication_key == key)
    await session.execute(statement)
