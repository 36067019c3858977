"""Keyed hashes and expiring URLs, derived from SECRET_KEY."""

import hmac
from datetime import datetime

from fastapi import Request

from wellmet.core.context import Context
from wellmet.core.errors import ForbiddenError
from wellmet.core.settings import Settings


def compute_keyed_hash(settings: Settings, *, purpose: str, value: str) -> str:
    """Return the HMAC of value. Hashes with different purposes cannot replace each other."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()


def _compute_url_signature(settings: Settings, *, path: str, expires: int) -> str:
    return compute_keyed_hash(settings, purpose="url", value=f"{expires}:{path}")


def create_signed_url(settings: Settings, *, path: str, expires_at: datetime) -> str:
    expires = int(expires_at.timestamp())
    signature = _compute_url_signature(settings, path=path, expires=expires)
    return f"{settings.public_url}{path}?expires={expires}&signature={signature}"


async def verify_signed_url(
    request: Request, context: Context, expires: int = 0, signature: str = ""
) -> None:
    """Route dependency that accepts only an unexpired URL from create_signed_url."""
    path = request.scope["path"]
    expected_signature = _compute_url_signature(context.settings, path=path, expires=expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ForbiddenError("signature does not match the URL")
    if expires <= context.clock.get_time().timestamp():
        raise ForbiddenError(f"the URL expired at expires={expires}")
