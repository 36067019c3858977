"""Running a request while a conflicting transaction is uncommitted."""

import asyncio

from sqlalchemy import func, select, text

from tests.support.live_server import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS

SELECT_BLOCKED_CONNECTIONS = text(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)
SELECT_CONNECTIONS_BLOCKED_BY = text(
    "SELECT 1 FROM pg_stat_activity WHERE :process_id = ANY(pg_blocking_pids(pid))"
)


async def wait_until_blocked_by(database, session):
    """Return once another transaction waits for a lock that session holds."""
    parameters = {"process_id": await session.scalar(select(func.pg_backend_pid()))}
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await database.fetch_rows(SELECT_CONNECTIONS_BLOCKED_BY, parameters):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def start_blocked_task(database, request):
    """Start request, and return its task once it waits for a row lock or has finished."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not task.done() and not await database.fetch_rows(SELECT_BLOCKED_CONNECTIONS):
            await asyncio.wait([task], timeout=POLL_INTERVAL_SECONDS)
    return task


async def run_behind_update(database, statement, request):
    """Start request while statement is uncommitted, then commit and return request's result."""
    async with database.begin_transaction() as session:
        await session.execute(statement)
        task = await start_blocked_task(database, request)
    return await task
