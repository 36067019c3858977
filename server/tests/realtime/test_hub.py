import pytest
import socketio
from sqlalchemy import text

from tests.support.live_server import RecordingSocket, wait_until
from wellmet.auth.jobs import purge_expired_credentials


@pytest.mark.parametrize("auth", [None, "token", {"token": 1}, {"token": "malformed"}])
async def test_handshake_without_a_valid_token_is_refused(server_url, auth):
    socket = RecordingSocket()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, auth=auth, transports=["websocket"], wait_timeout=10)

    assert (await socket.wait_for_event("connect_error"))["data"]["code"] == "unauthenticated"


async def test_unknown_event_gets_an_error_ack(client, connect_socket):
    socket = await connect_socket(client.token)

    ack = await socket.call("unknown", {})

    assert (ack["ok"], ack["code"]) == (False, "not_found")


async def test_sign_out_disconnects_only_that_sessions_socket(client, factory, connect_socket):
    socket = await connect_socket(client.token)
    other_socket = await connect_socket(await factory.create_token(user=client.user))

    await client.post("/auth/sign-out")

    await wait_until(lambda: not socket.connected)
    assert other_socket.connected


async def test_purge_disconnects_the_socket_of_an_expired_session(client, connect_socket, context):
    socket = await connect_socket(client.token)
    context.clock.advance_time(days=90)

    await purge_expired_credentials(context)

    await wait_until(lambda: not socket.connected)


async def test_sockets_must_reconnect_after_a_broadcast_gap(client, connect_socket, database):
    socket = await connect_socket(client.token)

    await database.fetch_rows(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )

    await wait_until(lambda: not socket.connected)
    assert (await connect_socket(client.token)).connected
