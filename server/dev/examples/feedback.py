from dataclasses import replace

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example

catalogue = Catalogue()


@catalogue.add_routes("GET /events/{event_id}/feedback")
async def arrange_rated_event(factory: ExampleFactory) -> Example:
    event = await factory.create_ended_event(capacity=factory.row_count + 1)
    await factory.create_rows(factory.create_feedback, event=event, comment="Great hosts")
    user = await factory.create_checked_in_attendee(event=event)
    return Example(await factory.create_token(user=user), path={"event_id": event.id})


@catalogue.add_routes("PUT /events/{event_id}/feedback")
async def arrange_feedback(factory: ExampleFactory) -> Example:
    return replace(await arrange_rated_event(factory), body={"rating": 4, "comment": "A bit loud"})


@catalogue.add_routes(
    "GET /staff/events/{event_id}/feedback", "GET /staff/events/{event_id}/feedback/comments"
)
async def arrange_feedback_summary(factory: ExampleFactory) -> Example:
    return replace(await arrange_rated_event(factory), token=await factory.create_staff_token())
