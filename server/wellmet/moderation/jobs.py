from datetime import timedelta

from sqlalchemy import delete

from wellmet.core.context import AppContext
from wellmet.core.jobs import Job
from wellmet.moderation.models import Report

REPORT_RETENTION = timedelta(days=365)


async def purge_old_reports(context: AppContext) -> None:
    """Delete reports older than REPORT_RETENTION, with their evidence. Their blocks remain."""
    cutoff = context.clock.get_time() - REPORT_RETENTION
    async with context.database.begin_transaction() as session:
        await session.execute(delete(Report).where(Report.created_at <= cutoff))


JOBS = [Job(purge_old_reports, interval_seconds=3600)]
