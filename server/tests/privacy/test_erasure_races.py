"""Requests that were authenticated before their user's deletion and finish after it."""

import pytest

from dev.factory.users import read_portrait
from tests.support.locks import start_blocked_task
from tests.support.payments import list_rows
from wellmet.feedback.models import Feedback
from wellmet.notifications.models import NotificationPref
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
