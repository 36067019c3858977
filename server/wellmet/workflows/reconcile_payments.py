"""Jobs that follow each checkout until the processor reports it paid or expired."""

from wellmet.adapters.payment_gateway import OpenCheckout, ProcessorUnavailableError
from wellmet.core.context import AppContext
from wellmet.core.outbox import get_retry_time
from wellmet.payments.attempts import RECONCILIATION_INTERVAL, reschedule_payment
from wellmet.payments.models import Payment, PaymentStatus
from wellmet.workflows.confirm_payment import apply_checkout
from wellmet.workflows.processor_outbox import process_due_rows


async def _schedule_next_call(context: AppContext, payment: Payment) -> None:
    now = context.clock.get_time()
    if payment.status is PaymentStatus.PENDING:
        due_at = now + RECONCILIATION_INTERVAL
    else:
        due_at = get_retry_time(attempt_count=payment.attempt_count, now=now)
    async with context.database.begin_transaction() as session:
        await reschedule_payment(session, payment, due_at=due_at)


async def _synchronize_payment(context: AppContext, payment: Payment) -> bool:
    try:
        if payment.status is PaymentStatus.PENDING:
            checkout = await context.payment_gateway.fetch_checkout(payment.payment_ref)
        else:
            checkout = await context.payment_gateway.expire_checkout(payment.payment_ref)
    except ProcessorUnavailableError:
        await _schedule_next_call(context, payment)
        return False

    if isinstance(checkout, OpenCheckout):
        await _schedule_next_call(context, payment)
    else:
        await apply_checkout(context, checkout)
    return True


async def reconcile_payments(context: AppContext) -> None:
    """Ask the processor about pending attempts, so that a lost callback loses no ticket."""
    is_pending = Payment.status == PaymentStatus.PENDING
    await process_due_rows(context, Payment, is_pending, process_row=_synchronize_payment)


async def expire_checkouts(context: AppContext) -> None:
    """Make the checkouts of ended attempts unpayable, and settle any that were paid first."""
    has_ended = Payment.status != PaymentStatus.PENDING
    await process_due_rows(context, Payment, has_ended, process_row=_synchronize_payment)
