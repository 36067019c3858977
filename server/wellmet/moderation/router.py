from uuid import UUID

from fastapi import APIRouter

from wellmet.auth.dependencies import CurrentUser
from wellmet.core.context import Context
from wellmet.moderation.blocks import block_matched_user
from wellmet.moderation.member_router import router as member_router
from wellmet.moderation.report_queue_router import router as report_queue_router
from wellmet.moderation.reports import submit_report
from wellmet.moderation.schemas import ReportCreation, ReportReceipt

router = APIRouter(tags=["moderation"])
router.include_router(report_queue_router)
router.include_router(member_router)


@router.post("/reports", status_code=201)
async def create_report(
    creation: ReportCreation, current_user: CurrentUser, context: Context
) -> ReportReceipt:
    """Report and block a user from a chat, a closed chat or the picks grid."""
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        report = await submit_report(
            session, context.settings, creation, reporter_id=current_user.id, now=now
        )
    return ReportReceipt.model_validate(report)


@router.post("/matches/{match_id}/block", status_code=204)
async def block_match(match_id: UUID, current_user: CurrentUser, context: Context) -> None:
    """Block the match's other user, at this event and at every later one."""
    async with context.database.begin_transaction() as session:
        await block_matched_user(
            session, match_id=match_id, blocker_id=current_user.id, now=context.clock.get_time()
        )
