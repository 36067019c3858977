import asyncio
from datetime import timedelta

import pytest

from tests.support.matching import list_messages, send_message, set_read_position
from tests.support.notifications import list_notifications
from wellmet.chat.messages import erase_user_messages
from wellmet.matching.matches import block_user_matches
from wellmet.matching.models import MatchState


async def test_acknowledged_message_is_stored(socket, other_client, match):
    ack = await send_message(socket, match, "<b>Tom & Jerry</b>")

    assert ack["message"]["text"] == "<b>Tom & Jerry</b>"
    assert await list_messages(other_client, match) == [ack["message"]]


async def test_length_limit_counts_code_points(socket, match):
    assert (await send_message(socket, match, "😀" * 1000))["ok"]


@pytest.mark.parametrize("text", ["", " \n ", "a" * 1001, "a\x00b", "\ud83d", None, 7])
async def test_invalid_text_is_refused(socket, match, text):
    assert (await send_message(socket, match, text))["code"] == "validation_failed"


async def test_parallel_retries_store_one_message(client, connect_socket, match):
    sockets = [await connect_socket(client.token) for _ in range(3)]

    acks = await asyncio.gather(
        *(send_message(socket, match, clientMessageId="draft-1") for socket in sockets)
    )

    [message] = await list_messages(client, match)
    assert [ack["message"] for ack in acks] == [message] * 3


async def test_client_message_id_is_scoped_to_its_sender(socket, other_socket, match):
    await send_message(socket, match, "First", clientMessageId="draft-1")

    ack = await send_message(other_socket, match, "Second", clientMessageId="draft-1")

    assert ack["message"]["text"] == "Second"


async def test_parallel_senders_get_gapless_sequences(socket, other_socket, match):
    acks = await asyncio.gather(
        *(send_message(sender, match) for sender in [socket, other_socket] * 10)
    )

    assert sorted(ack["message"]["sequence"] for ack in acks) == list(range(1, 21))


async def test_message_is_accepted_just_before_expiry(socket, match, clock):
    clock.set_time(match.chat_expires_at - timedelta(seconds=1))

    assert (await send_message(socket, match))["ok"]


async def test_message_is_refused_at_expiry(socket, client, match, clock):
    clock.set_time(match.chat_expires_at)

    ack = await send_message(socket, match)

    assert ack["code"] == "chat_closed"
    assert await list_messages(client, match) == []


async def test_retry_of_a_stored_message_is_acknowledged_after_expiry(socket, match, clock):
    expected_ack = await send_message(socket, match, clientMessageId="draft-1")
    clock.set_time(match.chat_expires_at)

    assert await send_message(socket, match, clientMessageId="draft-1") == expected_ack


async def test_message_to_a_blocked_match_is_refused(socket, factory, match):
    await factory.update_row(match, state=MatchState.BLOCKED)

    assert (await send_message(socket, match))["code"] == "chat_blocked"


async def test_another_user_cannot_send_to_a_match(connect_socket, staff_client, match):
    staff_socket = await connect_socket(staff_client.token)

    assert (await send_message(staff_socket, match))["code"] == "not_found"


async def test_user_is_limited_to_60_messages_a_minute(socket, match, clock):
    for _ in range(60):
        await send_message(socket, match)

    refused_ack = await send_message(socket, match)
    clock.advance_time(minutes=1)
    later_ack = await send_message(socket, match)

    assert refused_ack["code"] == "rate_limited"
    assert later_ack["message"]["sequence"] == 61


async def test_recipient_gets_one_notification_without_the_text(
    socket, other_client, database, match
):
    await send_message(socket, match, "Saturday?")
    await send_message(socket, match, "Saturday!")

    [notification] = await list_notifications(database, other_client.user, kind="new_message")
    assert notification.payload["senderFirstName"] == "Maya"
    assert "Saturday" not in str(notification.payload)


@pytest.mark.parametrize(("read_sequence", "expected_is_read"), [(1, False), (2, True)])
async def test_notification_is_read_once_every_message_is(
    socket, other_client, database, match, read_sequence, expected_is_read
):
    await send_message(socket, match)
    await send_message(socket, match)

    await set_read_position(other_client, match, read_sequence)

    [notification] = await list_notifications(database, other_client.user, kind="new_message")
    assert (notification.read_at is not None) == expected_is_read


async def test_block_removes_the_chats_notification(socket, other_client, database, match):
    await send_message(socket, match)

    async with database.begin_transaction() as session:
        await block_user_matches(session, user_id=other_client.user.id)

    assert await list_notifications(database, other_client.user, kind="new_message") == []


async def test_erasing_a_user_removes_only_their_messages(
    client, other_client, factory, database, match
):
    await factory.create_message(match=match, sender=client.user, text="Kept")
    await factory.create_message(match=match, sender=other_client.user, text="Erased")

    async with database.begin_transaction() as session:
        await erase_user_messages(session, user_id=other_client.user.id)

    assert [message["text"] for message in await list_messages(client, match)] == ["Kept"]
