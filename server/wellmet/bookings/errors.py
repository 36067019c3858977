from wellmet.core.errors import DomainError


class EventCancelledError(DomainError):
    code = "event_cancelled"


class EventStartedError(DomainError):
    code = "event_started"


class AlreadyBookedError(DomainError):
    code = "already_booked"


class ProfileIncompleteError(DomainError):
    code = "profile_incomplete"


class OutsideAgeBandError(DomainError):
    code = "outside_age_band"


class SaleNotOpenError(DomainError):
    code = "sale_not_open"


class EarlyAccessRequiredError(DomainError):
    code = "early_access_required"


class SoldOutError(DomainError):
    code = "sold_out"


class SeatsAvailableError(DomainError):
    code = "seats_available"


class HoldExpiredError(DomainError):
    code = "hold_expired"


class AlreadyPaidError(DomainError):
    code = "already_paid"


class PaymentNotRequiredError(DomainError):
    code = "payment_not_required"


class CancellationClosedError(DomainError):
    code = "cancellation_closed"


class NotRefundableError(DomainError):
    code = "not_refundable"
