from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey, create_enum_type
from wellmet.users.models import Gender

HOLD_DURATION = timedelta(minutes=10)
OFFER_DURATION = timedelta(hours=2)
# An attendee can cancel a ticket until this long before the event starts.
CANCELLATION_CUTOFF = timedelta(hours=48)


class BookingStatus(StrEnum):
    HELD = "held"
    PAID = "paid"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"
    CHECKED_IN = "checked_in"


TICKET_STATUSES = (BookingStatus.PAID, BookingStatus.CHECKED_IN)


class CancellationReason(StrEnum):
    HOLD_EXPIRED = "hold_expired"
    HOLD_RELEASED = "hold_released"
    PAYMENT_DECLINED = "payment_declined"
    OFFER_DECLINED = "offer_declined"
    ATTENDEE = "attendee"
    STAFF = "staff"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    ACCOUNT_DELETED = "account_deleted"
    ACCOUNT_SUSPENDED = "account_suspended"
    PROCESSOR_REFUND = "processor_refund"
    DISPUTED = "disputed"


class RotationSide(StrEnum):
    WOMEN = "women"
    MEN = "men"


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(
            "uq_bookings_active_user_event",
            "user_id",
            "event_id",
            unique=True,
            postgresql_where=text("is_active"),
        ),
        # The held bookings, for the expiry job alone. Statistics from before a rush say that there
        # are none, so with "status = 'held'" every lookup of one hold would scan this whole index.
        Index(
            "ix_bookings_unpaid_hold_expires_at",
            "hold_expires_at",
            postgresql_where=text("is_active AND paid_at IS NULL"),
        ),
        UniqueConstraint("event_id", "badge_number"),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    status: Mapped[BookingStatus]
    # An active booking occupies a seat.
    is_active: Mapped[bool] = mapped_column(
        Computed("status IN ('held', 'paid', 'checked_in')", persisted=True)
    )
    # A waitlist offer, as opposed to a checkout hold.
    is_offer: Mapped[bool] = mapped_column(server_default=false())
    hold_expires_at: Mapped[datetime]
    # The payment that bought the ticket, or else the latest payment attempt.
    payment_ref: Mapped[str | None]
    amount_pence: Mapped[int]
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[CancellationReason | None]
    # The user's gender when the booking was made, which decides the quota that it counts in.
    quota_gender: Mapped[Gender | None]
    rotation_side: Mapped[RotationSide | None]

    badge_number: Mapped[int | None]
    checked_in_at: Mapped[datetime | None]
    check_in_key: Mapped[str | None]
    # Copied from the profile at check-in, so that editing a profile cannot survey the room.
    gender: Mapped[Gender | None]
    interested_in: Mapped[list[Gender] | None] = mapped_column(ARRAY(create_enum_type(Gender)))


class WaitlistEntry(Base):
    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "event_id"),
        Index(None, "event_id", "sequence"),
        Index("ix_waitlist_entries_skipped", "event_id", postgresql_where=text("was_skipped")),
    )

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The queue order. Unlike created_at, it has no ties.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # A seat was free, but the user could not take it. A job checks only these entries again.
    was_skipped: Mapped[bool] = mapped_column(server_default=false())
    rotation_side: Mapped[RotationSide | None]
    created_at: Mapped[datetime]
