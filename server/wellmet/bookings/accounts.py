"""What suspending or deleting an account does to its bookings and waitlist entries."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, or_, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.cancellation import (
    end_bookings_across_events,
    is_cancellation_open,
    notify_refunded_holders,
)
from wellmet.bookings.models import (
    TICKET_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
    WaitlistEntry,
)
from wellmet.bookings.service import lock_holds
from wellmet.events.models import Event
from wellmet.events.service import lock_events
from wellmet.payments.attempts import forfeit_ticket_charges
from wellmet.users.models import User
from wellmet.users.service import lock_user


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


async def _list_event_ids(session: AsyncSession, user_id: UUID) -> set[UUID]:
    """Include ended bookings, which a late charge or a refund can still change."""
    event_ids = union(
        select(Booking.event_id).where(Booking.user_id == user_id),
        select(WaitlistEntry.event_id).where(WaitlistEntry.user_id == user_id),
    )
    return set(await session.scalars(event_ids))


async def lock_events_and_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the events of user_id's bookings and waitlist entries, their holds, and then the user.

    The user can book another event until the last lock is taken. Locking that event afterwards
    could deadlock, so the locks are released and taken again in order.
    """
    while True:
        savepoint = await session.begin_nested()
        event_ids = await _list_event_ids(session, user_id)
        await lock_events(session, Event.id.in_(event_ids))
        # A confirmation locks a hold and then refers to its user, so holds also precede the user.
        await lock_holds(session, (Booking.user_id == user_id) & Booking.event_id.in_(event_ids))
        user = await lock_user(session, user_id)
        if await _list_event_ids(session, user_id) <= event_ids:
            await savepoint.commit()
            return user
        await savepoint.rollback()


async def _withdraw_user(
    session: AsyncSession,
    tickets: list[FutureTicket],
    *,
    user_id: UUID,
    reason: CancellationReason,
    now: datetime,
) -> None:
    """End tickets, and all of the user's holds, offers and waitlist entries."""
    await session.execute(delete(WaitlistEntry).where(WaitlistEntry.user_id == user_id))
    ticket_ids = [ticket.booking.id for ticket in tickets]
    await end_bookings_across_events(
        session,
        Booking.user_id == user_id,
        or_(Booking.status == BookingStatus.HELD, Booking.id.in_(ticket_ids)),
        reason=reason,
        now=now,
    )


async def end_suspended_user_bookings(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> None:
    """Refund every future ticket, and end the user's holds, offers and waitlist entries."""
    reason = CancellationReason.ACCOUNT_SUSPENDED
    tickets = await list_future_tickets(session, user_id=user_id, now=now)
    await _withdraw_user(session, tickets, user_id=user_id, reason=reason, now=now)
    await notify_refunded_holders(
        session, [(ticket.event, ticket.booking) for ticket in tickets], now=now
    )


async def erase_user_bookings(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Free every seat of a deleted user, and keep their bookings without personal data."""
    reason = CancellationReason.ACCOUNT_DELETED
    tickets = await list_future_tickets(session, user_id=user_id, now=now)
    await forfeit_ticket_charges(
        session, booking_ids=[ticket.booking.id for ticket in tickets if not ticket.is_refundable]
    )
    await _withdraw_user(session, tickets, user_id=user_id, reason=reason, now=now)
    await session.execute(
        update(Booking)
        .where(Booking.user_id == user_id)
        .values(quota_gender=None, rotation_side=None, gender=None, interested_in=None)
    )
