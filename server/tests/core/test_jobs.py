import asyncio

from wellmet.core.jobs import Job, schedule_jobs


async def test_shutdown_waits_for_a_running_job(context):
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_slow_job(context):
        has_started.set()
        await asyncio.sleep(0.05)
        has_finished.set()

    async with schedule_jobs(context, [Job(run_slow_job, interval_seconds=3600)]):
        await has_started.wait()

    assert has_finished.is_set()
