"""A new route, socket event or job needs an example in dev/examples."""

import pytest
from sqlalchemy import select

from dev.examples import CATALOGUE
from tests.support.operations import OPERATIONS
from wellmet.app import create_app
from wellmet.core.models import load_metadata
from wellmet.jobs import JOBS


async def read_all_rows(database):
    return [
        await database.fetch_rows(select(table).order_by(*table.primary_key))
        for table in load_metadata().sorted_tables
    ]


def test_every_operation_has_an_example():
    assert set(CATALOGUE.routes) == {str(operation) for operation in OPERATIONS}


def test_every_socket_event_has_an_example(context):
    handlers = create_app(context.settings, context).engineio_server.handlers["/"]

    assert set(CATALOGUE.socket_events) == set(handlers) - {"connect", "disconnect", "*"}


def test_every_job_has_an_example():
    assert set(CATALOGUE.jobs) == {job.run.__name__ for job in JOBS}


@pytest.mark.parametrize("route", CATALOGUE.routes)
async def test_route_example_succeeds(example_factory, send_example, route):
    example = await CATALOGUE.routes[route](example_factory)

    response = await send_example(route, example)

    assert response.is_success, response.text


@pytest.mark.parametrize("event", CATALOGUE.socket_events)
async def test_socket_example_succeeds(example_factory, connect_socket, event):
    example = await CATALOGUE.socket_events[event](example_factory)
    socket = await connect_socket(example.token)

    ack = await socket.call(event, example.body)

    assert ack["ok"], ack


@pytest.mark.parametrize("job", JOBS, ids=lambda job: job.run.__name__)
async def test_job_example_gives_the_job_work(example_factory, context, job):
    await CATALOGUE.jobs[job.run.__name__](example_factory)
    rows_before = await read_all_rows(context.database)

    await job.run(context)

    assert await read_all_rows(context.database) != rows_before
