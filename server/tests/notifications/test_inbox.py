from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.notifications import list_notification_kinds
from wellmet.notifications import local_schedule
from wellmet.notifications.payloads import WaitlistOfferPayload

ALL_ON = {"reminders": True, "matches": True, "feedback": True, "releases": True}


@pytest.fixture
async def inbox_payloads(factory, clock, user, result_payload, message_payload):
    """A round result and, a minute later, a message, both recorded for user."""
    await factory.record_notification(user=user, payload=result_payload)
    clock.advance_time(minutes=1)
    await factory.record_notification(user=user, payload=message_payload)
    return [result_payload, message_payload]


async def fetch_summary(client):
    return (await client.get("/notifications/summary")).json()


async def test_inbox_pages_from_newest_to_oldest(client, inbox_payloads):
    first_page = (await client.get("/notifications", params={"limit": 1})).json()
    second_page = (
        await client.get("/notifications", params={"limit": 1, "cursor": first_page["nextCursor"]})
    ).json()

    kinds = [item["kind"] for item in first_page["items"] + second_page["items"]]
    assert (kinds, second_page["nextCursor"]) == (["new_message", "round_result"], None)


async def test_inbox_entry_has_the_whole_payload(client, inbox_payloads):
    items = (await client.get("/notifications")).json()["items"]

    expected_payloads = [payload.model_dump(mode="json") for payload in reversed(inbox_payloads)]
    assert [item["payload"] for item in items] == expected_payloads


async def test_inbox_lists_no_entry_of_another_user(staff_client, inbox_payloads):
    response = await staff_client.get("/notifications")

    assert response.json()["items"] == []


async def test_marking_one_entry_leaves_the_other_unread(client, inbox_payloads):
    key = inbox_payloads[0].get_deduplication_key()

    await client.post("/notifications/read", json={"key": key})

    summary = await fetch_summary(client)
    assert summary["unreadCount"] == 1
    assert [item["kind"] for item in summary["displayable"]] == ["new_message"]


async def test_marking_all_clears_the_unread_count(client, inbox_payloads):
    await client.post("/notifications/read-all")

    assert (await fetch_summary(client))["unreadCount"] == 0


async def test_another_user_cannot_mark_an_entry(client, staff_client, inbox_payloads):
    key = inbox_payloads[0].get_deduplication_key()

    await staff_client.post("/notifications/read", json={"key": key})

    assert (await fetch_summary(client))["unreadCount"] == 2


async def test_expired_offer_is_unread_but_not_displayable(client, factory, event):
    payload = WaitlistOfferPayload.from_event(event, booking_id=uuid4(), expires_at=factory.now)
    await factory.record_notification(user=client.user, payload=payload)

    summary = await fetch_summary(client)

    assert (summary["unreadCount"], summary["displayable"]) == (1, [])


async def test_schedule_omits_a_reminder_whose_time_has_passed(client, factory, clock, event):
    await factory.create_paid_booking(event=event, user=client.user)
    clock.set_time(event.starts_at - timedelta(hours=24))

    summary = await fetch_summary(client)

    assert [item["kind"] for item in summary["scheduled"]] == ["reminder_2h"]


async def test_schedule_omits_a_kind_whose_toggle_is_off(client, factory, event):
    await factory.create_paid_booking(event=event, user=client.user)

    await client.put("/me/notification-prefs", json=ALL_ON | {"reminders": False})

    assert (await fetch_summary(client))["scheduled"] == []


async def test_full_schedule_keeps_the_soonest_entries(client, factory, event, monkeypatch):
    monkeypatch.setattr(local_schedule, "MAX_SCHEDULED_COUNT", 2)
    later_event = await factory.create_event(starts_at=event.starts_at + timedelta(days=7))
    await factory.create_paid_booking(event=later_event, user=client.user)
    await factory.create_paid_booking(event=event, user=client.user)

    summary = await fetch_summary(client)

    assert [item["payload"]["eventId"] for item in summary["scheduled"]] == [str(event.id)] * 2


async def test_toggles_are_on_by_default(client):
    response = await client.get("/me/notification-prefs")

    assert response.json() == ALL_ON


async def test_saved_toggles_replace_the_earlier_ones(client, factory):
    await factory.create_notification_pref(user=client.user, matches=False)
    expected_prefs = ALL_ON | {"releases": False}

    await client.put("/me/notification-prefs", json=expected_prefs)

    assert (await client.get("/me/notification-prefs")).json() == expected_prefs


async def test_installation_id_is_stored_as_the_push_token(client, factory):
    await client.put("/me/push-token", json={"pushToken": "installation-1"})

    assert (await factory.reload_row(client.user)).push_token == "installation-1"


async def test_entries_are_purged_after_90_days(run_jobs, database, factory, user, inbox_payloads):
    await run_jobs(at=factory.now + timedelta(days=90, minutes=-1))

    assert await list_notification_kinds(database, user) == ["new_message"]
