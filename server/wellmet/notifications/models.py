from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base
from wellmet.core.outbox import OutboxRow
from wellmet.notifications.kinds import NotificationKind


class Notification(OutboxRow):
    """An inbox entry. It is due until it has been handed to the PushSender."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("deduplication_key", "user_id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "sender_id", postgresql_where=text("sender_id IS NOT NULL")),
        Index(
            "ix_notifications_unread_messages",
            "created_at",
            postgresql_where=text("sender_id IS NOT NULL AND read_at IS NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    deduplication_key: Mapped[str]
    # The user whom a NEW_MESSAGE payload names. None for every other kind.
    sender_id: Mapped[UUID | None] = mapped_column(
        Computed("(payload ->> 'senderId')::uuid", persisted=True)
    )
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class OutgoingEmail(OutboxRow):
    """An e-mail in the outbox. Its id is the local part of its Message-ID."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(index=True)


class NotificationPref(Base):
    """A user's toggles. A user without a row has all of them on."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    reminders: Mapped[bool] = mapped_column(server_default=true())
    matches: Mapped[bool] = mapped_column(server_default=true())
    feedback: Mapped[bool] = mapped_column(server_default=true())
    releases: Mapped[bool] = mapped_column(server_default=true())


class NotificationFanOut(Base):
    """The recording of one timed kind, for one event and due time, for all its recipients."""

    __tablename__ = "notification_fan_outs"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("after_user_id IS NOT NULL")),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(primary_key=True)
    # The keyset cursor of a fan-out that runs in batches. None once it is complete.
    after_user_id: Mapped[UUID | None]
