from datetime import date, timedelta

import pytest

from dev.jobs import run_all_jobs
from tests.support.notifications import list_notification_kinds, list_notifications
from wellmet.events.models import EventStatus
from wellmet.photos.models import PhotoPurpose
from wellmet.users.models import Gender


async def patch_event(staff_client, event, **changes):
    return await staff_client.patch(f"/staff/events/{event.id}", json=changes)


async def create_waiting_user(factory, event, **profile):
    user = await factory.create_attendee(**profile)
    await factory.create_waitlist_entry(event=event, user=user)
    return user


async def test_omitted_fields_keep_their_values(staff_client, factory):
    event = await factory.create_event(capacity=18)

    edited = (await patch_event(staff_client, event, title="Nine Dates")).json()

    assert (edited["title"], edited["capacity"]) == ("Nine Dates", 18)


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"venueName": None}, {"venueName": "invalid"}),
        ({"status": "draft"}, {"status": "invalid"}),
        ({"startsAt": "2027-03-01T19:30:00Z"}, {"endsAt": "end_before_start"}),
        ({"startsAt": "2027-01-01T19:30:00Z"}, {"startsAt": "start_in_past"}),
        ({"capacity": 1}, {"capacity": "below_booked_seats"}),
        ({"seatQuotas": {"woman": 1}}, {"seatQuotas": "quota_below_booked_seats"}),
        ({"ageMin": 30}, {"ageMin": "excludes_younger_attendee"}),
        ({"ageMax": 28}, {"ageMax": "excludes_older_attendee"}),
        ({"pairingFormat": "everyone"}, {"pairingFormat": "pairing_format_locked"}),
    ],
)
async def test_refused_change_names_its_field(staff_client, factory, changes, expected_fields):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=await factory.create_attendee(age=29))
    await factory.create_held_booking(event=event)

    response = await patch_event(staff_client, event, **changes)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_limits_can_shrink_to_exactly_fit_the_bookings(staff_client, factory):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=await factory.create_attendee(age=29))

    response = await patch_event(
        staff_client, event, capacity=1, seatQuotas={"woman": 1}, ageMin=29, ageMax=29
    )

    assert response.status_code == 200


async def test_new_date_cannot_put_a_ticket_holder_over_the_age_band(staff_client, factory):
    event = await factory.create_event(age_max=35)
    user = await factory.create_attendee(birth_date=date(1991, 3, 1))
    await factory.create_paid_booking(event=event, user=user)

    response = await patch_event(
        staff_client, event, startsAt="2027-03-01T19:30:00Z", endsAt="2027-03-01T22:00:00Z"
    )

    assert response.json()["fields"] == {"ageMax": "excludes_older_attendee"}


async def test_ticket_holder_already_outside_the_band_does_not_block_edits(staff_client, factory):
    event = await factory.create_event(age_max=35)
    await factory.create_paid_booking(event=event, user=await factory.create_attendee(age=60))

    assert (await patch_event(staff_client, event, title="Nine Dates")).status_code == 200


async def test_day_cannot_change_after_a_check_in(staff_client, factory, clock):
    event = await factory.create_event(starts_at=clock.get_time() + timedelta(hours=1))
    await factory.create_checked_in_booking(event=event)

    response = await patch_event(
        staff_client, event, startsAt="2027-02-02T19:30:00Z", endsAt="2027-02-02T22:00:00Z"
    )

    assert response.json()["fields"] == {"startsAt": "start_day_locked"}


async def test_running_event_can_be_extended(staff_client, factory, clock):
    event = await factory.create_event(starts_at=clock.get_time() - timedelta(hours=1))

    response = await patch_event(staff_client, event, endsAt="2027-02-01T16:00:00Z")

    assert response.json()["endsAt"] == "2027-02-01T16:00:00Z"


async def test_end_cannot_move_once_picks_have_opened(staff_client, factory):
    event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=event)

    response = await patch_event(staff_client, event, endsAt="2027-02-01T16:00:00Z")

    assert response.json()["fields"] == {"endsAt": "end_locked"}


@pytest.mark.parametrize("status", [EventStatus.CANCELLED, EventStatus.COMPLETED])
async def test_event_with_a_final_status_cannot_be_edited(staff_client, factory, status):
    event = await factory.create_event(status=status)

    response = await patch_event(staff_client, event, title="Nine Dates")

    assert (response.status_code, response.json()["code"]) == (409, "event_not_editable")


async def test_price_change_affects_new_holds_only(staff_client, client, factory):
    event = await factory.create_event(price_pence=2200)
    existing_hold = await factory.create_held_booking(event=event)

    await patch_event(staff_client, event, pricePence=2500)

    new_hold = (await client.post(f"/events/{event.id}/bookings")).json()
    assert new_hold["amountPence"] == 2500
    assert (await factory.reload_row(existing_hold)).amount_pence == 2200


async def test_3_added_seats_are_offered_to_the_first_3_of_5_waiting(
    staff_client, factory, database
):
    event = await factory.create_event(capacity=1)
    await factory.create_paid_booking(event=event)
    users = [await create_waiting_user(factory, event) for _ in range(5)]

    await patch_event(staff_client, event, capacity=4)

    kinds = [await list_notification_kinds(database, user) for user in users]
    assert kinds == [["waitlist_offer"]] * 3 + [[]] * 2
    assert (await factory.reload_row(event)).active_booking_count == 4


async def test_raised_quota_is_offered_to_that_gender_only(staff_client, factory, database):
    event = await factory.create_event(seat_quotas={Gender.WOMAN: 0, Gender.MAN: 0})
    woman = await create_waiting_user(factory, event, gender=Gender.WOMAN)
    man = await create_waiting_user(factory, event, gender=Gender.MAN)

    await patch_event(staff_client, event, seatQuotas={"woman": 0, "man": 1})

    assert await list_notification_kinds(database, woman) == []
    assert await list_notification_kinds(database, man) == ["waitlist_offer"]


@pytest.mark.parametrize(
    ("changes", "expected_flags"),
    [
        ({"startsAt": "2027-02-08T13:00:00Z"}, [(True, False)]),
        ({"venueAddress": "9 Park Row"}, [(False, True)]),
        ({"title": "Nine Dates", "pricePence": 900}, []),
        ({"startsAt": "2027-02-08T13:00:00+01:00", "city": "Leeds"}, []),
    ],
)
async def test_ticket_holder_is_notified_only_of_a_new_time_or_venue(
    staff_client, client, factory, database, changes, expected_flags
):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=client.user)

    (await patch_event(staff_client, event, **changes)).raise_for_status()

    payloads = [row.payload for row in await list_notifications(database, client.user)]
    flags = [(payload["hasTimeChanged"], payload["hasVenueChanged"]) for payload in payloads]
    assert flags == expected_flags


async def test_removed_cover_is_purged(staff_client, factory, context):
    photo = await factory.create_photo(owner=staff_client.user, purpose=PhotoPurpose.COVER)
    event = await factory.create_event(cover_photo_id=photo.id)

    await patch_event(staff_client, event, coverPhotoId=None)
    await run_all_jobs(context)

    assert (await staff_client.get(f"/covers/{photo.id}/full")).status_code == 404
