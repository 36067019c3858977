"""Serve the stand-in on loopback, for servers whose STRIPE_API_URL points at it."""

import argparse
import asyncio

import uvicorn
from fastapi import FastAPI

from dev.processor.api import Processor
from dev.processor.callbacks import CallbackSender
from dev.processor.routes import create_api_router, create_processor_control_router

RESEND_INTERVAL_SECONDS = 1


async def send_events_forever(sender: CallbackSender) -> None:
    while True:
        await asyncio.sleep(RESEND_INTERVAL_SECONDS)
        await sender.send_events()


async def serve_processor(*, port: int, webhook_secret: str, callback_urls: list[str]) -> None:
    processor = Processor()
    sender = CallbackSender(processor, webhook_secret=webhook_secret, urls=callback_urls)
    app = FastAPI(openapi_url=None)
    app.include_router(create_api_router(processor))
    app.include_router(create_processor_control_router(processor, sender))
    sender_task = asyncio.create_task(send_events_forever(sender))
    config = uvicorn.Config(app, host="127.0.0.1", port=port, ws="none", log_level="warning")
    await uvicorn.Server(config).serve()
    sender_task.cancel()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.processor", description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--webhook-secret", required=True)
    parser.add_argument(
        "--callback-url",
        dest="callback_urls",
        action="append",
        required=True,
        help="the full URL of a server's /payments/confirm; several are used in turn",
    )
    asyncio.run(serve_processor(**vars(parser.parse_args())))


if __name__ == "__main__":
    main()
