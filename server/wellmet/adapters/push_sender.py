from typing import Protocol


class PushSender(Protocol):
    """Delivery of a notification to one user."""
