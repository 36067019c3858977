from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example, parse_query
from wellmet.accounts.export import build_export_link
from wellmet.adapters.mailer import Mailer
from wellmet.auth.models import SignInCode, UserSession
from wellmet.auth.sessions import decode_token
from wellmet.auth.sign_in import send_sign_in_code
from wellmet.rate_limits.models import RateLimitWindow

catalogue = Catalogue()


@catalogue.add_routes("POST /auth/request")
async def arrange_code_request(factory: ExampleFactory) -> Example:
    user, *_ = await factory.create_rows(factory.create_user)
    return Example(body={"email": user.email})


@catalogue.add_routes("POST /auth/verify")
async def arrange_code_verification(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    await factory.create_rows(factory.create_token, user=user)
    mailer = AsyncMock(spec=Mailer)
    await send_sign_in_code(
        replace(factory.context, mailer=mailer), email=user.email, client_ip=str(user.id)
    )
    [message] = mailer.send_message.await_args.args
    return Example(body={"email": user.email, "code": message["Subject"].split()[0]})


@catalogue.add_routes("GET /me", "POST /me/export", "POST /auth/sign-out")
async def arrange_sessions(factory: ExampleFactory) -> Example:
    token, *_ = await factory.create_rows(
        factory.create_token, user=await factory.create_attendee()
    )
    return Example(token)


@catalogue.add_routes("PUT /me/profile")
async def arrange_profile_update(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    photos = await factory.create_rows(factory.create_photo, owner=user)
    profile = {
        "firstName": "Maya",
        "birthDate": "1996-05-04",
        "gender": "woman",
        "interestedIn": ["man"],
        "city": "Leeds",
        "bio": "Runs on Sundays.",
        "photoIds": [photo.id for photo in photos[:4]],
        "hasMatchingConsent": True,
    }
    return Example(await factory.create_token(user=user), body=profile)


@catalogue.add_routes("GET /me/deletion-preview", "DELETE /me")
async def arrange_deletion(factory: ExampleFactory) -> Example:
    return Example(await factory.create_token(user=await factory.create_user_with_history()))


@catalogue.add_routes("GET /exports/{session_id}")
async def arrange_export(factory: ExampleFactory) -> Example:
    token = await factory.create_token(user=await factory.create_user_with_history())
    session_id = decode_token(factory.context.settings, token)
    link = build_export_link(factory.context, session_id=session_id)
    return Example(path={"session_id": session_id}, query=parse_query(link.url))


@catalogue.add_job("purge_expired_credentials")
async def arrange_expired_credentials(factory: ExampleFactory) -> None:
    expires_at = factory.now - timedelta(days=2)
    for user in await factory.create_rows(factory.create_user):
        key = user.id.hex
        await factory.save_row(
            UserSession(user_id=user.id, created_at=expires_at, expires_at=expires_at)
        )
        await factory.save_row(SignInCode(email_hash=key, code_hash=key, expires_at=expires_at))
        await factory.save_row(RateLimitWindow(key=key, request_count=1, ends_at=expires_at))
