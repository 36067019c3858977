"""The job that sends queued refunds to the processor."""

from collections.abc import Mapping, Sequence

import structlog
from sqlalchemy import select

from wellmet.adapters.payment_gateway import (
    FailedRefund,
    PaymentGateway,
    RefundedCharge,
)
from wellmet.bookings.charges import apply_charge_update
from wellmet.bookings.service import lock_payment, update_refunded_statuses
from wellmet.core.context import AppContext
from wellmet.core.outbox import get_retry_time
from wellmet.events.models import Event
from wellmet.events.service import lock_events
from wellmet.payments.models import Payment, Refund
from wellmet.payments.refunds import complete_refunds, is_current_claim, reschedule_refund
from wellmet.workflows.processor_outbox import gather_processor_calls, process_due_rows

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


async def _fetch_payments(context: AppContext, refunds: Sequence[Refund]) -> dict[Refund, Payment]:
    refunds_by_payment_id = {refund.payment_id: refund for refund in refunds}
    async with context.database.open_read_session() as session:
        payments = await session.scalars(
            select(Payment).where(Payment.id.in_(refunds_by_payment_id))
        )
        return {refunds_by_payment_id[payment.id]: payment for payment in payments}


async def _record_accepted_refunds(
    context: AppContext, payments_by_refund: Mapping[Refund, Payment]
) -> None:
    payments = payments_by_refund.values()
    async with context.database.begin_transaction() as session:
        await lock_events(session, Event.id.in_([payment.event_id for payment in payments]))
        await complete_refunds(session, payments_by_refund, now=context.clock.get_time())
        await update_refunded_statuses(session, [payment.booking_id for payment in payments])


async def _record_refusal(
    context: AppContext, claimed: Refund, payment: Payment, failure: FailedRefund
) -> None:
    logger.error("refund_failed", refund_id=str(claimed.id), reason=failure.reason)
    async with context.database.begin_transaction() as session:
        locked = await lock_payment(session, payment)
        # A callback that was applied during the call is newer than the call's result.
        if await is_current_claim(session, claimed):
            await apply_charge_update(session, locked, failure, now=context.clock.get_time())


async def _schedule_retry(context: AppContext, claimed: Refund) -> None:
    due_at = get_retry_time(attempt_count=claimed.attempt_count, now=context.clock.get_time())
    async with context.database.begin_transaction() as session:
        await reschedule_refund(session, claimed, due_at=due_at)


async def _send_batch(context: AppContext, refunds: Sequence[Refund]) -> bool:
    payments = await _fetch_payments(context, refunds)
    results = await gather_processor_calls(
        _request_refund(context.payment_gateway, payments[refund], refund) for refund in refunds
    )
    accepted_payments = {}
    for refund, result in zip(refunds, results, strict=True):
        match result:
            case RefundedCharge():
                accepted_payments[refund] = payments[refund]
            case FailedRefund():
                await _record_refusal(context, refund, payments[refund], result)
            case None:
                await _schedule_retry(context, refund)
    await _record_accepted_refunds(context, accepted_payments)
    return None not in results


async def send_refunds(context: AppContext) -> None:
    await process_due_rows(context, Refund, process_batch=_send_batch)
