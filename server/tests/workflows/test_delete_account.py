import asyncio
from datetime import timedelta

import pytest

from dev.jobs import run_all_jobs
from tests.support.live_server import wait_until
from tests.support.moderation import fetch_export, fetch_json, sign_in
from wellmet.payments.reports import sum_event_payments
from wellmet.photos.models import PhotoPurpose
from wellmet.workflows.delete_account import delete_account


@pytest.mark.parametrize(
    ("time_to_start", "expected_refund_pence", "expected_forfeit_pence"),
    [(timedelta(hours=48), 2200, 0), (timedelta(hours=47, minutes=59), 0, 2200)],
)
async def test_revenue_adds_up_after_a_ticket_is_refunded_or_forfeited(
    client, factory, context, time_to_start, expected_refund_pence, expected_forfeit_pence
):
    event = await factory.create_event(starts_at=factory.now + time_to_start, price_pence=2200)
    await factory.create_paid_booking(event=event)
    await factory.create_paid_booking(event=event, user=client.user)

    await client.delete("/me")
    await run_all_jobs(context)

    async with context.database.open_read_session() as session:
        totals = await sum_event_payments(session, event_id=event.id)
    assert totals.refunded_pence == expected_refund_pence
    assert totals.forfeited_pence == expected_forfeit_pence
    assert totals.revenue_pence + totals.refunded_pence == totals.charged_pence == 4400


async def test_past_events_revenue_is_unchanged(client, factory, database):
    event = await factory.create_ended_event(price_pence=2200)
    await factory.create_checked_in_booking(event=event, user=client.user)

    await client.delete("/me")

    async with database.open_read_session() as session:
        assert (await sum_event_payments(session, event_id=event.id)).revenue_pence == 2200


async def test_freed_seat_is_offered_to_the_waitlist(client, create_client, factory):
    event = await factory.create_event(capacity=1)
    await factory.create_paid_booking(event=event, user=client.user)
    waiting_client = await create_client(await factory.create_attendee())
    await factory.create_waitlist_entry(event=event, user=waiting_client.user)

    await client.delete("/me")

    detail = await fetch_json(waiting_client, f"/events/{event.id}")
    assert detail["viewerAction"] == "accept_offer"


async def test_deletion_revokes_every_token(client, create_client):
    second_client = await create_client(client.user)

    response = await client.delete("/me")

    assert response.status_code == 204
    assert (await client.get("/me")).status_code == 401
    assert (await second_client.get("/me")).status_code == 401


async def test_deletion_disconnects_an_open_socket(client, connect_socket):
    socket = await connect_socket(client.token)

    await client.delete("/me")

    await wait_until(lambda: not socket.connected)
    assert not socket.connected


async def test_parallel_deletions_refund_once(client, factory, context):
    event = await factory.create_event(price_pence=2200)
    await factory.create_paid_booking(event=event, user=client.user)

    responses = await asyncio.gather(*(client.delete("/me") for _ in range(3)))

    async with context.database.open_read_session() as session:
        totals = await sum_event_payments(session, event_id=event.id)
    assert [response.status_code for response in responses].count(204) == 1
    assert totals.refund_pending_pence == 2200


async def test_deletion_emits_blocked_to_a_match(client, create_client, factory, connect_socket):
    other_client = await create_client(await factory.create_attendee())
    match = await factory.create_match(user=client.user, other_user=other_client.user)
    socket = await connect_socket(client.token)

    await other_client.delete("/me")

    assert await socket.wait_for_event("blocked") == {"matchId": str(match.id)}


async def test_match_cannot_tell_a_deletion_from_a_block(client, create_client, factory):
    other_client = await create_client(await factory.create_attendee())
    event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=event, user=client.user)
    await factory.create_checked_in_booking(event=event, user=other_client.user)
    await factory.create_pick(event=event, from_user=client.user, to_user=other_client.user)
    await factory.update_row(event, status="completed", matching_closed_at=factory.now)
    match = await factory.create_match(user=client.user, other_user=other_client.user, event=event)
    await factory.create_message(match=match, sender=other_client.user)

    async def fetch_responses():
        paths = [
            "/matches",
            "/matches/unread-count",
            f"/matches/{match.id}",
            f"/matches/{match.id}/messages",
            f"/events/{event.id}/picks",
        ]
        return [(await client.get(path)).json() for path in paths] + [await fetch_export(client)]

    await other_client.post(f"/matches/{match.id}/block")
    responses_after_block = await fetch_responses()
    await other_client.delete("/me")

    assert await fetch_responses() == responses_after_block


async def test_address_signs_up_again_as_a_new_user(client, anonymous_client, mailer):
    await client.delete("/me")

    user = (await sign_in(anonymous_client, mailer, client.user.email)).json()["user"]

    assert user["id"] != str(client.user.id)
    assert user["firstName"] is None


async def test_suspended_address_cannot_sign_up_after_deletion(
    staff_client, client, anonymous_client, mailer, context
):
    await staff_client.post(f"/staff/users/{client.user.id}/suspend")

    await delete_account(context, user_id=client.user.id)

    response = await sign_in(anonymous_client, mailer, client.user.email)
    assert response.json()["code"] == "account_suspended"


async def test_last_staff_account_cannot_be_deleted(staff_client):
    response = await staff_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "last_staff_account")
    assert (await staff_client.get("/me")).status_code == 200


async def test_event_cover_outlives_the_staff_member_who_uploaded_it(
    staff_client, anonymous_client, factory
):
    await factory.create_staff()
    cover = await factory.create_photo(owner=staff_client.user, purpose=PhotoPurpose.COVER)
    await factory.create_event(cover_photo_id=cover.id)

    (await staff_client.delete("/me")).raise_for_status()

    assert (await anonymous_client.get(f"/covers/{cover.id}/full")).status_code == 200
