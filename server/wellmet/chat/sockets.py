from wellmet.core.context import AppContext
from wellmet.realtime.hub import RealtimeHub


def add_chat_handlers(hub: RealtimeHub, context: AppContext) -> None:
    """Register the chat events and broadcast topics on hub."""
