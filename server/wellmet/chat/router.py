from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wellmet.auth.dependencies import CurrentUser
from wellmet.chat.history import advance_read_position, fetch_message_page
from wellmet.chat.schemas import MessageListQuery, MessageResponse, ReadPositionUpdate
from wellmet.core.context import Context
from wellmet.core.pagination import Page

router = APIRouter(prefix="/matches/{match_id}", tags=["chat"])


@router.get("/messages")
async def list_messages(
    match_id: UUID,
    query: Annotated[MessageListQuery, Query()],
    current_user: CurrentUser,
    context: Context,
) -> Page[MessageResponse]:
    """List a chat's messages: newest first, or oldest first from afterSequence."""
    async with context.database.open_read_session() as session:
        return await fetch_message_page(session, query, match_id=match_id, user_id=current_user.id)


@router.put("/read-position", status_code=204)
async def update_read_position(
    match_id: UUID, body: ReadPositionUpdate, current_user: CurrentUser, context: Context
) -> None:
    """Mark the chat as opened, and as read up to sequence. The other user is not told."""
    async with context.database.begin_transaction() as session:
        await advance_read_position(
            session,
            match_id=match_id,
            user_id=current_user.id,
            sequence=body.sequence,
            now=context.clock.get_time(),
        )
