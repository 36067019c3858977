"""The Buy button: holding a seat for checkout."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.auth.sessions import AuthenticatedUser
from wellmet.bookings.cancellation import end_expired_holds
from wellmet.bookings.eligibility import (
    validate_active_user,
    validate_rotation_side,
    validate_viewer_action,
)
from wellmet.bookings.errors import AlreadyBookedError
from wellmet.bookings.listing import fetch_booking
from wellmet.bookings.models import Booking, BookingStatus, RotationSide
from wellmet.bookings.responses import build_booking_response
from wellmet.bookings.schemas import BookingResponse
from wellmet.bookings.seats import SeatApplicant, insert_holds
from wellmet.bookings.service import find_active_booking, issue_ticket
from wellmet.core.context import AppContext
from wellmet.events.listing import fetch_event_record
from wellmet.events.models import Event
from wellmet.events.responses import get_participation
from wellmet.events.sale_rules import count_seats_left
from wellmet.events.service import lock_event


async def _get_or_insert_booking(
    session: AsyncSession,
    event: Event,
    user: AuthenticatedUser,
    *,
    chosen_side: RotationSide | None,
    may_have_booking: bool,
    now: datetime,
) -> Booking:
    if may_have_booking:
        booking = await find_active_booking(session, event_id=event.id, user_id=user.id)
        if booking is not None:
            return booking
    validate_viewer_action(event, user, now=now)
    validate_rotation_side(event, user.gender, chosen_side)
    applicant = SeatApplicant(user.id, user.gender, chosen_side)
    if bookings := await insert_holds(session, event, [applicant], is_offer=False, now=now):
        return bookings[0]
    return await _get_or_insert_booking(
        session, event, user, chosen_side=chosen_side, may_have_booking=True, now=now
    )


async def hold_seat(
    context: AppContext,
    user: AuthenticatedUser,
    *,
    event_id: UUID,
    chosen_side: RotationSide | None,
) -> BookingResponse:
    """Return user's hold or offer, creating a hold if needed. A free one becomes a ticket."""
    now = context.clock.get_time()
    record = await fetch_event_record(context, event_id=event_id, viewer_id=user.id)
    had_booking = record.booking_id is not None
    if not had_booking:
        # Most requests of an on-sale rush are refused here, without queuing for the lock.
        participation = get_participation(record, now=now)
        validate_viewer_action(record, user, participation=participation, now=now)

    async with context.database.begin_transaction() as session:
        event = await lock_event(session, event_id)
        if had_booking:
            await end_expired_holds(session, event, now=now)
        booking = await _get_or_insert_booking(
            session,
            event,
            user,
            chosen_side=chosen_side,
            # A parallel request by the same user may be what took the last seat.
            may_have_booking=had_booking or count_seats_left(event, user.gender) == 0,
            now=now,
        )
        if booking.status is not BookingStatus.HELD:
            raise AlreadyBookedError(f"booking_id={booking.id} has status={booking.status}")
        if booking.amount_pence == 0:
            await validate_active_user(session, user.id)
            await issue_ticket(session, event, booking, now=now)

    if booking.payment_ref is None:
        return build_booking_response(context.settings, booking, event)
    return await fetch_booking(context, booking_id=booking.id, user_id=user.id)
