"""What must hold for seats and charges after any sequence of operations."""

from collections import Counter

from sqlalchemy import select

from tests.support.payments import list_rows
from wellmet.bookings.models import TICKET_STATUSES, Booking, WaitlistEntry
from wellmet.events.models import Event
from wellmet.payments.models import Payment
from wellmet.users.models import User


async def assert_seats_are_consistent(context, event_id):
    """Check the counts of the one event, which is on sale to every waiting user."""
    async with context.database.open_read_session() as session:
        event = await session.get_one(Event, event_id)
        gender_counts = Counter(
            await session.scalars(select(Booking.quota_gender).where(Booking.is_active))
        )
        waiting_genders = set(await session.scalars(select(User.gender).join(WaitlistEntry)))

    assert event.active_booking_count == gender_counts.total() <= event.capacity
    assert Counter(event.gender_booking_counts) == gender_counts
    assert all(gender_counts[gender] <= quota for gender, quota in event.seat_quotas.items())
    if gender_counts.total() < event.capacity:
        for gender in waiting_genders:
            assert gender_counts[gender] == event.seat_quotas.get(gender), "a seat is stranded"


async def assert_charges_are_settled(context):
    """Check that each of the processor's charges is one ticket or one full refund."""
    payments = await list_rows(context.database, Payment)
    payments_by_charge_ref = {payment.charge_ref: payment for payment in payments}
    tickets = await list_rows(context.database, Booking, Booking.status.in_(TICKET_STATUSES))

    paid_booking_ids = []
    for charge in context.payment_gateway.processor.charges.values():
        payment = payments_by_charge_ref[charge.charge_ref]
        refund_amounts = [refund["amount"] for refund in charge.refunds]
        assert (payment.outcome, refund_amounts) in [
            ("ticket", []),
            ("refund", [charge.amount_pence]),
        ]
        if not refund_amounts:
            paid_booking_ids.append(payment.booking_id)
    assert sorted(paid_booking_ids) == sorted(ticket.id for ticket in tickets)
