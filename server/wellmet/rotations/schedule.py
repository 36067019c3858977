"""One attendee's part of a rotation."""

from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import Booking
from wellmet.core.database import AnyRow
from wellmet.core.settings import Settings
from wellmet.events.models import Event
from wellmet.events.responses import build_event_summary
from wellmet.events.service import get_event
from wellmet.matching.errors import NotCheckedInError
from wellmet.matching.matches import has_member
from wellmet.matching.models import Match
from wellmet.moderation.models import has_blocked, is_hidden_by_block
from wellmet.rotations.attendees import select_attendees
from wellmet.rotations.models import Rotation, RotationAssignment
from wellmet.rotations.schemas import SchedulePartner, ScheduleResponse, ScheduleRound


def _build_round(row: AnyRow) -> ScheduleRound:
    if row.user_id is None:
        return ScheduleRound(number=row.round_number, table_number=None, partner=None)
    partner = SchedulePartner(
        id=row.user_id, first_name=row.first_name, badge_number=row.badge_number
    )
    return ScheduleRound(number=row.round_number, table_number=row.table_number, partner=partner)


async def _list_rounds(session: AsyncSession, event: Event, viewer: AnyRow) -> list[ScheduleRound]:
    """Return viewer's rounds. A pairing with an absent or blocked partner becomes a bye."""
    partners = select_attendees(event.id).subquery()
    is_match = (
        exists()
        .where(has_member(viewer.user_id), has_member(partners.c.user_id))
        .correlate_except(Match)
    )
    is_visible_partner = and_(
        partners.c.booking_id == RotationAssignment.partner_booking_id,
        ~is_hidden_by_block(
            viewer_id=viewer.user_id, other_id=partners.c.user_id, picks_open_at=event.ends_at
        ),
        # To a match, a block at any time must look the same as a deletion.
        ~and_(is_match, has_blocked(partners.c.user_id, viewer.user_id)),
    )
    rows = await session.execute(
        select(RotationAssignment.round_number, RotationAssignment.table_number, partners)
        .outerjoin(partners, is_visible_partner)
        .where(RotationAssignment.booking_id == viewer.booking_id)
        .order_by(RotationAssignment.round_number)
    )
    return [_build_round(row) for row in rows]


async def build_schedule(
    session: AsyncSession, settings: Settings, *, event_id: UUID, user_id: UUID
) -> ScheduleResponse:
    statement = select_attendees(event_id).where(Booking.user_id == user_id)
    viewer = (await session.execute(statement)).one_or_none()
    if viewer is None:
        raise NotCheckedInError(f"the caller is not checked in to event_id={event_id}")
    event = await get_event(session, event_id)
    rotation = await session.get(Rotation, event_id)
    return ScheduleResponse(
        event=build_event_summary(settings, event),
        badge_number=viewer.badge_number,
        current_round_number=rotation.current_round_number if rotation else 0,
        round_ends_at=rotation.round_ends_at if rotation else None,
        rounds=await _list_rounds(session, event, viewer),
    )
