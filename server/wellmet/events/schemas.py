from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from wellmet.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from wellmet.core.schemas import ApiModel, Text
from wellmet.events.models import EventStatus, EventType, PairingFormat
from wellmet.events.sale_rules import SaleState, ViewerAction

# A query parameter that is present but empty, as in "?type=", sets no filter.
_EMPTY_AS_NONE = BeforeValidator(lambda value: value or None)
# A query string decodes the "+" of "?ageGroup=50+" as a space.
_SPACE_AS_PLUS = BeforeValidator(lambda value: value and value.replace(" ", "+"))


class AgeGroup(StrEnum):
    FROM_18_TO_29 = "18-29"
    FROM_25_TO_35 = "25-35"
    FROM_30_TO_45 = "30-45"
    FROM_40_TO_55 = "40-55"
    FROM_50 = "50+"


class EventListQuery(ApiModel):
    city: Annotated[Text, Field(max_length=100)] = ""
    age_group: Annotated[AgeGroup | None, _EMPTY_AS_NONE, _SPACE_AS_PLUS] = None
    type: Annotated[EventType | None, _EMPTY_AS_NONE] = None
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class EventSummary(ApiModel):
    """What a ticket, a match or a notification shows of its event."""

    id: UUID
    title: str
    type: EventType
    status: EventStatus
    cover_url: str | None
    cover_thumbnail_url: str | None
    pairing_format: PairingFormat | None
    venue_name: str
    venue_address: str
    city: str
    time_zone: str
    starts_at: datetime
    ends_at: datetime
    matching_closed_at: datetime | None


class EventDetails(EventSummary):
    """The facts of an event that are the same for every viewer."""

    description: str
    rules: str
    age_min: int
    age_max: int
    capacity: int
    price_pence: int
    currency: str
    early_access_from: datetime
    public_sale_from: datetime


class EventResponse(EventDetails):
    has_seat_quotas: bool
    seats_left: int = Field(description="Free seats that this viewer can take")
    sale_state: SaleState
    viewer_action: ViewerAction
    viewer_booking_id: UUID | None = Field(description="The viewer's ticket, hold or offer")
