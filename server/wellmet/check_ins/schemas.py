import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from wellmet.core.schemas import ApiModel, Instant, Text


def normalize_booking_code(text: str) -> str:
    """Ignore letter case, spaces and any kind of hyphen."""
    return re.sub(r"[\s\u2010-\u2015-]", "", text).upper()


class Scan(ApiModel):
    code: Annotated[
        Text, Field(min_length=1, max_length=64), AfterValidator(normalize_booking_code)
    ]
    scanned_at: Instant | None = Field(
        default=None, description="When a queued scan was made. The default is the current time."
    )
    idempotency_key: Annotated[Text, Field(min_length=1, max_length=64)] | None = Field(
        default=None, description="A scan repeated with the same key succeeds and changes nothing."
    )


class RosterEntry(ApiModel):
    """Saved on staff phones, so it has no e-mail address, gender or preference."""

    booking_id: UUID
    code: str
    first_name: str
    age: int
    thumbnail_url: str | None
    badge_number: int | None
    checked_in_at: datetime | None


class Roster(ApiModel):
    event_id: UUID
    event_title: str
    time_zone: str
    check_in_opens_at: datetime
    pick_deadline: datetime = Field(description="When a phone deletes its copy at the latest")
    is_closed: bool = Field(description="Whether the event is not published. items is then empty.")
    items: list[RosterEntry]
