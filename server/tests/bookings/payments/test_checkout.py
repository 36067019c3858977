import asyncio

import pytest

from dev.processor.api import Faults
from tests.support.payments import (
    create_intent,
    fetch_booking,
    fetch_seats_left,
    hold_seat,
    list_offers,
    list_rows,
    run_payment_jobs,
    start_purchase,
)
from wellmet.payments.models import Payment


async def post_intent(client, booking_id):
    return await client.post("/payments/intents", json={"bookingId": str(booking_id)})


async def release_hold(client, booking_id):
    return (await client.post(f"/bookings/{booking_id}/release-hold")).raise_for_status().json()


async def test_intent_opens_a_checkout_and_leaves_the_booking_held(client, event, processor):
    hold = await hold_seat(client, event)

    response = await post_intent(client, hold["id"])

    [session] = processor.sessions.values()
    booking = await fetch_booking(client, hold["id"])
    assert response.json() == {"paymentRef": session["id"], "checkoutUrl": session["url"]}
    assert (booking["status"], booking["paymentStatus"]) == ("held", "pending")


async def test_price_change_does_not_affect_an_existing_hold(client, event, factory, processor):
    hold = await hold_seat(client, event)
    await factory.update_row(event, price_pence=3000)

    purchase = await create_intent(client, hold["id"])

    assert processor.sessions[purchase.payment_ref]["amount_total"] == 2200


async def test_parallel_intents_share_one_checkout(client, event, database):
    hold = await hold_seat(client, event)

    purchases = await asyncio.gather(*(create_intent(client, hold["id"]) for _ in range(8)))

    [payment] = await list_rows(database, Payment)
    assert {purchase.payment_ref for purchase in purchases} == {payment.payment_ref}


async def test_21st_checkout_in_a_minute_does_not_reach_the_processor(client, event, processor):
    for _ in range(20):
        await release_hold(client, (await start_purchase(client, event)).booking_id)
    hold = await hold_seat(client, event)

    response = await post_intent(client, hold["id"])

    assert (response.status_code, len(processor.sessions)) == (429, 20)


async def test_requests_for_an_open_checkout_are_not_rate_limited(client, event):
    hold = await hold_seat(client, event)

    responses = [await post_intent(client, hold["id"]) for _ in range(21)]

    assert {response.status_code for response in responses} == {200}


async def test_intent_is_refused_once_the_hold_has_run_out(client, event, clock):
    hold = await hold_seat(client, event)
    clock.advance_time(minutes=10)

    assert (await post_intent(client, hold["id"])).json()["code"] == "hold_expired"


async def test_intent_is_refused_if_the_hold_ends_during_the_processor_call(
    client, event, payment_gateway, monkeypatch
):
    hold = await hold_seat(client, event)
    create_checkout = payment_gateway.create_checkout

    async def release_and_create_checkout(request):
        await release_hold(client, hold["id"])
        return await create_checkout(request)

    monkeypatch.setattr(payment_gateway, "create_checkout", release_and_create_checkout)

    assert (await post_intent(client, hold["id"])).json()["code"] == "hold_expired"


async def test_intent_is_refused_for_a_ticket(client, event, factory):
    ticket = await factory.create_paid_booking(event=event, user=client.user)

    assert (await post_intent(client, ticket.id)).json()["code"] == "already_paid"


async def test_intent_is_refused_for_a_free_offer(client, factory):
    event = await factory.create_event(price_pence=0)
    offer = await factory.create_offer(event=event, user=client.user)

    assert (await post_intent(client, offer.id)).json()["code"] == "payment_not_required"


@pytest.mark.parametrize("error_status", [429, 500, 503])
async def test_processor_outage_during_checkout_keeps_the_hold_for_a_retry(
    client, event, processor, callbacks, error_status
):
    hold = await hold_seat(client, event)
    processor.faults = Faults(error_status=error_status)
    response = await post_intent(client, hold["id"])
    processor.faults = Faults()

    await callbacks.complete_purchase(await create_intent(client, hold["id"]))

    assert (response.status_code, response.json()["code"]) == (503, "payment_unavailable")
    assert (await fetch_booking(client, hold["id"]))["status"] == "paid"


async def test_closing_the_sheet_cancels_the_hold_and_frees_the_seat(client, event):
    purchase = await start_purchase(client, event)

    booking = await release_hold(client, purchase.booking_id)

    assert (booking["status"], booking["cancellationReason"]) == ("cancelled", "hold_released")
    assert await fetch_seats_left(client, event) == 1


async def test_closing_the_sheet_expires_the_checkout(client, event, processor):
    purchase = await start_purchase(client, event)

    await release_hold(client, purchase.booking_id)

    assert processor.sessions[purchase.payment_ref]["status"] == "expired"


async def test_closing_the_sheet_during_an_outage_expires_the_checkout_later(
    client, event, processor, clock, context
):
    purchase = await start_purchase(client, event)
    processor.faults = Faults(error_status=503)
    booking = await release_hold(client, purchase.booking_id)
    await run_payment_jobs(context)
    processor.faults = Faults()
    clock.advance_time(seconds=5)

    await run_payment_jobs(context)

    assert booking["status"] == "cancelled"
    assert processor.sessions[purchase.payment_ref]["status"] == "expired"


async def test_closing_the_sheet_after_the_confirmation_keeps_the_ticket(client, event, callbacks):
    purchase = await start_purchase(client, event)
    await callbacks.complete_purchase(purchase)

    assert (await release_hold(client, purchase.booking_id))["status"] == "paid"


async def test_closing_the_sheet_between_payment_and_callback_keeps_the_seat_from_the_waitlist(
    client, event, factory, processor, database
):
    purchase = await start_purchase(client, event)
    await factory.create_waitlist_entry(event=event)
    processor.pay_session(purchase.payment_ref)

    assert (await release_hold(client, purchase.booking_id))["status"] == "paid"
    assert await list_offers(database) == []


@pytest.mark.parametrize(
    ("outcome", "expected_title"),
    [("success", "Confirming your payment"), ("cancel", "Payment cancelled")],
)
async def test_checkout_redirects_to_a_page_for_each_outcome(
    client, anonymous_client, event, processor, outcome, expected_title
):
    purchase = await start_purchase(client, event)
    return_url = processor.sessions[purchase.payment_ref][f"{outcome}_url"]

    response = await anonymous_client.get(return_url)

    assert f"<h1>{expected_title}</h1>" in response.text


async def test_visiting_the_success_page_pays_nothing(client, event):
    purchase = await start_purchase(client, event)

    await client.get("/payments/return?outcome=success")

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "held"
