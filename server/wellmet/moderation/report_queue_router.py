from uuid import UUID

from fastapi import APIRouter

from wellmet.auth.dependencies import StaffUser
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.moderation import report_queue
from wellmet.moderation.schemas import (
    EvidenceMessageResponse,
    OpenReportCount,
    ReportDecision,
    ReportDetail,
    ReportStatus,
    ReportSummary,
)
from wellmet.workflows.resolve_report import apply_report_decision

router = APIRouter(prefix="/staff/reports")


@router.get("")
async def list_reports(
    staff_user: StaffUser,
    context: Context,
    status: ReportStatus = ReportStatus.OPEN,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ReportSummary]:
    return await report_queue.fetch_report_page(
        context, staff_id=staff_user.id, status=status, cursor=cursor, limit=limit
    )


@router.get("/open-count")
async def get_open_report_count(staff_user: StaffUser, context: Context) -> OpenReportCount:
    report_count = await report_queue.count_open_reports(context, staff_id=staff_user.id)
    return OpenReportCount(count=report_count)


@router.get("/{report_id}")
async def get_report(report_id: UUID, staff_user: StaffUser, context: Context) -> ReportDetail:
    return await report_queue.fetch_report_detail(
        context, report_id=report_id, staff_id=staff_user.id
    )


@router.get("/{report_id}/messages")
async def list_evidence_messages(
    report_id: UUID,
    staff_user: StaffUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[EvidenceMessageResponse]:
    """List the thread as it was when it was reported, newest first."""
    return await report_queue.fetch_evidence_page(
        context, report_id=report_id, staff_id=staff_user.id, cursor=cursor, limit=limit
    )


@router.post("/{report_id}/resolve")
async def resolve_report(
    report_id: UUID, decision: ReportDecision, staff_user: StaffUser, context: Context
) -> ReportDetail:
    await apply_report_decision(context, decision, report_id=report_id, staff_id=staff_user.id)
    return await get_report(report_id, staff_user, context)
