from wellmet.core.errors import DomainError, RateLimitedError


class InvalidCodeError(DomainError):
    status_code = 400
    code = "invalid_code"


class CodeExpiredError(DomainError):
    status_code = 400
    code = "code_expired"


class VerificationLockedError(RateLimitedError):
    code = "verification_locked"


class AccountSuspendedError(DomainError):
    status_code = 403
    code = "account_suspended"


class MailUnavailableError(DomainError):
    status_code = 503
    code = "mail_unavailable"
