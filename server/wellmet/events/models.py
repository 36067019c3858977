from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from wellmet.core.models import Base, UuidPrimaryKey
from wellmet.core.text import normalize_search_text
from wellmet.users.age import DEFAULT_TIME_ZONE
from wellmet.users.models import Gender

# Picks are open for this long after ends_at, unless staff close the matching round sooner.
PICK_WINDOW = timedelta(hours=24)


class EventType(StrEnum):
    SPEED_DATING = "speed_dating"
    PARTY = "party"
    RUN_CLUB = "run_club"
    OTHER = "other"


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class PairingFormat(StrEnum):
    WOMEN_MEET_MEN = "women_meet_men"
    EVERYONE = "everyone"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("active_booking_count BETWEEN 0 AND capacity", name="within_capacity"),
        *(
            CheckConstraint(
                f"(gender_booking_counts ->> '{gender}')::int <= (seat_quotas ->> '{gender}')::int",
                name=f"within_{gender}_quota",
            )
            for gender in Gender
        ),
        CheckConstraint("starts_at < ends_at", name="ends_after_start"),
        CheckConstraint("age_min <= age_max", name="age_band_in_order"),
        Index(None, "status", "starts_at", "id"),
        Index(None, "status", "ends_at"),
        Index(None, "city_search_key", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    type: Mapped[EventType]
    description: Mapped[str]
    rules: Mapped[str]
    cover_photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"), index=True)
    pairing_format: Mapped[PairingFormat | None]

    venue_name: Mapped[str]
    venue_address: Mapped[str]
    city: Mapped[str]
    # The C collation lets a prefix search use the index.
    city_search_key: Mapped[str] = mapped_column(Text(collation="C"))
    time_zone: Mapped[str] = mapped_column(server_default=DEFAULT_TIME_ZONE)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]

    age_min: Mapped[int]
    age_max: Mapped[int]
    price_pence: Mapped[int]
    currency: Mapped[str] = mapped_column(server_default="GBP")
    early_access_from: Mapped[datetime]
    public_sale_from: Mapped[datetime]

    capacity: Mapped[int]
    # The most seats for each gender. A gender without a key is limited by capacity alone.
    seat_quotas: Mapped[dict[Gender, int]] = mapped_column(JSONB, server_default="{}")
    # The count_active_bookings trigger on bookings maintains both counts. Never assign them, and
    # refresh a loaded event after writing its bookings.
    active_booking_count: Mapped[int] = mapped_column(server_default="0")
    gender_booking_counts: Mapped[dict[Gender, int]] = mapped_column(JSONB, server_default="{}")

    status: Mapped[EventStatus]
    created_at: Mapped[datetime]
    published_at: Mapped[datetime | None]
    matching_closed_at: Mapped[datetime | None]

    @validates("city")
    def _update_city_search_key(self, key: str, city: str) -> str:
        self.city_search_key = normalize_search_text(city)
        return city
