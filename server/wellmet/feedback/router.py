from uuid import UUID

from fastapi import APIRouter, Depends

from wellmet.auth.dependencies import CurrentUser, require_staff
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.core.settings import Settings
from wellmet.events.models import Event
from wellmet.events.responses import build_event_summary
from wellmet.events.service import get_event
from wellmet.feedback import service, summary
from wellmet.feedback.models import Feedback
from wellmet.feedback.schemas import FeedbackComment, FeedbackInput, FeedbackSummary, OwnFeedback

router = APIRouter(tags=["feedback"])


def _build_response(settings: Settings, event: Event, feedback: Feedback | None) -> OwnFeedback:
    return OwnFeedback(
        event=build_event_summary(settings, event),
        rating=feedback.rating if feedback else None,
        comment=feedback.comment if feedback else None,
    )


@router.get("/events/{event_id}/feedback")
async def get_own_feedback(
    event_id: UUID, current_user: CurrentUser, context: Context
) -> OwnFeedback:
    async with context.database.open_read_session() as session:
        event = await service.get_attended_event(
            session, event_id=event_id, user_id=current_user.id, now=context.clock.get_time()
        )
        feedback = await service.find_feedback(session, event_id=event_id, user_id=current_user.id)
    return _build_response(context.settings, event, feedback)


@router.put("/events/{event_id}/feedback")
async def save_own_feedback(
    event_id: UUID, feedback_input: FeedbackInput, current_user: CurrentUser, context: Context
) -> OwnFeedback:
    """Create or replace the caller's feedback on an event that they attended."""
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        event = await service.get_attended_event(
            session, event_id=event_id, user_id=current_user.id, now=now
        )
        feedback = await service.save_feedback(
            session, feedback_input, event_id=event_id, user_id=current_user.id, now=now
        )
    return _build_response(context.settings, event, feedback)


@router.get("/staff/events/{event_id}/feedback", dependencies=[Depends(require_staff)])
async def get_feedback_summary(event_id: UUID, context: Context) -> FeedbackSummary:
    async with context.database.open_read_session() as session:
        event = build_event_summary(context.settings, await get_event(session, event_id))
        return await summary.summarize_feedback(session, event)


@router.get("/staff/events/{event_id}/feedback/comments", dependencies=[Depends(require_staff)])
async def list_feedback_comments(
    event_id: UUID, context: Context, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[FeedbackComment]:
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
        return await summary.list_comments(session, event_id=event.id, cursor=cursor, limit=limit)
