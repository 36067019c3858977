from dev.factory.bookings import BookingFactory
from wellmet.events.models import Event
from wellmet.feedback.models import Feedback
from wellmet.users.models import User


class FeedbackFactory(BookingFactory):
    async def create_feedback(
        self, *, event: Event, user: User | None = None, **columns: object
    ) -> Feedback:
        """Create feedback from user, or from a new checked-in attendee."""
        user_id = user.id if user else (await self.create_checked_in_booking(event=event)).user_id
        defaults = {"event_id": event.id, "user_id": user_id, "rating": 5, "created_at": self.now}
        return await self.save_row(Feedback(**(defaults | columns)))
