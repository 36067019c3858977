"""A job that fails on one event still processes the others."""

from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from tests.support.payments import list_offers, list_rows
from wellmet.bookings import jobs as booking_jobs
from wellmet.bookings.models import Booking
from wellmet.events.models import Event
from wellmet.events.service import lock_event
from wellmet.matching import jobs as matching_jobs
from wellmet.matching import rounds


@pytest.fixture(autouse=True)
def locked_event_ids(monkeypatch):
    """The events that a job tries to lock, in order. The first attempt raises."""
    event_ids = []

    async def lock_event_unless_first(session, event_id):
        event_ids.append(event_id)
        if len(event_ids) == 1:
            raise RuntimeError(f"event_id={event_id} cannot be locked")
        return await lock_event(session, event_id)

    for module in (booking_jobs, rounds):
        monkeypatch.setattr(module, "lock_event", lock_event_unless_first)
    return event_ids


@pytest.fixture
async def events(factory):
    return [await factory.create_event(), await factory.create_event()]


async def test_hold_of_the_other_event_expires(events, factory, context):
    for event in events:
        await factory.create_held_booking(event=event, hold_expires_at=factory.now)

    await booking_jobs.release_expired_holds(context)

    bookings = await list_rows(context.database, Booking)
    assert sorted(booking.status for booking in bookings) == ["cancelled", "held"]


async def test_seat_of_the_other_event_is_offered(events, factory, context):
    for event in events:
        await factory.update_row(await factory.create_waitlist_entry(event=event), was_skipped=True)

    await booking_jobs.offer_seats_to_newly_eligible_users(context)

    assert len(await list_offers(context.database)) == 1


async def test_round_of_the_other_event_closes(events, context):
    context.clock.set_time(events[0].ends_at + timedelta(hours=24))

    await matching_jobs.close_due_rounds(context)

    stored_events = await list_rows(context.database, Event)
    assert sorted(event.status for event in stored_events) == ["completed", "published"]


async def test_failure_is_logged_with_its_event_id(events, context, locked_event_ids):
    context.clock.set_time(events[0].ends_at + timedelta(hours=24))

    with capture_logs() as logs:
        await matching_jobs.close_due_rounds(context)

    [log] = logs
    assert (log["log_level"], log["event_id"]) == ("error", str(locked_event_ids[0]))
