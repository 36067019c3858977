from datetime import timedelta

import pytest

from wellmet.bookings.models import Booking


@pytest.fixture
async def event(factory, clock):
    """Speed dating that starts at 19:00 on the clock's day."""
    return await factory.create_event(starts_at=clock.get_time() + timedelta(hours=7))


@pytest.fixture
async def booking(factory, event):
    return await factory.create_paid_booking(event=event)


@pytest.fixture
def scan_ticket(staff_client):
    async def post_scan(booking, *, event_id=None, **body):
        path = f"/staff/events/{event_id or booking.event_id}/check-ins"
        return await staff_client.post(path, json={"code": booking.code, **body})

    return post_scan


@pytest.fixture
def reload_booking(database):
    async def get_stored_booking(booking):
        async with database.open_read_session() as session:
            return await session.get_one(Booking, booking.id)

    return get_stored_booking
