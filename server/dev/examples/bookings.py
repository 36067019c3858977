from dataclasses import replace

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example

catalogue = Catalogue()


@catalogue.add_routes("POST /events/{event_id}/bookings")
async def arrange_free_seat(factory: ExampleFactory) -> Example:
    event = await factory.create_booked_event()
    token = await factory.create_attendee_token()
    return Example(token, path={"event_id": event.id}, body={"rotationSide": "women"})


@catalogue.add_routes("GET /bookings", "GET /waitlist")
async def arrange_booking_lists(factory: ExampleFactory) -> Example:
    return Example(await factory.create_token(user=await factory.create_user_with_history()))


@catalogue.add_routes(
    "GET /bookings/{booking_id}",
    "POST /bookings/{booking_id}/cancel",
    "POST /bookings/{booking_id}/calendar-link",
)
async def arrange_ticket(factory: ExampleFactory) -> Example:
    user, event = await factory.create_attendee(), await factory.create_booked_event()
    booking = await factory.create_paid_booking(event=event, user=user)
    await factory.create_waitlist(event)
    return Example(await factory.create_token(user=user), path={"booking_id": booking.id})


@catalogue.add_routes("POST /staff/bookings/{booking_id}/refund")
async def arrange_staff_refund(factory: ExampleFactory) -> Example:
    return replace(await arrange_ticket(factory), token=await factory.create_staff_token())


@catalogue.add_routes("PUT /events/{event_id}/waitlist")
async def arrange_waitlist(factory: ExampleFactory) -> Example:
    event = await factory.create_sold_out_event()
    token = await factory.create_attendee_token()
    return Example(token, path={"event_id": event.id}, body={"rotationSide": "women"})


@catalogue.add_routes("DELETE /events/{event_id}/waitlist")
async def arrange_waitlist_entry(factory: ExampleFactory) -> Example:
    user, event = await factory.create_attendee(), await factory.create_sold_out_event()
    await factory.create_waitlist_entry(event=event, user=user)
    return Example(await factory.create_token(user=user), path={"event_id": event.id})


@catalogue.add_job("release_expired_holds")
async def arrange_expired_holds(factory: ExampleFactory) -> None:
    event = await factory.create_event(capacity=factory.row_count)
    holds = await factory.create_rows(factory.create_held_booking, event=event)
    await factory.create_waitlist(event)
    for hold in holds:
        await factory.update_row(hold, hold_expires_at=factory.now)


@catalogue.add_job("offer_seats_to_newly_eligible_users")
async def arrange_waitlist_with_free_seats(factory: ExampleFactory) -> None:
    event = await factory.create_event(capacity=factory.row_count)
    entry, *_ = await factory.create_rows(factory.create_waitlist_entry, event=event)
    await factory.update_row(entry, was_skipped=True)


@catalogue.add_job("purge_ended_waitlists")
async def arrange_ended_waitlist(factory: ExampleFactory) -> None:
    await factory.create_waitlist(await factory.create_ended_event())
