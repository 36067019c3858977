import pytest

from wellmet.core.settings import Settings, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://wellmet@localhost/wellmet",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://api.example.com/",
    "PHOTO_DIRECTORY": "photos",
    "SMTP_HOST": "localhost",
    "SMTP_PORT": "587",
    "MAIL_FROM": "hello@example.com",
    "STRIPE_SECRET_KEY": "sk_test",
    "STRIPE_WEBHOOK_SECRET": "whsec_test",
    "OPERATOR_NAME": "Example Ltd",
    "SUPPORT_EMAIL": "support@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_public_url_loses_its_trailing_slash():
    assert load_settings(Settings).public_url == "https://api.example.com"


def test_mail_is_encrypted_by_default():
    assert load_settings(Settings).smtp_security == "starttls"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as error:
        load_settings(Settings)

    assert "hunter2" not in str(error.value)
