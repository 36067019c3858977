"""The event lists that staff browse."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, and_, asc, desc, func, select, tuple_, union_all
from sqlalchemy.orm import aliased

from wellmet.bookings.models import TICKET_STATUSES, Booking
from wellmet.core.context import AppContext
from wellmet.core.database import AnyRow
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
    count_tickets = select(func.count()).where(
        Booking.event_id == listed_event.id, Booking.status.in_(TICKET_STATUSES)
    )
    async with context.database.open_read_session() as session:
        result = await session.execute(
            select(listed_event, count_tickets.scalar_subquery())
            .order_by(direction(listed_event.starts_at), direction(listed_event.id))
            .limit(limit + 1)
        )
    fetched_rows: Sequence[AnyRow] = result.all()
    rows, next_cursor = split_page(
        fetched_rows, limit=limit, get_key=lambda row: (row[0].starts_at, row[0].id)
    )
    items = [
        StaffEventListItem(
            **get_event_fields(context.settings, event),
            phase=get_event_phase(event, now=now),
            sold_count=sold_count,
        )
        for event, sold_count in rows
    ]
    return Page[StaffEventListItem](items=items, next_cursor=next_cursor)
