import pytest


@pytest.fixture
async def event(factory, client):
    """An event whose picks are open, at which client is checked in."""
    event = await factory.create_ended_event()
    await factory.create_checked_in_booking(event=event, user=client.user)
    return event


@pytest.fixture
async def other_client(factory, create_client, event):
    """Signed in as Tom, who is checked in at event."""
    return await create_client(await factory.create_checked_in_attendee(event=event))
