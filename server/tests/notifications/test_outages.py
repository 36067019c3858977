"""With both the PushSender and the mailer failing, the operations that notify still succeed."""

import pytest

from dev.jobs import run_all_jobs
from tests.support.notifications import list_notification_kinds


@pytest.fixture(autouse=True)
def delivery_outage(push_sender, mailer):
    push_sender.is_available = False
    mailer.is_available = False


async def test_ticket_is_issued(context, database, client, factory):
    event = await factory.create_event(price_pence=0)

    response = await client.post(f"/events/{event.id}/bookings")
    await run_all_jobs(context)

    assert response.json()["status"] == "paid"
    assert await list_notification_kinds(database, client.user) == ["ticket_confirmed"]


async def test_cancelled_event_is_refunded(context, database, staff_client, factory, event, user):
    booking = await factory.create_paid_booking(event=event, user=user)

    await staff_client.post(f"/staff/events/{event.id}/cancel")
    await run_all_jobs(context)

    assert (await factory.reload_row(booking)).status == "refunded"
    assert await list_notification_kinds(database, user) == ["event_cancelled"]


async def test_round_closes_with_its_match(context, staff_client, create_client, factory):
    event = await factory.create_ended_event()
    user = await factory.create_checked_in_attendee(event=event)
    other_user = await factory.create_checked_in_attendee(event=event)
    await factory.create_pick(event=event, from_user=user, to_user=other_user)
    await factory.create_pick(event=event, from_user=other_user, to_user=user)

    await staff_client.post(f"/staff/events/{event.id}/close-round")
    await run_all_jobs(context)

    response = await (await create_client(user)).get("/matches")
    assert len(response.json()["items"]) == 1
