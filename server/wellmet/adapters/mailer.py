"""Outgoing e-mail."""

from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from wellmet.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    """The mail server did not accept the message."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Hand message to the mail server, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"smtp_host={settings.smtp_host} refused or failed") from error
