"""Emitting inbox rows to the sockets that this process holds."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, select

from wellmet.core.context import AppContext
from wellmet.notifications.inbox import build_notification_response
from wellmet.notifications.kinds import NotificationKind
from wellmet.notifications.models import Notification
from wellmet.notifications.payloads import build_deduplication_key
from wellmet.notifications.push_sender import NOTIFICATION_TOPIC
from wellmet.notifications.releases import RELEASE_TOPIC
from wellmet.realtime.hub import RealtimeHub

_SELECT_INBOX_ROWS = select(Notification).where(
    Notification.deduplication_key == bindparam("key"),
    Notification.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
)


def add_notification_handlers(hub: RealtimeHub, context: AppContext) -> None:
    async def emit_inbox_rows(statement: Executable, user_ids: Collection[UUID], key: str) -> None:
        parameters = {"key": key, "user_ids": list(user_ids)}
        for row in await context.database.fetch_rows(statement, parameters):
            payload = build_notification_response(row).model_dump(mode="json")
            await hub.emit_to_user(row.user_id, "notification", payload)

    async def emit_notification(message: str) -> None:
        user_id, key = message.split()
        if hub.is_user_connected(UUID(user_id)):
            await emit_inbox_rows(_SELECT_INBOX_ROWS, [UUID(user_id)], key)

    async def emit_release_notice(message: str) -> None:
        event_id, due_at = message.split()
        await emit_inbox_rows(
            # Excludes the rows that the early window's fan-out recorded.
            _SELECT_INBOX_ROWS.where(Notification.created_at >= datetime.fromisoformat(due_at)),
            hub.get_connected_user_ids(),
            build_deduplication_key(NotificationKind.NEW_EVENT, UUID(event_id)),
        )

    hub.listener.add_handler(NOTIFICATION_TOPIC, emit_notification)
    hub.listener.add_handler(RELEASE_TOPIC, emit_release_notice)
