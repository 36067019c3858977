from dev.processor.api import Faults
from tests.support.payments import fetch_booking, run_payment_jobs, start_purchase
from wellmet.workflows.reconcile_payments import expire_checkouts, reconcile_payments


async def test_reconciliation_issues_the_ticket_if_the_callback_never_arrives(
    client, event, processor, clock, context
):
    purchase = await start_purchase(client, event)
    processor.pay_session(purchase.payment_ref)
    clock.advance_time(seconds=30)

    await run_payment_jobs(context)

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "paid"


async def test_slow_payment_keeps_the_hold(client, event, clock, context):
    purchase = await start_purchase(client, event)
    clock.advance_time(minutes=9)

    await run_payment_jobs(context)

    booking = await fetch_booking(client, purchase.booking_id)
    assert (booking["status"], booking["paymentStatus"]) == ("held", "pending")


async def test_reconciliation_asks_again_after_an_outage(client, event, processor, clock, context):
    purchase = await start_purchase(client, event)
    processor.pay_session(purchase.payment_ref)

    for faults in (Faults(error_status=429), Faults()):
        processor.faults = faults
        clock.advance_time(seconds=30)
        await run_payment_jobs(context)

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "paid"


async def test_hold_expiry_expires_the_checkout(client, event, processor, clock, context):
    purchase = await start_purchase(client, event)
    clock.advance_time(minutes=10)

    await run_payment_jobs(context)

    assert processor.sessions[purchase.payment_ref]["status"] == "expired"


async def test_charge_made_during_3_hours_of_downtime_becomes_a_ticket(
    client, event, processor, clock, context
):
    purchase = await start_purchase(client, event)
    processor.pay_session(purchase.payment_ref)
    clock.advance_time(hours=3)

    await run_payment_jobs(context)

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "paid"


async def test_settled_payment_is_not_asked_about_again(
    client, event, processor, callbacks, clock, context
):
    await callbacks.complete_purchase(await start_purchase(client, event))
    request_count = processor.request_count
    clock.advance_time(hours=1)

    await run_payment_jobs(context)

    assert processor.request_count == request_count


async def test_hold_that_ends_during_reconciliation_has_its_checkout_expired_without_delay(
    client, event, payment_gateway, processor, clock, context, monkeypatch
):
    purchase = await start_purchase(client, event)
    fetch_checkout = payment_gateway.fetch_checkout

    async def cancel_and_fetch_checkout(payment_ref):
        await client.post(f"/bookings/{purchase.booking_id}/cancel")
        return await fetch_checkout(payment_ref)

    monkeypatch.setattr(payment_gateway, "fetch_checkout", cancel_and_fetch_checkout)
    clock.advance_time(seconds=30)
    await reconcile_payments(context)

    await expire_checkouts(context)

    assert processor.sessions[purchase.payment_ref]["status"] == "expired"
