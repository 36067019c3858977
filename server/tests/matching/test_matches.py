from datetime import timedelta

import pytest

from tests.support.matching import list_matches, set_read_position
from wellmet.matching.jobs import expire_chats
from wellmet.matching.matches import block_pair_matches, block_user_matches
from wellmet.matching.models import MatchState


@pytest.fixture
async def other_user(factory):
    return await factory.create_attendee(first_name="Tom", bio="Keen cook.")


@pytest.fixture
async def match(client, other_user, factory):
    return await factory.create_match(user=client.user, other_user=other_user)


async def test_match_shows_only_the_other_users_name_bio_and_photos(client, match):
    profile = (await client.get(f"/matches/{match.id}")).json()["otherUser"]

    assert set(profile) == {"id", "firstName", "bio", "photoUrls", "thumbnailUrl"}
    assert (profile["firstName"], profile["bio"]) == ("Tom", "Keen cook.")
    assert (await client.get(profile["photoUrls"][0])).status_code == 200


async def test_another_user_cannot_read_a_match(staff_client, match):
    assert (await staff_client.get(f"/matches/{match.id}")).status_code == 404


async def test_matches_are_paged_newest_first(client, factory):
    matches = [
        await factory.create_match(user=client.user, created_at=factory.now - timedelta(days=days))
        for days in range(3)
    ]

    first_page = (await client.get("/matches", params={"limit": 2})).json()
    last_page = (await client.get("/matches", params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == [str(match.id) for match in matches]


async def test_match_is_expired_by_the_clock_before_the_job_runs(client, match, clock):
    clock.set_time(match.chat_expires_at)

    assert [item["state"] for item in await list_matches(client)] == ["expired"]


async def test_match_is_new_until_its_chat_is_opened(client, match):
    [unopened_match] = await list_matches(client)

    await set_read_position(client, match, 0)

    [opened_match] = await list_matches(client)
    assert (unopened_match["isNew"], opened_match["isNew"]) == (True, False)


async def test_match_previews_its_last_message(client, other_user, factory, match):
    await factory.create_message(match=match, sender=client.user, text="First")
    await factory.create_message(match=match, sender=other_user, text="Second")

    [listed_match] = await list_matches(client)

    assert listed_match["lastMessage"]["text"] == "Second"


async def test_unread_count_leaves_out_read_and_own_messages(client, other_user, factory, match):
    for sender in (other_user, other_user, client.user, other_user):
        await factory.create_message(match=match, sender=sender)
    await set_read_position(client, match, 1)

    assert [item["unreadCount"] for item in await list_matches(client)] == [2]


async def test_badge_counts_open_chats_that_are_new_or_unread(client, other_user, factory):
    _new_match, read_match, unread_match = [
        await factory.create_match(user=client.user, other_user=other_user) for _ in range(3)
    ]
    await factory.create_match(user=client.user, created_at=factory.now - timedelta(days=7))
    await set_read_position(client, read_match, 0)
    await set_read_position(client, unread_match, 0)
    await factory.create_message(match=unread_match, sender=other_user)

    assert (await client.get("/matches/unread-count")).json() == {"count": 2}


async def test_block_hides_every_match_of_the_pair_from_both(
    client, create_client, other_user, factory, database, match
):
    await factory.create_match(user=client.user, other_user=other_user, state=MatchState.EXPIRED)
    unrelated_match = await factory.create_match(user=client.user)

    async with database.begin_transaction() as session:
        await block_pair_matches(session, user_id=client.user.id, other_user_id=other_user.id)

    assert [item["id"] for item in await list_matches(client)] == [str(unrelated_match.id)]
    assert await list_matches(await create_client(other_user)) == []


async def test_blocking_a_users_matches_hides_them_from_the_others(
    client, other_user, database, match
):
    async with database.begin_transaction() as session:
        await block_user_matches(session, user_id=other_user.id)

    assert (await client.get(f"/matches/{match.id}")).status_code == 404


async def test_expiry_job_leaves_a_blocked_match_blocked(client, factory, context, clock):
    match = await factory.create_match(user=client.user, state=MatchState.BLOCKED)
    clock.set_time(match.chat_expires_at)

    await expire_chats(context)

    assert (await factory.reload_row(match)).state is MatchState.BLOCKED
