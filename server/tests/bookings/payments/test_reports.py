from tests.support.payments import list_rows, start_purchase
from wellmet.payments.models import ChargeOutcome, Payment, RefundStatus
from wellmet.payments.reports import PaymentTotals, sum_event_payments


async def test_totals_count_each_charge_of_the_event_under_one_outcome(client, factory, database):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, amount_pence=100)
    for refund_status, amount_pence in zip(RefundStatus, (200, 400, 800), strict=True):
        await factory.create_cancelled_booking(
            event=event, refund_status=refund_status, amount_pence=amount_pence
        )
    for outcome, amount_pence in ((ChargeOutcome.FORFEITED, 1600), (ChargeOutcome.DISPUTED, 3200)):
        booking = await factory.create_paid_booking(event=event, amount_pence=amount_pence)
        [payment] = await list_rows(database, Payment, Payment.booking_id == booking.id)
        await factory.update_row(payment, outcome=outcome)
    await start_purchase(client, event)
    await factory.create_paid_booking(event=await factory.create_event())

    async with database.open_read_session() as session:
        totals = await sum_event_payments(session, event_id=event.id)

    assert totals == PaymentTotals(
        charged_pence=6300,
        ticket_pence=100,
        ticket_count=1,
        refund_pending_pence=200,
        refunded_pence=400,
        refund_failed_pence=800,
        forfeited_pence=1600,
        disputed_pence=3200,
    )
    assert totals.revenue_pence == 1700
