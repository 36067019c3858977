"""Periodic jobs. Every process runs every job, so each must be an idempotent sweep."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wellmet.core.context import AppContext


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], Awaitable[None]]
    interval_seconds: int


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    """Schedule each job to run at start-up and then at its interval, however late it is."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
        )
    return scheduler
