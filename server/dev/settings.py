"""Settings for development and tests, where no real mail server or card processor is used."""

from pathlib import Path

from pydantic import SecretStr

from wellmet.core.settings import Settings


def create_development_settings(
    *, database_url: str, public_url: str, photo_directory: Path
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        photo_directory=photo_directory,
        secret_key=SecretStr("development-secret-key-not-for-production"),
        smtp_host="127.0.0.1",
        smtp_port=1025,
        smtp_username=None,
        smtp_password=None,
        smtp_security="none",
        mail_from="Wellmet <hello@wellmet.test>",
        stripe_secret_key=SecretStr("sk_test_development"),
        stripe_webhook_secret=SecretStr("whsec_development"),
        operator_name="Wellmet Events Ltd",
        support_email="support@wellmet.test",
    )
