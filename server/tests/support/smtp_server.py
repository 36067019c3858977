"""A real SMTP server on a loopback port, and the real mailer for it."""

import asyncio
import email
import email.policy

from aiosmtpd.smtp import SMTP

from wellmet.adapters.mailer import SmtpMailer

LOOPBACK_HOST = "127.0.0.1"


class LocalSmtpServer:
    def __init__(self, *, implicit_tls_context=None, **smtp_options):
        self.messages = []
        self.port = 0
        self.reply = "250 OK"
        self._implicit_tls_context = implicit_tls_context
        self._smtp_options = smtp_options

    async def __aenter__(self):
        await self.start_listening()
        return self

    async def __aexit__(self, *exception_info):
        self.stop_listening()

    async def start_listening(self):
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", **self._smtp_options),
            LOOPBACK_HOST,
            self.port,
            ssl=self._implicit_tls_context,
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._server.close()

    def create_mailer(self, settings, **overrides):
        address = {"smtp_host": LOOPBACK_HOST, "smtp_port": self.port}
        return SmtpMailer(settings.model_copy(update=address | overrides))

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return self.reply
