"""Creating, migrating and emptying databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url, text

from wellmet.core.database import Database
from wellmet.core.models import load_metadata

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/wellmet_dev"
DEVELOPMENT_DATABASE_URL = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def _build_database_url(name: str) -> str:
    url = make_url(DEVELOPMENT_DATABASE_URL).set(database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(_build_database_url("postgres"), autocommit=True)
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to DATABASE_URL={make_url(DEVELOPMENT_DATABASE_URL)}. Start "
            f"PostgreSQL, or set DATABASE_URL to a role that can create databases.\n{error}"
        ) from None


def _execute_for_database(statement: str, name: str) -> None:
    with _connect_to_server() as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_development_database() -> None:
    """Create the development database if it is missing, and migrate it."""
    name = make_url(DEVELOPMENT_DATABASE_URL).database
    if not name:
        raise SystemExit("DATABASE_URL has no database name, such as /wellmet_dev")
    with _connect_to_server() as connection:
        row = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone()
    if row is None:
        _execute_for_database("CREATE DATABASE {}", name)
    command.upgrade(create_alembic_config(DEVELOPMENT_DATABASE_URL), "head")


@contextmanager
def create_temporary_database(*, is_durable: bool = False) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards.

    Unless is_durable, commits do not wait for the disk.
    """
    name = f"wellmet_temporary_{secrets.token_hex(6)}"
    _execute_for_database("CREATE DATABASE {}", name)
    try:
        if not is_durable:
            _execute_for_database("ALTER DATABASE {} SET synchronous_commit = off", name)
        database_url = _build_database_url(name)
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        _execute_for_database("DROP DATABASE {} WITH (FORCE)", name)


@cache
def _build_delete_script() -> str:
    tables = reversed(load_metadata().sorted_tables)
    return "; ".join(f"DELETE FROM {table.name}" for table in tables)


async def delete_all_rows(database: Database) -> None:
    async with database.begin_transaction() as session:
        await session.execute(text(_build_delete_script()))
