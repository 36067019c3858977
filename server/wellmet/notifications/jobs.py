from datetime import timedelta

from sqlalchemy import any_, delete, func, select

from wellmet.core.context import AppContext
from wellmet.core.jobs import Job
from wellmet.notifications.email_delivery import send_due_emails
from wellmet.notifications.message_emails import queue_unread_message_emails
from wellmet.notifications.models import Notification, OutgoingEmail
from wellmet.notifications.push_delivery import send_due_pushes
from wellmet.notifications.releases import record_release_notices
from wellmet.notifications.timed import record_timed_notifications

NOTIFICATION_RETENTION = timedelta(days=90)
EMAIL_RETENTION = timedelta(days=30)
PURGE_BATCH_SIZE = 5000


async def purge_old_notifications(context: AppContext) -> None:
    await _purge_rows(context, Notification, retention=NOTIFICATION_RETENTION)
    await _purge_rows(context, OutgoingEmail, retention=EMAIL_RETENTION)


async def _purge_rows(
    context: AppContext, model: type[Notification | OutgoingEmail], *, retention: timedelta
) -> None:
    """Delete in batches, because the rows of one release notice all expire together."""
    old_ids = (
        select(model.id)
        .where(model.created_at <= context.clock.get_time() - retention)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # An array, because for a join the planner prefers to scan the whole table.
    statement = delete(model).where(model.id == any_(func.array(old_ids.scalar_subquery())))
    deleted_count = PURGE_BATCH_SIZE
    while deleted_count == PURGE_BATCH_SIZE:
        async with context.database.begin_transaction() as session:
            connection = await session.connection()
            result = await connection.execute(statement)
            deleted_count = result.rowcount


JOBS = [
    Job(record_timed_notifications, interval_seconds=10),
    Job(record_release_notices, interval_seconds=10),
    Job(queue_unread_message_emails, interval_seconds=60),
    Job(send_due_pushes, interval_seconds=1),
    Job(send_due_emails, interval_seconds=5),
    Job(purge_old_notifications, interval_seconds=3600),
]
