import socket
from dataclasses import replace

import pytest

from wellmet.core.database import Database

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_is_ok_when_the_database_answers(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_health_is_503_when_the_database_is_down(anonymous_client, api, context):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        database = Database(f"postgresql://127.0.0.1:{closed_port.getsockname()[1]}/wellmet")
        api.state.context = replace(context, database=database)

        response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_response_has_the_server_time(anonymous_client, clock):
    response = await anonymous_client.get("/health")

    assert int(response.headers["X-Server-Time"]) == clock.get_time().timestamp() * 1000


async def test_each_response_has_its_own_request_id(anonymous_client):
    responses = [await anonymous_client.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2


async def test_phones_may_not_cache_api_responses(client):
    assert (await client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_unknown_route_has_the_standard_error_body(anonymous_client):
    assert (await anonymous_client.get("/unknown")).json()["code"] == "not_found"


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\x00", b"[" * 60_000, b'{"email": "\\ud800"}'], ids=range(4)
)
async def test_malformed_json_is_refused(anonymous_client, body):
    response = await anonymous_client.post("/auth/request", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] in ("bad_request", "validation_failed")


async def test_reading_stops_at_the_body_limit(anonymous_client):
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        for _ in range(1000):
            sent_chunk_count += 1
            yield b" " * 1024

    response = await anonymous_client.post(
        "/auth/request", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert (response.status_code, sent_chunk_count) == (413, 65)
    assert "65536" in response.json()["message"]
