from wellmet.core.clock import Clock
from wellmet.core.database import Database


class InboxPushSender:
    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
