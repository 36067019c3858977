from datetime import timedelta

from dev.factory.events import EventFactory
from dev.factory.users import UserFactory
from wellmet.bookings.codes import generate_booking_code
from wellmet.bookings.models import Booking, BookingStatus, WaitlistEntry
from wellmet.events.models import Event
from wellmet.users.models import User


class BookingFactory(UserFactory, EventFactory):
    async def create_held_booking(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        user = user or await self.create_attendee()
        defaults = {
            "event_id": event.id,
            "user_id": user.id,
            "code": generate_booking_code(),
            "status": BookingStatus.HELD,
            "hold_expires_at": self.now + timedelta(minutes=10),
            "amount_pence": event.price_pence,
            "quota_gender": user.gender,
            "created_at": self.now,
        }
        return await self.save_row(Booking(**(defaults | columns)))

    async def create_paid_booking(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        defaults = {"status": BookingStatus.PAID, "paid_at": self.now}
        return await self.create_held_booking(event=event, user=user, **(defaults | columns))

    async def create_checked_in_booking(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Booking:
        user = user or await self.create_attendee()
        defaults = {
            "status": BookingStatus.CHECKED_IN,
            "checked_in_at": min(self.now, event.starts_at),
            "gender": user.gender,
            "interested_in": user.interested_in,
        }
        return await self.create_paid_booking(event=event, user=user, **(defaults | columns))

    async def create_waitlist_entry(
        self, *, event: Event, user: User | None = None
    ) -> WaitlistEntry:
        user = user or await self.create_attendee()
        return await self.save_row(
            WaitlistEntry(event_id=event.id, user_id=user.id, created_at=self.now)
        )
