"""Starting and abandoning a payment attempt for a held booking."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.adapters.payment_gateway import CheckoutRequest, OpenCheckout
from wellmet.bookings.cancellation import end_bookings
from wellmet.bookings.errors import AlreadyPaidError, HoldExpiredError, PaymentNotRequiredError
from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus, CancellationReason
from wellmet.core.context import AppContext
from wellmet.core.errors import NotFoundError
from wellmet.events.models import Event
from wellmet.payments.attempts import end_payment_attempts, record_payment_attempt
from wellmet.payments.models import Payment, PaymentStatus
from wellmet.rate_limits.service import RateLimit, enforce_rate_limit

# All buyers share the processor's request limit.
CHECKOUT_LIMIT = RateLimit(name="checkouts_per_user", max_count=20, period=timedelta(minutes=1))


class CheckoutState(NamedTuple):
    event_id: UUID
    event_title: str
    currency: str
    status: BookingStatus
    hold_expires_at: datetime
    amount_pence: int
    payment_ref: str | None
    # None unless the attempt that payment_ref names is pending.
    checkout_url: str | None

    def get_open_checkout(self) -> OpenCheckout | None:
        if self.payment_ref is None or self.checkout_url is None:
            return None
        return OpenCheckout(payment_ref=self.payment_ref, checkout_url=self.checkout_url)


_SELECT_CHECKOUT_STATE = (
    select(
        Event.id,
        Event.title,
        Event.currency,
        Booking.status,
        Booking.hold_expires_at,
        Booking.amount_pence,
        Booking.payment_ref,
        Payment.checkout_url,
    )
    .join_from(Booking, Event)
    .outerjoin(
        Payment,
        and_(Payment.payment_ref == Booking.payment_ref, Payment.status == PaymentStatus.PENDING),
    )
    .where(Booking.id == bindparam("booking_id"), Booking.user_id == bindparam("user_id"))
)

# No seat changes, so the booking's row lock is enough: whatever ends the hold waits for it, and
# then sees the new attempt.
_REPLACE_PAYMENT_REF = (
    update(Booking)
    .where(
        Booking.id == bindparam("booking_id"),
        Booking.status == BookingStatus.HELD,
        Booking.payment_ref.is_not_distinct_from(bindparam("previous_ref")),
    )
    .values(payment_ref=bindparam("new_ref"))
)


async def fetch_checkout_state(
    context: AppContext, *, booking_id: UUID, user_id: UUID
) -> CheckoutState:
    rows = await context.database.fetch_rows(
        _SELECT_CHECKOUT_STATE, {"booking_id": booking_id, "user_id": user_id}
    )
    if not rows:
        raise NotFoundError(f"this user has no booking with booking_id={booking_id}")
    return CheckoutState._make(rows[0])


def _validate_payable(state: CheckoutState, *, now: datetime) -> None:
    if state.status in TICKET_STATUSES:
        raise AlreadyPaidError(f"the booking has status={state.status}")
    if state.status is not BookingStatus.HELD or now >= state.hold_expires_at:
        raise HoldExpiredError(
            f"the booking has status={state.status} and hold_expires_at={state.hold_expires_at}"
        )
    if state.amount_pence == 0:
        raise PaymentNotRequiredError("amount_pence=0: accept with POST /events/{id}/bookings")


async def start_checkout(context: AppContext, *, booking_id: UUID, user_id: UUID) -> OpenCheckout:
    """Return the booking's open checkout, creating one at the processor if there is none.

    A checkout's URL is returned only once its payment row is committed, so a checkout that this
    database does not know cannot be paid.
    """
    now = context.clock.get_time()
    state = await fetch_checkout_state(context, booking_id=booking_id, user_id=user_id)
    _validate_payable(state, now=now)
    if open_checkout := state.get_open_checkout():
        return open_checkout

    async with context.database.begin_transaction() as session:
        await enforce_rate_limit(session, limit=CHECKOUT_LIMIT, subject=str(user_id), now=now)
    return_url = f"{context.settings.public_url}/payments/return"
    request = CheckoutRequest(
        payment_id=uuid4(),
        booking_id=booking_id,
        product_name=state.event_title,
        amount_pence=state.amount_pence,
        currency=state.currency,
        success_url=f"{return_url}?outcome=success",
        cancel_url=f"{return_url}?outcome=cancel",
    )
    checkout = await context.payment_gateway.create_checkout(request)
    async with context.database.begin_transaction() as session:
        connection = await session.connection()
        result = await connection.execute(
            _REPLACE_PAYMENT_REF,
            {
                "booking_id": booking_id,
                "previous_ref": state.payment_ref,
                "new_ref": checkout.payment_ref,
            },
        )
        if result.rowcount == 1:
            await record_payment_attempt(
                session, request, checkout, event_id=state.event_id, now=now
            )
            return checkout
    # During the processor's call the hold ended, or a parallel request opened a checkout first.
    return await start_checkout(context, booking_id=booking_id, user_id=user_id)


async def abandon_checkout(
    session: AsyncSession,
    event: Event,
    booking: Booking,
    *,
    reason: CancellationReason,
    now: datetime,
) -> None:
    """End the booking's pending attempt, and a checkout hold with it. An offer or ticket stays."""
    is_declined = reason is CancellationReason.PAYMENT_DECLINED
    status = PaymentStatus.DECLINED if is_declined else PaymentStatus.EXPIRED
    await end_payment_attempts(session, booking_ids=[booking.id], status=status, now=now)
    if booking.status is BookingStatus.HELD and not booking.is_offer:
        await end_bookings(session, event, Booking.id == booking.id, reason=reason, now=now)
