"""The development gateway: the real StripeGateway, connected to a stand-in in this process."""

import json
from collections.abc import Mapping

import stripe
from fastapi import APIRouter

from dev.processor.api import Processor
from dev.processor.callbacks import CallbackSender
from dev.processor.routes import create_processor_control_router
from wellmet.adapters.stripe_gateway import StripeGateway
from wellmet.core.settings import Settings


class InProcessHttpClient(stripe.HTTPClient):
    name = "in_process"

    def __init__(self, processor: Processor) -> None:
        super().__init__()
        self._processor = processor

    async def request_async(
        self, method: str, url: str, headers: Mapping[str, str], post_data: str | None = None
    ) -> tuple[bytes, int, Mapping[str, str]]:
        response = self._processor.handle_request(method, url, headers, post_data or "")
        return json.dumps(response.body).encode(), response.status_code, {}

    async def sleep_async(self, seconds: float) -> None:
        """Retry at once: there is no network to recover."""


class DevPaymentGateway(StripeGateway):
    def __init__(self, settings: Settings) -> None:
        self.processor = Processor()
        self.callback_sender = CallbackSender(
            self.processor,
            webhook_secret=settings.stripe_webhook_secret.get_secret_value(),
            urls=[f"{settings.public_url}/payments/confirm"],
        )
        super().__init__(settings, InProcessHttpClient(self.processor))


def create_payment_router(gateway: DevPaymentGateway) -> APIRouter:
    return create_processor_control_router(gateway.processor, gateway.callback_sender)
