"""One member's details, access and audit log."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.audit.models import AuditAction, AuditEntry
from wellmet.audit.service import record_staff_action
from wellmet.auth.sign_in import hash_email
from wellmet.core.context import AppContext
from wellmet.core.errors import NotFoundError
from wellmet.core.pagination import Page, decode_cursor, split_page
from wellmet.events.models import Event
from wellmet.moderation.report_queue import SEQUENCE_KEY, list_reports_on_user
from wellmet.moderation.responses import build_member_summary, fetch_member_profile
from wellmet.moderation.schemas import AuditEntryResponse, MemberDetail, MemberUpdate
from wellmet.users.administration import set_early_access, set_role
from wellmet.users.models import Role, User
from wellmet.users.service import lock_user

_ACTIONS_BY_EARLY_ACCESS = {
    True: AuditAction.EARLY_ACCESS_GRANTED,
    False: AuditAction.EARLY_ACCESS_REVOKED,
}
_ACTIONS_BY_ROLE = {
    Role.STAFF: AuditAction.STAFF_ROLE_GRANTED,
    Role.ATTENDEE: AuditAction.STAFF_ROLE_REVOKED,
}


async def fetch_member_detail(
    context: AppContext, *, user_id: UUID, staff_id: UUID
) -> MemberDetail:
    settings, now = context.settings, context.clock.get_time()
    async with context.database.open_read_session() as session:
        user = await session.get(User, user_id)
        if user is None or user.email is None:
            raise NotFoundError(f"no account has user_id={user_id}")
        profile = await fetch_member_profile(session, settings, user, now=now)
        reports = await list_reports_on_user(
            session,
            context,
            user_id=user_id,
            email_hash=hash_email(settings, user.email),
            staff_id=staff_id,
        )
    return MemberDetail(**dict(profile), reports=reports)


async def update_member_access(
    session: AsyncSession, changes: MemberUpdate, *, user_id: UUID, staff_id: UUID, now: datetime
) -> None:
    """Apply and audit each value in changes that differs from the stored one."""
    user = await lock_user(session, user_id)
    actions = []
    if changes.early_access is not None and changes.early_access != user.early_access:
        set_early_access(user, early_access=changes.early_access)
        actions.append(_ACTIONS_BY_EARLY_ACCESS[changes.early_access])
    if changes.role is not None and changes.role is not user.role:
        await set_role(session, user, role=changes.role)
        actions.append(_ACTIONS_BY_ROLE[changes.role])
    for action in actions:
        record_staff_action(session, action, actor_id=staff_id, user_id=user_id, now=now)


async def fetch_audit_page(
    context: AppContext, *, user_id: UUID, staff_id: UUID, cursor: str | None, limit: int
) -> Page[AuditEntryResponse]:
    statement = (
        select(AuditEntry, User, Event.title)
        .join(User, User.id == AuditEntry.actor_id)
        .outerjoin(Event, Event.id == AuditEntry.event_id)
        .where(AuditEntry.user_id == user_id)
        .order_by(AuditEntry.id.desc())
        .limit(limit + 1)
    )
    if user_id == staff_id:
        # A dismissal would reveal a report on the caller.
        statement = statement.where(AuditEntry.action != AuditAction.REPORT_DISMISSED)
    if last_id := decode_cursor(cursor, SEQUENCE_KEY):
        statement = statement.where(AuditEntry.id < last_id)
    async with context.database.open_read_session() as session:
        rows, next_cursor = split_page(
            (await session.execute(statement)).all(),
            limit=limit,
            get_key=lambda row: row.AuditEntry.id,
        )
    now = context.clock.get_time()
    items = [
        AuditEntryResponse(
            id=entry.id,
            action=entry.action,
            actor=build_member_summary(context.settings, actor, now=now),
            event_title=event_title,
            amount_pence=entry.amount_pence,
            created_at=entry.created_at,
        )
        for entry, actor, event_title in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
