"""Each example, with malformed and extreme values in one input at a time and then in several.

MALFORMED_INPUT_COUNT is the number of values to try in each input.
"""

import json
import os
from dataclasses import replace
from functools import partial

import hypothesis
import pytest
from hypothesis import strategies

from dev.examples import CATALOGUE
from dev.processor.callbacks import sign_event
from tests.support.live_server import TIMEOUT_SECONDS
from tests.support.malformed_images import UPLOADS
from tests.support.malformed_values import JSON_VALUES, generate_values, resolve_schema
from tests.support.operations import OPERATIONS
from wellmet.chat.schemas import JoinRequest, MessageRequest

PROPERTY_SETTINGS = hypothesis.settings(
    max_examples=int(os.environ.get("MALFORMED_INPUT_COUNT", "20")),
    derandomize=True,
    deadline=None,
    # Shrinking would repeat requests against rows that earlier requests have changed.
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
# It reads raw bytes, so it declares no body.
[CALLBACK_OPERATION] = [item for item in OPERATIONS if item.path == "/payments/confirm"]
BODY_OPERATIONS = [item for item in OPERATIONS if "requestBody" in item.definition]
SERVER_ERROR_CODES = {"internal_error", "service_unavailable"}
SOCKET_REQUEST_TYPES = {"join": JoinRequest, "message": MessageRequest}
WHOLE_BODIES = JSON_VALUES | strategies.binary()
HEADER_VALUES = strategies.builds(
    bytes.__add__, strategies.sampled_from([b"Bearer ", b"t=1,v1=", b""]), strategies.binary()
)


def list_body_inputs(schema):
    return {
        ("body", name): generate_values(property_schema)
        for name, property_schema in resolve_schema(schema)["properties"].items()
    }


def list_route_inputs(operation):
    """Return a strategy for each input, keyed by a field of Example and a name within it."""
    inputs = {
        (parameter["in"], parameter["name"]): generate_values(parameter["schema"])
        for parameter in operation.definition.get("parameters", [])
    }
    content = operation.definition.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        inputs |= list_body_inputs(content["application/json"]["schema"])
    if "multipart/form-data" in content:
        inputs["files", "file"] = UPLOADS
    return inputs


def apply_changes(example, changes):
    for (part, name), value in changes:
        example = replace(example, **{part: {**getattr(example, part), name: value}})
    return example


def draw_change_sets(data, inputs):
    """Return one list of changes for each input, and one list that changes up to three."""
    changes = [(key, data.draw(values, label=str(key))) for key, values in inputs.items()]
    change_sets = [[change] for change in changes]
    if len(changes) > 1:
        change_sets.append(data.draw(strategies.permutations(changes))[:3])
    return change_sets


@pytest.fixture
def send_changed_example(example_factory, send_example, operation):
    route = str(operation)
    example = None

    async def change_and_send(change_example):
        nonlocal example
        example = example or await CATALOGUE.routes[route](example_factory)
        response = await send_example(route, change_example(example))
        # After an accepted write or a rate limit, the example may no longer be valid.
        if (response.is_success and operation.method != "GET") or response.status_code == 429:
            example = None
        return response

    return change_and_send


@pytest.mark.parametrize("operation", list(filter(list_route_inputs, OPERATIONS)), ids=str)
@PROPERTY_SETTINGS
@hypothesis.given(data=strategies.data())
async def test_malformed_value_gives_no_server_error(send_changed_example, operation, data):
    for changes in draw_change_sets(data, list_route_inputs(operation)):
        response = await send_changed_example(partial(apply_changes, changes=changes))

        assert not response.is_server_error, changes


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@PROPERTY_SETTINGS
@hypothesis.given(value=HEADER_VALUES)
async def test_malformed_header_gives_no_server_error(send_changed_example, operation, value):
    headers = dict.fromkeys(["Authorization", "Content-Type", "Range", "Stripe-Signature"], value)

    response = await send_changed_example(partial(replace, headers=headers))

    assert not response.is_server_error


@pytest.mark.parametrize("operation", [*BODY_OPERATIONS, CALLBACK_OPERATION], ids=str)
@PROPERTY_SETTINGS
@hypothesis.given(body=WHOLE_BODIES)
async def test_malformed_body_gives_no_server_error(send_changed_example, operation, body):
    response = await send_changed_example(partial(replace, body=body))

    assert not response.is_server_error


@pytest.mark.parametrize("operation", [CALLBACK_OPERATION], ids=str)
@PROPERTY_SETTINGS
@hypothesis.given(value=JSON_VALUES)
async def test_malformed_signed_callback_gives_no_server_error(
    send_changed_example, settings, operation, value
):
    def change_and_sign(example, name):
        event = json.loads(example.body)
        parent = event if name in event else event["data"]["object"]
        parent[name] = value
        body, headers = sign_event(event, settings.stripe_webhook_secret.get_secret_value())
        return replace(example, body=body.encode(), headers=headers)

    for name in ("type", "data", "id", "payment_intent", "amount_total", "currency"):
        response = await send_changed_example(partial(change_and_sign, name=name))

        assert not response.is_server_error, name


@pytest.fixture
async def socket_example(example_factory, event):
    return await CATALOGUE.socket_events[event](example_factory)


@pytest.fixture
async def call_socket(connect_socket, socket_example, clock, event):
    socket = await connect_socket(socket_example.token)

    async def call_event(arguments):
        # Stays below the rate limit, which would refuse a message before it is delivered.
        clock.advance_time(seconds=2)
        return await socket.call(event, arguments, timeout=TIMEOUT_SECONDS)

    return call_event


@pytest.mark.parametrize("event", CATALOGUE.socket_events)
@PROPERTY_SETTINGS
@hypothesis.given(data=strategies.data())
async def test_malformed_socket_value_gets_an_ack(call_socket, socket_example, event, data):
    inputs = list_body_inputs(SOCKET_REQUEST_TYPES[event].model_json_schema())
    for changes in draw_change_sets(data, inputs):
        ack = await call_socket(apply_changes(socket_example, changes).body)

        assert ack.get("code") not in SERVER_ERROR_CODES, changes


@pytest.mark.parametrize("event", CATALOGUE.socket_events)
@PROPERTY_SETTINGS
@hypothesis.given(arguments=strategies.lists(WHOLE_BODIES, max_size=3).map(tuple))
async def test_malformed_socket_arguments_get_an_ack(call_socket, event, arguments):
    ack = await call_socket(arguments)

    assert ack["code"] == "validation_failed"
