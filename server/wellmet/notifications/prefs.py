"""A user's four notification toggles."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.notifications.models import NotificationPref
from wellmet.notifications.schemas import NotificationPrefs
from wellmet.users.service import validate_active_user

DEFAULT_PREFS = NotificationPrefs(reminders=True, matches=True, feedback=True, releases=True)


async def get_prefs(session: AsyncSession, *, user_id: UUID) -> NotificationPrefs:
    row = await session.get(NotificationPref, user_id)
    return NotificationPrefs.model_validate(row) if row else DEFAULT_PREFS


async def save_prefs(session: AsyncSession, *, user_id: UUID, prefs: NotificationPrefs) -> None:
    await validate_active_user(session, user_id)
    toggles = prefs.model_dump()
    await session.execute(
        insert(NotificationPref)
        .values(user_id=user_id, **toggles)
        .on_conflict_do_update(index_elements=[NotificationPref.user_id], set_=toggles)
    )
