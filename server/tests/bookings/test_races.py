import asyncio
from collections import Counter
from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.client import ApiClient
from tests.support.payments import (
    cancel_event,
    fetch_offer_user_ids,
    hold_seat,
    list_rows,
    run_payment_jobs,
    start_purchase,
)
from wellmet.auth.sessions import create_session_token
from wellmet.bookings.models import Booking
from wellmet.payments.models import Refund
from wellmet.users.models import Gender, User


@pytest.fixture
def create_clients(api, context):
    async def create_attendee_clients(count):
        """Sign in count attendees in one transaction, women and men in turn."""
        now = context.clock.get_time()
        users = [
            User(
                gender=Gender.MAN if index % 2 else Gender.WOMAN,
                birth_date=date(1997, 6, 1),
                photo_ids=[uuid4()],
                matching_consent_at=now,
                created_at=now,
            )
            for index in range(count)
        ]
        async with context.database.begin_transaction() as session:
            session.add_all(users)
            await session.flush()
            tokens = [
                await create_session_token(session, context.settings, user_id=user.id, now=now)
                for user in users
            ]
        return [
            ApiClient(api, user=user, token=token)
            for user, token in zip(users, tokens, strict=True)
        ]

    return create_attendee_clients


@pytest.mark.parametrize("seat_quotas", [{}, {Gender.WOMAN: 3, Gender.MAN: 7}])
async def test_200_parallel_buyers_get_exactly_10_holds(
    create_clients, factory, database, seat_quotas
):
    event = await factory.create_event(capacity=10, seat_quotas=seat_quotas)
    clients = await create_clients(200)

    responses = await asyncio.gather(
        *(client.post(f"/events/{event.id}/bookings") for client in clients)
    )

    gender_counts = Counter(hold.quota_gender for hold in await list_rows(database, Booking))
    assert Counter(response.status_code for response in responses) == {200: 10, 409: 190}
    assert {response.json()["code"] for response in responses if response.is_error} == {"sold_out"}
    assert gender_counts.total() == 10
    assert {gender: gender_counts[gender] for gender in seat_quotas} == seat_quotas


@pytest.mark.parametrize("capacity", [1, 10])
async def test_parallel_requests_of_one_user_share_one_hold(client, factory, capacity):
    event = await factory.create_event(capacity=capacity)

    bookings = await asyncio.gather(*(hold_seat(client, event) for _ in range(8)))

    assert len({booking["id"] for booking in bookings}) == 1


async def test_parallel_cancellations_of_one_ticket_make_one_refund(
    client, event, factory, database
):
    ticket = await factory.create_paid_booking(event=event, user=client.user)

    responses = await asyncio.gather(
        *(client.post(f"/bookings/{ticket.id}/cancel") for _ in range(8))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(await list_rows(database, Refund)) == 1


async def test_waiting_user_gets_a_seat_that_is_freed_while_others_tap_buy(
    client, create_clients, event, factory, database
):
    ticket = await factory.create_paid_booking(event=event, user=client.user)
    entry = await factory.create_waitlist_entry(event=event)
    buyers = await create_clients(8)
    cancellation = asyncio.create_task(client.post(f"/bookings/{ticket.id}/cancel"))

    async def buy_until_cancelled(buyer):
        while not cancellation.done():
            await buyer.post(f"/events/{event.id}/bookings")

    await asyncio.gather(*map(buy_until_cancelled, buyers))

    assert await fetch_offer_user_ids(database) == {entry.user_id}


async def test_charges_that_race_an_event_cancellation_are_all_refunded(
    create_clients, factory, callbacks, context
):
    event = await factory.create_event()
    purchases = [await start_purchase(client, event) for client in await create_clients(20)]
    tasks = [asyncio.create_task(callbacks.complete_purchase(purchase)) for purchase in purchases]
    await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)

    await cancel_event(context, event)
    charges = await asyncio.gather(*tasks)
    await run_payment_jobs(context)

    assert [len(charge.refunds) for charge in charges] == [1] * 20


async def test_database_refuses_a_booking_beyond_capacity(event, factory):
    await factory.create_held_booking(event=event)

    with pytest.raises(IntegrityError, match="within_capacity"):
        await factory.create_held_booking(event=event)


async def test_database_refuses_a_booking_beyond_a_quota(factory):
    event = await factory.create_event(seat_quotas={Gender.WOMAN: 1})
    await factory.create_held_booking(event=event)

    with pytest.raises(IntegrityError, match="within_woman_quota"):
        await factory.create_held_booking(event=event)


async def test_database_refuses_two_active_bookings_of_one_user(client, factory):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, user=client.user)

    with pytest.raises(IntegrityError, match="active_user_event"):
        await factory.create_held_booking(event=event, user=client.user)
