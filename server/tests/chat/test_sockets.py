import pytest

from tests.support.live_server import serve_on_loopback
from tests.support.matching import send_message
from wellmet.app import create_app
from wellmet.chat.schemas import MAX_MESSAGE_LENGTH
from wellmet.matching.jobs import expire_chats
from wellmet.matching.matches import block_user_matches
from wellmet.matching.models import MatchState


@pytest.fixture
async def remote_socket(context, connect_socket, other_client):
    """other_client's socket on a second server that shares only the database."""
    async with serve_on_loopback(create_app(context.settings, context)) as url:
        socket = await connect_socket(other_client.token, url)
        yield socket
        await socket.disconnect()


async def join_chat(socket, match):
    return await socket.call("join", {"matchId": str(match.id)})


async def test_join_returns_the_last_sequence(socket, other_client, factory, match):
    await factory.create_message(match=match, sender=other_client.user)

    assert await join_chat(socket, match) == {"ok": True, "state": "open", "lastSequence": 1}


async def test_join_reports_an_expired_chat(socket, match, clock):
    clock.set_time(match.chat_expires_at)

    assert (await join_chat(socket, match))["state"] == "expired"


async def test_join_is_refused_for_a_blocked_match(socket, factory, match):
    await factory.update_row(match, state=MatchState.BLOCKED)

    assert (await join_chat(socket, match))["code"] == "chat_blocked"


async def test_another_user_cannot_join(connect_socket, staff_client, match):
    staff_socket = await connect_socket(staff_client.token)

    assert (await join_chat(staff_socket, match))["code"] == "not_found"


async def test_message_reaches_both_users(socket, other_socket, match):
    ack = await send_message(socket, match)

    assert await other_socket.wait_for_event("message") == ack["message"]
    assert await socket.wait_for_event("message") == ack["message"]


async def test_message_does_not_reach_the_senders_other_matches(
    socket, client, connect_socket, factory, match
):
    third_user = await factory.create_attendee()
    third_match = await factory.create_match(user=client.user, other_user=third_user)
    third_socket = await connect_socket(await factory.create_token(user=third_user))

    await send_message(socket, match, "For Tom")
    await send_message(socket, third_match, "For the third user")

    assert (await third_socket.wait_for_event("message"))["text"] == "For the third user"


async def test_messages_reach_a_second_server_in_order(socket, remote_socket, match):
    for _ in range(5):
        await send_message(socket, match)

    sequences = [(await remote_socket.wait_for_event("message"))["sequence"] for _ in range(5)]

    assert sequences == [1, 2, 3, 4, 5]


async def test_message_with_the_longest_encoding_is_delivered(socket, remote_socket, match):
    # JSON needs six bytes for a control character, more than for any other code point.
    ack = await send_message(
        socket, match, "\x01" * MAX_MESSAGE_LENGTH, clientMessageId="\x01" * 64
    )

    assert await remote_socket.wait_for_event("message") == ack["message"]


async def test_expiry_emits_closed_on_every_server(socket, remote_socket, context, match, clock):
    clock.set_time(match.chat_expires_at)

    await expire_chats(context)

    assert await socket.wait_for_event("closed") == {"matchId": str(match.id)}
    assert await remote_socket.wait_for_event("closed") == {"matchId": str(match.id)}


async def test_block_emits_blocked_on_every_server(socket, remote_socket, client, database, match):
    async with database.begin_transaction() as session:
        await block_user_matches(session, user_id=client.user.id)

    assert await socket.wait_for_event("blocked") == {"matchId": str(match.id)}
    assert await remote_socket.wait_for_event("blocked") == {"matchId": str(match.id)}
