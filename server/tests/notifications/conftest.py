from datetime import timedelta
from uuid import uuid4

import pytest

from tests.fakes.push_sender import FakePushSender
from wellmet.notifications.jobs import JOBS
from wellmet.notifications.payloads import NewMessagePayload, RoundResultPayload


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def run_jobs(context, clock):
    async def run_notification_jobs(*, at=None):
        if at:
            clock.set_time(at)
        for job in JOBS:
            await job.run(context)

    return run_notification_jobs


@pytest.fixture
def user(client):
    return client.user


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def message_payload(factory):
    sender = await factory.create_attendee(first_name="Idris")
    return NewMessagePayload(
        match_id=uuid4(),
        sender_id=sender.id,
        sender_first_name=sender.first_name,
        chat_expires_at=factory.now + timedelta(days=7),
    )


@pytest.fixture
def result_payload(event):
    return RoundResultPayload.from_event(event, match_count=1)
