from datetime import timedelta

from sqlalchemy import delete

from wellmet.auth.models import SignInCode
from wellmet.auth.sessions import revoke_expired_sessions
from wellmet.core.context import AppContext
from wellmet.core.jobs import Job
from wellmet.rate_limits.service import delete_ended_windows

# An expired code's row still holds the address's failed attempts and lockout.
EXPIRED_CODE_RETENTION = timedelta(days=1)


async def purge_expired_credentials(context: AppContext) -> None:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        await delete_ended_windows(session, now=now)
        await session.execute(
            delete(SignInCode).where(SignInCode.expires_at <= now - EXPIRED_CODE_RETENTION)
        )
        await revoke_expired_sessions(session, now=now)


JOBS = [Job(purge_expired_credentials, interval_seconds=3600)]
