"""Suspending an account or an address, and reinstating an account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.audit.models import AuditAction
from wellmet.audit.service import record_staff_action
from wellmet.auth.sessions import revoke_user_sessions
from wellmet.auth.sign_in import hash_email
from wellmet.auth.suspended_addresses import reinstate_address, suspend_address
from wellmet.bookings.accounts import end_suspended_user_bookings, lock_events_and_user
from wellmet.core.settings import Settings
from wellmet.matching.matches import block_user_matches
from wellmet.moderation.errors import SelfSuspensionError
from wellmet.users.administration import mark_reinstated, mark_suspended
from wellmet.users.models import User
from wellmet.users.service import lock_user


async def suspend_user(
    session: AsyncSession, settings: Settings, *, user_id: UUID, staff_id: UUID, now: datetime
) -> None:
    """End user_id's sessions, chats and future bookings. A repeat changes nothing."""
    if user_id == staff_id:
        raise SelfSuspensionError(f"user_id={user_id} is the caller's own account")
    user = await lock_events_and_user(session, user_id)
    if user.suspended_at is not None:
        return
    await mark_suspended(session, user, now=now)
    await suspend_address(session, email_hash=_hash_user_email(settings, user), now=now)
    await revoke_user_sessions(session, user_id=user_id)
    await block_user_matches(session, user_id=user_id)
    await end_suspended_user_bookings(session, user_id=user_id, now=now)
    record_staff_action(
        session, AuditAction.ACCOUNT_SUSPENDED, actor_id=staff_id, user_id=user_id, now=now
    )


async def suspend_deleted_user(
    session: AsyncSession,
    settings: Settings,
    deleted_user: User,
    *,
    email_hash: str,
    staff_id: UUID,
    now: datetime,
) -> None:
    """Suspend deleted_user's former address, and the account that has signed up with it since."""
    later_accounts = await session.execute(
        select(User.id, User.email).where(User.created_at >= deleted_user.deleted_at)
    )
    for user_id, email in later_accounts:
        if email and hash_email(settings, email) == email_hash:
            await suspend_user(session, settings, user_id=user_id, staff_id=staff_id, now=now)
    await suspend_address(session, email_hash=email_hash, now=now)
    record_staff_action(
        session, AuditAction.ACCOUNT_SUSPENDED, actor_id=staff_id, user_id=deleted_user.id, now=now
    )


async def reinstate_user(
    session: AsyncSession, settings: Settings, *, user_id: UUID, staff_id: UUID, now: datetime
) -> None:
    """Let user_id sign in again. Their ended bookings and chats stay ended."""
    user = await lock_user(session, user_id)
    if user.suspended_at is None:
        return
    mark_reinstated(user)
    await reinstate_address(session, email_hash=_hash_user_email(settings, user))
    record_staff_action(
        session, AuditAction.ACCOUNT_REINSTATED, actor_id=staff_id, user_id=user_id, now=now
    )


def _hash_user_email(settings: Settings, user: User) -> str:
    assert user.email is not None, "only a deleted account has no address"
    return hash_email(settings, user.email)
