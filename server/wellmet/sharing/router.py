"""The public page that a shared event link opens."""

from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from wellmet.core.context import AppContext, Context
from wellmet.core.templates import render_page
from wellmet.events.models import Event, EventType
from wellmet.events.sale_rules import count_seats_left, get_sale_state
from wellmet.photos.urls import build_cover_url
from wellmet.users.age import MAX_AGE

DEFAULT_COVER_DIRECTORY = Path(__file__).parent / "covers"

router = APIRouter(prefix="/share", tags=["sharing"])


async def _find_announced_event(context: AppContext, event_id: str) -> Event | None:
    try:
        primary_key = UUID(event_id)
    except ValueError:
        return None
    async with context.database.open_read_session() as session:
        event = await session.get(Event, primary_key)
    return event if event and event.published_at else None


@router.get("/events/{event_id}", response_class=HTMLResponse)
async def get_shared_event_page(event_id: str, context: Context) -> HTMLResponse:
    """event_id is any text, so that a truncated link gets a page rather than a JSON error."""
    settings = context.settings
    event = await _find_announced_event(context, event_id)
    if event is None:
        return render_page(settings, "event_not_found", status_code=404)

    image_url = (
        build_cover_url(settings, event.cover_photo_id)
        if event.cover_photo_id
        else f"{settings.public_url}/share/covers/{event.type}"
    )
    sale_state = get_sale_state(
        event, seats_left=count_seats_left(event, gender=None), now=context.clock.get_time()
    )
    return render_page(
        settings, "event", event=event, image_url=image_url, sale_state=sale_state, max_age=MAX_AGE
    )


@router.get("/covers/{event_type}", response_class=FileResponse)
async def get_default_cover(event_type: EventType) -> FileResponse:
    """Return the artwork of an event type as JPEG, because link previews do not render SVG."""
    return FileResponse(
        DEFAULT_COVER_DIRECTORY / f"{event_type}.jpg",
        headers={"Cache-Control": "public, max-age=86400"},
    )
