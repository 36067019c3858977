"""The parts of an example request, and their encoding as HTTP."""

import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

import httpx


@dataclass(frozen=True)
class Example:
    token: str | None = None
    path: Mapping[str, object] = field(default_factory=dict)
    query: Mapping[str, object] = field(default_factory=dict)
    headers: Mapping[str, str | bytes] = field(default_factory=dict)
    # Bytes are sent as they are, and anything else as JSON. For a socket event, its payload.
    body: object = None
    # A file name and content for each multipart field.
    files: Mapping[str, tuple[str, bytes]] = field(default_factory=dict)


def parse_query(url: str) -> dict[str, str]:
    return dict(httpx.URL(url).params)


def _encode_parameter(value: object) -> bytes:
    return str(value).encode(errors="surrogatepass")


def build_request(route: str, example: Example, *, base_url: str) -> httpx.Request:
    method, path_template = route.split()
    path = path_template.format_map(
        {name: quote(_encode_parameter(value), safe="") for name, value in example.path.items()}
    )
    query = urlencode({name: _encode_parameter(value) for name, value in example.query.items()})
    headers = {"Authorization": f"Bearer {example.token}"} if example.token else {}
    content = example.body
    if content is not None:
        headers["Content-Type"] = "application/json"
        if not isinstance(content, bytes):
            content = json.dumps(content, default=str)
    return httpx.Request(
        method,
        f"{base_url}{path}?{query}",
        headers={**headers, **example.headers},
        content=content,
        files=example.files,
    )
