"""The public page that a shared event link opens."""

from uuid import UUID

from fastapi.responses import HTMLResponse

from wellmet.core.context import AppContext
from wellmet.core.formatting import format_amount, format_date, format_time, format_time_range
from wellmet.core.settings import Settings
from wellmet.core.templates import render_page
from wellmet.events.models import Event
from wellmet.events.sale_rules import count_seats_left, get_sale_state
from wellmet.photos.urls import build_cover_url
from wellmet.sharing.urls import build_event_page_url
from wellmet.users.age import MAX_AGE


async def _find_announced_event(context: AppContext, event_id: str) -> Event | None:
    try:
        primary_key = UUID(event_id)
    except ValueError:
        return None
    async with context.database.open_read_session() as session:
        event = await session.get(Event, primary_key)
    return event if event and event.published_at else None


def _build_image_url(settings: Settings, event: Event) -> str:
    if event.cover_photo_id:
        return build_cover_url(settings, event.cover_photo_id)
    return f"{settings.public_url}/share/covers/{event.type}"


def _format_age_band(event: Event) -> str:
    upper_bound = "+" if event.age_max == MAX_AGE else f"–{event.age_max}"
    return f"Ages {event.age_min}{upper_bound}"


async def render_event_page(context: AppContext, event_id: str) -> HTMLResponse:
    settings = context.settings
    event = await _find_announced_event(context, event_id)
    if event is None:
        return render_page(settings, "event_not_found", status_code=404)
    seats_left = count_seats_left(event, gender=None)
    return render_page(
        settings,
        "event",
        event=event,
        page_url=build_event_page_url(settings, event.id),
        image_url=_build_image_url(settings, event),
        sale_state=get_sale_state(event, seats_left=seats_left, now=context.clock.get_time()),
        date=format_date(event.starts_at, event.time_zone),
        start_time=format_time(event.starts_at, event.time_zone),
        time_range=format_time_range(event.starts_at, event.ends_at, event.time_zone),
        age_band=_format_age_band(event),
        price=format_amount(event.price_pence, event.currency) if event.price_pence else "Free",
    )
