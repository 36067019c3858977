"""Conversion of stored bookings to API responses."""

from wellmet.bookings.models import CANCELLATION_CUTOFF, Booking, BookingStatus
from wellmet.bookings.schemas import BookingResponse
from wellmet.core.settings import Settings
from wellmet.events.models import PICK_WINDOW, Event
from wellmet.events.records import EventRecord
from wellmet.events.responses import build_event_summary
from wellmet.payments.models import PaymentStatus, RefundStatus


def build_booking_response(
    settings: Settings,
    booking: Booking,
    event: Event | EventRecord,
    payment_status: PaymentStatus | None = None,
    refund_status: RefundStatus | None = None,
) -> BookingResponse:
    is_checked_in = booking.status is BookingStatus.CHECKED_IN
    return BookingResponse.model_validate(
        {
            **vars(booking),
            "currency": event.currency,
            "payment_status": payment_status,
            # A ticket stays valid while a duplicate charge for it is refunded.
            "refund_status": None if booking.is_active else refund_status,
            "cancellable_until": event.starts_at - CANCELLATION_CUTOFF,
            "pick_deadline": event.ends_at + PICK_WINDOW,
            "badge_number": booking.badge_number if is_checked_in else None,
            "event": build_event_summary(settings, event),
        }
    )
