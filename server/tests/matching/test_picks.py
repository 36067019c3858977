import asyncio
from datetime import timedelta

import pytest

from tests.support.matching import close_round, get_picks, set_opt_out, submit_picks
from wellmet.matching.picks import erase_user_picks


async def test_submitted_picks_are_stored(client, other_client, event):
    await submit_picks(client, event, other_client.user)

    assert (await get_picks(client, event))["userIds"] == [str(other_client.user.id)]


async def test_new_submission_replaces_the_last(client, other_client, factory, event):
    third_user = await factory.create_checked_in_attendee(event=event, first_name="Leo")
    await submit_picks(client, event, other_client.user)

    response = await submit_picks(client, event, third_user)

    assert response.json()["userIds"] == [str(third_user.id)]


async def test_submission_without_picks_is_valid(client, event):
    await submit_picks(client, event)

    assert (await get_picks(client, event))["submittedAt"] is not None


async def test_parallel_submissions_all_succeed(client, other_client, event):
    responses = await asyncio.gather(
        *(submit_picks(client, event, other_client.user) for _ in range(5))
    )

    assert [response.status_code for response in responses] == [200] * 5


async def test_attendee_cannot_pick_themselves(client, event):
    response = await submit_picks(client, event, client.user)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_pick")


async def test_pick_of_a_non_candidate_keeps_the_last_submission(
    client, other_client, factory, event
):
    await submit_picks(client, event, other_client.user)

    response = await submit_picks(client, event, await factory.create_attendee())

    assert response.json()["code"] == "invalid_pick"
    assert (await get_picks(client, event))["userIds"] == [str(other_client.user.id)]


async def test_user_who_was_not_checked_in_cannot_pick(client, create_client, factory, event):
    absent_client = await create_client(await factory.create_attendee())

    response = await submit_picks(absent_client, event, client.user)

    assert response.json()["code"] == "not_checked_in"


async def test_staff_cannot_read_picks(staff_client, event):
    assert (await get_picks(staff_client, event))["code"] == "not_checked_in"


@pytest.mark.parametrize(
    ("time_since_end", "expected_state", "expected_status"),
    [
        (timedelta(seconds=-1), "not_open", 409),
        (timedelta(), "open", 200),
        (timedelta(hours=24, seconds=-1), "open", 200),
        (timedelta(hours=24), "closed", 409),
    ],
)
async def test_picks_are_open_for_24_hours_from_the_end(
    client, event, clock, time_since_end, expected_state, expected_status
):
    clock.set_time(event.ends_at + time_since_end)

    assert (await get_picks(client, event))["state"] == expected_state
    assert (await submit_picks(client, event)).status_code == expected_status


@pytest.mark.parametrize("send_change", [submit_picks, set_opt_out])
async def test_changes_are_refused_after_staff_close(client, staff_client, event, send_change):
    await close_round(staff_client, event)

    response = await send_change(client, event)

    assert response.json()["code"] == "picks_closed"


async def test_closed_round_lists_no_picks(client, other_client, staff_client, event):
    await submit_picks(client, event, other_client.user)

    await close_round(staff_client, event)

    assert (await get_picks(client, event))["userIds"] == []


async def test_rejoining_restores_the_submission(client, other_client, event):
    expected_picks = (await submit_picks(client, event, other_client.user)).json()
    await set_opt_out(client, event)

    response = await set_opt_out(client, event, is_opted_out=False)

    assert response.json() == expected_picks


@pytest.mark.parametrize(
    "path", ["/events/{id}/picks", "/events/{id}/candidates", "/matches", "/matches/unread-count"]
)
async def test_being_picked_changes_no_response_while_picks_are_open(
    client, other_client, event, path
):
    await submit_picks(client, event, other_client.user)
    expected_body = (await client.get(path.format(id=event.id))).json()

    await submit_picks(other_client, event, client.user)

    assert (await client.get(path.format(id=event.id))).json() == expected_body


async def test_erasing_a_user_removes_picks_from_and_of_them(client, other_client, event, database):
    await submit_picks(client, event, other_client.user)
    await submit_picks(other_client, event, client.user)

    async with database.begin_transaction() as session:
        await erase_user_picks(session, user_id=client.user.id)

    assert (await get_picks(client, event))["userIds"] == []
    assert (await get_picks(other_client, event))["userIds"] == []
