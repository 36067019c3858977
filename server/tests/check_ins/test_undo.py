from datetime import timedelta

from wellmet.bookings.models import BookingStatus
from wellmet.events.models import EventStatus


def get_undo_path(event, booking):
    return f"/staff/events/{event.id}/check-ins/{booking.id}"


async def test_undo_returns_the_booking_to_paid(factory, event, staff_client, reload_booking):
    booking = await factory.create_checked_in_booking(event=event)

    response = await staff_client.delete(get_undo_path(event, booking))

    assert response.json()["checkedInAt"] is None
    assert (await reload_booking(booking)).status == BookingStatus.PAID


async def test_undo_clears_the_copied_preferences(factory, event, staff_client, reload_booking):
    booking = await factory.create_checked_in_booking(event=event)

    await staff_client.delete(get_undo_path(event, booking))

    stored_booking = await reload_booking(booking)
    assert (stored_booking.gender, stored_booking.interested_in) == (None, None)


async def test_undo_of_a_paid_booking_succeeds(event, booking, staff_client):
    response = await staff_client.delete(get_undo_path(event, booking))

    assert response.status_code == 200


async def test_new_scan_after_undo_keeps_the_badge(event, booking, staff_client, scan_ticket):
    await scan_ticket(booking, idempotencyKey="scan-1")
    await staff_client.delete(get_undo_path(event, booking))

    response = await scan_ticket(booking, idempotencyKey="scan-2")

    assert response.json()["badgeNumber"] == 1


async def test_late_retry_does_not_reverse_an_undo(event, booking, staff_client, scan_ticket):
    await scan_ticket(booking, idempotencyKey="scan-1")
    await staff_client.delete(get_undo_path(event, booking))

    response = await scan_ticket(booking, idempotencyKey="scan-1")

    assert response.json()["checkedInAt"] is None


async def test_undo_does_not_restore_a_refunded_ticket(factory, event, staff_client):
    booking = await factory.create_checked_in_booking(event=event, status=BookingStatus.REFUNDED)

    response = await staff_client.delete(get_undo_path(event, booking))

    assert response.status_code == 404


async def test_undo_of_another_events_booking_is_not_found(factory, event, staff_client):
    booking = await factory.create_checked_in_booking(event=await factory.create_event())

    response = await staff_client.delete(get_undo_path(event, booking))

    assert response.status_code == 404


async def test_undo_is_refused_after_the_event_day(factory, event, clock, staff_client):
    booking = await factory.create_checked_in_booking(event=event)
    clock.advance_time(hours=12)

    response = await staff_client.delete(get_undo_path(event, booking))

    assert response.json()["code"] == "wrong_day"


async def test_undo_is_refused_after_the_matching_round_closes(factory, staff_client):
    starts_at = factory.now - timedelta(hours=4)
    event = await factory.create_event(starts_at=starts_at, status=EventStatus.COMPLETED)
    booking = await factory.create_checked_in_booking(event=event)

    response = await staff_client.delete(get_undo_path(event, booking))

    assert response.json()["code"] == "check_in_closed"
