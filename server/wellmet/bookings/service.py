"""Locking a booking, and the changes of status that free no seat.

Locks are taken in the order event, booking, payment, refund. Opening a checkout and paying for a
live hold change no seat, so they start at the booking and buyers do not queue for the event.
"""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.adapters.payment_gateway import PaidCheckout
from wellmet.bookings.models import Booking, BookingStatus
from wellmet.core.errors import NotFoundError
from wellmet.events.models import Event
from wellmet.events.service import lock_event
from wellmet.notifications.payloads import TicketConfirmedPayload
from wellmet.notifications.service import record_notifications
from wellmet.payments.models import Payment, Refund, RefundStatus


class LockedPayment(NamedTuple):
    event: Event
    booking: Booking
    payment: Payment


_LOCK_PAYMENT = (
    select(Booking, Payment)
    .join(Payment)
    .where(Payment.id == bindparam("payment_id"))
    .with_for_update(key_share=True)
)
_LOCK_LIVE_HOLD_PAYMENT = (
    select(Event, Booking, Payment)
    .join_from(Event, Booking)
    .join(Payment)
    .where(
        Payment.payment_ref == bindparam("payment_ref"),
        Payment.amount_pence == bindparam("amount_pence"),
        Payment.currency == bindparam("currency"),
        Booking.status == BookingStatus.HELD,
        Booking.hold_expires_at > bindparam("now"),
    )
    .with_for_update(key_share=True, of=[Booking, Payment], skip_locked=True)
)


async def lock_booking(
    session: AsyncSession, booking_id: UUID, *conditions: ColumnElement[bool]
) -> tuple[Event, Booking]:
    """Lock the booking's event and then the booking, and return both."""
    event_id = await session.scalar(
        select(Booking.event_id).where(Booking.id == booking_id, *conditions)
    )
    if event_id is None:
        raise NotFoundError(f"no booking has booking_id={booking_id}")
    event = await lock_event(session, event_id)
    booking = await session.get_one(
        Booking, booking_id, populate_existing=True, with_for_update={"key_share": True}
    )
    return event, booking


async def lock_holds(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Keep the holds and offers that match condition from becoming tickets in the meantime."""
    await session.execute(
        select(Booking.id)
        .where(condition, Booking.status == BookingStatus.HELD)
        .with_for_update(key_share=True)
    )


async def lock_payment(session: AsyncSession, unlocked_payment: Payment) -> LockedPayment:
    """Lock the payment's event, then its booking and the payment itself."""
    event = await lock_event(session, unlocked_payment.event_id)
    rows = await session.execute(_LOCK_PAYMENT, {"payment_id": unlocked_payment.id})
    return LockedPayment(event, *rows.one())


async def lock_live_hold_payment(
    session: AsyncSession, checkout: PaidCheckout, *, now: datetime
) -> LockedPayment | None:
    """Lock the payment, but not its event, if checkout pays the exact price of a live hold.

    Return None otherwise, and while another transaction has the hold locked.
    """
    rows = await session.execute(_LOCK_LIVE_HOLD_PAYMENT, {**vars(checkout), "now": now})
    row = rows.one_or_none()
    return None if row is None else LockedPayment._make(row)


async def find_active_booking(
    session: AsyncSession, *, event_id: UUID, user_id: UUID
) -> Booking | None:
    bookings = await session.scalars(
        select(Booking).where(
            Booking.event_id == event_id, Booking.user_id == user_id, Booking.is_active
        )
    )
    return bookings.one_or_none()


def is_expired_hold(booking: Booking, *, now: datetime) -> bool:
    """Return whether booking is a hold or offer that has run out, and that no job has ended yet."""
    return booking.status is BookingStatus.HELD and now >= booking.hold_expires_at


async def issue_ticket(
    session: AsyncSession, event: Event, booking: Booking, *, now: datetime
) -> None:
    booking.status = BookingStatus.PAID
    booking.paid_at = now
    booking.cancelled_at = None
    booking.cancellation_reason = None
    payload = TicketConfirmedPayload.from_event(event, booking_id=booking.id)
    await record_notifications(session, [(booking.user_id, payload)], now=now)


async def update_refunded_statuses(session: AsyncSession, booking_ids: Collection[UUID]) -> None:
    """Make each ended booking refunded if all of its charges are, and cancelled otherwise."""
    is_refunded = (
        select(func.bool_and(Refund.status.is_not_distinct_from(RefundStatus.SUCCEEDED)))
        .outerjoin_from(Payment, Refund)
        .where(Payment.booking_id == Booking.id, Payment.outcome.is_not(None))
        .scalar_subquery()
    )
    await session.execute(
        update(Booking)
        .where(Booking.id.in_(booking_ids), ~Booking.is_active)
        .values(status=case((is_refunded, BookingStatus.REFUNDED), else_=BookingStatus.CANCELLED)),
        execution_options={"synchronize_session": False},
    )
