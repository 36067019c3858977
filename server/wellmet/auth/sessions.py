"""Session tokens: JWTs that name a row in the sessions table."""

from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.auth.models import UserSession
from wellmet.core.broadcast import publish_ids
from wellmet.core.context import AppContext
from wellmet.core.errors import UnauthenticatedError
from wellmet.core.settings import Settings
from wellmet.users.models import IS_ACTIVE_USER, Gender, Role, User

SESSION_LIFETIME = timedelta(days=90)
SESSION_REVOKED_TOPIC = "session_revoked"
JWT_ALGORITHM = "HS256"


class AuthenticatedUser(NamedTuple):
    """The caller, as the database had them at the start of this request."""

    id: UUID
    session_id: UUID
    role: Role
    early_access: bool
    birth_date: date | None
    gender: Gender | None
    is_profile_complete: bool


_SELECT_AUTHENTICATED_USER = (
    select(
        User.id,
        UserSession.id,
        User.role,
        User.early_access,
        User.birth_date,
        User.gender,
        User.is_profile_complete,
    )
    .join_from(UserSession, User)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
        IS_ACTIVE_USER,
    )
)


def encode_token(settings: Settings, *, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the session id in token. authenticate_session checks expiry and revocation."""
    return _verify_signature(token, settings.secret_key.get_secret_value())


# A phone sends the same token with every request. Only valid tokens are cached.
@lru_cache(maxsize=10_000)
def _verify_signature(token: str, secret_key: str) -> UUID:
    try:
        claims = jwt.decode(
            token, secret_key, [JWT_ALGORITHM], options={"verify_exp": False, "require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is malformed or has a wrong signature") from error
    return UUID(claims["sid"])


async def create_session_token(
    session: AsyncSession, settings: Settings, *, user_id: UUID, now: datetime
) -> str:
    user_session = UserSession(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return encode_token(settings, session_id=user_session.id, expires_at=user_session.expires_at)


async def authenticate_session(context: AppContext, session_id: UUID) -> AuthenticatedUser:
    rows = await context.database.fetch_rows(
        _SELECT_AUTHENTICATED_USER, {"session_id": session_id, "now": context.clock.get_time()}
    )
    if not rows:
        raise UnauthenticatedError("the session has expired or was revoked")
    return AuthenticatedUser._make(rows[0])


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await _revoke_sessions(session, UserSession.id == session_id)


async def revoke_user_sessions(session: AsyncSession, *, user_id: UUID) -> None:
    await _revoke_sessions(session, UserSession.user_id == user_id)


async def revoke_expired_sessions(session: AsyncSession, *, now: datetime) -> None:
    await _revoke_sessions(session, UserSession.expires_at <= now)


async def _revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match condition, and disconnect their sockets on commit."""
    session_ids = await session.scalars(
        delete(UserSession).where(condition).returning(UserSession.id)
    )
    await publish_ids(session, topic=SESSION_REVOKED_TOPIC, ids=session_ids)
