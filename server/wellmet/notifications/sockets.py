"""Emitting inbox rows to the sockets that this process holds."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select

from wellmet.core.context import AppContext
from wellmet.notifications.inbox import build_notification_response
from wellmet.notifications.kinds import NotificationKind
from wellmet.notifications.models import Notification
from wellmet.notifications.payloads import build_deduplication_key
from wellmet.notifications.push_sender import NOTIFICATION_TOPIC
from wellmet.notifications.releases import RELEASE_TOPIC
from wellmet.realtime.hub import RealtimeHub


def add_notification_handlers(hub: RealtimeHub, context: AppContext) -> None:
    async def emit_inbox_rows(
        user_ids: Collection[UUID], key: str, *conditions: ColumnElement[bool]
    ) -> None:
        async with context.database.open_read_session() as session:
            notifications = await session.scalars(
                select(Notification).where(
                    Notification.deduplication_key == key,
                    Notification.user_id == any_(literal(list(user_ids), ARRAY(Uuid))),
                    *conditions,
                )
            )
            responses = {row.user_id: build_notification_response(row) for row in notifications}
        for user_id, response in responses.items():
            await hub.emit_to_user(user_id, "notification", response.model_dump(mode="json"))

    async def emit_notification(message: str) -> None:
        user_id, key = message.split()
        if hub.is_user_connected(UUID(user_id)):
            await emit_inbox_rows([UUID(user_id)], key)

    async def emit_release_notice(message: str) -> None:
        event_id, due_at = message.split()
        await emit_inbox_rows(
            hub.get_connected_user_ids(),
            build_deduplication_key(NotificationKind.NEW_EVENT, UUID(event_id)),
            # Excludes the rows that the early window's fan-out recorded.
            Notification.created_at >= datetime.fromisoformat(due_at),
        )

    hub.listener.add_handler(NOTIFICATION_TOPIC, emit_notification)
    hub.listener.add_handler(RELEASE_TOPIC, emit_release_notice)
