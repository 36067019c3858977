"""Dates and amounts in British English, for e-mails and public pages."""

from datetime import datetime
from zoneinfo import ZoneInfo

CURRENCY_SYMBOLS = {"GBP": "£", "EUR": "€", "USD": "US$"}


def format_date(instant: datetime, time_zone: str) -> str:
    """Return, for example, "Thursday 11 February"."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%A} {local_time.day} {local_time:%B}"


def format_time(instant: datetime, time_zone: str) -> str:
    """Return, for example, "7:30 pm"."""
    return f"{instant.astimezone(ZoneInfo(time_zone)):%I:%M %p}".lstrip("0").lower()


def format_amount(pence: int, currency: str) -> str:
    """Return, for example, "£15" or "£15.50"."""
    symbol = CURRENCY_SYMBOLS.get(currency, f"{currency} ")
    return f"{symbol}{pence / 100:,.2f}".removesuffix(".00")
