from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from wellmet.auth.dependencies import StaffUser
from wellmet.core.context import Context
from wellmet.core.pagination import DEFAULT_PAGE_SIZE, Page, PageSize
from wellmet.moderation.member_search import search_members
from wellmet.moderation.members import fetch_audit_page, fetch_member_detail, update_member_access
from wellmet.moderation.schemas import (
    AuditEntryResponse,
    MemberDetail,
    MemberSearchQuery,
    MemberSummary,
    MemberUpdate,
)
from wellmet.workflows.suspend_user import reinstate_user, suspend_user

router = APIRouter(prefix="/staff/users")


@router.get("")
async def list_members(
    query: Annotated[MemberSearchQuery, Query()], staff_user: StaffUser, context: Context
) -> Page[MemberSummary]:
    return await search_members(context, query)


@router.get("/{user_id}")
async def get_member(user_id: UUID, staff_user: StaffUser, context: Context) -> MemberDetail:
    return await fetch_member_detail(context, user_id=user_id, staff_id=staff_user.id)


@router.patch("/{user_id}")
async def update_member(
    user_id: UUID, changes: MemberUpdate, staff_user: StaffUser, context: Context
) -> MemberDetail:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        await update_member_access(
            session, changes, user_id=user_id, staff_id=staff_user.id, now=now
        )
    return await get_member(user_id, staff_user, context)


@router.post("/{user_id}/suspend")
async def suspend_member(user_id: UUID, staff_user: StaffUser, context: Context) -> MemberDetail:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        await suspend_user(
            session, context.settings, user_id=user_id, staff_id=staff_user.id, now=now
        )
    return await get_member(user_id, staff_user, context)


@router.post("/{user_id}/reinstate")
async def reinstate_member(user_id: UUID, staff_user: StaffUser, context: Context) -> MemberDetail:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        await reinstate_user(
            session, context.settings, user_id=user_id, staff_id=staff_user.id, now=now
        )
    return await get_member(user_id, staff_user, context)


@router.get("/{user_id}/audit-entries")
async def list_audit_entries(
    user_id: UUID,
    staff_user: StaffUser,
    context: Context,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[AuditEntryResponse]:
    """List the staff actions on one member, newest first."""
    return await fetch_audit_page(
        context, user_id=user_id, staff_id=staff_user.id, cursor=cursor, limit=limit
    )
