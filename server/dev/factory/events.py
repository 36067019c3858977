from datetime import datetime, timedelta

from dev.factory.base import BaseFactory
from wellmet.events.models import Event, EventStatus, EventType


class EventFactory(BaseFactory):
    async def create_event(
        self,
        *,
        starts_at: datetime | None = None,
        status: EventStatus = EventStatus.PUBLISHED,
        **columns: object,
    ) -> Event:
        """Create a three-hour event: by default on public sale, and a week away."""
        starts_at = starts_at or self.now + timedelta(days=7)
        created_at = min(self.now, starts_at) - timedelta(days=14)
        defaults = {
            "title": "Twelve Dates, One Night",
            "type": EventType.SPEED_DATING,
            "description": "Twelve five-minute dates by candlelight, with a drink on arrival.",
            "rules": "Bring photo ID. Be kind. No means no.",
            "venue_name": "The Glasshouse",
            "venue_address": "8 Park Row",
            "city": "Leeds",
            "starts_at": starts_at,
            "ends_at": starts_at + timedelta(hours=3),
            "age_min": 25,
            "age_max": 35,
            "capacity": 24,
            "price_pence": 2200,
            "early_access_from": created_at,
            "public_sale_from": created_at + timedelta(days=2),
            "status": status,
            "created_at": created_at,
            "published_at": None if status == EventStatus.DRAFT else created_at,
        }
        return await self.save_row(Event(**(defaults | columns)))
