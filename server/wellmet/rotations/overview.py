"""The whole rotation, for staff."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.database import AnyRow
from wellmet.core.settings import Settings
from wellmet.events.responses import build_event_summary
from wellmet.events.service import get_event
from wellmet.rotations.attendees import list_attendees, list_blocked_pairs
from wellmet.rotations.models import Rotation, RotationAssignment
from wellmet.rotations.schemas import (
    RotationPairing,
    RotationPlan,
    RotationResponse,
    RotationRound,
    RotationSettings,
)


def _build_round(
    number: int, assignments: Iterable[AnyRow], blocked_pairs: Collection[frozenset[UUID]]
) -> RotationRound:
    """Group assignments by table. A pairing with an absent or blocked partner becomes a bye."""
    booking_ids_by_table: dict[int | None, list[UUID]] = defaultdict(list)
    for assignment in assignments:
        booking_ids_by_table[assignment.table_number].append(assignment.booking_id)

    pairings, bye_booking_ids = [], []
    for table_number, booking_ids in booking_ids_by_table.items():
        if table_number and len(booking_ids) == 2 and frozenset(booking_ids) not in blocked_pairs:
            pairings.append(RotationPairing(table_number=table_number, booking_ids=booking_ids))
        else:
            bye_booking_ids += booking_ids
    return RotationRound(number=number, pairings=pairings, bye_booking_ids=sorted(bye_booking_ids))


async def _build_plan(
    session: AsyncSession, rotation: Rotation, checked_in_ids: set[UUID]
) -> RotationPlan:
    rows = await session.execute(
        select(*RotationAssignment.__table__.columns)
        .where(RotationAssignment.event_id == rotation.event_id)
        .order_by(
            RotationAssignment.round_number,
            RotationAssignment.table_number,
            RotationAssignment.booking_id,
        )
    )
    rows_by_round = {
        number: list(round_rows)
        for number, round_rows in groupby(rows, key=lambda row: row.round_number)
    }
    blocked_pairs = set(map(frozenset, await list_blocked_pairs(session, rotation.event_id)))
    next_round_rows = rows_by_round.get(rotation.current_round_number + 1, [])
    planned_ids = {row.booking_id for row in next_round_rows}
    participant_ids = checked_in_ids - set(rotation.excluded_booking_ids)

    return RotationPlan(
        settings=RotationSettings.model_validate(rotation),
        current_round_number=rotation.current_round_number,
        round_ends_at=rotation.round_ends_at,
        is_outdated=bool(planned_ids) and planned_ids != participant_ids,
        rounds=[
            _build_round(
                number,
                (row for row in round_rows if row.booking_id in checked_in_ids),
                blocked_pairs,
            )
            for number, round_rows in rows_by_round.items()
        ],
    )


async def build_overview(
    session: AsyncSession, settings: Settings, *, event_id: UUID
) -> RotationResponse:
    event = await get_event(session, event_id)
    attendees = await list_attendees(session, event_id)
    checked_in_ids = {attendee.booking_id for attendee in attendees}
    rotation = await session.get(Rotation, event_id)
    return RotationResponse(
        event=build_event_summary(settings, event),
        attendees=attendees,
        plan=await _build_plan(session, rotation, checked_in_ids) if rotation else None,
    )
