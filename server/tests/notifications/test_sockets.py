from datetime import timedelta

import pytest

from wellmet.notifications.push_sender import SocketPushSender


@pytest.fixture
def push_sender(database):
    return SocketPushSender(database)


async def test_socket_receives_the_inbox_entry(
    run_jobs, connect_socket, client, factory, result_payload
):
    socket = await connect_socket(client.token)

    await factory.record_notification(user=client.user, payload=result_payload)
    await run_jobs()

    [expected_entry] = (await client.get("/notifications")).json()["items"]
    assert await socket.wait_for_event("notification") == expected_entry


async def test_socket_receives_no_notification_of_another_user(
    run_jobs, connect_socket, client, factory, result_payload, message_payload
):
    socket = await connect_socket(client.token)

    await factory.record_notification(user=await factory.create_attendee(), payload=result_payload)
    await run_jobs()
    await factory.record_notification(user=client.user, payload=message_payload)
    await run_jobs()

    first_notification = await socket.wait_for_event("notification")
    assert first_notification["kind"] == "new_message"


async def test_release_notice_reaches_a_connected_user(run_jobs, connect_socket, client, factory):
    socket = await connect_socket(client.token)

    event = await factory.create_event(published_at=factory.now)
    await run_jobs()

    notification = await socket.wait_for_event("notification")
    assert notification["key"] == f"new_event:{event.id}"


async def test_public_sale_does_not_emit_an_early_notice_again(
    run_jobs, connect_socket, factory, message_payload
):
    user = await factory.create_attendee(early_access=True)
    socket = await connect_socket(await factory.create_token(user=user))
    event = await factory.create_event(
        published_at=factory.now, public_sale_from=factory.now + timedelta(days=1)
    )
    await run_jobs()
    await socket.wait_for_event("notification")

    await run_jobs(at=event.public_sale_from)
    await factory.record_notification(user=user, payload=message_payload)
    await run_jobs()

    next_notification = await socket.wait_for_event("notification")
    assert next_notification["kind"] == "new_message"
