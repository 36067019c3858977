import asyncio
from uuid import uuid4

import pytest

from dev.processor.api import Faults
from tests.support.notifications import list_notification_kinds
from tests.support.payments import fetch_booking, fetch_seats_left, list_rows, start_purchase
from wellmet.core.errors import NotFoundError
from wellmet.payments.errors import RefundNotFailedError
from wellmet.payments.models import Payment, Refund
from wellmet.payments.refunds import retry_refund
from wellmet.workflows.send_refunds import send_refunds

FAILURE_REASON = "expired_or_canceled_card"


@pytest.fixture
async def purchase(client, event):
    return await start_purchase(client, event)


@pytest.fixture
async def ticket_charge(purchase, callbacks):
    return await callbacks.complete_purchase(purchase)


@pytest.fixture
async def cancelled_charge(client, purchase, ticket_charge):
    """The processor's charge for a ticket that was cancelled, with its refund still queued."""
    await client.post(f"/bookings/{purchase.booking_id}/cancel")
    return ticket_charge


@pytest.fixture
async def failed_refund(cancelled_charge, processor, context, database):
    processor.faults = Faults(refund_failure_reason=FAILURE_REASON)
    await send_refunds(context)
    processor.faults = Faults()
    [refund] = await list_rows(database, Refund)
    return refund


async def fetch_statuses(client, purchase):
    booking = await fetch_booking(client, purchase.booking_id)
    return booking["status"], booking["refundStatus"]


async def request_retry(context, refund_id):
    async with context.database.begin_transaction() as session:
        await retry_refund(session, refund_id=refund_id, now=context.clock.get_time())


async def test_booking_is_refunded_when_the_processor_accepts(
    client, purchase, cancelled_charge, context
):
    await send_refunds(context)

    assert cancelled_charge.refunded_pence == 2200
    assert await fetch_statuses(client, purchase) == ("refunded", "succeeded")


@pytest.mark.parametrize(
    "faults",
    [
        Faults(error_status=429),
        Faults(error_status=503),
        Faults(error_status=500, is_error_after_effect=True),
    ],
)
async def test_refund_completes_once_after_an_outage(
    client, purchase, cancelled_charge, processor, clock, context, faults
):
    processor.faults = faults
    await send_refunds(context)
    statuses_during_outage = await fetch_statuses(client, purchase)
    processor.faults = Faults()
    clock.advance_time(seconds=5)

    await send_refunds(context)

    assert statuses_during_outage == ("cancelled", "pending")
    assert await fetch_statuses(client, purchase) == ("refunded", "succeeded")
    assert len(cancelled_charge.refunds) == 1


async def test_two_schedulers_send_a_refund_once(cancelled_charge, processor, context):
    request_count = processor.request_count

    await asyncio.gather(send_refunds(context), send_refunds(context))

    assert processor.request_count == request_count + 1


async def test_refund_that_the_processor_fails_is_kept_for_staff(client, purchase, failed_refund):
    assert (failed_refund.failure_reason, failed_refund.due_at) == (FAILURE_REASON, None)
    assert await fetch_statuses(client, purchase) == ("cancelled", "failed")


@pytest.mark.parametrize("order_events", [list, reversed])
async def test_accepted_refund_can_fail_later_in_either_callback_order(
    client, purchase, cancelled_charge, processor, callbacks, context, order_events
):
    await send_refunds(context)
    processor.fail_last_refund(cancelled_charge.charge_ref, FAILURE_REASON)

    await callbacks.deliver_events(order_events(processor.take_events()))

    assert await fetch_statuses(client, purchase) == ("cancelled", "failed")


async def test_failure_that_overtakes_the_refund_response_is_kept(
    client, purchase, cancelled_charge, payment_gateway, callbacks, context, monkeypatch
):
    refund_charge = payment_gateway.refund_charge

    async def refund_and_fail(charge_ref, **options):
        result = await refund_charge(charge_ref, **options)
        payment_gateway.processor.fail_last_refund(charge_ref, FAILURE_REASON)
        await callbacks.deliver_events()
        return result

    monkeypatch.setattr(payment_gateway, "refund_charge", refund_and_fail)

    await send_refunds(context)

    assert await fetch_statuses(client, purchase) == ("cancelled", "failed")


