import asyncio
from datetime import datetime, timedelta

import pytest

from wellmet.bookings.models import BookingStatus
from wellmet.events.models import EventStatus
from wellmet.users.models import Gender


async def test_scan_checks_a_paid_booking_in(booking, scan_ticket, reload_booking):
    await scan_ticket(booking)

    assert (await reload_booking(booking)).status == BookingStatus.CHECKED_IN


async def test_scan_returns_photo_first_name_and_age(booking, scan_ticket):
    entry = (await scan_ticket(booking)).json()

    assert (entry["firstName"], entry["age"]) == ("Maya", 29)
    assert "/thumbnail" in entry["thumbnailUrl"]


async def test_scan_copies_gender_and_preferences(factory, event, scan_ticket, reload_booking):
    user = await factory.create_attendee(gender=Gender.MAN, interested_in=[Gender.NON_BINARY])
    booking = await factory.create_paid_booking(event=event, user=user)

    await scan_ticket(booking)

    stored_booking = await reload_booking(booking)
    assert stored_booking.gender == Gender.MAN
    assert stored_booking.interested_in == [Gender.NON_BINARY]


@pytest.mark.parametrize("typed_code", ["k7m2qx9d", " K7M2 QX9D\n", "k7m2-qx9d", "K7M2\u2013QX9D"])
async def test_code_ignores_case_spaces_and_hyphens(factory, event, scan_ticket, typed_code):
    booking = await factory.create_paid_booking(event=event, code="K7M2QX9D")

    response = await scan_ticket(booking, code=typed_code)

    assert response.status_code == 200


async def test_second_scan_is_refused(booking, scan_ticket):
    await scan_ticket(booking)

    response = await scan_ticket(booking)

    assert (response.status_code, response.json()["code"]) == (409, "already_checked_in")


async def test_parallel_scans_check_a_booking_in_once(booking, scan_ticket):
    responses = await asyncio.gather(
        *(scan_ticket(booking, idempotencyKey=f"phone-{index}") for index in range(10))
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9


async def test_unknown_code_is_refused(booking, scan_ticket):
    response = await scan_ticket(booking, code="OOOO1111")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_code")


async def test_blank_code_gets_a_field_error(booking, scan_ticket):
    response = await scan_ticket(booking, code="  ")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["code"]


async def test_ticket_for_another_event_is_refused(factory, booking, scan_ticket):
    other_event = await factory.create_event(starts_at=factory.now)

    response = await scan_ticket(booking, event_id=other_event.id)

    assert response.json()["code"] == "wrong_event"


@pytest.mark.parametrize("status", [BookingStatus.HELD, BookingStatus.CANCELLED])
async def test_booking_that_was_never_paid_is_refused(factory, event, scan_ticket, status):
    booking = await factory.create_held_booking(event=event, status=status)

    response = await scan_ticket(booking)

    assert response.json()["code"] == "ticket_not_paid"


@pytest.mark.parametrize("status", [BookingStatus.CANCELLED, BookingStatus.REFUNDED])
async def test_refunded_ticket_is_refused(factory, event, scan_ticket, status):
    booking = await factory.create_paid_booking(event=event, status=status)

    response = await scan_ticket(booking)

    assert response.json()["code"] == "ticket_refunded"


@pytest.mark.parametrize(
    ("column", "expected_code"),
    [("suspended_at", "attendee_suspended"), ("deleted_at", "unknown_code")],
)
async def test_inactive_account_is_refused(factory, event, scan_ticket, column, expected_code):
    user = await factory.create_attendee(**{column: factory.now})
    booking = await factory.create_paid_booking(event=event, user=user)

    response = await scan_ticket(booking)

    assert response.json()["code"] == expected_code


async def test_scan_is_refused_after_the_matching_round_closes(factory, scan_ticket):
    starts_at = factory.now - timedelta(hours=4)
    event = await factory.create_event(starts_at=starts_at, status=EventStatus.COMPLETED)

    response = await scan_ticket(await factory.create_paid_booking(event=event))

    assert response.json()["code"] == "check_in_closed"


@pytest.mark.parametrize(
    ("starts_at", "scan_time", "expected_code"),
    [
        ("2027-04-10T19:00+01:00", "2027-04-09T23:59+01:00", "wrong_day"),
        ("2027-04-10T19:00+01:00", "2027-04-10T00:00+01:00", None),
        ("2027-04-10T19:00+01:00", "2027-04-10T23:59+01:00", None),
        ("2027-04-10T19:00+01:00", "2027-04-11T00:00+01:00", "wrong_day"),
        # This event ends at 01:00 on the next day.
        ("2027-04-10T22:00+01:00", "2027-04-11T00:59+01:00", None),
        ("2027-04-10T22:00+01:00", "2027-04-11T01:00+01:00", "wrong_day"),
        # The clocks go forward on this day, which lasts 23 hours.
        ("2027-03-28T19:00+01:00", "2027-03-27T23:59+00:00", "wrong_day"),
        ("2027-03-28T19:00+01:00", "2027-03-29T00:00+01:00", "wrong_day"),
    ],
)
async def test_event_day_follows_the_event_time_zone(
    factory, clock, scan_ticket, starts_at, scan_time, expected_code
):
    event = await factory.create_event(starts_at=datetime.fromisoformat(starts_at))
    booking = await factory.create_paid_booking(event=event)
    clock.set_time(datetime.fromisoformat(scan_time))

    response = await scan_ticket(booking)

    error_code = response.json()["code"] if response.is_error else None
    assert error_code == expected_code
