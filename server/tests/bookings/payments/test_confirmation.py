import asyncio
import time

import pytest

from dev.processor.callbacks import sign_event
from tests.support.notifications import list_notification_kinds
from tests.support.payments import (
    fetch_booking,
    fetch_seats_left,
    list_rows,
    run_payment_jobs,
    start_purchase,
)
from wellmet.payments.models import Payment, Refund


async def test_signed_confirmation_issues_the_ticket(client, event, callbacks, database):
    purchase = await start_purchase(client, event)

    await callbacks.complete_purchase(purchase)

    booking = await fetch_booking(client, purchase.booking_id)
    assert (booking["status"], booking["paymentStatus"]) == ("paid", "succeeded")
    assert await list_notification_kinds(database, client.user) == ["ticket_confirmed"]


async def test_parallel_duplicate_confirmations_make_one_ticket_and_no_refund(
    client, event, processor, callbacks, database
):
    purchase = await start_purchase(client, event)
    processor.pay_session(purchase.payment_ref)
    [confirmation] = processor.take_events()

    await asyncio.gather(
        *(callbacks.deliver_events([confirmation | {"id": f"evt_{index}"}]) for index in range(8))
    )

    assert [payment.outcome for payment in await list_rows(database, Payment)] == ["ticket"]
    assert await list_rows(database, Refund) == []


async def test_repeated_confirmation_does_not_restore_a_cancelled_ticket(
    client, event, processor, callbacks
):
    purchase = await start_purchase(client, event)
    processor.pay_session(purchase.payment_ref)
    events = processor.take_events()
    await callbacks.deliver_events(events)
    await client.post(f"/bookings/{purchase.booking_id}/cancel")

    await callbacks.deliver_events(events)

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "cancelled"


@pytest.mark.parametrize(
    ("webhook_secret", "age_seconds"), [("whsec_other", 0), ("whsec_development", 301)]
)
async def test_confirmation_with_a_wrong_or_old_signature_is_refused(
    client, event, processor, webhook_secret, age_seconds
):
    purchase = await start_purchase(client, event)
    processor.pay_session(purchase.payment_ref)
    [confirmation] = processor.take_events()
    timestamp = int(time.time()) - age_seconds
    body, headers = sign_event(confirmation, webhook_secret, timestamp=timestamp)

    response = await client.post("/payments/confirm", content=body, headers=headers)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_signature")
    assert (await fetch_booking(client, purchase.booking_id))["status"] == "held"


@pytest.mark.parametrize(
    ("body", "headers"),
    [
        (b'{"paymentRef": "cs_1"}', {}),
        (b"\xff", {b"Stripe-Signature": b"t=1,v1=00"}),
        (b"{}", {b"Stripe-Signature": b"t=1,v1=\xe9"}),
    ],
)
async def test_malformed_confirmation_is_refused(client, body, headers):
    response = await client.post("/payments/confirm", content=body, headers=headers)

    assert response.status_code == 400


@pytest.mark.parametrize("changes", [{"amount_total": 100}, {"currency": "eur"}])
async def test_confirmation_of_an_unexpected_amount_issues_no_ticket(
    client, event, processor, callbacks, changes
):
    purchase = await start_purchase(client, event)
    processor.sessions[purchase.payment_ref].update(changes)

    await callbacks.complete_purchase(purchase)

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "held"


async def test_charge_of_an_unexpected_amount_is_refunded(
    client, event, processor, callbacks, clock, context
):
    purchase = await start_purchase(client, event)
    processor.sessions[purchase.payment_ref]["amount_total"] = 100
    charge = await callbacks.complete_purchase(purchase)
    clock.advance_time(seconds=30)

    await run_payment_jobs(context)

    assert charge.refunded_pence == 100


async def test_decline_ends_the_hold(client, event, processor, callbacks):
    purchase = await start_purchase(client, event)
    processor.decline_session(purchase.payment_ref)

    await callbacks.deliver_events()

    booking = await fetch_booking(client, purchase.booking_id)
    assert (booking["status"], booking["paymentStatus"]) == ("cancelled", "declined")
    assert booking["cancellationReason"] == "payment_declined"
    assert await fetch_seats_left(client, event) == 1


async def test_decline_expires_the_checkout(client, event, processor, callbacks, context):
    purchase = await start_purchase(client, event)
    processor.decline_session(purchase.payment_ref)
    await callbacks.deliver_events()

    await run_payment_jobs(context)

    assert processor.sessions[purchase.payment_ref]["status"] == "expired"


@pytest.mark.parametrize("order_events", [list, reversed])
async def test_decline_and_later_success_issue_the_ticket_in_either_order(
    client, event, processor, callbacks, order_events
):
    purchase = await start_purchase(client, event)
    processor.decline_session(purchase.payment_ref)
    processor.pay_session(purchase.payment_ref)

    await callbacks.deliver_events(order_events(processor.take_events()))

    assert (await fetch_booking(client, purchase.booking_id))["status"] == "paid"


async def test_checkout_expiry_ends_the_attempt_and_keeps_the_hold(
    client, event, processor, callbacks
):
    purchase = await start_purchase(client, event)
    processor.expire_session(purchase.payment_ref)

    await callbacks.deliver_events()

    booking = await fetch_booking(client, purchase.booking_id)
    assert (booking["status"], booking["paymentStatus"]) == ("held", "expired")


async def test_callbacks_for_another_systems_objects_are_acknowledged(
    processor, callbacks, database
):
    session = processor.create_session({"amount_total": 500, "currency": "gbp"}, intent_metadata={})
    processor.decline_session(session["id"])
    charge = processor.pay_session(session["id"])
    processor.refund_charge(charge.charge_ref)
    processor.fail_last_refund(charge.charge_ref, "declined")
    processor.dispute_charge(charge.charge_ref)
    processor.queue_event("customer.created", {"id": "cus_1", "object": "customer"})

    await callbacks.deliver_events()

    assert await list_rows(database, Payment) == []
