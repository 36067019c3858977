"""An event as an iCalendar file, and the signed link at which a ticket holder downloads it."""

from datetime import datetime, timedelta
from urllib.parse import urlsplit
from uuid import UUID

import icalendar
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import TICKET_STATUSES, Booking
from wellmet.core.errors import NotFoundError
from wellmet.core.settings import Settings
from wellmet.core.signing import create_signed_url
from wellmet.events.models import Event, EventStatus
from wellmet.sharing.urls import build_event_page_url

CALENDAR_FILE_NAME = "wellmet-event.ics"
CALENDAR_FILE_PATH = "/events/{event_id}/calendar.ics"
LINK_LIFETIME = timedelta(minutes=5)


def build_calendar_file(settings: Settings, event: Event, *, now: datetime) -> bytes:
    """The file has no booking code, because people share their calendars."""
    entry = icalendar.Event()
    # With the same UID and a higher SEQUENCE, a later file replaces the earlier entry.
    entry.add("uid", f"{event.id}@{urlsplit(settings.public_url).hostname}")
    entry.add("sequence", max(0, int((now - event.created_at).total_seconds())))
    entry.add("dtstamp", now)
    entry.add("dtstart", event.starts_at)
    entry.add("dtend", event.ends_at)
    entry.add("summary", event.title)
    entry.add("location", f"{event.venue_name}, {event.venue_address}, {event.city}")
    entry.add("description", f"{event.description}\n\nYour ticket is in the Wellmet app.")
    entry.add("url", build_event_page_url(settings, event.id))
    entry.add("status", "CANCELLED" if event.status is EventStatus.CANCELLED else "CONFIRMED")
    entry.add("class", "PRIVATE")

    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Wellmet//Tickets//EN")
    calendar.add("version", "2.0")
    calendar.add_component(entry)
    content: bytes = calendar.to_ical()
    return content


async def create_calendar_url(
    session: AsyncSession, settings: Settings, *, booking_id: UUID, user_id: UUID, now: datetime
) -> str:
    event_id = await session.scalar(
        select(Booking.event_id).where(
            Booking.id == booking_id,
            Booking.user_id == user_id,
            Booking.status.in_(TICKET_STATUSES),
        )
    )
    if event_id is None:
        raise NotFoundError(f"the user has no ticket with booking_id={booking_id}")
    return create_signed_url(
        settings, path=CALENDAR_FILE_PATH.format(event_id=event_id), expires_at=now + LINK_LIFETIME
    )
