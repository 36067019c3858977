"""The mail stand-in: prints each message and keeps the latest for the preview."""

from collections import deque
from email.message import EmailMessage

from fastapi import APIRouter

from wellmet.core.schemas import ApiModel

MAX_KEPT_MESSAGES = 200


class PrintedEmail(ApiModel):
    recipient: str
    subject: str
    text: str


class TerminalMailer:
    def __init__(self) -> None:
        self.emails: deque[PrintedEmail] = deque(maxlen=MAX_KEPT_MESSAGES)

    async def send_message(self, message: EmailMessage) -> None:
        email = PrintedEmail(
            recipient=message["To"],
            subject=message["Subject"],
            text=message.get_body(("plain",)).get_content(),
        )
        self.emails.appendleft(email)
        print(f"\n--- Mail to {email.recipient}: {email.subject} ---\n{email.text}", flush=True)


def create_mail_router(mailer: TerminalMailer) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/mail")
    async def list_emails(recipient: str = "") -> list[PrintedEmail]:
        """List the latest messages, newest first."""
        return [email for email in mailer.emails if recipient in ("", email.recipient)]

    return router
