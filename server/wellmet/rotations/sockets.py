"""The "schedule" socket event, which tells an attendee's app to fetch its schedule again."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.broadcast import publish_ids
from wellmet.realtime.hub import RealtimeHub
from wellmet.rotations.attendees import select_attendees

SCHEDULE_TOPIC = "schedule"


async def publish_schedule_change(session: AsyncSession, event_id: UUID) -> None:
    attendees = await session.execute(select_attendees(event_id))
    user_ids = [attendee.user_id for attendee in attendees]
    await publish_ids(session, topic=SCHEDULE_TOPIC, ids=user_ids)


def add_rotation_handlers(hub: RealtimeHub) -> None:
    async def emit_schedule_change(user_id: str) -> None:
        await hub.emit_to_user(UUID(user_id), "schedule", {})

    hub.listener.add_handler(SCHEDULE_TOPIC, emit_schedule_change)
