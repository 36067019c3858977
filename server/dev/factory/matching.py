from datetime import datetime, timedelta

from sqlalchemy import func, select

from dev.factory.bookings import BookingFactory
from wellmet.chat.models import Message, ReadPosition
from wellmet.events.models import Event, EventStatus
from wellmet.matching.models import CHAT_LIFETIME, Match, Pick, PickSubmission
from wellmet.users.models import Gender, User


class MatchingFactory(BookingFactory):
    async def create_ended_event(self, **columns: object) -> Event:
        """Create an event that ended an hour ago, so its picks are open."""
        return await self.create_event(**({"starts_at": self.now - timedelta(hours=4)} | columns))

    async def create_checked_in_attendee(
        self,
        *,
        event: Event,
        first_name: str = "Tom",
        gender: Gender = Gender.MAN,
        **columns: object,
    ) -> User:
        user = await self.create_attendee(first_name=first_name, gender=gender, **columns)
        await self.create_checked_in_booking(event=event, user=user)
        return user

    async def create_pick_submission(
        self, *, event: Event, user: User, **columns: object
    ) -> PickSubmission:
        defaults = {"event_id": event.id, "user_id": user.id, "submitted_at": self.now}
        async with self.context.database.begin_transaction() as session:
            return await session.merge(PickSubmission(**(defaults | columns)))

    async def create_pick(self, *, event: Event, from_user: User, to_user: User) -> Pick:
        await self.create_pick_submission(event=event, user=from_user)
        return await self.save_row(
            Pick(
                event_id=event.id,
                from_user_id=from_user.id,
                to_user_id=to_user.id,
                created_at=self.now,
            )
        )

    async def create_match(
        self,
        *,
        user: User,
        other_user: User | None = None,
        event: Event | None = None,
        created_at: datetime | None = None,
        **columns: object,
    ) -> Match:
        """Create a match: by default with a new attendee named Tom, at a new completed event."""
        created_at = created_at or self.now
        other_user = other_user or await self.create_attendee(first_name="Tom", gender=Gender.MAN)
        event = event or await self.create_event(
            starts_at=created_at - timedelta(days=1),
            status=EventStatus.COMPLETED,
            matching_closed_at=created_at,
        )
        defaults = {
            "event_id": event.id,
            "user_a_id": min(user.id, other_user.id),
            "user_b_id": max(user.id, other_user.id),
            "created_at": created_at,
            "chat_expires_at": created_at + CHAT_LIFETIME,
        }
        return await self.save_row(Match(**(defaults | columns)))

    async def create_message(
        self, *, match: Match, sender: User, text: str = "Hello again", **columns: object
    ) -> Message:
        [(message_count,)] = await self.context.database.fetch_rows(
            select(func.count()).where(Message.match_id == match.id)
        )
        defaults = {
            "match_id": match.id,
            "sender_id": sender.id,
            "sequence": message_count + 1,
            "text": text,
            "created_at": self.now,
        }
        return await self.save_row(Message(**(defaults | columns)))

    async def create_read_position(
        self, *, match: Match, user: User, last_read_sequence: int
    ) -> ReadPosition:
        return await self.save_row(
            ReadPosition(match_id=match.id, user_id=user.id, last_read_sequence=last_read_sequence)
        )
