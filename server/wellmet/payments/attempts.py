"""Payment attempts, from an open checkout to its charge."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, case, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.adapters.payment_gateway import CheckoutRequest, OpenCheckout, PaidCheckout
from wellmet.payments.models import ChargeOutcome, Payment, PaymentStatus

RECONCILIATION_INTERVAL = timedelta(seconds=30)

_INSERT_PAYMENT = insert(Payment)


async def record_payment_attempt(
    session: AsyncSession,
    request: CheckoutRequest,
    checkout: OpenCheckout,
    *,
    event_id: UUID,
    now: datetime,
) -> None:
    connection = await session.connection()
    await connection.execute(
        _INSERT_PAYMENT,
        {
            "id": request.payment_id,
            "booking_id": request.booking_id,
            "event_id": event_id,
            "payment_ref": checkout.payment_ref,
            "checkout_url": checkout.checkout_url,
            "amount_pence": request.amount_pence,
            "currency": request.currency,
            "status": PaymentStatus.PENDING,
            "created_at": now,
            "due_at": now + RECONCILIATION_INTERVAL,
        },
    )


async def end_payment_attempts(
    session: AsyncSession,
    *,
    booking_ids: Collection[UUID],
    status: PaymentStatus = PaymentStatus.EXPIRED,
    now: datetime,
) -> None:
    """Give the bookings' pending attempts this status, and queue the expiry of their checkouts."""
    await session.execute(
        update(Payment)
        .where(Payment.booking_id.in_(booking_ids), Payment.status == PaymentStatus.PENDING)
        .values(status=status, due_at=now, attempt_count=0)
    )


async def record_checkout_expiries(session: AsyncSession, *, payment_refs: Collection[str]) -> None:
    """Record the processor's word that the checkouts can no longer be paid."""
    is_pending = Payment.status == PaymentStatus.PENDING
    await session.execute(
        update(Payment)
        .where(Payment.payment_ref.in_(payment_refs))
        .values(status=case((is_pending, PaymentStatus.EXPIRED), else_=Payment.status), due_at=None)
    )


async def lock_available_payments(
    session: AsyncSession, payment_ids: Collection[UUID]
) -> set[UUID]:
    """Lock those of payment_ids that no other transaction has locked, and return their ids."""
    locked_ids = await session.scalars(
        select(Payment.id)
        .where(Payment.id.in_(payment_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    return set(locked_ids)


async def reschedule_payments(session: AsyncSession, due_times: Mapping[Payment, datetime]) -> None:
    """End the lease on each claimed payment. One ended or settled meanwhile keeps its due_at."""
    if not due_times:
        return
    is_unchanged = and_(Payment.status == bindparam("claimed_status"), Payment.due_at.is_not(None))
    due_at = case((is_unchanged, bindparam("due_time")), else_=Payment.due_at)
    connection = await session.connection()
    await connection.execute(
        update(Payment)
        .where(Payment.id == bindparam("payment_id"))
        .values(due_at=due_at, locked_until=None),
        [
            {"payment_id": claimed.id, "claimed_status": claimed.status, "due_time": due_time}
            for claimed, due_time in due_times.items()
        ],
    )


def has_expected_amount(payment: Payment, checkout: PaidCheckout) -> bool:
    return (checkout.amount_pence, checkout.currency) == (payment.amount_pence, payment.currency)


def record_charge(payment: Payment, checkout: PaidCheckout, *, outcome: ChargeOutcome) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    payment.outcome = outcome
    payment.charge_ref = checkout.charge_ref
    payment.amount_pence = checkout.amount_pence
    payment.currency = checkout.currency
    payment.due_at = None


async def forfeit_ticket_charges(session: AsyncSession, *, booking_ids: Collection[UUID]) -> None:
    await session.execute(
        update(Payment)
        .where(Payment.booking_id.in_(booking_ids), Payment.outcome == ChargeOutcome.TICKET)
        .values(outcome=ChargeOutcome.FORFEITED)
    )
