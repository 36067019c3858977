"""Conversion of stored events to API responses."""

from datetime import datetime
from typing import Any

from wellmet.bookings.models import TICKET_STATUSES
from wellmet.core.settings import Settings
from wellmet.events.models import Event
from wellmet.events.records import EventRecord
from wellmet.events.sale_rules import (
    Participation,
    Viewer,
    count_seats_left,
    get_sale_state,
    get_viewer_action,
)
from wellmet.events.schemas import EventResponse, EventSummary
from wellmet.photos.models import PhotoSize
from wellmet.photos.urls import build_cover_url


def get_event_fields(settings: Settings, event: Event | EventRecord) -> dict[str, Any]:
    """Return event's columns and cover URLs, from which a response model takes what it declares."""
    fields = event._asdict() if isinstance(event, EventRecord) else dict(vars(event))
    photo_id = event.cover_photo_id
    fields["cover_url"] = photo_id and build_cover_url(settings, photo_id)
    fields["cover_thumbnail_url"] = photo_id and build_cover_url(
        settings, photo_id, PhotoSize.THUMBNAIL
    )
    return fields


def build_event_summary(settings: Settings, event: Event | EventRecord) -> EventSummary:
    return EventSummary.model_validate(get_event_fields(settings, event))


def get_participation(record: EventRecord, *, now: datetime) -> Participation | None:
    if record.booking_status in TICKET_STATUSES:
        return Participation.TICKET
    if record.hold_expires_at is not None and now < record.hold_expires_at:
        return Participation.OFFER if record.is_offer else Participation.HOLD
    return Participation.WAITLIST if record.is_on_waitlist else None


def build_event_response(
    settings: Settings, record: EventRecord, *, viewer: Viewer, now: datetime
) -> EventResponse:
    seats_left = count_seats_left(record, viewer.gender)
    participation = get_participation(record, now=now)
    return EventResponse(
        **get_event_fields(settings, record),
        has_seat_quotas=bool(record.seat_quotas),
        seats_left=seats_left,
        sale_state=get_sale_state(record, seats_left=seats_left, now=now),
        viewer_action=get_viewer_action(record, viewer, participation=participation, now=now),
        viewer_booking_id=record.booking_id if participation else None,
    )
