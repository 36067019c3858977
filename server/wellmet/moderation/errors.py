from uuid import UUID

from wellmet.core.errors import DomainError, NotFoundError


class ReportNotFoundError(NotFoundError):
    def __init__(self, report_id: UUID) -> None:
        super().__init__(f"no report that the caller may see has report_id={report_id}")


class ReportResolvedError(DomainError):
    code = "report_resolved"


class SelfSuspensionError(DomainError):
    code = "self_suspension"


class AddressUnknownError(DomainError):
    code = "address_unknown"
