"""The checked-in attendees that a rotation is planned from. It never reads interested_in."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wellmet.bookings.models import Booking, BookingStatus
from wellmet.moderation.models import Block
from wellmet.rotations.planner import Pair
from wellmet.rotations.schemas import RotationAttendee
from wellmet.users.models import IS_ACTIVE_USER, User


def select_attendees(event_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(
            Booking.id.label("booking_id"),
            Booking.user_id,
            Booking.badge_number,
            Booking.rotation_side.label("side"),
            User.first_name,
        )
        .join(User, User.id == Booking.user_id)
        .where(
            Booking.event_id == event_id,
            Booking.status == BookingStatus.CHECKED_IN,
            IS_ACTIVE_USER,
        )
    )


async def list_attendees(session: AsyncSession, event_id: UUID) -> list[RotationAttendee]:
    statement = select_attendees(event_id).order_by(Booking.badge_number, Booking.id)
    return [RotationAttendee.model_validate(row) for row in await session.execute(statement)]


async def list_blocked_pairs(session: AsyncSession, event_id: UUID) -> list[Pair]:
    """Return the event's pairs of booking ids in which one user has blocked the other."""
    blocker_booking, blocked_booking = aliased(Booking), aliased(Booking)
    rows = await session.execute(
        select(blocker_booking.id, blocked_booking.id)
        .join(Block, Block.blocker_id == blocker_booking.user_id)
        .join(blocked_booking, blocked_booking.user_id == Block.blocked_id)
        .where(blocker_booking.event_id == event_id, blocked_booking.event_id == event_id)
    )
    return [(blocker_id, blocked_id) for blocker_id, blocked_id in rows]
