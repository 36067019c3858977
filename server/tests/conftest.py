"""Fixtures for all server tests. Each test starts with an empty PostgreSQL database."""

from contextlib import AsyncExitStack

import pytest

from dev.databases import create_temporary_database, delete_all_rows
from dev.factory import Factory
from dev.settings import create_development_settings
from tests.fakes.clock import FakeClock
from tests.fakes.mailer import FakeMailer
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.client import ApiClient
from tests.support.live_server import TIMEOUT_SECONDS, RecordingSocket, serve_on_loopback
from wellmet.adapters.photo_store import FilePhotoStore
from wellmet.api import create_api
from wellmet.app import create_app
from wellmet.core.context import AppContext
from wellmet.core.database import Database
from wellmet.notifications.push_sender import SocketPushSender


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_database(database_url):
    database = Database(database_url)
    yield database
    await database.close()


@pytest.fixture(scope="session")
def shared_api():
    return create_api()


@pytest.fixture
async def database(shared_database):
    await delete_all_rows(shared_database)
    return shared_database


@pytest.fixture
def settings(database_url, tmp_path):
    return create_development_settings(
        database_url=database_url,
        public_url="https://api.wellmet.test",
        photo_directory=tmp_path / "photos",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def payment_gateway(settings):
    return FakePaymentGateway(settings)


@pytest.fixture
def push_sender(database):
    return SocketPushSender(database)


@pytest.fixture
def context(settings, clock, database, mailer, payment_gateway, push_sender):
    return AppContext(
        settings=settings,
        clock=clock,
        database=database,
        mailer=mailer,
        payment_gateway=payment_gateway,
        photo_store=FilePhotoStore(settings.photo_directory),
        push_sender=push_sender,
    )


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def api(shared_api, context):
    shared_api.state.context = context
    return shared_api


@pytest.fixture
def create_client(api, factory):
    async def create_signed_in_client(user):
        return ApiClient(api, user=user, token=await factory.create_token(user=user))

    return create_signed_in_client


@pytest.fixture
def anonymous_client(api):
    return ApiClient(api)


@pytest.fixture
async def client(create_client, factory):
    """Signed in as an attendee with a complete profile: a woman of 29."""
    return await create_client(await factory.create_attendee())


@pytest.fixture
async def staff_client(create_client, factory):
    return await create_client(await factory.create_staff())


@pytest.fixture
async def server_url(context):
    """The whole application, with its sockets and scheduler, on a loopback port."""
    async with serve_on_loopback(create_app(context.settings, context)) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url):
    async with AsyncExitStack() as cleanup:

        async def connect_with_token(token, url=server_url):
            socket = RecordingSocket()
            cleanup.push_async_callback(socket.disconnect)
            await socket.connect(
                url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
            return socket

        yield connect_with_token
