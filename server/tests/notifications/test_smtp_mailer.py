"""The real mailer against a real SMTP server on a loopback port."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.smtp_server import LocalSmtpServer
from wellmet.adapters.mailer import MailDeliveryError
from wellmet.notifications.payloads import TicketConfirmedPayload


@pytest.fixture
async def smtp_server():
    async with LocalSmtpServer() as server:
        yield server


@pytest.fixture
def mailer(settings, smtp_server):
    return smtp_server.create_mailer(settings, smtp_security="none")


async def test_ticket_email_arrives_with_all_its_parts(run_jobs, smtp_server, factory, user):
    event = await factory.create_event(title="Café <b>Tom & Jerry</b> 💃")
    payload = TicketConfirmedPayload.from_event(event, booking_id=uuid4())
    await factory.record_notification(user=user, payload=payload)

    await run_jobs()

    [received] = smtp_server.messages
    content_types = [part.get_content_type() for part in received.walk() if not part.is_multipart()]
    assert (received["To"], received["Subject"]) == (user.email, f"Your ticket for {event.title}")
    assert content_types == ["text/plain", "text/html", "text/calendar"]


async def test_mail_queued_while_smtp_is_down_goes_out_when_it_returns(
    run_jobs, smtp_server, factory, user, result_payload
):
    smtp_server.stop_listening()
    await factory.record_notification(user=user, payload=result_payload)
    await run_jobs()

    await smtp_server.start_listening()
    await run_jobs(at=factory.now + timedelta(seconds=5))

    assert [received["To"] for received in smtp_server.messages] == [user.email]


async def test_push_is_sent_while_smtp_is_down(
    run_jobs, smtp_server, push_sender, factory, user, result_payload
):
    smtp_server.stop_listening()
    await factory.record_notification(user=user, payload=result_payload)

    await run_jobs()

    assert push_sender.list_kinds(user) == ["round_result"]


async def test_refused_message_raises_a_delivery_error(mailer, smtp_server, message):
    smtp_server.reply = "451 Try again later"

    with pytest.raises(MailDeliveryError):
        await mailer.send_message(message)
