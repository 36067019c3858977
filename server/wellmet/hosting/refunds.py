"""Refunds that staff make or retry. Each is recorded in the audit log."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.audit.models import AuditAction
from wellmet.audit.service import record_staff_action
from wellmet.bookings.cancellation import refund_booking
from wellmet.bookings.models import Booking
from wellmet.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.hosting.schemas import FailedRefund
from wellmet.payments.models import Payment, Refund
from wellmet.payments.refunds import retry_refund
from wellmet.payments.reports import SELECT_FAILED_REFUNDS


async def refund_booking_as_staff(
    session: AsyncSession, *, booking_id: UUID, actor_id: UUID, now: datetime
) -> None:
    booking = await refund_booking(session, booking_id=booking_id, now=now)
    record_staff_action(
        session,
        AuditAction.BOOKING_REFUNDED,
        actor_id=actor_id,
        user_id=booking.user_id,
        event_id=booking.event_id,
        amount_pence=booking.amount_pence,
        now=now,
    )


async def retry_refund_as_staff(
    session: AsyncSession, *, refund_id: UUID, actor_id: UUID, now: datetime
) -> None:
    refund = await retry_refund(session, refund_id=refund_id, now=now)
    payment = await session.get_one(Payment, refund.payment_id)
    booking = await session.get_one(Booking, payment.booking_id)
    record_staff_action(
        session,
        AuditAction.REFUND_RETRIED,
        actor_id=actor_id,
        user_id=booking.user_id,
        event_id=booking.event_id,
        amount_pence=payment.amount_pence,
        now=now,
    )


async def fetch_failed_refunds(
    session: AsyncSession, *, cursor: str | None, limit: int
) -> Page[FailedRefund]:
    statement = SELECT_FAILED_REFUNDS.order_by(Refund.created_at, Refund.id).limit(limit + 1)
    if last_key := decode_cursor(cursor, TIME_AND_ID_KEY):
        statement = statement.where(tuple_(Refund.created_at, Refund.id) > last_key)
    rows, next_cursor = split_page(
        (await session.execute(statement)).all(),
        limit=limit,
        get_key=lambda row: (row.Refund.created_at, row.Refund.id),
    )
    items = [
        FailedRefund(
            id=refund.id,
            user_id=user.id,
            first_name=user.first_name,
            event_title=event.title,
            amount_pence=payment.amount_pence,
            currency=payment.currency,
            charge_ref=payment.charge_ref,
            failure_reason=refund.failure_reason,
        )
        for refund, payment, _, event, user in rows
    ]
    return Page[FailedRefund](items=items, next_cursor=next_cursor)
