from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    Text,
    exists,
    func,
    or_,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.sql.selectable import Exists

from wellmet.core.models import Base, UuidPrimaryKey
from wellmet.users.models import User

type UserIdOperand = UUID | SQLColumnExpression[UUID]


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    FAKE = "fake"
    OFFENSIVE = "offensive"
    OTHER = "other"


class ReportResolution(StrEnum):
    DISMISSED = "dismissed"
    PHOTO_REMOVED = "photo_removed"
    SUSPENDED = "suspended"


class Block(Base):
    """A permanent block. It separates both users, whichever of them made it."""

    __tablename__ = "blocks"
    __table_args__ = (Index(None, "blocked_id", "blocker_id"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
        Index(None, "resolved_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Lets staff suspend the address after the reported account has been deleted.
    reported_email_hash: Mapped[str | None] = mapped_column(index=True)
    # The event at which the two users met.
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    # None for a report from the picks grid. Not a foreign key, because a report outlives its match.
    match_id: Mapped[UUID | None]
    reason: Mapped[ReportReason]
    note: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)

    resolution: Mapped[ReportResolution | None]
    resolved_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class EvidenceMessage(Base):
    """A copy of a message in a reported thread, which survives the deletion of either account."""

    __tablename__ = "evidence_messages"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    is_from_reported: Mapped[bool]
    text: Mapped[str]
    sent_at: Mapped[datetime]


def _index_search_key(name: str, value: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    """Index users by value in the C collation, where a prefix is a range, and return that key."""
    # Alembic does not reflect a collation, so one inside the expression would never compare equal.
    Index(f"ix_users_{name}", value.label(name), User.id, postgresql_ops={name: 'COLLATE "C"'})
    return value.collate("C")


# The keys of the member search. A migration defines fold_search_text: no letter case or accents.
NAME_SEARCH_KEY = _index_search_key(
    "name_search_key", func.fold_search_text(User.first_name, type_=Text)
)
EMAIL_SEARCH_KEY = _index_search_key("email_search_key", User.email)
# Narrows the search for the new account of a suspended address.
Index("ix_users_created_at", User.created_at)


def is_visible_to(staff_id: UUID) -> ColumnElement[bool]:
    """Return the SQL condition that staff_id may see a report: nobody sees one on themselves."""
    return Report.reported_id != staff_id


def has_blocked(blocker_id: UserIdOperand, blocked_id: UserIdOperand) -> Exists:
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


def is_pair_blocked(user_id: UserIdOperand, other_id: UserIdOperand) -> ColumnElement[bool]:
    """Return the SQL condition that either user has blocked the other."""
    return or_(has_blocked(user_id, other_id), has_blocked(other_id, user_id))


def is_hidden_by_block(
    *,
    viewer_id: UserIdOperand,
    other_id: UserIdOperand,
    picks_open_at: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    """Return the SQL condition that a block leaves other_id out of viewer_id's picks grid.

    A block that other_id made at or after picks_open_at does not count, because a tile that
    disappeared would reveal it.
    """
    return or_(
        has_blocked(viewer_id, other_id),
        has_blocked(other_id, viewer_id).where(Block.created_at < picks_open_at),
    )
