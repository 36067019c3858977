"""The list of an event's tickets, current and ended, that staff search and refund."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus
from wellmet.check_ins.schemas import normalize_booking_code
from wellmet.core.context import AppContext
from wellmet.core.database import AnyRow
from wellmet.core.pagination import Page, decode_cursor, split_page
from wellmet.core.text import normalize_search_text
from wellmet.events.service import get_event
from wellmet.hosting.schemas import StaffBooking, StaffBookingState
from wellmet.payments.models import ChargeOutcome, Payment, Refund, RefundStatus
from wellmet.payments.reports import IS_TICKET_DISPUTED
from wellmet.photos.urls import build_thumbnail_url
from wellmet.users.models import User

_NAME_AND_ID_KEY = TypeAdapter(tuple[str, UUID])

_TICKET_STATES = {
    BookingStatus.PAID: StaffBookingState.BOOKED,
    BookingStatus.CHECKED_IN: StaffBookingState.CHECKED_IN,
}
_OUTCOME_STATES: dict[ChargeOutcome | None, StaffBookingState] = {
    ChargeOutcome.DISPUTED: StaffBookingState.DISPUTED,
    ChargeOutcome.FORFEITED: StaffBookingState.FORFEITED,
}
_REFUND_STATES = {
    RefundStatus.PENDING: StaffBookingState.REFUND_PENDING,
    RefundStatus.FAILED: StaffBookingState.REFUND_FAILED,
    RefundStatus.SUCCEEDED: StaffBookingState.REFUNDED,
}


def _get_sort_key(row: AnyRow) -> tuple[str, UUID]:
    return normalize_search_text(row.first_name or ""), row.id


async def _search_bookings(session: AsyncSession, *, event_id: UUID, search: str) -> list[AnyRow]:
    """Filter and sort in Python, since PostgreSQL needs an extension to ignore accents."""
    rows = await session.execute(
        select(Booking.id, Booking.code, Booking.status, Booking.amount_pence)
        .add_columns(User.first_name, User.photo_ids, IS_TICKET_DISPUTED.label("is_disputed"))
        .join(User, User.id == Booking.user_id)
        .where(Booking.event_id == event_id, Booking.paid_at.is_not(None))
    )
    name, code = normalize_search_text(search), normalize_booking_code(search)
    matching_rows = [
        row
        for row in rows
        if row.code == code or name in normalize_search_text(row.first_name or "")
    ]
    return sorted(matching_rows, key=_get_sort_key)


def _is_refundable(booking: AnyRow) -> bool:
    return booking.status in TICKET_STATUSES and not booking.is_disputed


def _get_ticket_state(booking: AnyRow) -> StaffBookingState:
    """Return CANCELLED, which any charge's state overrides, unless booking is a paid-for ticket."""
    if _is_refundable(booking):
        return _TICKET_STATES[booking.status]
    return StaffBookingState.CANCELLED


async def _get_states(
    session: AsyncSession, bookings: Sequence[AnyRow]
) -> dict[UUID, StaffBookingState]:
    candidate_states = {booking.id: [_get_ticket_state(booking)] for booking in bookings}
    charges = await session.execute(
        select(Payment.booking_id, Payment.outcome, Refund.status)
        .outerjoin_from(Payment, Refund)
        .where(Payment.booking_id.in_(candidate_states), Payment.outcome != ChargeOutcome.TICKET)
    )
    for booking_id, outcome, refund_status in charges:
        state = _OUTCOME_STATES.get(outcome) or _REFUND_STATES[refund_status]
        candidate_states[booking_id].append(state)
    precedence = list(StaffBookingState)
    return {
        booking_id: min(states, key=precedence.index)
        for booking_id, states in candidate_states.items()
    }


async def list_staff_bookings(
    context: AppContext, *, event_id: UUID, search: str, cursor: str | None, limit: int
) -> Page[StaffBooking]:
    last_key = decode_cursor(cursor, _NAME_AND_ID_KEY)
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
        rows = await _search_bookings(session, event_id=event_id, search=search)
        remaining_rows = [row for row in rows if not last_key or _get_sort_key(row) > last_key]
        bookings, next_cursor = split_page(remaining_rows, limit=limit, get_key=_get_sort_key)
        states = await _get_states(session, bookings)
    now = context.clock.get_time()
    items = [
        StaffBooking(
            id=booking.id,
            code=booking.code,
            first_name=booking.first_name,
            thumbnail_url=build_thumbnail_url(context.settings, booking.photo_ids, now=now),
            amount_pence=booking.amount_pence,
            currency=event.currency,
            state=states[booking.id],
            is_refundable=_is_refundable(booking),
        )
        for booking in bookings
    ]
    return Page[StaffBooking](items=items, next_cursor=next_cursor)
