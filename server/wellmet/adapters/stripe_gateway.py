"""PaymentGateway on Stripe hosted Checkout.

A payment_ref is the id of a Checkout Session, and a charge_ref is the id of its PaymentIntent.
"""

import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

import stripe
import structlog
from stripe.params.checkout import SessionCreateParams

from wellmet.adapters.payment_gateway import (
    Callback,
    Checkout,
    CheckoutRequest,
    FailedRefund,
    InvalidCallbackError,
    MalformedCallbackError,
    OpenCheckout,
    ProcessorUnavailableError,
    RefundedCharge,
)
from wellmet.adapters.stripe_objects import (
    FAILED_REFUND_STATUSES,
    convert_event,
    convert_refund_failure,
    convert_session,
)
from wellmet.core.settings import Settings

logger = structlog.get_logger()

# Two tries and the pause between them fit within the app's 15-second request timeout.
REQUEST_TIMEOUT_SECONDS = 6
MAX_NETWORK_RETRIES = 1
# Stripe's minimum is 30 minutes. This is a backstop: a job expires a session when its hold ends.
SESSION_LIFETIME_SECONDS = 35 * 60
# Any other error, such as a revoked key or a restricted account, lasts until the operator acts.
TRANSIENT_ERRORS = (stripe.APIConnectionError, stripe.APIError, stripe.RateLimitError)


@contextmanager
def _convert_stripe_errors() -> Iterator[None]:
    try:
        yield
    except stripe.StripeError as error:
        details = {"error_type": type(error).__name__, "http_status": error.http_status}
        log_failure = logger.warning if isinstance(error, TRANSIENT_ERRORS) else logger.error
        log_failure("processor_call_failed", error_code=error.code, **details)
        raise ProcessorUnavailableError(f"the call to the processor failed: {details}") from error


def _build_session_params(request: CheckoutRequest) -> SessionCreateParams:
    metadata = {"payment_id": str(request.payment_id), "booking_id": str(request.booking_id)}
    return {
        "mode": "payment",
        "payment_method_types": ["card"],
        "line_items": [
            {
                "quantity": 1,
                "price_data": {
                    "currency": request.currency.lower(),
                    "unit_amount": request.amount_pence,
                    "product_data": {"name": request.product_name},
                },
            }
        ],
        "client_reference_id": str(request.booking_id),
        "metadata": metadata,
        # A decline is reported on the PaymentIntent, which does not inherit the metadata.
        "payment_intent_data": {"metadata": metadata},
        "success_url": request.success_url,
        "cancel_url": request.cancel_url,
        "expires_at": int(time.time()) + SESSION_LIFETIME_SECONDS,
    }


class StripeGateway:
    def __init__(self, settings: Settings, http_client: stripe.HTTPClient | None = None) -> None:
        self._webhook_secret = settings.stripe_webhook_secret.get_secret_value()
        self._client = stripe.StripeClient(
            settings.stripe_secret_key.get_secret_value(),
            base_addresses={"api": settings.stripe_api_url} if settings.stripe_api_url else {},
            http_client=http_client or stripe.HTTPXClient(timeout=REQUEST_TIMEOUT_SECONDS),
            max_network_retries=MAX_NETWORK_RETRIES,
        )
        self._sessions = self._client.v1.checkout.sessions
        self._refunds = self._client.v1.refunds

    async def create_checkout(self, request: CheckoutRequest) -> OpenCheckout:
        with _convert_stripe_errors():
            session = await self._sessions.create_async(
                _build_session_params(request), {"idempotency_key": str(request.payment_id)}
            )
        return OpenCheckout(payment_ref=session.id, checkout_url=session["url"])

    async def fetch_checkout(self, payment_ref: str) -> Checkout:
        with _convert_stripe_errors():
            return convert_session(await self._sessions.retrieve_async(payment_ref))

    async def expire_checkout(self, payment_ref: str) -> Checkout:
        with _convert_stripe_errors():
            try:
                return convert_session(await self._sessions.expire_async(payment_ref))
            except stripe.InvalidRequestError:
                # Only an open session can be expired, so this one is paid or has expired already.
                return await self.fetch_checkout(payment_ref)

    async def find_checkout(self, *, charge_ref: str) -> Checkout | None:
        with _convert_stripe_errors():
            try:
                sessions = await self._sessions.list_async({"payment_intent": charge_ref})
            except stripe.InvalidRequestError:
                # This Stripe account has no such PaymentIntent.
                return None
        return convert_session(sessions.data[0]) if sessions.data else None

    async def refund_charge(
        self, charge_ref: str, *, idempotency_key: str
    ) -> RefundedCharge | FailedRefund:
        with _convert_stripe_errors():
            try:
                refund = await self._refunds.create_async(
                    {"payment_intent": charge_ref}, {"idempotency_key": idempotency_key}
                )
            except (stripe.InvalidRequestError, stripe.CardError) as error:
                if error.code == "charge_already_refunded":
                    return RefundedCharge(charge_ref=charge_ref)
                reason = error.code or "unknown"
                return FailedRefund(charge_ref=charge_ref, refund_ref=None, reason=reason)
        return convert_refund_failure(refund) or RefundedCharge(charge_ref=charge_ref)

    async def fetch_refunded_pence(self, charge_ref: str) -> int:
        with _convert_stripe_errors():
            refunds = await self._refunds.list_async({"payment_intent": charge_ref, "limit": 100})
        return sum(
            refund.amount for refund in refunds.data if refund.status not in FAILED_REFUND_STATUSES
        )

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> Callback | None:
        signature = headers.get("Stripe-Signature", "")
        try:
            event = self._client.construct_event(body, signature, self._webhook_secret)
        # A body that is not UTF-8 raises ValueError, and a signature that is not ASCII TypeError.
        except (stripe.SignatureVerificationError, ValueError, TypeError) as error:
            raise InvalidCallbackError("Stripe-Signature is missing, wrong or too old") from error
        try:
            return convert_event(event)
        except (AttributeError, KeyError, TypeError, ValueError) as error:
            raise MalformedCallbackError("the event has a missing or invalid field") from error
