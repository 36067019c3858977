"""Signing the stand-in's events and sending them to POST /payments/confirm."""

import hmac
import json
import time
from collections.abc import Sequence
from contextlib import suppress
from itertools import cycle

import aiohttp

from dev.processor.account import JsonObject
from dev.processor.api import Processor

CALLBACK_TIMEOUT = aiohttp.ClientTimeout(total=20)


def sign_event(
    event: JsonObject, webhook_secret: str, *, timestamp: int | None = None
) -> tuple[str, dict[str, str]]:
    """Return the body and headers of a callback, signed as Stripe signs it."""
    body = json.dumps(event)
    timestamp = timestamp or int(time.time())
    signature = hmac.new(webhook_secret.encode(), f"{timestamp}.{body}".encode(), "sha256")
    headers = {
        "Content-Type": "application/json",
        "Stripe-Signature": f"t={timestamp},v1={signature.hexdigest()}",
    }
    return body, headers


class CallbackSender:
    def __init__(self, processor: Processor, *, webhook_secret: str, urls: Sequence[str]) -> None:
        self._processor = processor
        self._webhook_secret = webhook_secret
        self._urls = cycle(urls)

    async def send_events(self) -> None:
        """Send each undelivered event to the next URL. One that fails stays for the next call."""
        events = self._processor.take_events()
        if self._processor.faults.is_dropping_callbacks:
            return
        for event in events:
            if not await self._send_event(event):
                self._processor.undelivered_events.append(event)

    async def _send_event(self, event: JsonObject) -> bool:
        body, headers = sign_event(event, self._webhook_secret)
        with suppress(aiohttp.ClientError, TimeoutError):
            async with aiohttp.request(
                "POST", next(self._urls), data=body, headers=headers, timeout=CALLBACK_TIMEOUT
            ) as response:
                return response.ok
        return False
