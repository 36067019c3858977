from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from wellmet.core.schemas import ApiModel
from wellmet.events.schemas import EventSummary
from wellmet.users.schemas import UserResponse


class AffectedTicket(ApiModel):
    booking_id: UUID
    event: EventSummary
    amount_pence: int
    currency: str
    is_refundable: bool


class AffectedChat(ApiModel):
    match_id: UUID
    first_name: str | None
    thumbnail_url: str | None


class DeletionPreview(ApiModel):
    """What deleting the account now would do."""

    tickets: list[AffectedTicket]
    refund_pence: int
    forfeit_pence: int
    waitlist_count: int
    chats: list[AffectedChat] = Field(description="The open chats")
    is_last_staff: bool = Field(description="If true, deletion is refused")


class ExportLink(ApiModel):
    url: str
    expires_at: datetime


class DataExport(ApiModel):
    exported_at: datetime
    account: UserResponse
    records: dict[str, list[dict[str, Any]]] = Field(description="The user's rows, by subject")
