from uuid import UUID

from fastapi import APIRouter, Depends

from wellmet.auth.dependencies import require_staff
from wellmet.check_ins.roster import build_roster
from wellmet.check_ins.schemas import Roster, RosterEntry, Scan
from wellmet.check_ins.service import record_check_in, undo_check_in
from wellmet.core.context import Context

router = APIRouter(
    prefix="/staff/events/{event_id}", tags=["check_ins"], dependencies=[Depends(require_staff)]
)


@router.post("/roster")
async def prepare_roster(event_id: UUID, context: Context) -> Roster:
    """Reserve any missing badge numbers and return the whole roster."""
    return await build_roster(context, event_id)


@router.post("/check-ins")
async def create_check_in(event_id: UUID, scan: Scan, context: Context) -> RosterEntry:
    return await record_check_in(context, event_id=event_id, scan=scan)


@router.delete("/check-ins/{booking_id}")
async def delete_check_in(event_id: UUID, booking_id: UUID, context: Context) -> RosterEntry:
    return await undo_check_in(context, event_id=event_id, booking_id=booking_id)
