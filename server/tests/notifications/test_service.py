import pytest

from tests.support.notifications import list_notification_kinds, list_notifications
from wellmet.notifications.payloads import EventCancelledPayload
from wellmet.notifications.service import (
    delete_chat_notifications,
    erase_user_notifications,
    mark_chat_notification_read,
    record_notifications,
)


@pytest.fixture
def cancellation_payload(event):
    return EventCancelledPayload.from_event(event, booking_id=None, refund_pence=0, currency="GBP")


async def test_repeated_deduplication_key_is_recorded_once(database, factory, user, result_payload):
    await factory.record_notification(user=user, payload=result_payload)
    await factory.record_notification(user=user, payload=result_payload)

    assert await list_notification_kinds(database, user) == ["round_result"]


async def test_rolled_back_transaction_records_nothing(database, factory, user, result_payload):
    async with database.begin_transaction() as session:
        await record_notifications(session, [(user.id, result_payload)], now=factory.now)
        await session.rollback()

    assert await list_notifications(database, user) == []


async def test_round_result_and_new_message_respect_the_matches_toggle(
    database, factory, user, result_payload, message_payload
):
    await factory.create_notification_pref(user=user, matches=False)

    await factory.record_notification(user=user, payload=result_payload)
    await factory.record_notification(user=user, payload=message_payload)

    assert await list_notifications(database, user) == []


async def test_kind_without_a_toggle_is_recorded_with_every_toggle_off(
    database, factory, user, cancellation_payload
):
    await factory.create_notification_pref(
        user=user, reminders=False, matches=False, feedback=False, releases=False
    )

    await factory.record_notification(user=user, payload=cancellation_payload)

    assert await list_notification_kinds(database, user) == ["event_cancelled"]


async def test_suspended_user_gets_only_kinds_without_a_toggle(
    database, factory, result_payload, cancellation_payload
):
    user = await factory.create_attendee(suspended_at=factory.now)

    await factory.record_notification(user=user, payload=result_payload)
    await factory.record_notification(user=user, payload=cancellation_payload)

    assert await list_notification_kinds(database, user) == ["event_cancelled"]


async def test_deleted_user_gets_nothing(database, factory, cancellation_payload):
    user = await factory.create_attendee(deleted_at=factory.now)

    await factory.record_notification(user=user, payload=cancellation_payload)

    assert await list_notifications(database, user) == []


async def test_further_messages_leave_the_unread_row_of_a_chat_unchanged(
    database, factory, user, message_payload
):
    await factory.record_notification(user=user, payload=message_payload)
    [first_row] = await list_notifications(database, user)

    await factory.record_notification(user=user, payload=message_payload)

    assert [row.id for row in await list_notifications(database, user)] == [first_row.id]


async def test_message_after_a_read_makes_the_row_of_a_chat_unread_again(
    database, factory, user, message_payload
):
    await factory.record_notification(user=user, payload=message_payload)
    async with database.begin_transaction() as session:
        await mark_chat_notification_read(
            session, user_id=user.id, match_id=message_payload.match_id, now=factory.now
        )
    [read_row] = await list_notifications(database, user)

    await factory.record_notification(user=user, payload=message_payload)

    [unread_row] = await list_notifications(database, user)
    assert (read_row.read_at, unread_row.read_at) == (factory.now, None)
    assert unread_row.id != read_row.id


async def test_deleting_chat_notifications_keeps_other_kinds(
    database, factory, user, message_payload, result_payload
):
    await factory.record_notification(user=user, payload=message_payload)
    await factory.record_notification(user=user, payload=result_payload)

    async with database.begin_transaction() as session:
        await delete_chat_notifications(session, match_ids=[message_payload.match_id])

    assert await list_notification_kinds(database, user) == ["round_result"]


async def test_erasing_a_user_empties_their_inbox(database, factory, user, result_payload):
    await factory.record_notification(user=user, payload=result_payload)

    async with database.begin_transaction() as session:
        await erase_user_notifications(session, user_id=user.id)

    assert await list_notifications(database, user) == []


async def test_erasing_a_user_removes_their_name_from_other_inboxes(
    database, factory, user, message_payload
):
    await factory.record_notification(user=user, payload=message_payload)

    async with database.begin_transaction() as session:
        await erase_user_notifications(session, user_id=message_payload.sender_id)

    assert await list_notifications(database, user) == []
