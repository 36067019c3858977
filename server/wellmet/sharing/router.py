from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from wellmet.core.context import Context
from wellmet.events.models import EventType
from wellmet.sharing.event_page import render_event_page

DEFAULT_COVER_DIRECTORY = Path(__file__).parent / "covers"
PAGE_FONT_PATH = Path(__file__).parent / "fonts" / "PlusJakartaSans-Latin.woff2"
ASSET_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(prefix="/share", tags=["sharing"])


@router.get("/events/{event_id}", response_class=HTMLResponse)
async def get_shared_event_page(event_id: str, context: Context) -> HTMLResponse:
    """event_id is any text, so that a truncated link gets a page rather than a JSON error."""
    return await render_event_page(context, event_id)


@router.get("/covers/{event_type}", response_class=FileResponse)
async def get_default_cover(event_type: EventType) -> FileResponse:
    """Return the artwork of an event type as JPEG, because link previews do not render SVG."""
    return FileResponse(DEFAULT_COVER_DIRECTORY / f"{event_type}.jpg", headers=ASSET_HEADERS)


@router.get("/font", response_class=FileResponse)
async def get_page_font() -> FileResponse:
    """Return the app's typeface for the public pages, which load nothing from other origins."""
    return FileResponse(PAGE_FONT_PATH, media_type="font/woff2", headers=ASSET_HEADERS)
