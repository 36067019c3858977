"""The whole server as one ASGI application: HTTP API, sockets and jobs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from starlette.types import ASGIApp

from wellmet.api import create_api
from wellmet.chat.sockets import add_chat_handlers
from wellmet.check_ins.sockets import add_check_in_handlers
from wellmet.core.context import Adapters, AppContext
from wellmet.core.jobs import schedule_jobs
from wellmet.core.settings import Settings
from wellmet.jobs import JOBS
from wellmet.notifications.sockets import add_notification_handlers
from wellmet.realtime.hub import RealtimeHub
from wellmet.rotations.sockets import add_rotation_handlers


def create_app(settings: Settings, adapters: Adapters) -> ASGIApp:
    context = AppContext.from_adapters(settings, adapters)
    hub = RealtimeHub(context)
    add_chat_handlers(hub, context)
    add_notification_handlers(hub, context)
    add_check_in_handlers(hub)
    add_rotation_handlers(hub)

    @asynccontextmanager
    async def lifespan(api: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(hub.listener.listen_forever())
        await hub.listener.has_connected.wait()
        async with schedule_jobs(context, JOBS):
            yield
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await hub.server.shutdown()
        await context.database.close()

    api = create_api(lifespan)
    api.state.context = context
    app: ASGIApp = socketio.ASGIApp(hub.server, other_asgi_app=api)
    return app
