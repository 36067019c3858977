from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wellmet.auth.dependencies import CurrentUser
from wellmet.core.context import Context
from wellmet.core.pagination import Page
from wellmet.events.listing import fetch_event_record, list_upcoming_events
from wellmet.events.responses import build_event_response
from wellmet.events.schemas import EventListQuery, EventResponse

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(
    query: Annotated[EventListQuery, Query()], current_user: CurrentUser, context: Context
) -> Page[EventResponse]:
    """List published events that have not started, soonest first."""
    return await list_upcoming_events(context, viewer=current_user, query=query)


@router.get("/{event_id}")
async def get_event(event_id: UUID, current_user: CurrentUser, context: Context) -> EventResponse:
    record = await fetch_event_record(context, event_id=event_id, viewer_id=current_user.id)
    return build_event_response(
        context.settings, record, viewer=current_user, now=context.clock.get_time()
    )
