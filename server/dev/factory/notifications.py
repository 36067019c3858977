from datetime import datetime

from dev.factory.bookings import BookingFactory
from wellmet.notifications.models import NotificationPref
from wellmet.notifications.payloads import NotificationPayload
from wellmet.notifications.service import record_notifications
from wellmet.users.models import User


class NotificationFactory(BookingFactory):
    async def create_notification_pref(self, *, user: User, **toggles: bool) -> NotificationPref:
        return await self.save_row(NotificationPref(user_id=user.id, **toggles))

    async def record_notification(
        self, *, user: User, payload: NotificationPayload, created_at: datetime | None = None
    ) -> None:
        async with self.context.database.begin_transaction() as session:
            await record_notifications(session, [(user.id, payload)], now=created_at or self.now)
