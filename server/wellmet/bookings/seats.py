"""Seat allocation, with or without quotas. Callers hold the lock on the event."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.codes import generate_booking_code
from wellmet.bookings.eligibility import get_rotation_side, is_eligible
from wellmet.bookings.models import (
    HOLD_DURATION,
    OFFER_DURATION,
    Booking,
    BookingStatus,
    RotationSide,
    WaitlistEntry,
)
from wellmet.events.models import Event
from wellmet.events.sale_rules import count_seats_left
from wellmet.notifications.payloads import WaitlistOfferPayload
from wellmet.notifications.service import record_notifications
from wellmet.users.models import Gender, User


class SeatApplicant(NamedTuple):
    user_id: UUID
    gender: Gender | None
    chosen_side: RotationSide | None


_INSERT_BOOKINGS = insert(Booking).on_conflict_do_nothing().returning(Booking)

_SELECT_WAITLIST = (
    select(User, WaitlistEntry.rotation_side)
    .join_from(WaitlistEntry, User)
    .where(
        WaitlistEntry.event_id == bindparam("event_id"),
        User.suspended_at.is_(None),
        User.deleted_at.is_(None),
    )
    .order_by(WaitlistEntry.sequence)
)


async def insert_holds(
    session: AsyncSession,
    event: Event,
    applicants: Sequence[SeatApplicant],
    *,
    is_offer: bool,
    now: datetime,
) -> Sequence[Booking]:
    """Hold a seat for each applicant, at the event's current price.

    An applicant is skipped if they have an active booking, or if their random code is taken.
    """
    expires_at = min(now + OFFER_DURATION, event.starts_at) if is_offer else now + HOLD_DURATION
    rows = [
        {
            "event_id": event.id,
            "user_id": applicant.user_id,
            "code": generate_booking_code(),
            "status": BookingStatus.HELD,
            "is_offer": is_offer,
            "hold_expires_at": expires_at,
            "amount_pence": event.price_pence,
            "quota_gender": applicant.gender,
            "rotation_side": get_rotation_side(event, applicant.gender, applicant.chosen_side),
            "created_at": now,
        }
        for applicant in applicants
    ]
    return (await session.scalars(_INSERT_BOOKINGS, rows)).all()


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


async def offer_free_seats(session: AsyncSession, event: Event, *, now: datetime) -> None:
    """Turn the first waitlist entries that can take the event's free seats into offers."""
    await session.flush()
    await session.refresh(event)
    recipients = await _select_offer_recipients(session, event, now=now)
    if not recipients:
        return

    offers = await insert_holds(session, event, recipients, is_offer=True, now=now)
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
