from uuid import UUID

from fastapi import APIRouter

from wellmet.auth.dependencies import CurrentUser, StaffUser
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page, PageSize
from wellmet.events.service import get_event
from wellmet.matching.candidates import fetch_candidate_page, validate_checked_in
from wellmet.matching.listing import count_unread_matches, fetch_match, fetch_match_page
from wellmet.matching.picks import replace_picks, set_opt_out
from wellmet.matching.responses import build_picks_response, build_round_response
from wellmet.matching.rounds import close_matching_round
from wellmet.matching.schemas import (
    CandidateResponse,
    MatchingRoundResponse,
    MatchResponse,
    OptOutUpdate,
    PicksResponse,
    PicksUpdate,
    UnreadMatchCount,
)

router = APIRouter(tags=["matching"])


@router.get("/events/{event_id}/candidates")
async def list_candidates(
    event_id: UUID,
    current_user: CurrentUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = MAX_PAGE_SIZE,
) -> Page[CandidateResponse]:
    """List the attendees whom the caller may pick, by badge number and then by name."""
    return await fetch_candidate_page(
        context, event_id=event_id, viewer_id=current_user.id, cursor=cursor, limit=limit
    )


@router.get("/events/{event_id}/picks")
async def get_picks(event_id: UUID, current_user: CurrentUser, context: Context) -> PicksResponse:
    async with context.database.open_read_session() as session:
        await validate_checked_in(session, event_id=event_id, user_id=current_user.id)
        event = await get_event(session, event_id)
        return await build_picks_response(session, context, event=event, user_id=current_user.id)


@router.put("/events/{event_id}/picks")
async def submit_picks(
    event_id: UUID, body: PicksUpdate, current_user: CurrentUser, context: Context
) -> PicksResponse:
    """Replace the caller's picks. An empty list is a valid submission."""
    async with context.database.begin_transaction() as session:
        event = await replace_picks(
            session,
            event_id=event_id,
            user_id=current_user.id,
            picked_ids=body.user_ids,
            now=context.clock.get_time(),
        )
        return await build_picks_response(session, context, event=event, user_id=current_user.id)


@router.put("/events/{event_id}/picks/opt-out")
async def update_opt_out(
    event_id: UUID, body: OptOutUpdate, current_user: CurrentUser, context: Context
) -> PicksResponse:
    """Leave or rejoin the round. An opted-out attendee is in no grid and has no grid."""
    async with context.database.begin_transaction() as session:
        event = await set_opt_out(
            session,
            event_id=event_id,
            user_id=current_user.id,
            is_opted_out=body.is_opted_out,
            now=context.clock.get_time(),
        )
        return await build_picks_response(session, context, event=event, user_id=current_user.id)


@router.get("/matches")
async def list_matches(
    current_user: CurrentUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[MatchResponse]:
    """List the caller's open and expired matches, newest first."""
    return await fetch_match_page(context, viewer_id=current_user.id, cursor=cursor, limit=limit)


@router.get("/matches/unread-count")
async def get_unread_match_count(current_user: CurrentUser, context: Context) -> UnreadMatchCount:
    return UnreadMatchCount(count=await count_unread_matches(context, viewer_id=current_user.id))


@router.get("/matches/{match_id}")
async def get_match(match_id: UUID, current_user: CurrentUser, context: Context) -> MatchResponse:
    return await fetch_match(context, match_id=match_id, viewer_id=current_user.id)


@router.get("/staff/events/{event_id}/matching-round")
async def get_matching_round(
    event_id: UUID, staff_user: StaffUser, context: Context
) -> MatchingRoundResponse:
    async with context.database.open_read_session() as session:
        event = await get_event(session, event_id)
        return await build_round_response(session, context, event=event)


@router.post("/staff/events/{event_id}/close-round")
async def close_round(
    event_id: UUID, staff_user: StaffUser, context: Context
) -> MatchingRoundResponse:
    """Run matching before the pick deadline. This is final and idempotent."""
    async with context.database.begin_transaction() as session:
        event = await close_matching_round(session, event_id=event_id, now=context.clock.get_time())
        return await build_round_response(session, context, event=event)
