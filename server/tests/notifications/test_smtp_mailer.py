"""The real mailer against a real SMTP server on a loopback port."""

import asyncio
import email
import email.policy
from datetime import timedelta
from email.message import EmailMessage
from uuid import uuid4

import pytest
from aiosmtpd.smtp import SMTP

from wellmet.adapters.mailer import MailDeliveryError, SmtpMailer
from wellmet.notifications.payloads import TicketConfirmedPayload

LOOPBACK_HOST = "127.0.0.1"


class LocalSmtpServer:
    def __init__(self):
        self.messages = []
        self.port = 0
        self.reply = "250 OK"

    async def start_listening(self):
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), LOOPBACK_HOST, self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._server.close()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return self.reply


@pytest.fixture
async def smtp_server():
    server = LocalSmtpServer()
    await server.start_listening()
    yield server
    server.stop_listening()


def create_mailer(settings, smtp_server, *, security):
    overrides = {
        "smtp_host": LOOPBACK_HOST,
        "smtp_port": smtp_server.port,
        "smtp_security": security,
    }
    return SmtpMailer(settings.model_copy(update=overrides))


@pytest.fixture
def mailer(settings, smtp_server):
    return create_mailer(settings, smtp_server, security="none")


@pytest.fixture
def message():
    message = EmailMessage()
    message["From"] = "hello@wellmet.test"
    message["To"] = "maya@wellmet.test"
    message.set_content("Hello")
    return message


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


async def test_starttls_setting_sends_nothing_to_a_server_without_tls(
    settings, smtp_server, message
):
    mailer = create_mailer(settings, smtp_server, security="starttls")

    with pytest.raises(MailDeliveryError):
        await mailer.send_message(message)

    assert smtp_server.messages == []
