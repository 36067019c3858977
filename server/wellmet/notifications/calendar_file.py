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
from wellmet.events.models import Event
from wellmet.sharing.urls import build_event_page_url

CALENDAR_FILE_NAME = "wellmet-event.ics"
CALENDAR_FILE_PATH = "/events/{event_id}/calendar.ics"
LINK_LIFETIME = timedelta(minutes=5)


def build_calendar_file(settings: Settings, event: Event, *, now: datetime) -> bytes:
    """The file has no booking code, because people share their calendars."""
    entry = icalendar.Event.new(
        # With the same uid and a higher sequence, a later file replaces the earlier entry.
        uid=f"{event.id}@{urlsplit(settings.public_url).hostname}",
        sequence=max(0, int((now - event.created_at).total_seconds())),
        stamp=now,
        start=event.starts_at,
        end=event.ends_at,
        summary=event.title,
        location=f"{event.venue_name}, {event.venue_address}, {event.city}",
        description=f"{event.description}\n\nYour ticket is in the Wellmet app.",
        url=build_event_page_url(settings, event.id),
        classification=icalendar.CLASS.PRIVATE,
    )
    calendar = icalendar.Calendar.new(prodid="-//Wellmet//Tickets//EN")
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
