"""Routes and jobs make as many round trips to the database for many related rows as for few."""

from contextlib import contextmanager

import pytest
from sqlalchemy import Engine, event

from dev.databases import delete_all_rows
from dev.examples import CATALOGUE
from dev.examples.factory import ExampleFactory
from tests.fakes.push_sender import FakePushSender
from wellmet.jobs import JOBS
from wellmet.notifications import email_delivery
from wellmet.workflows import processor_outbox

SMALL_ROW_COUNT = 2
LARGE_ROW_COUNT = 7


@contextmanager
def record_statements():
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
def push_sender():
    """The real sender's network call is a NOTIFY, which would count as a query for each push."""
    return FakePushSender()


@pytest.fixture
def count_queries(context):
    async def arrange_and_count(arrange_rows, run_subject, *, row_count):
        await delete_all_rows(context.database)
        example = await arrange_rows(ExampleFactory(context, row_count=row_count))
        with record_statements() as statements:
            await run_subject(example)
        return len(statements)

    return arrange_and_count


async def test_statements_of_both_pools_are_recorded(factory):
    with record_statements() as statements:
        await factory.create_user()

    assert [statement.split()[0] for statement in statements] == ["INSERT", "SELECT"]


@pytest.mark.parametrize("route", CATALOGUE.routes)
async def test_route_query_count_is_constant(count_queries, send_example, route):
    async def call_route(example):
        (await send_example(route, example)).raise_for_status()

    arrange_rows = CATALOGUE.routes[route]
    expected_count = await count_queries(arrange_rows, call_route, row_count=SMALL_ROW_COUNT)

    query_count = await count_queries(arrange_rows, call_route, row_count=LARGE_ROW_COUNT)

    assert query_count == expected_count


@pytest.mark.parametrize("job", JOBS, ids=lambda job: job.run.__name__)
async def test_job_query_count_is_constant_within_a_batch(count_queries, context, monkeypatch, job):
    async def run_job(_):
        await job.run(context)

    for module in (email_delivery, processor_outbox):
        monkeypatch.setattr(module, "BATCH_SIZE", LARGE_ROW_COUNT + 1)
    arrange_rows = CATALOGUE.jobs[job.run.__name__]
    expected_count = await count_queries(arrange_rows, run_job, row_count=SMALL_ROW_COUNT)

    query_count = await count_queries(arrange_rows, run_job, row_count=LARGE_ROW_COUNT)

    assert query_count == expected_count
