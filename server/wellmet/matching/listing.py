"""A user's matches, each with the other user's profile and the state of its chat."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, func, or_, select, true, tuple_
from sqlalchemy.orm import aliased

from wellmet.chat.models import Message, ReadPosition
from wellmet.core.context import AppContext
from wellmet.core.pagination import TIME_AND_ID_KEY, Page, decode_cursor, split_page
from wellmet.core.settings import Settings
from wellmet.events.models import Event
from wellmet.events.responses import build_event_summary
from wellmet.matching.errors import MatchNotFoundError
from wellmet.matching.matches import get_match_state, has_member, select_other_user_id
from wellmet.matching.models import Match, MatchState
from wellmet.matching.schemas import MatchedUser, MatchResponse
from wellmet.photos.urls import build_profile_photo_url, build_thumbnail_url
from wellmet.users.models import User

_VIEWER_ID = bindparam("viewer_id", type_=Uuid())
_IS_NEW = ReadPosition.match_id.is_(None)
_UNREAD_COUNT = (
    select(func.count())
    .where(
        Message.match_id == Match.id,
        Message.sequence > func.coalesce(ReadPosition.last_read_sequence, 0),
        Message.sender_id != _VIEWER_ID,
    )
    .correlate_except(Message)
    .scalar_subquery()
)
_LAST_MESSAGE = aliased(
    Message,
    select(Message)
    .where(Message.match_id == Match.id)
    .order_by(Message.sequence.desc())
    .limit(1)
    .lateral(),
)

_FROM_VISIBLE_MATCHES = (
    select()
    .select_from(Match)
    .outerjoin(
        ReadPosition, and_(ReadPosition.match_id == Match.id, ReadPosition.user_id == _VIEWER_ID)
    )
    .where(has_member(_VIEWER_ID), Match.state != MatchState.BLOCKED)
)
_SELECT_MATCHES = (
    _FROM_VISIBLE_MATCHES.add_columns(Match, Event, User, _LAST_MESSAGE, _IS_NEW, _UNREAD_COUNT)
    .join(Event, Event.id == Match.event_id)
    .join(User, User.id == select_other_user_id(_VIEWER_ID))
    .outerjoin(_LAST_MESSAGE, true())
    .order_by(Match.created_at.desc(), Match.id.desc())
)
_COUNT_UNREAD_MATCHES = _FROM_VISIBLE_MATCHES.add_columns(func.count().label("match_count")).where(
    Match.chat_expires_at > bindparam("now"), or_(_IS_NEW, _UNREAD_COUNT > 0)
)


async def fetch_match_page(
    context: AppContext, *, viewer_id: UUID, cursor: str | None, limit: int
) -> Page[MatchResponse]:
    statement = _SELECT_MATCHES.limit(limit + 1)
    if last_key := decode_cursor(cursor, TIME_AND_ID_KEY):
        statement = statement.where(tuple_(Match.created_at, Match.id) < last_key)
    async with context.database.open_read_session() as session:
        rows = (await session.execute(statement, {"viewer_id": viewer_id})).all()

    now = context.clock.get_time()
    matches, next_cursor = split_page(
        [_build_match_response(context.settings, row, now=now) for row in rows],
        limit=limit,
        get_key=lambda match: (match.created_at, match.id),
    )
    return Page(items=list(matches), next_cursor=next_cursor)


async def fetch_match(context: AppContext, *, match_id: UUID, viewer_id: UUID) -> MatchResponse:
    statement = _SELECT_MATCHES.where(Match.id == match_id)
    async with context.database.open_read_session() as session:
        row = (await session.execute(statement, {"viewer_id": viewer_id})).first()
    if row is None:
        raise MatchNotFoundError(match_id)
    return _build_match_response(context.settings, row, now=context.clock.get_time())


async def count_unread_matches(context: AppContext, *, viewer_id: UUID) -> int:
    [row] = await context.database.fetch_rows(
        _COUNT_UNREAD_MATCHES, {"viewer_id": viewer_id, "now": context.clock.get_time()}
    )
    return int(row.match_count)


def _build_match_response(
    settings: Settings, row: Sequence[Any], *, now: datetime
) -> MatchResponse:
    match, event, other_user, last_message, is_new, unread_count = row
    return MatchResponse(
        id=match.id,
        event=build_event_summary(settings, event),
        other_user=MatchedUser(
            id=other_user.id,
            first_name=other_user.first_name,
            bio=other_user.bio,
            photo_urls=[
                build_profile_photo_url(settings, photo_id, now=now)
                for photo_id in other_user.photo_ids
            ],
            thumbnail_url=build_thumbnail_url(settings, other_user.photo_ids, now=now),
        ),
        state=get_match_state(match, now=now),
        created_at=match.created_at,
        chat_expires_at=match.chat_expires_at,
        is_new=is_new,
        unread_count=unread_count,
        last_message=last_message,
    )
