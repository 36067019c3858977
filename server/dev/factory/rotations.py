from dev.factory.bookings import BookingFactory
from wellmet.events.models import Event
from wellmet.users.models import Gender, User

FIRST_NAMES = {
    Gender.WOMAN: ["Maya", "Sofia", "Niamh", "Zara", "Chloe", "Imogen", "Amara", "Priya"],
    Gender.MAN: ["Tom", "Dev", "Sam", "Leo", "Callum", "Idris", "Marcus", "Owen"],
}


class RotationFactory(BookingFactory):
    async def create_participants(
        self, *, event: Event, women_count: int, men_count: int
    ) -> list[User]:
        """Create checked-in attendees, women first, with badge numbers from 1."""
        users = []
        for gender, user_count in [(Gender.WOMAN, women_count), (Gender.MAN, men_count)]:
            for first_name in FIRST_NAMES[gender][:user_count]:
                user = await self.create_attendee(first_name=first_name, gender=gender)
                users.append(user)
                await self.create_checked_in_booking(
                    event=event, user=user, badge_number=len(users)
                )
        return users
