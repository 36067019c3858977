"""When an event's matching round accepts picks."""

from datetime import datetime
from enum import StrEnum

from wellmet.events.models import PICK_WINDOW, Event, EventStatus
from wellmet.matching.errors import PicksClosedError, PicksNotOpenError


class MatchingRoundState(StrEnum):
    NOT_OPEN = "not_open"
    OPEN = "open"
    CLOSED = "closed"


def get_round_state(event: Event, *, now: datetime) -> MatchingRoundState:
    if event.status in (EventStatus.COMPLETED, EventStatus.CANCELLED):
        return MatchingRoundState.CLOSED
    if event.status is EventStatus.DRAFT or now < event.ends_at:
        return MatchingRoundState.NOT_OPEN
    if now < event.ends_at + PICK_WINDOW:
        return MatchingRoundState.OPEN
    return MatchingRoundState.CLOSED


def validate_round_not_closed(event: Event, *, now: datetime) -> None:
    if get_round_state(event, now=now) is MatchingRoundState.CLOSED:
        raise PicksClosedError(f"the matching round of event_id={event.id} is closed")


def validate_round_open(event: Event, *, now: datetime) -> None:
    validate_round_not_closed(event, now=now)
    if get_round_state(event, now=now) is MatchingRoundState.NOT_OPEN:
        raise PicksNotOpenError(f"now={now} is before ends_at={event.ends_at}")
