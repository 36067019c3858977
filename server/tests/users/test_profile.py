from datetime import UTC, datetime

import pytest


@pytest.fixture
async def new_client(create_client, factory):
    return await create_client(await factory.create_user())


@pytest.fixture
async def save_profile(new_client, factory):
    photo = await factory.create_photo(owner=new_client.user)
    profile = {
        "firstName": "Maya",
        "birthDate": "1997-03-04",
        "gender": "woman",
        "interestedIn": ["man"],
        "city": "Leeds",
        "bio": "",
        "photoIds": [str(photo.id)],
        "hasMatchingConsent": True,
    }

    async def put_profile(**changes):
        return await new_client.put("/me/profile", json=profile | changes)

    return put_profile


async def test_saving_completes_the_profile(save_profile, new_client):
    await save_profile()

    user = (await new_client.get("/me")).json()
    assert (user["firstName"], user["age"], user["isProfileComplete"]) == ("Maya", 29, True)


async def test_text_is_trimmed(save_profile):
    user = (await save_profile(firstName="  Zoë ", city="Leeds ")).json()

    assert (user["firstName"], user["city"]) == ("Zoë", "Leeds")


async def test_first_name_is_stored_on_one_line(save_profile):
    user = (await save_profile(firstName="Mary\n\nJane")).json()

    assert user["firstName"] == "Mary Jane"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("firstName", " M ", "too_short"),
        ("firstName", "M" * 31, "too_long"),
        ("firstName", "Ma\x00ya", "invalid"),
        ("birthDate", "2010-02-01", "under_18"),
        ("birthDate", "1997-02-30", "invalid"),
        ("gender", None, "invalid"),
        ("interestedIn", [], "too_short"),
        ("city", " ", "too_short"),
        ("bio", "x" * 301, "too_long"),
        ("photoIds", [], "too_short"),
        ("hasMatchingConsent", False, "required"),
    ],
)
async def test_invalid_value_gets_a_field_error(save_profile, field, value, expected_code):
    response = await save_profile(**{field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


async def test_bio_length_counts_code_points(save_profile):
    response = await save_profile(bio="🎉" * 300)

    assert response.status_code == 200


async def test_18th_birthday_starts_at_uk_midnight(save_profile, clock):
    clock.set_time(datetime(2027, 4, 9, 23, 0, tzinfo=UTC))

    response = await save_profile(birthDate="2009-04-10")

    assert response.json()["age"] == 18


async def test_editing_keeps_the_time_of_first_consent(save_profile, new_client, factory, clock):
    consent_time = clock.get_time()
    await save_profile()
    clock.advance_time(days=1)

    await save_profile(bio="Edited")

    assert (await factory.reload_row(new_client.user)).matching_consent_at == consent_time


async def test_photos_keep_the_given_order(save_profile, new_client, factory):
    photo_ids = [str((await factory.create_photo(owner=new_client.user)).id) for _ in range(4)]

    response = await save_profile(photoIds=photo_ids[::-1])

    assert response.json()["photoIds"] == photo_ids[::-1]


async def test_fifth_photo_is_refused(save_profile, new_client, factory):
    photo_ids = [str((await factory.create_photo(owner=new_client.user)).id) for _ in range(5)]

    response = await save_profile(photoIds=photo_ids)

    assert response.json()["fields"] == {"photoIds": "too_long"}


async def test_another_users_photo_is_refused(save_profile, factory):
    other_user = await factory.create_attendee()

    response = await save_profile(photoIds=[str(other_user.photo_ids[0])])

    assert response.json()["fields"] == {"photoIds": "invalid"}
