"""The arrangements that the examples of several features share."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from dev.factory import Factory
from wellmet.core.context import AppContext
from wellmet.events.models import Event
from wellmet.matching.models import Match
from wellmet.users.models import Gender, User


class ExampleFactory(Factory):
    """A factory whose collections each have row_count rows. row_count is at least 1."""

    def __init__(self, context: AppContext, *, row_count: int) -> None:
        super().__init__(context)
        self.row_count = row_count

    async def create_rows[T](
        self, create_row: Callable[..., Awaitable[T]], **arguments: object
    ) -> list[T]:
        return [await create_row(**arguments) for _ in range(self.row_count)]

    async def create_attendee_token(self) -> str:
        return await self.create_token(user=await self.create_attendee())

    async def create_staff_token(self) -> str:
        return await self.create_token(user=await self.create_staff())

    async def create_booked_event(self, **columns: object) -> Event:
        """Create an event with tickets, holds and one free seat."""
        event = await self.create_event(capacity=2 * self.row_count + 1, **columns)
        await self.create_rows(self.create_paid_booking, event=event)
        await self.create_rows(self.create_held_booking, event=event)
        return event

    async def create_waitlist(self, event: Event) -> None:
        await self.create_rows(self.create_waitlist_entry, event=event)

    async def create_sold_out_event(self) -> Event:
        event = await self.create_booked_event()
        await self.create_paid_booking(event=event)
        await self.create_waitlist(event)
        return event

    async def create_open_round(self, *, user: User) -> tuple[Event, list[User]]:
        """Return an ended event that user attended, and the attendees with a mutual pick."""
        event = await self.create_ended_event(capacity=self.row_count + 1)
        await self.create_checked_in_booking(event=event, user=user)
        other_users = await self.create_rows(self.create_checked_in_attendee, event=event)
        for other_user in other_users:
            await self.create_pick(event=event, from_user=user, to_user=other_user)
            await self.create_pick(event=event, from_user=other_user, to_user=user)
        return event, other_users

    async def create_chat(self, *, user: User) -> Match:
        """Create a match with messages that user has not read."""
        other_user = await self.create_attendee(first_name="Tom", gender=Gender.MAN)
        match = await self.create_match(user=user, other_user=other_user)
        await self.create_rows(self.create_message, match=match, sender=other_user)
        return match

    async def create_user_with_history(self) -> User:
        """Create an attendee with rows in every feature."""
        user = await self.create_attendee()
        await self.create_rows(self._create_future_bookings, user=user)
        await self.create_rows(self._create_attendance, user=user)
        return user

    async def _create_future_bookings(self, *, user: User) -> None:
        # The second ticket is past its cancellation cutoff.
        for lead_time in (timedelta(days=7), timedelta(hours=30)):
            event = await self.create_event(starts_at=self.now + lead_time)
            await self.create_paid_booking(event=event, user=user)
        await self.create_held_booking(event=await self.create_event(), user=user)
        sold_out_event = await self.create_event(capacity=1)
        await self.create_paid_bookings(event=sold_out_event, count=1)
        await self.create_waitlist_entry(event=sold_out_event, user=user)

    async def _create_attendance(self, *, user: User) -> None:
        event = await self.create_ended_event()
        await self.create_checked_in_booking(event=event, user=user)
        other_user = await self.create_checked_in_attendee(event=event)
        await self.create_pick(event=event, from_user=user, to_user=other_user)
        await self.create_feedback(event=event, user=user, comment="Great hosts")
        await self.create_sample_notification(user=user, event=event, kind="ticket_confirmed")
        await self.create_report(reporter=other_user, reported=user, event=event)
        match = await self.create_match(user=user, other_user=other_user)
        await self.create_message(match=match, sender=user)
