"""Changes to an account that staff or a deletion make. Each takes a user from lock_user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.errors import DomainError
from wellmet.photos.models import Photo
from wellmet.photos.service import release_photos
from wellmet.users.models import IS_ACTIVE_USER, Role, User

IS_ACTIVE_STAFF = and_(User.role == Role.STAFF, IS_ACTIVE_USER)
_LOCK_STAFF_REMOVAL = select(func.pg_advisory_xact_lock(func.hashtext("staff_removal")))


class LastStaffAccountError(DomainError):
    code = "last_staff_account"


class PhotoNotOnProfileError(DomainError):
    code = "photo_not_on_profile"


async def is_last_staff(session: AsyncSession, user: User) -> bool:
    """Return whether user is staff and no other staff account can sign in."""
    if user.role is not Role.STAFF:
        return False
    return not await session.scalar(select(exists().where(IS_ACTIVE_STAFF, User.id != user.id)))


async def validate_not_last_staff(session: AsyncSession, user: User) -> None:
    """Raise LastStaffAccountError if user may not be demoted, suspended or deleted."""
    if user.role is Role.STAFF:
        # Without the lock, two parallel removals would each count on the other's account.
        await session.execute(_LOCK_STAFF_REMOVAL)
    if await is_last_staff(session, user):
        raise LastStaffAccountError(f"user_id={user.id} is the only active staff account")


async def set_role(session: AsyncSession, user: User, *, role: Role) -> None:
    if role is not Role.STAFF:
        await validate_not_last_staff(session, user)
    user.role = role


def set_early_access(user: User, *, early_access: bool) -> None:
    user.early_access = early_access


async def mark_suspended(session: AsyncSession, user: User, *, now: datetime) -> None:
    await validate_not_last_staff(session, user)
    user.suspended_at = now


def mark_reinstated(user: User) -> None:
    user.suspended_at = None


async def remove_profile_photo(
    session: AsyncSession, user: User, *, photo_id: UUID, now: datetime
) -> None:
    if photo_id not in user.photo_ids:
        raise PhotoNotOnProfileError(f"photo_id={photo_id} is not on user_id={user.id}'s profile")
    user.photo_ids = [other_id for other_id in user.photo_ids if other_id != photo_id]
    await release_photos(session, [photo_id], now=now)


async def erase_user(session: AsyncSession, user: User, *, now: datetime) -> None:
    """Empty user's row, which bookings still refer to, and release all their uploads."""
    user.email = user.push_token = None
    user.first_name = user.birth_date = user.gender = user.city = None
    user.interested_in, user.photo_ids, user.bio = [], [], ""
    user.matching_consent_at = None
    user.role, user.early_access = Role.ATTENDEE, False
    user.deleted_at = now
    photo_ids = await session.scalars(select(Photo.id).where(Photo.owner_id == user.id))
    await release_photos(session, photo_ids.all(), now=now)
