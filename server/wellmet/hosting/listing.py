"""The event lists that staff browse."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, asc, desc, func, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wellmet.bookings.models import TICKET_STATUSES, Booking
from wellmet.core.context import AppContext
from wellmet.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.events.models import Event, EventStatus
from wellmet.events.responses import get_event_fields
from wellmet.hosting.phases import get_event_phase
from wellmet.hosting.schemas import EventGroup, StaffEventListItem


def _get_status_conditions(group: EventGroup, *, now: datetime) -> list[ColumnElement[bool]]:
    is_draft = Event.status == EventStatus.DRAFT
    match group:
        case EventGroup.CURRENT:
            return [Event.status == EventStatus.PUBLISHED, and_(is_draft, Event.starts_at > now)]
        case EventGroup.DRAFTS:
            return [is_draft]
        case EventGroup.PAST:
            # A cancelled event without published_at is a discarded draft.
            return [
                Event.status == EventStatus.COMPLETED,
                and_(Event.status == EventStatus.CANCELLED, Event.published_at.is_not(None)),
            ]


async def _count_tickets(session: AsyncSession, event_ids: list[UUID]) -> dict[UUID, int]:
    rows = await session.execute(
        select(Booking.event_id, func.count().label("ticket_count"))
        .where(Booking.event_id.in_(event_ids), Booking.status.in_(TICKET_STATUSES))
        .group_by(Booking.event_id)
    )
    return {row.event_id: row.ticket_count for row in rows}


async def list_event_group(
    context: AppContext, *, group: EventGroup, cursor: str | None, limit: int
) -> Page[StaffEventListItem]:
    """List past events latest first, and the other groups soonest first."""
    now = context.clock.get_time()
    is_descending = group is EventGroup.PAST
    direction = desc if is_descending else asc
    statement = (
        select(Event).order_by(direction(Event.starts_at), direction(Event.id)).limit(limit + 1)
    )
    if last_key := decode_cursor(cursor, TIME_AND_ID_KEY):
        key = tuple_(Event.starts_at, Event.id)
        statement = statement.where(key < last_key if is_descending else key > last_key)

    # One index range for each status: with OR, PostgreSQL would sort every matching event.
    branches = [statement.where(condition) for condition in _get_status_conditions(group, now=now)]
    listed_event = aliased(Event, union_all(*branches).subquery())
    async with context.database.open_read_session() as session:
        fetched_events = await session.scalars(
            select(listed_event)
            .order_by(direction(listed_event.starts_at), direction(listed_event.id))
            .limit(limit + 1)
        )
        events, next_cursor = split_page(
            fetched_events.all(), limit=limit, get_key=lambda event: (event.starts_at, event.id)
        )
        sold_counts = await _count_tickets(session, [event.id for event in events])
    items = [
        StaffEventListItem(
            **get_event_fields(context.settings, event),
            phase=get_event_phase(event, now=now),
            sold_count=sold_counts.get(event.id, 0),
        )
        for event in events
    ]
    return Page[StaffEventListItem](items=items, next_cursor=next_cursor)
