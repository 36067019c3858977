from datetime import UTC, datetime

import pytest
from icalendar import Calendar

MARKUP_TITLE = "<b>Tom & Jerry</b>"


@pytest.fixture
def send_notification(run_jobs, factory, mailer, user):
    """Record a notification of any kind about an event, and return the e-mails that it causes."""

    async def record_and_send(kind, event, **overrides):
        payload = factory.build_sample_payload(kind, event, **overrides)
        await factory.record_notification(user=user, payload=payload)
        await run_jobs()
        return mailer.messages

    return record_and_send


def get_body(message, subtype):
    return message.get_body((subtype,)).get_content()


@pytest.mark.parametrize(
    ("kind", "overrides", "expected_text"),
    [
        ("ticket_confirmed", {}, "Show its QR code at the door"),
        ("ticket_refunded", {"amount_pence": 1550}, "£15.50 is on its way back"),
        ("ticket_refunded", {"amount_pence": 0}, "Ticket cancelled"),
        ("charge_refunded", {}, "after your seat had been released"),
        ("charge_refunded", {"is_duplicate": True}, "Your ticket is safe"),
        ("waitlist_offer", {}, "Accept by 2:00 pm on Monday 1 February"),
        ("event_changed", {"has_venue_changed": True}, "has a new time and venue"),
        ("event_cancelled", {"refund_pence": 2200}, "£22 is on its way back"),
        ("picks_open", {}, "Picks close at 12:00 pm on Tuesday 2 February"),
        ("round_result", {}, "You have 2 new matches"),
        ("round_result", {"match_count": 0}, "No matches this time"),
        ("photo_removed", {}, "We removed one of your photos"),
        ("new_report", {}, "A member has made a report"),
    ],
)
async def test_kind_is_emailed_as_text_and_html(
    send_notification, event, kind, overrides, expected_text
):
    [message] = await send_notification(kind, event, **overrides)

    assert expected_text in get_body(message, "plain")
    assert expected_text in get_body(message, "html")


@pytest.mark.parametrize("kind", ["reminder_24h", "reminder_2h", "feedback_request", "new_event"])
async def test_kind_is_not_emailed(send_notification, event, kind):
    assert await send_notification(kind, event) == []


async def test_cancellation_promises_no_refund_to_a_user_without_a_ticket(send_notification, event):
    [message] = await send_notification("event_cancelled", event, booking_id=None, refund_pence=0)

    assert "back to" not in get_body(message, "plain")


async def test_times_are_in_the_zone_of_the_event(send_notification, factory):
    event = await factory.create_event(starts_at=datetime(2027, 7, 1, 18, 30, tzinfo=UTC))

    [message] = await send_notification("ticket_confirmed", event)

    assert "Thursday 1 July, 7:30 pm – 10:30 pm" in get_body(message, "plain")


async def test_event_of_several_days_has_its_end_date(send_notification, factory):
    event = await factory.create_event(
        starts_at=datetime(2027, 7, 2, 17, tzinfo=UTC), ends_at=datetime(2027, 7, 4, 15, tzinfo=UTC)
    )

    [message] = await send_notification("ticket_confirmed", event)

    assert "Friday 2 July, 6:00 pm – 4:00 pm on Sunday 4 July" in get_body(message, "plain")


@pytest.mark.parametrize("kind", ["ticket_confirmed", "event_cancelled"])
async def test_markup_in_a_title_stays_text_in_the_body(send_notification, factory, kind):
    event = await factory.create_event(title=MARKUP_TITLE)

    [message] = await send_notification(kind, event)

    assert MARKUP_TITLE in get_body(message, "plain")
    assert "&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;" in get_body(message, "html")
    assert "<b>" not in get_body(message, "html")


async def test_markup_in_a_title_stays_text_in_the_subject(send_notification, factory):
    event = await factory.create_event(title=MARKUP_TITLE)

    [message] = await send_notification("ticket_confirmed", event)

    assert message["Subject"] == f"Your ticket for {MARKUP_TITLE}"


async def test_markup_in_a_title_stays_text_in_the_attached_calendar_file(
    send_notification, factory
):
    event = await factory.create_event(title=MARKUP_TITLE)

    [message] = await send_notification("ticket_confirmed", event)

    [attachment] = message.iter_attachments()
    [entry] = Calendar.from_ical(attachment.get_content()).events
    assert entry["summary"] == MARKUP_TITLE


async def test_line_break_in_a_title_adds_no_header(send_notification, factory):
    event = await factory.create_event(title="Party\r\nBcc: other@wellmet.test")

    [message] = await send_notification("ticket_confirmed", event)

    assert message["Subject"] == "Your ticket for Party Bcc: other@wellmet.test"
