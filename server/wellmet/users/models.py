from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, Uuid, and_, false
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey, create_enum_type


class Role(StrEnum):
    ATTENDEE = "attendee"
    STAFF = "staff"


class Gender(StrEnum):
    WOMAN = "woman"
    MAN = "man"
    NON_BINARY = "non_binary"


class User(Base):
    """An account. Its profile is empty before setup; deletion empties it and the address."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role] = mapped_column(server_default=Role.ATTENDEE.value, index=True)
    early_access: Mapped[bool] = mapped_column(server_default=false())
    push_token: Mapped[str | None]

    first_name: Mapped[str | None]
    birth_date: Mapped[date | None]
    gender: Mapped[Gender | None]
    interested_in: Mapped[list[Gender]] = mapped_column(
        ARRAY(create_enum_type(Gender)), server_default="{}"
    )
    city: Mapped[str | None]
    bio: Mapped[str] = mapped_column(server_default="")
    # In display order: the first is the main photo.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    matching_consent_at: Mapped[datetime | None]
    # Consent is stored together with all the other profile fields.
    is_profile_complete: Mapped[bool] = mapped_column(
        Computed("matching_consent_at IS NOT NULL AND cardinality(photo_ids) > 0", persisted=True)
    )

    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


IS_ACTIVE_USER = and_(User.suspended_at.is_(None), User.deleted_at.is_(None))
