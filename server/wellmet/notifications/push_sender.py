from collections.abc import Mapping
from typing import Any
from uuid import UUID

from wellmet.core.broadcast import publish_ids
from wellmet.core.database import Database
from wellmet.notifications.payloads import parse_payload

NOTIFICATION_TOPIC = "notification"


class SocketPushSender:
    """The real PushSender: has every server process emit the inbox row to the user's sockets."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send(self, user_id: UUID, kind: str, payload: Mapping[str, Any]) -> None:
        key = parse_payload(kind, payload).get_deduplication_key()
        async with self._database.open_autocommit_connection() as connection:
            await publish_ids(connection, topic=NOTIFICATION_TOPIC, ids=[f"{user_id} {key}"])
