"""Random sequences of holds, payments, callbacks, cancellations, edits and clock moves."""

import asyncio
from dataclasses import replace
from functools import wraps

import hypothesis
import pytest
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.databases import delete_all_rows
from dev.factory import Factory
from dev.processor.api import Faults
from tests.fakes.clock import FakeClock
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.support.booking_invariants import assert_charges_are_settled, assert_seats_are_consistent
from tests.support.client import ApiClient
from tests.support.payments import CallbackClient, create_intent, run_payment_jobs
from wellmet.core.database import Database
from wellmet.users.models import Gender

GENDERS = [Gender.WOMAN, Gender.MAN, Gender.NON_BINARY] * 2
INDEXES = strategies.integers(0, 11)
FAULTS = strategies.sampled_from(
    [Faults(), Faults(error_status=429), Faults(error_status=500, is_error_after_effect=True)]
)
MACHINE_SETTINGS = hypothesis.settings(
    max_examples=8,
    stateful_step_count=30,
    deadline=None,
    database=None,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)


def run_in_loop(method):
    """Let Hypothesis, which is synchronous, call an async method."""

    @wraps(method)
    def run_method(self, **arguments):
        self.runner.run(method(self, **arguments))

    return run_method


def get_item(items, index):
    """Return an item for any index. Small indexes, which Hypothesis favours, give recent items."""
    return items[-1 - index % len(items)]


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, runner, api, context, seat_quotas):
        super().__init__()
        gateway = FakePaymentGateway(context.settings)
        api.state.context = replace(context, clock=FakeClock(), payment_gateway=gateway)
        self.runner = runner
        self.api = api
        self.context = api.state.context
        self.seat_quotas = seat_quotas
        self.processor = gateway.processor
        self.callbacks = CallbackClient(api)
        self.factory = Factory(self.context)
        self.delivered_events = []
        self.buyers_by_payment_ref = {}

    async def create_client(self, user):
        return ApiClient(self.api, user=user, token=await self.factory.create_token(user=user))

    def list_open_payment_refs(self):
        sessions = self.processor.sessions.values()
        return [session["id"] for session in sessions if session["status"] == "open"]

    async def request_seat(self, client):
        response = await client.post(f"/events/{self.event.id}/bookings")
        if response.is_success:
            purchase = await create_intent(client, response.json()["id"])
            self.buyers_by_payment_ref[purchase.payment_ref] = (client, purchase.booking_id)
        else:
            await client.put(f"/events/{self.event.id}/waitlist")

    @initialize(buyer_count=strategies.sampled_from([5, 3]))
    @run_in_loop
    async def open_sale(self, buyer_count):
        await delete_all_rows(self.context.database)
        self.event = await self.factory.create_event(capacity=3, seat_quotas=self.seat_quotas)
        self.staff_client = await self.create_client(await self.factory.create_staff())
        users = [await self.factory.create_attendee(gender=gender) for gender in GENDERS]
        self.clients = [await self.create_client(user) for user in users]
        for client in self.clients[-buyer_count:]:
            await self.request_seat(client)
        self.processor.pay_session(self.list_open_payment_refs()[0])
        await self.callbacks.deliver_events()

    @rule(index=INDEXES)
    @run_in_loop
    async def start_checkout_or_join_waitlist(self, index):
        await self.request_seat(get_item(self.clients, index))

    @rule(index=INDEXES, action=strategies.sampled_from(["cancel", "release-hold"]), faults=FAULTS)
    @run_in_loop
    async def end_booking_or_leave_waitlist(self, index, action, faults):
        client = get_item(self.clients, index)
        booking_id = (await client.get(f"/events/{self.event.id}")).json()["viewerBookingId"]
        self.processor.faults = faults
        if booking_id:
            await client.post(f"/bookings/{booking_id}/{action}")
        else:
            await client.delete(f"/events/{self.event.id}/waitlist")
        self.processor.faults = Faults()

    @precondition(list_open_payment_refs)
    @rule(index=INDEXES, is_callback_late=strategies.booleans())
    def pay_checkout(self, index, is_callback_late):
        self.processor.pay_session(get_item(self.list_open_payment_refs(), index))
        if not is_callback_late:
            self.deliver_callback(index=0)

    @precondition(list_open_payment_refs)
    @rule(index=INDEXES, is_callback_late=strategies.booleans())
    def decline_card(self, index, is_callback_late):
        self.processor.decline_session(get_item(self.list_open_payment_refs(), index))
        if not is_callback_late:
            self.deliver_callback(index=0)

    @precondition(lambda self: self.processor.charges)
    @rule(index=INDEXES)
    @run_in_loop
    async def cancel_charged_booking(self, index):
        charge = get_item(list(self.processor.charges.values()), index)
        client, booking_id = self.buyers_by_payment_ref[charge.payment_ref]
        await client.post(f"/bookings/{booking_id}/cancel")

    @precondition(lambda self: self.processor.undelivered_events)
    @rule(index=INDEXES)
    @run_in_loop
    async def deliver_callback(self, index):
        event = get_item(self.processor.undelivered_events, index)
        self.processor.undelivered_events.remove(event)
        self.delivered_events.append(event)
        await self.callbacks.deliver_events([event])

    @precondition(lambda self: self.delivered_events)
    @rule(index=INDEXES)
    @run_in_loop
    async def repeat_callback(self, index):
        await self.callbacks.deliver_events([get_item(self.delivered_events, index)])

    @rule(capacity=strategies.integers(2, 5))
    @run_in_loop
    async def change_capacity(self, capacity):
        await self.staff_client.patch(f"/staff/events/{self.event.id}", json={"capacity": capacity})

    @rule(minutes=strategies.sampled_from([10, 1, 120]))
    def advance_clock(self, minutes):
        self.context.clock.advance_time(minutes=minutes)

    @rule(faults=FAULTS)
    @run_in_loop
    async def run_jobs(self, faults):
        self.processor.faults = faults
        await run_payment_jobs(self.context)
        self.processor.faults = Faults()

    @invariant()
    @run_in_loop
    async def check_seats(self):
        await assert_seats_are_consistent(self.context, self.event.id)

    def teardown(self):
        if hasattr(self, "event"):
            self.advance_clock(minutes=6)
            self.run_jobs(faults=Faults())
            self.check_seats()
            self.runner.run(assert_charges_are_settled(self.context))


@pytest.mark.parametrize("seat_quotas", [{}, {Gender.WOMAN: 1, Gender.MAN: 1}])
def test_seats_and_charges_stay_consistent(api, context, database_url, seat_quotas):
    # The machine has its own event loop, and connections cannot move between loops.
    machine_context = replace(context, database=Database(database_url))
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:

        @hypothesis.seed(2027)
        def create_machine():
            return BookingMachine(runner, api, machine_context, seat_quotas)

        try:
            run_state_machine_as_test(create_machine, settings=MACHINE_SETTINGS)
        finally:
            runner.run(machine_context.database.close())
