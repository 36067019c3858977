from wellmet.core.errors import DomainError


class RefundNotFailedError(DomainError):
    code = "refund_not_failed"
