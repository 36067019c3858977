from datetime import timedelta

import pytest

from tests.support.notifications import list_notification_kinds
from tests.support.payments import fetch_booking, fetch_seats_left, hold_seat, list_rows
from wellmet.bookings.cancellation import refund_booking
from wellmet.bookings.errors import NotRefundableError
from wellmet.payments.models import Payment, Refund


@pytest.fixture
async def ticket(client, event, factory):
    return await factory.create_paid_booking(event=event, user=client.user)


async def test_cancelling_exactly_48_hours_before_the_start_queues_a_refund(
    client, event, ticket, clock
):
    clock.set_time(event.starts_at - timedelta(hours=48))

    booking = (await client.post(f"/bookings/{ticket.id}/cancel")).json()

    assert (booking["status"], booking["refundStatus"]) == ("cancelled", "pending")


@pytest.mark.parametrize("time_left", [timedelta(hours=30), timedelta(hours=48, seconds=-1)])
async def test_cancelling_inside_48_hours_is_refused(client, event, ticket, clock, time_left):
    clock.set_time(event.starts_at - time_left)

    response = await client.post(f"/bookings/{ticket.id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "cancellation_closed")
    assert (await fetch_booking(client, ticket.id))["status"] == "paid"


async def test_cancelling_frees_the_seat_without_calling_the_processor(
    client, event, ticket, processor
):
    await client.post(f"/bookings/{ticket.id}/cancel")

    assert await fetch_seats_left(client, event) == 1
    assert processor.request_count == 0


async def test_cancelling_notifies_the_user(client, ticket, database):
    await client.post(f"/bookings/{ticket.id}/cancel")

    assert await list_notification_kinds(database, client.user) == ["ticket_refunded"]


async def test_user_can_book_again_after_cancelling(client, event, ticket):
    await client.post(f"/bookings/{ticket.id}/cancel")

    assert (await hold_seat(client, event))["code"] != ticket.code


async def test_cancelled_free_ticket_has_no_refund(client, factory):
    ticket = await hold_seat(client, await factory.create_event(price_pence=0))

    booking = (await client.post(f"/bookings/{ticket['id']}/cancel")).json()

    assert (booking["status"], booking["refundStatus"]) == ("cancelled", None)


async def test_21st_cancellation_in_an_hour_is_refused(client, factory):
    event = await factory.create_event(price_pence=0)
    status_codes = []

    for _ in range(21):
        ticket = await factory.create_paid_booking(event=event, user=client.user)
        status_codes.append((await client.post(f"/bookings/{ticket.id}/cancel")).status_code)

    assert status_codes == [200] * 20 + [429]


async def test_staff_can_refund_a_checked_in_ticket_after_the_event(event, factory, database):
    ticket = await factory.create_checked_in_booking(event=event)

    async with database.begin_transaction() as session:
        booking = await refund_booking(session, booking_id=ticket.id, now=event.ends_at)

    assert (booking.status, booking.cancellation_reason) == ("cancelled", "staff")
    assert len(await list_rows(database, Refund)) == 1


async def test_staff_cannot_refund_a_booking_twice(event, factory, database):
    booking = await factory.create_cancelled_booking(event=event)

    with pytest.raises(NotRefundableError):
        async with database.begin_transaction() as session:
            await refund_booking(session, booking_id=booking.id, now=factory.now)


async def test_staff_cannot_refund_a_disputed_charge(event, factory, database):
    ticket = await factory.create_checked_in_booking(event=event)
    [payment] = await list_rows(database, Payment)
    await factory.update_row(payment, outcome="disputed")

    with pytest.raises(NotRefundableError):
        async with database.begin_transaction() as session:
            await refund_booking(session, booking_id=ticket.id, now=factory.now)
