import pytest

from wellmet.bookings.models import BookingStatus
from wellmet.events.models import EventStatus


async def test_publishing_twice_keeps_the_first_time(staff_client, factory):
    event = await factory.create_event()

    response = await staff_client.post(f"/staff/events/{event.id}/publish")

    assert response.status_code == 200
    assert (await factory.reload_row(event)).published_at == event.published_at


async def test_draft_whose_start_has_passed_cannot_be_published(staff_client, factory, clock):
    event = await factory.create_event(status=EventStatus.DRAFT, starts_at=clock.get_time())

    response = await staff_client.post(f"/staff/events/{event.id}/publish")

    assert response.json()["fields"] == {"startsAt": "start_in_past"}


@pytest.mark.parametrize("status", [EventStatus.CANCELLED, EventStatus.COMPLETED])
@pytest.mark.parametrize("action", ["publish", "unpublish"])
async def test_final_status_cannot_change(staff_client, factory, status, action):
    event = await factory.create_event(status=status)

    response = await staff_client.post(f"/staff/events/{event.id}/{action}")

    assert (response.status_code, response.json()["code"]) == (409, "event_not_editable")


async def test_unpublished_event_is_hidden_from_attendees(staff_client, client, factory):
    event = await factory.create_event()

    await staff_client.post(f"/staff/events/{event.id}/unpublish")

    assert (await client.get(f"/events/{event.id}")).status_code == 404


@pytest.mark.parametrize(
    "method_name",
    [
        "create_held_booking",
        "create_paid_booking",
        "create_cancelled_booking",
        "create_waitlist_entry",
    ],
)
async def test_event_with_bookings_cannot_return_to_draft(staff_client, factory, method_name):
    event = await factory.create_event()
    await getattr(factory, method_name)(event=event)

    response = await staff_client.post(f"/staff/events/{event.id}/unpublish")

    assert (response.status_code, response.json()["code"]) == (409, "event_has_bookings")


async def test_ended_hold_does_not_prevent_a_return_to_draft(staff_client, factory):
    event = await factory.create_event()
    await factory.create_held_booking(event=event, status=BookingStatus.CANCELLED)

    response = await staff_client.post(f"/staff/events/{event.id}/unpublish")

    assert response.json()["status"] == "draft"
