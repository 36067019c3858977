from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.attendance import clear_check_in, mark_checked_in, reserve_badge_numbers
from wellmet.bookings.models import Booking, BookingStatus
from wellmet.check_ins.errors import UnknownCodeError, WrongEventError
from wellmet.check_ins.roster import fetch_roster_entry
from wellmet.check_ins.rules import has_badges, validate_check_in_time, validate_ticket
from wellmet.check_ins.schemas import RosterEntry, Scan
from wellmet.check_ins.sockets import publish_check_in_change
from wellmet.core.context import AppContext
from wellmet.events.service import lock_event
from wellmet.notifications.service import repeat_post_event_fan_outs
from wellmet.users.models import User


async def record_check_in(context: AppContext, *, event_id: UUID, scan: Scan) -> RosterEntry:
    """Check in the ticket with scan.code, judging the event day by the scan's own time."""
    now = context.clock.get_time()
    # A phone's clock may run ahead of the server's.
    scanned_at = min(scan.scanned_at or now, now)
    async with context.database.begin_transaction() as session:
        event = await lock_event(session, event_id)
        booking, user = await _get_booking_by_code(session, event_id=event_id, code=scan.code)
        is_retry = scan.idempotency_key is not None and scan.idempotency_key == booking.check_in_key
        # A ticket refunded since its first delivery is refused, so that the phone flags it.
        if not (is_retry and booking.is_active):
            validate_ticket(booking, user=user)
            validate_check_in_time(event, at=scanned_at)
            mark_checked_in(
                booking, user=user, scanned_at=scanned_at, idempotency_key=scan.idempotency_key
            )
            if has_badges(event) and booking.badge_number is None:
                await reserve_badge_numbers(session, event_id)
            if now >= event.ends_at:
                await repeat_post_event_fan_outs(session, event_id=event_id)
            await publish_check_in_change(session, user_id=user.id)
        return await fetch_roster_entry(session, context, event=event, booking_id=booking.id)


async def undo_check_in(context: AppContext, *, event_id: UUID, booking_id: UUID) -> RosterEntry:
    """Return a checked-in ticket to paid. A ticket that is not checked in stays as it is."""
    async with context.database.begin_transaction() as session:
        event = await lock_event(session, event_id)
        validate_check_in_time(event, at=context.clock.get_time())
        booking = await session.scalar(
            select(Booking).where(
                Booking.id == booking_id,
                Booking.event_id == event_id,
                Booking.status == BookingStatus.CHECKED_IN,
            )
        )
        if booking is not None:
            clear_check_in(booking)
            await publish_check_in_change(session, user_id=booking.user_id)
        return await fetch_roster_entry(session, context, event=event, booking_id=booking_id)


async def _get_booking_by_code(
    session: AsyncSession, *, event_id: UUID, code: str
) -> tuple[Booking, User]:
    result = await session.execute(
        select(Booking, User)
        .join(User, User.id == Booking.user_id)
        .where(Booking.code == code, User.deleted_at.is_(None))
    )
    row = result.one_or_none()
    if row is None:
        raise UnknownCodeError("no booking has the given code")
    booking, user = row
    if booking.event_id != event_id:
        raise WrongEventError(f"booking_id={booking.id} is not for event_id={event_id}")
    return booking, user
