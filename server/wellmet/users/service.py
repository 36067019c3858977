"""Accounts and profiles."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.errors import NotFoundError, UnauthenticatedError, ValidationFailedError
from wellmet.core.settings import Settings
from wellmet.photos.models import PhotoPurpose
from wellmet.photos.service import release_photos, validate_photo_ids
from wellmet.photos.urls import build_profile_photo_url, build_thumbnail_url
from wellmet.users.age import MIN_AGE, calculate_age
from wellmet.users.models import IS_ACTIVE_USER, Gender, Role, User
from wellmet.users.schemas import ProfileUpdate, UserResponse


async def get_or_create_user(session: AsyncSession, *, email: str, now: datetime) -> User:
    await session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Return the undeleted account user_id, locked until the transaction ends."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None or user.deleted_at is not None:
        raise NotFoundError(f"no account has user_id={user_id}")
    return user


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Return the user unless suspended or deleted, and keep them so until the transaction ends."""
    users = await session.scalars(
        select(User).where(User.id == user_id, IS_ACTIVE_USER).with_for_update(read=True)
    )
    return users.one_or_none()


async def validate_active_user(session: AsyncSession, user_id: UUID) -> None:
    """Call this before storing user_id's data, or the write could follow their deletion."""
    if await lock_active_user(session, user_id) is None:
        raise UnauthenticatedError(f"user_id={user_id} was suspended or deleted during the request")


async def grant_staff_role(session: AsyncSession, *, email: str, now: datetime) -> User:
    user = await get_or_create_user(session, email=email, now=now)
    user.role = Role.STAFF
    return user


async def update_profile(
    session: AsyncSession, *, user_id: UUID, profile: ProfileUpdate, now: datetime
) -> User:
    if calculate_age(profile.birth_date, at=now) < MIN_AGE:
        raise ValidationFailedError(
            f"birthDate gives an age below MIN_AGE={MIN_AGE}", fields={"birthDate": "under_18"}
        )
    if not profile.has_matching_consent:
        raise ValidationFailedError(
            "hasMatchingConsent must be true", fields={"hasMatchingConsent": "required"}
        )
    user = await lock_user(session, user_id)
    await validate_photo_ids(
        session, profile.photo_ids, purpose=PhotoPurpose.PROFILE, field="photoIds", owner_id=user_id
    )
    await release_photos(session, set(user.photo_ids) - set(profile.photo_ids), now=now)

    user.first_name = profile.first_name
    user.birth_date = profile.birth_date
    user.gender = profile.gender
    user.interested_in = [gender for gender in Gender if gender in profile.interested_in]
    user.city = profile.city
    user.bio = profile.bio
    user.photo_ids = profile.photo_ids
    user.matching_consent_at = user.matching_consent_at or now
    await session.flush()
    return user


def build_user_response(settings: Settings, user: User, *, now: datetime) -> UserResponse:
    return UserResponse(
        id=user.id,
        email=user.email,
        role=user.role,
        early_access=user.early_access,
        first_name=user.first_name,
        birth_date=user.birth_date,
        age=calculate_age(user.birth_date, at=now) if user.birth_date else None,
        gender=user.gender,
        interested_in=user.interested_in,
        city=user.city,
        bio=user.bio,
        photo_ids=user.photo_ids,
        photo_urls=[
            build_profile_photo_url(settings, photo_id, now=now) for photo_id in user.photo_ids
        ],
        thumbnail_url=build_thumbnail_url(settings, user.photo_ids, now=now),
        has_matching_consent=user.matching_consent_at is not None,
        is_profile_complete=user.is_profile_complete,
        created_at=user.created_at,
    )
