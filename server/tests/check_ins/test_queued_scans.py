import asyncio

from dev.jobs import run_all_jobs
from tests.support.notifications import list_notification_kinds
from wellmet.bookings.models import BookingStatus


async def test_scan_sent_on_the_next_day_keeps_its_scan_time(booking, clock, scan_ticket):
    clock.advance_time(hours=22)

    response = await scan_ticket(booking, scannedAt="2027-02-01T19:05:00Z")

    assert response.json()["checkedInAt"] == "2027-02-01T19:05:00Z"


async def test_scan_sent_after_picks_open_still_notifies_the_attendee(
    factory, event, clock, context, scan_ticket
):
    user = await factory.create_attendee()
    booking = await factory.create_paid_booking(event=event, user=user)
    clock.set_time(event.ends_at)
    await run_all_jobs(context)

    await scan_ticket(booking, scannedAt="2027-02-01T19:05:00Z")
    await run_all_jobs(context)

    assert await list_notification_kinds(context.database, user) == ["picks_open"]


async def test_scan_made_before_the_event_day_is_refused(booking, scan_ticket):
    response = await scan_ticket(booking, scannedAt="2027-01-31T19:05:00Z")

    assert response.json()["code"] == "wrong_day"


async def test_future_scan_time_is_replaced_by_the_server_time(booking, scan_ticket):
    response = await scan_ticket(booking, scannedAt="2027-02-05T19:05:00Z")

    assert response.json()["checkedInAt"] == "2027-02-01T12:00:00Z"


async def test_retry_with_the_same_key_returns_the_first_result(booking, clock, scan_ticket):
    first_response = await scan_ticket(booking, idempotencyKey="scan-1")
    clock.advance_time(minutes=5)

    retry_response = await scan_ticket(booking, idempotencyKey="scan-1")

    assert retry_response.status_code == 200
    assert retry_response.json() == first_response.json()


async def test_parallel_retries_all_succeed(booking, scan_ticket):
    responses = await asyncio.gather(
        *(scan_ticket(booking, idempotencyKey="scan-1") for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}


async def test_scan_from_a_second_phone_is_refused(booking, scan_ticket):
    await scan_ticket(booking, idempotencyKey="phone-1")

    response = await scan_ticket(booking, idempotencyKey="phone-2")

    assert response.json()["code"] == "already_checked_in"


async def test_retry_after_a_refund_is_refused(factory, event, scan_ticket):
    booking = await factory.create_checked_in_booking(
        event=event, status=BookingStatus.REFUNDED, check_in_key="scan-1"
    )

    response = await scan_ticket(booking, idempotencyKey="scan-1")

    assert response.json()["code"] == "ticket_refunded"
