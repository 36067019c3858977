from dataclasses import replace
from datetime import timedelta

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example
from wellmet.events.models import PairingFormat
from wellmet.rotations.schemas import RotationSettings
from wellmet.rotations.service import load_plan_input, save_plan

ROTATION_SETTINGS = RotationSettings(round_count=12, round_minutes=5)

catalogue = Catalogue()


@catalogue.add_routes("GET /events/{event_id}/schedule")
async def arrange_schedule(factory: ExampleFactory) -> Example:
    event = await factory.create_event(
        starts_at=factory.now, pairing_format=PairingFormat.EVERYONE, capacity=factory.row_count + 1
    )
    user = await factory.create_checked_in_attendee(event=event)
    await factory.create_rows(factory.create_checked_in_attendee, event=event)
    async with factory.context.database.begin_transaction() as session:
        plan_input = await load_plan_input(session, ROTATION_SETTINGS, event_id=event.id)
        await save_plan(session, plan_input, plan_input.plan_remaining_rounds())
    return Example(await factory.create_token(user=user), path={"event_id": event.id})


@catalogue.add_routes("GET /staff/events/{event_id}/rotation")
async def arrange_rotation(factory: ExampleFactory) -> Example:
    return replace(await arrange_schedule(factory), token=await factory.create_staff_token())


@catalogue.add_routes("PUT /staff/events/{event_id}/rotation")
async def arrange_planning(factory: ExampleFactory) -> Example:
    return replace(await arrange_rotation(factory), body=ROTATION_SETTINGS.model_dump())


@catalogue.add_routes("PUT /staff/events/{event_id}/rotation/progress")
async def arrange_progress(factory: ExampleFactory) -> Example:
    progress = {"roundNumber": 1, "endsAt": factory.now + timedelta(minutes=5)}
    return replace(await arrange_rotation(factory), body=progress)
