"""An attendee's own feedback on an event."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.core.errors import DomainError, ForbiddenError
from wellmet.events.models import Event
from wellmet.feedback.models import Feedback
from wellmet.feedback.schemas import FeedbackInput
from wellmet.users.service import validate_active_user


class FeedbackNotAllowedError(ForbiddenError):
    code = "feedback_not_allowed"


class FeedbackNotOpenError(DomainError):
    code = "feedback_not_open"


async def get_attended_event(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, now: datetime
) -> Event:
    """Return the event if user_id was checked in to it and it has ended."""
    event = await session.scalar(
        select(Event)
        .join(Booking, Booking.event_id == Event.id)
        .where(
            Event.id == event_id,
            Booking.user_id == user_id,
            Booking.status == BookingStatus.CHECKED_IN,
        )
    )
    if event is None:
        raise FeedbackNotAllowedError(f"the caller is not checked in to event_id={event_id}")
    if now < event.ends_at:
        raise FeedbackNotOpenError(f"now={now} is before ends_at={event.ends_at}")
    return event


async def find_feedback(session: AsyncSession, *, event_id: UUID, user_id: UUID) -> Feedback | None:
    statement = select(Feedback).where(Feedback.event_id == event_id, Feedback.user_id == user_id)
    return (await session.scalars(statement)).one_or_none()


async def save_feedback(
    session: AsyncSession,
    feedback_input: FeedbackInput,
    *,
    event_id: UUID,
    user_id: UUID,
    now: datetime,
) -> Feedback:
    await validate_active_user(session, user_id)
    columns = {"rating": feedback_input.rating, "comment": feedback_input.comment or None}
    statement = (
        insert(Feedback)
        .values(event_id=event_id, user_id=user_id, created_at=now, **columns)
        .on_conflict_do_update(index_elements=[Feedback.event_id, Feedback.user_id], set_=columns)
        .returning(Feedback)
    )
    return (await session.scalars(statement)).one()


async def erase_feedback_comments(session: AsyncSession, *, user_id: UUID) -> None:
    """Remove user_id's comments. The ratings stay, so that past averages do not change."""
    await session.execute(update(Feedback).where(Feedback.user_id == user_id).values(comment=None))
