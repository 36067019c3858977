from datetime import UTC, datetime

from wellmet.events.models import EventStatus
from wellmet.users.models import Gender

MARCH_START = datetime(2027, 3, 18, 19, 30, tzinfo=UTC)


async def duplicate_event(staff_client, event, date):
    response = await staff_client.post(f"/staff/events/{event.id}/duplicate", json={"date": date})
    return response.json()


async def test_march_event_keeps_its_local_start_time_in_april(staff_client, factory):
    event = await factory.create_event(starts_at=MARCH_START)

    draft = await duplicate_event(staff_client, event, "2027-04-15")

    assert draft["startsAt"] == "2027-04-15T18:30:00Z"


async def test_sale_times_move_by_the_same_number_of_local_days(staff_client, factory):
    event = await factory.create_event(
        starts_at=MARCH_START,
        early_access_from=datetime(2027, 2, 25, 10, tzinfo=UTC),
        public_sale_from=datetime(2027, 3, 4, 10, tzinfo=UTC),
    )

    draft = await duplicate_event(staff_client, event, "2027-04-15")

    assert draft["earlyAccessFrom"] == "2027-03-25T10:00:00Z"
    assert draft["publicSaleFrom"] == "2027-04-01T09:00:00Z"


async def test_duration_is_kept_on_the_night_of_a_clock_change(staff_client, factory):
    event = await factory.create_event(starts_at=datetime(2027, 3, 20, 23, tzinfo=UTC))

    draft = await duplicate_event(staff_client, event, "2027-03-27")

    assert (draft["startsAt"], draft["endsAt"]) == ("2027-03-27T23:00:00Z", "2027-03-28T02:00:00Z")


async def test_date_is_read_in_the_time_zone_of_the_event(staff_client, factory):
    event = await factory.create_event(
        starts_at=datetime(2027, 2, 11, 0, 30, tzinfo=UTC), time_zone="America/New_York"
    )

    draft = await duplicate_event(staff_client, event, "2027-02-17")

    assert draft["startsAt"] == "2027-02-18T00:30:00Z"


async def test_copy_has_the_same_seats_and_no_bookings(staff_client, factory):
    event = await factory.create_event(capacity=20, seat_quotas={Gender.WOMAN: 10})
    await factory.create_paid_booking(event=event)

    draft = await duplicate_event(staff_client, event, "2027-04-15")

    dashboard = (await staff_client.get(f"/staff/events/{draft['id']}")).json()
    assert (dashboard["capacity"], dashboard["seatQuotas"]) == (20, {"woman": 10})
    assert dashboard["soldCount"] == 0


async def test_copy_of_a_cancelled_event_is_a_draft(staff_client, factory):
    event = await factory.create_event(status=EventStatus.CANCELLED)

    assert (await duplicate_event(staff_client, event, "2027-04-15"))["status"] == "draft"


async def test_past_date_is_rejected(staff_client, factory):
    error = await duplicate_event(staff_client, await factory.create_event(), "2027-01-31")

    assert error["fields"] == {"date": "start_in_past"}
