import asyncio
import re
from collections import Counter
from dataclasses import replace

import pytest
from sqlalchemy import select

from wellmet.auth import sign_in
from wellmet.auth.jobs import purge_expired_credentials
from wellmet.auth.models import SignInCode, SuspendedAddress

EMAIL = "maya@example.com"


@pytest.fixture
def request_code(anonymous_client, mailer):
    async def request_and_read_code(email=EMAIL):
        (await anonymous_client.post("/auth/request", json={"email": email})).raise_for_status()
        return re.search(r"\d{6}", mailer.messages[-1].get_body("plain").get_content()).group()

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    async def post_code(code, email=EMAIL):
        return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return post_code


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_an_attendee_without_a_profile(request_code, verify_code):
    response = await verify_code(await request_code())

    user = response.json()["user"]
    assert (user["email"], user["role"], user["isProfileComplete"]) == (EMAIL, "attendee", False)


async def test_token_authenticates_later_requests(request_code, verify_code, anonymous_client):
    token = (await verify_code(await request_code())).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_address_is_trimmed_and_case_insensitive(request_code, verify_code, factory):
    user = await factory.create_attendee(email=EMAIL)

    response = await verify_code(await request_code(" Maya@Example.COM "), "MAYA@example.com\n")

    assert response.json()["user"]["id"] == str(user.id)


async def test_pasted_code_may_contain_spaces(request_code, verify_code):
    code = await request_code()

    response = await verify_code(f" {code[:3]} {code[3:]}")

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["", "maya", "maya@", "a@b.com\nBcc: c@d.com", "a\x00@b.com"])
async def test_malformed_address_gets_a_field_error(anonymous_client, email):
    response = await anonymous_client.post("/auth/request", json={"email": email})

    assert response.json()["fields"] == {"email": "invalid"}


async def test_known_and_unknown_addresses_get_the_same_response(anonymous_client, factory):
    await factory.create_attendee(email=EMAIL)

    known = await anonymous_client.post("/auth/request", json={"email": EMAIL})
    unknown = await anonymous_client.post("/auth/request", json={"email": "other@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_html_part_has_the_same_code_as_the_text_part(request_code, mailer):
    code = await request_code()

    assert code in mailer.messages[0].get_body("html").get_content()


async def test_only_hashes_of_the_code_and_address_are_stored(request_code, database):
    await request_code()

    [row] = await database.fetch_rows(select(SignInCode.email_hash, SignInCode.code_hash))

    assert all(re.fullmatch(r"[0-9a-f]{64}", value) for value in row)


async def test_code_works_once_under_parallel_requests(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_10_minutes(request_code, verify_code, clock):
    code = await request_code()
    clock.advance_time(minutes=10)

    response = await verify_code(code)

    assert response.json()["code"] == "code_expired"


async def test_new_code_invalidates_the_previous_code(request_code, verify_code):
    previous_code = await request_code()
    await request_code()

    response = await verify_code(previous_code)

    assert response.json()["code"] == "invalid_code"


async def test_correct_code_is_refused_after_5_wrong_codes(request_code, verify_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(get_wrong_code(code))

    response = await verify_code(code)

    assert response.json()["code"] == "verification_locked"
    assert response.headers["Retry-After"] == "900"


async def test_lockout_ends_after_15_minutes(request_code, verify_code, clock):
    wrong_code = get_wrong_code(await request_code())
    for _ in range(5):
        await verify_code(wrong_code)
    clock.advance_time(minutes=15)

    response = await verify_code(await request_code())

    assert response.status_code == 200


async def test_new_code_keeps_the_failed_attempt_count(request_code, verify_code):
    wrong_code = get_wrong_code(await request_code())
    for _ in range(4):
        await verify_code(wrong_code)
    new_code = await request_code()
    await verify_code(get_wrong_code(new_code))

    response = await verify_code(new_code)

    assert response.json()["code"] == "verification_locked"


async def test_only_5_of_20_parallel_guesses_are_compared(request_code, verify_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(20)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "verification_locked": 15}


async def test_sixth_code_in_an_hour_is_refused(request_code, anonymous_client):
    for _ in range(5):
        await request_code()

    response = await anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert response.status_code == 429
    assert "codes_per_address" in response.json()["message"]


async def test_address_limit_resets_after_an_hour(request_code, anonymous_client, clock):
    for _ in range(5):
        await request_code()
    clock.advance_time(hours=1)

    response = await anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert response.status_code == 204


async def test_client_ip_limit_counts_all_addresses(request_code, anonymous_client, monkeypatch):
    monkeypatch.setattr(sign_in, "CLIENT_IP_LIMIT", replace(sign_in.CLIENT_IP_LIMIT, max_count=2))
    await request_code("first@example.com")
    await request_code("second@example.com")

    response = await anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert "codes_per_client_ip" in response.json()["message"]


async def test_mail_outage_is_reported(anonymous_client, mailer):
    mailer.is_available = False

    response = await anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_codes_that_were_not_sent_do_not_count_towards_the_address_limit(
    anonymous_client, mailer
):
    mailer.is_available = False
    for _ in range(5):
        await anonymous_client.post("/auth/request", json={"email": EMAIL})
    mailer.is_available = True

    response = await anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert response.status_code == 204


async def test_code_that_was_not_sent_leaves_the_previous_code_valid(
    request_code, verify_code, anonymous_client, mailer
):
    code = await request_code()
    mailer.is_available = False

    await anonymous_client.post("/auth/request", json={"email": EMAIL})

    assert (await verify_code(code)).status_code == 200


async def test_suspended_address_cannot_sign_in(request_code, verify_code, factory, settings):
    email_hash = sign_in.hash_email(settings, EMAIL)
    await factory.save_row(SuspendedAddress(email_hash=email_hash, created_at=factory.now))

    response = await verify_code(await request_code())

    assert response.json()["code"] == "account_suspended"


async def test_purge_removes_codes_a_day_after_they_expire(request_code, context, clock):
    await request_code()
    clock.advance_time(days=1, minutes=10)

    await purge_expired_credentials(context)

    assert await context.database.fetch_rows(select(SignInCode)) == []
