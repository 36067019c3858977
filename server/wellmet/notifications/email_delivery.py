"""Sending the e-mail outbox. Delivery is at least once; a repeat has the same Message-ID."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import Uuid, select

from wellmet.core.context import AppContext
from wellmet.core.database import AnyRow
from wellmet.core.outbox import LEASE_DURATION, claim_due_rows, get_retry_time
from wellmet.events.models import Event
from wellmet.notifications.email_messages import build_email_message
from wellmet.notifications.leases import release_leases
from wellmet.notifications.models import OutgoingEmail
from wellmet.users.models import User

logger = structlog.get_logger()

# A batch is sent concurrently, so this is also the number of SMTP connections.
BATCH_SIZE = 5
SEND_TIMEOUT = LEASE_DURATION - timedelta(seconds=15)
MAX_RETRY_DURATION = timedelta(days=5)


async def send_due_emails(context: AppContext) -> None:
    """Send batches until none is due, or until a whole batch fails and SMTP is presumably down."""
    while rows := await _claim_batch(context):
        retry_times = await asyncio.gather(
            *(_attempt_delivery(context, row.OutgoingEmail, row.email, row.Event) for row in rows)
        )
        email_ids = [row.OutgoingEmail.id for row in rows]
        await release_leases(
            context.database, OutgoingEmail, dict(zip(email_ids, retry_times, strict=True))
        )
        if all(retry_times):
            return


async def _claim_batch(context: AppContext) -> Sequence[AnyRow]:
    """Lease due e-mails, and return each with its recipient's address and its event."""
    async with context.database.begin_transaction() as session:
        emails = await claim_due_rows(
            session, OutgoingEmail, limit=BATCH_SIZE, now=context.clock.get_time()
        )
        if not emails:
            return []
        rows = await session.execute(
            select(OutgoingEmail, User.email, Event)
            .join_from(OutgoingEmail, User)
            .outerjoin(Event, Event.id == OutgoingEmail.payload["eventId"].astext.cast(Uuid))
            .where(OutgoingEmail.id.in_([email.id for email in emails]))
            .order_by(OutgoingEmail.created_at)
        )
        return rows.all()


async def _attempt_delivery(
    context: AppContext, email: OutgoingEmail, recipient: str | None, event: Event | None
) -> datetime | None:
    """Return the time of the next attempt, or None if there will be none."""
    if recipient is None:
        return None
    now = context.clock.get_time()
    try:
        message = build_email_message(
            context.settings, email, recipient=recipient, event=event, now=now
        )
        if message is not None:
            async with asyncio.timeout(SEND_TIMEOUT.total_seconds()):
                await context.mailer.send_message(message)
    # One row that cannot be rendered must not stop the rest of its batch.
    except Exception:
        log = logger.bind(email_id=str(email.id), attempt_count=email.attempt_count)
        if now < email.created_at + MAX_RETRY_DURATION:
            log.warning("email_failed", exc_info=True)
            return get_retry_time(attempt_count=email.attempt_count, now=context.clock.get_time())
        log.exception("email_abandoned")
    return None
