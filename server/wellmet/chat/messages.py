"""Storing and erasing messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.chat.errors import ChatBlockedError, ChatClosedError
from wellmet.chat.history import SELECT_LAST_SEQUENCE
from wellmet.chat.models import Message, ReadPosition
from wellmet.chat.schemas import MessageRequest, MessageResponse
from wellmet.core.broadcast import publish_ids
from wellmet.matching.errors import MatchNotFoundError
from wellmet.matching.matches import get_match_state, get_other_user_id, has_member
from wellmet.matching.models import Match, MatchState
from wellmet.notifications.payloads import NewMessagePayload
from wellmet.notifications.service import record_notifications
from wellmet.rate_limits.service import RateLimit, enforce_rate_limit
from wellmet.users.models import User

# Carries "<channel_id> <message JSON>" instead of an id. A process handles broadcasts one at a
# time, so a query for each would delay the others. The longest message fits NOTIFY's 8,000 bytes.
MESSAGE_STORED_TOPIC = "message_stored"
MESSAGE_RATE_LIMIT = RateLimit(name="chat_messages", max_count=60, period=timedelta(minutes=1))

_LOCK_MATCH = (
    select(Match, User.first_name)
    .join_from(Match, User, has_member(User.id))
    .where(Match.id == bindparam("match_id"), User.id == bindparam("sender_id"))
    .with_for_update(of=Match, key_share=True)
)
_INSERT_MESSAGE = (
    insert(Message)
    .values(match_id=bindparam("match_id"), sequence=SELECT_LAST_SEQUENCE.scalar_subquery() + 1)
    .on_conflict_do_nothing(
        index_elements=[Message.sender_id, Message.match_id, Message.client_message_id]
    )
    .returning(Message.__table__)
)


def validate_not_blocked(match: Match) -> None:
    if match.state is MatchState.BLOCKED:
        raise ChatBlockedError(f"match_id={match.id} is blocked")


async def store_message(
    session: AsyncSession, request: MessageRequest, *, sender_id: UUID, now: datetime
) -> MessageResponse:
    """Store request's message and publish it on commit. A retry returns the stored message.

    The lock on the match makes sequences gapless and orders each message against a block.
    """
    parameters = {"match_id": request.match_id, "sender_id": sender_id}
    match_row = (await session.execute(_LOCK_MATCH, parameters)).first()
    if match_row is None:
        raise MatchNotFoundError(request.match_id)
    match, sender_first_name = match_row
    validate_not_blocked(match)

    connection = await session.connection()
    result = await connection.execute(
        _INSERT_MESSAGE, {**dict(request), "sender_id": sender_id, "created_at": now}
    )
    new_row = result.first()
    if new_row is None:
        return await _get_retried_message(session, request, sender_id=sender_id)

    # These checks roll the insert back. They follow it so that a retry is never refused.
    if get_match_state(match, now=now) is MatchState.EXPIRED:
        raise ChatClosedError(f"now={now} is not before chat_expires_at={match.chat_expires_at}")
    await enforce_rate_limit(session, limit=MESSAGE_RATE_LIMIT, subject=str(sender_id), now=now)

    payload = NewMessagePayload(
        match_id=match.id,
        sender_id=sender_id,
        sender_first_name=sender_first_name,
        chat_expires_at=match.chat_expires_at,
    )
    await record_notifications(session, [(get_other_user_id(match, sender_id), payload)], now=now)

    message = MessageResponse.model_validate(new_row._asdict())
    broadcast = f"{match.channel_id} {message.model_dump_json()}"
    await publish_ids(session, topic=MESSAGE_STORED_TOPIC, ids=[broadcast])
    return message


async def _get_retried_message(
    session: AsyncSession, request: MessageRequest, *, sender_id: UUID
) -> MessageResponse:
    messages = await session.scalars(
        select(Message).where(
            Message.sender_id == sender_id,
            Message.match_id == request.match_id,
            Message.client_message_id == request.client_message_id,
        )
    )
    return MessageResponse.model_validate(messages.one())


async def erase_user_messages(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(delete(Message).where(Message.sender_id == user_id))
    await session.execute(delete(ReadPosition).where(ReadPosition.user_id == user_id))
