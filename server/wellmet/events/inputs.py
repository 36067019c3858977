"""What staff send to create, edit and duplicate an event."""

import datetime
from collections.abc import Mapping
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, ConfigDict, Field, StrictInt, ValidationError

from wellmet.core.error_handlers import convert_validation_errors
from wellmet.core.schemas import SINGLE_LINE, ApiModel, Instant, Text
from wellmet.events.models import Event, EventType, PairingFormat
from wellmet.users.age import DEFAULT_TIME_ZONE, MAX_AGE, MIN_AGE
from wellmet.users.models import Gender
from wellmet.users.schemas import City

MAX_CAPACITY = 5000
MAX_PRICE_PENCE = 100_000
# The two excluded names are files in the system's zone directory that are not IANA locations.
TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}


def _validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("not an IANA time zone name")
    return name


Name = Annotated[Text, Field(min_length=1, max_length=80), SINGLE_LINE]
Address = Annotated[Text, Field(min_length=1, max_length=200), SINGLE_LINE]
Paragraphs = Annotated[Text, Field(max_length=2000)]
TimeZoneName = Annotated[Text, AfterValidator(_validate_time_zone)]
Age = Annotated[StrictInt, Field(ge=MIN_AGE, le=MAX_AGE)]
Capacity = Annotated[StrictInt, Field(ge=1, le=MAX_CAPACITY)]
PricePence = Annotated[StrictInt, Field(ge=0, le=MAX_PRICE_PENCE)]
SeatQuotas = dict[Gender, Annotated[StrictInt, Field(ge=0, le=MAX_CAPACITY)]]


class EventInput(ApiModel):
    title: Name
    type: EventType
    description: Paragraphs = ""
    rules: Paragraphs = ""
    cover_photo_id: UUID | None = None
    pairing_format: PairingFormat | None = None
    venue_name: Name
    venue_address: Address
    city: City
    time_zone: TimeZoneName = DEFAULT_TIME_ZONE
    starts_at: Instant
    ends_at: Instant
    age_min: Age
    age_max: Age
    capacity: Capacity
    seat_quotas: SeatQuotas = Field(default_factory=dict)
    price_pence: PricePence
    currency: Literal["GBP"] = "GBP"
    early_access_from: Instant
    public_sale_from: Instant


class EventChanges(ApiModel):
    """An omitted field keeps its value. Only coverPhotoId and pairingFormat accept null."""

    # Without this, a misspelt field or a status would be ignored and reported as saved.
    model_config = ConfigDict(extra="forbid")

    title: Name | None = None
    type: EventType | None = None
    description: Paragraphs | None = None
    rules: Paragraphs | None = None
    cover_photo_id: UUID | None = None
    pairing_format: PairingFormat | None = None
    venue_name: Name | None = None
    venue_address: Address | None = None
    city: City | None = None
    time_zone: TimeZoneName | None = None
    starts_at: Instant | None = None
    ends_at: Instant | None = None
    age_min: Age | None = None
    age_max: Age | None = None
    capacity: Capacity | None = None
    seat_quotas: SeatQuotas | None = None
    price_pence: PricePence | None = None
    currency: Literal["GBP"] | None = None
    early_access_from: Instant | None = None
    public_sale_from: Instant | None = None


class EventDuplication(ApiModel):
    date: datetime.date = Field(
        ge=datetime.date(2000, 1, 1),
        lt=datetime.date(2100, 1, 1),
        description="The copy's start date in the event's time zone",
    )


def merge_event_input(event: Event, changes: Mapping[str, object]) -> EventInput:
    """Return event's editable columns overridden by changes, which is keyed by column name."""
    values_by_alias = {
        field.alias: changes.get(name, getattr(event, name))
        for name, field in EventInput.model_fields.items()
    }
    try:
        return EventInput.model_validate(values_by_alias)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error
