import pytest

from tests.support.payments import (
    create_intent,
    fetch_offer_user_ids,
    fetch_seats_left,
    hold_seat,
    run_payment_jobs,
)
from wellmet.users.models import Gender


@pytest.fixture
async def event(factory):
    return await factory.create_event(capacity=3, seat_quotas={Gender.WOMAN: 1, Gender.MAN: 1})


@pytest.fixture
def create_client_of(create_client, factory):
    async def create_client_with_gender(gender):
        return await create_client(await factory.create_attendee(gender=gender))

    return create_client_with_gender


async def test_full_quota_sells_out_for_that_gender_only(client, event, create_client_of):
    await hold_seat(await create_client_of(Gender.WOMAN), event)

    response = await client.post(f"/events/{event.id}/bookings")

    assert response.json()["code"] == "sold_out"
    assert (await hold_seat(await create_client_of(Gender.MAN), event))["status"] == "held"


async def test_gender_without_a_quota_is_limited_by_capacity(event, create_client_of):
    clients = [await create_client_of(Gender.NON_BINARY) for _ in range(4)]

    responses = [await client.post(f"/events/{event.id}/bookings") for client in clients]

    assert [response.status_code for response in responses] == [200, 200, 200, 409]


async def test_booking_stays_in_its_quota_after_a_profile_edit(
    client, event, factory, create_client_of, callbacks
):
    hold = await hold_seat(client, event)
    await factory.update_row(client.user, gender=Gender.MAN)

    await callbacks.complete_purchase(await create_intent(client, hold["id"]))

    assert await fetch_seats_left(await create_client_of(Gender.WOMAN), event) == 0
    assert await fetch_seats_left(await create_client_of(Gender.MAN), event) == 1


async def test_freed_seat_goes_to_the_first_waiting_user_who_can_take_it(
    client, event, create_client_of, database
):
    hold = await hold_seat(client, event)
    await hold_seat(await create_client_of(Gender.MAN), event)
    waiting_clients = [
        await create_client_of(gender) for gender in (Gender.MAN, Gender.WOMAN, Gender.WOMAN)
    ]
    for waiting_client in waiting_clients:
        await waiting_client.put(f"/events/{event.id}/waitlist")

    await client.post(f"/bookings/{hold['id']}/release-hold")

    assert await fetch_offer_user_ids(database) == {waiting_clients[1].user.id}


async def test_waiting_user_is_offered_a_free_seat_of_their_edited_gender(
    client, event, factory, context
):
    await factory.create_paid_booking(event=event)
    await client.put(f"/events/{event.id}/waitlist")
    await factory.update_row(client.user, gender=Gender.MAN)

    await run_payment_jobs(context)

    assert await fetch_offer_user_ids(context.database) == {client.user.id}
