"""The list of ticket holders that a staff phone saves for offline check-in."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.attendance import reserve_badge_numbers
from wellmet.bookings.models import TICKET_STATUSES, Booking
from wellmet.check_ins.rules import get_event_day, has_badges, is_check_in_closed
from wellmet.check_ins.schemas import Roster, RosterEntry
from wellmet.core.context import AppContext
from wellmet.core.database import AnyRow
from wellmet.core.errors import NotFoundError
from wellmet.core.text import normalize_search_text
from wellmet.events.models import PICK_WINDOW, Event
from wellmet.events.service import get_event, lock_event
from wellmet.photos.urls import build_thumbnail_url
from wellmet.users.age import calculate_age
from wellmet.users.models import IS_ACTIVE_USER, User

# Signed URLs double an entry's size, and Android cannot read a saved value of over 2 MB.
MAX_THUMBNAIL_COUNT = 1500

_SELECT_ROSTER = (
    select(
        Booking.id,
        Booking.code,
        Booking.badge_number,
        Booking.checked_in_at,
        User.first_name,
        User.birth_date,
        User.photo_ids,
    )
    .join(User, User.id == Booking.user_id)
    .where(
        Booking.event_id == bindparam("event_id"),
        Booking.status.in_(TICKET_STATUSES),
        IS_ACTIVE_USER,
    )
)
_SELECT_ROSTER_ENTRY = _SELECT_ROSTER.where(Booking.id == bindparam("booking_id"))


async def build_roster(context: AppContext, event_id: UUID) -> Roster:
    """Return every ticket holder by name. Event capacity bounds the length."""
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
    rows = [] if is_check_in_closed(event) else await _fetch_numbered_rows(context, event)
    entries = [_build_entry(context, event, row) for row in rows]
    entries.sort(key=lambda entry: (normalize_search_text(entry.first_name), entry.code))
    for entry in entries[MAX_THUMBNAIL_COUNT:]:
        entry.thumbnail_url = None
    opens_at, _ = get_event_day(event)
    return Roster(
        event_id=event.id,
        event_title=event.title,
        time_zone=event.time_zone,
        check_in_opens_at=opens_at,
        pick_deadline=event.ends_at + PICK_WINDOW,
        is_closed=is_check_in_closed(event),
        items=entries,
    )


async def fetch_roster_entry(
    session: AsyncSession, context: AppContext, *, event: Event, booking_id: UUID
) -> RosterEntry:
    parameters = {"event_id": event.id, "booking_id": booking_id}
    row = (await session.execute(_SELECT_ROSTER_ENTRY, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"the roster of event_id={event.id} has no booking_id={booking_id}")
    return _build_entry(context, event, row)


async def _fetch_numbered_rows(context: AppContext, event: Event) -> Sequence[AnyRow]:
    """Phones poll the roster, so the event is locked only when a badge number is missing."""
    parameters = {"event_id": event.id}
    rows = await context.database.fetch_rows(_SELECT_ROSTER, parameters)
    if not has_badges(event) or all(row.badge_number for row in rows):
        return rows
    async with context.database.begin_transaction() as session:
        await lock_event(session, event.id)
        await reserve_badge_numbers(session, event.id)
        return (await session.execute(_SELECT_ROSTER, parameters)).all()


def _build_entry(context: AppContext, event: Event, row: AnyRow) -> RosterEntry:
    now = context.clock.get_time()
    return RosterEntry(
        booking_id=row.id,
        code=row.code,
        first_name=row.first_name,
        age=calculate_age(row.birth_date, at=event.starts_at, time_zone=event.time_zone),
        thumbnail_url=build_thumbnail_url(context.settings, row.photo_ids, now=now),
        badge_number=row.badge_number,
        checked_in_at=row.checked_in_at,
    )
