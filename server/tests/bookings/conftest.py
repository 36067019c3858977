import pytest

from tests.support.payments import CallbackClient


@pytest.fixture
def processor(payment_gateway):
    return payment_gateway.processor


@pytest.fixture
def callbacks(api):
    return CallbackClient(api)


@pytest.fixture
async def event(factory):
    """An event with one seat at 2200 pence, on public sale and a week away."""
    return await factory.create_event(capacity=1)


@pytest.fixture
async def other_client(create_client, factory):
    return await create_client(await factory.create_attendee())
