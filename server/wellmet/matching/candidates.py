"""Who takes part in a matching round, and whom each participant may pick."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, any_, bindparam, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.core.context import AppContext
from wellmet.core.pagination import Page, decode_cursor, split_page
from wellmet.core.schemas import Text
from wellmet.events.models import Event
from wellmet.events.service import get_event
from wellmet.matching.errors import NotCheckedInError
from wellmet.matching.models import PickSubmission
from wellmet.matching.round_state import validate_round_open
from wellmet.matching.schemas import CandidateResponse
from wellmet.moderation.models import is_hidden_by_block
from wellmet.photos.urls import build_thumbnail_url
from wellmet.users.models import IS_ACTIVE_USER, User

_CURSOR_KEY: TypeAdapter[tuple[int, str, UUID]] = TypeAdapter(
    tuple[Annotated[int, Field(ge=0, lt=2**31)], Text, UUID]
)

_SELECT_PARTICIPANTS = (
    select(
        User.id,
        User.first_name,
        User.photo_ids,
        Booking.event_id,
        Booking.badge_number,
        Booking.gender,
        Booking.interested_in,
    )
    .join_from(Booking, User)
    .where(
        Booking.event_id == bindparam("event_id"),
        Booking.status == BookingStatus.CHECKED_IN,
        IS_ACTIVE_USER,
        ~exists().where(
            PickSubmission.event_id == Booking.event_id,
            PickSubmission.user_id == Booking.user_id,
            PickSubmission.is_opted_out,
        ),
    )
)
_VIEWER = _SELECT_PARTICIPANTS.where(User.id == bindparam("viewer_id")).subquery("viewer")
_OTHER = _SELECT_PARTICIPANTS.subquery("other")
_SORT_KEY = (func.coalesce(_OTHER.c.badge_number, 0), _OTHER.c.first_name, _OTHER.c.id)
_SELECT_CANDIDATES: Select[*tuple[Any, ...]] = (
    select(_OTHER.c.id, _OTHER.c.first_name, _OTHER.c.photo_ids, _OTHER.c.badge_number)
    .join_from(_VIEWER, _OTHER, _OTHER.c.id != _VIEWER.c.id)
    .join(Event, Event.id == _VIEWER.c.event_id)
    .where(
        _OTHER.c.gender == any_(_VIEWER.c.interested_in),
        _VIEWER.c.gender == any_(_OTHER.c.interested_in),
        ~is_hidden_by_block(
            viewer_id=_VIEWER.c.id, other_id=_OTHER.c.id, picks_open_at=Event.ends_at
        ),
    )
    .order_by(*_SORT_KEY)
)


async def validate_checked_in(session: AsyncSession, *, event_id: UUID, user_id: UUID) -> None:
    is_checked_in = exists().where(
        Booking.event_id == event_id,
        Booking.user_id == user_id,
        Booking.status == BookingStatus.CHECKED_IN,
    )
    if not await session.scalar(select(is_checked_in)):
        raise NotCheckedInError(f"the caller is not checked in at event_id={event_id}")


async def list_participant_ids(session: AsyncSession, *, event_id: UUID) -> list[UUID]:
    """Return the checked-in attendees who have an active account and have not opted out."""
    return list(await session.scalars(_SELECT_PARTICIPANTS, {"event_id": event_id}))


async def list_candidate_ids(
    session: AsyncSession, *, event_id: UUID, viewer_id: UUID
) -> list[UUID]:
    """Return the users whom viewer_id may pick, in grid order. A non-participant has none."""
    parameters = {"event_id": event_id, "viewer_id": viewer_id}
    return list(await session.scalars(_SELECT_CANDIDATES, parameters))


async def fetch_candidate_page(
    context: AppContext, *, event_id: UUID, viewer_id: UUID, cursor: str | None, limit: int
) -> Page[CandidateResponse]:
    now = context.clock.get_time()
    statement = _SELECT_CANDIDATES.limit(limit + 1)
    if last_key := decode_cursor(cursor, _CURSOR_KEY):
        statement = statement.where(tuple_(*_SORT_KEY) > last_key)

    async with context.database.open_read_session() as session:
        await validate_checked_in(session, event_id=event_id, user_id=viewer_id)
        validate_round_open(await get_event(session, event_id), now=now)
        result = await session.execute(statement, {"event_id": event_id, "viewer_id": viewer_id})

    rows, next_cursor = split_page(
        result.all(),
        limit=limit,
        get_key=lambda row: (row.badge_number or 0, row.first_name, row.id),
    )
    candidates = [
        CandidateResponse(
            id=row.id,
            first_name=row.first_name,
            photo_url=build_thumbnail_url(context.settings, row.photo_ids, now=now),
            badge_number=row.badge_number,
        )
        for row in rows
    ]
    return Page(items=candidates, next_cursor=next_cursor)
