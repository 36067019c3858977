import pytest


@pytest.fixture
async def other_client(factory, create_client):
    return await create_client(await factory.create_attendee(first_name="Tom"))


@pytest.fixture
async def match(factory, client, other_client):
    return await factory.create_match(user=client.user, other_user=other_client.user)


@pytest.fixture
async def socket(connect_socket, client):
    return await connect_socket(client.token)


@pytest.fixture
async def other_socket(connect_socket, other_client):
    return await connect_socket(other_client.token)
