import asyncio

from sqlalchemy import select

from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.payments import list_rows, run_payment_jobs
from wellmet.audit.models import AuditEntry
from wellmet.bookings.models import WaitlistEntry
from wellmet.events.models import EventStatus
from wellmet.payments.models import Payment, Refund

SELECT_REFUNDED_BOOKING_IDS = select(Payment.booking_id).join(Refund)


async def cancel_event(staff_client, event):
    return await staff_client.post(f"/staff/events/{event.id}/cancel")


async def test_preview_totals_the_amounts_that_ticket_holders_paid(staff_client, factory):
    event = await factory.create_event(price_pence=2200)
    await factory.create_paid_booking(event=event, amount_pence=1500)
    await factory.create_checked_in_booking(event=event)
    await factory.create_held_booking(event=event)
    await factory.create_cancelled_booking(event=event)

    response = await staff_client.get(f"/staff/events/{event.id}/cancellation-preview")

    assert response.json() == {"refundCount": 2, "refundPence": 3700, "currency": "GBP"}


async def test_paid_and_checked_in_bookings_are_refunded(staff_client, factory, database):
    event = await factory.create_event()
    paid_booking = await factory.create_paid_booking(event=event)
    checked_in_booking = await factory.create_checked_in_booking(event=event)
    await factory.create_paid_booking(event=await factory.create_event())

    await cancel_event(staff_client, event)

    rows = await database.fetch_rows(SELECT_REFUNDED_BOOKING_IDS)
    assert {row.booking_id for row in rows} == {paid_booking.id, checked_in_booking.id}


async def test_holds_and_the_waitlist_end(staff_client, factory, database):
    event = await factory.create_event(capacity=1)
    hold = await factory.create_held_booking(event=event)
    await factory.create_waitlist_entry(event=event)

    await cancel_event(staff_client, event)

    assert (await factory.reload_row(hold)).status == "cancelled"
    assert (await factory.reload_row(event)).active_booking_count == 0
    assert await database.fetch_rows(select(WaitlistEntry.id)) == []


async def test_ticket_holder_is_told_the_refund_amount(staff_client, client, factory, database):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=client.user, amount_pence=1500)

    await cancel_event(staff_client, event)

    [notification] = await list_notifications(database, client.user)
    assert (notification.kind, notification.payload["refundPence"]) == ("event_cancelled", 1500)


async def test_holder_of_a_disputed_ticket_is_promised_no_refund(
    staff_client, client, factory, database
):
    event = await factory.create_event()
    await factory.create_checked_in_booking(event=event, user=client.user)
    [payment] = await list_rows(database, Payment)
    await factory.update_row(payment, outcome="disputed")

    await cancel_event(staff_client, event)

    [notification] = await list_notifications(database, client.user)
    assert notification.payload["refundPence"] == 0


async def test_waiting_user_is_notified(staff_client, client, factory, database):
    event = await factory.create_event()
    await factory.create_waitlist_entry(event=event, user=client.user)

    await cancel_event(staff_client, event)

    assert await list_notification_kinds(database, client.user) == ["event_cancelled"]


async def test_parallel_cancellations_make_one_refund(staff_client, factory, database):
    event = await factory.create_event()
    booking = await factory.create_paid_booking(event=event)

    responses = await asyncio.gather(*(cancel_event(staff_client, event) for _ in range(2)))

    assert [response.json()["status"] for response in responses] == ["cancelled", "cancelled"]
    assert await database.fetch_rows(SELECT_REFUNDED_BOOKING_IDS) == [(booking.id,)]


async def test_cancellation_makes_no_processor_request(staff_client, factory, payment_gateway):
    event = await factory.create_event(capacity=400)
    await factory.create_paid_bookings(event=event, count=400)

    response = await cancel_event(staff_client, event)

    assert (response.status_code, payment_gateway.processor.request_count) == (200, 0)


async def test_queued_refunds_are_paid_by_the_job(staff_client, factory, context):
    event = await factory.create_event()
    booking = await factory.create_paid_booking(event=event)

    await cancel_event(staff_client, event)
    await run_payment_jobs(context)

    assert (await factory.reload_row(booking)).status == "refunded"


async def test_cancellation_is_audited_with_its_total(staff_client, factory, database):
    event = await factory.create_event(price_pence=2200)
    await factory.create_paid_bookings(event=event, count=3)

    await cancel_event(staff_client, event)

    statement = select(AuditEntry.action, AuditEntry.actor_id, AuditEntry.amount_pence)
    assert await database.fetch_rows(statement) == [("event_cancelled", staff_client.user.id, 6600)]


async def test_completed_event_cannot_be_cancelled(staff_client, factory):
    event = await factory.create_event(status=EventStatus.COMPLETED)

    response = await cancel_event(staff_client, event)

    assert (response.status_code, response.json()["code"]) == (409, "event_not_editable")
