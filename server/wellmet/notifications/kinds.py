"""The kinds of notification, and the toggle and e-mail rule of each."""

from enum import StrEnum


class NotificationKind(StrEnum):
    REMINDER_24H = "reminder_24h"
    REMINDER_2H = "reminder_2h"
    PICKS_OPEN = "picks_open"
    ROUND_RESULT = "round_result"
    NEW_MESSAGE = "new_message"
    FEEDBACK_REQUEST = "feedback_request"
    NEW_EVENT = "new_event"
    TICKET_CONFIRMED = "ticket_confirmed"
    TICKET_REFUNDED = "ticket_refunded"
    CHARGE_REFUNDED = "charge_refunded"
    WAITLIST_OFFER = "waitlist_offer"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    PHOTO_REMOVED = "photo_removed"
    NEW_REPORT = "new_report"


class Toggle(StrEnum):
    """A column of NotificationPref."""

    REMINDERS = "reminders"
    MATCHES = "matches"
    FEEDBACK = "feedback"
    RELEASES = "releases"


# A kind without a toggle is always sent.
TOGGLE_BY_KIND = {
    NotificationKind.REMINDER_24H: Toggle.REMINDERS,
    NotificationKind.REMINDER_2H: Toggle.REMINDERS,
    NotificationKind.PICKS_OPEN: Toggle.MATCHES,
    NotificationKind.ROUND_RESULT: Toggle.MATCHES,
    NotificationKind.NEW_MESSAGE: Toggle.MATCHES,
    NotificationKind.FEEDBACK_REQUEST: Toggle.FEEDBACK,
    NotificationKind.NEW_EVENT: Toggle.RELEASES,
}

# E-mailed as soon as they are recorded. A job e-mails NEW_MESSAGE if it stays unread.
EMAILED_KINDS = (
    NotificationKind.PICKS_OPEN,
    NotificationKind.ROUND_RESULT,
    NotificationKind.TICKET_CONFIRMED,
    NotificationKind.TICKET_REFUNDED,
    NotificationKind.CHARGE_REFUNDED,
    NotificationKind.WAITLIST_OFFER,
    NotificationKind.EVENT_CHANGED,
    NotificationKind.EVENT_CANCELLED,
    NotificationKind.PHOTO_REMOVED,
    NotificationKind.NEW_REPORT,
)
