"""Searches every table and the photo directory for a deleted user's data."""

from datetime import date, timedelta

import pytest
from sqlalchemy import text

from dev.jobs import run_all_jobs
from tests.support.moderation import report_match, sign_in
from wellmet.chat.messages import store_message
from wellmet.chat.schemas import MessageRequest
from wellmet.core.models import load_metadata
from wellmet.users.models import Gender

PROFILE = {
    "email": "ottoline@example.com",
    "first_name": "Ottoline",
    "birth_date": date(1996, 7, 23),
    # No other user in these tests has this gender or is interested in it.
    "gender": Gender.NON_BINARY,
    "city": "Heckmondwike",
    "bio": "Collects barometers",
    "push_token": "installation-4711",
}
MESSAGE_TEXT = "Meet me by the lighthouse"
FEEDBACK_COMMENT = "The canapes were cold"
PERSONAL_VALUES = [*map(str, PROFILE.values()), MESSAGE_TEXT, FEEDBACK_COMMENT]


async def find_tables_containing(database, value):
    """Return the tables in which any row, with its arrays and JSON values, contains value."""
    statement = """
        SELECT 1 FROM {} AS row, jsonb_path_query(to_jsonb(row), 'strict $.**') AS item
        WHERE jsonb_typeof(item) = 'string' AND strpos(lower(item #>> '{{}}'), lower(:value)) > 0
    """
    return {
        name
        for name in load_metadata().tables
        if await database.fetch_rows(text(statement.format(name)), {"value": str(value)})
    }


async def find_stored_values(database, values):
    return [value for value in values if await find_tables_containing(database, value)]


@pytest.fixture
async def client(create_client, factory):
    return await create_client(await factory.create_attendee(**PROFILE))


@pytest.fixture
async def other_client(create_client, factory):
    return await create_client(await factory.create_attendee(interested_in=[Gender.MAN]))


@pytest.fixture
async def match(client, other_client, factory):
    return await factory.create_match(user=client.user, other_user=other_client.user)


@pytest.fixture(autouse=True)
async def use_every_feature(
    client, other_client, staff_client, anonymous_client, match, factory, context, mailer
):
    user = client.user
    await sign_in(anonymous_client, mailer, user.email)
    await staff_client.patch(f"/staff/users/{user.id}", json={"earlyAccess": True})
    await factory.create_notification_pref(user=user, releases=False)

    for hours_to_start in (20, 200):
        event = await factory.create_event(starts_at=factory.now + timedelta(hours=hours_to_start))
        await factory.create_paid_booking(event=event, user=user, rotation_side="women")
    await factory.create_held_booking(event=await factory.create_event(), user=user)
    full_event = await factory.create_event(capacity=1)
    await factory.create_paid_booking(event=full_event, user=other_client.user)
    await factory.create_waitlist_entry(event=full_event, user=user)

    ended_event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=ended_event, user=user, rotation_side="women")
    await factory.create_pick(event=ended_event, from_user=user, to_user=other_client.user)
    await factory.create_pick(event=ended_event, from_user=other_client.user, to_user=user)
    await factory.create_feedback(event=ended_event, user=user, comment=FEEDBACK_COMMENT)

    async with context.database.begin_transaction() as session:
        request = MessageRequest(match_id=match.id, text=MESSAGE_TEXT)
        await store_message(session, request, sender_id=user.id, now=factory.now)
    await factory.create_read_position(match=match, user=user, last_read_sequence=1)
    await run_all_jobs(context)


async def test_search_finds_every_value_before_the_deletion(database):
    assert await find_stored_values(database, PERSONAL_VALUES) == PERSONAL_VALUES


async def test_no_table_has_personal_data_after_the_deletion(client, context):
    await client.delete("/me")
    await run_all_jobs(context)

    assert await find_stored_values(context.database, PERSONAL_VALUES) == []


async def test_only_anonymised_records_still_refer_to_the_user(client, context):
    await client.delete("/me")
    context.clock.advance_time(hours=1)
    await run_all_jobs(context)

    assert await find_tables_containing(context.database, client.user.id) == {
        "users",
        "bookings",
        "feedback",
        "matches",
        "audit_entries",
    }


async def test_bookings_lose_the_side_that_implies_a_gender(client, database):
    await client.delete("/me")

    assert await find_tables_containing(database, "women") == set()


async def test_only_other_users_photo_files_remain(client, other_client, factory, settings):
    await factory.create_photo(owner=client.user)

    await client.delete("/me")

    [other_photo_id] = other_client.user.photo_ids
    assert sorted(path.name for path in settings.photo_directory.rglob("*.*")) == [
        f"profile-{other_photo_id}-full.jpg",
        f"profile-{other_photo_id}-thumbnail.jpg",
    ]


async def test_reported_thread_is_all_that_a_report_keeps(client, other_client, match, database):
    await report_match(other_client, match)

    await client.delete("/me")

    assert await find_stored_values(database, PERSONAL_VALUES) == [MESSAGE_TEXT]
    assert await find_tables_containing(database, MESSAGE_TEXT) == {"evidence_messages"}
