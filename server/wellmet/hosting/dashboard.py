"""One event's seats and payments, as staff see them."""

from collections import Counter
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.bookings.models import TICKET_STATUSES, Booking, BookingStatus, WaitlistEntry
from wellmet.core.settings import Settings
from wellmet.events.lifecycle import has_bookings
from wellmet.events.models import Event
from wellmet.events.responses import get_event_fields
from wellmet.hosting.phases import get_event_phase
from wellmet.hosting.schemas import EventDashboard, EventPayments, GenderSeats
from wellmet.payments.reports import sum_event_payments
from wellmet.users.models import Gender, User


def _is_listed(seats: GenderSeats) -> bool:
    """Women and men are always compared. Another gender is listed once it has a figure."""
    has_people = seats.sold_count + seats.held_count + seats.waiting_count > 0
    return seats.gender in (Gender.WOMAN, Gender.MAN) or seats.quota is not None or has_people


async def build_dashboard(
    session: AsyncSession, settings: Settings, event: Event, *, now: datetime
) -> EventDashboard:
    result = await session.execute(
        select(Booking.quota_gender, Booking.status).where(
            Booking.event_id == event.id, Booking.is_active
        )
    )
    bookings = result.all()
    waiting_genders = await session.scalars(
        select(User.gender)
        .join(WaitlistEntry, WaitlistEntry.user_id == User.id)
        .where(WaitlistEntry.event_id == event.id)
    )
    sold_counts = Counter(gender for gender, status in bookings if status in TICKET_STATUSES)
    held_counts = Counter(gender for gender, status in bookings if status is BookingStatus.HELD)
    waiting_counts = Counter(waiting_genders)
    gender_balance = [
        GenderSeats(
            gender=gender,
            quota=event.seat_quotas.get(gender),
            sold_count=sold_counts[gender],
            held_count=held_counts[gender],
            waiting_count=waiting_counts[gender],
        )
        for gender in Gender
    ]
    return EventDashboard(
        **get_event_fields(settings, event),
        phase=get_event_phase(event, now=now),
        has_bookings=await has_bookings(session, event),
        sold_count=sold_counts.total(),
        held_count=held_counts.total(),
        waiting_count=waiting_counts.total(),
        checked_in_count=sum(status is BookingStatus.CHECKED_IN for _, status in bookings),
        gender_balance=[seats for seats in gender_balance if _is_listed(seats)],
        payments=EventPayments.model_validate(await sum_event_payments(session, event_id=event.id)),
    )
