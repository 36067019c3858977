"""Resolving a report: dismissing it, removing a photo or suspending the account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.audit.models import AuditAction
from wellmet.audit.service import record_staff_action
from wellmet.core.context import AppContext
from wellmet.core.errors import ValidationFailedError
from wellmet.core.settings import Settings
from wellmet.moderation.errors import AddressUnknownError
from wellmet.moderation.models import Report, ReportResolution
from wellmet.moderation.reports import mark_report_resolved
from wellmet.moderation.schemas import ReportDecision
from wellmet.notifications.payloads import PhotoRemovedPayload
from wellmet.notifications.service import record_notifications
from wellmet.photos.service import purge_unused_photos
from wellmet.users.administration import remove_profile_photo
from wellmet.users.models import User
from wellmet.users.service import lock_user
from wellmet.workflows.suspend_user import suspend_deleted_user, suspend_user


async def apply_report_decision(
    context: AppContext, decision: ReportDecision, *, report_id: UUID, staff_id: UUID
) -> None:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        report = await mark_report_resolved(
            session, report_id=report_id, resolution=decision.resolution, staff_id=staff_id, now=now
        )
        match decision.resolution:
            case ReportResolution.DISMISSED:
                record_staff_action(
                    session,
                    AuditAction.REPORT_DISMISSED,
                    actor_id=staff_id,
                    user_id=report.reported_id,
                    now=now,
                )
            case ReportResolution.PHOTO_REMOVED:
                await _remove_photo(
                    session, report, photo_id=decision.photo_id, staff_id=staff_id, now=now
                )
            case ReportResolution.SUSPENDED:
                await _suspend_reported_user(
                    session, context.settings, report, staff_id=staff_id, now=now
                )
    if decision.resolution is ReportResolution.PHOTO_REMOVED:
        # Signed URLs of the photo work for as long as its files exist.
        await purge_unused_photos(context)


async def _remove_photo(
    session: AsyncSession, report: Report, *, photo_id: UUID | None, staff_id: UUID, now: datetime
) -> None:
    if photo_id is None:
        raise ValidationFailedError(
            f"resolution={report.resolution} needs a photoId", fields={"photoId": "required"}
        )
    user = await lock_user(session, report.reported_id)
    await remove_profile_photo(session, user, photo_id=photo_id, now=now)
    await record_notifications(
        session, [(user.id, PhotoRemovedPayload(photo_id=photo_id))], now=now
    )
    record_staff_action(
        session, AuditAction.PHOTO_REMOVED, actor_id=staff_id, user_id=user.id, now=now
    )


async def _suspend_reported_user(
    session: AsyncSession, settings: Settings, report: Report, *, staff_id: UUID, now: datetime
) -> None:
    user = await session.get_one(User, report.reported_id)
    if user.deleted_at is None:
        await suspend_user(session, settings, user_id=user.id, staff_id=staff_id, now=now)
    elif email_hash := report.reported_email_hash:
        await suspend_deleted_user(
            session, settings, user, email_hash=email_hash, staff_id=staff_id, now=now
        )
    else:
        raise AddressUnknownError(f"user_id={user.id} was deleted before report_id={report.id}")
