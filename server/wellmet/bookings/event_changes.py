"""What editing a published event does to its holds, offers and waitlist."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.cancellation import end_bookings
from wellmet.bookings.models import Booking, BookingStatus, CancellationReason, WaitlistEntry
from wellmet.bookings.offers import delete_waitlist_entries, offer_free_seats
from wellmet.bookings.service import lock_holds
from wellmet.events.models import Event
from wellmet.events.sale_rules import is_in_age_band
from wellmet.events.service import lock_event
from wellmet.users.models import User


async def lock_event_and_holds(session: AsyncSession, event_id: UUID) -> Event:
    """Lock the event for an edit or cancellation, during which no ticket may be issued."""
    event = await lock_event(session, event_id)
    await lock_holds(session, Booking.event_id == event_id)
    return event


async def _list_users_outside_age_band(session: AsyncSession, event: Event) -> list[UUID]:
    """Return those who hold or wait for a seat, and whom the event's age band excludes."""
    user_ids = union(
        select(Booking.user_id).where(
            Booking.event_id == event.id, Booking.status == BookingStatus.HELD
        ),
        select(WaitlistEntry.user_id).where(WaitlistEntry.event_id == event.id),
    )
    rows = await session.execute(select(User.id, User.birth_date).where(User.id.in_(user_ids)))
    return [
        user_id
        for user_id, birth_date in rows
        if birth_date is not None and not is_in_age_band(event, birth_date)
    ]


async def apply_event_changes(session: AsyncSession, event: Event, *, now: datetime) -> None:
    """Bring the holds, offers and waitlist of the locked and edited event in line with it."""
    is_held = Booking.status == BookingStatus.HELD
    await session.execute(
        update(Booking)
        .where(
            Booking.event_id == event.id,
            is_held,
            Booking.is_offer,
            Booking.hold_expires_at > event.starts_at,
        )
        .values(hold_expires_at=event.starts_at)
    )
    excluded_user_ids = await _list_users_outside_age_band(session, event)
    await delete_waitlist_entries(session, event_id=event.id, user_ids=excluded_user_ids)
    await end_bookings(
        session,
        event,
        is_held,
        Booking.user_id.in_(excluded_user_ids),
        reason=CancellationReason.EVENT_CHANGED,
        now=now,
    )
    await offer_free_seats(session, event, now=now)
