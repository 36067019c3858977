"""The one statement that allocates seats: for holds and offers, with or without quotas."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    FromClause,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from wellmet.bookings.codes import generate_booking_code
from wellmet.bookings.eligibility import get_rotation_side
from wellmet.bookings.models import (
    HOLD_DURATION,
    OFFER_DURATION,
    Booking,
    BookingStatus,
    RotationSide,
)
from wellmet.events.models import Event
from wellmet.events.records import EventRecord
from wellmet.users.models import IS_ACTIVE_USER, Gender, User

# The event columns from which a caller decides that an applicant may book.
SALE_TERMS = (
    "status",
    "starts_at",
    "time_zone",
    "age_min",
    "age_max",
    "early_access_from",
    "public_sale_from",
    "pairing_format",
)


class SeatApplicant(NamedTuple):
    user_id: UUID
    gender: Gender | None
    chosen_side: RotationSide | None


def has_seat_for(event: FromClause, gender: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
    """Return the SQL form of count_seats_left(event, gender) > 0."""
    quota = event.c.seat_quotas[gender].as_integer()
    gender_count = event.c.gender_booking_counts[gender].as_integer()
    return and_(
        event.c.active_booking_count < event.c.capacity,
        func.coalesce(gender_count, 0) < func.coalesce(quota, event.c.capacity),
    )


def _build_allocation_statement() -> Executable:
    unchanged_terms = [
        getattr(Event, name).is_not_distinct_from(bindparam(f"expected_{name}"))
        for name in SALE_TERMS
    ]
    event = (
        select(Event)
        .where(Event.id == bindparam("target_event_id"), *unchanged_terms)
        .with_for_update(key_share=True)
        .cte("locked_event")
    )
    applicant = (
        func.jsonb_to_recordset(bindparam("applicants", type_=JSONB))
        .table_valued(
            column("user_id", Uuid),
            column("code", Text),
            column("gender", Text),
            column("side", Text),
        )
        .render_derived(with_types=True)
    )
    values = {
        "event_id": event.c.id,
        "user_id": applicant.c.user_id,
        "code": applicant.c.code,
        "status": literal(BookingStatus.HELD.value),
        "is_offer": bindparam("is_waitlist_offer", type_=Booking.is_offer.type),
        "hold_expires_at": bindparam("expires_at", type_=Booking.hold_expires_at.type),
        "amount_pence": event.c.price_pence,
        "quota_gender": applicant.c.gender,
        "rotation_side": applicant.c.side,
        "created_at": bindparam("now", type_=Booking.created_at.type),
    }
    new_bookings = (
        select(*values.values())
        .join_from(applicant, User, User.id == applicant.c.user_id)
        .join(event, has_seat_for(event, applicant.c.gender))
        .where(IS_ACTIVE_USER)
        .with_for_update(read=True, of=User)
    )
    return (
        insert(Booking)
        .from_select(list(values), new_bookings, include_defaults=False)
        .on_conflict_do_nothing()
        .returning(*Booking.__table__.columns)
    )


_ALLOCATE_SEATS = _build_allocation_statement()


async def allocate_seats(
    connection: AsyncConnection,
    event: Event | EventRecord,
    applicants: Sequence[SeatApplicant],
    *,
    is_offer: bool,
    now: datetime,
) -> list[Booking]:
    """Lock the event and hold a seat for each applicant at its current price.

    Nothing is held if the SALE_TERMS have changed since event was read. An applicant is skipped if
    no seat is left for them, their account is not active, they have an active booking, or their
    random code is taken. Several applicants must fit the free seats together.
    """
    expires_at = min(now + OFFER_DURATION, event.starts_at) if is_offer else now + HOLD_DURATION
    applicant_rows = [
        {
            "user_id": str(user_id),
            "code": generate_booking_code(),
            "gender": gender,
            "side": get_rotation_side(event, gender, chosen_side),
        }
        for user_id, gender, chosen_side in applicants
    ]
    result = await connection.execute(
        _ALLOCATE_SEATS,
        {
            "target_event_id": event.id,
            **{f"expected_{name}": getattr(event, name) for name in SALE_TERMS},
            "applicants": applicant_rows,
            "is_waitlist_offer": is_offer,
            "expires_at": expires_at,
            "now": now,
        },
    )
    return [Booking(**row) for row in result.mappings()]
