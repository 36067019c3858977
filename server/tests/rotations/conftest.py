from datetime import timedelta

import pytest

from wellmet.events.models import PairingFormat


class RotationClient:
    """The staff requests for one event's rotation."""

    def __init__(self, staff_client, event, clock):
        self._client = staff_client
        self._url = f"/staff/events/{event.id}/rotation"
        self._clock = clock

    async def get_plan(self):
        return (await self._client.get(self._url)).json()["plan"]

    async def plan_rounds(self, round_count=3, **body):
        return await self._client.put(
            self._url, json={"roundCount": round_count, "roundMinutes": 5, **body}
        )

    async def start_round(self, round_number, remaining_time=timedelta(minutes=5)):
        ends_at = self._clock.get_time() + remaining_time
        return await self._client.put(
            f"{self._url}/progress",
            json={"roundNumber": round_number, "endsAt": ends_at.isoformat()},
        )


@pytest.fixture
async def event(factory):
    return await factory.create_event(
        starts_at=factory.now, pairing_format=PairingFormat.WOMEN_MEET_MEN
    )


@pytest.fixture
async def participants(factory, event):
    """Maya, Sofia and Niamh, then Tom, Dev and Sam."""
    return await factory.create_participants(event=event, women_count=3, men_count=3)


@pytest.fixture
def rotation_client(staff_client, event, clock):
    return RotationClient(staff_client, event, clock)
