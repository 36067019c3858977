from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.users.models import User


async def set_push_token(session: AsyncSession, *, user_id: UUID, push_token: str) -> None:
    """Store the id of the installation on which user_id last allowed notifications."""
    await session.execute(
        update(User)
        .where(User.id == user_id, User.deleted_at.is_(None))
        .values(push_token=push_token)
    )
