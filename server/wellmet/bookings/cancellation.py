"""Ending holds, offers and tickets. Every seat that is freed is freed by _cancel_bookings."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.errors import CancellationClosedError, NotRefundableError
from wellmet.bookings.models import (
    CANCELLATION_CUTOFF,
    TICKET_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
    WaitlistEntry,
)
from wellmet.bookings.offers import delete_waitlist, offer_free_seats
from wellmet.bookings.service import lock_booking
from wellmet.events.models import Event
from wellmet.notifications.payloads import TicketRefundedPayload
from wellmet.notifications.service import record_notifications
from wellmet.payments.attempts import end_payment_attempts
from wellmet.payments.refunds import refund_ticket_charges
from wellmet.payments.reports import IS_TICKET_DISPUTED
from wellmet.rate_limits.service import RateLimit, enforce_rate_limit

# Each purchase and cancellation sends an e-mail, so a loop of them would fill the mail outbox.
CANCELLATION_LIMIT = RateLimit(
    name="cancellations_per_user", max_count=20, period=timedelta(hours=1)
)


def is_cancellation_open(event: Event, *, now: datetime) -> bool:
    return now <= event.starts_at - CANCELLATION_CUTOFF


async def _cancel_bookings(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    reason: CancellationReason,
    now: datetime,
) -> Sequence[Booking]:
    result = await session.scalars(
        update(Booking)
        .where(Booking.is_active, *conditions)
        .values(status=BookingStatus.CANCELLED, cancelled_at=now, cancellation_reason=reason)
        .returning(Booking),
        execution_options={"synchronize_session": False, "populate_existing": True},
    )
    bookings = result.all()
    if booking_ids := [booking.id for booking in bookings]:
        await end_payment_attempts(session, booking_ids=booking_ids, now=now)
        await refund_ticket_charges(session, booking_ids=booking_ids, now=now)
    return bookings


async def end_bookings(
    session: AsyncSession,
    event: Event,
    *conditions: ColumnElement[bool],
    reason: CancellationReason,
    now: datetime,
) -> Sequence[Booking]:
    """Cancel the locked event's active bookings that match conditions.

    This queues their refunds and checkout expiries and offers their seats to the waitlist, with the
    same number of statements for any number of bookings.
    """
    bookings = await _cancel_bookings(
        session, Booking.event_id == event.id, *conditions, reason=reason, now=now
    )
    if bookings:
        await offer_free_seats(session, event, now=now)
    return bookings


async def end_bookings_across_events(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    reason: CancellationReason,
    now: datetime,
) -> None:
    """Do what end_bookings does, for bookings whose events the caller has all locked."""
    bookings = await _cancel_bookings(session, *conditions, reason=reason, now=now)
    events_with_waitlists = await session.scalars(
        select(Event).where(
            Event.id.in_([booking.event_id for booking in bookings]),
            exists().where(WaitlistEntry.event_id == Event.id),
        )
    )
    for event in events_with_waitlists:
        await offer_free_seats(session, event, now=now)


async def notify_refunded_holders(
    session: AsyncSession, tickets: Iterable[tuple[Event, Booking]], *, now: datetime
) -> None:
    notifications = [
        (
            booking.user_id,
            TicketRefundedPayload.from_event(
                event,
                booking_id=booking.id,
                amount_pence=booking.amount_pence,
                currency=event.currency,
            ),
        )
        for event, booking in tickets
    ]
    await record_notifications(session, notifications, now=now)


async def end_expired_holds(session: AsyncSession, event: Event, *, now: datetime) -> None:
    await end_bookings(
        session,
        event,
        Booking.status == BookingStatus.HELD,
        Booking.hold_expires_at <= now,
        reason=CancellationReason.HOLD_EXPIRED,
        now=now,
    )


async def end_ticket(
    session: AsyncSession,
    event: Event,
    booking: Booking,
    *,
    reason: CancellationReason,
    now: datetime,
) -> None:
    """Cancel a ticket with a full refund, and tell its holder."""
    await end_bookings(session, event, Booking.id == booking.id, reason=reason, now=now)
    await notify_refunded_holders(session, [(event, booking)], now=now)


async def cancel_own_booking(
    session: AsyncSession, *, booking_id: UUID, user_id: UUID, now: datetime
) -> None:
    """Cancel a ticket, turn down an offer or give up a hold. An ended booking is left as it is."""
    event, booking = await lock_booking(session, booking_id, Booking.user_id == user_id)
    if booking.status in TICKET_STATUSES:
        if not is_cancellation_open(event, now=now):
            raise CancellationClosedError(
                f"now={now} is less than 48 hours before starts_at={event.starts_at}"
            )
        await enforce_rate_limit(session, limit=CANCELLATION_LIMIT, subject=str(user_id), now=now)
        await end_ticket(session, event, booking, reason=CancellationReason.ATTENDEE, now=now)
    elif booking.status is BookingStatus.HELD:
        reason = (
            CancellationReason.OFFER_DECLINED
            if booking.is_offer
            else CancellationReason.HOLD_RELEASED
        )
        await end_bookings(session, event, Booking.id == booking.id, reason=reason, now=now)


async def refund_booking(session: AsyncSession, *, booking_id: UUID, now: datetime) -> Booking:
    """Refund one ticket on behalf of staff, to whom CANCELLATION_CUTOFF does not apply."""
    event, booking = await lock_booking(session, booking_id)
    if booking.status not in TICKET_STATUSES:
        raise NotRefundableError(f"booking_id={booking_id} has status={booking.status}")
    if await session.scalar(select(Booking.id).where(Booking.id == booking_id, IS_TICKET_DISPUTED)):
        raise NotRefundableError(f"the charge of booking_id={booking_id} is disputed")
    await end_ticket(session, event, booking, reason=CancellationReason.STAFF, now=now)
    return booking


async def cancel_event_bookings(
    session: AsyncSession, event: Event, *, now: datetime
) -> list[UUID]:
    """End the locked event's waitlist and bookings, and return the ids of their users."""
    # The waitlist goes first, so that the freed seats are offered to nobody.
    waiting_user_ids = await delete_waitlist(session, event_id=event.id)
    bookings = await end_bookings(
        session, event, reason=CancellationReason.EVENT_CANCELLED, now=now
    )
    return [*(booking.user_id for booking in bookings), *waiting_user_ids]
