"""Storing, checking and removing photos."""

import asyncio
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from functools import partial
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import any_, delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.context import AppContext
from wellmet.core.errors import NotFoundError, UnauthenticatedError, ValidationFailedError
from wellmet.events.models import Event
from wellmet.photos.models import Photo, PhotoPurpose, PhotoSize
from wellmet.photos.processing import encode_photo
from wellmet.rate_limits.service import RateLimit, enforce_rate_limit
from wellmet.users.models import User

UNUSED_UPLOAD_LIFETIME = timedelta(days=1)
PURGE_BATCH_SIZE = 1000
UPLOAD_LIMIT = RateLimit(name="photo_uploads_per_user", max_count=60, period=timedelta(hours=1))

# One thread, because a decoded 50-megapixel PNG takes 200 MB. Queued uploads stay on disk.
_encoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-encoder")


def get_file_key(photo_id: UUID, *, purpose: PhotoPurpose, size: PhotoSize) -> str:
    return f"{purpose}-{photo_id}-{size}.jpg"


async def create_photo(
    context: AppContext, *, owner_id: UUID, purpose: PhotoPurpose, file: BinaryIO
) -> Photo:
    now = context.clock.get_time()
    photo = Photo(
        owner_id=owner_id,
        purpose=purpose,
        created_at=now,
        usage_check_at=now + UNUSED_UPLOAD_LIFETIME,
    )
    # The row comes first, so that the purge job knows of every file.
    async with context.database.begin_transaction() as session:
        await enforce_rate_limit(session, limit=UPLOAD_LIMIT, subject=str(owner_id), now=now)
        session.add(photo)
    encoded_photos = await asyncio.get_running_loop().run_in_executor(
        _encoder, partial(encode_photo, file, purpose=purpose)
    )
    for size, encoded_photo in encoded_photos.items():
        key = get_file_key(photo.id, purpose=purpose, size=size)
        await context.photo_store.write_file(key, encoded_photo)

    # A deletion that committed meanwhile ran its purge before these files existed.
    if await context.database.fetch_rows(
        select(User.id).where(User.id == owner_id, User.deleted_at.is_not(None))
    ):
        await _delete_files(context, photo.id, purpose=purpose)
        raise UnauthenticatedError(f"owner_id={owner_id} was deleted during the upload")
    return photo


async def _delete_files(context: AppContext, photo_id: UUID, *, purpose: PhotoPurpose) -> None:
    for size in PhotoSize:
        await context.photo_store.delete_file(get_file_key(photo_id, purpose=purpose, size=size))


async def read_photo(
    context: AppContext, photo_id: UUID, *, purpose: PhotoPurpose, size: PhotoSize
) -> bytes:
    key = get_file_key(photo_id, purpose=purpose, size=size)
    content = await context.photo_store.read_file(key)
    if content is None:
        raise NotFoundError(f"no {purpose} photo has photo_id={photo_id}")
    return content


async def validate_photo_ids(
    session: AsyncSession,
    photo_ids: Collection[UUID],
    *,
    purpose: PhotoPurpose,
    field: str,
    owner_id: UUID | None = None,
) -> None:
    """Raise an error on field unless photo_ids are distinct photos for purpose, by owner_id if set.

    The photos stay locked against the purge job until the transaction ends.
    """
    statement = select(Photo.id).where(Photo.id.in_(photo_ids), Photo.purpose == purpose)
    if owner_id is not None:
        statement = statement.where(Photo.owner_id == owner_id)
    found_ids = (await session.scalars(statement.with_for_update(read=True))).all()
    if len(found_ids) != len(photo_ids):
        raise ValidationFailedError(
            f"{field} has a repeated id, or one that is not an available {purpose} photo",
            fields={field: "invalid"},
        )


async def release_photos(
    session: AsyncSession, photo_ids: Collection[UUID], *, now: datetime
) -> None:
    """Have the next purge delete photo_ids, unless a profile or an event still uses them."""
    await session.execute(update(Photo).where(Photo.id.in_(photo_ids)).values(usage_check_at=now))


async def purge_unused_photos(context: AppContext) -> None:
    """Delete the files and rows of released photos and day-old uploads that nothing uses."""
    is_used = or_(
        exists().where(User.id == Photo.owner_id, Photo.id == any_(User.photo_ids)),
        exists().where(Event.cover_photo_id == Photo.id),
    )
    async with context.database.begin_transaction() as session:
        due_ids = await session.scalars(
            select(Photo.id)
            .where(Photo.usage_check_at <= context.clock.get_time())
            .order_by(Photo.usage_check_at.desc())
            .limit(PURGE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        is_due = Photo.id.in_(due_ids.all())
        deleted_photos = await session.execute(
            delete(Photo).where(is_due, ~is_used).returning(Photo.id, Photo.purpose)
        )
        await session.execute(update(Photo).where(is_due).values(usage_check_at=None))
        # Files go before the commit, so that a crash cannot leave a file without its row.
        for photo_id, purpose in deleted_photos:
            await _delete_files(context, photo_id, purpose=purpose)
