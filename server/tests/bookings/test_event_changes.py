import asyncio
from datetime import timedelta
from unittest.mock import patch

from tests.support.payments import (
    cancel_event,
    edit_event,
    fetch_offer_user_ids,
    list_offers,
    list_rows,
    run_payment_jobs,
    start_purchase,
)
from wellmet.bookings.models import Booking, WaitlistEntry
from wellmet.core.outbox import LEASE_DURATION
from wellmet.users.models import Gender
from wellmet.workflows.send_refunds import send_refunds


async def create_entries(factory, event, genders):
    users = [await factory.create_attendee(gender=gender) for gender in genders]
    return [await factory.create_waitlist_entry(event=event, user=user) for user in users]


async def test_capacity_rise_of_3_with_5_waiting_makes_3_offers(event, factory, context, database):
    await factory.create_paid_booking(event=event)
    entries = await create_entries(factory, event, [Gender.WOMAN] * 5)

    await edit_event(context, event, capacity=4)

    assert await fetch_offer_user_ids(database) == {entry.user_id for entry in entries[:3]}


async def test_offers_made_together_fit_the_quotas_and_the_capacity(
    event, factory, context, database
):
    await factory.create_paid_booking(event=event)
    entries = await create_entries(factory, event, [Gender.WOMAN] * 2 + [Gender.MAN] * 2)

    await edit_event(context, event, capacity=3, seat_quotas={Gender.WOMAN: 2})

    assert await fetch_offer_user_ids(database) == {entries[0].user_id, entries[2].user_id}


async def test_earlier_start_shortens_an_offer(event, factory, context, database):
    await factory.create_offer(event=event)
    starts_at = factory.now + timedelta(hours=1)

    await edit_event(context, event, starts_at=starts_at)

    assert [offer.hold_expires_at for offer in await list_offers(database)] == [starts_at]


async def test_narrower_age_band_passes_an_excluded_hold_to_a_user_in_the_band(
    event, factory, context, database
):
    await factory.create_held_booking(event=event)
    await factory.create_waitlist_entry(event=event)
    older_user = await factory.create_attendee(age=33)
    await factory.create_waitlist_entry(event=event, user=older_user)

    await edit_event(context, event, age_min=30)

    assert await fetch_offer_user_ids(database) == {older_user.id}
    assert await list_rows(database, WaitlistEntry) == []


async def test_cancelling_an_event_refunds_tickets_and_ends_holds_and_the_waitlist(
    factory, context, database
):
    event = await factory.create_event(capacity=4)
    bookings = [
        await factory.create_paid_booking(event=event),
        await factory.create_checked_in_booking(event=event),
        await factory.create_held_booking(event=event),
        await factory.create_offer(event=event),
    ]
    entry = await factory.create_waitlist_entry(event=event)

    user_ids = await cancel_event(context, event)
    await run_payment_jobs(context)

    statuses = [(await factory.reload_row(booking)).status for booking in bookings]
    assert statuses == ["refunded", "refunded", "cancelled", "cancelled"]
    assert await list_rows(database, WaitlistEntry) == []
    assert set(user_ids) == {row.user_id for row in [*bookings, entry]}


async def test_cancelling_an_event_expires_its_open_checkouts(client, event, processor, context):
    purchase = await start_purchase(client, event)

    await cancel_event(context, event)
    await run_payment_jobs(context)

    assert processor.sessions[purchase.payment_ref]["status"] == "expired"


async def kill_refund_job(context, *, after_refund_count):
    """Stop the job between the processor's acceptance of a refund and the record of it."""
    gateway = context.payment_gateway
    refund_charge = gateway.refund_charge

    async def refund_and_kill_job(charge_ref, **options):
        result = await refund_charge(charge_ref, **options)
        if len(gateway.processor.charges) == after_refund_count:
            job.cancel()
        return result

    with patch.object(gateway, "refund_charge", refund_and_kill_job):
        job = asyncio.create_task(send_refunds(context))
        await asyncio.wait([job])


async def test_cancelling_400_tickets_makes_exactly_400_refunds_across_a_restart(
    factory, processor, clock, context, database
):
    event = await factory.create_event(capacity=400)
    await factory.create_paid_bookings(event=event, count=400)
    await cancel_event(context, event)
    request_count_at_cancellation = processor.request_count
    await kill_refund_job(context, after_refund_count=150)
    refund_count_at_restart = len(processor.charges)
    clock.advance_time(seconds=LEASE_DURATION.total_seconds())

    await send_refunds(context)

    assert (request_count_at_cancellation, refund_count_at_restart) == (0, 150)
    assert [len(charge.refunds) for charge in processor.charges.values()] == [1] * 400
    assert [booking.status for booking in await list_rows(database, Booking)] == ["refunded"] * 400
