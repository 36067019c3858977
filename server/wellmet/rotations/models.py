from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base

# Planning time grows with the cube of the participant count.
MAX_PARTICIPANT_COUNT = 80
MAX_ROUND_COUNT = 30
MAX_ROUND_MINUTES = 30


class Rotation(Base):
    __tablename__ = "rotations"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    # What staff asked for. The plan is shorter when it runs out of pairs.
    round_count: Mapped[int]
    round_minutes: Mapped[int]
    # Checked-in attendees who have left or do not take part.
    excluded_booking_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # 0 before the first round. Rounds up to this one are never replanned.
    current_round_number: Mapped[int] = mapped_column(server_default="0")
    round_ends_at: Mapped[datetime | None]


class RotationAssignment(Base):
    """One participant's round. A pairing is two rows, and a bye has no table or partner."""

    __tablename__ = "rotation_assignments"
    __table_args__ = (UniqueConstraint("booking_id", "partner_booking_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("rotations.event_id"), primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    round_number: Mapped[int] = mapped_column(primary_key=True)
    table_number: Mapped[int | None]
    partner_booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
