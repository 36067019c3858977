"""Dates and amounts in British English, for e-mails and public pages."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

CURRENCY_SYMBOLS = {"GBP": "£", "EUR": "€", "USD": "US$"}


def format_date(instant: datetime, time_zone: str) -> str:
    """Return, for example, "Thursday 11 February"."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%A} {local_time.day} {local_time:%B}"


def format_time(instant: datetime, time_zone: str) -> str:
    """Return, for example, "7:30 pm"."""
    return f"{instant.astimezone(ZoneInfo(time_zone)):%I:%M %p}".lstrip("0").lower()


def format_time_and_date(instant: datetime, time_zone: str) -> str:
    """Return, for example, "7:30 pm on Thursday 11 February"."""
    return f"{format_time(instant, time_zone)} on {format_date(instant, time_zone)}"


def format_time_range(starts_at: datetime, ends_at: datetime, time_zone: str) -> str:
    """Return, for example, "7:30 pm – 10:30 pm". A range of 24 hours or more has its end date."""
    format_end = format_time if ends_at - starts_at < timedelta(days=1) else format_time_and_date
    return f"{format_time(starts_at, time_zone)} – {format_end(ends_at, time_zone)}"


def format_amount(pence: int, currency: str) -> str:
    """Return, for example, "£15" or "£15.50"."""
    symbol = CURRENCY_SYMBOLS.get(currency, f"{currency} ")
    return f"{symbol}{pence / 100:,.2f}".removesuffix(".00")
