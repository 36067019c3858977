"""Steps of a purchase, and reads of the rows that it leaves."""

from typing import NamedTuple

from sqlalchemy import select

from dev.processor.callbacks import sign_event
from tests.support.client import ApiClient
from wellmet.bookings import jobs as booking_jobs
from wellmet.bookings.cancellation import cancel_event_bookings
from wellmet.bookings.event_changes import apply_event_changes, lock_event_and_holds
from wellmet.bookings.models import Booking, BookingStatus
from wellmet.events.models import EventStatus
from wellmet.workflows import jobs as workflow_jobs


class Purchase(NamedTuple):
    booking_id: str
    payment_ref: str


async def hold_seat(client, event):
    response = await client.post(f"/events/{event.id}/bookings")
    return response.raise_for_status().json()


async def create_intent(client, booking_id):
    response = await client.post("/payments/intents", json={"bookingId": str(booking_id)})
    return Purchase(str(booking_id), response.raise_for_status().json()["paymentRef"])


async def start_purchase(client, event):
    booking = await hold_seat(client, event)
    return await create_intent(client, booking["id"])


async def fetch_booking(client, booking_id):
    return (await client.get(f"/bookings/{booking_id}")).raise_for_status().json()


async def fetch_seats_left(client, event):
    return (await client.get(f"/events/{event.id}")).json()["seatsLeft"]


async def list_rows(database, model, *conditions):
    async with database.open_read_session() as session:
        return list(await session.scalars(select(model).where(*conditions)))


async def list_offers(database):
    return await list_rows(
        database, Booking, Booking.is_offer, Booking.status == BookingStatus.HELD
    )


async def fetch_offer_user_ids(database):
    return {offer.user_id for offer in await list_offers(database)}


async def run_payment_jobs(context):
    for job in [*booking_jobs.JOBS, *workflow_jobs.JOBS]:
        await job.run(context)


class CallbackClient:
    """Delivers the processor stand-in's events to POST /payments/confirm when a test says so."""

    def __init__(self, api):
        context = api.state.context
        self._client = ApiClient(api)
        self._processor = context.payment_gateway.processor
        self._webhook_secret = context.settings.stripe_webhook_secret.get_secret_value()

    async def deliver_events(self, events=None):
        """Deliver events, by default all that the processor has queued."""
        for event in self._processor.take_events() if events is None else events:
            body, headers = sign_event(event, self._webhook_secret)
            response = await self._client.post("/payments/confirm", content=body, headers=headers)
            response.raise_for_status()

    async def complete_purchase(self, purchase):
        """Pay, deliver the confirmation and return the processor's charge."""
        charge = self._processor.pay_session(purchase.payment_ref)
        await self.deliver_events()
        return charge


async def edit_event(context, event, **columns):
    async with context.database.begin_transaction() as session:
        locked_event = await lock_event_and_holds(session, event.id)
        for name, value in columns.items():
            setattr(locked_event, name, value)
        await apply_event_changes(session, locked_event, now=context.clock.get_time())


async def cancel_event(context, event):
    async with context.database.begin_transaction() as session:
        locked_event = await lock_event_and_holds(session, event.id)
        locked_event.status = EventStatus.CANCELLED
        return await cancel_event_bookings(session, locked_event, now=context.clock.get_time())
