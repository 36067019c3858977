from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from wellmet.core.schemas import ApiModel, Text
from wellmet.notifications.kinds import TOGGLE_BY_KIND, NotificationKind, Toggle
from wellmet.notifications.payloads import AnyPayload


class NotificationContent(ApiModel):
    payload: AnyPayload

    @computed_field
    def kind(self) -> NotificationKind:
        return self.payload.kind

    @computed_field(description="The same for a scheduled notification and its inbox entry")
    def key(self) -> str:
        return self.payload.get_deduplication_key()

    @computed_field(description="Null for a kind that is always sent")
    def toggle(self) -> Toggle | None:
        return TOGGLE_BY_KIND.get(self.payload.kind)


class NotificationResponse(NotificationContent):
    id: UUID
    created_at: datetime
    read_at: datetime | None


class ScheduledNotification(NotificationContent):
    due_at: datetime


class NotificationSummary(ApiModel):
    unread_count: int
    displayable: list[NotificationResponse] = Field(
        description="The newest unread notifications that have not expired"
    )
    scheduled: list[ScheduledNotification] = Field(
        description="What the phone should schedule locally, soonest first"
    )


class NotificationReadRequest(ApiModel):
    key: Annotated[Text, Field(max_length=200)]


class NotificationPrefs(ApiModel):
    reminders: bool
    matches: bool
    feedback: bool
    releases: bool


class PushTokenUpdate(ApiModel):
    push_token: Annotated[Text, Field(min_length=1, max_length=200)]


class CalendarLink(ApiModel):
    url: str
