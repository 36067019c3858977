"""The payload of each kind of notification. A user gets one notification per deduplication key."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, ClassVar, Self, get_args
from uuid import UUID, uuid4

from pydantic import Field

from wellmet.core.schemas import ApiModel
from wellmet.events.models import Event
from wellmet.events.records import EventRecord
from wellmet.notifications.kinds import NotificationKind


def build_deduplication_key(kind: NotificationKind, *parts: UUID | int) -> str:
    return ":".join(str(part) for part in (kind, *parts))


class NotificationPayload(ApiModel):
    kind: ClassVar[NotificationKind]

    def get_deduplication_key(self) -> str:
        raise NotImplementedError

    def is_expired(self, now: datetime) -> bool:
        """An expired notification stays in the inbox, but is not displayed or e-mailed."""
        return False


class EventPayload(NotificationPayload):
    """A payload that describes its event as it was when the notification was recorded."""

    event_id: UUID
    event_title: str
    starts_at: datetime
    time_zone: str
    venue_name: str
    city: str

    @classmethod
    def from_event(cls, event: Event | EventRecord, **fields: object) -> Self:
        return cls(
            event_id=event.id,
            event_title=event.title,
            starts_at=event.starts_at,
            time_zone=event.time_zone,
            venue_name=event.venue_name,
            city=event.city,
            **fields,
        )

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.event_id)


class BookingPayload(EventPayload):
    booking_id: UUID

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.booking_id)


class ReminderPayload(BookingPayload):
    def get_deduplication_key(self) -> str:
        """Include starts_at, so that a moved event has reminders of its own."""
        return build_deduplication_key(self.kind, self.event_id, int(self.starts_at.timestamp()))

    def is_expired(self, now: datetime) -> bool:
        return now >= self.starts_at


class Reminder24hPayload(ReminderPayload):
    kind = NotificationKind.REMINDER_24H


class Reminder2hPayload(ReminderPayload):
    kind = NotificationKind.REMINDER_2H


class PicksOpenPayload(EventPayload):
    kind = NotificationKind.PICKS_OPEN

    pick_deadline: datetime

    def is_expired(self, now: datetime) -> bool:
        return now >= self.pick_deadline


class RoundResultPayload(EventPayload):
    kind = NotificationKind.ROUND_RESULT

    match_count: int


class FeedbackRequestPayload(EventPayload):
    kind = NotificationKind.FEEDBACK_REQUEST


class NewEventPayload(EventPayload):
    kind = NotificationKind.NEW_EVENT

    is_early_access: bool

    def is_expired(self, now: datetime) -> bool:
        return now >= self.starts_at


class TicketConfirmedPayload(BookingPayload):
    kind = NotificationKind.TICKET_CONFIRMED


class TicketRefundedPayload(BookingPayload):
    """A ticket ended with a refund. amount_pence is 0 for a free ticket."""

    kind = NotificationKind.TICKET_REFUNDED

    amount_pence: int
    currency: str


class ChargeRefundedPayload(BookingPayload):
    """A charge bought no ticket: it came after the hold had ended, or it was a duplicate."""

    kind = NotificationKind.CHARGE_REFUNDED

    payment_id: UUID
    amount_pence: int
    currency: str
    is_duplicate: bool

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.payment_id)


class WaitlistOfferPayload(BookingPayload):
    kind = NotificationKind.WAITLIST_OFFER

    expires_at: datetime

    def is_expired(self, now: datetime) -> bool:
        return now >= self.expires_at


class EventChangedPayload(BookingPayload):
    kind = NotificationKind.EVENT_CHANGED

    has_time_changed: bool
    has_venue_changed: bool
    # Every edit is announced, including one that restores earlier values.
    change_id: UUID = Field(default_factory=uuid4)

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.change_id)


class EventCancelledPayload(EventPayload):
    """booking_id is None, and refund_pence 0, for a user who had no ticket."""

    kind = NotificationKind.EVENT_CANCELLED

    booking_id: UUID | None
    refund_pence: int
    currency: str


class NewMessagePayload(NotificationPayload):
    """A chat has unread messages. Their text is left out, since lock screens are not private."""

    kind = NotificationKind.NEW_MESSAGE

    match_id: UUID
    sender_id: UUID
    sender_first_name: str
    chat_expires_at: datetime

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.match_id)

    def is_expired(self, now: datetime) -> bool:
        return now >= self.chat_expires_at


class PhotoRemovedPayload(NotificationPayload):
    kind = NotificationKind.PHOTO_REMOVED

    photo_id: UUID

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.photo_id)


class NewReportPayload(NotificationPayload):
    kind = NotificationKind.NEW_REPORT

    report_id: UUID

    def get_deduplication_key(self) -> str:
        return build_deduplication_key(self.kind, self.report_id)


AnyPayload = (
    Reminder24hPayload
    | Reminder2hPayload
    | PicksOpenPayload
    | RoundResultPayload
    | NewMessagePayload
    | FeedbackRequestPayload
    | NewEventPayload
    | TicketConfirmedPayload
    | TicketRefundedPayload
    | ChargeRefundedPayload
    | WaitlistOfferPayload
    | EventChangedPayload
    | EventCancelledPayload
    | PhotoRemovedPayload
    | NewReportPayload
)

_PAYLOAD_TYPE_BY_KIND: dict[str, type[AnyPayload]] = {
    payload_type.kind: payload_type for payload_type in get_args(AnyPayload)
}


def parse_payload(kind: str, payload: Mapping[str, Any]) -> AnyPayload:
    return _PAYLOAD_TYPE_BY_KIND[kind].model_validate(payload)
