from datetime import timedelta

import pytest

from tests.support.notifications import list_notification_kinds
from tests.support.payments import (
    create_intent,
    fetch_booking,
    fetch_offer_user_ids,
    fetch_seats_left,
    hold_seat,
    list_offers,
    list_rows,
    run_payment_jobs,
)
from wellmet.bookings.models import WaitlistEntry
from wellmet.events.models import PairingFormat
from wellmet.users.models import Gender


@pytest.fixture
async def free_the_seat(other_client, event):
    """Take the event's one seat, and give the test a function that frees it."""
    hold = await hold_seat(other_client, event)
    return lambda: other_client.post(f"/bookings/{hold['id']}/release-hold")


@pytest.fixture
async def offer(client, event, factory):
    return await factory.create_offer(event=event, user=client.user)


async def test_freed_seat_becomes_a_2_hour_offer_to_the_first_entry(
    client, event, free_the_seat, factory, database
):
    first_entry, second_entry = [await factory.create_waitlist_entry(event=event) for _ in range(2)]

    await free_the_seat()

    [offer] = await list_offers(database)
    assert offer.user_id == first_entry.user_id
    assert offer.hold_expires_at == factory.now + timedelta(hours=2)
    assert [entry.id for entry in await list_rows(database, WaitlistEntry)] == [second_entry.id]
    assert await fetch_seats_left(client, event) == 0


async def test_offer_notifies_its_user(client, event, free_the_seat, database):
    await client.put(f"/events/{event.id}/waitlist")

    await free_the_seat()

    assert await list_notification_kinds(database, client.user) == ["waitlist_offer"]


async def test_offer_ends_at_the_start_if_that_is_sooner(
    event, free_the_seat, factory, clock, database
):
    await factory.create_waitlist_entry(event=event)
    clock.set_time(event.starts_at - timedelta(minutes=30))

    await free_the_seat()

    assert [offer.hold_expires_at for offer in await list_offers(database)] == [event.starts_at]


async def test_seat_freed_after_the_start_is_not_offered(
    event, free_the_seat, factory, clock, database
):
    await factory.create_waitlist_entry(event=event)
    clock.set_time(event.starts_at)

    await free_the_seat()

    assert await list_offers(database) == []


async def test_entry_that_is_no_longer_eligible_is_skipped(event, free_the_seat, factory, database):
    await factory.create_waitlist_entry(event=event, user=await factory.create_attendee(age=50))
    eligible_entry = await factory.create_waitlist_entry(event=event)

    await free_the_seat()

    assert await fetch_offer_user_ids(database) == {eligible_entry.user_id}


async def test_free_seat_is_offered_when_a_waiting_user_becomes_eligible(
    event, free_the_seat, factory, clock, context, database
):
    entry = await factory.create_waitlist_entry(event=event)
    await factory.update_row(event, public_sale_from=factory.now + timedelta(days=1))
    await free_the_seat()
    offers_in_early_window = await list_offers(database)
    clock.advance_time(days=1)

    await run_payment_jobs(context)

    assert offers_in_early_window == []
    assert await fetch_offer_user_ids(database) == {entry.user_id}


async def test_offer_keeps_the_side_chosen_on_joining(
    create_client, event, free_the_seat, factory, database
):
    await factory.update_row(event, pairing_format=PairingFormat.WOMEN_MEET_MEN)
    client = await create_client(await factory.create_attendee(gender=Gender.NON_BINARY))
    await client.put(f"/events/{event.id}/waitlist", json={"rotationSide": "men"})

    await free_the_seat()

    assert [offer.rotation_side for offer in await list_offers(database)] == ["men"]


async def test_offer_has_a_side_if_its_user_became_non_binary_while_waiting(
    client, event, free_the_seat, factory, database
):
    await factory.update_row(event, pairing_format=PairingFormat.WOMEN_MEET_MEN)
    await client.put(f"/events/{event.id}/waitlist")
    await factory.update_row(client.user, gender=Gender.NON_BINARY)

    await free_the_seat()

    assert [offer.rotation_side for offer in await list_offers(database)] == ["women"]


async def test_offer_outlasts_the_10_minute_limit(client, offer, callbacks, clock, context):
    clock.advance_time(minutes=119)
    await run_payment_jobs(context)

    await callbacks.complete_purchase(await create_intent(client, offer.id))

    assert (await fetch_booking(client, offer.id))["status"] == "paid"


async def test_buy_returns_the_users_offer(client, event, offer):
    booking = await hold_seat(client, event)

    assert (booking["id"], booking["status"], booking["isOffer"]) == (str(offer.id), "held", True)


async def test_buy_accepts_a_free_offer(client, factory):
    event = await factory.create_event(capacity=1, price_pence=0)
    offer = await factory.create_offer(event=event, user=client.user)

    booking = await hold_seat(client, event)

    assert (booking["id"], booking["status"]) == (str(offer.id), "paid")


async def test_expired_offer_passes_to_the_next_entry(
    event, offer, factory, clock, context, database
):
    next_entry = await factory.create_waitlist_entry(event=event)
    clock.advance_time(hours=2)

    await run_payment_jobs(context)

    assert await fetch_offer_user_ids(database) == {next_entry.user_id}


async def test_offer_that_is_turned_down_passes_to_the_next_entry(
    client, event, offer, factory, database
):
    next_entry = await factory.create_waitlist_entry(event=event)

    response = await client.post(f"/bookings/{offer.id}/cancel")

    assert response.json()["cancellationReason"] == "offer_declined"
    assert await fetch_offer_user_ids(database) == {next_entry.user_id}


async def test_declined_card_ends_only_the_attempt(client, offer, processor, callbacks):
    purchase = await create_intent(client, offer.id)
    processor.decline_session(purchase.payment_ref)

    await callbacks.deliver_events()

    booking = await fetch_booking(client, offer.id)
    assert (booking["status"], booking["paymentStatus"]) == ("held", "declined")


async def test_offer_can_be_paid_after_closing_the_sheet(client, offer, callbacks):
    await create_intent(client, offer.id)
    await client.post(f"/bookings/{offer.id}/release-hold")

    await callbacks.complete_purchase(await create_intent(client, offer.id))

    assert (await fetch_booking(client, offer.id))["status"] == "paid"
