"""The Buy button: holding a seat for checkout."""

from datetime import datetime
from uuid import UUID

from wellmet.auth.sessions import AuthenticatedUser, authenticate_session
from wellmet.bookings.allocation import SeatApplicant, allocate_seats
from wellmet.bookings.cancellation import end_expired_holds
from wellmet.bookings.eligibility import validate_rotation_side, validate_viewer_action
from wellmet.bookings.listing import fetch_booking
from wellmet.bookings.models import BookingStatus, RotationSide
from wellmet.bookings.responses import build_booking_response
from wellmet.bookings.schemas import BookingResponse
from wellmet.bookings.service import is_expired_hold, issue_ticket, lock_booking
from wellmet.core.context import AppContext
from wellmet.core.errors import ServiceUnavailableError
from wellmet.events.listing import fetch_event_record
from wellmet.events.records import EventRecord
from wellmet.events.responses import get_participation

MAX_HOLD_ATTEMPTS = 5


async def _resume_hold(
    context: AppContext, *, booking_id: UUID, now: datetime
) -> BookingResponse | None:
    """Return the hold or offer, as a ticket if it is free, or None if it has ended."""
    async with context.database.begin_transaction() as session:
        event, booking = await lock_booking(session, booking_id)
        if is_expired_hold(booking, now=now):
            await end_expired_holds(session, event, now=now)
        if not booking.is_active:
            return None
        if booking.status is BookingStatus.HELD and booking.amount_pence == 0:
            await issue_ticket(session, event, booking, now=now)
    return await fetch_booking(context, booking_id=booking_id, user_id=booking.user_id)


async def _create_hold(
    context: AppContext,
    record: EventRecord,
    user: AuthenticatedUser,
    *,
    chosen_side: RotationSide | None,
    now: datetime,
) -> BookingResponse | None:
    """Return a new hold, or None if record or user turns out to be out of date."""
    validate_viewer_action(record, user, participation=get_participation(record, now=now), now=now)
    validate_rotation_side(record, user.gender, chosen_side)
    applicant = SeatApplicant(user.id, user.gender, chosen_side)
    async with context.database.open_autocommit_connection() as connection:
        holds = await allocate_seats(connection, record, [applicant], is_offer=False, now=now)
    if not holds:
        return None
    [hold] = holds
    if hold.amount_pence == 0:
        return await _resume_hold(context, booking_id=hold.id, now=now)
    return build_booking_response(context.settings, hold, record)


async def hold_seat(
    context: AppContext,
    user: AuthenticatedUser,
    *,
    event_id: UUID,
    chosen_side: RotationSide | None,
) -> BookingResponse:
    """Return user's hold or offer, creating a hold if needed. A free one becomes a ticket.

    The decision is made on an unlocked read, so the refusals of an on-sale rush never queue for the
    event's lock. If a parallel change has outdated that read, the decision is made again.
    """
    for attempt_index in range(MAX_HOLD_ATTEMPTS):
        record = await fetch_event_record(context, event_id=event_id, viewer_id=user.id)
        now = context.clock.get_time()
        if record.booking_id and record.booking_status is BookingStatus.HELD:
            booking = await _resume_hold(context, booking_id=record.booking_id, now=now)
        else:
            booking = await _create_hold(context, record, user, chosen_side=chosen_side, now=now)
        if booking is not None:
            return booking
        # A first failure is usually the last seat going, which the next read of the event shows.
        if attempt_index > 0:
            user = await authenticate_session(context, user.session_id)
    raise ServiceUnavailableError(f"event_id={event_id} changed during every attempt to book it")
