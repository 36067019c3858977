"""The wording of each e-mail. None names another attendee or quotes a message."""

from dataclasses import dataclass

from wellmet.core.formatting import format_amount, format_date, format_time_and_date
from wellmet.notifications.payloads import (
    ChargeRefundedPayload,
    EventCancelledPayload,
    EventChangedPayload,
    NewReportPayload,
    NotificationPayload,
    PhotoRemovedPayload,
    PicksOpenPayload,
    RoundResultPayload,
    TicketConfirmedPayload,
    TicketRefundedPayload,
    WaitlistOfferPayload,
)

REFUND_TIMING = "It goes back to the card you paid with, usually within 5 to 10 working days."


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    subject: str
    heading: str
    introduction: str
    highlight: str | None = None
    closing: str | None = None
    # With a label, the e-mail shows the event's details above a link to it.
    link_label: str | None = None
    has_calendar_file: bool = False


UNREAD_MESSAGE_CONTENT = EmailContent(
    subject="You have a new message on Wellmet",
    heading="Someone's waiting to hear from you",
    introduction="One of your matches has sent you a message.",
    highlight="Open Matches in the Wellmet app to reply",
    closing="Chats close 7 days after you match, so don't leave it too long.",
)
_PHOTO_REMOVED_CONTENT = EmailContent(
    subject="About your Wellmet profile",
    heading="We removed one of your photos",
    introduction="It didn't meet our guidelines. You can add another in your profile.",
    closing="Think we got it wrong? Reply to this e-mail and we'll take another look.",
)
_NEW_REPORT_CONTENT = EmailContent(
    subject="A new report needs reviewing",
    heading="A member has made a report",
    introduction="The two people are already blocked from each other.",
    highlight="Open Reports in the app's Host tab to review it",
)


def build_email_content(payload: NotificationPayload) -> EmailContent:
    match payload:
        case TicketConfirmedPayload():
            return _describe_ticket(payload)
        case TicketRefundedPayload():
            return _describe_ticket_refund(payload)
        case ChargeRefundedPayload():
            return _describe_charge_refund(payload)
        case WaitlistOfferPayload():
            return _describe_offer(payload)
        case EventChangedPayload():
            return _describe_event_change(payload)
        case EventCancelledPayload():
            return _describe_event_cancellation(payload)
        case PicksOpenPayload():
            return _describe_open_picks(payload)
        case RoundResultPayload():
            return _describe_round_result(payload)
        case PhotoRemovedPayload():
            return _PHOTO_REMOVED_CONTENT
        case NewReportPayload():
            return _NEW_REPORT_CONTENT
    raise ValueError(f"kind={payload.kind} has no e-mail")


def _format_refund(pence: int, currency: str) -> str | None:
    return f"{format_amount(pence, currency)} is on its way back to you" if pence else None


def _describe_ticket(payload: TicketConfirmedPayload) -> EmailContent:
    return EmailContent(
        subject=f"Your ticket for {payload.event_title}",
        heading="You're going!",
        introduction="Your ticket is in the Wellmet app. Show its QR code at the door.",
        closing="Open the attached file to add it to your calendar.",
        link_label="Open in Wellmet",
        has_calendar_file=True,
    )


def _describe_ticket_refund(payload: TicketRefundedPayload) -> EmailContent:
    topic = "Your refund" if payload.amount_pence else "Ticket cancelled"
    return EmailContent(
        subject=f"{topic} for {payload.event_title}",
        heading=topic,
        introduction=f"Your ticket for {payload.event_title} has been cancelled.",
        highlight=_format_refund(payload.amount_pence, payload.currency),
        closing=REFUND_TIMING if payload.amount_pence else "We hope to see you another time.",
    )


def _describe_charge_refund(payload: ChargeRefundedPayload) -> EmailContent:
    return EmailContent(
        subject=f"We're refunding your payment for {payload.event_title}",
        heading="We're refunding your payment",
        introduction=(
            f"You paid twice for {payload.event_title}, so we're returning the second payment. "
            "Your ticket is safe."
            if payload.is_duplicate
            else f"Your payment for {payload.event_title} reached us after your seat had been "
            "released, so we couldn't give you a ticket. We're sorry."
        ),
        highlight=_format_refund(payload.amount_pence, payload.currency),
        closing=REFUND_TIMING,
    )


def _describe_offer(payload: WaitlistOfferPayload) -> EmailContent:
    deadline = format_time_and_date(payload.expires_at, payload.time_zone)
    return EmailContent(
        subject=f"A seat has come free at {payload.event_title}",
        heading="A seat has come free",
        introduction=(
            "You were next on the waitlist. The event still shows as sold out, "
            "but we're holding this seat just for you."
        ),
        highlight=f"Accept by {deadline}",
        closing="Can't make it? Turn it down in the app and it goes to the next person.",
        link_label="See your offer",
    )


def _describe_event_change(payload: EventChangedPayload) -> EmailContent:
    changes = {"time": payload.has_time_changed, "venue": payload.has_venue_changed}
    changed = " and ".join(name for name, has_changed in changes.items() if has_changed)
    return EmailContent(
        subject=f"New {changed} for {payload.event_title}",
        heading=f"Your event has a new {changed}",
        introduction="Your ticket is still valid. Here are the latest details.",
        closing="Open the attached file to update your calendar.",
        link_label="Open in Wellmet",
        has_calendar_file=True,
    )


def _describe_event_cancellation(payload: EventCancelledPayload) -> EmailContent:
    event_date = format_date(payload.starts_at, payload.time_zone)
    return EmailContent(
        subject=f"{payload.event_title} has been cancelled",
        heading="This event isn't going ahead",
        introduction=f"We're sorry. We've had to cancel {payload.event_title} on {event_date}.",
        highlight=_format_refund(payload.refund_pence, payload.currency),
        closing=REFUND_TIMING if payload.refund_pence else "There are more events in the app.",
    )


def _describe_open_picks(payload: PicksOpenPayload) -> EmailContent:
    deadline = format_time_and_date(payload.pick_deadline, payload.time_zone)
    return EmailContent(
        subject=f"Picks are open for {payload.event_title}",
        heading="Who would you see again?",
        introduction=(
            f"Thanks for coming to {payload.event_title}. "
            "Open Matches in the Wellmet app to make your picks."
        ),
        highlight=f"Picks close at {deadline}",
        closing="Someone only finds out that you picked them if they pick you too.",
    )


def _describe_round_result(payload: RoundResultPayload) -> EmailContent:
    # The subject is the same for every result, since it shows on a lock screen.
    subject = f"Your results from {payload.event_title}"
    if payload.match_count == 0:
        return EmailContent(
            subject=subject,
            heading="No matches this time",
            introduction=f"Thanks for coming to {payload.event_title}. We're glad you did.",
            closing="Every room is different, and there are more events in the app.",
        )
    matches = "a new match" if payload.match_count == 1 else f"{payload.match_count} new matches"
    return EmailContent(
        subject=subject,
        heading="Well met! It's mutual.",
        introduction=f"You have {matches} from {payload.event_title}.",
        highlight="Open Matches in the Wellmet app to see who",
        closing="You have 7 days to chat and make a plan.",
    )
