import asyncio
from datetime import timedelta

import pytest

from wellmet.bookings.models import BookingStatus
from wellmet.events.models import EventStatus
from wellmet.notifications.service import repeat_post_event_fan_outs

SECOND = timedelta(seconds=1)
HOUR = timedelta(hours=1)

# Each kind with its toggle, and its due time relative to the start of a three-hour event.
each_timed_kind = pytest.mark.parametrize(
    ("kind", "toggle", "due_offset"),
    [
        ("reminder_24h", "reminders", -24 * HOUR),
        ("reminder_2h", "reminders", -2 * HOUR),
        ("picks_open", "matches", 3 * HOUR),
        ("feedback_request", "feedback", 5 * HOUR),
    ],
)


@each_timed_kind
class TestEachKind:
    @pytest.fixture(autouse=True)
    async def booking(self, factory, event, user, kind, toggle):
        if toggle == "reminders":
            return await factory.create_paid_booking(event=event, user=user)
        return await factory.create_checked_in_booking(event=event, user=user)

    @pytest.fixture
    def due_at(self, event, due_offset):
        return event.starts_at + due_offset

    async def test_is_not_sent_early(self, run_jobs, push_sender, user, kind, due_at):
        await run_jobs(at=due_at - SECOND)

        assert kind not in push_sender.list_kinds(user)

    async def test_is_sent_at_its_time(self, run_jobs, push_sender, user, kind, due_at):
        await run_jobs(at=due_at)

        assert push_sender.list_kinds(user).count(kind) == 1

    async def test_is_not_repeated_by_a_later_run(self, run_jobs, push_sender, user, kind, due_at):
        await run_jobs(at=due_at)
        await run_jobs(at=due_at + HOUR)

        assert push_sender.list_kinds(user).count(kind) == 1

    async def test_is_sent_once_by_two_schedulers(self, run_jobs, push_sender, user, kind, due_at):
        await asyncio.gather(run_jobs(at=due_at), run_jobs(at=due_at))

        assert push_sender.list_kinds(user).count(kind) == 1

    async def test_is_not_sent_with_its_toggle_off(
        self, run_jobs, push_sender, factory, user, kind, toggle, due_at
    ):
        await factory.create_notification_pref(user=user, **{toggle: False})

        await run_jobs(at=due_at)

        assert kind not in push_sender.list_kinds(user)

    async def test_is_not_sent_for_a_cancelled_event(
        self, run_jobs, push_sender, factory, event, user, due_at
    ):
        await factory.update_row(event, status=EventStatus.CANCELLED)

        await run_jobs(at=due_at)

        assert push_sender.list_kinds(user) == []

    async def test_follows_a_moved_event(
        self, run_jobs, push_sender, factory, event, user, kind, due_at
    ):
        await move_event(factory, event, 48 * HOUR)

        await run_jobs(at=due_at)
        count_at_old_time = push_sender.list_kinds(user).count(kind)
        await run_jobs(at=due_at + 48 * HOUR)

        assert (count_at_old_time, push_sender.list_kinds(user).count(kind)) == (0, 1)

    async def test_has_the_key_and_time_that_the_phone_scheduled(
        self, run_jobs, client, kind, due_at
    ):
        summary = (await client.get("/notifications/summary")).json()
        [scheduled] = [item for item in summary["scheduled"] if item["kind"] == kind]

        await run_jobs(at=due_at)

        inbox = (await client.get("/notifications")).json()
        [recorded] = [item for item in inbox["items"] if item["kind"] == kind]
        assert (recorded["key"], recorded["createdAt"]) == (scheduled["key"], scheduled["dueAt"])


async def move_event(factory, event, offset):
    return await factory.update_row(
        event, starts_at=event.starts_at + offset, ends_at=event.ends_at + offset
    )


async def test_first_reminder_is_sent_after_3_hours_of_downtime(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_paid_booking(event=event, user=user)

    await run_jobs(at=event.starts_at - 21 * HOUR)

    assert push_sender.list_kinds(user) == ["reminder_24h"]


async def test_post_event_kinds_are_sent_after_3_hours_of_downtime(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_checked_in_booking(event=event, user=user)

    await run_jobs(at=event.ends_at + 3 * HOUR)

    assert sorted(push_sender.list_kinds(user)) == ["feedback_request", "picks_open"]


async def test_second_reminder_replaces_a_missed_first_reminder(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_paid_booking(event=event, user=user)

    await run_jobs(at=event.starts_at - HOUR)

    assert push_sender.list_kinds(user) == ["reminder_2h"]


async def test_reminder_is_skipped_once_the_event_has_started(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_paid_booking(event=event, user=user)

    await run_jobs(at=event.starts_at)

    assert push_sender.list_kinds(user) == []


async def test_reminder_that_was_due_at_booking_time_is_skipped(
    run_jobs, push_sender, factory, clock, event, user
):
    clock.set_time(event.starts_at - 20 * HOUR)
    await factory.create_paid_booking(event=event, user=user)

    await run_jobs()

    assert push_sender.list_kinds(user) == []


async def test_reminder_is_sent_again_for_an_event_postponed_after_it(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_paid_booking(event=event, user=user)
    await run_jobs(at=event.starts_at - 24 * HOUR)

    moved_event = await move_event(factory, event, 48 * HOUR)
    await run_jobs(at=moved_event.starts_at - 24 * HOUR)

    assert push_sender.list_kinds(user) == ["reminder_24h", "reminder_24h"]


async def test_refunded_ticket_gets_no_reminder(run_jobs, push_sender, factory, event, user):
    await factory.create_paid_booking(event=event, user=user, status=BookingStatus.REFUNDED)

    await run_jobs(at=event.starts_at - 24 * HOUR)

    assert push_sender.list_kinds(user) == []


async def test_absent_ticket_holder_gets_no_post_event_kind(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_paid_booking(event=event, user=user)

    await run_jobs(at=event.ends_at + 2 * HOUR)

    assert push_sender.list_kinds(user) == []


async def test_closed_round_gets_a_feedback_request_but_no_picks_notice(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_checked_in_booking(event=event, user=user)
    await factory.update_row(event, status=EventStatus.COMPLETED)

    await run_jobs(at=event.ends_at + 2 * HOUR)

    assert push_sender.list_kinds(user) == ["feedback_request"]


async def test_attendee_who_opted_out_gets_no_picks_notice(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_checked_in_booking(event=event, user=user)
    await factory.create_pick_submission(event=event, user=user, is_opted_out=True)

    await run_jobs(at=event.ends_at)

    assert push_sender.list_kinds(user) == []


async def test_attendee_who_gave_feedback_gets_no_request(
    run_jobs, push_sender, factory, event, user
):
    await factory.create_checked_in_booking(event=event, user=user)
    await factory.create_feedback(event=event, user=user)

    await run_jobs(at=event.ends_at + 2 * HOUR)

    assert push_sender.list_kinds(user) == ["picks_open"]


async def test_repeated_fan_out_reaches_only_the_attendee_who_was_checked_in_late(
    run_jobs, push_sender, database, factory, event, user
):
    first_booking = await factory.create_checked_in_booking(event=event)
    await run_jobs(at=event.ends_at)

    await factory.create_checked_in_booking(event=event, user=user)
    async with database.begin_transaction() as session:
        await repeat_post_event_fan_outs(session, event_id=event.id)
    await run_jobs()

    assert [push.user_id for push in push_sender.pushes] == [first_booking.user_id, user.id]
