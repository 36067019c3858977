from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example

catalogue = Catalogue()


@catalogue.add_routes("POST /staff/events/{event_id}/roster")
async def arrange_roster(factory: ExampleFactory) -> Example:
    event = await factory.create_booked_event(starts_at=factory.now)
    return Example(await factory.create_staff_token(), path={"event_id": event.id})


@catalogue.add_routes("POST /staff/events/{event_id}/check-ins")
async def arrange_scan(factory: ExampleFactory) -> Example:
    event = await factory.create_booked_event(starts_at=factory.now)
    booking = await factory.create_paid_booking(event=event)
    scan = {"code": booking.code, "scannedAt": factory.now, "idempotencyKey": "scan-1"}
    return Example(await factory.create_staff_token(), path={"event_id": event.id}, body=scan)


@catalogue.add_routes("DELETE /staff/events/{event_id}/check-ins/{booking_id}")
async def arrange_check_in(factory: ExampleFactory) -> Example:
    event = await factory.create_booked_event(starts_at=factory.now)
    booking = await factory.create_checked_in_booking(event=event)
    path = {"event_id": event.id, "booking_id": booking.id}
    return Example(await factory.create_staff_token(), path=path)
