"""Conversion of stored users and reports to staff responses."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus
from wellmet.core.settings import Settings
from wellmet.events.models import Event
from wellmet.moderation.models import Report
from wellmet.moderation.schemas import MemberPhoto, MemberProfile, MemberSummary, ReportSummary
from wellmet.photos.urls import build_profile_photo_url, build_thumbnail_url
from wellmet.users.age import calculate_age
from wellmet.users.models import User


def build_member_summary(settings: Settings, user: User, *, now: datetime) -> MemberSummary:
    return MemberSummary(
        id=user.id,
        email=user.email,
        first_name=user.first_name,
        thumbnail_url=build_thumbnail_url(settings, user.photo_ids, now=now),
        role=user.role,
        early_access=user.early_access,
        suspended_at=user.suspended_at,
        is_deleted=user.deleted_at is not None,
    )


async def fetch_member_profile(
    session: AsyncSession, settings: Settings, user: User, *, now: datetime
) -> MemberProfile:
    counts = await session.execute(
        select(
            func.count().filter(Booking.status == BookingStatus.CHECKED_IN),
            func.count().filter(Booking.status.in_(TICKET_STATUSES), Event.starts_at > now),
        )
        .join_from(Booking, Event)
        .where(Booking.user_id == user.id)
    )
    attended_event_count, upcoming_ticket_count = counts.one()
    return MemberProfile(
        **dict(build_member_summary(settings, user, now=now)),
        age=calculate_age(user.birth_date, at=now) if user.birth_date else None,
        city=user.city,
        bio=user.bio,
        photos=[
            MemberPhoto(id=photo_id, url=build_profile_photo_url(settings, photo_id, now=now))
            for photo_id in user.photo_ids
        ],
        created_at=user.created_at,
        attended_event_count=attended_event_count,
        upcoming_ticket_count=upcoming_ticket_count,
    )


def build_report_summary(
    settings: Settings, report: Report, reporter: User, reported: User, *, now: datetime
) -> ReportSummary:
    return ReportSummary(
        id=report.id,
        reason=report.reason,
        reporter=build_member_summary(settings, reporter, now=now),
        reported=build_member_summary(settings, reported, now=now),
        created_at=report.created_at,
        resolution=report.resolution,
        resolved_at=report.resolved_at,
    )
