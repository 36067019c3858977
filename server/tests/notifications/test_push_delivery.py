from structlog.testing import capture_logs

from wellmet.core.outbox import LEASE_DURATION, claim_due_rows
from wellmet.notifications.models import Notification
from wellmet.notifications.push_delivery import MAX_ATTEMPT_COUNT


async def test_push_carries_the_user_kind_and_payload(
    run_jobs, push_sender, factory, user, result_payload
):
    await factory.record_notification(user=user, payload=result_payload)

    await run_jobs()

    assert push_sender.pushes == [(user.id, "round_result", result_payload.model_dump(mode="json"))]


async def test_failed_push_is_logged(run_jobs, push_sender, factory, user, result_payload):
    push_sender.is_available = False
    await factory.record_notification(user=user, payload=result_payload)

    with capture_logs() as logs:
        await run_jobs()

    assert [log["event"] for log in logs] == ["push_failed"]


async def test_failed_push_is_retried(run_jobs, push_sender, factory, clock, user, result_payload):
    push_sender.is_available = False
    await factory.record_notification(user=user, payload=result_payload)
    await run_jobs()

    push_sender.is_available = True
    clock.advance_time(seconds=5)
    await run_jobs()

    assert push_sender.list_kinds(user) == ["round_result"]


async def test_push_is_abandoned_after_the_last_attempt(
    run_jobs, push_sender, factory, clock, user, result_payload
):
    push_sender.is_available = False
    await factory.record_notification(user=user, payload=result_payload)
    for _ in range(MAX_ATTEMPT_COUNT):
        await run_jobs()
        clock.advance_time(minutes=10)

    push_sender.is_available = True
    await run_jobs()

    assert push_sender.pushes == []


async def test_push_claimed_by_a_crashed_process_is_sent_when_its_lease_ends(
    run_jobs, push_sender, database, factory, user, result_payload
):
    await factory.record_notification(user=user, payload=result_payload)
    async with database.begin_transaction() as session:
        await claim_due_rows(session, Notification, limit=1, now=factory.now)

    await run_jobs(at=factory.now + LEASE_DURATION)

    assert push_sender.list_kinds(user) == ["round_result"]
