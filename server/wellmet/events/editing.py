"""Creating an event and changing its fields."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.errors import ValidationFailedError
from wellmet.events.inputs import EventInput, merge_event_input
from wellmet.events.models import Event, EventStatus
from wellmet.photos.models import PhotoPurpose
from wellmet.photos.service import release_photos, validate_photo_ids

# The card processor's minimum charge.
MIN_PRICE_PENCE = 30
MAX_DURATION = timedelta(days=7)


def find_input_errors(event_input: EventInput) -> dict[str, str]:
    """Return an error code for each field that contradicts another."""
    errors = {}
    if event_input.ends_at <= event_input.starts_at:
        errors["endsAt"] = "end_before_start"
    if event_input.ends_at - event_input.starts_at > MAX_DURATION:
        errors["endsAt"] = "duration_too_long"
    if event_input.age_max < event_input.age_min:
        errors["ageMax"] = "below_minimum_age"
    if 0 < event_input.price_pence < MIN_PRICE_PENCE:
        errors["pricePence"] = "below_minimum_charge"
    if any(quota > event_input.capacity for quota in event_input.seat_quotas.values()):
        errors["seatQuotas"] = "quota_above_capacity"
    if event_input.early_access_from > event_input.public_sale_from:
        errors["earlyAccessFrom"] = "after_public_sale"
    if event_input.public_sale_from > event_input.starts_at:
        errors["publicSaleFrom"] = "sale_after_start"
    return errors


def raise_field_errors(errors: dict[str, str]) -> None:
    if errors:
        message = "; ".join(f"{field}: {code}" for field, code in errors.items())
        raise ValidationFailedError(message, fields=errors)


def validate_future_start(starts_at: datetime, *, now: datetime, field: str = "startsAt") -> None:
    if starts_at <= now:
        raise ValidationFailedError(
            f"starts_at={starts_at} is not after now={now}", fields={field: "start_in_past"}
        )


async def _validate_cover(session: AsyncSession, event_input: EventInput) -> None:
    if event_input.cover_photo_id is not None:
        await validate_photo_ids(
            session, [event_input.cover_photo_id], purpose=PhotoPurpose.COVER, field="coverPhotoId"
        )


async def create_draft(session: AsyncSession, event_input: EventInput, *, now: datetime) -> Event:
    validate_future_start(event_input.starts_at, now=now)
    raise_field_errors(find_input_errors(event_input))
    await _validate_cover(session, event_input)
    event = Event(**dict(event_input), status=EventStatus.DRAFT, created_at=now)
    session.add(event)
    await session.flush()
    await session.refresh(event)
    return event


async def create_duplicate(
    session: AsyncSession, event: Event, *, start_date: date, now: datetime
) -> Event:
    """Copy event to a draft on start_date, with the same local start and sale times."""
    zone = ZoneInfo(event.time_zone)
    day_offset = start_date - event.starts_at.astimezone(zone).date()

    def shift_instant(instant: datetime) -> datetime:
        # Adding days to a zoned datetime keeps its wall-clock time across a clock change.
        return (instant.astimezone(zone) + day_offset).astimezone(UTC)

    starts_at = shift_instant(event.starts_at)
    validate_future_start(starts_at, now=now, field="date")
    changes = {
        "starts_at": starts_at,
        "ends_at": starts_at + (event.ends_at - event.starts_at),
        "early_access_from": shift_instant(event.early_access_from),
        "public_sale_from": shift_instant(event.public_sale_from),
    }
    return await create_draft(session, merge_event_input(event, changes), now=now)


async def apply_event_input(
    session: AsyncSession, event: Event, event_input: EventInput, *, now: datetime
) -> None:
    """Write event_input, which the caller has checked against the locked event's bookings."""
    await _validate_cover(session, event_input)
    if event.cover_photo_id is not None and event.cover_photo_id != event_input.cover_photo_id:
        await release_photos(session, [event.cover_photo_id], now=now)
    for name, value in event_input:
        setattr(event, name, value)
    await session.flush()
