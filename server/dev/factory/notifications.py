from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.factory.bookings import BookingFactory
from wellmet.events.models import Event
from wellmet.notifications.models import Notification, NotificationPref
from wellmet.notifications.payloads import EventPayload, NotificationPayload, parse_payload
from wellmet.notifications.service import record_notifications
from wellmet.users.models import User


class NotificationFactory(BookingFactory):
    async def create_notification_pref(self, *, user: User, **toggles: bool) -> NotificationPref:
        return await self.save_row(NotificationPref(user_id=user.id, **toggles))

    async def record_notification(self, *, user: User, payload: NotificationPayload) -> None:
        """Record payload as a feature would, so that the jobs push and e-mail it."""
        async with self.context.database.begin_transaction() as session:
            await record_notifications(session, [(user.id, payload)], now=self.now)

    async def create_delivered_notification(
        self, *, user_id: UUID, payload: NotificationPayload, created_at: datetime, is_read: bool
    ) -> Notification:
        return await self.save_row(
            Notification(
                user_id=user_id,
                kind=payload.kind,
                payload=payload.model_dump(mode="json"),
                deduplication_key=payload.get_deduplication_key(),
                created_at=created_at,
                read_at=created_at if is_read else None,
            )
        )

    def build_sample_payload(
        self, kind: str, event: Event, **overrides: object
    ) -> NotificationPayload:
        """Build a payload of any kind. Its type keeps only the fields that it declares."""
        fields = EventPayload.from_event(event).model_dump(by_alias=False) | {
            **{
                f"{name}_id": uuid4()
                for name in ("booking", "match", "payment", "photo", "report", "sender")
            },
            "amount_pence": event.price_pence,
            "refund_pence": event.price_pence,
            "currency": event.currency,
            "is_duplicate": False,
            "is_early_access": False,
            "has_time_changed": True,
            "has_venue_changed": False,
            "match_count": 2,
            "sender_first_name": "Idris",
            "expires_at": self.now + timedelta(hours=2),
            "pick_deadline": self.now + timedelta(hours=24),
            "chat_expires_at": self.now + timedelta(days=7),
        }
        return parse_payload(kind, fields | overrides)

    async def create_sample_notification(
        self, *, user: User, event: Event, kind: str, age_hours: float = 0, is_read: bool = False
    ) -> Notification:
        return await self.create_delivered_notification(
            user_id=user.id,
            payload=self.build_sample_payload(kind, event),
            created_at=self.now - timedelta(hours=age_hours),
            is_read=is_read,
        )
