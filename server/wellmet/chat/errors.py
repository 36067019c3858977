from wellmet.core.errors import DomainError


class ChatClosedError(DomainError):
    code = "chat_closed"


class ChatBlockedError(DomainError):
    code = "chat_blocked"
