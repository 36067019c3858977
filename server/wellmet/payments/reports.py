"""What staff read about money."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking
from wellmet.events.models import Event
from wellmet.payments.models import ChargeOutcome, Payment, Refund, RefundStatus
from wellmet.users.models import User

SELECT_FAILED_REFUNDS = (
    select(Refund, Payment, Booking, Event, User)
    .join(Payment, Payment.id == Refund.payment_id)
    .join(Booking, Booking.id == Payment.booking_id)
    .join(Event, Event.id == Booking.event_id)
    .join(User, User.id == Booking.user_id)
    .where(Refund.status == RefundStatus.FAILED)
)

# A checked-in booking keeps its status after a dispute, but has no charge left to refund.
IS_TICKET_DISPUTED = exists().where(
    Payment.payment_ref == Booking.payment_ref, Payment.outcome == ChargeOutcome.DISPUTED
)


class PaymentTotals(NamedTuple):
    """An event's charges by outcome. charged_pence is the sum of the other amounts."""

    charged_pence: int
    ticket_pence: int
    ticket_count: int
    refunded_pence: int
    refund_pending_pence: int
    refund_failed_pence: int
    forfeited_pence: int
    disputed_pence: int

    @property
    def revenue_pence(self) -> int:
        return self.ticket_pence + self.forfeited_pence


def _sum_amounts(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Payment.amount_pence).filter(*conditions), 0)


def _sum_refunds(status: RefundStatus) -> ColumnElement[int]:
    # A subquery, because for a join the planner prefers to scan the refunds of all events.
    refund_status = select(Refund.status).where(Refund.payment_id == Payment.id).scalar_subquery()
    return _sum_amounts(Payment.outcome == ChargeOutcome.REFUND, refund_status == status)


_SELECT_TOTALS = select(
    _sum_amounts(Payment.outcome.is_not(None)),
    _sum_amounts(Payment.outcome == ChargeOutcome.TICKET),
    func.count().filter(Payment.outcome == ChargeOutcome.TICKET),
    _sum_refunds(RefundStatus.SUCCEEDED),
    _sum_refunds(RefundStatus.PENDING),
    _sum_refunds(RefundStatus.FAILED),
    _sum_amounts(Payment.outcome == ChargeOutcome.FORFEITED),
    _sum_amounts(Payment.outcome == ChargeOutcome.DISPUTED),
).where(Payment.event_id == bindparam("event_id"))


async def sum_event_payments(session: AsyncSession, *, event_id: UUID) -> PaymentTotals:
    result = await session.execute(_SELECT_TOTALS, {"event_id": event_id})
    return PaymentTotals._make(result.one())
