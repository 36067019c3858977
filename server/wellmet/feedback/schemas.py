from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from wellmet.core.schemas import ApiModel, Text
from wellmet.events.schemas import EventSummary
from wellmet.feedback.models import MAX_RATING, MIN_RATING


class FeedbackInput(ApiModel):
    rating: Annotated[StrictInt, Field(ge=MIN_RATING, le=MAX_RATING)]
    comment: Annotated[Text, Field(max_length=1000)] | None = None


class OwnFeedback(ApiModel):
    event: EventSummary
    rating: int | None = Field(description="Null until the attendee has sent feedback")
    comment: str | None


class RatingCount(ApiModel):
    rating: int
    count: int


class FeedbackSummary(ApiModel):
    event: EventSummary
    attendee_count: int = Field(description="Attendees who could give feedback")
    response_count: int
    average_rating: float | None
    distribution: list[RatingCount] = Field(description="Every rating, highest first")


class FeedbackComment(ApiModel):
    """Has no author and no time, either of which would identify the attendee."""

    id: UUID
    rating: int
    comment: str
