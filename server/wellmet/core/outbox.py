"""Claiming and retrying outbox rows: work that a transaction records and a job performs later."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey

LEASE_DURATION = timedelta(minutes=1)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DOUBLINGS = 6


class OutboxRow(Base):
    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    # None once the row needs no further attempt.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    locked_until: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")


async def claim_due_rows[T: OutboxRow](
    session: AsyncSession,
    model: type[T],
    *conditions: ColumnElement[bool],
    limit: int,
    now: datetime,
) -> Sequence[T]:
    """Lease up to limit due rows of model for LEASE_DURATION, and count the attempt.

    The caller commits, makes its network calls within the lease, and then sets due_at and clears
    locked_until. If its process dies, the rows can be claimed again when the lease ends.
    """
    due_rows = (
        select(model.id)
        .where(
            model.due_at <= now,
            or_(model.locked_until.is_(None), model.locked_until <= now),
            *conditions,
        )
        .order_by(model.due_at)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
        .cte()
    )
    claimed_rows = await session.scalars(
        update(model)
        .where(model.id == due_rows.c.id)
        .values(locked_until=now + LEASE_DURATION, attempt_count=model.attempt_count + 1)
        .returning(model)
    )
    return claimed_rows.all()


def get_retry_time(*, attempt_count: int, now: datetime) -> datetime:
    """Return when to try again after attempt_count failures: 5 s, doubling to about 5 minutes."""
    factor: int = 2 ** min(attempt_count - 1, MAX_RETRY_DOUBLINGS)
    return now + FIRST_RETRY_DELAY * factor
