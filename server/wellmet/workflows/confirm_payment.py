"""Applying what the processor reports. Callbacks can arrive twice, late or out of order."""

import structlog
from sqlalchemy import Select, bindparam, select

from wellmet.adapters.payment_gateway import (
    Callback,
    ChargeUpdate,
    Checkout,
    DeclinedPayment,
    DisputedCharge,
    ExpiredCheckout,
    FailedRefund,
    PaidCheckout,
    RefundedCharge,
)
from wellmet.bookings.charges import apply_charge_update, settle_charge
from wellmet.bookings.checkout import abandon_checkout
from wellmet.bookings.models import CancellationReason
from wellmet.bookings.service import lock_live_hold_payment, lock_payment
from wellmet.core.context import AppContext
from wellmet.payments.attempts import has_expected_amount, record_checkout_expiries
from wellmet.payments.models import Payment, PaymentStatus

logger = structlog.get_logger()

_SELECT_BY_ID = select(Payment).where(Payment.id == bindparam("key"))
_SELECT_BY_PAYMENT_REF = select(Payment).where(Payment.payment_ref == bindparam("key"))
_SELECT_BY_CHARGE_REF = select(Payment).where(Payment.charge_ref == bindparam("key"))


async def _find_payment(
    context: AppContext, statement: Select[Payment], key: object
) -> Payment | None:
    """Return None for an object that another system on the processor account created."""
    async with context.database.open_read_session() as session:
        return (await session.scalars(statement, {"key": key})).one_or_none()


async def _settle_payment(context: AppContext, payment: Payment, checkout: PaidCheckout) -> None:
    if payment.outcome is not None:
        return
    async with context.database.begin_transaction() as session:
        locked = await lock_payment(session, payment)
        await settle_charge(session, locked, checkout, now=context.clock.get_time())


async def apply_checkout(context: AppContext, checkout: Checkout) -> None:
    """Record a checkout's state, as the processor's API returned it."""
    if isinstance(checkout, PaidCheckout):
        if payment := await _find_payment(context, _SELECT_BY_PAYMENT_REF, checkout.payment_ref):
            await _settle_payment(context, payment, checkout)
    elif isinstance(checkout, ExpiredCheckout):
        async with context.database.begin_transaction() as session:
            await record_checkout_expiries(session, payment_refs=[checkout.payment_ref])


async def _apply_confirmation(context: AppContext, checkout: PaidCheckout) -> None:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        if locked := await lock_live_hold_payment(session, checkout, now=now):
            await settle_charge(session, locked, checkout, now=now)
            return

    payment = await _find_payment(context, _SELECT_BY_PAYMENT_REF, checkout.payment_ref)
    if payment is None:
        return
    if has_expected_amount(payment, checkout):
        await _settle_payment(context, payment, checkout)
    else:
        # The payment stays due. If the processor's API gives this amount too, it is refunded.
        logger.error("confirmation_amount_mismatch", payment_id=str(payment.id))


async def _apply_decline(context: AppContext, decline: DeclinedPayment) -> None:
    unlocked_payment = await _find_payment(context, _SELECT_BY_ID, decline.payment_id)
    if unlocked_payment is None:
        return
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        event, booking, payment = await lock_payment(session, unlocked_payment)
        if payment.status is PaymentStatus.PENDING:
            reason = CancellationReason.PAYMENT_DECLINED
            await abandon_checkout(session, event, booking, reason=reason, now=now)


async def _find_charged_payment(context: AppContext, charge_ref: str) -> Payment | None:
    """Return the charge's payment, settling it first if its confirmation has not arrived yet."""
    if payment := await _find_payment(context, _SELECT_BY_CHARGE_REF, charge_ref):
        return payment
    if checkout := await context.payment_gateway.find_checkout(charge_ref=charge_ref):
        await apply_checkout(context, checkout)
    return await _find_payment(context, _SELECT_BY_CHARGE_REF, charge_ref)


async def _apply_charge_callback(context: AppContext, update: ChargeUpdate) -> None:
    payment = await _find_charged_payment(context, update.charge_ref)
    if payment is None:
        return
    if isinstance(update, RefundedCharge) and payment.failed_refund_refs:
        # This callback may describe a refund that has failed since it was sent.
        refunded_pence = await context.payment_gateway.fetch_refunded_pence(update.charge_ref)
        if refunded_pence < payment.amount_pence:
            return
    async with context.database.begin_transaction() as session:
        locked = await lock_payment(session, payment)
        if locked.payment.failed_refund_refs == payment.failed_refund_refs:
            await apply_charge_update(session, locked, update, now=context.clock.get_time())
            return
    # A parallel callback recorded a failure, which the check above has not seen.
    await _apply_charge_callback(context, update)


async def apply_callback(context: AppContext, callback: Callback) -> None:
    match callback:
        case PaidCheckout():
            await _apply_confirmation(context, callback)
        case ExpiredCheckout():
            await apply_checkout(context, callback)
        case DeclinedPayment():
            await _apply_decline(context, callback)
        case RefundedCharge() | FailedRefund() | DisputedCharge():
            await _apply_charge_callback(context, callback)
