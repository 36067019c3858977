import pytest


@pytest.fixture
async def attendee(factory):
    return await factory.create_attendee()


@pytest.fixture
async def socket(factory, connect_socket, attendee):
    return await connect_socket(await factory.create_token(user=attendee))


async def test_scan_is_emitted_to_the_attendee(factory, event, attendee, socket, scan_ticket):
    booking = await factory.create_paid_booking(event=event, user=attendee)

    await scan_ticket(booking)

    assert await socket.wait_for_event("check_in") == {}


async def test_undo_is_emitted_to_the_attendee(factory, event, attendee, socket, staff_client):
    booking = await factory.create_checked_in_booking(event=event, user=attendee)

    await staff_client.delete(f"/staff/events/{event.id}/check-ins/{booking.id}")

    assert await socket.wait_for_event("check_in") == {}
