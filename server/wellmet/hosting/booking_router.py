"""Staff routes for bookings and their refunds."""

from uuid import UUID

from fastapi import APIRouter

from wellmet.auth.dependencies import StaffUser
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.hosting import refunds
from wellmet.hosting.bookings import list_staff_bookings
from wellmet.hosting.schemas import FailedRefund, StaffBooking

router = APIRouter()


@router.get("/events/{event_id}/bookings")
async def list_event_bookings(
    event_id: UUID,
    context: Context,
    search: str = "",
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[StaffBooking]:
    """List the bookings that were ever paid, by name. search is part of a name or a whole code."""
    return await list_staff_bookings(
        context, event_id=event_id, search=search, cursor=cursor, limit=limit
    )


@router.post("/bookings/{booking_id}/refund", status_code=204)
async def refund_ticket(booking_id: UUID, current_user: StaffUser, context: Context) -> None:
    async with context.database.begin_transaction() as session:
        await refunds.refund_booking_as_staff(
            session, booking_id=booking_id, actor_id=current_user.id, now=context.clock.get_time()
        )


@router.get("/failed-refunds")
async def list_failed_refunds(
    context: Context, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[FailedRefund]:
    """List the refunds that the processor refused, oldest first."""
    async with context.database.open_read_session() as session:
        return await refunds.fetch_failed_refunds(session, cursor=cursor, limit=limit)


@router.post("/refunds/{refund_id}/retry", status_code=204)
async def retry_failed_refund(refund_id: UUID, current_user: StaffUser, context: Context) -> None:
    async with context.database.begin_transaction() as session:
        await refunds.retry_refund_as_staff(
            session, refund_id=refund_id, actor_id=current_user.id, now=context.clock.get_time()
        )
