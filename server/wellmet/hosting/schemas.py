from enum import StrEnum
from uuid import UUID

from pydantic import Field

from wellmet.core.schemas import ApiModel
from wellmet.events.schemas import EventDetails, EventSummary
from wellmet.hosting.phases import EventPhase
from wellmet.users.models import Gender


class EventGroup(StrEnum):
    """The current group has the published events and the drafts that are still to come."""

    CURRENT = "current"
    DRAFTS = "drafts"
    PAST = "past"


class StaffEventListItem(EventSummary):
    phase: EventPhase
    capacity: int
    sold_count: int


class StaffEvent(EventDetails):
    """Every field that the editor shows."""

    cover_photo_id: UUID | None
    seat_quotas: dict[Gender, int]


class GenderSeats(ApiModel):
    gender: Gender
    quota: int | None
    sold_count: int
    held_count: int
    waiting_count: int


class EventPayments(ApiModel):
    """chargedPence, less the three refund amounts and disputedPence, equals revenuePence."""

    charged_pence: int
    refunded_pence: int
    refund_pending_pence: int
    refund_failed_pence: int
    disputed_pence: int
    revenue_pence: int
    forfeited_pence: int = Field(description="Included in revenuePence")


class EventDashboard(StaffEvent):
    phase: EventPhase
    has_bookings: bool = Field(description="Fixes the pairing format and forbids unpublishing")
    sold_count: int = Field(description="Paid and checked-in bookings")
    held_count: int = Field(description="Checkout holds and waitlist offers")
    waiting_count: int
    checked_in_count: int
    gender_balance: list[GenderSeats]
    payments: EventPayments


class CancellationRefunds(ApiModel):
    refund_count: int
    refund_pence: int
    currency: str


class StaffBookingState(StrEnum):
    """In order of precedence, for a booking that has several charges."""

    CHECKED_IN = "checked_in"
    BOOKED = "booked"
    REFUND_FAILED = "refund_failed"
    REFUND_PENDING = "refund_pending"
    DISPUTED = "disputed"
    FORFEITED = "forfeited"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


class StaffBooking(ApiModel):
    id: UUID
    code: str
    first_name: str | None = Field(description="Null for a deleted account")
    thumbnail_url: str | None
    amount_pence: int
    currency: str
    state: StaffBookingState
    is_refundable: bool


class FailedRefund(ApiModel):
    id: UUID
    user_id: UUID
    first_name: str | None = Field(description="Null for a deleted account")
    event_title: str
    amount_pence: int
    currency: str
    charge_ref: str | None = Field(description="The charge's id at the processor")
    failure_reason: str | None = Field(description="The processor's code")
