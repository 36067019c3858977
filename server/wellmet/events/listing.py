"""The event list and event detail that attendees browse."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Integer, bindparam, func, tuple_

from wellmet.auth.sessions import AuthenticatedUser
from wellmet.core.context import AppContext
from wellmet.core.errors import NotFoundError
from wellmet.core.pagination import MAX_UUID, TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.core.text import normalize_search_text
from wellmet.events.models import Event, EventStatus
from wellmet.events.records import SELECT_EVENT_RECORDS, EventRecord
from wellmet.events.responses import build_event_response
from wellmet.events.schemas import AgeGroup, EventListQuery, EventResponse
from wellmet.users.age import MAX_AGE

AGE_GROUP_BOUNDS = {
    AgeGroup.FROM_18_TO_29: (18, 29),
    AgeGroup.FROM_25_TO_35: (25, 35),
    AgeGroup.FROM_30_TO_45: (30, 45),
    AgeGroup.FROM_40_TO_55: (40, 55),
    AgeGroup.FROM_50: (50, MAX_AGE),
}

_SELECT_VISIBLE_EVENT = SELECT_EVENT_RECORDS.where(
    Event.id == bindparam("event_id"), Event.status != EventStatus.DRAFT
)


def _build_age_group_condition(age_group: AgeGroup) -> ColumnElement[bool]:
    """Match bands that share with age_group two thirds of the ages of the narrower of the two."""
    group_min, group_max = AGE_GROUP_BOUNDS[age_group]
    shared_count = (
        func.least(Event.age_max, group_max) - func.greatest(Event.age_min, group_min) + 1
    )
    narrower_count = func.least(Event.age_max - Event.age_min, group_max - group_min) + 1
    return 3 * shared_count >= 2 * narrower_count


@cache
def _build_list_statement(
    *, has_city: bool, has_type: bool, age_group: AgeGroup | None
) -> Executable:
    """Cached, because building a statement takes longer than running it."""
    statement = SELECT_EVENT_RECORDS.where(
        Event.status == EventStatus.PUBLISHED,
        tuple_(Event.starts_at, Event.id) > tuple_(bindparam("after_time"), bindparam("after_id")),
    )
    if has_city:
        statement = statement.where(func.starts_with(Event.city_search_key, bindparam("city")))
    if has_type:
        statement = statement.where(Event.type == bindparam("type"))
    if age_group:
        statement = statement.where(_build_age_group_condition(age_group))
    return statement.order_by(Event.starts_at, Event.id).limit(bindparam("limit", type_=Integer))


async def list_upcoming_events(
    context: AppContext, *, viewer: AuthenticatedUser, query: EventListQuery
) -> Page[EventResponse]:
    now = context.clock.get_time()
    # A cursor from an earlier request may point at an event that has since started.
    first_key = (now, MAX_UUID)
    after_time, after_id = max(first_key, decode_cursor(query.cursor, TIME_AND_ID_KEY) or first_key)
    rows = await context.database.fetch_rows(
        _build_list_statement(
            has_city=bool(query.city), has_type=bool(query.type), age_group=query.age_group
        ),
        {
            "viewer_id": viewer.id,
            "after_time": after_time,
            "after_id": after_id,
            "city": normalize_search_text(query.city),
            "type": query.type,
            "limit": query.limit + 1,
        },
    )
    records, next_cursor = split_page(
        [EventRecord._make(row) for row in rows],
        limit=query.limit,
        get_key=lambda record: (record.starts_at, record.id),
    )
    items = [
        build_event_response(context.settings, record, viewer=viewer, now=now) for record in records
    ]
    return Page[EventResponse](items=items, next_cursor=next_cursor)


async def fetch_event_record(
    context: AppContext, *, event_id: UUID, viewer_id: UUID
) -> EventRecord:
    """Read an event without locking it. A draft is not found."""
    rows = await context.database.fetch_rows(
        _SELECT_VISIBLE_EVENT, {"event_id": event_id, "viewer_id": viewer_id}
    )
    if not rows:
        raise NotFoundError(f"no event has event_id={event_id}")
    return EventRecord._make(rows[0])
