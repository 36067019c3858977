"""Live delivery of notifications."""

from collections.abc import Mapping
from typing import Any, Protocol
from uuid import UUID


class PushSender(Protocol):
    async def send(self, user_id: UUID, kind: str, payload: Mapping[str, Any]) -> None:
        """Deliver a recorded notification to user_id's devices. Any exception causes a retry."""
