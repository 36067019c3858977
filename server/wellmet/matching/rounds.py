"""Closing a matching round, which turns mutual picks into matches."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.bookings.offers import delete_waitlist
from wellmet.events.models import Event, EventStatus
from wellmet.events.service import lock_event, lock_events, mark_event_completed
from wellmet.matching.candidates import list_participant_ids
from wellmet.matching.errors import PicksNotOpenError
from wellmet.matching.models import CHAT_LIFETIME, Match, Pick
from wellmet.moderation.models import is_pair_blocked
from wellmet.notifications.payloads import RoundResultPayload
from wellmet.notifications.service import record_notifications


async def close_matching_round(session: AsyncSession, *, event_id: UUID, now: datetime) -> Event:
    """Create the event's matches and return the completed event. A repeat changes nothing."""
    event = await lock_event(session, event_id)
    if event.status is EventStatus.COMPLETED:
        return event
    if event.status is not EventStatus.PUBLISHED or now < event.ends_at:
        raise PicksNotOpenError(
            f"status={event.status} and ends_at={event.ends_at}: the event must be published "
            "and have ended"
        )

    match_counts = await _create_mutual_matches(session, event_id=event_id, now=now)
    mark_event_completed(event, now=now)
    await delete_waitlist(session, event_id=event_id)
    await _record_round_results(session, event=event, match_counts=match_counts, now=now)
    return event


async def _create_mutual_matches(
    session: AsyncSession, *, event_id: UUID, now: datetime
) -> Counter[UUID]:
    """Create a match for each unblocked mutual pair, and return each user's number of matches."""
    participant_ids = await list_participant_ids(session, event_id=event_id)
    user_a_id = func.least(Pick.from_user_id, Pick.to_user_id).label("user_a_id")
    user_b_id = func.greatest(Pick.from_user_id, Pick.to_user_id).label("user_b_id")
    # The planner has no statistics on a day-old round. Grouping is one pass whatever it estimates,
    # where a self-join could become a nested loop.
    pairs = (
        select(user_a_id, user_b_id)
        .where(
            Pick.event_id == event_id,
            Pick.from_user_id == any_(literal(participant_ids, ARRAY(Uuid))),
        )
        .group_by(user_a_id, user_b_id)
        .having(func.bool_or(Pick.from_user_id < Pick.to_user_id))
        .having(func.bool_or(Pick.from_user_id > Pick.to_user_id))
        .subquery()
    )
    new_matches = select(
        pairs.c.user_a_id,
        pairs.c.user_b_id,
        literal(event_id),
        literal(now),
        literal(now + CHAT_LIFETIME),
    ).where(~is_pair_blocked(pairs.c.user_a_id, pairs.c.user_b_id))
    matched_pairs = await session.execute(
        insert(Match)
        .from_select(
            ["user_a_id", "user_b_id", "event_id", "created_at", "chat_expires_at"],
            new_matches,
            include_defaults=False,
        )
        .returning(Match.user_a_id, Match.user_b_id)
    )
    return Counter(user_id for pair in matched_pairs for user_id in pair)


async def _record_round_results(
    session: AsyncSession, *, event: Event, match_counts: Counter[UUID], now: datetime
) -> None:
    attendee_ids = await session.scalars(
        select(Booking.user_id).where(
            Booking.event_id == event.id, Booking.status == BookingStatus.CHECKED_IN
        )
    )
    results = [
        (user_id, RoundResultPayload.from_event(event, match_count=match_counts[user_id]))
        for user_id in attendee_ids
    ]
    await record_notifications(session, results, now=now)


async def lock_open_rounds(session: AsyncSession, *, user_id: UUID) -> None:
    """Prevent a closing round from giving user_id a match until the transaction ends."""
    attended_event_ids = select(Booking.event_id).where(
        Booking.user_id == user_id, Booking.status == BookingStatus.CHECKED_IN
    )
    await lock_events(
        session, Event.id.in_(attended_event_ids), Event.status == EventStatus.PUBLISHED
    )
