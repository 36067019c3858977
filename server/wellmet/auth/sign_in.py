"""Sign-in with a one-time code sent by e-mail."""

import hmac
import secrets
from datetime import datetime, timedelta

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.adapters.mailer import MailDeliveryError
from wellmet.auth.errors import (
    AccountSuspendedError,
    CodeExpiredError,
    InvalidCodeError,
    MailUnavailableError,
    VerificationLockedError,
)
from wellmet.auth.models import SignInCode, SuspendedAddress
from wellmet.auth.schemas import SessionResponse
from wellmet.auth.sessions import create_session_token
from wellmet.core.context import AppContext
from wellmet.core.settings import Settings
from wellmet.core.signing import compute_keyed_hash
from wellmet.core.templates import render_email
from wellmet.rate_limits.service import RateLimit, decrement_request_count, enforce_rate_limit
from wellmet.users.service import build_user_response, get_or_create_user

logger = structlog.get_logger()

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
LOCKOUT_DURATION = timedelta(minutes=15)
ADDRESS_LIMIT = RateLimit(name="codes_per_address", max_count=5, period=timedelta(hours=1))
# High, because everyone at an event shares the venue's Wi-Fi.
CLIENT_IP_LIMIT = RateLimit(name="codes_per_client_ip", max_count=600, period=timedelta(hours=1))


def hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, purpose="email", value=email)


def _hash_code(settings: Settings, *, email: str, code: str) -> str:
    return compute_keyed_hash(settings, purpose="sign_in_code", value=f"{code}:{email}")


async def send_sign_in_code(context: AppContext, *, email: str, client_ip: str) -> None:
    """Mail a new code to email. It replaces the previous code and keeps the failed attempts.

    A code that could not be mailed is not stored, and counts only towards CLIENT_IP_LIMIT.
    """
    settings, now = context.settings, context.clock.get_time()
    email_hash = hash_email(settings, email)
    ip_hash = compute_keyed_hash(settings, purpose="client_ip", value=client_ip)
    async with context.database.begin_transaction() as session:
        await enforce_rate_limit(session, limit=CLIENT_IP_LIMIT, subject=ip_hash, now=now)
        await enforce_rate_limit(session, limit=ADDRESS_LIMIT, subject=email_hash, now=now)

    code = f"{secrets.randbelow(1_000_000):06}"
    message = render_email(
        settings,
        "sign_in_code",
        recipient=email,
        subject=f"{code} is your Wellmet code",
        now=now,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    try:
        await context.mailer.send_message(message)
    except MailDeliveryError as error:
        logger.warning("sign_in_code_not_sent", exc_info=True)
        async with context.database.begin_transaction() as session:
            await decrement_request_count(session, limit=ADDRESS_LIMIT, subject=email_hash)
        raise MailUnavailableError("the mail server did not accept the sign-in code") from error
    await _store_code(context, email=email, code=code)


async def _store_code(context: AppContext, *, email: str, code: str) -> None:
    values = {
        "code_hash": _hash_code(context.settings, email=email, code=code),
        "expires_at": context.clock.get_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with context.database.begin_transaction() as session:
        await session.execute(
            insert(SignInCode)
            .values(email_hash=hash_email(context.settings, email), **values)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
        )


async def verify_sign_in_code(context: AppContext, *, email: str, code: str) -> SessionResponse:
    """Exchange the code for a session, creating the account on its first sign-in."""
    settings, now = context.settings, context.clock.get_time()
    async with context.database.begin_transaction() as session:
        stored_code = await _lock_usable_code(session, hash_email(settings, email), now=now)
        if hmac.compare_digest(stored_code.code_hash, _hash_code(settings, email=email, code=code)):
            await session.delete(stored_code)
            return await _start_session(session, settings, email=email, now=now)
        _count_failed_attempt(stored_code, now=now)
    # Raised after the commit, which stores the failed attempt.
    raise InvalidCodeError("code is not the latest code sent to email")


async def _lock_usable_code(session: AsyncSession, email_hash: str, *, now: datetime) -> SignInCode:
    stored_code = await session.get(SignInCode, email_hash, with_for_update=True)
    if stored_code is None:
        raise InvalidCodeError("code is not the latest code sent to email")
    if stored_code.locked_until is not None and now < stored_code.locked_until:
        raise VerificationLockedError(
            f"verification is locked after MAX_FAILED_ATTEMPTS={MAX_FAILED_ATTEMPTS} wrong codes",
            retry_after=stored_code.locked_until - now,
        )
    if now >= stored_code.expires_at:
        raise CodeExpiredError(f"the code expired at expires_at={stored_code.expires_at}")
    return stored_code


def _count_failed_attempt(stored_code: SignInCode, *, now: datetime) -> None:
    stored_code.failed_attempt_count += 1
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        stored_code.failed_attempt_count = 0
        stored_code.locked_until = now + LOCKOUT_DURATION


async def _start_session(
    session: AsyncSession, settings: Settings, *, email: str, now: datetime
) -> SessionResponse:
    user = await get_or_create_user(session, email=email, now=now)
    suspended_address = await session.get(SuspendedAddress, hash_email(settings, email))
    if user.suspended_at or suspended_address:
        raise AccountSuspendedError("email belongs to a suspended account")
    token = await create_session_token(session, settings, user_id=user.id, now=now)
    return SessionResponse(token=token, user=build_user_response(settings, user, now=now))
