"""Requests and jobs that start before a user's deletion commits and finish after it."""

import pytest

from dev.factory.users import read_portrait
from tests.support.locks import start_blocked_task
from tests.support.matching import set_opt_out, set_read_position, submit_picks
from tests.support.payments import list_rows
from wellmet.chat.models import ReadPosition
from wellmet.feedback.models import Feedback
from wellmet.matching.models import PickSubmission
from wellmet.notifications.models import Notification, NotificationPref
from wellmet.notifications.releases import record_release_notices
from wellmet.notifications.timed import record_timed_notifications
from wellmet.photos.service import purge_unused_photos
from wellmet.users.models import Gender
from wellmet.workflows.delete_account import erase_account_rows


async def upload_photo(client):
    return await client.post("/photos", files={"file": read_portrait("Maya", Gender.WOMAN)})


@pytest.fixture
def run_behind_deletion(client, database, clock):
    async def run_request(request):
        async with database.begin_transaction() as session:
            await erase_account_rows(session, user_id=client.user.id, now=clock.get_time())
            task = await start_blocked_task(database, request)
        return await task

    return run_request


async def test_feedback_behind_a_deletion_is_not_stored(
    client, factory, database, run_behind_deletion
):
    event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=event, user=client.user)

    response = await run_behind_deletion(
        client.put(f"/events/{event.id}/feedback", json={"rating": 2, "comment": "Too loud"})
    )

    assert response.status_code == 401
    assert await list_rows(database, Feedback) == []


async def test_toggles_behind_a_deletion_are_not_stored(client, database, run_behind_deletion):
    toggles = {"reminders": True, "matches": True, "feedback": True, "releases": False}

    await run_behind_deletion(client.put("/me/notification-prefs", json=toggles))

    assert await list_rows(database, NotificationPref) == []


@pytest.mark.parametrize("send_request", [submit_picks, set_opt_out])
async def test_pick_submission_behind_a_deletion_is_not_stored(
    client, factory, database, run_behind_deletion, send_request
):
    event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=event, user=client.user)

    await run_behind_deletion(send_request(client, event))

    assert await list_rows(database, PickSubmission) == []


async def test_read_position_behind_a_deletion_is_not_stored(
    client, factory, database, run_behind_deletion
):
    match = await factory.create_match(user=client.user)

    await run_behind_deletion(set_read_position(client, match, 0))

    assert await list_rows(database, ReadPosition) == []


@pytest.mark.parametrize("run_job", [record_timed_notifications, record_release_notices])
async def test_notification_behind_a_deletion_is_not_recorded(
    client, factory, context, run_behind_deletion, run_job
):
    await factory.create_event(published_at=factory.now)
    ended_event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=ended_event, user=client.user)

    await run_behind_deletion(run_job(context))

    assert await list_rows(context.database, Notification) == []


async def test_upload_behind_a_deletion_leaves_no_file(client, context, run_behind_deletion):
    await run_behind_deletion(upload_photo(client))

    await purge_unused_photos(context)

    assert list(context.settings.photo_directory.iterdir()) == []


async def test_deletion_during_an_upload_leaves_no_file(client, context, monkeypatch):
    write_file = context.photo_store.write_file

    async def delete_account_and_write_file(key, content):
        await client.delete("/me")
        await write_file(key, content)

    monkeypatch.setattr(context.photo_store, "write_file", delete_account_and_write_file)

    await upload_photo(client)

    assert list(context.settings.photo_directory.iterdir()) == []
