import pytest

from tests.support.payments import hold_seat, list_rows
from wellmet.bookings.jobs import purge_ended_waitlists
from wellmet.bookings.models import WaitlistEntry
from wellmet.events.models import EventStatus, PairingFormat
from wellmet.users.models import Gender


@pytest.fixture
async def full_event(event, factory):
    await factory.create_paid_booking(event=event)
    return event


async def join_waitlist(client, event):
    return (await client.put(f"/events/{event.id}/waitlist")).json()


async def list_positions(client):
    return [entry["position"] for entry in (await client.get("/waitlist")).json()["items"]]


async def test_users_are_positioned_in_joining_order(client, other_client, full_event):
    entries = [await join_waitlist(caller, full_event) for caller in (client, other_client)]

    assert [entry["position"] for entry in entries] == [1, 2]


async def test_joining_again_keeps_the_position(client, other_client, full_event):
    entry = await join_waitlist(client, full_event)
    await join_waitlist(other_client, full_event)

    assert await join_waitlist(client, full_event) == entry


async def test_leaving_moves_later_users_up(client, other_client, full_event):
    await join_waitlist(client, full_event)
    await join_waitlist(other_client, full_event)

    response = await client.delete(f"/events/{full_event.id}/waitlist")

    assert response.status_code == 204
    assert await list_positions(client) == []
    assert await list_positions(other_client) == [1]


async def test_list_omits_an_event_that_has_started(client, full_event, clock):
    await join_waitlist(client, full_event)
    clock.set_time(full_event.starts_at)

    assert await list_positions(client) == []


async def test_list_pages_soonest_event_first(client, factory, clock):
    expected_ids = []
    for _ in range(3):
        event = await factory.create_event()
        entry = await factory.create_waitlist_entry(event=event, user=client.user)
        expected_ids.append(str(entry.id))
        clock.advance_time(hours=1)

    first_page = (await client.get("/waitlist", params={"limit": 2})).json()
    last_page = (await client.get("/waitlist", params={"cursor": first_page["nextCursor"]})).json()

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids


async def test_joining_is_refused_while_seats_are_left(client, event):
    assert (await join_waitlist(client, event))["code"] == "seats_available"


async def test_joining_is_refused_to_a_user_with_a_seat(client, event):
    await hold_seat(client, event)

    assert (await join_waitlist(client, event))["code"] == "already_booked"


async def test_joining_is_refused_outside_the_age_band(create_client, full_event, factory):
    client = await create_client(await factory.create_attendee(age=50))

    assert (await join_waitlist(client, full_event))["code"] == "outside_age_band"


async def test_joining_in_the_early_window_needs_early_access(client, full_event, clock):
    clock.set_time(full_event.early_access_from)

    assert (await join_waitlist(client, full_event))["code"] == "early_access_required"


async def test_draft_event_has_no_waitlist(client, factory):
    event = await factory.create_event(status=EventStatus.DRAFT)

    assert (await join_waitlist(client, event))["code"] == "not_found"


async def test_non_binary_user_must_choose_a_side_to_join(create_client, full_event, factory):
    await factory.update_row(full_event, pairing_format=PairingFormat.WOMEN_MEET_MEN)
    client = await create_client(await factory.create_attendee(gender=Gender.NON_BINARY))

    assert (await join_waitlist(client, full_event))["fields"] == {"rotationSide": "required"}


async def test_user_whose_hold_has_run_out_can_join_before_the_job_runs(
    client, other_client, event, clock
):
    await hold_seat(client, event)
    await join_waitlist(other_client, event)
    clock.advance_time(minutes=10)

    assert (await join_waitlist(client, event))["position"] == 1


async def test_waitlist_is_purged_once_its_event_has_ended(event, factory, clock, context):
    await factory.create_waitlist_entry(event=event)
    clock.set_time(event.ends_at)
    kept_entry = await factory.create_waitlist_entry(event=await factory.create_event())

    await purge_ended_waitlists(context)

    entries = await list_rows(context.database, WaitlistEntry)
    assert [entry.id for entry in entries] == [kept_entry.id]
