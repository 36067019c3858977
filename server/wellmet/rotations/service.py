"""Planning a rotation and recording its progress."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby, permutations
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.errors import ValidationFailedError
from wellmet.events.models import Event, EventStatus
from wellmet.events.service import get_event, lock_event
from wellmet.rotations.attendees import list_attendees, list_blocked_pairs
from wellmet.rotations.errors import (
    NoPairingsError,
    RotationChangedError,
    RotationUnavailableError,
    TooManyParticipantsError,
)
from wellmet.rotations.models import MAX_PARTICIPANT_COUNT, Rotation, RotationAssignment
from wellmet.rotations.planner import Pair, Pairing, Participant, plan_rounds
from wellmet.rotations.schemas import RotationProgress, RotationSettings
from wellmet.rotations.sockets import publish_schedule_change


@dataclass(frozen=True)
class PlanInput:
    event_id: UUID
    settings: RotationSettings
    participants: list[Participant]
    blocked_pairs: list[Pair]
    started_rounds: list[list[Pairing]]

    def plan_remaining_rounds(self) -> list[list[Pairing]]:
        return plan_rounds(
            self.participants,
            round_count=self.settings.round_count,
            blocked_pairs=self.blocked_pairs,
            started_rounds=self.started_rounds,
        )


def _validate_event(event: Event) -> None:
    if event.pairing_format is None or event.status is not EventStatus.PUBLISHED:
        raise RotationUnavailableError(
            f"no rotation for pairing_format={event.pairing_format} and status={event.status}"
        )


async def _list_started_rounds(session: AsyncSession, event_id: UUID) -> list[list[Pairing]]:
    rows = await session.execute(
        select(*RotationAssignment.__table__.columns)
        .join(Rotation)
        .where(
            Rotation.event_id == event_id,
            RotationAssignment.round_number <= Rotation.current_round_number,
            # One of the two rows of each pairing, and no byes.
            RotationAssignment.booking_id < RotationAssignment.partner_booking_id,
        )
        .order_by(RotationAssignment.round_number)
    )
    return [
        [Pairing(row.table_number, (row.booking_id, row.partner_booking_id)) for row in round_rows]
        for _, round_rows in groupby(rows, key=lambda row: row.round_number)
    ]


async def load_plan_input(
    session: AsyncSession, settings: RotationSettings, *, event_id: UUID
) -> PlanInput:
    event = await get_event(session, event_id)
    _validate_event(event)
    excluded_ids = set(settings.excluded_booking_ids)
    participants = [
        Participant(attendee.booking_id, attendee.side)
        for attendee in await list_attendees(session, event_id)
        if attendee.booking_id not in excluded_ids
    ]
    if len(participants) > MAX_PARTICIPANT_COUNT:
        raise TooManyParticipantsError(
            f"participant_count={len(participants)} exceeds {MAX_PARTICIPANT_COUNT}"
        )
    started_rounds = await _list_started_rounds(session, event_id)
    if settings.round_count < len(started_rounds):
        raise ValidationFailedError(
            f"round_count={settings.round_count} is below the {len(started_rounds)} started rounds",
            fields={"roundCount": "too_small"},
        )
    blocked_pairs = await list_blocked_pairs(session, event_id)
    return PlanInput(event_id, settings, participants, blocked_pairs, started_rounds)


def _build_assignment_rows(
    plan_input: PlanInput, planned_rounds: Sequence[Sequence[Pairing]]
) -> Iterator[dict[str, object]]:
    first_round_number = len(plan_input.started_rounds) + 1
    for round_number, pairings in enumerate(planned_rounds, start=first_round_number):
        seats = {
            booking_id: (pairing.table_number, partner_booking_id)
            for pairing in pairings
            for booking_id, partner_booking_id in permutations(pairing.participant_ids)
        }
        for participant in plan_input.participants:
            table_number, partner_booking_id = seats.get(participant.id, (None, None))
            yield {
                "event_id": plan_input.event_id,
                "booking_id": participant.id,
                "round_number": round_number,
                "table_number": table_number,
                "partner_booking_id": partner_booking_id,
            }


async def save_plan(
    session: AsyncSession, plan_input: PlanInput, planned_rounds: Sequence[Sequence[Pairing]]
) -> None:
    """Replace the rounds that have not started with planned_rounds."""
    event_id = plan_input.event_id
    if not planned_rounds and not plan_input.started_rounds:
        raise NoPairingsError(f"participant_count={len(plan_input.participants)} allows no pair")
    _validate_event(await lock_event(session, event_id))

    rotation = await session.merge(
        Rotation(event_id=event_id, **plan_input.settings.model_dump(by_alias=False))
    )
    await session.flush()
    if rotation.current_round_number != len(plan_input.started_rounds):
        raise RotationChangedError(
            f"round_number={rotation.current_round_number} started during planning"
        )

    await session.execute(
        delete(RotationAssignment).where(
            RotationAssignment.event_id == event_id,
            RotationAssignment.round_number > rotation.current_round_number,
        )
    )
    if planned_rounds:
        # Without render_nulls, each change between a pairing and a bye starts a new statement.
        await session.execute(
            insert(RotationAssignment).execution_options(render_nulls=True),
            list(_build_assignment_rows(plan_input, planned_rounds)),
        )
    await publish_schedule_change(session, event_id)


async def record_progress(
    session: AsyncSession, progress: RotationProgress, *, event_id: UUID, now: datetime
) -> None:
    """Start progress.round_number. A repeated or late report of a started round changes nothing."""
    _validate_event(await lock_event(session, event_id))
    rotation = await session.scalar(
        select(Rotation)
        .join(RotationAssignment)
        .where(
            Rotation.event_id == event_id, RotationAssignment.round_number == progress.round_number
        )
        .limit(1)
    )
    if rotation is None:
        raise RotationChangedError(f"round_number={progress.round_number} is not planned")
    if progress.round_number <= rotation.current_round_number:
        return

    rotation.current_round_number = progress.round_number
    rotation.round_ends_at = min(progress.ends_at, now + timedelta(minutes=rotation.round_minutes))
    await publish_schedule_change(session, event_id)
