"""The stage that an event has reached, which decides the next step for staff."""

from datetime import datetime
from enum import StrEnum

from wellmet.check_ins.rules import get_event_day
from wellmet.events.models import Event, EventStatus


class EventPhase(StrEnum):
    """EventStatus, with the published status divided into three by the time."""

    DRAFT = "draft"
    UPCOMING = "upcoming"
    EVENT_DAY = "event_day"
    PICKS_OPEN = "picks_open"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


def get_event_phase(event: Event, *, now: datetime) -> EventPhase:
    if event.status is not EventStatus.PUBLISHED:
        return EventPhase(event.status)
    if now >= event.ends_at:
        return EventPhase.PICKS_OPEN
    day_start, _ = get_event_day(event)
    return EventPhase.EVENT_DAY if now >= day_start else EventPhase.UPCOMING
