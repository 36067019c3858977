"""Reading a chat: its pages and each user's read position."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.chat.models import Message, ReadPosition
from wellmet.chat.schemas import MessageListQuery, MessageResponse, SequenceNumber
from wellmet.core.pagination import Page, decode_cursor, split_page
from wellmet.matching.matches import validate_match_visible
from wellmet.notifications.service import mark_chat_notification_read
from wellmet.users.service import validate_active_user

_CURSOR_KEY: TypeAdapter[int] = TypeAdapter(SequenceNumber)

SELECT_LAST_SEQUENCE = select(func.coalesce(func.max(Message.sequence), 0)).where(
    Message.match_id == bindparam("match_id")
)


async def get_last_sequence(session: AsyncSession, *, match_id: UUID) -> int:
    return (await session.scalars(SELECT_LAST_SEQUENCE, {"match_id": match_id})).one()


async def fetch_message_page(
    session: AsyncSession, query: MessageListQuery, *, match_id: UUID, user_id: UUID
) -> Page[MessageResponse]:
    await validate_match_visible(session, match_id=match_id, user_id=user_id)
    cursor_sequence = decode_cursor(query.cursor, _CURSOR_KEY)
    statement = select(Message).where(Message.match_id == match_id).limit(query.limit + 1)
    if query.after_sequence is not None:
        after_sequence = cursor_sequence or query.after_sequence
        statement = statement.where(Message.sequence > after_sequence).order_by(Message.sequence)
    else:
        statement = statement.order_by(Message.sequence.desc())
        if cursor_sequence is not None:
            statement = statement.where(Message.sequence < cursor_sequence)

    messages, next_cursor = split_page(
        (await session.scalars(statement)).all(),
        limit=query.limit,
        get_key=lambda message: message.sequence,
    )
    items = [MessageResponse.model_validate(message) for message in messages]
    return Page(items=items, next_cursor=next_cursor)


async def advance_read_position(
    session: AsyncSession, *, match_id: UUID, user_id: UUID, sequence: int, now: datetime
) -> None:
    """Record that user_id has read up to sequence. The position never moves backwards."""
    await validate_active_user(session, user_id)
    await validate_match_visible(session, match_id=match_id, user_id=user_id)
    read_sequence = min(sequence, await get_last_sequence(session, match_id=match_id))
    await session.execute(
        insert(ReadPosition)
        .values(match_id=match_id, user_id=user_id, last_read_sequence=read_sequence)
        .on_conflict_do_update(
            index_elements=[ReadPosition.match_id, ReadPosition.user_id],
            set_={"last_read_sequence": read_sequence},
            where=ReadPosition.last_read_sequence < read_sequence,
        )
    )

    has_unread_message = exists().where(
        Message.match_id == match_id, Message.sequence > read_sequence, Message.sender_id != user_id
    )
    if not await session.scalar(select(has_unread_message)):
        await mark_chat_notification_read(session, user_id=user_id, match_id=match_id, now=now)
