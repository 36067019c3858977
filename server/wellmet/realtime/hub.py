"""This process's Socket.IO connections: authentication, acks and delivery to users."""

from collections.abc import Awaitable, Callable
from typing import Any
from uuid import UUID

import socketio
import structlog
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from wellmet.auth.sessions import (
    SESSION_REVOKED_TOPIC,
    AuthenticatedUser,
    authenticate_session,
    decode_token,
)
from wellmet.core.broadcast import BroadcastListener
from wellmet.core.context import AppContext
from wellmet.core.error_handlers import convert_database_error, convert_validation_errors
from wellmet.core.errors import DomainError, NotFoundError, UnauthenticatedError
from wellmet.core.schemas import MAX_JSON_BYTES, ApiModel, Text

logger = structlog.get_logger()

type Payload = dict[str, Any]


class Handshake(ApiModel):
    token: Text


class RealtimeHub:
    def __init__(self, context: AppContext) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # React Native sends the server's public address as its origin.
            cors_allowed_origins=[context.settings.public_url],
            # One socket's events run in order, so its messages are stored in order.
            async_handlers=False,
            max_http_buffer_size=MAX_JSON_BYTES,
        )
        self.listener = BroadcastListener(
            context.settings.database_url, on_gap=self._disconnect_all_sockets
        )
        self._context = context
        self._users_by_socket_id: dict[str, AuthenticatedUser] = {}

        self.server.on("connect", self._accept_connection)
        self.server.on("disconnect", self._remove_connection)
        self.server.on("*", self._refuse_unknown_event)
        self.listener.add_handler(SESSION_REVOKED_TOPIC, self._disconnect_session)

    def add_event_handler[T: ApiModel](
        self,
        event: str,
        request_type: type[T],
        handler: Callable[[AuthenticatedUser, T], Awaitable[Payload]],
    ) -> None:
        """Answer event with {ok: true, **result}, or with an error ack if handler raises."""

        async def handle_event(socket_id: str, data: object = None, *_: object) -> Payload:
            try:
                session_id = self._users_by_socket_id[socket_id].session_id
                user = await authenticate_session(self._context, session_id)
                return {"ok": True, **await handler(user, request_type.model_validate(data))}
            except Exception as error:
                return _build_error_ack(error)

        self.server.on(event, handle_event)

    def get_connected_user_ids(self) -> set[UUID]:
        return {user.id for user in self._users_by_socket_id.values()}

    def is_user_connected(self, user_id: UUID) -> bool:
        return any(self.server.manager.get_participants("/", f"user:{user_id}"))

    async def emit_to_user(self, user_id: UUID, event: str, payload: Payload) -> None:
        """Emit to the sockets that user_id has on this process."""
        await self.server.emit(event, payload, room=f"user:{user_id}")

    async def _accept_connection(self, socket_id: str, environ: object, auth: object) -> None:
        try:
            session_id = decode_token(self._context.settings, _read_token(auth))
            # Joined before the check, so that a revocation during the check finds this socket.
            await self.server.enter_room(socket_id, f"session:{session_id}")
            user = await authenticate_session(self._context, session_id)
            await self.server.enter_room(socket_id, f"user:{user.id}")
        except Exception as error:
            ack = _build_error_ack(error)
            raise socketio.exceptions.ConnectionRefusedError(ack["code"], ack) from error
        self._users_by_socket_id[socket_id] = user

    async def _remove_connection(self, socket_id: str, reason: object) -> None:
        self._users_by_socket_id.pop(socket_id, None)

    async def _refuse_unknown_event(self, *_: object) -> Payload:
        return _build_error_ack(NotFoundError("the server has no handler for this event"))

    async def _disconnect_session(self, session_id: str) -> None:
        participants = self.server.manager.get_participants("/", f"session:{session_id}")
        for socket_id, _ in list(participants):
            await self.server.disconnect(socket_id)

    async def _disconnect_all_sockets(self) -> None:
        """Make every client reconnect, which checks its session and fetches what it missed."""
        for socket_id in list(self._users_by_socket_id):
            await self.server.disconnect(socket_id)


def _read_token(auth: object) -> str:
    try:
        return Handshake.model_validate(auth).token
    except ValidationError as error:
        raise UnauthenticatedError("the handshake's auth has no token") from error


def _build_error_ack(error: Exception) -> Payload:
    """Socket.IO sends no ack when a handler raises, so every exception becomes an error ack."""
    if isinstance(error, ValidationError):
        error = convert_validation_errors(error.errors())
    elif isinstance(error, OperationalError):
        error = convert_database_error(error)
    if isinstance(error, DomainError):
        return {"ok": False, "code": error.code, "message": str(error)}
    logger.error("socket_handler_failed", exc_info=error)
    return {"ok": False, "code": "internal_error", "message": "unexpected server error"}
