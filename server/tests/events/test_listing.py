from datetime import timedelta

import pytest

from wellmet.events.models import Event, EventStatus, EventType
from wellmet.events.schemas import AgeGroup


async def list_titles(client, **params):
    """Return the titles on all pages."""
    titles, cursor = [], ""
    while cursor is not None:
        page = (await client.get("/events", params={**params, "cursor": cursor})).json()
        titles += [event["title"] for event in page["items"]]
        cursor = page["nextCursor"]
    return titles


async def test_list_is_empty_without_events(client):
    assert (await client.get("/events")).json() == {"items": [], "nextCursor": None}


async def test_events_are_listed_soonest_first(client, factory):
    await factory.create_event(title="Later", starts_at=factory.now + timedelta(days=2))
    await factory.create_event(title="Sooner", starts_at=factory.now + timedelta(days=1))

    assert await list_titles(client) == ["Sooner", "Later"]


@pytest.mark.parametrize("status", [EventStatus.DRAFT, EventStatus.CANCELLED])
async def test_unpublished_event_is_not_listed(client, factory, status):
    await factory.create_event(status=status)

    assert await list_titles(client) == []


async def test_started_event_is_not_listed(client, factory):
    await factory.create_event(starts_at=factory.now)

    assert await list_titles(client) == []


async def test_paging_returns_events_with_equal_start_times_once(client, factory):
    for index in range(5):
        await factory.create_event(title=str(index))

    assert sorted(await list_titles(client, limit=2)) == ["0", "1", "2", "3", "4"]


async def test_filters_combine(client, factory):
    await factory.create_event(title="Expected", type=EventType.RUN_CLUB)
    await factory.create_event(type=EventType.PARTY)
    await factory.create_event(type=EventType.RUN_CLUB, city="York")
    await factory.create_event(type=EventType.RUN_CLUB, age_min=40, age_max=55)

    titles = await list_titles(client, city="Leeds", ageGroup="25-35", type="run_club")

    assert titles == ["Expected"]


async def test_empty_parameters_set_no_filter(client, factory):
    event = await factory.create_event()

    assert await list_titles(client, city="", ageGroup="", type="") == [event.title]


@pytest.mark.parametrize(
    ("city", "search_text", "expected_count"),
    [
        ("Leeds", "  lEE ", 1),
        ("Ynys Môn", "ynys  mon", 1),
        ("Bangor", "Bángor", 1),
        ("King's Lynn", "King’s", 1),
        ("Leeds", "eeds", 0),
        ("Leeds", "%", 0),
        ("Leeds", "L_eds", 0),
    ],
)
async def test_city_search_matches_a_prefix(client, factory, city, search_text, expected_count):
    await factory.create_event(city=city)

    assert len(await list_titles(client, city=search_text)) == expected_count


@pytest.mark.parametrize(
    ("age_min", "age_max", "age_group", "expected_count"),
    [(30, 45, "25-35", 0), (28, 45, "25-35", 1), (18, 99, "25-35", 1), (60, 70, "50+", 1)],
)
async def test_age_group_needs_two_thirds_overlap(
    client, factory, age_min, age_max, age_group, expected_count
):
    await factory.create_event(age_min=age_min, age_max=age_max)

    assert len(await list_titles(client, ageGroup=age_group)) == expected_count


async def test_plus_sign_of_the_oldest_age_group_needs_no_encoding(client, factory):
    await factory.create_event(title="Over 50s", age_min=50, age_max=99)
    await factory.create_event(title="Under 35s")

    response = await client.get("/events?ageGroup=50+")

    assert [event["title"] for event in response.json()["items"]] == ["Over 50s"]


async def test_every_age_band_appears_under_some_group(client, factory, database):
    template = await factory.create_event(title="25-35")
    columns = {column.key: getattr(template, column.key) for column in Event.__table__.c}
    bands = [
        {"id": None, "title": f"{age_min}-{age_max}", "age_min": age_min, "age_max": age_max}
        for age_min in range(18, 100)
        for age_max in range(age_min, 100)
    ]
    async with database.begin_transaction() as session:
        session.add_all(Event(**(columns | band)) for band in bands)

    listed_titles = set()
    for age_group in AgeGroup:
        listed_titles.update(await list_titles(client, ageGroup=age_group, limit=100))

    assert listed_titles == {band["title"] for band in bands}


@pytest.mark.parametrize(
    ("parameter", "value"), [("cursor", "é!"), ("limit", "101"), ("ageGroup", "20-30")]
)
async def test_invalid_parameter_gets_a_field_error(client, parameter, value):
    response = await client.get("/events", params={parameter: value})

    assert list(response.json()["fields"]) == [parameter]
