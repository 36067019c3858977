from wellmet.core.errors import DomainError


class RotationUnavailableError(DomainError):
    code = "rotation_unavailable"


class RotationChangedError(DomainError):
    code = "rotation_changed"


class NoPairingsError(DomainError):
    code = "no_pairings"


class TooManyParticipantsError(DomainError):
    status_code = 422
    code = "too_many_participants"
