from wellmet.core.errors import DomainError


class UnknownCodeError(DomainError):
    status_code = 404
    code = "unknown_code"


class WrongEventError(DomainError):
    code = "wrong_event"


class TicketNotPaidError(DomainError):
    code = "ticket_not_paid"


class TicketRefundedError(DomainError):
    code = "ticket_refunded"


class AttendeeSuspendedError(DomainError):
    code = "attendee_suspended"


class WrongDayError(DomainError):
    code = "wrong_day"


class AlreadyCheckedInError(DomainError):
    code = "already_checked_in"


class CheckInClosedError(DomainError):
    code = "check_in_closed"
