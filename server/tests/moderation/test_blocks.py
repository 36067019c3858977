import asyncio

from tests.support.moderation import fetch_items, fetch_json, report_attendee
from tests.support.notifications import list_notifications


async def test_block_hides_the_match_from_both_users(client, other_client, match):
    response = await client.post(f"/matches/{match.id}/block")

    assert response.status_code == 204
    assert await fetch_items(client, "/matches") == []
    assert await fetch_items(other_client, "/matches") == []


async def test_block_also_hides_the_pairs_matches_from_other_events(
    client, other_client, match, factory
):
    await factory.create_match(user=client.user, other_user=other_client.user)

    await client.post(f"/matches/{match.id}/block")

    assert await fetch_items(other_client, "/matches") == []


async def test_block_leaves_matches_with_other_people(client, match, factory):
    other_match = await factory.create_match(user=client.user)

    await client.post(f"/matches/{match.id}/block")

    assert [item["id"] for item in await fetch_items(client, "/matches")] == [str(other_match.id)]


async def test_block_stops_the_other_users_messages(client, other_client, match, connect_socket):
    socket = await connect_socket(other_client.token)

    await client.post(f"/matches/{match.id}/block")

    assert await socket.wait_for_event("blocked") == {"matchId": str(match.id)}
    ack = await socket.call("message", {"matchId": str(match.id), "text": "Hello?"})
    assert ack["code"] == "chat_blocked"


async def test_block_does_not_notify_the_other_user(client, other_client, match, database):
    await client.post(f"/matches/{match.id}/block")

    assert await list_notifications(database, other_client.user) == []


async def test_repeated_and_mutual_blocks_all_succeed(client, other_client, match):
    callers = [client, other_client, client, other_client]

    responses = await asyncio.gather(
        *(caller.post(f"/matches/{match.id}/block") for caller in callers)
    )

    assert [response.status_code for response in responses] == [204] * 4


async def test_another_users_match_cannot_be_blocked(staff_client, match):
    response = await staff_client.post(f"/matches/{match.id}/block")

    assert response.status_code == 404


async def test_blocked_pair_is_left_out_of_both_grids_at_a_later_event(
    client, other_client, match, clock, create_shared_event
):
    await client.post(f"/matches/{match.id}/block")
    clock.advance_time(days=30)

    event = await create_shared_event()

    assert await fetch_items(client, f"/events/{event.id}/candidates") == []
    assert await fetch_items(other_client, f"/events/{event.id}/candidates") == []


async def test_block_never_refuses_a_booking(client, other_client, match, factory):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=client.user)
    await client.post(f"/matches/{match.id}/block")

    response = await other_client.post(f"/events/{event.id}/bookings")

    assert response.json()["status"] == "held"


async def test_block_during_picks_leaves_the_other_users_grid_unchanged(
    client, other_client, create_shared_event
):
    event = await create_shared_event()
    expected_grid = await fetch_json(other_client, f"/events/{event.id}/candidates")

    await report_attendee(client, other_client.user, event)

    assert await fetch_json(other_client, f"/events/{event.id}/candidates") == expected_grid
    assert await fetch_items(client, f"/events/{event.id}/candidates") == []


async def test_pick_of_a_blocker_is_accepted_and_makes_no_match(
    client, other_client, staff_client, factory, create_shared_event
):
    event = await create_shared_event()
    await factory.create_pick(event=event, from_user=client.user, to_user=other_client.user)
    await report_attendee(client, other_client.user, event)

    response = await other_client.put(
        f"/events/{event.id}/picks", json={"userIds": [str(client.user.id)]}
    )
    (await staff_client.post(f"/staff/events/{event.id}/close-round")).raise_for_status()

    assert response.status_code == 200
    assert await fetch_items(other_client, "/matches") == []
