from datetime import datetime, timedelta

import pytest

from tests.support.payments import fetch_booking, hold_seat, start_purchase


async def list_booking_ids(client):
    return [booking["id"] for booking in (await client.get("/bookings")).json()["items"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/bookings/{id}"),
        ("POST", "/bookings/{id}/cancel"),
        ("POST", "/bookings/{id}/release-hold"),
        ("POST", "/payments/intents"),
    ],
)
async def test_nobody_reaches_another_users_booking(
    client, other_client, staff_client, event, method, path
):
    booking = await hold_seat(client, event)

    responses = [
        await caller.request(method, path.format(**booking), json={"bookingId": booking["id"]})
        for caller in (other_client, staff_client)
    ]

    assert [response.status_code for response in responses] == [404, 404]
    assert await fetch_booking(client, booking["id"]) == booking


async def test_list_omits_other_users_bookings(client, event, factory):
    await factory.create_paid_booking(event=event)

    assert await list_booking_ids(client) == []


async def test_list_omits_a_hold_that_ended_with_no_charge(client, event):
    purchase = await start_purchase(client, event)
    await client.post(f"/bookings/{purchase.booking_id}/release-hold")

    assert await list_booking_ids(client) == []


async def test_list_keeps_an_ended_hold_whose_charge_is_refunded(client, event, factory, callbacks):
    purchase = await start_purchase(client, event)
    await client.post(f"/bookings/{purchase.booking_id}/cancel")
    await factory.create_paid_booking(event=event)
    await callbacks.complete_purchase(purchase)

    assert await list_booking_ids(client) == [purchase.booking_id]


async def test_list_pages_newest_first(client, event, factory, clock):
    expected_ids = []
    for _ in range(3):
        booking = await factory.create_cancelled_booking(event=event, user=client.user)
        expected_ids.insert(0, str(booking.id))
        clock.advance_time(minutes=1)

    first_page = (await client.get("/bookings", params={"limit": 2})).json()
    last_page = (await client.get("/bookings", params={"cursor": first_page["nextCursor"]})).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
    assert last_page["nextCursor"] is None


async def test_booking_states_its_deadlines(client, event):
    booking = await hold_seat(client, event)

    cancellable_until = datetime.fromisoformat(booking["cancellableUntil"])
    assert cancellable_until == event.starts_at - timedelta(hours=48)
    assert datetime.fromisoformat(booking["pickDeadline"]) == event.ends_at + timedelta(hours=24)


@pytest.mark.parametrize(("status", "expected_number"), [("paid", None), ("checked_in", 7)])
async def test_badge_number_is_shown_from_check_in(client, event, factory, status, expected_number):
    ticket = await factory.create_paid_booking(
        event=event, user=client.user, status=status, badge_number=7
    )

    assert (await fetch_booking(client, ticket.id))["badgeNumber"] == expected_number
