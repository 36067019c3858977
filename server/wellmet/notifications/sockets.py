from wellmet.core.context import AppContext
from wellmet.realtime.hub import RealtimeHub


def add_notification_handlers(hub: RealtimeHub, context: AppContext) -> None:
    """Register the notification events and broadcast topics on hub."""
