from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    false,
    or_,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey

CHAT_LIFETIME = timedelta(days=7)


class MatchState(StrEnum):
    OPEN = "open"
    EXPIRED = "expired"
    BLOCKED = "blocked"


class Pick(Base):
    __tablename__ = "picks"
    __table_args__ = (
        UniqueConstraint("event_id", "from_user_id", "to_user_id"),
        CheckConstraint("from_user_id <> to_user_id", name="distinct_users"),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]


class PickSubmission(Base):
    """An attendee's response to a matching round. A submission may have no picks."""

    __tablename__ = "pick_submissions"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    submitted_at: Mapped[datetime | None]
    is_opted_out: Mapped[bool] = mapped_column(server_default=false())


HAS_RESPONDED = or_(PickSubmission.submitted_at.is_not(None), PickSubmission.is_opted_out)


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        UniqueConstraint("event_id", "user_a_id", "user_b_id"),
        CheckConstraint("user_a_id < user_b_id", name="users_in_order"),
        Index(None, "chat_expires_at", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    user_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The match's address in broadcasts between processes. It names both users, so a process can
    # tell without a query whether either is connected to it.
    channel_id: Mapped[str] = mapped_column(
        Computed("id::text || ':' || user_a_id::text || ':' || user_b_id::text", persisted=True)
    )
    created_at: Mapped[datetime]
    chat_expires_at: Mapped[datetime]
    # A job sets EXPIRED shortly after chat_expires_at, so readers also check the clock.
    state: Mapped[MatchState] = mapped_column(server_default=MatchState.OPEN.value)
