from email.message import EmailMessage

import pytest

from tests.fakes.push_sender import FakePushSender
from wellmet.notifications.jobs import JOBS
from wellmet.notifications.payloads import RoundResultPayload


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
def message_payload(factory, event):
    return factory.build_sample_payload("new_message", event)


@pytest.fixture
def result_payload(event):
    return RoundResultPayload.from_event(event, match_count=1)


@pytest.fixture
def message():
    message = EmailMessage()
    message["From"] = "hello@wellmet.test"
    message["To"] = "maya@wellmet.test"
    message.set_content("Hello")
    return message
