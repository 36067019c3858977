"""Requests that start while a conflicting transaction is uncommitted."""

import pytest
from sqlalchemy import update

from tests.support.locks import run_behind_update, start_blocked_task
from tests.support.notifications import list_notifications
from tests.support.payments import (
    hold_seat,
    list_rows,
    start_purchase,
)
from wellmet.bookings.event_changes import lock_event_and_holds
from wellmet.bookings.models import Booking
from wellmet.events.models import Event, EventStatus
from wellmet.payments.models import Payment
from wellmet.users.models import User


async def test_user_does_not_join_the_waitlist_behind_a_seat_that_is_being_freed(
    client, event, factory, database
):
    await factory.create_held_booking(event=event)

    response = await run_behind_update(
        database,
        update(Booking).values(status="cancelled"),
        client.put(f"/events/{event.id}/waitlist"),
    )

    assert response.json().get("code") == "seats_available"


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [({"status": EventStatus.CANCELLED}, "event_cancelled"), ({"age_min": 30}, "outside_age_band")],
)
async def test_hold_behind_an_event_edit_follows_the_new_rules(
    client, event, database, columns, expected_code
):
    response = await run_behind_update(
        database, update(Event).values(columns), client.post(f"/events/{event.id}/bookings")
    )

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_hold_behind_a_price_change_has_the_new_price(client, event, database):
    booking = await run_behind_update(
        database, update(Event).values(price_pence=3000), hold_seat(client, event)
    )

    assert booking["amountPence"] == 3000


async def test_free_ticket_is_not_issued_behind_a_suspension(client, factory, database):
    event = await factory.create_event(price_pence=0)

    response = await run_behind_update(
        database,
        update(User).values(suspended_at=factory.now),
        client.post(f"/events/{event.id}/bookings"),
    )

    assert response.status_code == 401
    assert await list_rows(database, Booking) == []


async def test_late_charge_behind_a_deletion_is_refunded(
    client, event, factory, callbacks, database
):
    purchase = await start_purchase(client, event)
    await client.post(f"/bookings/{purchase.booking_id}/cancel")

    await run_behind_update(
        database, update(User).values(deleted_at=factory.now), callbacks.complete_purchase(purchase)
    )

    assert [payment.outcome for payment in await list_rows(database, Payment)] == ["refund"]


async def test_closing_the_sheet_behind_a_confirmation_keeps_the_ticket(client, event, database):
    hold = await hold_seat(client, event)

    response = await run_behind_update(
        database,
        update(Booking).values(status="paid"),
        client.post(f"/bookings/{hold['id']}/release-hold"),
    )

    assert response.json()["status"] == "paid"


async def test_confirmation_behind_an_event_edit_announces_the_edited_event(
    client, event, callbacks, database
):
    purchase = await start_purchase(client, event)

    async with database.begin_transaction() as session:
        locked_event = await lock_event_and_holds(session, event.id)
        task = await start_blocked_task(database, callbacks.complete_purchase(purchase))
        locked_event.venue_name = "The Corn Exchange"
    await task

    [notification] = await list_notifications(database, client.user)
    assert notification.payload["venueName"] == "The Corn Exchange"
