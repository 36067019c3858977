import asyncio

import pytest

from wellmet.bookings.models import BookingStatus
from wellmet.events.models import EventStatus, EventType


async def fetch_roster(staff_client, event):
    return (await staff_client.post(f"/staff/events/{event.id}/roster")).json()


def get_badge_numbers(roster):
    return {entry["code"]: entry["badgeNumber"] for entry in roster["items"]}


async def test_roster_lists_only_ticket_holders(factory, event, booking, staff_client):
    checked_in_booking = await factory.create_checked_in_booking(event=event)
    await factory.create_held_booking(event=event)
    await factory.create_paid_booking(event=event, status=BookingStatus.REFUNDED)
    await factory.create_paid_booking(event=await factory.create_event())

    roster = await fetch_roster(staff_client, event)

    assert {entry["code"] for entry in roster["items"]} == {booking.code, checked_in_booking.code}


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_roster_omits_an_inactive_account(factory, event, staff_client, column):
    user = await factory.create_attendee(**{column: factory.now})
    await factory.create_paid_booking(event=event, user=user)

    assert (await fetch_roster(staff_client, event))["items"] == []


async def test_roster_has_no_address_or_preference(factory, event, staff_client):
    await factory.create_checked_in_booking(event=event)

    [entry] = (await fetch_roster(staff_client, event))["items"]

    assert set(entry) == {
        "bookingId",
        "code",
        "firstName",
        "age",
        "thumbnailUrl",
        "badgeNumber",
        "checkedInAt",
    }


async def test_roster_order_ignores_case_and_accents(factory, event, staff_client):
    for first_name in ["Zara", "Émile", "amara"]:
        user = await factory.create_attendee(first_name=first_name)
        await factory.create_paid_booking(event=event, user=user)

    roster = await fetch_roster(staff_client, event)

    assert [entry["firstName"] for entry in roster["items"]] == ["amara", "Émile", "Zara"]


@pytest.mark.parametrize("status", [EventStatus.COMPLETED, EventStatus.CANCELLED])
async def test_roster_of_a_closed_event_is_empty(factory, staff_client, status):
    event = await factory.create_event(status=status)
    await factory.create_checked_in_booking(event=event)

    roster = await fetch_roster(staff_client, event)

    assert (roster["isClosed"], roster["items"]) == (True, [])


async def test_roster_omits_thumbnails_past_the_limit(factory, event, staff_client, monkeypatch):
    monkeypatch.setattr("wellmet.check_ins.roster.MAX_THUMBNAIL_COUNT", 1)
    await factory.create_paid_booking(event=event)
    await factory.create_paid_booking(event=event)

    roster = await fetch_roster(staff_client, event)

    assert [bool(entry["thumbnailUrl"]) for entry in roster["items"]] == [True, False]


async def test_later_ticket_gets_the_next_badge_number(factory, event, booking, staff_client):
    await fetch_roster(staff_client, event)
    later_booking = await factory.create_paid_booking(event=event)

    roster = await fetch_roster(staff_client, event)

    assert get_badge_numbers(roster) == {booking.code: 1, later_booking.code: 2}


async def test_badge_number_of_a_refunded_ticket_is_not_reused(
    factory, event, booking, staff_client
):
    await factory.create_paid_booking(event=event, status=BookingStatus.REFUNDED, badge_number=1)

    roster = await fetch_roster(staff_client, event)

    assert get_badge_numbers(roster) == {booking.code: 2}


async def test_parallel_rosters_and_scans_agree_on_badge_numbers(
    factory, event, staff_client, scan_ticket
):
    bookings = [await factory.create_paid_booking(event=event) for _ in range(6)]

    roster, *responses = await asyncio.gather(
        fetch_roster(staff_client, event), *(scan_ticket(booking) for booking in bookings)
    )

    scanned_numbers = get_badge_numbers({"items": [response.json() for response in responses]})
    assert scanned_numbers == get_badge_numbers(roster)
    assert sorted(scanned_numbers.values()) == [1, 2, 3, 4, 5, 6]


async def test_party_has_no_badge_numbers(factory, staff_client):
    event = await factory.create_event(type=EventType.PARTY)
    booking = await factory.create_paid_booking(event=event)

    roster = await fetch_roster(staff_client, event)

    assert get_badge_numbers(roster) == {booking.code: None}
