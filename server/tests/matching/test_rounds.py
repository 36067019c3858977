import asyncio
from datetime import datetime, timedelta

import pytest

from tests.support.matching import close_round, list_matches, set_opt_out, submit_picks
from tests.support.notifications import list_notifications
from tests.support.payments import list_rows
from wellmet.bookings.models import WaitlistEntry
from wellmet.events.models import EventStatus
from wellmet.matching.jobs import close_due_rounds


@pytest.fixture
async def mutual_picks(client, other_client, event):
    await submit_picks(client, event, other_client.user)
    await submit_picks(other_client, event, client.user)


@pytest.fixture
async def third_client(factory, create_client, event):
    user = await factory.create_checked_in_attendee(event=event, first_name="Callum")
    return await create_client(user)


async def list_match_names(client):
    return [match["otherUser"]["firstName"] for match in await list_matches(client)]


async def get_round_result(database, user):
    [notification] = await list_notifications(database, user, kind="round_result")
    return notification.payload


async def test_only_mutual_picks_match(
    client, other_client, third_client, staff_client, event, mutual_picks
):
    await submit_picks(third_client, event, client.user)

    await close_round(staff_client, event)

    assert await list_match_names(client) == ["Tom"]
    assert await list_match_names(other_client) == ["Maya"]
    assert await list_match_names(third_client) == []


async def test_picks_at_different_events_do_not_match(
    client, other_client, staff_client, factory, event
):
    other_event = await factory.create_ended_event()
    await factory.create_pick(event=other_event, from_user=other_client.user, to_user=client.user)
    await submit_picks(client, event, other_client.user)

    await close_round(staff_client, event)

    assert await list_matches(client) == []


async def test_chat_expires_7_days_after_closing(client, staff_client, event, clock, mutual_picks):
    await close_round(staff_client, event)

    [match] = await list_matches(client)
    assert datetime.fromisoformat(match["chatExpiresAt"]) == clock.get_time() + timedelta(days=7)


async def test_closing_completes_the_event(staff_client, factory, event):
    await close_round(staff_client, event)

    event = await factory.reload_row(event)
    assert (event.status, event.matching_closed_at) == (EventStatus.COMPLETED, factory.now)


async def test_closing_again_changes_nothing(staff_client, event, clock, mutual_picks):
    expected_round = (await close_round(staff_client, event)).json()
    clock.advance_time(hours=1)

    assert (await close_round(staff_client, event)).json() == expected_round


async def test_staff_and_two_jobs_closing_at_once_create_one_match(
    client, staff_client, context, event, clock, mutual_picks
):
    clock.set_time(event.ends_at + timedelta(hours=24))

    await asyncio.gather(
        close_round(staff_client, event), close_due_rounds(context), close_due_rounds(context)
    )

    assert await list_match_names(client) == ["Tom"]


async def test_submission_during_closing_is_matched_or_refused(
    client, other_client, staff_client, event
):
    await submit_picks(other_client, event, client.user)

    submission, _ = await asyncio.gather(
        submit_picks(client, event, other_client.user), close_round(staff_client, event)
    )

    assert (submission.status_code, await list_match_names(client)) in [(200, ["Tom"]), (409, [])]


async def test_round_cannot_close_before_the_event_ends(staff_client, event, clock):
    clock.set_time(event.ends_at - timedelta(seconds=1))

    assert (await close_round(staff_client, event)).json()["code"] == "picks_not_open"


@pytest.mark.parametrize("status", [EventStatus.DRAFT, EventStatus.CANCELLED])
async def test_round_of_an_unpublished_event_cannot_close(staff_client, factory, status):
    event = await factory.create_ended_event(status=status)

    assert (await close_round(staff_client, event)).status_code == 409


@pytest.mark.parametrize(
    ("time_since_end", "expected_names"),
    [(timedelta(hours=24, seconds=-1), []), (timedelta(hours=24), ["Tom"])],
)
async def test_job_closes_the_round_at_its_deadline(
    client, context, event, clock, mutual_picks, time_since_end, expected_names
):
    clock.set_time(event.ends_at + time_since_end)

    await close_due_rounds(context)

    assert await list_match_names(client) == expected_names


async def test_blocked_users_pick_is_accepted_then_discarded(
    client, other_client, staff_client, factory, event
):
    await submit_picks(client, event, other_client.user)
    await factory.create_block(blocker=client.user, blocked=other_client.user)

    response = await submit_picks(other_client, event, client.user)
    await close_round(staff_client, event)

    assert response.json()["userIds"] == [str(client.user.id)]
    assert await list_matches(other_client) == []


async def test_opted_out_attendee_gets_no_match(client, staff_client, event, mutual_picks):
    await set_opt_out(client, event)

    await close_round(staff_client, event)

    assert await list_matches(client) == []


async def test_suspended_attendee_gets_no_match(
    client, other_client, staff_client, factory, event, mutual_picks
):
    await factory.update_row(other_client.user, suspended_at=factory.now)

    await close_round(staff_client, event)

    assert await list_matches(client) == []


async def test_both_matched_users_are_notified(
    client, other_client, staff_client, database, event, mutual_picks
):
    await close_round(staff_client, event)

    assert (await get_round_result(database, client.user))["matchCount"] == 1
    assert (await get_round_result(database, other_client.user))["matchCount"] == 1


async def test_picked_and_unpicked_attendees_get_the_same_notice(
    client, other_client, third_client, staff_client, database, event
):
    await submit_picks(third_client, event, client.user)

    await close_round(staff_client, event)

    expected_result = await get_round_result(database, other_client.user)
    assert await get_round_result(database, client.user) == expected_result


async def test_open_round_shows_staff_only_the_submission_counts(
    third_client, staff_client, event, mutual_picks
):
    body = (await staff_client.get(f"/staff/events/{event.id}/matching-round")).json()

    assert {name: value for name, value in body.items() if name.endswith("Count")} == {
        "checkedInCount": 3,
        "submittedCount": 2,
        "matchCount": None,
        "matchedAttendeeCount": None,
    }


async def test_closed_round_counts_each_matched_attendee_once(
    client, other_client, third_client, staff_client, event, mutual_picks
):
    await submit_picks(client, event, other_client.user, third_client.user)
    await submit_picks(third_client, event, client.user)

    body = (await close_round(staff_client, event)).json()

    assert (body["matchCount"], body["matchedAttendeeCount"]) == (2, 3)


async def test_closing_deletes_the_events_waitlist(staff_client, factory, database):
    event = await factory.create_ended_event()
    await factory.create_waitlist_entry(event=event)

    await close_round(staff_client, event)

    assert await list_rows(database, WaitlistEntry) == []
