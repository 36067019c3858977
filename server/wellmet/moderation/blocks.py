"""Blocking another user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.matching.matches import block_pair_matches, get_other_user_id, get_user_match
from wellmet.matching.rounds import lock_open_rounds
from wellmet.moderation.models import Block


async def block_user(
    session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    """Separate the two users permanently. A repeat keeps the time of the first block."""
    await lock_open_rounds(session, user_id=blocker_id)
    await block_pair_matches(session, user_id=blocker_id, other_user_id=blocked_id)
    await session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def block_matched_user(
    session: AsyncSession, *, match_id: UUID, blocker_id: UUID, now: datetime
) -> None:
    match = await get_user_match(session, match_id=match_id, user_id=blocker_id)
    blocked_id = get_other_user_id(match, blocker_id)
    await block_user(session, blocker_id=blocker_id, blocked_id=blocked_id, now=now)
