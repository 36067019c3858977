"""What other features call, each inside its own transaction. Jobs deliver what is recorded."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Insert,
    Text,
    Uuid,
    bindparam,
    case,
    column,
    delete,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.notifications.kinds import EMAILED_KINDS, TOGGLE_BY_KIND, NotificationKind, Toggle
from wellmet.notifications.models import (
    Notification,
    NotificationFanOut,
    NotificationPref,
    OutgoingEmail,
)
from wellmet.notifications.payloads import NotificationPayload, build_deduplication_key
from wellmet.users.models import User

_OUTBOX_COLUMNS = ("due_at", "locked_until", "attempt_count")


def _build_record_statement() -> Insert:
    now = bindparam("now", type_=DateTime(timezone=True))
    rows = (
        func.jsonb_to_recordset(bindparam("rows", type_=JSONB))
        .table_valued(
            column("user_id", Uuid),
            column("kind", Text),
            column("payload", JSONB),
            column("key", Text),
            column("toggle", Text),
        )
        .render_derived(with_types=True)
    )
    toggle_value = case(
        {toggle.value: getattr(NotificationPref, toggle) for toggle in Toggle}, value=rows.c.toggle
    )
    allowed_rows = (
        select(rows.c.user_id, rows.c.kind, rows.c.payload, rows.c.key, now, now.label("due_at"))
        .join_from(rows, User, User.id == rows.c.user_id)
        .outerjoin(NotificationPref, NotificationPref.user_id == User.id)
        .where(
            User.deleted_at.is_(None),
            # A suspended user still hears about their money.
            or_(rows.c.toggle.is_(None), User.suspended_at.is_(None)),
            toggle_value.is_not(False),
        )
        # The lock that the foreign key needs, taken here so that a parallel deletion is seen.
        .with_for_update(read=True, key_share=True, of=User)
    )
    new_rows = insert(Notification).from_select(
        ["user_id", "kind", "payload", "deduplication_key", "created_at", "due_at"],
        allowed_rows,
        include_defaults=False,
    )
    recorded = (
        # A chat has one row, which the first message after it was read makes unread again.
        new_rows.on_conflict_do_update(
            index_elements=["deduplication_key", "user_id"],
            set_={
                name: new_rows.excluded[name]
                for name in ("id", "payload", "created_at", "read_at", *_OUTBOX_COLUMNS)
            },
            where=Notification.sender_id.is_not(None) & Notification.read_at.is_not(None),
        )
        .returning(Notification.user_id, Notification.kind, Notification.payload)
        .cte("recorded")
    )
    return insert(OutgoingEmail).from_select(
        ["user_id", "kind", "payload", "created_at", "due_at"],
        select(recorded, now, now.label("due_at")).where(recorded.c.kind.in_(EMAILED_KINDS)),
        include_defaults=False,
    )


_RECORD_NOTIFICATIONS = _build_record_statement()

_MARK_READ_BY_KEY = (
    update(Notification)
    .where(
        Notification.deduplication_key == bindparam("key"),
        Notification.user_id == bindparam("reader_id"),
        Notification.read_at.is_(None),
    )
    .values(read_at=bindparam("now"), due_at=None)
)


async def record_notifications(
    session: AsyncSession,
    notifications: Iterable[tuple[UUID, NotificationPayload]],
    *,
    now: datetime,
) -> None:
    """Record each (user_id, payload) that the user's toggles allow, with its e-mail.

    This is one statement for any number of notifications. A deduplication key that the user
    already has is skipped.
    """
    rows = [
        {
            "user_id": str(user_id),
            "kind": payload.kind,
            "payload": payload.model_dump(mode="json"),
            "key": payload.get_deduplication_key(),
            "toggle": TOGGLE_BY_KIND.get(payload.kind),
        }
        for user_id, payload in notifications
    ]
    if rows:
        connection = await session.connection()
        await connection.execute(_RECORD_NOTIFICATIONS, {"rows": rows, "now": now})


async def mark_chat_notification_read(
    session: AsyncSession, *, user_id: UUID, match_id: UUID, now: datetime
) -> None:
    key = build_deduplication_key(NotificationKind.NEW_MESSAGE, match_id)
    connection = await session.connection()
    await connection.execute(_MARK_READ_BY_KEY, {"key": key, "reader_id": user_id, "now": now})


async def delete_chat_notifications(session: AsyncSession, *, match_ids: Iterable[UUID]) -> None:
    """Remove the chats of match_ids from both users' inboxes."""
    keys = [
        build_deduplication_key(NotificationKind.NEW_MESSAGE, match_id) for match_id in match_ids
    ]
    await session.execute(delete(Notification).where(Notification.deduplication_key.in_(keys)))


async def repeat_post_event_fan_outs(session: AsyncSession, *, event_id: UUID) -> None:
    """Have the next job run notify attendees who were checked in after event_id ended."""
    await session.execute(
        delete(NotificationFanOut).where(
            NotificationFanOut.event_id == event_id,
            NotificationFanOut.kind.in_(
                [NotificationKind.PICKS_OPEN, NotificationKind.FEEDBACK_REQUEST]
            ),
        )
    )


async def erase_user_notifications(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete user_id's inbox, e-mails and toggles, and others' notifications that name them."""
    await session.execute(
        delete(Notification).where(
            or_(Notification.user_id == user_id, Notification.sender_id == user_id)
        )
    )
    await session.execute(delete(OutgoingEmail).where(OutgoingEmail.user_id == user_id))
    await session.execute(delete(NotificationPref).where(NotificationPref.user_id == user_id))
