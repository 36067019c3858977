"""The route behind the development payment sheet, which calls the server over loopback."""

import httpx
import pytest
from fastapi import FastAPI

from dev.processor.callbacks import CallbackSender
from dev.processor.routes import create_processor_control_router
from tests.support.live_server import serve_on_loopback
from tests.support.payments import fetch_booking, start_purchase


@pytest.fixture
async def control_client(api, processor, settings):
    async with serve_on_loopback(api) as url:
        sender = CallbackSender(
            processor,
            webhook_secret=settings.stripe_webhook_secret.get_secret_value(),
            urls=[f"{url}/payments/confirm"],
        )
        app = FastAPI()
        app.include_router(create_processor_control_router(processor, sender))
        yield httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=url)


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [("success", "paid"), ("decline", "cancelled"), ("timeout", "held")],
)
async def test_outcome_reaches_the_booking_through_a_signed_callback(
    client, control_client, event, outcome, expected_status
):
    purchase = await start_purchase(client, event)

    response = await control_client.post(
        f"/dev/payments/{purchase.payment_ref}/outcome", json={"outcome": outcome}
    )

    assert response.status_code == 200
    assert (await fetch_booking(client, purchase.booking_id))["status"] == expected_status
