"""Entry point for browser tests, on a temporary database: python -m dev.e2e --port PORT"""

import argparse
import asyncio
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.control_routes import OffsetClock, create_control_router
from dev.databases import create_temporary_database
from dev.server import create_development_app, create_development_context, serve_app
from dev.settings import create_development_settings

HOST = "127.0.0.1"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.e2e")
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port
    # Exiting through SystemExit drops the database, which the default handler would not.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))

    with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
        settings = create_development_settings(
            database_url=database_url,
            public_url=f"http://{HOST}:{port}",
            photo_directory=Path(photo_directory),
        )
        context = create_development_context(settings, OffsetClock())
        app = create_development_app(context, [create_control_router(context)])
        asyncio.run(serve_app(app, host=HOST, port=port))


if __name__ == "__main__":
    main()
