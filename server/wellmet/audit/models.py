from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base


class AuditAction(StrEnum):
    EARLY_ACCESS_GRANTED = "early_access_granted"
    EARLY_ACCESS_REVOKED = "early_access_revoked"
    STAFF_ROLE_GRANTED = "staff_role_granted"
    STAFF_ROLE_REVOKED = "staff_role_revoked"
    ACCOUNT_SUSPENDED = "account_suspended"
    ACCOUNT_REINSTATED = "account_reinstated"
    REPORT_DISMISSED = "report_dismissed"
    PHOTO_REMOVED = "photo_removed"
    BOOKING_REFUNDED = "booking_refunded"
    REFUND_RETRIED = "refund_retried"
    EVENT_CANCELLED = "event_cancelled"


class AuditEntry(Base):
    """A staff action on a person or on money. It holds only ids, so deletion leaves it intact."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "user_id", "id"),)

    # Also the order of the log. Unlike created_at, it has no ties.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    # The member whom the action affects. None for an action on a whole event.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"))
    amount_pence: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
