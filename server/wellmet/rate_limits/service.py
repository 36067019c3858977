"""Fixed-window rate limits, counted in the database so that all processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.errors import RateLimitedError
from wellmet.rate_limits.models import RateLimitWindow


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_count: int
    period: timedelta

    def get_window_key(self, subject: str) -> str:
        return f"{self.name}:{subject}"


_HAS_ENDED = RateLimitWindow.ends_at <= bindparam("now")
_COUNT_REQUEST = (
    insert(RateLimitWindow)
    .values(key=bindparam("window_key"), request_count=1, ends_at=bindparam("new_ends_at"))
    .on_conflict_do_update(
        index_elements=[RateLimitWindow.key],
        set_={
            "request_count": case((_HAS_ENDED, 1), else_=RateLimitWindow.request_count + 1),
            "ends_at": case((_HAS_ENDED, bindparam("new_ends_at")), else_=RateLimitWindow.ends_at),
        },
    )
    .returning(RateLimitWindow.request_count, RateLimitWindow.ends_at)
)


async def enforce_rate_limit(
    session: AsyncSession, *, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one request by subject, and raise RateLimitedError if that exceeds limit.

    subject is stored, so it must be an id or a hash, not personal data.
    """
    connection = await session.connection()
    result = await connection.execute(
        _COUNT_REQUEST,
        {
            "window_key": limit.get_window_key(subject),
            "now": now,
            "new_ends_at": now + limit.period,
        },
    )
    request_count, ends_at = result.one()
    if request_count > limit.max_count:
        raise RateLimitedError(
            f"{limit.name} is limited to {limit.max_count} in {limit.period.total_seconds():g} s",
            retry_after=ends_at - now,
        )


async def decrement_request_count(session: AsyncSession, *, limit: RateLimit, subject: str) -> None:
    """Stop counting one request by subject that had no effect."""
    await session.execute(
        update(RateLimitWindow)
        .where(RateLimitWindow.key == limit.get_window_key(subject))
        .values(request_count=RateLimitWindow.request_count - 1)
    )


async def delete_ended_windows(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(RateLimitWindow).where(RateLimitWindow.ends_at <= now))
