"""Jobs that follow each checkout until the processor reports it paid or expired."""

import asyncio
from collections.abc import Sequence
from datetime import datetime

from wellmet.adapters.payment_gateway import (
    Checkout,
    ExpiredCheckout,
    PaidCheckout,
    PaymentGateway,
)
from wellmet.core.context import AppContext
from wellmet.core.outbox import get_retry_time
from wellmet.payments.attempts import (
    RECONCILIATION_INTERVAL,
    lock_available_payments,
    record_checkout_expiries,
    reschedule_payments,
)
from wellmet.payments.models import Payment, PaymentStatus
from wellmet.workflows.confirm_payment import apply_checkout
from wellmet.workflows.processor_outbox import gather_processor_calls, process_due_rows


async def _request_checkout(gateway: PaymentGateway, payment: Payment) -> Checkout:
    if payment.status is PaymentStatus.PENDING:
        return await gateway.fetch_checkout(payment.payment_ref)
    return await gateway.expire_checkout(payment.payment_ref)


def _get_next_call_time(payment: Payment, *, now: datetime) -> datetime:
    if payment.status is PaymentStatus.PENDING:
        return now + RECONCILIATION_INTERVAL
    return get_retry_time(attempt_count=payment.attempt_count, now=now)


async def _record_unpaid_checkouts(
    context: AppContext, payments: Sequence[Payment], checkouts: Sequence[Checkout | None]
) -> None:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        # Waiting for one payment while holding another could deadlock. A payment that is skipped
        # here is claimed again when its lease ends.
        locked_ids = await lock_available_payments(session, [payment.id for payment in payments])
        expired_refs, due_times = [], {}
        for payment, checkout in zip(payments, checkouts, strict=True):
            if payment.id not in locked_ids or isinstance(checkout, PaidCheckout):
                continue
            if isinstance(checkout, ExpiredCheckout):
                expired_refs.append(payment.payment_ref)
            else:
                due_times[payment] = _get_next_call_time(payment, now=now)
        await record_checkout_expiries(session, payment_refs=expired_refs)
        await reschedule_payments(session, due_times)


async def _synchronize_payments(context: AppContext, payments: Sequence[Payment]) -> bool:
    checkouts = await gather_processor_calls(
        _request_checkout(context.payment_gateway, payment) for payment in payments
    )
    await _record_unpaid_checkouts(context, payments, checkouts)
    charges = [checkout for checkout in checkouts if isinstance(checkout, PaidCheckout)]
    await asyncio.gather(*(apply_checkout(context, charge) for charge in charges))
    return None not in checkouts


async def reconcile_payments(context: AppContext) -> None:
    """Ask the processor about pending attempts, so that a lost callback loses no ticket."""
    is_pending = Payment.status == PaymentStatus.PENDING
    await process_due_rows(context, Payment, is_pending, process_batch=_synchronize_payments)


async def expire_checkouts(context: AppContext) -> None:
    """Make the checkouts of ended attempts unpayable, and settle any that were paid first."""
    has_ended = Payment.status != PaymentStatus.PENDING
    await process_due_rows(context, Payment, has_ended, process_batch=_synchronize_payments)
