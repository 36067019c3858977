from sqlalchemy import and_, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.events.models import Event
from wellmet.matching.models import HAS_RESPONDED, Match, PickSubmission
from wellmet.matching.schemas import RoundTotals


async def get_round_totals(session: AsyncSession, *, event: Event) -> RoundTotals:
    """Count event's submissions and matches. Blocked matches count, so a block stays private."""
    checked_in_count = (
        select(func.count())
        .select_from(Booking)
        .where(Booking.event_id == event.id, Booking.status == BookingStatus.CHECKED_IN)
    )
    submitted_count = checked_in_count.join(
        PickSubmission,
        and_(PickSubmission.event_id == event.id, PickSubmission.user_id == Booking.user_id),
    ).where(HAS_RESPONDED)
    matched_users = union(
        select(Match.user_a_id).where(Match.event_id == event.id),
        select(Match.user_b_id).where(Match.event_id == event.id),
    ).subquery()

    totals = RoundTotals(
        checked_in_count=(await session.scalars(checked_in_count)).one(),
        submitted_count=(await session.scalars(submitted_count)).one(),
        match_count=None,
        matched_attendee_count=None,
    )
    if event.matching_closed_at is not None:
        totals.match_count = await session.scalar(
            select(func.count()).where(Match.event_id == event.id)
        )
        totals.matched_attendee_count = await session.scalar(
            select(func.count()).select_from(matched_users)
        )
    return totals
