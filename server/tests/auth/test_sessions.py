import jwt
from sqlalchemy import select

from wellmet.auth.jobs import purge_expired_credentials
from wellmet.auth.models import UserSession


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/sign-out")

    response = await client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_sign_out_keeps_the_users_other_sessions(client, create_client):
    other_client = await create_client(client.user)

    await client.post("/auth/sign-out")

    assert (await other_client.get("/me")).status_code == 200


async def test_token_works_on_day_89(client, clock):
    clock.advance_time(days=89)

    assert (await client.get("/me")).status_code == 200


async def test_token_expires_after_90_days(client, clock):
    clock.advance_time(days=90)

    assert (await client.get("/me")).status_code == 401


async def test_token_signed_with_another_key_is_refused(client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-key-of-at-least-32-characters")

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_purge_removes_expired_sessions(client, context, clock):
    clock.advance_time(days=90)

    await purge_expired_credentials(context)

    assert await context.database.fetch_rows(select(UserSession)) == []
