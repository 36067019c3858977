"""The refund outbox, and the processor's later reports about a charge."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    delete,
    false,
    insert,
    literal,
    or_,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.adapters.payment_gateway import FailedRefund
from wellmet.core.errors import NotFoundError
from wellmet.payments.errors import RefundNotFailedError
from wellmet.payments.models import ChargeOutcome, Payment, Refund, RefundStatus


async def queue_refunds(
    session: AsyncSession, *, payment_ids: Collection[UUID], now: datetime
) -> None:
    refunds = select(
        Payment.id, literal(RefundStatus.PENDING.value), literal(now), literal(now)
    ).where(Payment.id.in_(payment_ids))
    await session.execute(
        insert(Refund).from_select(
            ["payment_id", "status", "created_at", "due_at"], refunds, include_defaults=False
        )
    )


async def refund_ticket_charges(
    session: AsyncSession, *, booking_ids: Collection[UUID], now: datetime
) -> None:
    """Queue a refund of each charge that currently pays for one of the bookings."""
    payment_ids = await session.scalars(
        update(Payment)
        .where(Payment.booking_id.in_(booking_ids), Payment.outcome == ChargeOutcome.TICKET)
        .values(outcome=ChargeOutcome.REFUND)
        .returning(Payment.id)
    )
    await queue_refunds(session, payment_ids=payment_ids.all(), now=now)


async def _lock_refund(session: AsyncSession, *, payment_id: UUID) -> Refund | None:
    refunds = await session.scalars(
        select(Refund).where(Refund.payment_id == payment_id).with_for_update()
    )
    return refunds.one_or_none()


async def record_refund_success(session: AsyncSession, payment: Payment, *, now: datetime) -> None:
    """Record that the charge was refunded in full, by us or in the processor's dashboard."""
    refund = await _lock_refund(session, payment_id=payment.id)
    if refund is None:
        refund = Refund(payment_id=payment.id, created_at=now)
        session.add(refund)
    payment.outcome = ChargeOutcome.REFUND
    refund.status = RefundStatus.SUCCEEDED
    refund.refunded_at = refund.refunded_at or now
    refund.due_at = None


async def record_refund_failure(
    session: AsyncSession, payment: Payment, failure: FailedRefund, *, now: datetime
) -> None:
    """Mark the charge's refund as failed, unless this failure has been recorded before."""
    if failure.refund_ref in payment.failed_refund_refs:
        return
    if failure.refund_ref is not None:
        payment.failed_refund_refs = [*payment.failed_refund_refs, failure.refund_ref]
    refund = await _lock_refund(session, payment_id=payment.id)
    if refund is not None:
        refund.status = RefundStatus.FAILED
        refund.failure_reason = failure.reason
        refund.failed_at = now
        refund.refunded_at = None
        refund.due_at = None


async def record_dispute(session: AsyncSession, payment: Payment) -> None:
    """Record a chargeback. The bank returns the money, so an unpaid refund is no longer owed."""
    payment.outcome = ChargeOutcome.DISPUTED
    await session.execute(
        delete(Refund).where(
            Refund.payment_id == payment.id, Refund.status != RefundStatus.SUCCEEDED
        )
    )


def _match_claim(claimed: Refund) -> ColumnElement[bool]:
    return and_(
        Refund.id == claimed.id,
        Refund.attempt_count == claimed.attempt_count,
        Refund.status == RefundStatus.PENDING,
    )


async def is_current_claim(session: AsyncSession, claimed: Refund) -> bool:
    """Return whether nothing has settled, retried or claimed the refund since claimed was read."""
    return await session.scalar(select(Refund.id).where(_match_claim(claimed))) is not None


async def complete_refunds(
    session: AsyncSession, claimed_refunds: Collection[Refund], *, now: datetime
) -> None:
    """Record that the processor accepted claimed_refunds, where the claim is still current."""
    await session.execute(
        update(Refund)
        .where(or_(false(), *map(_match_claim, claimed_refunds)))
        .values(status=RefundStatus.SUCCEEDED, refunded_at=now, due_at=None)
    )


async def reschedule_refund(session: AsyncSession, claimed: Refund, *, due_at: datetime) -> None:
    await session.execute(
        update(Refund).where(_match_claim(claimed)).values(due_at=due_at, locked_until=None)
    )


async def retry_refund(session: AsyncSession, *, refund_id: UUID, now: datetime) -> Refund:
    refund = await session.get(Refund, refund_id, with_for_update=True, populate_existing=True)
    if refund is None:
        raise NotFoundError(f"no refund has refund_id={refund_id}")
    if refund.status is not RefundStatus.FAILED:
        raise RefundNotFailedError(f"refund_id={refund_id} has status={refund.status}")
    refund.status = RefundStatus.PENDING
    refund.failure_reason = None
    refund.failed_at = None
    refund.due_at = now
    refund.locked_until = None
    # A worker that is still making the failed attempt must not record its result.
    refund.attempt_count += 1
    await session.flush()
    return refund
