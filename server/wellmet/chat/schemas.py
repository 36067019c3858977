from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wellmet.core.pagination import MAX_PAGE_SIZE
from wellmet.core.schemas import ApiModel, Text

MAX_MESSAGE_LENGTH = 1000
HISTORY_PAGE_SIZE = 50

# 0 is the position before the first message.
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class JoinRequest(ApiModel):
    match_id: UUID


class MessageRequest(ApiModel):
    match_id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    client_message_id: Annotated[Text, Field(min_length=1, max_length=64)] | None = None


class MessageListQuery(ApiModel):
    after_sequence: SequenceNumber | None = Field(
        default=None, description="List the messages after this one, oldest first"
    )
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = HISTORY_PAGE_SIZE


class MessageResponse(ApiModel):
    id: UUID
    match_id: UUID
    sender_id: UUID
    sequence: int = Field(description="Counts from 1 in each match, without gaps")
    client_message_id: str | None
    text: str
    created_at: datetime


class ReadPositionUpdate(ApiModel):
    sequence: SequenceNumber
