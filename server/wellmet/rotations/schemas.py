from datetime import datetime
from uuid import UUID

from pydantic import Field

from wellmet.bookings.models import RotationSide
from wellmet.core.schemas import ApiModel, Instant
from wellmet.events.schemas import EventSummary
from wellmet.rotations.models import MAX_ROUND_COUNT, MAX_ROUND_MINUTES


class RotationSettings(ApiModel):
    round_count: int = Field(ge=1, le=MAX_ROUND_COUNT, description="Includes the started rounds")
    round_minutes: int = Field(ge=1, le=MAX_ROUND_MINUTES)
    excluded_booking_ids: list[UUID] = Field(
        default=[], max_length=1000, description="Checked-in attendees who do not take part"
    )


class RotationProgress(ApiModel):
    round_number: int = Field(ge=1, le=MAX_ROUND_COUNT)
    ends_at: Instant = Field(description="Set by the phone, which can start a round offline")


class RotationAttendee(ApiModel):
    booking_id: UUID
    first_name: str
    badge_number: int | None
    side: RotationSide | None


class RotationPairing(ApiModel):
    table_number: int
    booking_ids: list[UUID]


class RotationRound(ApiModel):
    number: int
    pairings: list[RotationPairing]
    bye_booking_ids: list[UUID]


class RotationPlan(ApiModel):
    settings: RotationSettings
    current_round_number: int = Field(description="0 before the first round")
    round_ends_at: datetime | None
    is_outdated: bool = Field(description="Check-ins changed since the next round was planned")
    rounds: list[RotationRound]


class RotationResponse(ApiModel):
    event: EventSummary
    attendees: list[RotationAttendee] = Field(description="Everyone who is checked in")
    plan: RotationPlan | None


class SchedulePartner(ApiModel):
    id: UUID = Field(description="The user id, as on the picks grid")
    first_name: str
    badge_number: int | None


class ScheduleRound(ApiModel):
    """One round of an attendee's schedule. A bye has no table or partner."""

    number: int
    table_number: int | None
    partner: SchedulePartner | None


class ScheduleResponse(ApiModel):
    event: EventSummary
    badge_number: int | None
    current_round_number: int
    round_ends_at: datetime | None
    rounds: list[ScheduleRound]
