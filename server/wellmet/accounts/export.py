"""A user's copy of their data.

It holds what the user did, and nothing that another user did to them: no received pick, block or
report. Each statement names its columns, so a new column is not exported by accident.
"""

from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Uuid, bindparam, exists, select

from wellmet.accounts.schemas import DataExport, ExportLink
from wellmet.audit.models import AuditAction, AuditEntry
from wellmet.auth.models import UserSession
from wellmet.bookings.models import Booking, WaitlistEntry
from wellmet.chat.models import Message
from wellmet.core.context import AppContext
from wellmet.core.signing import create_signed_url
from wellmet.events.models import Event
from wellmet.feedback.models import Feedback
from wellmet.matching.matches import has_member
from wellmet.matching.models import Match, MatchState, Pick, PickSubmission
from wellmet.moderation.models import Block, Report
from wellmet.notifications.models import Notification, NotificationPref
from wellmet.payments.models import Payment, Refund
from wellmet.users.models import User
from wellmet.users.service import build_user_response

EXPORT_LINK_LIFETIME = timedelta(minutes=5)

_USER_ID = bindparam("user_id", type_=Uuid)
_EVENT_COLUMNS = (Event.title.label("event_title"), Event.starts_at.label("event_starts_at"))
# A match's deletion erases the picks of them. Leaving these out makes a block look the same.
_IS_PICK_OF_BLOCKED_MATCH = exists().where(
    has_member(_USER_ID), has_member(Pick.to_user_id), Match.state == MatchState.BLOCKED
)

_STATEMENTS: dict[str, Select[*tuple[Any, ...]]] = {
    "consent_and_device": select(
        User.matching_consent_at, User.push_token.label("installation_id")
    ).where(User.id == _USER_ID),
    "sessions": (
        select(UserSession.created_at, UserSession.expires_at)
        .where(UserSession.user_id == _USER_ID)
        .order_by(UserSession.created_at)
    ),
    "bookings": (
        select(*_EVENT_COLUMNS, Booking.code, Booking.status, Booking.amount_pence)
        .add_columns(Booking.created_at, Booking.cancelled_at, Booking.checked_in_at)
        .add_columns(Booking.badge_number, Booking.quota_gender, Booking.rotation_side)
        .add_columns(Booking.gender, Booking.interested_in)
        .join_from(Booking, Event)
        .where(Booking.user_id == _USER_ID)
        .order_by(Booking.created_at, Booking.id)
    ),
    "payments": (
        select(Booking.code.label("booking_code"), Payment.amount_pence, Payment.currency)
        .add_columns(Payment.status, Payment.outcome, Payment.created_at, Refund.refunded_at)
        .join_from(Booking, Payment)
        .outerjoin(Refund)
        .where(Booking.user_id == _USER_ID)
        .order_by(Payment.created_at, Payment.id)
    ),
    "waitlist_entries": (
        select(*_EVENT_COLUMNS, WaitlistEntry.rotation_side, WaitlistEntry.created_at)
        .join_from(WaitlistEntry, Event)
        .where(WaitlistEntry.user_id == _USER_ID)
        .order_by(WaitlistEntry.sequence)
    ),
    "pick_submissions": (
        select(*_EVENT_COLUMNS, PickSubmission.submitted_at, PickSubmission.is_opted_out)
        .join_from(PickSubmission, Event)
        .where(PickSubmission.user_id == _USER_ID)
        .order_by(Event.starts_at, Event.id)
    ),
    "picks": (
        select(*_EVENT_COLUMNS, User.first_name, Pick.created_at)
        .join_from(Pick, Event)
        .join(User, User.id == Pick.to_user_id)
        .where(Pick.from_user_id == _USER_ID, ~_IS_PICK_OF_BLOCKED_MATCH)
        .order_by(Event.starts_at, User.first_name, Pick.created_at)
    ),
    "matches": (
        select(Match.id, *_EVENT_COLUMNS, Match.created_at, Match.chat_expires_at)
        .join_from(Match, Event)
        .where(has_member(_USER_ID), Match.state != MatchState.BLOCKED)
        .order_by(Match.created_at, Match.id)
    ),
    "sent_messages": (
        select(Message.match_id, Message.text, Message.created_at)
        .where(Message.sender_id == _USER_ID)
        .order_by(Message.match_id, Message.sequence)
    ),
    "blocks": (
        select(Block.blocked_id, Block.created_at)
        .where(Block.blocker_id == _USER_ID)
        .order_by(Block.created_at, Block.blocked_id)
    ),
    "sent_reports": (
        select(*_EVENT_COLUMNS, Report.reported_id, Report.reason, Report.note, Report.created_at)
        .join_from(Report, Event)
        .where(Report.reporter_id == _USER_ID)
        .order_by(Report.created_at, Report.id)
    ),
    "feedback": (
        select(*_EVENT_COLUMNS, Feedback.rating, Feedback.comment, Feedback.created_at)
        .join_from(Feedback, Event)
        .where(Feedback.user_id == _USER_ID)
        .order_by(Event.starts_at, Event.id)
    ),
    "notification_prefs": (
        select(NotificationPref.reminders, NotificationPref.matches)
        .add_columns(NotificationPref.feedback, NotificationPref.releases)
        .where(NotificationPref.user_id == _USER_ID)
    ),
    "notifications": (
        select(Notification.kind, Notification.payload)
        .add_columns(Notification.created_at, Notification.read_at)
        .where(Notification.user_id == _USER_ID)
        .order_by(Notification.created_at, Notification.deduplication_key)
    ),
    "staff_actions": (
        select(AuditEntry.action, AuditEntry.amount_pence, AuditEntry.created_at)
        # A dismissal would reveal that someone reported the user.
        .where(AuditEntry.user_id == _USER_ID, AuditEntry.action != AuditAction.REPORT_DISMISSED)
        .order_by(AuditEntry.id)
    ),
}


def build_export_link(context: AppContext, *, session_id: UUID) -> ExportLink:
    """Return a URL for the system browser. It names the session, so signing out also ends it."""
    expires_at = context.clock.get_time() + EXPORT_LINK_LIFETIME
    url = create_signed_url(context.settings, path=f"/exports/{session_id}", expires_at=expires_at)
    return ExportLink(url=url, expires_at=expires_at)


async def fetch_data_export(context: AppContext, *, user_id: UUID) -> DataExport:
    records = {}
    async with context.database.open_read_session() as session:
        user = await session.get_one(User, user_id)
        for subject, statement in _STATEMENTS.items():
            result = await session.execute(statement, {"user_id": user_id})
            records[to_camel(subject)] = [
                {to_camel(name): value for name, value in row.items()} for row in result.mappings()
            ]
    now = context.clock.get_time()
    account = build_user_response(context.settings, user, now=now)
    return DataExport(exported_at=now, account=account, records=records)
