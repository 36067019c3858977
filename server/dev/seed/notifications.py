"""The inbox entries that the seed's history would have caused."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.factory import Factory
from wellmet.bookings.models import Booking, BookingStatus
from wellmet.events.models import Event
from wellmet.matching.models import Match
from wellmet.notifications.payloads import (
    NewEventPayload,
    NewMessagePayload,
    NotificationPayload,
    RoundResultPayload,
    TicketConfirmedPayload,
)
from wellmet.users.models import User

MAX_UNREAD_AGE = timedelta(hours=12)


async def create_notifications(
    factory: Factory, *, events: dict[str, Event], people: dict[str, User]
) -> None:
    async def create_entry(user_id: UUID, payload: NotificationPayload, age: timedelta) -> None:
        await factory.create_delivered_notification(
            user_id=user_id,
            payload=payload,
            created_at=factory.now - age,
            is_read=age > MAX_UNREAD_AGE,
        )

    async with factory.context.database.open_read_session() as session:
        bookings = (await session.execute(select(Booking, Event).join_from(Booking, Event))).all()
        matches = (await session.scalars(select(Match))).all()

    for booking, event in bookings:
        if booking.status is BookingStatus.PAID:
            payload = TicketConfirmedPayload.from_event(event, booking_id=booking.id)
            # Tickets for sooner events were bought longer ago.
            days_until_event = max(0, (event.starts_at - factory.now).days)
            await create_entry(
                booking.user_id, payload, timedelta(days=10 / (1 + days_until_event))
            )
        elif booking.status is BookingStatus.CHECKED_IN and event.matching_closed_at:
            match_count = sum(
                match.event_id == event.id and booking.user_id in _get_user_ids(match)
                for match in matches
            )
            payload = RoundResultPayload.from_event(event, match_count=match_count)
            await create_entry(booking.user_id, payload, factory.now - event.matching_closed_at)

    release = NewEventPayload.from_event(events["early_access"], is_early_access=True)
    await create_entry(people["Priya"].id, release, timedelta(hours=3))

    sender, recipient = people["Tom"], people["Maya"]
    [match] = [match for match in matches if _get_user_ids(match) == {sender.id, recipient.id}]
    message = NewMessagePayload(
        match_id=match.id,
        sender_id=sender.id,
        sender_first_name=sender.first_name,
        chat_expires_at=match.chat_expires_at,
    )
    await create_entry(recipient.id, message, timedelta(minutes=10))


def _get_user_ids(match: Match) -> set[UUID]:
    return {match.user_a_id, match.user_b_id}
