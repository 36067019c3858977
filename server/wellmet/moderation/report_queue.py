"""What staff read of reports."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wellmet.core.context import AppContext
from wellmet.core.pagination import (
    MAX_PAGE_SIZE,
    TIME_AND_ID_KEY,
    Page,
    decode_cursor,
    split_page,
)
from wellmet.events.models import Event
from wellmet.events.responses import build_event_summary
from wellmet.moderation.errors import ReportNotFoundError
from wellmet.moderation.models import EvidenceMessage, Report, is_visible_to
from wellmet.moderation.responses import (
    build_member_summary,
    build_report_summary,
    fetch_member_profile,
)
from wellmet.moderation.schemas import (
    EvidenceMessageResponse,
    ReportDetail,
    ReportStatus,
    ReportSummary,
)
from wellmet.users.models import User

PositiveBigInteger = Annotated[int, Field(ge=1, lt=2**63)]
SEQUENCE_KEY: TypeAdapter[int] = TypeAdapter(PositiveBigInteger)

_REPORTER, _REPORTED = aliased(User), aliased(User)
_SELECT_REPORTS = (
    select(Report, _REPORTER, _REPORTED)
    .join(_REPORTER, _REPORTER.id == Report.reporter_id)
    .join(_REPORTED, _REPORTED.id == Report.reported_id)
)
_IS_OPEN = Report.resolved_at.is_(None)


async def count_open_reports(context: AppContext, *, staff_id: UUID) -> int:
    async with context.database.open_read_session() as session:
        counts = await session.scalars(
            select(func.count()).where(_IS_OPEN, is_visible_to(staff_id))
        )
    return counts.one()


async def fetch_report_page(
    context: AppContext, *, staff_id: UUID, status: ReportStatus, cursor: str | None, limit: int
) -> Page[ReportSummary]:
    """List open reports from the oldest, or resolved reports from the latest resolution."""
    last_key = decode_cursor(cursor, TIME_AND_ID_KEY)
    statement = _SELECT_REPORTS.where(is_visible_to(staff_id)).limit(limit + 1)
    if status is ReportStatus.OPEN:
        statement = statement.where(_IS_OPEN).order_by(Report.created_at, Report.id)
        if last_key:
            statement = statement.where(tuple_(Report.created_at, Report.id) > last_key)
    else:
        statement = statement.where(~_IS_OPEN).order_by(Report.resolved_at.desc(), Report.id.desc())
        if last_key:
            statement = statement.where(tuple_(Report.resolved_at, Report.id) < last_key)

    async with context.database.open_read_session() as session:
        rows, next_cursor = split_page(
            (await session.execute(statement)).all(),
            limit=limit,
            get_key=lambda row: (row.Report.resolved_at or row.Report.created_at, row.Report.id),
        )
    now = context.clock.get_time()
    items = [build_report_summary(context.settings, *row, now=now) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_reports_on_user(
    session: AsyncSession,
    context: AppContext,
    *,
    user_id: UUID,
    email_hash: str | None,
    staff_id: UUID,
) -> list[ReportSummary]:
    """List the latest reports on user_id, and on any other account that had the same address."""
    is_on_user = Report.reported_id == user_id
    if email_hash:
        is_on_user = or_(is_on_user, Report.reported_email_hash == email_hash)
    rows = await session.execute(
        _SELECT_REPORTS.where(is_on_user, is_visible_to(staff_id))
        .order_by(Report.created_at.desc(), Report.id)
        .limit(MAX_PAGE_SIZE)
    )
    now = context.clock.get_time()
    return [build_report_summary(context.settings, *row, now=now) for row in rows]


async def fetch_report_detail(
    context: AppContext, *, report_id: UUID, staff_id: UUID
) -> ReportDetail:
    settings, now = context.settings, context.clock.get_time()
    async with context.database.open_read_session() as session:
        result = await session.execute(
            _SELECT_REPORTS.where(Report.id == report_id, is_visible_to(staff_id))
        )
        row = result.first()
        if row is None:
            raise ReportNotFoundError(report_id)
        report, reporter, reported = row
        event = await session.get_one(Event, report.event_id)
        resolver = await session.get(User, report.resolved_by_id) if report.resolved_by_id else None
        profile = await fetch_member_profile(session, settings, reported, now=now)
        reports = await list_reports_on_user(
            session,
            context,
            user_id=reported.id,
            email_hash=report.reported_email_hash,
            staff_id=staff_id,
        )
    summary = build_report_summary(settings, report, reporter, reported, now=now)
    return ReportDetail(
        **(dict(summary) | {"reported": profile}),
        note=report.note,
        event=build_event_summary(settings, event),
        has_thread=report.match_id is not None,
        resolved_by=build_member_summary(settings, resolver, now=now) if resolver else None,
        other_reports=[other_report for other_report in reports if other_report.id != report_id],
    )


async def fetch_evidence_page(
    context: AppContext, *, report_id: UUID, staff_id: UUID, cursor: str | None, limit: int
) -> Page[EvidenceMessageResponse]:
    statement = (
        select(EvidenceMessage)
        .where(EvidenceMessage.report_id == report_id)
        .order_by(EvidenceMessage.sequence.desc())
        .limit(limit + 1)
    )
    if last_sequence := decode_cursor(cursor, SEQUENCE_KEY):
        statement = statement.where(EvidenceMessage.sequence < last_sequence)

    async with context.database.open_read_session() as session:
        if not await session.scalar(
            select(Report.id).where(Report.id == report_id, is_visible_to(staff_id))
        ):
            raise ReportNotFoundError(report_id)
        messages, next_cursor = split_page(
            (await session.scalars(statement)).all(),
            limit=limit,
            get_key=lambda message: message.sequence,
        )
    items = [EvidenceMessageResponse.model_validate(message) for message in messages]
    return Page(items=items, next_cursor=next_cursor)
