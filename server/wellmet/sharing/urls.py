from uuid import UUID

from wellmet.core.settings import Settings


def build_event_page_url(settings: Settings, event_id: UUID) -> str:
    return f"{settings.public_url}/share/events/{event_id}"
