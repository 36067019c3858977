from typing import Protocol


class PaymentGateway(Protocol):
    """The card processor."""
