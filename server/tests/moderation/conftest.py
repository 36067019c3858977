import pytest

from wellmet.users.models import Gender


@pytest.fixture
async def other_client(create_client, factory):
    return await create_client(await factory.create_attendee(first_name="Tom", gender=Gender.MAN))


@pytest.fixture
async def match(client, other_client, factory):
    return await factory.create_match(user=client.user, other_user=other_client.user)


@pytest.fixture
def create_shared_event(client, other_client, factory):
    """Return a function that creates an event with open picks, and both users checked in."""

    async def create_event(**columns):
        event = await factory.create_ended_event(**columns)
        await factory.create_checked_in_booking(event=event, user=client.user)
        await factory.create_checked_in_booking(event=event, user=other_client.user)
        return event

    return create_event
