import asyncio
from uuid import UUID

from fastapi import APIRouter, Depends

from wellmet.auth.dependencies import CurrentUser, require_staff
from wellmet.core.context import Context
from wellmet.rotations import service
from wellmet.rotations.overview import build_overview
from wellmet.rotations.schedule import build_schedule
from wellmet.rotations.schemas import (
    RotationProgress,
    RotationResponse,
    RotationSettings,
    ScheduleResponse,
)

router = APIRouter(tags=["rotations"])


@router.get("/events/{event_id}/schedule")
async def get_own_schedule(
    event_id: UUID, current_user: CurrentUser, context: Context
) -> ScheduleResponse:
    """Return the caller's rounds. The list is empty until staff plan a rotation."""
    async with context.database.open_read_session() as session:
        return await build_schedule(
            session, context.settings, event_id=event_id, user_id=current_user.id
        )


@router.get("/staff/events/{event_id}/rotation", dependencies=[Depends(require_staff)])
async def get_rotation(event_id: UUID, context: Context) -> RotationResponse:
    async with context.database.open_read_session() as session:
        return await build_overview(session, context.settings, event_id=event_id)


@router.put("/staff/events/{event_id}/rotation", dependencies=[Depends(require_staff)])
async def plan_rotation(
    event_id: UUID, rotation_settings: RotationSettings, context: Context
) -> RotationResponse:
    """Plan every round that has not started, from the attendees who are checked in now."""
    async with context.database.open_read_session() as session:
        plan_input = await service.load_plan_input(session, rotation_settings, event_id=event_id)
    # Planning holds no connection or lock, so check-ins continue meanwhile.
    planned_rounds = await asyncio.to_thread(plan_input.plan_remaining_rounds)
    async with context.database.begin_transaction() as session:
        await service.save_plan(session, plan_input, planned_rounds)
    return await get_rotation(event_id, context)


@router.put("/staff/events/{event_id}/rotation/progress", dependencies=[Depends(require_staff)])
async def save_rotation_progress(
    event_id: UUID, progress: RotationProgress, context: Context
) -> RotationResponse:
    """Start a round. Earlier rounds count as started too, and a repeat changes nothing."""
    async with context.database.begin_transaction() as session:
        await service.record_progress(
            session, progress, event_id=event_id, now=context.clock.get_time()
        )
    return await get_rotation(event_id, context)
