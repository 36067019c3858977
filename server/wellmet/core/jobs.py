"""Periodic jobs. Every process runs every job, so each must be an idempotent sweep."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wellmet.core.context import AppContext

logger = structlog.get_logger()

SHUTDOWN_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Job:
    run: Callable[[AppContext], Coroutine[Any, Any, None]]
    interval_seconds: int


@contextmanager
def isolate_event_failure(event_id: UUID) -> Iterator[None]:
    """Log and suppress an exception, so that a job continues with its other events."""
    try:
        yield
    except Exception:
        logger.exception("job_failed_for_event", event_id=str(event_id))


@asynccontextmanager
async def schedule_jobs(context: AppContext, jobs: Iterable[Job]) -> AsyncIterator[None]:
    """Run each job at once and then at its interval, however late it is.

    On exit, running jobs get SHUTDOWN_TIMEOUT_SECONDS to finish before they are cancelled.
    """
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.create_task(job.run(context))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.run.__name__,
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
