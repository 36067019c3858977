import pytest

from dev.processor.api import Faults
from tests.support.notifications import list_notifications
from tests.support.payments import (
    create_intent,
    fetch_booking,
    fetch_offer_user_ids,
    hold_seat,
    run_payment_jobs,
    start_purchase,
)
from wellmet.bookings.jobs import release_expired_holds
from wellmet.events.models import EventStatus, PairingFormat
from wellmet.users.models import Gender
from wellmet.workflows.send_refunds import send_refunds


@pytest.fixture
async def expired_purchase(client, event, clock, context):
    """A purchase whose hold has expired while its checkout is still payable."""
    purchase = await start_purchase(client, event)
    clock.advance_time(minutes=10)
    await release_expired_holds(context)
    return purchase


@pytest.fixture
def pay_and_get_refunded_pence(callbacks, context):
    async def pay_purchase(purchase):
        charge = await callbacks.complete_purchase(purchase)
        await send_refunds(context)
        return charge.refunded_pence

    return pay_purchase


@pytest.fixture
async def two_purchases(client, event, factory, processor):
    """Two payable checkouts for one offer: an outage prevented the expiry of the first."""
    offer = await factory.create_offer(event=event, user=client.user)
    first_purchase = await create_intent(client, offer.id)
    processor.faults = Faults(error_status=503)
    await client.post(f"/bookings/{offer.id}/release-hold")
    processor.faults = Faults()
    return first_purchase, await create_intent(client, offer.id)


async def test_late_charge_reinstates_the_booking_if_a_seat_is_free(
    client, expired_purchase, pay_and_get_refunded_pence
):
    assert await pay_and_get_refunded_pence(expired_purchase) == 0
    booking = await fetch_booking(client, expired_purchase.booking_id)
    assert (booking["status"], booking["cancellationReason"]) == ("paid", None)


async def test_late_charge_is_refunded_if_the_seat_was_resold(
    client, other_client, event, expired_purchase, pay_and_get_refunded_pence
):
    await hold_seat(other_client, event)

    assert await pay_and_get_refunded_pence(expired_purchase) == 2200
    assert (await fetch_booking(client, expired_purchase.booking_id))["status"] == "refunded"


async def test_user_is_told_of_a_refunded_late_charge(
    client, other_client, event, expired_purchase, callbacks, database
):
    await hold_seat(other_client, event)

    await callbacks.complete_purchase(expired_purchase)

    [notification] = await list_notifications(database, client.user)
    assert (notification.kind, notification.payload["amountPence"]) == ("charge_refunded", 2200)


async def test_late_charge_is_refunded_if_its_quota_is_full(
    event, factory, expired_purchase, pay_and_get_refunded_pence
):
    await factory.update_row(event, capacity=2, seat_quotas={Gender.WOMAN: 1})
    await factory.create_paid_booking(event=event)

    assert await pay_and_get_refunded_pence(expired_purchase) == 2200


async def test_late_charge_is_refunded_if_the_event_is_cancelled(
    event, factory, expired_purchase, pay_and_get_refunded_pence
):
    await factory.update_row(event, status=EventStatus.CANCELLED)

    assert await pay_and_get_refunded_pence(expired_purchase) == 2200


async def test_late_charge_is_refunded_if_the_event_has_started(
    event, clock, expired_purchase, pay_and_get_refunded_pence
):
    clock.set_time(event.starts_at)

    assert await pay_and_get_refunded_pence(expired_purchase) == 2200


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_late_charge_is_refunded_if_the_account_is_not_active(
    client, factory, expired_purchase, pay_and_get_refunded_pence, column
):
    await factory.update_row(client.user, **{column: factory.now})

    assert await pay_and_get_refunded_pence(expired_purchase) == 2200


async def test_late_charge_is_refunded_if_the_user_has_another_booking(
    client, event, factory, expired_purchase, pay_and_get_refunded_pence
):
    await factory.update_row(event, capacity=2)
    await hold_seat(client, event)

    assert await pay_and_get_refunded_pence(expired_purchase) == 2200


async def test_refunded_charge_buys_no_ticket_when_its_callback_repeats(
    client, event, factory, expired_purchase, processor, callbacks
):
    await factory.create_paid_booking(event=event)
    processor.pay_session(expired_purchase.payment_ref)
    events = processor.take_events()
    await callbacks.deliver_events(events)
    await factory.update_row(event, capacity=2)

    await callbacks.deliver_events(events)

    assert (await fetch_booking(client, expired_purchase.booking_id))["status"] == "cancelled"


async def test_waitlist_precedes_a_late_charge_that_arrives_before_the_expiry_job(
    client, event, factory, clock, database, pay_and_get_refunded_pence
):
    purchase = await start_purchase(client, event)
    entry = await factory.create_waitlist_entry(event=event)
    clock.advance_time(minutes=11)

    assert await pay_and_get_refunded_pence(purchase) == 2200
    assert await fetch_offer_user_ids(database) == {entry.user_id}


async def test_second_charge_is_refunded_and_the_ticket_stays(
    client, two_purchases, callbacks, pay_and_get_refunded_pence
):
    refunded_amounts = [await pay_and_get_refunded_pence(purchase) for purchase in two_purchases]
    await callbacks.deliver_events()

    booking = await fetch_booking(client, two_purchases[0].booking_id)
    assert refunded_amounts == [0, 2200]
    assert (booking["status"], booking["refundStatus"]) == ("paid", None)


async def test_charge_of_an_earlier_attempt_expires_the_later_checkout(
    two_purchases, processor, callbacks, context
):
    first_purchase, second_purchase = two_purchases
    await callbacks.complete_purchase(first_purchase)

    await run_payment_jobs(context)

    assert processor.sessions[second_purchase.payment_ref]["status"] == "expired"


async def test_decline_of_an_earlier_attempt_leaves_the_later_one_pending(
    client, two_purchases, processor, callbacks
):
    first_purchase, _ = two_purchases
    processor.decline_session(first_purchase.payment_ref)

    await callbacks.deliver_events()

    assert (await fetch_booking(client, first_purchase.booking_id))["paymentStatus"] == "pending"


async def test_reinstated_booking_follows_a_pairing_format_set_after_its_hold_ended(
    client, event, factory, callbacks
):
    purchase = await start_purchase(client, event)
    await client.post(f"/bookings/{purchase.booking_id}/cancel")
    await factory.update_row(event, pairing_format=PairingFormat.WOMEN_MEET_MEN)

    await callbacks.complete_purchase(purchase)

    assert (await fetch_booking(client, purchase.booking_id))["rotationSide"] == "women"
