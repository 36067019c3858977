"""The whole application on a loopback port, and Socket.IO clients for it."""

import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio
import uvicorn

TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve the ASGI application app, and yield its URL."""
    server = uvicorn.Server(
        uvicorn.Config(app, ws="websockets-sansio", log_config=None, access_log=False)
    )
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        await wait_until(lambda: server.started)
        try:
            yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class RecordingSocket(socketio.AsyncClient):
    """A Socket.IO client that keeps the payloads of the events that it receives."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.payloads_by_event = defaultdict(list)
        self.on("*", self._record_event)
        self.on("connect_error", lambda payload: self._record_event("connect_error", payload))

    def _record_event(self, event, payload=None):
        self.payloads_by_event[event].append(payload)

    async def wait_for_event(self, event):
        """Remove and return the payload of the oldest such event, waiting for one if needed."""
        await wait_until(lambda: self.payloads_by_event[event])
        return self.payloads_by_event[event].pop(0)
