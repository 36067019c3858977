from datetime import date, datetime
from zoneinfo import ZoneInfo

MIN_AGE = 18
MAX_AGE = 99
DEFAULT_TIME_ZONE = "Europe/London"


def calculate_age(birth_date: date, *, at: datetime, time_zone: str = DEFAULT_TIME_ZONE) -> int:
    """Return the age on the date that at falls on in time_zone.

    A 29 February birthday counts from 1 March in other years, as in the law of England and Wales.
    """
    local_time = at.astimezone(ZoneInfo(time_zone))
    is_before_birthday = (local_time.month, local_time.day) < (birth_date.month, birth_date.day)
    return local_time.year - birth_date.year - is_before_birthday
