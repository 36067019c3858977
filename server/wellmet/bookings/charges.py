"""What a charge does to its booking."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.adapters.payment_gateway import (
    ChargeUpdate,
    DisputedCharge,
    FailedRefund,
    PaidCheckout,
    RefundedCharge,
)
from wellmet.bookings.cancellation import end_bookings, end_expired_holds, end_ticket
from wellmet.bookings.eligibility import get_rotation_side, is_eligible
from wellmet.bookings.models import Booking, BookingStatus, CancellationReason
from wellmet.bookings.offers import delete_waitlist_entries
from wellmet.bookings.service import (
    LockedPayment,
    find_active_booking,
    is_expired_hold,
    issue_ticket,
    update_refunded_statuses,
)
from wellmet.events.models import Event
from wellmet.events.sale_rules import count_seats_left
from wellmet.notifications.payloads import ChargeRefundedPayload
from wellmet.notifications.service import record_notifications
from wellmet.payments.attempts import end_payment_attempts, has_expected_amount, record_charge
from wellmet.payments.models import ChargeOutcome
from wellmet.payments.refunds import (
    queue_refunds,
    record_dispute,
    record_refund_failure,
    record_refund_success,
)
from wellmet.users.service import lock_active_user


async def _can_issue_ticket(
    session: AsyncSession, event: Event, booking: Booking, *, now: datetime
) -> bool:
    """Return whether booking still holds its seat, or is an ended hold that can be reinstated."""
    if booking.status is BookingStatus.HELD:
        return True
    if booking.paid_at is not None or count_seats_left(event, booking.quota_gender) == 0:
        return False
    user = await lock_active_user(session, booking.user_id)
    return (
        user is not None
        and is_eligible(event, user, now=now)
        and await find_active_booking(session, event_id=event.id, user_id=user.id) is None
    )


async def _record_ticket_charge(
    session: AsyncSession, locked: LockedPayment, *, now: datetime
) -> None:
    event, booking, payment = locked
    if not booking.is_active:
        await delete_waitlist_entries(session, event_id=event.id, user_ids=[booking.user_id])
        # An ended hold does not prevent a change of pairing_format.
        booking.rotation_side = get_rotation_side(
            event, booking.quota_gender, booking.rotation_side
        )
    await issue_ticket(session, event, booking, now=now)
    if booking.payment_ref != payment.payment_ref:
        # An earlier attempt has paid, so the latest one must not.
        booking.payment_ref = payment.payment_ref
        await end_payment_attempts(session, booking_ids=[booking.id], now=now)


async def _refund_surplus_charge(
    session: AsyncSession, locked: LockedPayment, *, now: datetime
) -> None:
    event, booking, payment = locked
    await queue_refunds(session, payment_ids=[payment.id], now=now)
    await update_refunded_statuses(session, [booking.id])
    payload = ChargeRefundedPayload.from_event(
        event,
        booking_id=booking.id,
        payment_id=payment.id,
        amount_pence=payment.amount_pence,
        currency=payment.currency,
        is_duplicate=booking.paid_at is not None,
    )
    await record_notifications(session, [(booking.user_id, payload)], now=now)


async def settle_charge(
    session: AsyncSession, locked: LockedPayment, checkout: PaidCheckout, *, now: datetime
) -> None:
    """Turn a charge into exactly one ticket or one queued refund. A repeat changes nothing."""
    event, booking, payment = locked
    if payment.outcome is not None:
        return
    if is_expired_hold(booking, now=now):
        # The outcome must not depend on whether the expiry job has run yet.
        await end_expired_holds(session, event, now=now)

    if has_expected_amount(payment, checkout) and await _can_issue_ticket(
        session, event, booking, now=now
    ):
        record_charge(payment, checkout, outcome=ChargeOutcome.TICKET)
        await _record_ticket_charge(session, locked, now=now)
    else:
        record_charge(payment, checkout, outcome=ChargeOutcome.REFUND)
        await _refund_surplus_charge(session, locked, now=now)


async def apply_charge_update(
    session: AsyncSession, locked: LockedPayment, update: ChargeUpdate, *, now: datetime
) -> None:
    """Record what the processor reports about a settled charge. A dispute is final."""
    event, booking, payment = locked
    if payment.outcome is ChargeOutcome.DISPUTED:
        return
    has_ticket = payment.outcome is ChargeOutcome.TICKET
    match update:
        case RefundedCharge():
            await record_refund_success(session, payment, now=now)
            if has_ticket:
                reason = CancellationReason.PROCESSOR_REFUND
                await end_ticket(session, event, booking, reason=reason, now=now)
        case FailedRefund():
            await record_refund_failure(session, payment, update, now=now)
        case DisputedCharge():
            await record_dispute(session, payment)
            # A checked-in booking stays, as the record that the attendee came.
            if has_ticket and booking.status is BookingStatus.PAID:
                reason = CancellationReason.DISPUTED
                await end_bookings(session, event, Booking.id == booking.id, reason=reason, now=now)
    await update_refunded_statuses(session, [booking.id])
