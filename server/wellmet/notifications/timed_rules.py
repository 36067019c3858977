"""When each timed kind is due, and for whom. The jobs and the phone's schedule share these."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.events.models import PICK_WINDOW, Event, EventStatus
from wellmet.feedback.models import Feedback
from wellmet.matching.models import HAS_RESPONDED, PickSubmission
from wellmet.notifications.payloads import (
    FeedbackRequestPayload,
    PicksOpenPayload,
    Reminder2hPayload,
    Reminder24hPayload,
)

type TimedPayload = (
    Reminder24hPayload | Reminder2hPayload | PicksOpenPayload | FeedbackRequestPayload
)

FIRST_REMINDER_OFFSET = timedelta(hours=-24)
SECOND_REMINDER_OFFSET = timedelta(hours=-2)


@dataclass(frozen=True, kw_only=True, eq=False)
class TimedRule:
    """A kind that is due at anchor + due_offset, and is sent late until anchor + expiry_offset."""

    payload_type: type[TimedPayload]
    anchor: SQLColumnExpression[datetime]
    due_offset: timedelta
    expiry_offset: timedelta
    event_statuses: tuple[EventStatus, ...] = (EventStatus.PUBLISHED,)
    # A condition on a booking joined to its event.
    is_recipient: ColumnElement[bool]

    def build_payload(self, event: Event, booking: Booking) -> TimedPayload:
        # Each payload type keeps only the fields that it declares.
        return self.payload_type.from_event(
            event, booking_id=booking.id, pick_deadline=event.ends_at + PICK_WINDOW
        )


def _is_paid_before(offset: timedelta) -> ColumnElement[bool]:
    return (Booking.status == BookingStatus.PAID) & (Booking.paid_at < Event.starts_at + offset)


_IS_CHECKED_IN = Booking.status == BookingStatus.CHECKED_IN
_HAS_ANSWERED_PICKS = exists().where(
    PickSubmission.event_id == Booking.event_id,
    PickSubmission.user_id == Booking.user_id,
    HAS_RESPONDED,
)
_HAS_GIVEN_FEEDBACK = exists().where(
    Feedback.event_id == Booking.event_id, Feedback.user_id == Booking.user_id
)

TIMED_RULES = (
    TimedRule(
        payload_type=Reminder24hPayload,
        anchor=Event.starts_at,
        due_offset=FIRST_REMINDER_OFFSET,
        expiry_offset=SECOND_REMINDER_OFFSET,
        is_recipient=_is_paid_before(FIRST_REMINDER_OFFSET),
    ),
    TimedRule(
        payload_type=Reminder2hPayload,
        anchor=Event.starts_at,
        due_offset=SECOND_REMINDER_OFFSET,
        expiry_offset=timedelta(0),
        is_recipient=_is_paid_before(SECOND_REMINDER_OFFSET),
    ),
    TimedRule(
        payload_type=PicksOpenPayload,
        anchor=Event.ends_at,
        due_offset=timedelta(0),
        expiry_offset=PICK_WINDOW,
        is_recipient=_IS_CHECKED_IN & ~_HAS_ANSWERED_PICKS,
    ),
    TimedRule(
        payload_type=FeedbackRequestPayload,
        anchor=Event.ends_at,
        due_offset=timedelta(hours=2),
        expiry_offset=timedelta(days=3),
        event_statuses=(EventStatus.PUBLISHED, EventStatus.COMPLETED),
        is_recipient=_IS_CHECKED_IN & ~_HAS_GIVEN_FEEDBACK,
    ),
)
