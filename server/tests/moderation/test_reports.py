import asyncio
from datetime import timedelta

from tests.support.moderation import fetch_items, fetch_json, report_attendee, report_match
from tests.support.notifications import list_notifications
from wellmet.moderation.reports import REPORT_LIMIT
from wellmet.users.models import Role


async def test_report_from_a_chat_blocks_the_match_for_both_users(client, other_client, match):
    response = await report_match(client, match)

    assert response.status_code == 201
    assert await fetch_items(client, "/matches") == []
    assert await fetch_items(other_client, "/matches") == []


async def test_closed_chat_can_be_reported(client, match, clock):
    clock.advance_time(days=8)

    assert (await report_match(client, match)).status_code == 201


async def test_chat_can_be_reported_after_the_other_user_blocked_it(client, other_client, match):
    await other_client.post(f"/matches/{match.id}/block")

    assert (await report_match(client, match)).status_code == 201


async def test_report_keeps_the_thread_as_evidence(
    client, other_client, staff_client, match, factory
):
    await factory.create_message(match=match, sender=other_client.user, text="Where do you live?")
    await factory.create_message(match=match, sender=client.user, text="Please stop")

    report_id = (await report_match(client, match)).json()["id"]

    messages = await fetch_items(staff_client, f"/staff/reports/{report_id}/messages")
    assert [(message["text"], message["isFromReported"]) for message in messages] == [
        ("Please stop", False),
        ("Where do you live?", True),
    ]


async def test_evidence_has_no_message_from_another_chat(
    client, other_client, staff_client, match, factory
):
    other_match = await factory.create_match(user=other_client.user)
    await factory.create_message(match=other_match, sender=other_client.user)

    report_id = (await report_match(client, match)).json()["id"]

    assert await fetch_items(staff_client, f"/staff/reports/{report_id}/messages") == []


async def test_report_from_the_grid_names_the_event_and_has_no_thread(
    client, other_client, staff_client, create_shared_event
):
    event = await create_shared_event()

    report_id = (await report_attendee(client, other_client.user, event)).json()["id"]

    report = await fetch_json(staff_client, f"/staff/reports/{report_id}")
    assert (report["event"]["id"], report["hasThread"]) == (str(event.id), False)


async def test_report_without_a_match_or_event_uses_the_latest_shared_event(
    client, other_client, staff_client, clock, create_shared_event
):
    latest_event = await create_shared_event()
    await create_shared_event(starts_at=clock.get_time() - timedelta(days=9))

    response = await client.post(
        "/reports",
        json={"reportedId": str(other_client.user.id), "matchId": None, "reason": "other"},
    )

    report = await fetch_json(staff_client, f"/staff/reports/{response.json()['id']}")
    assert report["event"]["id"] == str(latest_event.id)


async def test_user_who_left_the_grid_can_still_be_reported(
    client, other_client, factory, create_shared_event
):
    event = await create_shared_event()
    await factory.create_pick_submission(event=event, user=other_client.user, is_opted_out=True)

    assert (await report_attendee(client, other_client.user, event)).status_code == 201


async def test_user_from_another_event_cannot_be_reported(client, factory):
    event = await factory.create_ended_event()
    attendee = await factory.create_checked_in_attendee(event=event)

    assert (await report_attendee(client, attendee, event)).status_code == 404


async def test_user_cannot_report_themselves(client, create_shared_event):
    event = await create_shared_event()

    assert (await report_attendee(client, client.user, event)).status_code == 404


async def test_another_users_chat_cannot_be_reported(staff_client, match):
    assert (await report_match(staff_client, match)).status_code == 404


async def test_reported_user_must_be_the_other_user_of_the_match(client, match, factory):
    third_user = await factory.create_attendee()

    response = await report_match(client, match, reportedId=str(third_user.id))

    assert response.json()["fields"] == {"reportedId": "invalid"}


async def test_note_is_limited_to_1000_code_points(client, match):
    accepted = await report_match(client, match, note="😠" * 1000)
    refused = await report_match(client, match, note="😠" * 1001)

    assert accepted.status_code == 201
    assert refused.json()["fields"] == {"note": "too_long"}


async def test_parallel_retries_store_one_report(client, staff_client, match):
    responses = await asyncio.gather(*(report_match(client, match) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await fetch_json(staff_client, "/staff/reports/open-count") == {"count": 1}


async def test_reports_are_rate_limited(client, match):
    for index in range(REPORT_LIMIT.max_count):
        await report_match(client, match, note=str(index))

    assert (await report_match(client, match)).status_code == 429


async def test_staff_are_notified_of_a_new_report(client, staff_client, match, database):
    report_id = (await report_match(client, match)).json()["id"]

    [notification] = await list_notifications(database, staff_client.user)
    assert (notification.kind, notification.payload) == ("new_report", {"reportId": report_id})


async def test_reported_staff_member_is_not_notified(
    client, other_client, match, factory, database
):
    await factory.update_row(other_client.user, role=Role.STAFF)

    await report_match(client, match)

    assert await list_notifications(database, other_client.user) == []
