"""Staff routes that read events and their figures."""

from uuid import UUID

from fastapi import APIRouter

from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.events.service import get_event
from wellmet.hosting.dashboard import build_dashboard
from wellmet.hosting.listing import list_event_group
from wellmet.hosting.schemas import (
    CancellationRefunds,
    EventDashboard,
    EventGroup,
    StaffEventListItem,
)
from wellmet.payments.reports import sum_event_payments

router = APIRouter(prefix="/events")


@router.get("")
async def list_staff_events(
    context: Context,
    group: EventGroup = EventGroup.CURRENT,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[StaffEventListItem]:
    return await list_event_group(context, group=group, cursor=cursor, limit=limit)


@router.get("/{event_id}")
async def get_event_dashboard(event_id: UUID, context: Context) -> EventDashboard:
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
        return await build_dashboard(session, context.settings, event, now=context.clock.get_time())


@router.get("/{event_id}/cancellation-preview")
async def preview_event_cancellation(event_id: UUID, context: Context) -> CancellationRefunds:
    """Return the refunds that cancelling the event would make now."""
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
        totals = await sum_event_payments(session, event_id=event_id)
    return CancellationRefunds(
        refund_count=totals.ticket_count, refund_pence=totals.ticket_pence, currency=event.currency
    )
