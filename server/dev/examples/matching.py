from dataclasses import replace

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example
from wellmet.events.models import PICK_WINDOW
from wellmet.matching.models import CHAT_LIFETIME

catalogue = Catalogue()


@catalogue.add_routes("PUT /events/{event_id}/picks")
async def arrange_picks(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    event, other_users = await factory.create_open_round(user=user)
    body = {"userIds": [other_user.id for other_user in other_users]}
    return Example(await factory.create_token(user=user), path={"event_id": event.id}, body=body)


@catalogue.add_routes("GET /events/{event_id}/candidates", "GET /events/{event_id}/picks")
async def arrange_open_round(factory: ExampleFactory) -> Example:
    return replace(await arrange_picks(factory), body=None)


@catalogue.add_routes("PUT /events/{event_id}/picks/opt-out")
async def arrange_opt_out(factory: ExampleFactory) -> Example:
    return replace(await arrange_open_round(factory), body={"isOptedOut": True})


@catalogue.add_routes(
    "GET /staff/events/{event_id}/matching-round", "POST /staff/events/{event_id}/close-round"
)
async def arrange_staff_round(factory: ExampleFactory) -> Example:
    return replace(await arrange_open_round(factory), token=await factory.create_staff_token())


@catalogue.add_routes("GET /matches", "GET /matches/unread-count")
async def arrange_match_list(factory: ExampleFactory) -> Example:
    return Example(await factory.create_token(user=await factory.create_user_with_history()))


@catalogue.add_routes("GET /matches/{match_id}", "GET /matches/{match_id}/messages")
async def arrange_chat(factory: ExampleFactory) -> Example:
    user = await factory.create_attendee()
    match = await factory.create_chat(user=user)
    return Example(await factory.create_token(user=user), path={"match_id": match.id})


@catalogue.add_routes("PUT /matches/{match_id}/read-position")
async def arrange_read_position(factory: ExampleFactory) -> Example:
    return replace(await arrange_chat(factory), body={"sequence": factory.row_count})


@catalogue.add_socket_event("join")
async def arrange_join(factory: ExampleFactory) -> Example:
    chat = await arrange_chat(factory)
    return Example(chat.token, body={"matchId": str(chat.path["match_id"])})


@catalogue.add_socket_event("message")
async def arrange_message(factory: ExampleFactory) -> Example:
    join = await arrange_join(factory)
    return replace(join, body={**join.body, "text": "Hello"})


@catalogue.add_job("close_due_rounds")
async def arrange_due_round(factory: ExampleFactory) -> None:
    event, _ = await factory.create_open_round(user=await factory.create_attendee())
    await factory.update_row(
        event, starts_at=event.starts_at - PICK_WINDOW, ends_at=event.ends_at - PICK_WINDOW
    )


@catalogue.add_job("expire_chats")
async def arrange_due_chats(factory: ExampleFactory) -> None:
    user = await factory.create_attendee()
    await factory.create_rows(
        factory.create_match, user=user, created_at=factory.now - CHAT_LIFETIME
    )
