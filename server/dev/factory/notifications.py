from datetime import datetime
from uuid import UUID

from dev.factory.bookings import BookingFactory
from wellmet.notifications.models import Notification, NotificationPref
from wellmet.notifications.payloads import NotificationPayload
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
