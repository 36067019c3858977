"""Handing recorded notifications to the PushSender."""

from datetime import datetime

import structlog

from wellmet.core.context import AppContext
from wellmet.core.outbox import claim_due_rows, get_retry_time
from wellmet.notifications.leases import release_leases
from wellmet.notifications.models import Notification

logger = structlog.get_logger()

BATCH_SIZE = 200
MAX_ATTEMPT_COUNT = 5


async def send_due_pushes(context: AppContext) -> None:
    while await _send_batch(context) == BATCH_SIZE:
        pass


async def _send_batch(context: AppContext) -> int:
    """Return the number of notifications attempted."""
    async with context.database.begin_transaction() as session:
        notifications = await claim_due_rows(
            session, Notification, limit=BATCH_SIZE, now=context.clock.get_time()
        )
    retry_times = {row.id: await _attempt_push(context, row) for row in notifications}
    await release_leases(context.database, Notification, retry_times)
    return len(notifications)


async def _attempt_push(context: AppContext, notification: Notification) -> datetime | None:
    """Return the time of the next attempt, or None if there will be none."""
    try:
        await context.push_sender.send(
            notification.user_id, notification.kind, notification.payload
        )
    except Exception:
        attempt_count = notification.attempt_count
        logger.warning(
            "push_failed",
            notification_id=str(notification.id),
            attempt_count=attempt_count,
            exc_info=True,
        )
        if attempt_count < MAX_ATTEMPT_COUNT:
            return get_retry_time(attempt_count=attempt_count, now=context.clock.get_time())
    return None
