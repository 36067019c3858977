import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from wellmet.notifications.email_delivery import BATCH_SIZE, MAX_RETRY_DURATION
from wellmet.notifications.models import OutgoingEmail
from wellmet.notifications.payloads import WaitlistOfferPayload
from wellmet.notifications.service import erase_user_notifications


async def test_two_schedulers_send_each_email_once(run_jobs, mailer, factory, result_payload):
    users = [await factory.create_user() for _ in range(2 * BATCH_SIZE + 1)]
    for user in users:
        await factory.record_notification(user=user, payload=result_payload)

    await asyncio.gather(run_jobs(), run_jobs())

    recipients = [message["To"] for message in mailer.messages]
    assert sorted(recipients) == sorted(user.email for user in users)


async def test_email_repeated_after_a_crash_has_the_same_message_id(
    run_jobs, mailer, database, factory, user, result_payload
):
    await factory.record_notification(user=user, payload=result_payload)
    await run_jobs()
    # A process that dies after the SMTP exchange leaves the row due.
    async with database.begin_transaction() as session:
        await session.execute(update(OutgoingEmail).values(due_at=factory.now))

    await run_jobs()

    first_message, second_message = mailer.messages
    assert first_message["Message-ID"] == second_message["Message-ID"]


async def test_offer_that_expired_during_an_outage_is_not_emailed(
    run_jobs, mailer, factory, user, event
):
    expires_at = factory.now + timedelta(hours=2)
    payload = WaitlistOfferPayload.from_event(event, booking_id=uuid4(), expires_at=expires_at)
    await factory.record_notification(user=user, payload=payload)

    await run_jobs(at=expires_at)

    assert mailer.messages == []


async def test_email_is_abandoned_after_the_retry_duration(
    run_jobs, mailer, factory, user, result_payload
):
    mailer.is_available = False
    await factory.record_notification(user=user, payload=result_payload)
    await run_jobs(at=factory.now + MAX_RETRY_DURATION)

    mailer.is_available = True
    await run_jobs(at=factory.now + timedelta(hours=1))

    assert mailer.messages == []


async def test_erasing_a_user_drops_their_queued_email(
    run_jobs, mailer, database, factory, user, result_payload
):
    await factory.record_notification(user=user, payload=result_payload)
    async with database.begin_transaction() as session:
        await erase_user_notifications(session, user_id=user.id)

    await run_jobs()

    assert mailer.messages == []


async def test_outbox_rows_are_purged_after_30_days(
    run_jobs, database, factory, user, result_payload
):
    await factory.record_notification(user=user, payload=result_payload)

    await run_jobs(at=factory.now + timedelta(days=30))

    assert await database.fetch_rows(select(OutgoingEmail.id)) == []


class TestUnreadMessageEmail:
    @pytest.fixture(autouse=True)
    async def due_at(self, factory, user, message_payload):
        await factory.record_notification(user=user, payload=message_payload)
        return factory.now + timedelta(minutes=15)

    async def test_is_not_sent_within_15_minutes(self, run_jobs, mailer, due_at):
        await run_jobs(at=due_at - timedelta(seconds=1))

        assert mailer.messages == []

    async def test_does_not_name_the_sender(self, run_jobs, mailer, message_payload, due_at):
        await run_jobs(at=due_at)

        [message] = mailer.messages
        assert message_payload.sender_first_name not in message.as_string()

    async def test_is_sent_once_a_day_for_any_number_of_chats(
        self, run_jobs, mailer, factory, user, message_payload, due_at
    ):
        second_chat_payload = message_payload.model_copy(update={"match_id": uuid4()})
        await factory.record_notification(user=user, payload=second_chat_payload)

        await run_jobs(at=due_at)
        await run_jobs(at=due_at + timedelta(hours=23))

        assert len(mailer.messages) == 1

    async def test_is_sent_again_the_next_day(self, run_jobs, mailer, due_at):
        await run_jobs(at=due_at)
        await run_jobs(at=due_at + timedelta(hours=24))

        assert len(mailer.messages) == 2

    async def test_is_sent_once_by_two_schedulers(self, run_jobs, mailer, due_at):
        await asyncio.gather(run_jobs(at=due_at), run_jobs(at=due_at))

        assert len(mailer.messages) == 1

    async def test_is_not_sent_once_read(self, run_jobs, mailer, client, due_at):
        await client.post("/notifications/read-all")

        await run_jobs(at=due_at)

        assert mailer.messages == []

    async def test_is_not_sent_after_the_toggle_is_turned_off(
        self, run_jobs, mailer, factory, user, due_at
    ):
        await factory.create_notification_pref(user=user, matches=False)

        await run_jobs(at=due_at)

        assert mailer.messages == []

    async def test_is_not_sent_for_a_closed_chat(self, run_jobs, mailer, message_payload):
        await run_jobs(at=message_payload.chat_expires_at)

        assert mailer.messages == []
