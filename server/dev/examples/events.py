from datetime import timedelta

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example
from wellmet.events.models import EventStatus

catalogue = Catalogue()


@catalogue.add_routes("GET /events")
async def arrange_event_list(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    for event in await factory.create_rows(factory.create_event):
        await factory.create_paid_booking(event=event, user=user)
    query = {"city": "Leeds", "ageGroup": "25-35", "type": "speed_dating"}
    return Example(await factory.create_token(user=user), query=query)


@catalogue.add_routes("GET /events/{event_id}", "GET /share/events/{event_id}")
async def arrange_event_detail(factory: ExampleFactory) -> Example:
    event = await factory.create_sold_out_event()
    return Example(await factory.create_attendee_token(), path={"event_id": event.id})


@catalogue.add_routes("GET /staff/events")
async def arrange_staff_event_list(factory: ExampleFactory) -> Example:
    for event in await factory.create_rows(factory.create_event):
        await factory.create_paid_booking(event=event)
    return Example(await factory.create_staff_token())


@catalogue.add_routes(
    "GET /staff/events/{event_id}",
    "GET /staff/events/{event_id}/bookings",
    "GET /staff/events/{event_id}/cancellation-preview",
    "POST /staff/events/{event_id}/cancel",
)
async def arrange_staff_event(factory: ExampleFactory) -> Example:
    event = await factory.create_sold_out_event()
    await factory.create_rows(factory.create_cancelled_booking, event=event)
    return Example(await factory.create_staff_token(), path={"event_id": event.id})


@catalogue.add_routes("POST /staff/events")
async def arrange_event_creation(factory: ExampleFactory) -> Example:
    await factory.create_rows(factory.create_event)
    event_input = {
        "title": "Twelve Dates, One Night",
        "type": "speed_dating",
        "venueName": "The Glasshouse",
        "venueAddress": "8 Park Row",
        "city": "Leeds",
        "startsAt": factory.now + timedelta(days=7),
        "endsAt": factory.now + timedelta(days=7, hours=3),
        "ageMin": 25,
        "ageMax": 35,
        "capacity": 24,
        "pricePence": 2200,
        "earlyAccessFrom": factory.now + timedelta(days=1),
        "publicSaleFrom": factory.now + timedelta(days=2),
    }
    return Example(await factory.create_staff_token(), body=event_input)


@catalogue.add_routes("PATCH /staff/events/{event_id}")
async def arrange_event_edit(factory: ExampleFactory) -> Example:
    """The new venue is announced to ticket holders, and the new seats go to the waitlist."""
    event = await factory.create_sold_out_event()
    changes = {"venueName": "The Loft", "capacity": event.capacity + factory.row_count}
    return Example(await factory.create_staff_token(), path={"event_id": event.id}, body=changes)


@catalogue.add_routes("POST /staff/events/{event_id}/duplicate")
async def arrange_event_duplication(factory: ExampleFactory) -> Example:
    event = await factory.create_booked_event()
    body = {"date": event.starts_at.date() + timedelta(days=7)}
    return Example(await factory.create_staff_token(), path={"event_id": event.id}, body=body)


async def _arrange_event_before_sale(factory: ExampleFactory, status: EventStatus) -> Example:
    """The sale opens later, so that publishing starts no release notice during a benchmark."""
    sale_from = factory.now + timedelta(days=1)
    event, *_ = await factory.create_rows(
        factory.create_event, status=status, early_access_from=sale_from, public_sale_from=sale_from
    )
    return Example(await factory.create_staff_token(), path={"event_id": event.id})


@catalogue.add_routes("POST /staff/events/{event_id}/publish")
async def arrange_draft(factory: ExampleFactory) -> Example:
    return await _arrange_event_before_sale(factory, EventStatus.DRAFT)


@catalogue.add_routes("POST /staff/events/{event_id}/unpublish")
async def arrange_unbooked_event(factory: ExampleFactory) -> Example:
    return await _arrange_event_before_sale(factory, EventStatus.PUBLISHED)
