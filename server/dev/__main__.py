"""Development entry point: python -m dev [--host HOST] [--port PORT]"""

import argparse
import asyncio
from contextlib import suppress
from pathlib import Path

from sqlalchemy import select

from dev.databases import DEVELOPMENT_DATABASE_URL, prepare_development_database
from dev.seed import seed_database
from dev.seed.logins import TEST_LOGINS
from dev.server import create_development_app, create_development_context, serve_app
from dev.settings import create_development_settings
from wellmet.core.clock import SystemClock
from wellmet.users.models import User

PHOTO_DIRECTORY = Path(__file__).parents[2] / "out" / "development-photos"


async def run_server(*, host: str, port: int) -> None:
    settings = create_development_settings(
        database_url=DEVELOPMENT_DATABASE_URL,
        public_url=f"http://{host}:{port}",
        photo_directory=PHOTO_DIRECTORY,
    )
    context = create_development_context(settings, SystemClock())
    if not await context.database.fetch_rows(select(User.id).limit(1)):
        print("Seeding the empty development database...", flush=True)
        await seed_database(context)

    print(f"API: {settings.public_url}\nTest logins (each sign-in code is printed here):")
    for email, stage in TEST_LOGINS.items():
        print(f"  {email:<22}{stage}", flush=True)
    await serve_app(create_development_app(context), host=host, port=port)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1", help="the address that phones use")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    prepare_development_database()
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(host=arguments.host, port=arguments.port))


if __name__ == "__main__":
    main()
