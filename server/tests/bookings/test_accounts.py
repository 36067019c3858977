from datetime import timedelta

import pytest

from tests.support.payments import fetch_offer_user_ids, list_rows
from wellmet.bookings.accounts import (
    end_suspended_user_bookings,
    erase_user_bookings,
    list_future_tickets,
)
from wellmet.bookings.models import WaitlistEntry
from wellmet.events.models import PairingFormat
from wellmet.payments.models import Payment

BOTH_OPERATIONS = [erase_user_bookings, end_suspended_user_bookings]


@pytest.fixture
async def user(factory):
    return await factory.create_attendee()


async def run_operation(context, operation, user):
    async with context.database.begin_transaction() as session:
        return await operation(session, user_id=user.id, now=context.clock.get_time())


async def create_ticket(factory, user, *, hours_to_start):
    event = await factory.create_event(starts_at=factory.now + timedelta(hours=hours_to_start))
    return await factory.create_paid_booking(event=event, user=user)


@pytest.mark.parametrize(
    ("operation", "hours_to_start", "expected_status", "expected_outcome"),
    [
        (erase_user_bookings, 48, "cancelled", "refund"),
        (erase_user_bookings, 47, "cancelled", "forfeited"),
        (erase_user_bookings, -1, "paid", "ticket"),
        (end_suspended_user_bookings, 1, "cancelled", "refund"),
        (end_suspended_user_bookings, -1, "paid", "ticket"),
    ],
)
async def test_ticket_outcome_depends_on_the_time_to_its_event(
    user, factory, context, operation, hours_to_start, expected_status, expected_outcome
):
    ticket = await create_ticket(factory, user, hours_to_start=hours_to_start)

    await run_operation(context, operation, user)

    [payment] = await list_rows(context.database, Payment)
    assert payment.outcome == expected_outcome
    assert (await factory.reload_row(ticket)).status == expected_status


@pytest.mark.parametrize("operation", BOTH_OPERATIONS)
@pytest.mark.parametrize("method_name", ["create_paid_booking", "create_offer"])
async def test_seat_goes_to_the_waitlist(user, event, factory, context, operation, method_name):
    await getattr(factory, method_name)(event=event, user=user)
    entry = await factory.create_waitlist_entry(event=event)

    await run_operation(context, operation, user)

    assert await fetch_offer_user_ids(context.database) == {entry.user_id}


@pytest.mark.parametrize("operation", BOTH_OPERATIONS)
async def test_waitlist_entries_are_removed(user, event, factory, context, operation):
    await factory.create_waitlist_entry(event=event, user=user)

    await run_operation(context, operation, user)

    assert await list_rows(context.database, WaitlistEntry) == []


async def test_deletion_clears_gender_and_preferences_from_kept_bookings(user, factory, context):
    event = await factory.create_event(
        starts_at=factory.now - timedelta(days=1), pairing_format=PairingFormat.WOMEN_MEET_MEN
    )
    ticket = await factory.create_checked_in_booking(event=event, user=user)

    await run_operation(context, erase_user_bookings, user)

    booking = await factory.reload_row(ticket)
    values = [booking.gender, booking.interested_in, booking.quota_gender, booking.rotation_side]
    assert values == [None] * 4


async def test_preview_says_which_future_tickets_are_refundable(user, factory, context):
    _, near_ticket, far_ticket = [
        await create_ticket(factory, user, hours_to_start=hours) for hours in (-1, 47, 48)
    ]

    tickets = await run_operation(context, list_future_tickets, user)

    assert [(ticket.booking.id, ticket.is_refundable) for ticket in tickets] == [
        (near_ticket.id, False),
        (far_ticket.id, True),
    ]
