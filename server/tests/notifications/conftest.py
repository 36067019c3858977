from datetime import timedelta
from uuid import uuid4

import pytest

from wellmet.notifications.payloads import NewMessagePayload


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
