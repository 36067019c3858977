"""Messages between server processes, over PostgreSQL LISTEN/NOTIFY."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable

import psycopg
import structlog
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from wellmet.core.database import CONNECT_TIMEOUT_SECONDS

logger = structlog.get_logger()

CHANNEL = "wellmet"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 5

_NOTIFY = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("messages", type_=ARRAY(Text))).column_valued())
)


async def publish_ids(
    session: AsyncSession | AsyncConnection, *, topic: str, ids: Iterable[object]
) -> None:
    """Send each of ids, as text, to topic's handler in every process when session commits."""
    await session.execute(_NOTIFY, {"messages": [f"{topic} {row_id}" for row_id in ids]})


class BroadcastListener:
    """Call each topic's handler with the published ids, one at a time in commit order.

    Messages are lost while the connection is down or when a handler fails, so on_gap is called
    after each reconnection and each such failure.
    """

    def __init__(self, database_url: str, *, on_gap: Callable[[], Awaitable[None]]) -> None:
        self.has_connected = asyncio.Event()
        self._database_url = database_url
        self._on_gap = on_gap
        self._handlers: dict[str, Callable[[str], Awaitable[None]]] = {}

    def add_handler(self, topic: str, handler: Callable[[str], Awaitable[None]]) -> None:
        self._handlers[topic] = handler

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error:
                logger.warning("broadcast_connection_lost", exc_info=True)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            await self._on_gap()
            self.has_connected.set()
            async for notification in connection.notifies():
                await self._dispatch_message(notification.payload)

    async def _dispatch_message(self, message: str) -> None:
        topic, _, row_id = message.partition(" ")
        try:
            await self._handlers[topic](row_id)
        except Exception:
            logger.exception("broadcast_handler_failed", topic=topic)
            await self._on_gap()
