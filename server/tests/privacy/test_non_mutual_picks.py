"""Plays one round twice, with and without Callum's pick of Amara, and compares what others see."""

from typing import NamedTuple

import pytest

from dev.databases import delete_all_rows
from dev.jobs import run_all_jobs
from tests.fakes.clock import START_TIME
from tests.fakes.push_sender import FakePushSender
from tests.support.transcript import Transcript
from wellmet.users.models import Gender


class RoundTranscripts(NamedTuple):
    attendee: list[str]
    staff: list[str]


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def play_round(context, factory, create_client, clock, mailer):
    async def play_and_record(*, has_non_mutual_pick, has_mutual_pick):
        await delete_all_rows(context.database)
        clock.set_time(START_TIME)
        mailer.messages.clear()
        event = await factory.create_ended_event()

        async def create_attendee_client(first_name, gender, badge_number):
            email = f"{first_name.lower()}@example.com"
            user = await factory.create_attendee(first_name=first_name, gender=gender, email=email)
            await factory.create_checked_in_booking(
                event=event, user=user, badge_number=badge_number
            )
            return await create_client(user)

        amara = await create_attendee_client("Amara", Gender.WOMAN, badge_number=1)
        ben = await create_attendee_client("Ben", Gender.MAN, badge_number=2)
        callum = await create_attendee_client("Callum", Gender.MAN, badge_number=3)
        staff = await create_client(await factory.create_staff(email="staff@example.com"))
        transcripts = [Transcript(context, viewer) for viewer in (amara, staff)]

        async def record_state():
            await run_all_jobs(context)
            for transcript in transcripts:
                await transcript.record_state()

        async def submit_picks(picker, picked_clients):
            body = {"userIds": [str(picked.user.id) for picked in picked_clients]}
            (await picker.put(f"/events/{event.id}/picks", json=body)).raise_for_status()

        await submit_picks(callum, [amara] if has_non_mutual_pick else [])
        await submit_picks(ben, [amara] if has_mutual_pick else [])
        await record_state()
        clock.advance_time(minutes=10)
        await submit_picks(amara, [ben])
        (await staff.post(f"/staff/events/{event.id}/close-round")).raise_for_status()
        await record_state()
        clock.advance_time(days=8)
        await record_state()
        return RoundTranscripts(
            *[await transcript.fetch_normalized_lines() for transcript in transcripts]
        )

    return play_and_record


@pytest.mark.parametrize("has_mutual_pick", [True, False])
async def test_non_mutual_pick_changes_nothing_for_its_target_or_for_staff(
    play_round, has_mutual_pick
):
    with_pick = await play_round(has_non_mutual_pick=True, has_mutual_pick=has_mutual_pick)
    without_pick = await play_round(has_non_mutual_pick=False, has_mutual_pick=has_mutual_pick)

    assert with_pick.attendee == without_pick.attendee
    assert with_pick.staff == without_pick.staff


async def test_transcripts_detect_a_mutual_pick(play_round):
    with_pick = await play_round(has_non_mutual_pick=False, has_mutual_pick=True)
    without_pick = await play_round(has_non_mutual_pick=False, has_mutual_pick=False)

    assert with_pick.attendee != without_pick.attendee
