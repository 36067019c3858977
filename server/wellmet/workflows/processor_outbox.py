"""The loop that the jobs which call the card processor share."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Sequence

import structlog
from sqlalchemy import ColumnElement

from wellmet.adapters.payment_gateway import ProcessorUnavailableError
from wellmet.core.context import AppContext
from wellmet.core.outbox import OutboxRow, claim_due_rows

logger = structlog.get_logger()

# Calls in flight per job. At Stripe's usual latency this stays below its 25 requests a second.
BATCH_SIZE = 5


async def _await_call[R](call: Awaitable[R]) -> R | None:
    try:
        return await call
    except ProcessorUnavailableError:
        return None
    # One response that cannot be read must not discard the results of the rest of its batch.
    except Exception:
        logger.exception("processor_call_failed")
        return None


async def gather_processor_calls[R](calls: Iterable[Awaitable[R]]) -> list[R | None]:
    """Await calls concurrently. The result of one that failed, and needs a retry, is None."""
    return await asyncio.gather(*(_await_call(call) for call in calls))


async def process_due_rows[T: OutboxRow](
    context: AppContext,
    model: type[T],
    *conditions: ColumnElement[bool],
    process_batch: Callable[[AppContext, Sequence[T]], Awaitable[bool]],
) -> None:
    """Claim and process batches until no row is due.

    process_batch returns False if a call to the processor failed, which ends this run.
    """
    while True:
        async with context.database.begin_transaction() as session:
            rows = await claim_due_rows(
                session, model, *conditions, limit=BATCH_SIZE, now=context.clock.get_time()
            )
        if not rows or not await process_batch(context, rows):
            return
