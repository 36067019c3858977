from uuid import UUID

from fastapi import APIRouter

from wellmet.auth.dependencies import CurrentUser
from wellmet.bookings.cancellation import cancel_own_booking
from wellmet.bookings.holds import hold_seat
from wellmet.bookings.listing import fetch_booking, list_user_bookings
from wellmet.bookings.schemas import BookingResponse, SeatRequest, WaitlistEntryResponse
from wellmet.bookings.waitlist import (
    add_waitlist_entry,
    list_user_waitlist_entries,
    remove_waitlist_entry,
)
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.workflows.release_hold import release_unpaid_hold

router = APIRouter(tags=["bookings"])


@router.post("/events/{event_id}/bookings")
async def create_seat_hold(
    event_id: UUID, current_user: CurrentUser, context: Context, body: SeatRequest | None = None
) -> BookingResponse:
    """Hold a seat for 10 minutes, or return the caller's hold or offer without extending it.

    A free booking is paid at once, so this also accepts a free waitlist offer.
    """
    chosen_side = body.rotation_side if body else None
    return await hold_seat(context, current_user, event_id=event_id, chosen_side=chosen_side)


@router.get("/bookings")
async def list_bookings(
    current_user: CurrentUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[BookingResponse]:
    """List the caller's bookings, newest first, without holds that ended with no charge."""
    return await list_user_bookings(context, user_id=current_user.id, cursor=cursor, limit=limit)


@router.get("/bookings/{booking_id}")
async def get_booking(
    booking_id: UUID, current_user: CurrentUser, context: Context
) -> BookingResponse:
    return await fetch_booking(context, booking_id=booking_id, user_id=current_user.id)


@router.post("/bookings/{booking_id}/release-hold")
async def release_hold(
    booking_id: UUID, current_user: CurrentUser, context: Context
) -> BookingResponse:
    """End a checkout hold when the payment sheet closes. One that was just paid returns paid."""
    await release_unpaid_hold(context, booking_id=booking_id, user_id=current_user.id)
    return await fetch_booking(context, booking_id=booking_id, user_id=current_user.id)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    booking_id: UUID, current_user: CurrentUser, context: Context
) -> BookingResponse:
    """Cancel a ticket with a full refund, or turn down a waitlist offer."""
    async with context.database.begin_transaction() as session:
        await cancel_own_booking(
            session, booking_id=booking_id, user_id=current_user.id, now=context.clock.get_time()
        )
    return await fetch_booking(context, booking_id=booking_id, user_id=current_user.id)


@router.get("/waitlist")
async def list_waitlist_entries(
    current_user: CurrentUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[WaitlistEntryResponse]:
    return await list_user_waitlist_entries(
        context, user_id=current_user.id, cursor=cursor, limit=limit
    )


@router.put("/events/{event_id}/waitlist")
async def join_waitlist(
    event_id: UUID, current_user: CurrentUser, context: Context, body: SeatRequest | None = None
) -> WaitlistEntryResponse:
    chosen_side = body.rotation_side if body else None
    return await add_waitlist_entry(
        context, current_user, event_id=event_id, chosen_side=chosen_side
    )


@router.delete("/events/{event_id}/waitlist", status_code=204)
async def leave_waitlist(event_id: UUID, current_user: CurrentUser, context: Context) -> None:
    async with context.database.begin_transaction() as session:
        await remove_waitlist_entry(session, event_id=event_id, user_id=current_user.id)
