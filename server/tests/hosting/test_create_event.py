import pytest

from wellmet.photos.models import PhotoPurpose

EVENT_INPUT = {
    "title": "Canal Loop 5k",
    "type": "run_club",
    "description": "An easy towpath run.\n\nPastries at the finish.",
    "rules": "Nobody gets left behind.",
    "venueName": "Lock Keeper Café",
    "venueAddress": "1 Granary Wharf",
    "city": "Leeds",
    "startsAt": "2027-02-21T09:30:00Z",
    "endsAt": "2027-02-21T11:30:00Z",
    "ageMin": 25,
    "ageMax": 35,
    "capacity": 40,
    "pricePence": 500,
    "earlyAccessFrom": "2027-01-30T10:00:00Z",
    "publicSaleFrom": "2027-02-01T10:00:00Z",
}


async def post_event(staff_client, **fields):
    return await staff_client.post("/staff/events", json=EVENT_INPUT | fields)


async def test_new_event_is_a_draft_with_the_given_fields(staff_client):
    extras = {"seatQuotas": {"woman": 20}, "pairingFormat": "everyone", "timeZone": "Europe/Paris"}

    response = await post_event(staff_client, **extras)

    assert response.status_code == 201
    assert response.json().items() >= (EVENT_INPUT | extras | {"status": "draft"}).items()


async def test_draft_is_hidden_from_attendees(staff_client, client):
    await post_event(staff_client)

    assert (await client.get("/events")).json()["items"] == []


async def test_published_event_is_found_by_city(staff_client, client):
    event_id = (await post_event(staff_client)).json()["id"]

    await staff_client.post(f"/staff/events/{event_id}/publish")

    [event] = (await client.get("/events", params={"city": "lee"})).json()["items"]
    assert (event["id"], event["viewerAction"]) == (event_id, "buy")


async def test_title_is_stored_on_one_line(staff_client):
    response = await post_event(staff_client, title="  Canal\r\nLoop   5k ")

    assert response.json()["title"] == "Canal Loop 5k"


@pytest.mark.parametrize("price_pence", [0, 30])
async def test_free_and_minimum_prices_are_accepted(staff_client, price_pence):
    response = await post_event(staff_client, pricePence=price_pence)

    assert response.json()["pricePence"] == price_pence


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("title", "   ", "too_short"),
        ("title", "x" * 81, "too_long"),
        ("city", "Lee\x00ds", "invalid"),
        ("timeZone", "Europe/Leeds", "invalid"),
        ("startsAt", "2027-02-01T11:59:00Z", "start_in_past"),
        ("startsAt", "2027-02-21T09:30:00", "invalid"),
        ("endsAt", "2027-02-21T09:30:00Z", "end_before_start"),
        ("endsAt", "2027-02-28T09:31:00Z", "duration_too_long"),
        ("ageMin", 17, "too_small"),
        ("ageMax", 24, "below_minimum_age"),
        ("capacity", 0, "too_small"),
        ("capacity", 5001, "too_large"),
        ("pricePence", 29, "below_minimum_charge"),
        ("pricePence", 15.5, "invalid"),
        ("currency", "USD", "invalid"),
        ("seatQuotas", {"woman": 41}, "quota_above_capacity"),
        ("seatQuotas", {"women": 12}, "invalid"),
        ("earlyAccessFrom", "2027-02-02T10:00:00Z", "after_public_sale"),
        ("publicSaleFrom", "2027-02-22T10:00:00Z", "sale_after_start"),
        ("coverPhotoId", "00000000-0000-4000-8000-000000000000", "invalid"),
    ],
)
async def test_invalid_field_is_named_with_its_cause(staff_client, field, value, expected_code):
    response = await post_event(staff_client, **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


async def test_cover_photo_is_public(staff_client, anonymous_client, factory):
    photo = await factory.create_photo(owner=staff_client.user, purpose=PhotoPurpose.COVER)

    response = await post_event(staff_client, coverPhotoId=str(photo.id))

    assert (await anonymous_client.get(response.json()["coverUrl"])).status_code == 200


async def test_profile_photo_is_rejected_as_a_cover(staff_client, client):
    response = await post_event(staff_client, coverPhotoId=str(client.user.photo_ids[0]))

    assert response.json()["fields"] == {"coverPhotoId": "invalid"}
