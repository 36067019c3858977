"""Who may buy a seat and when. The event list and the booking service both decide here."""

from datetime import date, datetime
from enum import StrEnum
from typing import Protocol

from wellmet.events.models import Event, EventStatus
from wellmet.events.records import EventRecord
from wellmet.users.age import calculate_age
from wellmet.users.models import Gender


class SaleState(StrEnum):
    NOT_OPEN = "not_open"
    EARLY_ACCESS = "early_access"
    ON_SALE = "on_sale"
    SOLD_OUT = "sold_out"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class ViewerAction(StrEnum):
    """The one thing that a viewer can do about an event, in order of precedence."""

    CANCELLED = "cancelled"
    VIEW_TICKET = "view_ticket"
    STARTED = "started"
    RESUME_CHECKOUT = "resume_checkout"
    ACCEPT_OFFER = "accept_offer"
    COMPLETE_PROFILE = "complete_profile"
    OUTSIDE_AGE_BAND = "outside_age_band"
    SALE_NOT_OPEN = "sale_not_open"
    AWAIT_PUBLIC_SALE = "await_public_sale"
    ON_WAITLIST = "on_waitlist"
    JOIN_WAITLIST = "join_waitlist"
    BUY_EARLY_ACCESS = "buy_early_access"
    BUY = "buy"


class Participation(StrEnum):
    """What a viewer already has for an event."""

    TICKET = "ticket"
    HOLD = "hold"
    OFFER = "offer"
    WAITLIST = "waitlist"


class Viewer(Protocol):
    """A User or an AuthenticatedUser."""

    @property
    def early_access(self) -> bool: ...
    @property
    def birth_date(self) -> date | None: ...
    @property
    def gender(self) -> Gender | None: ...
    @property
    def is_profile_complete(self) -> bool: ...


def count_seats_left(event: Event | EventRecord, gender: Gender | None) -> int:
    """Return the free seats that a person of gender can take."""
    seats_left = event.capacity - event.active_booking_count
    if gender is None or gender not in event.seat_quotas:
        return seats_left
    return min(seats_left, event.seat_quotas[gender] - event.gender_booking_counts.get(gender, 0))


def is_in_age_band(event: Event | EventRecord, birth_date: date) -> bool:
    age = calculate_age(birth_date, at=event.starts_at, time_zone=event.time_zone)
    return event.age_min <= age <= event.age_max


def get_sale_state(event: Event | EventRecord, *, seats_left: int, now: datetime) -> SaleState:
    if event.status is EventStatus.CANCELLED:
        return SaleState.CANCELLED
    if now >= event.starts_at:
        return SaleState.CLOSED
    if event.status is EventStatus.DRAFT or now < event.early_access_from:
        return SaleState.NOT_OPEN
    if seats_left == 0:
        return SaleState.SOLD_OUT
    return SaleState.EARLY_ACCESS if now < event.public_sale_from else SaleState.ON_SALE


def get_viewer_action(
    event: Event | EventRecord,
    viewer: Viewer,
    *,
    participation: Participation | None,
    now: datetime,
) -> ViewerAction:
    if event.status is EventStatus.CANCELLED:
        return ViewerAction.CANCELLED
    if participation is Participation.TICKET:
        return ViewerAction.VIEW_TICKET
    if now >= event.starts_at:
        return ViewerAction.STARTED
    if participation is Participation.HOLD:
        return ViewerAction.RESUME_CHECKOUT
    if participation is Participation.OFFER:
        return ViewerAction.ACCEPT_OFFER
    if viewer.birth_date is None or not viewer.is_profile_complete:
        return ViewerAction.COMPLETE_PROFILE

    if not is_in_age_band(event, viewer.birth_date):
        return ViewerAction.OUTSIDE_AGE_BAND
    if event.status is EventStatus.DRAFT or now < event.early_access_from:
        return ViewerAction.SALE_NOT_OPEN

    is_early_window = now < event.public_sale_from
    if is_early_window and not viewer.early_access:
        return ViewerAction.AWAIT_PUBLIC_SALE
    if participation is Participation.WAITLIST:
        return ViewerAction.ON_WAITLIST
    if count_seats_left(event, viewer.gender) == 0:
        return ViewerAction.JOIN_WAITLIST
    return ViewerAction.BUY_EARLY_ACCESS if is_early_window else ViewerAction.BUY
