"""Joining, leaving and listing waitlists. offers.offer_free_seats turns entries into offers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wellmet.auth.sessions import AuthenticatedUser
from wellmet.bookings.cancellation import end_expired_holds
from wellmet.bookings.eligibility import (
    get_rotation_side,
    validate_rotation_side,
    validate_viewer_action,
)
from wellmet.bookings.errors import AlreadyBookedError
from wellmet.bookings.models import RotationSide, WaitlistEntry
from wellmet.bookings.offers import delete_waitlist_entries
from wellmet.bookings.schemas import WaitlistEntryResponse
from wellmet.bookings.service import find_active_booking, is_expired_hold
from wellmet.core.context import AppContext
from wellmet.core.errors import NotFoundError
from wellmet.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.core.settings import Settings
from wellmet.events.models import Event, EventStatus
from wellmet.events.responses import build_event_summary
from wellmet.events.sale_rules import ViewerAction, count_seats_left
from wellmet.events.service import lock_event
from wellmet.users.service import validate_active_user

_OtherEntry = aliased(WaitlistEntry)
_POSITION = (
    select(func.count())
    .where(
        _OtherEntry.event_id == WaitlistEntry.event_id,
        _OtherEntry.sequence <= WaitlistEntry.sequence,
    )
    .scalar_subquery()
)
_SELECT_USER_ENTRIES = (
    select(WaitlistEntry, Event, _POSITION)
    .join_from(WaitlistEntry, Event)
    .where(WaitlistEntry.user_id == bindparam("user_id"))
    .order_by(Event.starts_at, Event.id)
)
_SELECT_ENTRY = _SELECT_USER_ENTRIES.where(Event.id == bindparam("event_id"))


def _build_entry_response(
    settings: Settings, row: Row[WaitlistEntry, Event, int]
) -> WaitlistEntryResponse:
    entry, event, position = row
    return WaitlistEntryResponse(
        id=entry.id,
        position=position,
        created_at=entry.created_at,
        event=build_event_summary(settings, event),
    )


async def _lock_visible_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await lock_event(session, event_id)
    if event.status is EventStatus.DRAFT:
        raise NotFoundError(f"no event has event_id={event_id}")
    return event


async def _validate_no_booking(
    session: AsyncSession, event: Event, *, user_id: UUID, now: datetime
) -> None:
    booking = await find_active_booking(session, event_id=event.id, user_id=user_id)
    if booking is None:
        return
    if not is_expired_hold(booking, now=now):
        raise AlreadyBookedError(f"booking_id={booking.id} has status={booking.status}")
    await end_expired_holds(session, event, now=now)


async def add_waitlist_entry(
    context: AppContext,
    user: AuthenticatedUser,
    *,
    event_id: UUID,
    chosen_side: RotationSide | None,
) -> WaitlistEntryResponse:
    """Put user at the end of the waitlist. A user who is on it keeps their position."""
    now = context.clock.get_time()
    key = {"user_id": user.id, "event_id": event_id}
    async with context.database.begin_transaction() as session:
        event = await _lock_visible_event(session, event_id)
        await _validate_no_booking(session, event, user_id=user.id, now=now)
        validate_viewer_action(event, user, expected_actions=(ViewerAction.JOIN_WAITLIST,), now=now)
        validate_rotation_side(event, user.gender, chosen_side)
        await validate_active_user(session, user.id)
        has_free_seat = count_seats_left(event, gender=None) > 0
        side = get_rotation_side(event, user.gender, chosen_side)
        await session.execute(
            insert(WaitlistEntry)
            .values(**key, rotation_side=side, was_skipped=has_free_seat, created_at=now)
            .on_conflict_do_update(index_elements=list(key), set_={"rotation_side": side})
        )
        row = (await session.execute(_SELECT_ENTRY, key)).one()
    return _build_entry_response(context.settings, row)


async def remove_waitlist_entry(session: AsyncSession, *, event_id: UUID, user_id: UUID) -> None:
    await _lock_visible_event(session, event_id)
    await delete_waitlist_entries(session, event_id=event_id, user_ids=[user_id])


async def list_user_waitlist_entries(
    context: AppContext, *, user_id: UUID, cursor: str | None, limit: int
) -> Page[WaitlistEntryResponse]:
    """List the user's entries for events that have not started, soonest first."""
    statement = _SELECT_USER_ENTRIES.where(Event.starts_at > context.clock.get_time())
    if last_key := decode_cursor(cursor, TIME_AND_ID_KEY):
        statement = statement.where(tuple_(Event.starts_at, Event.id) > last_key)
    async with context.database.open_read_session() as session:
        rows = (await session.execute(statement.limit(limit + 1), {"user_id": user_id})).all()
    page_rows, next_cursor = split_page(
        rows, limit=limit, get_key=lambda row: (row.Event.starts_at, row.Event.id)
    )
    items = [_build_entry_response(context.settings, row) for row in page_rows]
    return Page[WaitlistEntryResponse](items=items, next_cursor=next_cursor)
