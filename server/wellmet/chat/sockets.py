"""The chat's Socket.IO events.

A match's events go to every socket of its two users, joined or not, so that unread counts stay
live on other screens. `join` gives a client the position from which to catch up.
"""

import json
from functools import partial
from uuid import UUID

from wellmet.auth.sessions import AuthenticatedUser
from wellmet.chat.history import get_last_sequence
from wellmet.chat.messages import MESSAGE_STORED_TOPIC, store_message, validate_not_blocked
from wellmet.chat.schemas import JoinRequest, MessageRequest
from wellmet.core.context import AppContext
from wellmet.matching.matches import TOPICS_BY_STATE, get_match_state, get_user_match
from wellmet.matching.models import MatchState
from wellmet.realtime.hub import Payload, RealtimeHub

SOCKET_EVENTS_BY_STATE = {MatchState.EXPIRED: "closed", MatchState.BLOCKED: "blocked"}


def add_chat_handlers(hub: RealtimeHub, context: AppContext) -> None:
    """Register the chat events and broadcast topics on hub."""
    hub.add_event_handler("join", JoinRequest, partial(_join_chat, context))
    hub.add_event_handler("message", MessageRequest, partial(_send_message, context))
    hub.listener.add_handler(MESSAGE_STORED_TOPIC, partial(_deliver_message, hub))
    for state, event in SOCKET_EVENTS_BY_STATE.items():
        hub.listener.add_handler(TOPICS_BY_STATE[state], partial(_deliver_state_change, hub, event))


async def _join_chat(context: AppContext, user: AuthenticatedUser, request: JoinRequest) -> Payload:
    async with context.database.open_read_session() as session:
        match = await get_user_match(session, match_id=request.match_id, user_id=user.id)
        validate_not_blocked(match)
        last_sequence = await get_last_sequence(session, match_id=match.id)
    state = get_match_state(match, now=context.clock.get_time())
    return {"state": state, "lastSequence": last_sequence}


async def _send_message(
    context: AppContext, user: AuthenticatedUser, request: MessageRequest
) -> Payload:
    async with context.database.begin_transaction() as session:
        message = await store_message(
            session, request, sender_id=user.id, now=context.clock.get_time()
        )
    return {"message": message.model_dump(mode="json")}


async def _deliver_message(hub: RealtimeHub, broadcast: str) -> None:
    channel_id, _, message_json = broadcast.partition(" ")
    _, user_ids = _parse_channel_id(channel_id)
    for user_id in filter(hub.is_user_connected, user_ids):
        await hub.emit_to_user(user_id, "message", json.loads(message_json))


async def _deliver_state_change(hub: RealtimeHub, event: str, channel_id: str) -> None:
    match_id, user_ids = _parse_channel_id(channel_id)
    for user_id in user_ids:
        await hub.emit_to_user(user_id, event, {"matchId": str(match_id)})


def _parse_channel_id(channel_id: str) -> tuple[UUID, list[UUID]]:
    match_id, *user_ids = map(UUID, channel_id.split(":"))
    return match_id, user_ids
