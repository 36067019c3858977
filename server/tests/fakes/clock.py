from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 2, 1, 12, tzinfo=UTC)


class FakeClock:
    """A clock that moves only when a test moves it."""

    def __init__(self):
        self._time = START_TIME

    def get_time(self):
        return self._time

    def set_time(self, time):
        self._time = time.astimezone(UTC)

    def advance_time(self, **duration):
        self._time += timedelta(**duration)
