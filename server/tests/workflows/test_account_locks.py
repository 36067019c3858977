"""Deletion and suspension, against purchases that lock the same rows."""

import pytest

from tests.support.locks import start_blocked_task, wait_until_blocked_by
from tests.support.payments import hold_seat, list_rows, start_purchase
from wellmet.bookings.charges import settle_charge
from wellmet.bookings.models import Booking
from wellmet.bookings.service import lock_booking, lock_payment
from wellmet.events.service import lock_event
from wellmet.payments.models import Payment


@pytest.fixture(params=["deletion", "suspension"])
def deactivate_account(request, client, staff_client):
    if request.param == "deletion":
        return lambda: client.delete("/me")
    return lambda: staff_client.post(f"/staff/users/{client.user.id}/suspend")


async def test_hold_made_while_waiting_for_another_event_is_ended_without_a_deadlock(
    deactivate_account, client, factory, database
):
    booked_event, new_event = await factory.create_event(), await factory.create_event()
    await factory.create_paid_booking(event=booked_event, user=client.user)

    async with database.begin_transaction() as session:
        async with database.begin_transaction() as delaying_session:
            await lock_event(delaying_session, booked_event.id)
            task = await start_blocked_task(database, deactivate_account())
            hold = await hold_seat(client, new_event)
            await lock_event(session, new_event.id)
        await wait_until_blocked_by(database, session)
        await lock_booking(session, hold["id"])

    assert (await task).is_success
    assert await list_rows(database, Booking, Booking.is_active) == []


async def test_late_charge_that_races_the_deactivation_is_refunded(
    deactivate_account, client, factory, database, payment_gateway
):
    purchase = await start_purchase(client, await factory.create_event())
    await client.post(f"/bookings/{purchase.booking_id}/cancel")
    payment_gateway.processor.pay_session(purchase.payment_ref)
    checkout = await payment_gateway.fetch_checkout(purchase.payment_ref)
    [payment] = await list_rows(database, Payment)

    async with database.begin_transaction() as session:
        locked_payment = await lock_payment(session, payment)
        task = await start_blocked_task(database, deactivate_account())
        await settle_charge(session, locked_payment, checkout, now=factory.now)

    assert (await task).is_success
    assert (await factory.reload_row(payment)).outcome == "refund"
