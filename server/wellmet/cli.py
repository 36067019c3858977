"""Operator commands: python -m wellmet.cli --help"""

import argparse
import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.clock import SystemClock
from wellmet.core.database import Database
from wellmet.core.errors import DomainError, NotFoundError
from wellmet.core.settings import DatabaseSettings, load_settings
from wellmet.users.models import User
from wellmet.users.schemas import normalize_email
from wellmet.users.service import grant_staff_role
from wellmet.workflows.delete_account import erase_account_rows


@asynccontextmanager
async def _begin_transaction() -> AsyncIterator[AsyncSession]:
    database = Database(load_settings(DatabaseSettings).database_url)
    try:
        async with database.begin_transaction() as session:
            yield session
    finally:
        await database.close()


async def grant_staff(email: str) -> None:
    """Give an address the staff role, creating its account if needed."""
    async with _begin_transaction() as session:
        await grant_staff_role(session, email=email, now=SystemClock().get_time())
    print(f"{email} has the staff role.")


async def delete_account(email: str) -> None:
    """Permanently delete the account of an address whose owner cannot use the app."""
    async with _begin_transaction() as session:
        user_id = await session.scalar(select(User.id).where(User.email == email))
        if user_id is None:
            raise NotFoundError(f"no account has email={email!r}")
        await erase_account_rows(session, user_id=user_id, now=SystemClock().get_time())
    print(f"{email} is deleted. The running server sends its refunds and removes its photo files.")


COMMANDS = {"grant-staff": grant_staff, "delete-account": delete_account}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m wellmet.cli")
    command_parsers = parser.add_subparsers(dest="command", required=True)
    for name, command in COMMANDS.items():
        command_parsers.add_parser(name, help=command.__doc__).add_argument("email")
    arguments = parser.parse_args()
    try:
        email = normalize_email(arguments.email)
    except ValueError as error:
        parser.error(f"email={arguments.email!r} is invalid: {error}")
    try:
        asyncio.run(COMMANDS[arguments.command](email))
    except DomainError as error:
        raise SystemExit(f"{error.code}: {error}") from None


if __name__ == "__main__":
    main()
