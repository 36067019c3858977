from datetime import datetime
from uuid import UUID

from pydantic import Field

from wellmet.bookings.models import BookingStatus, CancellationReason, RotationSide
from wellmet.core.schemas import ApiModel
from wellmet.events.schemas import EventSummary
from wellmet.payments.models import PaymentStatus, RefundStatus


class SeatRequest(ApiModel):
    rotation_side: RotationSide | None = Field(
        default=None, description="Required of a non-binary user at a women_meet_men event"
    )


class BookingResponse(ApiModel):
    id: UUID
    event_id: UUID
    user_id: UUID
    code: str
    status: BookingStatus
    is_offer: bool = Field(description="Whether the seat came from the waitlist")
    hold_expires_at: datetime
    amount_pence: int
    currency: str
    payment_ref: str | None
    payment_status: PaymentStatus | None = Field(description="The status of paymentRef's attempt")
    refund_status: RefundStatus | None = Field(description="Null while the booking has a seat")
    cancellation_reason: CancellationReason | None
    cancellable_until: datetime
    pick_deadline: datetime
    badge_number: int | None = Field(description="Null unless the attendee is checked in")
    rotation_side: RotationSide | None
    created_at: datetime
    paid_at: datetime | None
    checked_in_at: datetime | None
    event: EventSummary


class WaitlistEntryResponse(ApiModel):
    id: UUID
    position: int = Field(description="1 for the user who has waited longest")
    created_at: datetime
    event: EventSummary
