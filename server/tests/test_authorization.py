"""Every operation in the OpenAPI file needs a session, unless it is listed here as public."""

import re
from uuid import uuid4

import pytest

from tests.support.operations import OPENAPI, OPERATIONS

PUBLIC_OPERATIONS = {
    "GET /covers/{photo_id}/{size}",
    "GET /health",
    "GET /legal-documents/{document_id}",
    "GET /legal/{document_id}",
    "GET /operator",
    "GET /payments/return",
    "GET /share/covers/{event_type}",
    "GET /share/events/{event_id}",
    "GET /share/font",
    "POST /auth/request",
    "POST /auth/verify",
}
# These need a signature instead of a session. The value is the status without one.
SIGNED_OPERATIONS = {
    "GET /events/{event_id}/calendar.ics": 403,
    "GET /exports/{session_id}": 403,
    "GET /photos/{photo_id}/{size}": 403,
    "POST /payments/confirm": 400,
}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
STAFF_OPERATIONS = [item for item in OPERATIONS if item.path.startswith("/staff/")]


async def call_operation(client, operation):
    return await client.request(operation.method, re.sub(r"{\w+}", str(uuid4()), operation.path))


def test_openapi_file_matches_the_routes(shared_api):
    assert shared_api.openapi() == OPENAPI


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_anonymous_caller_is_refused(anonymous_client, operation):
    response = await call_operation(anonymous_client, operation)

    assert response.status_code == SIGNED_OPERATIONS.get(str(operation), 401)


@pytest.mark.parametrize("operation", STAFF_OPERATIONS, ids=str)
async def test_attendee_is_refused_on_a_staff_route(client, operation):
    response = await call_operation(client, operation)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")
