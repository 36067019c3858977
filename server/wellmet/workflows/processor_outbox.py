"""The loop that the jobs which call the card processor share."""

import asyncio
from collections.abc import Awaitable, Callable

from sqlalchemy import ColumnElement

from wellmet.core.context import AppContext
from wellmet.core.outbox import OutboxRow, claim_due_rows

# Calls in flight per job. At Stripe's usual latency this stays below its 25 requests a second.
BATCH_SIZE = 5


async def process_due_rows[T: OutboxRow](
    context: AppContext,
    model: type[T],
    *conditions: ColumnElement[bool],
    process_row: Callable[[AppContext, T], Awaitable[bool]],
) -> None:
    """Claim and process batches until no row is due.

    process_row returns False if the processor was unavailable, which ends this run.
    """
    while True:
        async with context.database.begin_transaction() as session:
            rows = await claim_due_rows(
                session, model, *conditions, limit=BATCH_SIZE, now=context.clock.get_time()
            )
        results = await asyncio.gather(*(process_row(context, row) for row in rows))
        if len(rows) < BATCH_SIZE or not all(results):
            return
