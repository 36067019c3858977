from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey


class PhotoPurpose(StrEnum):
    PROFILE = "profile"
    COVER = "cover"


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[PhotoPurpose]
    created_at: Mapped[datetime]
    # When the purge job next checks whether anything uses the photo. None while it is known to be
    # in use, so that the job's work does not grow with the number of photos.
    usage_check_at: Mapped[datetime | None] = mapped_column(index=True)
