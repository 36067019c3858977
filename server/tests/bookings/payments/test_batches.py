"""The processor jobs record a batch together, and each row still gets its own result."""

import pytest
from sqlalchemy import select

from tests.support.payments import list_rows, start_purchase
from wellmet.core.outbox import LEASE_DURATION
from wellmet.payments.models import Payment, RefundStatus
from wellmet.workflows.reconcile_payments import reconcile_payments
from wellmet.workflows.send_refunds import send_refunds


@pytest.fixture
async def payment_refs(client, factory, clock):
    """Three open checkouts that are due for reconciliation."""
    purchases = [await start_purchase(client, await factory.create_event()) for _ in range(3)]
    clock.advance_time(seconds=30)
    return [purchase.payment_ref for purchase in purchases]


@pytest.fixture
async def cancelled_bookings(factory, event):
    return [
        await factory.create_cancelled_booking(event=event, refund_status=RefundStatus.PENDING)
        for _ in range(2)
    ]


async def fetch_payment(database, payment_ref):
    [payment] = await list_rows(database, Payment, Payment.payment_ref == payment_ref)
    return payment


async def list_payment_statuses(database, payment_refs):
    return [(await fetch_payment(database, payment_ref)).status for payment_ref in payment_refs]


async def list_booking_statuses(factory, bookings):
    return [(await factory.reload_row(booking)).status for booking in bookings]


async def test_each_checkout_in_a_batch_gets_its_own_state(payment_refs, processor, context):
    processor.pay_session(payment_refs[0])
    processor.expire_session(payment_refs[1])

    await reconcile_payments(context)

    statuses = await list_payment_statuses(context.database, payment_refs)
    assert statuses == ["succeeded", "expired", "pending"]


async def test_payment_locked_during_the_call_is_recorded_after_its_lease(
    payment_refs, payment_gateway, context, database, clock, monkeypatch
):
    lock_first_payment = select(Payment).filter_by(payment_ref=payment_refs[0]).with_for_update()

    async def lock_and_report_expiry(payment_ref):
        if payment_ref == payment_refs[0]:
            await other_session.execute(lock_first_payment)
        return await payment_gateway.expire_checkout(payment_ref)

    async with database.begin_transaction() as other_session:
        with monkeypatch.context() as patch:
            patch.setattr(payment_gateway, "fetch_checkout", lock_and_report_expiry)
            await reconcile_payments(context)
    statuses_while_locked = await list_payment_statuses(database, payment_refs)
    clock.set_time(clock.get_time() + LEASE_DURATION)

    await reconcile_payments(context)

    assert statuses_while_locked == ["pending", "expired", "expired"]
    assert await list_payment_statuses(database, payment_refs) == ["expired"] * 3


async def test_refused_refund_does_not_affect_its_batch(
    cancelled_bookings, processor, factory, context
):
    payment = await fetch_payment(context.database, cancelled_bookings[0].payment_ref)
    processor.dispute_charge(payment.charge_ref)

    await send_refunds(context)

    assert await list_booking_statuses(factory, cancelled_bookings) == ["cancelled", "refunded"]


async def test_unreadable_response_does_not_affect_its_batch(
    cancelled_bookings, payment_gateway, factory, context, monkeypatch
):
    payment = await fetch_payment(context.database, cancelled_bookings[0].payment_ref)
    refund_charge = payment_gateway.refund_charge

    async def fail_for_first_charge(charge_ref, **options):
        if charge_ref == payment.charge_ref:
            raise KeyError("status")
        return await refund_charge(charge_ref, **options)

    monkeypatch.setattr(payment_gateway, "refund_charge", fail_for_first_charge)

    await send_refunds(context)

    assert await list_booking_statuses(factory, cancelled_bookings) == ["cancelled", "refunded"]
