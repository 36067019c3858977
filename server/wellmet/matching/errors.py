from uuid import UUID

from wellmet.core.errors import DomainError, NotFoundError


class NotCheckedInError(DomainError):
    status_code = 403
    code = "not_checked_in"


class PicksNotOpenError(DomainError):
    code = "picks_not_open"


class PicksClosedError(DomainError):
    code = "picks_closed"


class InvalidPickError(DomainError):
    status_code = 422
    code = "invalid_pick"


class MatchNotFoundError(NotFoundError):
    def __init__(self, match_id: UUID) -> None:
        super().__init__(f"the caller has no match with match_id={match_id}")
