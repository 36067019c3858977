"""StripeGateway with the stripe library's own HTTP client, against the stand-in on loopback."""

import socket
from uuid import uuid4

import pytest
from fastapi import FastAPI
from structlog.testing import capture_logs

from dev.processor.api import Faults
from dev.processor.callbacks import sign_event
from dev.processor.routes import create_api_router
from tests.support.live_server import serve_on_loopback
from wellmet.adapters.payment_gateway import (
    CheckoutRequest,
    DeclinedPayment,
    ExpiredCheckout,
    FailedRefund,
    PaidCheckout,
    ProcessorUnavailableError,
    RefundedCharge,
)
from wellmet.adapters.stripe_gateway import StripeGateway

REQUEST = CheckoutRequest(
    payment_id=uuid4(),
    booking_id=uuid4(),
    product_name="Tom & Jerry’s £5 Night",
    amount_pence=2200,
    currency="GBP",
    success_url="https://api.wellmet.test/payments/return?outcome=success",
    cancel_url="https://api.wellmet.test/payments/return?outcome=cancel",
)


def create_gateway(settings, api_url):
    return StripeGateway(settings.model_copy(update={"stripe_api_url": api_url}))


@pytest.fixture
async def gateway(settings, processor):
    app = FastAPI()
    app.include_router(create_api_router(processor))
    async with serve_on_loopback(app) as api_url:
        yield create_gateway(settings, api_url)


@pytest.fixture
async def checkout(gateway):
    return await gateway.create_checkout(REQUEST)


@pytest.fixture
def charge(checkout, processor):
    return processor.pay_session(checkout.payment_ref)


async def test_checkout_is_one_payment_of_the_booking_amount(checkout, processor):
    session = processor.sessions[checkout.payment_ref]

    assert (session["mode"], session["amount_total"], session["currency"]) == (
        "payment",
        2200,
        "gbp",
    )
    assert session["client_reference_id"] == str(REQUEST.booking_id)


async def test_repeated_creation_returns_the_same_checkout(gateway, checkout):
    assert await gateway.create_checkout(REQUEST) == checkout


async def test_fetch_returns_an_open_checkout(gateway, checkout):
    assert await gateway.fetch_checkout(checkout.payment_ref) == checkout


async def test_expiry_can_be_repeated(gateway, checkout):
    results = [await gateway.expire_checkout(checkout.payment_ref) for _ in range(2)]

    assert results == [ExpiredCheckout(payment_ref=checkout.payment_ref)] * 2


async def test_expiring_a_paid_checkout_returns_its_charge(gateway, checkout, charge):
    assert await gateway.expire_checkout(checkout.payment_ref) == PaidCheckout(
        payment_ref=checkout.payment_ref,
        charge_ref=charge.charge_ref,
        amount_pence=2200,
        currency="GBP",
    )


async def test_checkout_is_found_by_its_charge(gateway, checkout, charge):
    found_checkout = await gateway.find_checkout(charge_ref=charge.charge_ref)

    assert found_checkout.payment_ref == checkout.payment_ref


async def test_unknown_charge_has_no_checkout(gateway):
    assert await gateway.find_checkout(charge_ref="pi_unknown") is None


async def test_refund_of_a_refunded_charge_succeeds_without_paying_again(gateway, charge):
    await gateway.refund_charge(charge.charge_ref, idempotency_key="first")

    result = await gateway.refund_charge(charge.charge_ref, idempotency_key="second")

    assert result == RefundedCharge(charge_ref=charge.charge_ref)
    assert len(charge.refunds) == 1


async def test_refused_refund_is_a_failure_with_the_processors_code(gateway, charge, processor):
    processor.dispute_charge(charge.charge_ref)

    assert await gateway.refund_charge(charge.charge_ref, idempotency_key="key") == FailedRefund(
        charge_ref=charge.charge_ref, refund_ref=None, reason="charge_disputed"
    )


async def test_refunded_amount_omits_failed_refunds(gateway, charge, processor):
    processor.refund_charge(charge.charge_ref, amount_pence=500)
    processor.refund_charge(charge.charge_ref, failure_reason="declined")

    assert await gateway.fetch_refunded_pence(charge.charge_ref) == 500


@pytest.mark.parametrize("error_status", [401, 429, 500])
async def test_error_that_is_not_about_the_charge_does_not_fail_its_refund(
    gateway, charge, processor, error_status
):
    processor.faults = Faults(error_status=error_status)

    with pytest.raises(ProcessorUnavailableError):
        await gateway.refund_charge(charge.charge_ref, idempotency_key="key")


@pytest.mark.parametrize(
    ("error_status", "expected_level"),
    [(401, "error"), (403, "error"), (400, "error"), (429, "warning")],
)
async def test_only_a_failure_that_no_retry_cures_is_logged_as_an_error(
    gateway, processor, error_status, expected_level
):
    processor.faults = Faults(error_status=error_status)

    with capture_logs() as logs, pytest.raises(ProcessorUnavailableError):
        await gateway.create_checkout(REQUEST)

    assert [log["log_level"] for log in logs] == [expected_level]


async def test_refused_connection_is_an_outage(settings):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        _, port = unlistening_socket.getsockname()
        gateway = create_gateway(settings, f"http://127.0.0.1:{port}")

        with pytest.raises(ProcessorUnavailableError):
            await gateway.create_checkout(REQUEST)


async def test_decline_callback_names_the_payment(gateway, checkout, processor, settings):
    processor.decline_session(checkout.payment_ref)
    [event] = processor.take_events()
    body, headers = sign_event(event, settings.stripe_webhook_secret.get_secret_value())

    callback = gateway.parse_callback(body.encode(), headers)

    assert callback == DeclinedPayment(payment_id=REQUEST.payment_id)
