"""Rendering an outbox row as a MIME message."""

from datetime import datetime
from email.message import EmailMessage

from wellmet.core.formatting import format_date, format_time_range
from wellmet.core.settings import Settings
from wellmet.core.templates import render_email
from wellmet.events.models import Event
from wellmet.notifications.calendar_file import CALENDAR_FILE_NAME, build_calendar_file
from wellmet.notifications.email_content import UNREAD_MESSAGE_CONTENT, build_email_content
from wellmet.notifications.kinds import TOGGLE_BY_KIND, NotificationKind
from wellmet.notifications.models import OutgoingEmail
from wellmet.notifications.payloads import parse_payload
from wellmet.sharing.urls import build_event_page_url


def build_email_message(
    settings: Settings, email: OutgoingEmail, *, recipient: str, event: Event | None, now: datetime
) -> EmailMessage | None:
    """Render email with the current details of event. Return None if its payload has expired."""
    if email.kind is NotificationKind.NEW_MESSAGE:
        content = UNREAD_MESSAGE_CONTENT
    else:
        payload = parse_payload(email.kind, email.payload)
        if payload.is_expired(now):
            return None
        content = build_email_content(payload)

    message = render_email(
        settings,
        "notification",
        recipient=recipient,
        subject=content.subject,
        now=email.created_at,
        message_id=str(email.id),
        content=content,
        event=_format_event(settings, event) if event and content.link_label else None,
        has_toggle=email.kind in TOGGLE_BY_KIND,
    )
    message["Auto-Submitted"] = "auto-generated"
    if event and content.has_calendar_file:
        message.add_attachment(
            build_calendar_file(settings, event, now=now),
            maintype="text",
            subtype="calendar",
            filename=CALENDAR_FILE_NAME,
            params={"charset": "utf-8"},
        )
    return message


def _format_event(settings: Settings, event: Event) -> dict[str, str]:
    return {
        "title": event.title,
        "date": format_date(event.starts_at, event.time_zone),
        "time_range": format_time_range(event.starts_at, event.ends_at, event.time_zone),
        "venue_name": event.venue_name,
        "address": f"{event.venue_address}, {event.city}",
        "url": build_event_page_url(settings, event.id),
    }
