import pytest

from dev.examples.factory import ExampleFactory
from dev.examples.requests import build_request


@pytest.fixture
def example_factory(context):
    return ExampleFactory(context, row_count=1)


@pytest.fixture
def send_example(anonymous_client, settings):
    async def send_request(route, example):
        return await anonymous_client.send(
            build_request(route, example, base_url=settings.public_url)
        )

    return send_request
