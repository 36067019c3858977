"""The attendee's and the staff's views of a matching round."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.context import AppContext
from wellmet.events.models import PICK_WINDOW, Event
from wellmet.events.responses import build_event_summary
from wellmet.matching.models import PickSubmission
from wellmet.matching.picks import list_picked_user_ids
from wellmet.matching.round_state import MatchingRoundState, get_round_state
from wellmet.matching.schemas import MatchingRoundResponse, PicksResponse, RoundSchedule
from wellmet.matching.totals import get_round_totals


def _build_schedule(context: AppContext, event: Event) -> RoundSchedule:
    return RoundSchedule(
        event=build_event_summary(context.settings, event),
        state=get_round_state(event, now=context.clock.get_time()),
        opens_at=event.ends_at,
        closes_at=event.matching_closed_at or event.ends_at + PICK_WINDOW,
    )


async def build_picks_response(
    session: AsyncSession, context: AppContext, *, event: Event, user_id: UUID
) -> PicksResponse:
    schedule = _build_schedule(context, event)
    user_ids = []
    # After closing, a pick that disappeared would tell an account deletion from a block.
    if schedule.state is MatchingRoundState.OPEN:
        user_ids = await list_picked_user_ids(session, event_id=event.id, user_id=user_id)
    submission = await session.get(PickSubmission, (event.id, user_id))
    return PicksResponse(
        **dict(schedule),
        user_ids=user_ids,
        submitted_at=submission.submitted_at if submission else None,
        is_opted_out=submission.is_opted_out if submission else False,
    )


async def build_round_response(
    session: AsyncSession, context: AppContext, *, event: Event
) -> MatchingRoundResponse:
    totals = await get_round_totals(session, event=event)
    return MatchingRoundResponse(**dict(_build_schedule(context, event)), **dict(totals))
