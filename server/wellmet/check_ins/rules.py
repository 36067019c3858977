"""Who may be checked in, and when."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus
from wellmet.check_ins.errors import (
    AlreadyCheckedInError,
    AttendeeSuspendedError,
    CheckInClosedError,
    TicketNotPaidError,
    TicketRefundedError,
    WrongDayError,
)
from wellmet.events.models import Event, EventStatus, EventType
from wellmet.users.models import User


def has_badges(event: Event) -> bool:
    return event.type is EventType.SPEED_DATING or event.pairing_format is not None


def is_check_in_closed(event: Event) -> bool:
    return event.status is not EventStatus.PUBLISHED


def get_event_day(event: Event) -> tuple[datetime, datetime]:
    """Return local midnight on the start date, and the later of that day's end and ends_at."""
    zone = ZoneInfo(event.time_zone)
    midnight = datetime.combine(event.starts_at.astimezone(zone).date(), time.min, zone)
    # Arithmetic in a zone follows the wall clock, so this day may last 23 or 25 hours.
    next_midnight = midnight + timedelta(days=1)
    return midnight.astimezone(UTC), max(next_midnight.astimezone(UTC), event.ends_at)


def validate_check_in_time(event: Event, *, at: datetime) -> None:
    if is_check_in_closed(event):
        raise CheckInClosedError(f"event_id={event.id} has status={event.status}")
    opens_at, closes_at = get_event_day(event)
    if not opens_at <= at < closes_at:
        raise WrongDayError(f"at={at} is not from opens_at={opens_at} to closes_at={closes_at}")


def validate_ticket(booking: Booking, *, user: User) -> None:
    if booking.status not in TICKET_STATUSES:
        message = f"booking_id={booking.id} has status={booking.status}"
        # A cancelled ticket keeps that status until the processor accepts its refund.
        was_paid = booking.status is BookingStatus.REFUNDED or booking.paid_at is not None
        raise TicketRefundedError(message) if was_paid else TicketNotPaidError(message)
    if user.suspended_at is not None:
        raise AttendeeSuspendedError(f"the user of booking_id={booking.id} is suspended")
    if booking.status is BookingStatus.CHECKED_IN:
        raise AlreadyCheckedInError(
            f"booking_id={booking.id} has checked_in_at={booking.checked_in_at}"
        )
