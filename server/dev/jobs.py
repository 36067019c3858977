from wellmet.core.context import AppContext
from wellmet.jobs import JOBS


async def run_all_jobs(context: AppContext) -> None:
    """Run every periodic job once, in order, instead of waiting for the scheduler."""
    for job in JOBS:
        await job.run(context)
