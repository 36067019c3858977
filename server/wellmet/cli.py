"""Operator commands: python -m wellmet.cli --help"""

import argparse
import asyncio

from wellmet.core.clock import SystemClock
from wellmet.core.database import Database
from wellmet.core.settings import DatabaseSettings, load_settings
from wellmet.users.schemas import normalize_email
from wellmet.users.service import grant_staff_role


async def grant_staff(email: str) -> None:
    database = Database(load_settings(DatabaseSettings).database_url)
    async with database.begin_transaction() as session:
        await grant_staff_role(session, email=email, now=SystemClock().get_time())
    await database.close()
    print(f"{email} has the staff role.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m wellmet.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    grant_staff_parser = commands.add_parser(
        "grant-staff", help="give an address the staff role, creating its account if needed"
    )
    grant_staff_parser.add_argument("email")
    arguments = parser.parse_args()
    try:
        email = normalize_email(arguments.email)
    except ValueError as error:
        parser.error(f"email={arguments.email!r} is invalid: {error}")
    asyncio.run(grant_staff(email))


if __name__ == "__main__":
    main()
