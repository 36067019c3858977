"""What the server needs from a card processor, in terms that name no vendor."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from wellmet.core.errors import DomainError


class ProcessorUnavailableError(DomainError):
    """A call failed in a way that a retry may cure. It may have taken effect all the same."""

    status_code = 503
    code = "payment_unavailable"


class InvalidCallbackError(DomainError):
    status_code = 400
    code = "invalid_signature"


@dataclass(frozen=True, kw_only=True)
class CheckoutRequest:
    payment_id: UUID
    booking_id: UUID
    product_name: str
    amount_pence: int
    currency: str
    success_url: str
    cancel_url: str


@dataclass(frozen=True, kw_only=True)
class OpenCheckout:
    payment_ref: str
    checkout_url: str


@dataclass(frozen=True, kw_only=True)
class PaidCheckout:
    payment_ref: str
    charge_ref: str
    amount_pence: int
    currency: str


@dataclass(frozen=True, kw_only=True)
class ExpiredCheckout:
    payment_ref: str


@dataclass(frozen=True, kw_only=True)
class DeclinedPayment:
    payment_id: UUID


@dataclass(frozen=True, kw_only=True)
class RefundedCharge:
    """The processor has accepted refunds for the charge's whole amount."""

    charge_ref: str


@dataclass(frozen=True, kw_only=True)
class FailedRefund:
    charge_ref: str
    # None if the processor refused to create the refund.
    refund_ref: str | None
    reason: str


@dataclass(frozen=True, kw_only=True)
class DisputedCharge:
    charge_ref: str


type Checkout = OpenCheckout | PaidCheckout | ExpiredCheckout
type ChargeUpdate = RefundedCharge | FailedRefund | DisputedCharge
type Callback = Checkout | DeclinedPayment | ChargeUpdate


class PaymentGateway(Protocol):
    """The card processor. Each async method can raise ProcessorUnavailableError."""

    async def create_checkout(self, request: CheckoutRequest) -> OpenCheckout: ...

    async def fetch_checkout(self, payment_ref: str) -> Checkout: ...

    async def expire_checkout(self, payment_ref: str) -> Checkout:
        """Make the checkout unpayable if it is open, and return its resulting state."""

    async def find_checkout(self, *, charge_ref: str) -> Checkout | None:
        """Return the checkout that made the charge, if a checkout did."""

    async def refund_charge(
        self, charge_ref: str, *, idempotency_key: str
    ) -> RefundedCharge | FailedRefund:
        """Refund whatever remains of the charge. The total can never exceed its amount."""

    async def fetch_refunded_pence(self, charge_ref: str) -> int:
        """Return the sum of the charge's refunds that have not failed."""

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> Callback | None:
        """Verify a callback's signature and return its content, or None if it is irrelevant."""
