"""Connection pools and transactions."""

import asyncio
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any

from pydantic_core import from_json
from sqlalchemy import URL, Executable, Row, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, create_async_engine

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_OPTIONS = {
    "timezone": "UTC",
    "statement_timeout": "15s",
    "lock_timeout": "5s",
    "idle_in_transaction_session_timeout": "30s",
    # Compiling a plan takes longer than any query here takes to run.
    "jit": "off",
}

type AnyRow = Row[*tuple[Any, ...]]


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def _create_engine(database_url: str, *, is_read_only: bool) -> AsyncEngine:
    options = {**CONNECTION_OPTIONS, "default_transaction_read_only": is_read_only}
    return create_async_engine(
        get_driver_url(database_url),
        isolation_level="AUTOCOMMIT" if is_read_only else "READ COMMITTED",
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in options.items()),
        },
    )


class Database:
    """A pool for transactions and a pool for reads, so that reads never queue behind row locks.

    Reads run in autocommit mode, which sees the same rows as READ COMMITTED and saves two round
    trips. A semaphore admits callers to each pool in arrival order; the pool's own queue does not.
    Do not open a session inside another: POOL_SIZE such callers would deadlock.
    """

    def __init__(self, database_url: str) -> None:
        self.read_engine = _create_engine(database_url, is_read_only=True)
        self.write_engine = _create_engine(database_url, is_read_only=False)
        self._read_semaphore = asyncio.Semaphore(POOL_SIZE)
        self._write_semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block ends and rolls back if it raises."""
        async with (
            self._write_semaphore,
            AsyncSession(self.write_engine, expire_on_commit=False) as session,
        ):
            yield session
            await session.commit()

    @asynccontextmanager
    async def open_autocommit_connection(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection for one write, whose locks end without waiting for this process."""
        async with self._write_semaphore, self.write_engine.connect() as connection:
            yield await connection.execution_options(isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def open_read_session(self) -> AsyncIterator[AsyncSession]:
        async with self._read_semaphore, AsyncSession(self.read_engine) as session:
            yield session

    async def fetch_rows(
        self, statement: Executable, parameters: Mapping[str, Any] | None = None
    ) -> Sequence[AnyRow]:
        """Run one read-only statement without the cost of an ORM session."""
        async with self._read_semaphore, self.read_engine.connect() as connection:
            return (await connection.execute(statement, parameters)).all()

    async def close(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()
