"""The addresses at which phones load photos."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from wellmet.core.settings import Settings
from wellmet.core.signing import create_signed_url
from wellmet.photos.models import PhotoSize


def build_profile_photo_url(
    settings: Settings, photo_id: UUID, *, now: datetime, size: PhotoSize = PhotoSize.FULL
) -> str:
    """Return a signed URL that lasts 24 to 48 hours. It is the same all day, so phones cache it."""
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    return create_signed_url(
        settings, path=f"/photos/{photo_id}/{size}", expires_at=midnight + timedelta(hours=48)
    )


def build_thumbnail_url(
    settings: Settings, photo_ids: Sequence[UUID], *, now: datetime
) -> str | None:
    """Return the thumbnail URL of a profile's main photo, or None if photo_ids is empty."""
    if not photo_ids:
        return None
    return build_profile_photo_url(settings, photo_ids[0], now=now, size=PhotoSize.THUMBNAIL)


def build_cover_url(settings: Settings, photo_id: UUID, size: PhotoSize = PhotoSize.FULL) -> str:
    return f"{settings.public_url}/covers/{photo_id}/{size}"
