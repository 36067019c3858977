"""The operations in the committed OpenAPI file."""

import json
from typing import NamedTuple

from dev.export_openapi import OPENAPI_PATH


class Operation(NamedTuple):
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"


OPENAPI = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
