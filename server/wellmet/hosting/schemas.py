from uuid import UUID

from wellmet.events.schemas import EventDetails
from wellmet.users.models import Gender


class StaffEvent(EventDetails):
    """Every field that the editor shows."""

    cover_photo_id: UUID | None
    seat_quotas: dict[Gender, int]
