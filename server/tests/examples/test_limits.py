"""A request past a limit is refused with a message that names the limit.

tests/core/test_http.py has the JSON body limit, and tests/auth those on sign-in codes.
"""

from dataclasses import replace
from io import BytesIO

import pytest
from PIL import Image

from dev.examples import CATALOGUE
from tests.support.live_server import wait_until
from tests.support.matching import send_message
from tests.support.operations import OPERATIONS

MEGABYTE = 1024 * 1024
PAGINATED_ROUTES = [
    str(operation)
    for operation in OPERATIONS
    if any(item["name"] == "cursor" for item in operation.definition.get("parameters", []))
]


async def upload_photo(client, content):
    return await client.post("/photos", files={"file": ("photo.png", content)})


@pytest.mark.parametrize("route", PAGINATED_ROUTES)
async def test_page_size_is_limited_to_100(example_factory, send_example, route):
    example = await CATALOGUE.routes[route](example_factory)

    response = await send_example(route, replace(example, query={"limit": 101}))

    assert response.status_code == 422
    assert response.json()["message"] == "limit: Input should be less than or equal to 100"


@pytest.mark.parametrize("route", ["POST /staff/events", "PATCH /staff/events/{event_id}"])
async def test_capacity_is_limited_to_5000(example_factory, send_example, route):
    example = await CATALOGUE.routes[route](example_factory)

    response = await send_example(route, replace(example, body=example.body | {"capacity": 5001}))

    assert response.status_code == 422
    assert response.json()["message"] == "capacity: Input should be less than or equal to 5000"


async def test_photo_is_limited_to_10_mb(client):
    response = await upload_photo(client, bytes(10 * MEGABYTE + 1))

    assert response.status_code == 413
    assert "MAX_PHOTO_BYTES=10485760" in response.json()["message"]


async def test_upload_is_not_read_past_its_limit(client):
    sent_megabytes = 0

    async def generate_chunks():
        nonlocal sent_megabytes
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="photo.png"\r\n\r\n'
        while sent_megabytes < 100:
            sent_megabytes += 1
            yield bytes(MEGABYTE)

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post("/photos", content=generate_chunks(), headers=headers)

    assert (response.status_code, sent_megabytes) == (413, 11)
    assert "max_bytes=" in response.json()["message"]


async def test_photo_over_50_megapixels_is_refused_by_its_header_alone(client):
    output = BytesIO()
    Image.new("1", (10_000, 5001)).save(output, "PNG")

    response = await upload_photo(client, output.getvalue()[:100])

    assert response.status_code == 413
    assert "MAX_PIXEL_COUNT=50000000" in response.json()["message"]


async def test_uploads_are_limited_to_60_an_hour(client):
    for _ in range(60):
        await upload_photo(client, b"not an image")

    response = await upload_photo(client, b"not an image")

    assert response.status_code == 429
    assert response.json()["message"] == "photo_uploads_per_user is limited to 60 in 3600 s"


async def test_chat_is_limited_to_60_messages_a_minute(client, factory, connect_socket):
    match = await factory.create_match(user=client.user)
    socket = await connect_socket(client.token)
    for _ in range(60):
        await send_message(socket, match)

    ack = await send_message(socket, match)

    assert ack["message"] == "chat_messages is limited to 60 in 60 s"


async def test_socket_packet_over_64_kb_closes_the_connection(client, connect_socket):
    socket = await connect_socket(client.token)

    await socket.emit("message", {"text": "x" * 64 * 1024})

    await wait_until(lambda: not socket.connected)
