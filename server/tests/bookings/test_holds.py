from datetime import datetime, timedelta

import pytest
from sqlalchemy import func

from tests.support.notifications import list_notification_kinds
from tests.support.payments import fetch_booking, fetch_seats_left, hold_seat
from wellmet.bookings import allocation
from wellmet.bookings.jobs import release_expired_holds
from wellmet.core.database import POOL_SIZE
from wellmet.events.models import EventStatus, PairingFormat
from wellmet.users.models import Gender


async def fetch_refusal_code(client, event):
    response = await client.post(f"/events/{event.id}/bookings")
    assert response.status_code == 409
    return response.json()["code"]


async def test_hold_lasts_10_minutes(client, event, clock):
    booking = await hold_seat(client, event)

    expected_expiry = clock.get_time() + timedelta(minutes=10)
    assert booking["status"] == "held"
    assert datetime.fromisoformat(booking["holdExpiresAt"]) == expected_expiry


async def test_hold_takes_a_seat(client, other_client, event):
    await hold_seat(client, event)

    assert await fetch_seats_left(other_client, event) == 0
    assert await fetch_refusal_code(other_client, event) == "sold_out"


async def test_repeated_request_returns_the_hold_without_extending_it(client, event, clock):
    first_booking = await hold_seat(client, event)
    clock.advance_time(minutes=9)

    assert await hold_seat(client, event) == first_booking


async def test_request_after_expiry_creates_a_new_hold_before_the_job_runs(client, event, clock):
    first_booking = await hold_seat(client, event)
    clock.advance_time(minutes=10)

    second_booking = await hold_seat(client, event)

    assert second_booking["id"] != first_booking["id"]
    assert (await fetch_booking(client, first_booking["id"]))["status"] == "cancelled"


async def test_expiry_job_frees_the_seat_after_10_minutes(client, event, clock, context):
    hold = await hold_seat(client, event)
    clock.advance_time(minutes=10)

    await release_expired_holds(context)

    booking = await fetch_booking(client, hold["id"])
    assert (booking["status"], booking["cancellationReason"]) == ("cancelled", "hold_expired")
    assert await fetch_seats_left(client, event) == 1


async def test_expiry_job_keeps_a_hold_with_time_left(client, event, clock, context):
    hold = await hold_seat(client, event)
    clock.advance_time(minutes=9, seconds=59)

    await release_expired_holds(context)

    assert (await fetch_booking(client, hold["id"]))["status"] == "held"


async def test_expiry_job_keeps_a_ticket(client, event, factory, clock, context):
    ticket = await factory.create_paid_booking(event=event, user=client.user)
    clock.advance_time(hours=1)

    await release_expired_holds(context)

    assert (await fetch_booking(client, ticket.id))["status"] == "paid"


async def test_ticket_holder_cannot_book_again(client, factory):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=client.user)

    assert await fetch_refusal_code(client, event) == "already_booked"


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"age_min": 30}, "outside_age_band"),
        ({"age_max": 28}, "outside_age_band"),
        ({"status": EventStatus.CANCELLED}, "event_cancelled"),
    ],
)
async def test_hold_is_refused_by_the_sale_rules(client, factory, columns, expected_code):
    event = await factory.create_event(**columns)

    assert await fetch_refusal_code(client, event) == expected_code


async def test_hold_is_refused_once_the_event_starts(client, event, clock):
    clock.set_time(event.starts_at)

    assert await fetch_refusal_code(client, event) == "event_started"


async def test_hold_is_refused_before_early_access(client, event, clock):
    clock.set_time(event.early_access_from - timedelta(seconds=1))

    assert await fetch_refusal_code(client, event) == "sale_not_open"


async def test_early_window_refuses_a_user_without_early_access(client, event, clock):
    clock.set_time(event.early_access_from)

    assert await fetch_refusal_code(client, event) == "early_access_required"


async def test_early_window_admits_a_user_with_early_access(client, event, factory, clock):
    await factory.update_row(client.user, early_access=True)
    clock.set_time(event.early_access_from)

    assert (await hold_seat(client, event))["status"] == "held"


async def test_hold_needs_a_complete_profile(create_client, event, factory):
    client = await create_client(await factory.create_user())

    assert await fetch_refusal_code(client, event) == "profile_incomplete"


async def test_draft_event_is_not_found(client, factory):
    event = await factory.create_event(status=EventStatus.DRAFT)

    assert (await client.post(f"/events/{event.id}/bookings")).status_code == 404


async def test_free_booking_is_a_ticket_at_once(client, factory, database, processor):
    event = await factory.create_event(price_pence=0)

    booking = await hold_seat(client, event)

    assert booking["status"] == "paid"
    assert await fetch_booking(client, booking["id"]) == booking
    assert await list_notification_kinds(database, client.user) == ["ticket_confirmed"]
    assert processor.request_count == 0


async def test_hold_gets_another_code_when_its_code_is_taken(client, factory, monkeypatch):
    event = await factory.create_event()
    other_booking = await factory.create_paid_booking(event=event)
    codes = iter([other_booking.code, "ACDEFGHJ"])
    monkeypatch.setattr(allocation, "generate_booking_code", lambda: next(codes))

    assert (await hold_seat(client, event))["code"] == "ACDEFGHJ"


@pytest.mark.parametrize(
    ("pairing_format", "gender", "expected_side"),
    [
        (PairingFormat.WOMEN_MEET_MEN, Gender.NON_BINARY, "men"),
        (PairingFormat.WOMEN_MEET_MEN, Gender.WOMAN, "women"),
        (PairingFormat.EVERYONE, Gender.NON_BINARY, None),
    ],
)
async def test_chosen_side_applies_only_to_a_non_binary_user_at_an_event_with_sides(
    create_client, factory, pairing_format, gender, expected_side
):
    event = await factory.create_event(pairing_format=pairing_format)
    client = await create_client(await factory.create_attendee(gender=gender))

    response = await client.post(f"/events/{event.id}/bookings", json={"rotationSide": "men"})

    assert response.json()["rotationSide"] == expected_side


async def test_non_binary_user_must_choose_a_side(create_client, factory):
    event = await factory.create_event(pairing_format=PairingFormat.WOMEN_MEET_MEN)
    client = await create_client(await factory.create_attendee(gender=Gender.NON_BINARY))

    response = await client.post(f"/events/{event.id}/bookings")

    assert response.status_code == 422
    assert response.json()["fields"] == {"rotationSide": "required"}


async def test_hold_leaves_no_pooled_connection_in_autocommit_mode(client, event, database):
    await hold_seat(client, event)

    for _ in range(POOL_SIZE):
        async with database.begin_transaction() as session:
            transaction_ids = {await session.scalar(func.txid_current()) for _ in range(2)}
        assert len(transaction_ids) == 1
