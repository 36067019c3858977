from sqlalchemy import select

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example
from dev.processor.account import generate_charge_ref
from dev.processor.callbacks import sign_event
from wellmet.bookings.checkout import start_checkout
from wellmet.bookings.models import Booking
from wellmet.payments.models import Payment, PaymentStatus, Refund, RefundStatus

catalogue = Catalogue()


def build_paid_event(payment_ref: str, amount_pence: int) -> dict:
    session = {
        "id": payment_ref,
        "object": "checkout.session",
        "status": "complete",
        "payment_status": "paid",
        "payment_intent": generate_charge_ref(amount_pence),
        "amount_total": amount_pence,
        "currency": "gbp",
    }
    return {"object": "event", "type": "checkout.session.completed", "data": {"object": session}}


async def _create_pending_payment(factory: ExampleFactory, hold: Booking) -> Payment:
    await start_checkout(factory.context, booking_id=hold.id, user_id=hold.user_id)
    async with factory.context.database.open_read_session() as session:
        return (await session.scalars(select(Payment).filter_by(booking_id=hold.id))).one()


async def _create_pending_payments(factory: ExampleFactory) -> list[Payment]:
    event = await factory.create_event(capacity=factory.row_count)
    holds = await factory.create_rows(factory.create_held_booking, event=event)
    return [await _create_pending_payment(factory, hold) for hold in holds]


async def _create_refunds(factory: ExampleFactory, status: RefundStatus) -> list[Refund]:
    event = await factory.create_event()
    await factory.create_rows(factory.create_cancelled_booking, event=event, refund_status=status)
    async with factory.context.database.open_read_session() as session:
        return list(
            await session.scalars(select(Refund).join(Payment).filter_by(event_id=event.id))
        )


@catalogue.add_routes("POST /payments/intents")
async def arrange_payment_intent(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    hold = await factory.create_held_booking(event=await factory.create_booked_event(), user=user)
    return Example(await factory.create_token(user=user), body={"bookingId": hold.id})


@catalogue.add_routes("POST /bookings/{booking_id}/release-hold")
async def arrange_open_checkout(factory: ExampleFactory) -> Example:
    user, event = await factory.create_attendee(), await factory.create_booked_event()
    hold = await factory.create_held_booking(event=event, user=user)
    await _create_pending_payment(factory, hold)
    await factory.create_waitlist(event)
    return Example(await factory.create_token(user=user), path={"booking_id": hold.id})


@catalogue.add_routes("POST /payments/confirm")
async def arrange_confirmation(factory: ExampleFactory) -> Example:
    payment, *_ = await _create_pending_payments(factory)
    body, headers = sign_event(
        build_paid_event(payment.payment_ref, payment.amount_pence),
        factory.context.settings.stripe_webhook_secret.get_secret_value(),
    )
    return Example(headers=headers, body=body.encode())


@catalogue.add_routes("GET /staff/failed-refunds")
async def arrange_failed_refunds(factory: ExampleFactory) -> Example:
    await _create_refunds(factory, RefundStatus.FAILED)
    return Example(await factory.create_staff_token())


@catalogue.add_routes("POST /staff/refunds/{refund_id}/retry")
async def arrange_refund_retry(factory: ExampleFactory) -> Example:
    refund, *_ = await _create_refunds(factory, RefundStatus.FAILED)
    return Example(await factory.create_staff_token(), path={"refund_id": refund.id})


@catalogue.add_job("reconcile_payments")
async def arrange_unsettled_payments(factory: ExampleFactory) -> None:
    for payment in await _create_pending_payments(factory):
        await factory.update_row(payment, due_at=factory.now)


@catalogue.add_job("expire_checkouts")
async def arrange_ended_payments(factory: ExampleFactory) -> None:
    for payment in await _create_pending_payments(factory):
        await factory.update_row(payment, status=PaymentStatus.EXPIRED, due_at=factory.now)


@catalogue.add_job("send_refunds")
async def arrange_pending_refunds(factory: ExampleFactory) -> None:
    await _create_refunds(factory, RefundStatus.PENDING)
