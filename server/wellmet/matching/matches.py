"""Access to a match, and the changes of its state."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, case, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.broadcast import publish_ids
from wellmet.matching.errors import MatchNotFoundError
from wellmet.matching.models import Match, MatchState
from wellmet.notifications.service import delete_chat_notifications

# Each topic carries the channel_id of a match that has entered the state.
TOPICS_BY_STATE = {MatchState.EXPIRED: "match_expired", MatchState.BLOCKED: "match_blocked"}


def has_member(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return the SQL condition that user_id is one of a match's two users."""
    return or_(Match.user_a_id == user_id, Match.user_b_id == user_id)


def get_other_user_id(match: Match, user_id: UUID) -> UUID:
    return match.user_b_id if user_id == match.user_a_id else match.user_a_id


def select_other_user_id(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[UUID]:
    """Return the SQL form of get_other_user_id."""
    return case((Match.user_a_id == user_id, Match.user_b_id), else_=Match.user_a_id)


def get_match_state(match: Match, *, now: datetime) -> MatchState:
    """Return match's state at now, whether or not the expiry job has run."""
    if match.state is MatchState.OPEN and now >= match.chat_expires_at:
        return MatchState.EXPIRED
    return match.state


async def get_user_match(session: AsyncSession, *, match_id: UUID, user_id: UUID) -> Match:
    """Return user_id's match in any state."""
    match = await session.scalar(select(Match).where(Match.id == match_id, has_member(user_id)))
    if match is None:
        raise MatchNotFoundError(match_id)
    return match


async def validate_match_visible(session: AsyncSession, *, match_id: UUID, user_id: UUID) -> None:
    """Raise MatchNotFoundError unless the match is user_id's and is not blocked."""
    match = await get_user_match(session, match_id=match_id, user_id=user_id)
    if match.state is MatchState.BLOCKED:
        raise MatchNotFoundError(match_id)


async def block_pair_matches(session: AsyncSession, *, user_id: UUID, other_user_id: UUID) -> None:
    await _block_matches(session, has_member(user_id), has_member(other_user_id))


async def block_user_matches(session: AsyncSession, *, user_id: UUID) -> None:
    await _block_matches(session, has_member(user_id))


async def _block_matches(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    match_ids = await _set_state(session, MatchState.BLOCKED, *conditions)
    await delete_chat_notifications(session, match_ids=match_ids)


async def expire_due_matches(session: AsyncSession, *, now: datetime) -> None:
    await _set_state(
        session, MatchState.EXPIRED, Match.state == MatchState.OPEN, Match.chat_expires_at <= now
    )


async def _set_state(
    session: AsyncSession, state: MatchState, *conditions: ColumnElement[bool]
) -> list[UUID]:
    """Set and publish state on the matches that meet conditions, and return their ids."""
    # Locked in id order, so that two overlapping updates cannot deadlock.
    locked_ids = (
        select(Match.id)
        .where(Match.state != state, *conditions)
        .order_by(Match.id)
        .with_for_update(key_share=True)
    )
    result = await session.execute(
        update(Match)
        # With IN, the planner overestimates the due matches and scans the table.
        .where(Match.id == any_(func.array(locked_ids.scalar_subquery())))
        .values(state=state)
        .returning(Match.id, Match.channel_id)
    )
    matches = result.all()
    channel_ids = [match.channel_id for match in matches]
    await publish_ids(session, topic=TOPICS_BY_STATE[state], ids=channel_ids)
    return [match.id for match in matches]
