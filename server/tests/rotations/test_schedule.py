import pytest


@pytest.fixture
def fetch_schedule(create_client, event):
    async def fetch_user_schedule(user):
        client = await create_client(user)
        return (await client.get(f"/events/{event.id}/schedule")).json()

    return fetch_user_schedule


def list_partner_names(schedule):
    return [item["partner"] and item["partner"]["firstName"] for item in schedule["rounds"]]


async def test_round_gives_only_table_badge_and_first_name(
    rotation_client, participants, fetch_schedule
):
    await rotation_client.plan_rounds(1)

    schedule = await fetch_schedule(participants[0])

    expected_partner = {"id": str(participants[3].id), "firstName": "Tom", "badgeNumber": 4}
    assert schedule["rounds"] == [{"number": 1, "tableNumber": 1, "partner": expected_partner}]


async def test_schedule_is_empty_before_planning(participants, fetch_schedule):
    assert (await fetch_schedule(participants[0]))["rounds"] == []


async def test_ticket_holder_who_is_not_checked_in_is_refused(factory, event, fetch_schedule):
    user = await factory.create_attendee()
    await factory.create_paid_booking(event=event, user=user)

    assert (await fetch_schedule(user))["code"] == "not_checked_in"


async def test_block_during_the_event_looks_like_a_bye(
    rotation_client, participants, factory, fetch_schedule
):
    await rotation_client.plan_rounds(1)

    await factory.create_block(blocker=participants[3], blocked=participants[0])

    schedule = await fetch_schedule(participants[0])
    assert schedule["rounds"] == [{"number": 1, "tableNumber": None, "partner": None}]


async def test_block_after_the_event_leaves_the_other_schedule_unchanged(
    rotation_client, participants, factory, event, fetch_schedule
):
    await rotation_client.plan_rounds()

    await factory.create_block(
        blocker=participants[3], blocked=participants[0], created_at=event.ends_at
    )

    assert list_partner_names(await fetch_schedule(participants[0])) == ["Tom", "Dev", "Sam"]


async def test_deleted_partner_looks_like_a_bye(
    rotation_client, participants, factory, fetch_schedule
):
    await rotation_client.plan_rounds()

    await factory.update_row(participants[3], first_name=None, deleted_at=factory.now)

    assert list_partner_names(await fetch_schedule(participants[0])) == [None, "Dev", "Sam"]


async def test_match_who_blocks_after_the_event_looks_like_a_deleted_partner(
    rotation_client, participants, factory, event, clock, create_client, fetch_schedule
):
    await rotation_client.plan_rounds()
    clock.set_time(event.ends_at)
    match = await factory.create_match(
        event=event, user=participants[0], other_user=participants[3]
    )
    partner_client = await create_client(participants[3])

    await partner_client.post(f"/matches/{match.id}/block")

    assert list_partner_names(await fetch_schedule(participants[0])) == [None, "Dev", "Sam"]


async def test_starting_a_round_notifies_the_attendee_socket(
    rotation_client, participants, factory, connect_socket, fetch_schedule
):
    socket = await connect_socket(await factory.create_token(user=participants[0]))
    await rotation_client.plan_rounds()
    await socket.wait_for_event("schedule")

    await rotation_client.start_round(1)

    await socket.wait_for_event("schedule")
    assert (await fetch_schedule(participants[0]))["currentRoundNumber"] == 1
