"""Writes to a booking's check-in columns. The caller holds the event's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus
from wellmet.users.models import User


def mark_checked_in(
    booking: Booking, *, user: User, scanned_at: datetime, idempotency_key: str | None
) -> None:
    booking.status = BookingStatus.CHECKED_IN
    booking.checked_in_at = scanned_at
    booking.check_in_key = idempotency_key
    booking.gender = user.gender
    booking.interested_in = user.interested_in


def clear_check_in(booking: Booking) -> None:
    """Return booking to paid. check_in_key stays, so a late retry cannot repeat the check-in."""
    booking.status = BookingStatus.PAID
    booking.checked_in_at = None
    booking.gender = None
    booking.interested_in = None


async def reserve_badge_numbers(session: AsyncSession, event_id: UUID) -> None:
    """Number the event's tickets that have no badge, in booking order. No number is reused."""
    highest_number = await session.scalar(
        select(func.max(Booking.badge_number)).where(Booking.event_id == event_id)
    )
    position = func.row_number().over(order_by=(Booking.created_at, Booking.id))
    unnumbered_tickets = (
        select(Booking.id, position.label("position"))
        .where(
            Booking.event_id == event_id,
            Booking.status.in_(TICKET_STATUSES),
            Booking.badge_number.is_(None),
        )
        .subquery()
    )
    await session.execute(
        update(Booking)
        .where(Booking.id == unnumbered_tickets.c.id)
        .values(badge_number=unnumbered_tickets.c.position + (highest_number or 0))
        .execution_options(synchronize_session=False)
    )
