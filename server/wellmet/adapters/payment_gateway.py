"""What the server needs from a card processor, in terms that name no vendor."""

from collections.abc import Mapping
from typing import Annotated, Protocol
from uuid import UUID

from pydantic import Field
from pydantic.dataclasses import dataclass

from wellmet.core.errors import DomainError
from wellmet.core.schemas import Text

# An id or code from the processor, bounded so that PostgreSQL can store and index it.
ProcessorText = Annotated[Text, Field(max_length=255)]


class ProcessorUnavailableError(DomainError):
    """A call failed in a way that a retry may cure. It may have taken effect all the same."""

    status_code = 503
    code = "payment_unavailable"


class InvalidCallbackError(DomainError):
    status_code = 400
    code = "invalid_signature"


class MalformedCallbackError(DomainError):
    status_code = 400
    code = "bad_request"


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
    payment_ref: ProcessorText
    checkout_url: str


@dataclass(frozen=True, kw_only=True)
class PaidCheckout:
    payment_ref: ProcessorText
    charge_ref: ProcessorText
    amount_pence: Annotated[int, Field(ge=0, lt=2**31)]
    currency: ProcessorText


@dataclass(frozen=True, kw_only=True)
class ExpiredCheckout:
    payment_ref: ProcessorText


@dataclass(frozen=True, kw_only=True)
class DeclinedPayment:
    payment_id: UUID


@dataclass(frozen=True, kw_only=True)
class RefundedCharge:
    """The processor has accepted refunds for the charge's whole amount."""

    charge_ref: ProcessorText


@dataclass(frozen=True, kw_only=True)
class FailedRefund:
    charge_ref: ProcessorText
    # None if the processor refused to create the refund.
    refund_ref: ProcessorText | None
    reason: ProcessorText


@dataclass(frozen=True, kw_only=True)
class DisputedCharge:
    charge_ref: ProcessorText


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
