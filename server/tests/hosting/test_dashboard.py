from sqlalchemy import update

from wellmet.payments.models import ChargeOutcome, Payment, RefundStatus
from wellmet.users.models import Gender


async def fetch_dashboard(staff_client, event):
    return (await staff_client.get(f"/staff/events/{event.id}")).json()


async def create_charge(factory, event, *, amount_pence, outcome):
    booking = await factory.create_paid_booking(event=event, amount_pence=amount_pence)
    async with factory.context.database.begin_transaction() as session:
        await session.execute(
            update(Payment).filter_by(booking_id=booking.id).values(outcome=outcome)
        )


async def test_seats_are_counted_by_state(staff_client, factory):
    event = await factory.create_event()
    await factory.create_paid_bookings(event=event, count=3)
    await factory.create_checked_in_booking(event=event)
    await factory.create_held_booking(event=event)
    await factory.create_offer(event=event)
    await factory.create_cancelled_booking(event=event)
    await factory.create_waitlist_entry(event=event)

    dashboard = await fetch_dashboard(staff_client, event)

    expected_counts = {"soldCount": 4, "checkedInCount": 1, "heldCount": 2, "waitingCount": 1}
    assert {name: dashboard[name] for name in expected_counts} == expected_counts


async def test_gender_balance_has_quotas_and_waiting_counts(staff_client, factory):
    event = await factory.create_event(seat_quotas={Gender.WOMAN: 1})
    await factory.create_paid_booking(event=event)
    await factory.create_waitlist_entry(event=event)
    man = await factory.create_attendee(gender=Gender.MAN)
    await factory.create_held_booking(event=event, user=man)

    assert (await fetch_dashboard(staff_client, event))["genderBalance"] == [
        {"gender": "woman", "quota": 1, "soldCount": 1, "heldCount": 0, "waitingCount": 1},
        {"gender": "man", "quota": None, "soldCount": 0, "heldCount": 1, "waitingCount": 0},
    ]


async def test_booking_stays_in_the_gender_that_it_was_made_in(staff_client, factory):
    event = await factory.create_event()
    user = await factory.create_attendee(gender=Gender.NON_BINARY)
    await factory.create_paid_booking(event=event, user=user)
    await factory.update_row(user, gender=Gender.MAN)

    balance = (await fetch_dashboard(staff_client, event))["genderBalance"]

    sold_counts = {seats["gender"]: seats["soldCount"] for seats in balance}
    assert sold_counts == {"woman": 0, "man": 0, "non_binary": 1}


async def test_every_charge_is_totalled_under_its_outcome(staff_client, factory):
    event = await factory.create_event()
    await factory.create_paid_booking(event=event, amount_pence=100)
    await create_charge(factory, event, amount_pence=200, outcome=ChargeOutcome.FORFEITED)
    await create_charge(factory, event, amount_pence=400, outcome=ChargeOutcome.DISPUTED)
    for status, amount_pence in [
        (RefundStatus.SUCCEEDED, 800),
        (RefundStatus.PENDING, 1600),
        (RefundStatus.FAILED, 3200),
    ]:
        await factory.create_cancelled_booking(
            event=event, refund_status=status, amount_pence=amount_pence
        )

    assert (await fetch_dashboard(staff_client, event))["payments"] == {
        "chargedPence": 6300,
        "revenuePence": 300,
        "forfeitedPence": 200,
        "disputedPence": 400,
        "refundedPence": 800,
        "refundPendingPence": 1600,
        "refundFailedPence": 3200,
    }
