"""Deleting an account and every feature's personal data about it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.auth.sessions import revoke_user_sessions
from wellmet.bookings.accounts import erase_user_bookings, lock_events_and_user
from wellmet.chat.messages import erase_user_messages
from wellmet.core.context import AppContext
from wellmet.feedback.service import erase_feedback_comments
from wellmet.matching.matches import block_user_matches
from wellmet.matching.picks import erase_user_picks
from wellmet.notifications.service import erase_user_notifications
from wellmet.photos.service import purge_unused_photos
from wellmet.users.administration import erase_user, validate_not_last_staff


async def delete_account(context: AppContext, *, user_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        await erase_account_rows(session, user_id=user_id, now=context.clock.get_time())
    await purge_unused_photos(context)


async def erase_account_rows(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Erase user_id from the database. The next photo purge deletes their files."""
    user = await lock_events_and_user(session, user_id)
    await validate_not_last_staff(session, user)
    # Clearing the address makes inserts that refer to the user wait. A send in progress holds its
    # match's lock and would deadlock, so the matches are blocked first.
    await block_user_matches(session, user_id=user_id)
    await erase_user(session, user, now=now)

    await revoke_user_sessions(session, user_id=user_id)
    await erase_user_bookings(session, user_id=user_id, now=now)
    await erase_user_picks(session, user_id=user_id)
    await erase_user_messages(session, user_id=user_id)
    await erase_feedback_comments(session, user_id=user_id)
    await erase_user_notifications(session, user_id=user_id)
