"""What suspending or deleting an account does to its bookings and waitlist entries."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.cancellation import end_bookings, end_ticket, is_cancellation_open
from wellmet.bookings.models import (
    TICKET_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
    WaitlistEntry,
)
from wellmet.bookings.service import lock_holds
from wellmet.events.models import Event
from wellmet.payments.attempts import forfeit_ticket_charge


class FutureTicket(NamedTuple):
    booking: Booking
    event: Event
    # Whether deleting the account now refunds the ticket, as opposed to forfeiting it.
    is_refundable: bool


async def list_future_tickets(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[FutureTicket]:
    rows = await session.execute(
        select(Booking, Event)
        .join_from(Booking, Event)
        .where(
            Booking.user_id == user_id, Booking.status.in_(TICKET_STATUSES), Event.starts_at > now
        )
        .order_by(Event.starts_at, Event.id)
    )
    return [
        FutureTicket(booking, event, is_cancellation_open(event, now=now))
        for booking, event in rows
    ]


async def lock_user_events(session: AsyncSession, *, user_id: UUID) -> None:
    """Lock the events where the user has a seat or waits. Call this before locking the user."""
    event_ids = union(
        select(Booking.event_id).where(Booking.user_id == user_id, Booking.is_active),
        select(WaitlistEntry.event_id).where(WaitlistEntry.user_id == user_id),
    )
    await session.execute(
        select(Event.id)
        .where(Event.id.in_(event_ids))
        .order_by(Event.id)
        .with_for_update(key_share=True)
    )
    # A confirmation locks a hold and then refers to its user, so holds also precede the user.
    await lock_holds(session, Booking.user_id == user_id)


async def _end_holds_and_waitlist_entries(
    session: AsyncSession, *, user_id: UUID, reason: CancellationReason, now: datetime
) -> None:
    # Covers a booking made after the caller locked the events and before it locked the user.
    await lock_user_events(session, user_id=user_id)
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.user_id == user_id))
    events = await session.scalars(
        select(Event)
        .join(Booking)
        .where(Booking.user_id == user_id, Booking.status == BookingStatus.HELD)
    )
    for event in events:
        await end_bookings(session, event, Booking.user_id == user_id, reason=reason, now=now)


async def end_suspended_user_bookings(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> None:
    """Refund every future ticket, and end the user's holds, offers and waitlist entries."""
    reason = CancellationReason.ACCOUNT_SUSPENDED
    await _end_holds_and_waitlist_entries(session, user_id=user_id, reason=reason, now=now)
    for booking, event, _ in await list_future_tickets(session, user_id=user_id, now=now):
        await end_ticket(session, event, booking, reason=reason, now=now)


async def erase_user_bookings(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Free every seat of a deleted user, and keep their bookings without personal data."""
    reason = CancellationReason.ACCOUNT_DELETED
    await _end_holds_and_waitlist_entries(session, user_id=user_id, reason=reason, now=now)
    tickets = await list_future_tickets(session, user_id=user_id, now=now)
    for booking, event, is_refundable in tickets:
        if not is_refundable:
            await forfeit_ticket_charge(session, booking_id=booking.id)
        await end_bookings(session, event, Booking.id == booking.id, reason=reason, now=now)
    await session.execute(
        update(Booking)
        .where(Booking.user_id == user_id)
        .values(quota_gender=None, rotation_side=None, gender=None, interested_in=None)
    )