async def test_retried_refund_is_paid(cancelled_charge, failed_refund, context):
    await request_retry(context, failed_refund.id)

    await send_refunds(context)

    assert [refund["status"] for refund in cancelled_charge.refunds] == ["failed", "succeeded"]


async def test_late_callback_of_an_earlier_failure_does_not_fail_a_retried_refund(
    client, purchase, failed_refund, processor, callbacks, context
):
    failure_events = processor.take_events()
    await request_retry(context, failed_refund.id)
    await send_refunds(context)

    await callbacks.deliver_events(failure_events)

    assert await fetch_statuses(client, purchase) == ("refunded", "succeeded")


async def test_only_a_failed_refund_can_be_retried(failed_refund, context):
    await request_retry(context, failed_refund.id)

    with pytest.raises(RefundNotFailedError):
        await request_retry(context, failed_refund.id)


async def test_unknown_refund_cannot_be_retried(context):
    with pytest.raises(NotFoundError):
        await request_retry(context, uuid4())


async def test_full_dashboard_refund_voids_the_ticket(
    client, event, purchase, ticket_charge, processor, callbacks, database
):
    processor.refund_charge(ticket_charge.charge_ref)

    await callbacks.deliver_events()

    assert await fetch_statuses(client, purchase) == ("refunded", "succeeded")
    assert await fetch_seats_left(client, event) == 1
    assert "ticket_refunded" in await list_notification_kinds(database, client.user)


async def test_partial_dashboard_refund_keeps_the_ticket(
    client, purchase, ticket_charge, processor, callbacks
):
    processor.refund_charge(ticket_charge.charge_ref, amount_pence=500)

    await callbacks.deliver_events()

    assert await fetch_statuses(client, purchase) == ("paid", None)


async def test_cancellation_after_a_partial_refund_returns_the_rest(
    cancelled_charge, processor, context
):
    processor.refund_charge(cancelled_charge.charge_ref, amount_pence=500)

    await send_refunds(context)

    assert [refund["amount"] for refund in cancelled_charge.refunds] == [500, 1700]


async def test_dashboard_refund_that_overtakes_the_confirmation_voids_the_ticket(
    client, purchase, processor, callbacks
):
    processor.refund_charge(processor.pay_session(purchase.payment_ref).charge_ref)

    await callbacks.deliver_events(reversed(processor.take_events()))

    assert await fetch_statuses(client, purchase) == ("refunded", "succeeded")


async def test_dashboard_refund_resolves_a_failed_refund(
    client, purchase, cancelled_charge, failed_refund, processor, callbacks
):
    processor.refund_charge(cancelled_charge.charge_ref)

    await callbacks.deliver_events()

    assert await fetch_statuses(client, purchase) == ("refunded", "succeeded")


async def test_dispute_voids_the_ticket_without_a_refund(
    client, purchase, ticket_charge, processor, callbacks, database
):
    processor.dispute_charge(ticket_charge.charge_ref)

    await callbacks.deliver_events()

    assert await fetch_statuses(client, purchase) == ("cancelled", None)
    assert [payment.outcome for payment in await list_rows(database, Payment)] == ["disputed"]


async def test_dispute_keeps_the_record_of_a_check_in(
    event, factory, processor, callbacks, database
):
    booking = await factory.create_checked_in_booking(event=event)
    [payment] = await list_rows(database, Payment)
    processor.dispute_charge(payment.charge_ref)

    await callbacks.deliver_events()

    assert (await factory.reload_row(payment)).outcome == "disputed"
    assert (await factory.reload_row(booking)).status == "checked_in"


async def test_dispute_withdraws_a_queued_refund(cancelled_charge, processor, callbacks, database):
    processor.dispute_charge(cancelled_charge.charge_ref)

    await callbacks.deliver_events()

    assert await list_rows(database, Refund) == []
