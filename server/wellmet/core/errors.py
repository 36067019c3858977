"""The base of every domain error, and the errors that all features share."""

from collections.abc import Mapping
from datetime import timedelta
from math import ceil
from typing import ClassVar


class DomainError(Exception):
    """A refused operation. The app maps code, and each value in fields, to the user's words."""

    status_code: ClassVar[int] = 409
    code: ClassVar[str]

    def __init__(self, message: str, *, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.fields = fields
        self.headers: dict[str, str] = {}


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    """Also raised for another user's row, so that its existence stays private."""

    status_code = 404
    code = "not_found"


class ValidationFailedError(DomainError):
    status_code = 422
    code = "validation_failed"


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after: timedelta) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(ceil(retry_after.total_seconds()))


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
