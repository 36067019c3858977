"""An event's feedback as staff see it, without names."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.core.pagination import Page, decode_cursor, split_page
from wellmet.events.schemas import EventSummary
from wellmet.feedback.models import MAX_RATING, MIN_RATING, Feedback
from wellmet.feedback.schemas import FeedbackComment, FeedbackSummary, RatingCount

_ID_KEY = TypeAdapter(UUID)


async def _count_attendees(session: AsyncSession, event_id: UUID) -> int:
    """Include respondents who were refunded afterwards, so the response rate is at most 100%."""
    user_ids = union(
        select(Booking.user_id).where(
            Booking.event_id == event_id, Booking.status == BookingStatus.CHECKED_IN
        ),
        select(Feedback.user_id).where(Feedback.event_id == event_id),
    )
    return (await session.scalars(select(func.count()).select_from(user_ids.subquery()))).one()


async def summarize_feedback(session: AsyncSession, event: EventSummary) -> FeedbackSummary:
    ratings = list(
        await session.scalars(select(Feedback.rating).where(Feedback.event_id == event.id))
    )
    return FeedbackSummary(
        event=event,
        attendee_count=await _count_attendees(session, event.id),
        response_count=len(ratings),
        average_rating=sum(ratings) / len(ratings) if ratings else None,
        distribution=[
            RatingCount(rating=rating, count=ratings.count(rating))
            for rating in reversed(range(MIN_RATING, MAX_RATING + 1))
        ],
    )


async def list_comments(
    session: AsyncSession, *, event_id: UUID, cursor: str | None, limit: int
) -> Page[FeedbackComment]:
    """List comments by their random id, because the order of arrival could identify an author."""
    statement = select(Feedback).where(Feedback.event_id == event_id, Feedback.comment.is_not(None))
    if after_id := decode_cursor(cursor, _ID_KEY):
        statement = statement.where(Feedback.id > after_id)
    rows = await session.scalars(statement.order_by(Feedback.id).limit(limit + 1))
    page_rows, next_cursor = split_page(rows.all(), limit=limit, get_key=lambda row: row.id)
    items = [FeedbackComment.model_validate(row) for row in page_rows]
    return Page[FeedbackComment](items=items, next_cursor=next_cursor)
