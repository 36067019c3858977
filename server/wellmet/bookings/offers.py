"""Offering free seats to the waitlist. Callers hold the lock on the event."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.allocation import SeatApplicant, allocate_seats
from wellmet.bookings.eligibility import is_eligible
from wellmet.bookings.models import WaitlistEntry
from wellmet.events.models import Event
from wellmet.events.sale_rules import count_seats_left
from wellmet.notifications.payloads import WaitlistOfferPayload
from wellmet.notifications.service import record_notifications
from wellmet.users.models import IS_ACTIVE_USER, Gender, User

_SELECT_WAITLIST = (
    select(User, WaitlistEntry.rotation_side)
    .join_from(WaitlistEntry, User)
    .where(WaitlistEntry.event_id == bindparam("event_id"), IS_ACTIVE_USER)
    .order_by(WaitlistEntry.sequence)
)


async def _select_offer_recipients(
    session: AsyncSession, event: Event, *, now: datetime
) -> list[SeatApplicant]:
    """Return the first eligible waiting users who fit the free seats and the quotas together."""
    free_seat_count = count_seats_left(event, None)
    seats_left_by_gender = {gender: count_seats_left(event, gender) for gender in Gender}
    recipients: list[SeatApplicant] = []
    for user, chosen_side in await session.execute(_SELECT_WAITLIST, {"event_id": event.id}):
        if len(recipients) == free_seat_count:
            break
        if user.gender and seats_left_by_gender[user.gender] and is_eligible(event, user, now=now):
            seats_left_by_gender[user.gender] -= 1
            recipients.append(SeatApplicant(user.id, user.gender, chosen_side))
    return recipients


async def delete_waitlist_entries(
    session: AsyncSession, *, event_id: UUID, user_ids: Sequence[UUID]
) -> None:
    await session.execute(
        delete(WaitlistEntry).where(
            WaitlistEntry.event_id == event_id, WaitlistEntry.user_id.in_(user_ids)
        )
    )


async def delete_waitlist(session: AsyncSession, *, event_id: UUID) -> Sequence[UUID]:
    """Delete all of the event's entries, and return the ids of their users."""
    user_ids = await session.scalars(
        delete(WaitlistEntry)
        .where(WaitlistEntry.event_id == event_id)
        .returning(WaitlistEntry.user_id)
    )
    return user_ids.all()


async def offer_free_seats(session: AsyncSession, event: Event, *, now: datetime) -> None:
    """Turn the first waitlist entries that can take the event's free seats into offers."""
    await session.flush()
    await session.refresh(event)
    if recipients := await _select_offer_recipients(session, event, now=now):
        await _create_offers(session, event, recipients, now=now)
    await _mark_skipped_entries(session, event_id=event.id)


async def _mark_skipped_entries(session: AsyncSession, *, event_id: UUID) -> None:
    await session.execute(
        update(WaitlistEntry)
        .where(
            Event.id == event_id,
            WaitlistEntry.event_id == Event.id,
            Event.active_booking_count < Event.capacity,
            ~WaitlistEntry.was_skipped,
        )
        .values(was_skipped=True),
        execution_options={"synchronize_session": False},
    )


async def _create_offers(
    session: AsyncSession, event: Event, recipients: Sequence[SeatApplicant], *, now: datetime
) -> None:
    connection = await session.connection()
    offers = await allocate_seats(connection, event, recipients, is_offer=True, now=now)
    await session.refresh(event)
    await delete_waitlist_entries(
        session, event_id=event.id, user_ids=[offer.user_id for offer in offers]
    )
    notifications = [
        (
            offer.user_id,
            WaitlistOfferPayload.from_event(
                event, booking_id=offer.id, expires_at=offer.hold_expires_at
            ),
        )
        for offer in offers
    ]
    await record_notifications(session, notifications, now=now)
