"""What an event's bookings forbid an edit to change."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus
from wellmet.events.inputs import EventInput
from wellmet.events.lifecycle import has_bookings
from wellmet.events.models import Event
from wellmet.events.sale_rules import is_in_age_band
from wellmet.users.age import calculate_age
from wellmet.users.models import User


def _get_start_date(event: Event | EventInput) -> date:
    return event.starts_at.astimezone(ZoneInfo(event.time_zone)).date()


def _find_seat_errors(event: Event, edited: EventInput) -> dict[str, str]:
    errors = {}
    if edited.capacity < event.active_booking_count:
        errors["capacity"] = "below_booked_seats"
    booking_counts = event.gender_booking_counts
    if any(quota < booking_counts.get(gender, 0) for gender, quota in edited.seat_quotas.items()):
        errors["seatQuotas"] = "quota_below_booked_seats"
    return errors


def _find_age_errors(event: Event, edited: EventInput, birth_dates: list[date]) -> dict[str, str]:
    errors = {}
    for birth_date in birth_dates:
        # An attendee who left the band by editing their birth date must not block every edit.
        if not is_in_age_band(event, birth_date):
            continue
        edited_age = calculate_age(birth_date, at=edited.starts_at, time_zone=edited.time_zone)
        if edited_age < edited.age_min:
            errors["ageMin"] = "excludes_younger_attendee"
        if edited_age > edited.age_max:
            errors["ageMax"] = "excludes_older_attendee"
    return errors


async def find_booking_conflicts(
    session: AsyncSession, event: Event, edited: EventInput, *, now: datetime
) -> dict[str, str]:
    """Return an error code for each field of edited that the locked event's bookings forbid."""
    result = await session.execute(
        select(User.birth_date, Booking.status)
        .join(Booking, Booking.user_id == User.id)
        .where(Booking.event_id == event.id, Booking.status.in_(TICKET_STATUSES))
    )
    attendees = result.all()
    birth_dates = [attendee.birth_date for attendee in attendees if attendee.birth_date]
    errors = _find_seat_errors(event, edited) | _find_age_errors(event, edited, birth_dates)

    has_check_ins = any(attendee.status is BookingStatus.CHECKED_IN for attendee in attendees)
    if has_check_ins and _get_start_date(edited) != _get_start_date(event):
        errors["startsAt"] = "start_day_locked"
    # The pick deadline, and which blocks hide a candidate, both depend on ends_at.
    if has_check_ins and now >= event.ends_at and edited.ends_at != event.ends_at:
        errors["endsAt"] = "end_locked"
    if edited.pairing_format != event.pairing_format and await has_bookings(session, event):
        errors["pairingFormat"] = "pairing_format_locked"
    return errors
