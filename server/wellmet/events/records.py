"""An event read as plain columns with one viewer's booking, for routes too busy for ORM objects."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from wellmet.bookings.models import Booking, BookingStatus, WaitlistEntry
from wellmet.events.models import Event, EventStatus, EventType, PairingFormat
from wellmet.users.models import Gender


class EventRecord(NamedTuple):
    id: UUID
    title: str
    type: EventType
    description: str
    rules: str
    cover_photo_id: UUID | None
    pairing_format: PairingFormat | None
    venue_name: str
    venue_address: str
    city: str
    time_zone: str
    starts_at: datetime
    ends_at: datetime
    age_min: int
    age_max: int
    price_pence: int
    currency: str
    early_access_from: datetime
    public_sale_from: datetime
    capacity: int
    seat_quotas: dict[Gender, int]
    active_booking_count: int
    gender_booking_counts: dict[Gender, int]
    status: EventStatus
    matching_closed_at: datetime | None

    booking_id: UUID | None
    booking_status: BookingStatus | None
    is_offer: bool | None
    hold_expires_at: datetime | None
    is_on_waitlist: bool


_COLUMNS = {
    **dict(Event.__table__.columns.items()),
    "booking_id": Booking.id,
    "booking_status": Booking.status,
    "is_offer": Booking.is_offer,
    "hold_expires_at": Booking.hold_expires_at,
    "is_on_waitlist": WaitlistEntry.id.is_not(None),
}

# Takes a viewer_id parameter. Each row unpacks into an EventRecord.
SELECT_EVENT_RECORDS = (
    select(*(_COLUMNS[name] for name in EventRecord._fields))
    .select_from(Event)
    .outerjoin(
        Booking,
        and_(
            Booking.event_id == Event.id,
            Booking.user_id == bindparam("viewer_id"),
            Booking.is_active,
        ),
    )
    .outerjoin(
        WaitlistEntry,
        and_(WaitlistEntry.event_id == Event.id, WaitlistEntry.user_id == bindparam("viewer_id")),
    )
)
