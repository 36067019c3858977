from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wellmet.core.schemas import ApiModel
from wellmet.events.schemas import EventSummary
from wellmet.matching.models import MatchState
from wellmet.matching.round_state import MatchingRoundState

# This many ids fit in the JSON body limit.
MAX_PICK_COUNT = 1500


class CandidateResponse(ApiModel):
    id: UUID
    first_name: str
    photo_url: str | None
    badge_number: int | None


class PicksUpdate(ApiModel):
    user_ids: Annotated[set[UUID], Field(max_length=MAX_PICK_COUNT)]


class OptOutUpdate(ApiModel):
    is_opted_out: bool


class RoundSchedule(ApiModel):
    event: EventSummary
    state: MatchingRoundState
    opens_at: datetime
    closes_at: datetime


class PicksResponse(RoundSchedule):
    """The caller's own part in a matching round."""

    user_ids: list[UUID] = Field(description="Empty unless the round is open")
    submitted_at: datetime | None
    is_opted_out: bool


class RoundTotals(ApiModel):
    """Counts for staff. A count of picks would reveal non-mutual ones, so there is none."""

    checked_in_count: int
    submitted_count: int = Field(description="Attendees who submitted picks or opted out")
    match_count: int | None = Field(description="Null until matching has run")
    matched_attendee_count: int | None = Field(description="Null until matching has run")


class MatchingRoundResponse(RoundSchedule, RoundTotals):
    pass


class MatchedUser(ApiModel):
    id: UUID
    first_name: str
    bio: str
    photo_urls: list[str]
    thumbnail_url: str | None


class MessagePreview(ApiModel):
    sender_id: UUID
    text: str
    created_at: datetime


class MatchResponse(ApiModel):
    id: UUID
    event: EventSummary
    other_user: MatchedUser
    state: MatchState
    created_at: datetime
    chat_expires_at: datetime
    is_new: bool = Field(description="The caller has not opened the chat yet")
    unread_count: int
    last_message: MessagePreview | None


class UnreadMatchCount(ApiModel):
    count: int = Field(description="Open chats that are new or have an unread message")
