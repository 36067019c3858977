from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.jobs import run_all_jobs
from tests.support.payments import list_rows
from wellmet.audit.models import AuditEntry
from wellmet.payments.models import Payment, RefundStatus

SELECT_AUDIT_ENTRIES = select(
    AuditEntry.action, AuditEntry.actor_id, AuditEntry.user_id, AuditEntry.amount_pence
)


async def fetch_bookings(staff_client, event, **params):
    return (await staff_client.get(f"/staff/events/{event.id}/bookings", params=params)).json()


async def fetch_states(staff_client, event):
    return [booking["state"] for booking in (await fetch_bookings(staff_client, event))["items"]]


async def fetch_failed_refunds(staff_client, **params):
    return (await staff_client.get("/staff/failed-refunds", params=params)).json()


def get_names(page):
    return [booking["firstName"] for booking in page["items"]]


@pytest.fixture
async def event(factory):
    return await factory.create_event(price_pence=2200)


@pytest.fixture
async def named_bookings(factory, event):
    for first_name, code in [("Zoë", "K7M2QX9D"), ("amara", "AAAA2222"), ("Chloe", "CCCC3333")]:
        user = await factory.create_attendee(first_name=first_name)
        await factory.create_paid_booking(event=event, user=user, code=code)


@pytest.mark.usefixtures("named_bookings")
async def test_bookings_are_paged_in_name_order(staff_client, event):
    first_page = await fetch_bookings(staff_client, event, limit=2)
    second_page = await fetch_bookings(staff_client, event, cursor=first_page["nextCursor"])

    assert (get_names(first_page), get_names(second_page)) == (["amara", "Chloe"], ["Zoë"])


@pytest.mark.usefixtures("named_bookings")
@pytest.mark.parametrize(
    ("search", "expected_names"),
    [(" ZOE ", ["Zoë"]), ("oe", ["Chloe", "Zoë"]), ("k7m2 qx9d", ["Zoë"]), ("%", [])],
)
async def test_search_matches_a_name_or_a_code(staff_client, event, search, expected_names):
    assert get_names(await fetch_bookings(staff_client, event, search=search)) == expected_names


async def test_holds_are_not_listed(staff_client, factory, event):
    await factory.create_held_booking(event=event)

    assert await fetch_states(staff_client, event) == []


@pytest.mark.parametrize(
    ("refund_status", "expected_state"),
    [
        (RefundStatus.PENDING, "refund_pending"),
        (RefundStatus.FAILED, "refund_failed"),
        (RefundStatus.SUCCEEDED, "refunded"),
    ],
)
async def test_cancelled_booking_shows_its_refund(
    staff_client, factory, event, refund_status, expected_state
):
    await factory.create_cancelled_booking(event=event, refund_status=refund_status)

    assert await fetch_states(staff_client, event) == [expected_state]


async def test_dispute_after_check_in_is_listed_without_a_refund_option(
    staff_client, factory, database
):
    event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=event)
    [payment] = await list_rows(database, Payment)
    await factory.update_row(payment, outcome="disputed")

    [booking] = (await fetch_bookings(staff_client, event))["items"]

    assert (booking["state"], booking["isRefundable"]) == ("disputed", False)


async def test_staff_can_refund_inside_48_hours(staff_client, factory, context, clock):
    event = await factory.create_event(starts_at=clock.get_time() + timedelta(hours=1))
    booking = await factory.create_checked_in_booking(event=event)

    await staff_client.post(f"/staff/bookings/{booking.id}/refund")
    await run_all_jobs(context)

    assert await fetch_states(staff_client, event) == ["refunded"]


async def test_repeated_refund_is_audited_once(staff_client, factory, database, event):
    booking = await factory.create_paid_booking(event=event)

    await staff_client.post(f"/staff/bookings/{booking.id}/refund")
    response = await staff_client.post(f"/staff/bookings/{booking.id}/refund")

    assert response.json()["code"] == "not_refundable"
    assert await database.fetch_rows(SELECT_AUDIT_ENTRIES) == [
        ("booking_refunded", staff_client.user.id, booking.user_id, 2200)
    ]


async def test_only_failed_refunds_are_listed(staff_client, factory, event):
    await factory.create_cancelled_booking(event=event, refund_status=RefundStatus.PENDING)
    booking = await factory.create_cancelled_booking(event=event, refund_status=RefundStatus.FAILED)

    [refund] = (await fetch_failed_refunds(staff_client))["items"]

    assert (refund["userId"], refund["amountPence"]) == (str(booking.user_id), 2200)


async def test_failed_refunds_are_paged(staff_client, factory, event):
    for _ in range(2):
        await factory.create_cancelled_booking(event=event, refund_status=RefundStatus.FAILED)

    first_page = await fetch_failed_refunds(staff_client, limit=1)
    second_page = await fetch_failed_refunds(staff_client, cursor=first_page["nextCursor"])

    [first_refund], [second_refund] = first_page["items"], second_page["items"]
    assert first_refund["id"] != second_refund["id"]


async def test_retried_refund_completes(staff_client, factory, context, event):
    await factory.create_cancelled_booking(event=event, refund_status=RefundStatus.FAILED)
    [refund] = (await fetch_failed_refunds(staff_client))["items"]

    await staff_client.post(f"/staff/refunds/{refund['id']}/retry")
    await run_all_jobs(context)

    assert await fetch_states(staff_client, event) == ["refunded"]


async def test_retry_is_audited(staff_client, factory, database, event):
    booking = await factory.create_cancelled_booking(event=event, refund_status=RefundStatus.FAILED)
    [refund] = (await fetch_failed_refunds(staff_client))["items"]

    await staff_client.post(f"/staff/refunds/{refund['id']}/retry")

    assert await database.fetch_rows(SELECT_AUDIT_ENTRIES) == [
        ("refund_retried", staff_client.user.id, booking.user_id, 2200)
    ]
