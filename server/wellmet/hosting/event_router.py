"""Staff routes that write an event."""

from uuid import UUID

from fastapi import APIRouter

from wellmet.auth.dependencies import StaffUser
from wellmet.core.context import AppContext, Context
from wellmet.events import editing, lifecycle
from wellmet.events.inputs import EventChanges, EventDuplication, EventInput
from wellmet.events.models import Event
from wellmet.events.responses import get_event_fields
from wellmet.events.service import get_event, lock_event
from wellmet.hosting.schemas import StaffEvent
from wellmet.workflows.cancel_event import cancel_event
from wellmet.workflows.update_event import update_event

router = APIRouter(prefix="/events")


def _build_response(context: AppContext, event: Event) -> StaffEvent:
    return StaffEvent.model_validate(get_event_fields(context.settings, event))


@router.post("", status_code=201)
async def create_event(event_input: EventInput, context: Context) -> StaffEvent:
    """Create a draft."""
    async with context.database.begin_transaction() as session:
        event = await editing.create_draft(session, event_input, now=context.clock.get_time())
    return _build_response(context, event)


@router.patch("/{event_id}")
async def edit_event(event_id: UUID, changes: EventChanges, context: Context) -> StaffEvent:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        event = await update_event(session, event_id=event_id, changes=changes, now=now)
    return _build_response(context, event)


@router.post("/{event_id}/duplicate", status_code=201)
async def duplicate_event(
    event_id: UUID, duplication: EventDuplication, context: Context
) -> StaffEvent:
    """Copy an event to a draft on another date, at the same local time."""
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        event = await get_event(session, event_id)
        draft = await editing.create_duplicate(session, event, start_date=duplication.date, now=now)
    return _build_response(context, draft)


@router.post("/{event_id}/publish")
async def publish_event(event_id: UUID, context: Context) -> StaffEvent:
    async with context.database.begin_transaction() as session:
        event = await lock_event(session, event_id)
        lifecycle.mark_event_published(event, now=context.clock.get_time())
    return _build_response(context, event)


@router.post("/{event_id}/unpublish")
async def unpublish_event(event_id: UUID, context: Context) -> StaffEvent:
    """Return an event without bookings to draft."""
    async with context.database.begin_transaction() as session:
        event = await lock_event(session, event_id)
        await lifecycle.return_event_to_draft(session, event)
    return _build_response(context, event)


@router.post("/{event_id}/cancel")
async def cancel_and_refund_event(
    event_id: UUID, current_user: StaffUser, context: Context
) -> StaffEvent:
    """Cancel an event for good and queue a refund of every ticket. A draft is discarded."""
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        event = await cancel_event(session, event_id=event_id, actor_id=current_user.id, now=now)
    return _build_response(context, event)
