"""The daily e-mail about unread chat messages."""

from datetime import timedelta

from sqlalchemy import DateTime, exists, func, insert, literal, select

from wellmet.core.context import AppContext
from wellmet.matching.models import CHAT_LIFETIME
from wellmet.notifications.kinds import NotificationKind
from wellmet.notifications.models import Notification, NotificationPref, OutgoingEmail

# A message that is read within this time causes no e-mail.
UNREAD_DELAY = timedelta(minutes=15)
MIN_INTERVAL = timedelta(hours=24)


async def queue_unread_message_emails(context: AppContext) -> None:
    now = context.clock.get_time()
    chat_expires_at = Notification.payload["chatExpiresAt"].astext.cast(DateTime(timezone=True))
    was_emailed_recently = exists().where(
        OutgoingEmail.user_id == Notification.user_id,
        OutgoingEmail.kind == NotificationKind.NEW_MESSAGE,
        OutgoingEmail.created_at > now - MIN_INTERVAL,
    )
    is_toggle_off = exists().where(
        NotificationPref.user_id == Notification.user_id, ~NotificationPref.matches
    )
    # The payload is empty, so that the outbox holds no sender's name.
    rows = (
        select(
            Notification.user_id,
            Notification.kind,
            func.jsonb_build_object(),
            literal(now),
            literal(now),
        )
        .where(
            Notification.sender_id.is_not(None),
            Notification.read_at.is_(None),
            Notification.created_at.between(now - CHAT_LIFETIME, now - UNREAD_DELAY),
            chat_expires_at > now,
            ~was_emailed_recently,
            ~is_toggle_off,
        )
        .distinct()
    )
    async with context.database.begin_transaction() as session:
        # Schedulers take turns, so that each sees the e-mails that the other has queued.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(__name__))))
        await session.execute(
            insert(OutgoingEmail).from_select(
                ["user_id", "kind", "payload", "created_at", "due_at"], rows, include_defaults=False
            )
        )
