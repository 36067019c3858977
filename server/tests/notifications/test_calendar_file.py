from datetime import timedelta

import pytest
from icalendar import Calendar


@pytest.fixture
async def booking(factory, event, user):
    return await factory.create_paid_booking(event=event, user=user)


async def create_link(client, booking):
    return (await client.post(f"/bookings/{booking.id}/calendar-link")).json()["url"]


async def fetch_calendar_entry(client, booking):
    response = await client.get(await create_link(client, booking))
    [entry] = Calendar.from_ical(response.content).events
    return entry


async def test_link_serves_a_calendar_file_without_a_token(client, anonymous_client, booking):
    response = await anonymous_client.get(await create_link(client, booking))

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"


async def test_entry_has_the_time_and_address_of_the_event(client, event, booking):
    entry = await fetch_calendar_entry(client, booking)

    assert (entry.start, entry.end) == (event.starts_at, event.ends_at)
    assert entry["location"] == "The Glasshouse, 8 Park Row, Leeds"


@pytest.mark.parametrize("title", ["<b>Tom & Jerry</b>", "One; two, three\nEND:VEVENT"])
async def test_title_stays_text(client, factory, event, booking, title):
    await factory.update_row(event, title=title)

    entry = await fetch_calendar_entry(client, booking)

    assert entry["summary"] == title


async def test_file_of_a_moved_event_replaces_the_earlier_entry(
    client, factory, clock, event, booking
):
    earlier_entry = await fetch_calendar_entry(client, booking)
    clock.advance_time(minutes=1)
    await factory.update_row(event, starts_at=event.starts_at + timedelta(hours=1))

    later_entry = await fetch_calendar_entry(client, booking)

    assert later_entry["uid"] == earlier_entry["uid"]
    assert later_entry["sequence"] > earlier_entry["sequence"]


async def test_link_expires_after_5_minutes(client, clock, booking):
    url = await create_link(client, booking)
    clock.advance_time(minutes=5)

    assert (await client.get(url)).status_code == 403


async def test_file_needs_a_signature(client, event):
    assert (await client.get(f"/events/{event.id}/calendar.ics")).status_code == 403


async def test_ticket_of_another_user_gives_no_link(staff_client, booking):
    response = await staff_client.post(f"/bookings/{booking.id}/calendar-link")

    assert response.status_code == 404
