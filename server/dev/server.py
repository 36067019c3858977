"""The real application with the development stand-ins handed in."""

import logging
from collections.abc import Iterable

import uvicorn
from fastapi import APIRouter, FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.mailer import TerminalMailer, create_mail_router
from dev.payments import DevPaymentGateway, create_payment_router
from wellmet.adapters.photo_store import FilePhotoStore
from wellmet.app import create_app
from wellmet.core.clock import Clock
from wellmet.core.context import AppContext
from wellmet.core.database import Database
from wellmet.core.error_handlers import add_error_handlers
from wellmet.core.logging import configure_logging
from wellmet.core.settings import Settings
from wellmet.notifications.push_sender import SocketPushSender

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_development_context(settings: Settings, clock: Clock) -> AppContext:
    database = Database(settings.database_url)
    return AppContext(
        settings=settings,
        clock=clock,
        database=database,
        mailer=TerminalMailer(),
        payment_gateway=DevPaymentGateway(settings),
        photo_store=FilePhotoStore(settings.photo_directory),
        push_sender=SocketPushSender(database),
    )


def create_development_app(context: AppContext, extra_routers: Iterable[APIRouter] = ()) -> ASGIApp:
    """Serve the stand-ins' routes under /dev/ beside the application, and admit the preview."""
    app = create_app(context.settings, context)
    stand_in_api = FastAPI(openapi_url=None)
    add_error_handlers(stand_in_api)
    stand_in_api.include_router(create_mail_router(context.mailer))
    stand_in_api.include_router(create_payment_router(context.payment_gateway))
    for router in extra_routers:
        stand_in_api.include_router(router)

    async def route_request(scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            # The preview and an emulator reach this server under other origins than PUBLIC_URL.
            del MutableHeaders(scope=scope)["origin"]
        target = stand_in_api if scope.get("path", "").startswith("/dev/") else app
        await target(scope, receive, send)

    return CORSMiddleware(
        route_request,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Server-Time"],
    )


async def serve_app(app: ASGIApp, *, host: str, port: int) -> None:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        ws="websockets-sansio",
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
    configure_logging(logging.WARNING)
    await uvicorn.Server(config).serve()
