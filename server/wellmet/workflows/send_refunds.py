"""The job that sends queued refunds to the processor."""

import structlog

from wellmet.adapters.payment_gateway import (
    FailedRefund,
    PaymentGateway,
    ProcessorUnavailableError,
    RefundedCharge,
)
from wellmet.bookings.charges import apply_charge_update
from wellmet.bookings.service import lock_payment
from wellmet.core.context import AppContext
from wellmet.core.outbox import get_retry_time
from wellmet.payments.models import Payment, Refund
from wellmet.payments.refunds import is_current_claim, reschedule_refund
from wellmet.workflows.processor_outbox import process_due_rows

logger = structlog.get_logger()


async def _request_refund(
    gateway: PaymentGateway, payment: Payment, refund: Refund
) -> RefundedCharge | FailedRefund:
    """Refund the charge unless an earlier attempt, whose response was lost, has done so.

    Each attempt has its own idempotency key, because the processor replays a key's first result
    even if that was an error.
    """
    assert payment.charge_ref is not None
    if refund.attempt_count > 1:
        refunded_pence = await gateway.fetch_refunded_pence(payment.charge_ref)
        if refunded_pence >= payment.amount_pence:
            return RefundedCharge(charge_ref=payment.charge_ref)
    idempotency_key = f"refund-{refund.id}-{refund.attempt_count}"
    return await gateway.refund_charge(payment.charge_ref, idempotency_key=idempotency_key)


async def _send_refund(context: AppContext, claimed: Refund) -> bool:
    async with context.database.open_read_session() as session:
        payment = await session.get_one(Payment, claimed.payment_id)
    try:
        result = await _request_refund(context.payment_gateway, payment, claimed)
    except ProcessorUnavailableError:
        due_at = get_retry_time(attempt_count=claimed.attempt_count, now=context.clock.get_time())
        async with context.database.begin_transaction() as session:
            await reschedule_refund(session, claimed, due_at=due_at)
        return False

    if isinstance(result, FailedRefund):
        logger.error("refund_failed", refund_id=str(claimed.id), reason=result.reason)
    async with context.database.begin_transaction() as session:
        locked = await lock_payment(session, payment)
        # A callback that was applied during the call is newer than the call's result.
        if await is_current_claim(session, claimed):
            await apply_charge_update(session, locked, result, now=context.clock.get_time())
    return True


async def send_refunds(context: AppContext) -> None:
    await process_due_rows(context, Refund, process_row=_send_refund)
