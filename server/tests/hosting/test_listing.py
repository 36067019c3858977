from datetime import UTC, datetime, timedelta

import pytest

from tests.fakes.clock import START_TIME
from wellmet.events.models import EventStatus


async def fetch_page(staff_client, **params):
    return (await staff_client.get("/staff/events", params=params)).json()


@pytest.fixture
async def events_of_every_status(factory):
    for title, status, day_offset in [
        ("published later", EventStatus.PUBLISHED, 9),
        ("published sooner", EventStatus.PUBLISHED, 2),
        ("future draft", EventStatus.DRAFT, 5),
        ("expired draft", EventStatus.DRAFT, -5),
        ("completed earlier", EventStatus.COMPLETED, -9),
        ("completed later", EventStatus.COMPLETED, -2),
        ("cancelled", EventStatus.CANCELLED, -4),
    ]:
        starts_at = START_TIME + timedelta(days=day_offset)
        await factory.create_event(title=title, status=status, starts_at=starts_at)


@pytest.mark.usefixtures("events_of_every_status")
@pytest.mark.parametrize(
    ("group", "expected_titles"),
    [
        ("current", ["published sooner", "future draft", "published later"]),
        ("drafts", ["expired draft", "future draft"]),
        ("past", ["completed later", "cancelled", "completed earlier"]),
    ],
)
async def test_group_is_listed_in_order_across_pages(staff_client, group, expected_titles):
    first_page = await fetch_page(staff_client, group=group, limit=1)
    second_page = await fetch_page(staff_client, group=group, cursor=first_page["nextCursor"])

    events = first_page["items"] + second_page["items"]
    assert [event["title"] for event in events] == expected_titles


@pytest.mark.parametrize("group", ["current", "drafts", "past"])
async def test_discarded_draft_is_not_listed(staff_client, factory, group):
    draft = await factory.create_event(status=EventStatus.DRAFT)

    await staff_client.post(f"/staff/events/{draft.id}/cancel")

    assert (await fetch_page(staff_client, group=group))["items"] == []


async def test_sold_count_excludes_holds(staff_client, factory):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event)
    await factory.create_checked_in_booking(event=event)
    await factory.create_held_booking(event=event)

    [item] = (await fetch_page(staff_client))["items"]

    assert item["soldCount"] == 2


@pytest.mark.parametrize(
    ("now", "expected_phase"),
    [
        (datetime(2027, 4, 9, 22, 59, tzinfo=UTC), "upcoming"),
        (datetime(2027, 4, 9, 23, 0, tzinfo=UTC), "event_day"),
        (datetime(2027, 4, 10, 23, 59, tzinfo=UTC), "event_day"),
        (datetime(2027, 4, 11, 0, 0, tzinfo=UTC), "picks_open"),
    ],
)
async def test_event_day_runs_from_local_midnight_to_the_end(
    staff_client, factory, clock, now, expected_phase
):
    await factory.create_event(starts_at=datetime(2027, 4, 10, 21, tzinfo=UTC))
    clock.set_time(now)

    [item] = (await fetch_page(staff_client))["items"]

    assert item["phase"] == expected_phase
