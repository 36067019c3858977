import asyncio
from datetime import timedelta

import pytest

from tests.support.notifications import list_notification_kinds, list_notifications
from wellmet.events.models import EventStatus
from wellmet.notifications import releases
from wellmet.notifications.models import NotificationFanOut


@pytest.fixture
async def event(factory):
    """Published now, with an early window from tomorrow and a public sale two days later."""
    return await factory.create_event(
        published_at=factory.now,
        early_access_from=factory.now + timedelta(days=1),
        public_sale_from=factory.now + timedelta(days=3),
    )


@pytest.fixture
async def early_user(factory):
    return await factory.create_attendee(early_access=True)


@pytest.fixture
async def batched_users(factory, monkeypatch):
    """Five users in id order, who make three batches."""
    monkeypatch.setattr(releases, "BATCH_SIZE", 2)
    return sorted([await factory.create_attendee() for _ in range(5)], key=lambda user: user.id)


async def count_notices(database, users):
    return [len(await list_notifications(database, user, kind="new_event")) for user in users]


async def test_nobody_is_notified_before_the_early_window(run_jobs, database, event, early_user):
    await run_jobs(at=event.early_access_from - timedelta(seconds=1))

    assert await list_notifications(database, early_user) == []


async def test_early_window_notifies_only_users_with_early_access(
    run_jobs, database, event, early_user, user
):
    await run_jobs(at=event.early_access_from)

    assert await count_notices(database, [early_user, user]) == [1, 0]


async def test_public_sale_notifies_the_others_and_repeats_nothing(
    run_jobs, database, event, early_user, user
):
    await run_jobs(at=event.early_access_from)

    await run_jobs(at=event.public_sale_from)

    assert await count_notices(database, [early_user, user]) == [1, 1]


async def test_publishing_leaves_the_notice_to_the_job(
    run_jobs, database, factory, staff_client, user
):
    draft = await factory.create_event(status=EventStatus.DRAFT)

    await staff_client.post(f"/staff/events/{draft.id}/publish")
    kinds_after_publishing = await list_notification_kinds(database, user)
    await run_jobs()

    assert kinds_after_publishing == []
    assert await list_notification_kinds(database, user) == ["new_event"]


async def test_notice_is_sent_after_3_hours_of_downtime(run_jobs, database, event, user):
    await run_jobs(at=event.public_sale_from + timedelta(hours=3))

    assert await list_notification_kinds(database, user) == ["new_event"]


async def test_sale_that_opened_a_day_ago_is_not_announced(run_jobs, database, event, user):
    await run_jobs(at=event.public_sale_from + timedelta(days=1))

    assert await list_notifications(database, user) == []


async def test_notice_respects_the_releases_toggle(run_jobs, database, factory, event, user):
    await factory.create_notification_pref(user=user, releases=False)

    await run_jobs(at=event.public_sale_from)

    assert await list_notifications(database, user) == []


async def test_notice_does_not_depend_on_the_age_band(run_jobs, database, factory, event):
    users = [await factory.create_attendee(age=age) for age in (24, 30, 36)]

    await run_jobs(at=event.public_sale_from)

    assert await count_notices(database, users) == [1, 1, 1]


async def test_account_without_a_profile_gets_no_notice(run_jobs, database, factory, event):
    user = await factory.create_user()

    await run_jobs(at=event.public_sale_from)

    assert await list_notifications(database, user) == []


async def test_suspended_user_gets_no_notice(run_jobs, database, factory, event):
    user = await factory.create_attendee(suspended_at=factory.now)

    await run_jobs(at=event.public_sale_from)

    assert await list_notifications(database, user) == []


async def test_cancelled_event_is_not_announced(run_jobs, database, factory, event, user):
    await factory.update_row(event, status=EventStatus.CANCELLED)

    await run_jobs(at=event.public_sale_from)

    assert await list_notifications(database, user) == []


async def test_two_schedulers_notify_every_batch_once(run_jobs, database, event, batched_users):
    await asyncio.gather(run_jobs(at=event.public_sale_from), run_jobs())

    assert await count_notices(database, batched_users) == [1, 1, 1, 1, 1]


async def test_interrupted_fan_out_resumes_after_its_cursor(
    run_jobs, database, factory, event, batched_users
):
    await factory.save_row(
        NotificationFanOut(
            event_id=event.id,
            kind="new_event",
            due_at=event.public_sale_from,
            after_user_id=batched_users[1].id,
        )
    )

    await run_jobs(at=event.public_sale_from)

    assert await count_notices(database, batched_users) == [0, 0, 1, 1, 1]
