"""The "check_in" socket event, which tells an attendee's app to fetch its tickets again."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.broadcast import publish_ids
from wellmet.realtime.hub import RealtimeHub

CHECK_IN_TOPIC = "check_in"


async def publish_check_in_change(session: AsyncSession, *, user_id: UUID) -> None:
    await publish_ids(session, topic=CHECK_IN_TOPIC, ids=[user_id])


def add_check_in_handlers(hub: RealtimeHub) -> None:
    async def emit_check_in_change(user_id: str) -> None:
        await hub.emit_to_user(UUID(user_id), "check_in", {})

    hub.listener.add_handler(CHECK_IN_TOPIC, emit_check_in_change)
