from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wellmet.audit.models import AuditAction
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from wellmet.core.schemas import ApiModel, Text
from wellmet.events.schemas import EventSummary
from wellmet.moderation.models import ReportReason, ReportResolution
from wellmet.users.models import Role


class ReportCreation(ApiModel):
    reported_id: UUID
    match_id: UUID | None = Field(default=None, description="Set for a report from a chat")
    event_id: UUID | None = Field(
        default=None,
        description="The event of the picks grid. Defaults to the latest that both users attended",
    )
    reason: ReportReason
    note: Annotated[Text, Field(max_length=1000)] = ""


class ReportReceipt(ApiModel):
    id: UUID
    created_at: datetime


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ReportDecision(ApiModel):
    resolution: ReportResolution
    photo_id: UUID | None = Field(default=None, description="Required for photo_removed")


class OpenReportCount(ApiModel):
    count: int


class MemberSummary(ApiModel):
    """An account as staff see it. Staff never see gender, preferences or a birth date here."""

    id: UUID
    email: str | None
    first_name: str | None
    thumbnail_url: str | None
    role: Role
    early_access: bool
    suspended_at: datetime | None
    is_deleted: bool


class MemberPhoto(ApiModel):
    id: UUID
    url: str


class MemberProfile(MemberSummary):
    age: int | None
    city: str | None
    bio: str
    photos: list[MemberPhoto]
    created_at: datetime
    attended_event_count: int
    upcoming_ticket_count: int


class ReportSummary(ApiModel):
    id: UUID
    reason: ReportReason
    reporter: MemberSummary
    reported: MemberSummary
    created_at: datetime
    resolution: ReportResolution | None
    resolved_at: datetime | None


class ReportDetail(ReportSummary):
    reported: MemberProfile
    note: str
    event: EventSummary
    has_thread: bool = Field(description="False for a report from the picks grid")
    resolved_by: MemberSummary | None
    other_reports: list[ReportSummary] = Field(description="On the same person, newest first")


class EvidenceMessageResponse(ApiModel):
    sequence: int
    is_from_reported: bool
    text: str
    sent_at: datetime


class MemberSearchQuery(ApiModel):
    search: Annotated[
        Text, Field(max_length=254, description="A prefix of a first name or an e-mail address")
    ] = ""
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class MemberDetail(MemberProfile):
    reports: list[ReportSummary] = Field(description="On this member, newest first")


class MemberUpdate(ApiModel):
    early_access: bool | None = None
    role: Role | None = None


class AuditEntryResponse(ApiModel):
    id: int
    action: AuditAction
    actor: MemberSummary
    event_title: str | None
    amount_pence: int | None
    created_at: datetime
