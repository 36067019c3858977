import asyncio
from datetime import datetime, timedelta

import pytest

from wellmet.bookings.models import BookingStatus, RotationSide
from wellmet.events.models import EventStatus, PairingFormat
from wellmet.rotations import service
from wellmet.rotations.errors import RotationChangedError
from wellmet.rotations.schemas import RotationSettings
from wellmet.users.models import Gender


def list_pairs(rotation_rounds):
    return [
        frozenset(pairing["bookingIds"])
        for rotation_round in rotation_rounds
        for pairing in rotation_round["pairings"]
    ]


async def check_in_attendee(factory, event, gender, **booking_columns):
    user = await factory.create_attendee(gender=gender)
    return await factory.create_checked_in_booking(event=event, user=user, **booking_columns)


async def test_plan_pairs_only_checked_in_attendees(rotation_client, participants, factory, event):
    await factory.create_paid_booking(event=event)

    response = await rotation_client.plan_rounds(12)

    assert len(set(list_pairs(response.json()["plan"]["rounds"]))) == 9


async def test_plan_ignores_interested_in(rotation_client, factory, event):
    for gender in (Gender.WOMAN, Gender.MAN):
        await check_in_attendee(factory, event, gender, interested_in=[gender])

    response = await rotation_client.plan_rounds()

    assert len(list_pairs(response.json()["plan"]["rounds"])) == 1


async def test_non_binary_attendee_joins_the_chosen_side(rotation_client, factory, event):
    await check_in_attendee(factory, event, Gender.WOMAN)
    await check_in_attendee(factory, event, Gender.NON_BINARY, rotation_side=RotationSide.MEN)

    response = await rotation_client.plan_rounds()

    assert len(list_pairs(response.json()["plan"]["rounds"])) == 1


async def test_everyone_format_pairs_any_genders(rotation_client, factory, event):
    event = await factory.update_row(event, pairing_format=PairingFormat.EVERYONE)
    await factory.create_participants(event=event, women_count=3, men_count=1)

    response = await rotation_client.plan_rounds()

    assert len(set(list_pairs(response.json()["plan"]["rounds"]))) == 6


async def test_plan_seats_a_blocked_pair_with_others(rotation_client, participants, factory):
    await factory.create_block(blocker=participants[3], blocked=participants[0])

    response = await rotation_client.plan_rounds(1)

    assert len(list_pairs(response.json()["plan"]["rounds"])) == 3


async def test_block_after_planning_removes_that_pairing(rotation_client, participants, factory):
    await rotation_client.plan_rounds()

    await factory.create_block(blocker=participants[3], blocked=participants[0])

    assert len(list_pairs((await rotation_client.get_plan())["rounds"])) == 8


async def test_latecomer_makes_the_plan_outdated(rotation_client, participants, factory, event):
    response = await rotation_client.plan_rounds()

    await check_in_attendee(factory, event, Gender.MAN)

    assert not response.json()["plan"]["isOutdated"]
    assert (await rotation_client.get_plan())["isOutdated"]


async def test_undone_check_in_leaves_a_bye(rotation_client, factory, event):
    remaining_booking = await check_in_attendee(factory, event, Gender.WOMAN)
    undone_booking = await check_in_attendee(factory, event, Gender.MAN)
    await rotation_client.plan_rounds()

    await factory.update_row(undone_booking, status=BookingStatus.PAID)

    assert (await rotation_client.get_plan())["rounds"] == [
        {"number": 1, "pairings": [], "byeBookingIds": [str(remaining_booking.id)]}
    ]


async def test_replanning_keeps_started_rounds(rotation_client, participants, factory, event):
    first_plan = (await rotation_client.plan_rounds()).json()["plan"]
    await rotation_client.start_round(2)
    await check_in_attendee(factory, event, Gender.MAN)

    second_plan = (await rotation_client.plan_rounds(5)).json()["plan"]

    assert second_plan["rounds"][:2] == first_plan["rounds"][:2]


async def test_replanning_seats_a_latecomer(rotation_client, participants, factory, event):
    await rotation_client.plan_rounds()
    await rotation_client.start_round(1)
    latecomer = await check_in_attendee(factory, event, Gender.MAN)

    plan = (await rotation_client.plan_rounds(4)).json()["plan"]

    assert sum(str(latecomer.id) in pair for pair in list_pairs(plan["rounds"])) == 3


async def test_replanning_leaves_out_an_excluded_attendee(rotation_client, participants):
    booking_id = (await rotation_client.plan_rounds()).json()["attendees"][0]["bookingId"]
    await rotation_client.start_round(1)

    plan = (await rotation_client.plan_rounds(excludedBookingIds=[booking_id])).json()["plan"]

    assert booking_id not in frozenset.union(*list_pairs(plan["rounds"][1:]))


async def test_parallel_planning_stores_one_plan(rotation_client, participants):
    responses = await asyncio.gather(*(rotation_client.plan_rounds() for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_pairs((await rotation_client.get_plan())["rounds"])) == 9


async def test_plan_is_refused_if_a_round_started_during_planning(
    rotation_client, participants, database, event
):
    await rotation_client.plan_rounds()
    async with database.open_read_session() as session:
        settings = RotationSettings(round_count=3, round_minutes=5)
        plan_input = await service.load_plan_input(session, settings, event_id=event.id)
    await rotation_client.start_round(1)

    with pytest.raises(RotationChangedError):
        async with database.begin_transaction() as session:
            await service.save_plan(session, plan_input, plan_input.plan_remaining_rounds())


async def test_round_count_cannot_fall_below_started_rounds(rotation_client, participants):
    await rotation_client.plan_rounds()
    await rotation_client.start_round(2)

    response = await rotation_client.plan_rounds(1)

    assert response.json()["fields"] == {"roundCount": "too_small"}


async def test_empty_room_is_refused(rotation_client):
    assert (await rotation_client.plan_rounds()).json()["code"] == "no_pairings"


async def test_room_over_the_limit_is_refused(rotation_client, participants, monkeypatch):
    monkeypatch.setattr(service, "MAX_PARTICIPANT_COUNT", 5)

    assert (await rotation_client.plan_rounds()).json()["code"] == "too_many_participants"


@pytest.mark.parametrize("columns", [{"pairing_format": None}, {"status": EventStatus.CANCELLED}])
async def test_event_without_a_rotation_is_refused(rotation_client, factory, event, columns):
    await factory.update_row(event, **columns)

    assert (await rotation_client.plan_rounds()).json()["code"] == "rotation_unavailable"


@pytest.mark.parametrize(("reported_minutes", "expected_minutes"), [(2, 2), (600, 5)])
async def test_round_ends_at_the_reported_time_within_its_length(
    rotation_client, participants, clock, reported_minutes, expected_minutes
):
    await rotation_client.plan_rounds()

    response = await rotation_client.start_round(1, timedelta(minutes=reported_minutes))

    ends_at = datetime.fromisoformat(response.json()["plan"]["roundEndsAt"])
    assert ends_at == clock.get_time() + timedelta(minutes=expected_minutes)


@pytest.mark.parametrize("round_number", [1, 2])
async def test_report_of_a_started_round_changes_nothing(
    rotation_client, participants, round_number
):
    await rotation_client.plan_rounds()
    expected_plan = (await rotation_client.start_round(2)).json()["plan"]

    response = await rotation_client.start_round(round_number, timedelta(minutes=1))

    assert response.json()["plan"] == expected_plan


async def test_unplanned_round_cannot_start(rotation_client, participants):
    await rotation_client.plan_rounds()

    assert (await rotation_client.start_round(4)).json()["code"] == "rotation_changed"
