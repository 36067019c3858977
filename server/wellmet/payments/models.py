from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.outbox import OutboxRow


class PaymentStatus(StrEnum):
    """The state of an attempt. A late charge moves a declined or expired one to succeeded."""

    PENDING = "pending"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    EXPIRED = "expired"


class ChargeOutcome(StrEnum):
    TICKET = "ticket"
    REFUND = "refund"
    FORFEITED = "forfeited"
    DISPUTED = "disputed"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Payment(OutboxRow):
    """One checkout session at the processor, and its charge if it was paid.

    due_at is set until the processor reports the session paid or expired. A due payment is
    reconciled while it is pending, and has its session expired once the attempt has ended.
    """

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint(
            "(status = 'succeeded') = (outcome IS NOT NULL)", name="charge_has_outcome"
        ),
        Index(
            "uq_payments_ticket_booking",
            "booking_id",
            unique=True,
            postgresql_where=text("outcome = 'ticket'"),
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    # Copied from the booking. A foreign key would add a lock on the busy event row to each insert.
    event_id: Mapped[UUID] = mapped_column(index=True)
    # The processor's ids of the checkout session and of its charge.
    payment_ref: Mapped[str] = mapped_column(unique=True)
    charge_ref: Mapped[str | None] = mapped_column(unique=True)
    checkout_url: Mapped[str]
    amount_pence: Mapped[int]
    currency: Mapped[str]
    status: Mapped[PaymentStatus]
    outcome: Mapped[ChargeOutcome | None]
    # The processor's ids of this charge's failed refunds, which identify repeated callbacks.
    failed_refund_refs: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    created_at: Mapped[datetime]


class Refund(OutboxRow):
    """The duty to return one charge in full, however many attempts that takes."""

    __tablename__ = "refunds"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[RefundStatus]
    # The processor's code, such as expired_or_canceled_card.
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime]
    failed_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
