"""The real mailer's encryption and login, against a server with a temporary certificate."""

import ssl
import subprocess
import sys
from pathlib import Path

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.support.smtp_server import LOOPBACK_HOST, LocalSmtpServer
from wellmet.adapters.mailer import MailDeliveryError

# conda-forge's Python depends on the package that has this command.
OPENSSL_PATH = Path(sys.base_prefix) / "bin" / "openssl"
CREDENTIALS = {"smtp_username": "wellmet", "smtp_password": SecretStr("test-password")}


@pytest.fixture
def certificate_path(tmp_path):
    """A file with a self-signed certificate for LOOPBACK_HOST and its key."""
    path = tmp_path / "smtp.pem"
    options = (
        "req -x509 -newkey ed25519 -noenc -days 1 -subj /CN=smtp.wellmet.test "
        f"-addext subjectAltName=IP:{LOOPBACK_HOST}"
    )
    subprocess.run([OPENSSL_PATH, *options.split(), "-keyout", path, "-out", path], check=True)
    return path


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    """The server's context. The mailer trusts its certificate."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"wellmet", b"test-password"), handled=False)


@pytest.fixture
async def smtp_server(tls_context):
    """A server that accepts mail only after STARTTLS and a login."""
    async with LocalSmtpServer(
        tls_context=tls_context,
        require_starttls=True,
        authenticator=check_credentials,
        auth_required=True,
    ) as server:
        yield server


async def test_message_is_sent_after_starttls_and_login(smtp_server, settings, message):
    mailer = smtp_server.create_mailer(settings, smtp_security="starttls", **CREDENTIALS)

    await mailer.send_message(message)

    assert len(smtp_server.messages) == 1


async def test_message_is_sent_over_implicit_tls(tls_context, settings, message):
    async with LocalSmtpServer(implicit_tls_context=tls_context) as server:
        await server.create_mailer(settings, smtp_security="tls").send_message(message)

    assert len(server.messages) == 1


async def test_wrong_password_raises_a_delivery_error(smtp_server, settings, message):
    credentials = CREDENTIALS | {"smtp_password": SecretStr("wrong")}
    mailer = smtp_server.create_mailer(settings, smtp_security="starttls", **credentials)

    with pytest.raises(MailDeliveryError):
        await mailer.send_message(message)


async def test_untrusted_certificate_is_refused(smtp_server, settings, message, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    mailer = smtp_server.create_mailer(settings, smtp_security="starttls", **CREDENTIALS)

    with pytest.raises(MailDeliveryError) as error_info:
        await mailer.send_message(message)

    assert isinstance(error_info.value.__cause__, ssl.SSLCertVerificationError)


async def test_starttls_setting_sends_nothing_to_a_server_without_tls(settings, message):
    async with LocalSmtpServer() as server:
        with pytest.raises(MailDeliveryError):
            await server.create_mailer(settings, smtp_security="starttls").send_message(message)

    assert server.messages == []
