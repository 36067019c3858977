"""A user's own bookings."""

from uuid import UUID

from sqlalchemy import Row, bindparam, or_, select, tuple_

from wellmet.bookings.models import Booking
from wellmet.bookings.responses import build_booking_response
from wellmet.bookings.schemas import BookingResponse
from wellmet.core.context import AppContext
from wellmet.core.errors import NotFoundError
from wellmet.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.core.settings import Settings
from wellmet.events.models import Event
from wellmet.payments.models import Payment, PaymentStatus, Refund, RefundStatus

_PAYMENT_STATUS = (
    select(Payment.status).where(Payment.payment_ref == Booking.payment_ref).scalar_subquery()
)
# Of several refunds for one booking, the one that is furthest from done.
_REFUND_STATUS = (
    select(Refund.status)
    .join(Payment)
    .where(Payment.booking_id == Booking.id)
    .order_by(Refund.status == RefundStatus.SUCCEEDED, Refund.status == RefundStatus.PENDING)
    .limit(1)
    .scalar_subquery()
)
_WAS_CHARGED = (
    select(Payment.id).where(Payment.booking_id == Booking.id, Payment.outcome.is_not(None))
).exists()

_SELECT_USER_BOOKINGS = (
    select(Booking, Event, _PAYMENT_STATUS, _REFUND_STATUS)
    .join_from(Booking, Event)
    .where(Booking.user_id == bindparam("user_id"))
)
_SELECT_BOOKING = _SELECT_USER_BOOKINGS.where(Booking.id == bindparam("booking_id"))
_SELECT_LISTED_BOOKINGS = _SELECT_USER_BOOKINGS.where(
    or_(Booking.is_active, Booking.paid_at.is_not(None), _WAS_CHARGED)
).order_by(Booking.created_at.desc(), Booking.id.desc())


def _convert_row(
    settings: Settings, row: Row[Booking, Event, PaymentStatus, RefundStatus]
) -> BookingResponse:
    booking, event, payment_status, refund_status = row
    return build_booking_response(settings, booking, event, payment_status, refund_status)


async def fetch_booking(context: AppContext, *, booking_id: UUID, user_id: UUID) -> BookingResponse:
    async with context.database.open_read_session() as session:
        rows = await session.execute(
            _SELECT_BOOKING, {"booking_id": booking_id, "user_id": user_id}
        )
        row = rows.one_or_none()
    if row is None:
        raise NotFoundError(f"this user has no booking with booking_id={booking_id}")
    return _convert_row(context.settings, row)


async def list_user_bookings(
    context: AppContext, *, user_id: UUID, cursor: str | None, limit: int
) -> Page[BookingResponse]:
    """List bookings newest first, without the holds that ended with no charge."""
    statement = _SELECT_LISTED_BOOKINGS.limit(limit + 1)
    if last_key := decode_cursor(cursor, TIME_AND_ID_KEY):
        statement = statement.where(tuple_(Booking.created_at, Booking.id) < last_key)
    async with context.database.open_read_session() as session:
        rows = (await session.execute(statement, {"user_id": user_id})).all()
    page_rows, next_cursor = split_page(
        rows, limit=limit, get_key=lambda row: (row.Booking.created_at, row.Booking.id)
    )
    items = [_convert_row(context.settings, row) for row in page_rows]
    return Page[BookingResponse](items=items, next_cursor=next_cursor)
