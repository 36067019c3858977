import pytest

from tests.support.matching import list_matches, list_messages, set_read_position
from wellmet.matching.models import MatchState


@pytest.fixture(autouse=True)
async def messages(factory, other_client, match):
    return [await factory.create_message(match=match, sender=other_client.user) for _ in range(5)]


async def list_sequence_pages(client, match, **parameters):
    pages = []
    cursor = ""
    while cursor is not None:
        response = await client.get(
            f"/matches/{match.id}/messages", params={"limit": 2, "cursor": cursor, **parameters}
        )
        pages.append([message["sequence"] for message in response.json()["items"]])
        cursor = response.json()["nextCursor"]
    return pages


async def get_unread_count(client):
    [match] = await list_matches(client)
    return match["unreadCount"]


async def test_history_is_paged_newest_first(client, match):
    assert await list_sequence_pages(client, match) == [[5, 4], [3, 2], [1]]


async def test_history_after_a_sequence_is_paged_oldest_first(client, match):
    assert await list_sequence_pages(client, match, afterSequence=2) == [[3, 4], [5]]


async def test_expired_chat_stays_readable(client, match, clock):
    clock.set_time(match.chat_expires_at)

    assert len(await list_messages(client, match)) == 5


async def test_blocked_chat_cannot_be_read(client, factory, match):
    await factory.update_row(match, state=MatchState.BLOCKED)

    assert (await client.get(f"/matches/{match.id}/messages")).status_code == 404


async def test_another_attendee_cannot_read_a_chat(create_client, factory, match):
    third_client = await create_client(await factory.create_attendee())

    assert (await third_client.get(f"/matches/{match.id}/messages")).status_code == 404


async def test_staff_cannot_read_a_chat(staff_client, match):
    assert (await staff_client.get(f"/matches/{match.id}/messages")).status_code == 404


async def test_another_user_cannot_set_a_read_position(staff_client, match):
    assert (await set_read_position(staff_client, match, 1)).status_code == 404


async def test_read_position_never_moves_backwards(client, match):
    await set_read_position(client, match, 4)

    await set_read_position(client, match, 2)

    assert await get_unread_count(client) == 1


async def test_read_position_cannot_pass_the_last_message(client, other_client, factory, match):
    await set_read_position(client, match, 99)

    await factory.create_message(match=match, sender=other_client.user)

    assert await get_unread_count(client) == 1
