"""Public pages and e-mails, rendered from wellmet/templates. HTML templates escape all values."""

from datetime import datetime
from email.headerregistry import HeaderRegistry
from email.message import EmailMessage
from email.policy import EmailPolicy
from email.utils import make_msgid
from functools import lru_cache
from urllib.parse import urlsplit

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from wellmet.core.settings import Settings

PAGE_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; font-src 'self'; "
    "frame-ancestors 'none'"
)


class _CachingHeaderRegistry(HeaderRegistry):
    """Parsing headers is most of the cost of building a message, and most headers repeat."""

    __getitem__ = lru_cache(HeaderRegistry.__getitem__)
    __call__ = lru_cache(HeaderRegistry.__call__)


_EMAIL_POLICY = EmailPolicy(header_factory=_CachingHeaderRegistry())

_environment = Environment(
    loader=PackageLoader("wellmet"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(settings: Settings, template_path: str, /, **variables: object) -> str:
    return _environment.get_template(template_path).render(
        operator_name=settings.operator_name,
        support_email=settings.support_email,
        public_url=settings.public_url,
        **variables,
    )


def render_page(
    settings: Settings, template_name: str, /, *, status_code: int = 200, **variables: object
) -> HTMLResponse:
    """Render templates/pages/{template_name}.html."""
    return HTMLResponse(
        render_template(settings, f"pages/{template_name}.html", **variables),
        status_code,
        headers={"Content-Security-Policy": PAGE_SECURITY_POLICY},
    )


def render_email(
    settings: Settings,
    template_name: str,
    /,
    *,
    recipient: str,
    subject: str,
    now: datetime,
    message_id: str | None = None,
    **variables: object,
) -> EmailMessage:
    """Render templates/email/{template_name}.txt and .html as one multipart message.

    message_id is the local part of the Message-ID header, which is random by default.
    """
    domain = urlsplit(settings.public_url).hostname
    message = EmailMessage(_EMAIL_POLICY)
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Reply-To"] = settings.support_email
    message["Subject"] = " ".join(subject.split())
    message["Date"] = now
    message["Message-ID"] = f"<{message_id}@{domain}>" if message_id else make_msgid(domain=domain)
    path = f"email/{template_name}"
    message.set_content(render_template(settings, f"{path}.txt", subject=subject, **variables))
    message.add_alternative(
        render_template(settings, f"{path}.html", subject=subject, **variables), subtype="html"
    )
    return message
