"""An attendee's own picks. Nothing here reads who picked them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.events.models import Event
from wellmet.events.service import lock_event
from wellmet.matching.candidates import list_candidate_ids, validate_checked_in
from wellmet.matching.errors import InvalidPickError
from wellmet.matching.models import Pick, PickSubmission
from wellmet.matching.round_state import validate_round_not_closed, validate_round_open
from wellmet.users.service import validate_active_user


async def list_picked_user_ids(
    session: AsyncSession, *, event_id: UUID, user_id: UUID
) -> list[UUID]:
    """Return the users whom user_id picked and who are still candidates."""
    picked_ids = set(
        await session.scalars(
            select(Pick.to_user_id).where(Pick.event_id == event_id, Pick.from_user_id == user_id)
        )
    )
    candidate_ids = await list_candidate_ids(session, event_id=event_id, viewer_id=user_id)
    return [candidate_id for candidate_id in candidate_ids if candidate_id in picked_ids]


async def replace_picks(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, picked_ids: set[UUID], now: datetime
) -> Event:
    """Store picked_ids, which may be empty, as user_id's whole submission. Return the event."""
    event = await lock_event(session, event_id)
    await validate_active_user(session, user_id)
    await validate_checked_in(session, event_id=event_id, user_id=user_id)
    validate_round_open(event, now=now)
    candidate_ids = await list_candidate_ids(session, event_id=event_id, viewer_id=user_id)
    if not picked_ids.issubset(candidate_ids):
        raise InvalidPickError(
            "userIds has a user who is not one of the caller's candidates",
            fields={"userIds": "invalid"},
        )

    await session.execute(
        delete(Pick).where(Pick.event_id == event_id, Pick.from_user_id == user_id)
    )
    if picked_ids:
        await session.execute(
            insert(Pick).values(event_id=event_id, from_user_id=user_id, created_at=now),
            [{"to_user_id": picked_id} for picked_id in picked_ids],
        )
    await session.merge(PickSubmission(event_id=event_id, user_id=user_id, submitted_at=now))
    return event


async def set_opt_out(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, is_opted_out: bool, now: datetime
) -> Event:
    """Remove user_id from the matching round, or restore them with their picks. Return the event.

    This is allowed from check-in, so that an attendee can opt out before any grid is visible.
    """
    event = await lock_event(session, event_id)
    await validate_active_user(session, user_id)
    await validate_checked_in(session, event_id=event_id, user_id=user_id)
    validate_round_not_closed(event, now=now)
    await session.merge(
        PickSubmission(event_id=event_id, user_id=user_id, is_opted_out=is_opted_out)
    )
    return event


async def erase_user_picks(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        delete(Pick).where(or_(Pick.from_user_id == user_id, Pick.to_user_id == user_id))
    )
    await session.execute(delete(PickSubmission).where(PickSubmission.user_id == user_id))
