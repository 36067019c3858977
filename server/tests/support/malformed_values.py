"""Hypothesis strategies for malformed and extreme values of a JSON schema."""

import base64
import json
from uuid import UUID

from hypothesis import strategies

from tests.support.operations import OPENAPI

EXTREME_NUMBERS = [0, -1, 2**31 - 1, 2**31, 2**63 - 1, 2**63, -(2**63) - 1, 10**40, 1e308, 0.5]
EXTREME_TEXTS = [
    *("", " ", "\r\n", "a\x00b", "\ud800", "\U0010ffff", "\u202e", "\x1c\x1c", "\u0301\u0301"),
    *("ß" * 30, "\ufdfa" * 30, "😀" * 30, "x" * 5000, "9" * 5000),
    *("%", "_", "\\", "'", '"', "{0}", "{{7}}", "%s", "<b>", "../..", "null", "NaN", "٣"),
]
EXTREME_DATES = ["0001-01-01", "1900-01-01", "2000-01-01", "2096-02-29", "2099-12-31", "9999-12-31"]

NUMBERS = strategies.sampled_from(EXTREME_NUMBERS) | strategies.floats()
TEXTS = strategies.sampled_from(EXTREME_TEXTS) | strategies.text(strategies.characters())
IDS = (strategies.uuids() | strategies.sampled_from([UUID(int=0), UUID(int=2**128 - 1)])).map(str)
DATES = strategies.sampled_from(EXTREME_DATES) | strategies.dates().map(str)
INSTANTS = strategies.builds(
    "{}T{}{}".format,
    DATES,
    strategies.sampled_from(["00:00:00", "23:59:59.999999"]),
    strategies.sampled_from(["Z", "+23:59", "-23:59", ""]),
)
EMAILS = strategies.builds(
    str.format, strategies.sampled_from(["{}@wellmet.test", "maya@{}.test"]), TEXTS
)
SCALARS = strategies.sampled_from([None, True, *EXTREME_NUMBERS, *EXTREME_TEXTS])
JSON_VALUES = strategies.one_of(
    SCALARS,
    strategies.lists(SCALARS, max_size=3),
    strategies.dictionaries(TEXTS, SCALARS, max_size=3),
)
# The shapes of the sort keys that the lists use.
SORT_KEYS = strategies.one_of(
    NUMBERS,
    IDS,
    strategies.tuples(INSTANTS, IDS),
    strategies.tuples(TEXTS, IDS),
    strategies.tuples(strategies.booleans() | NUMBERS, TEXTS, IDS),
)
CURSORS = SORT_KEYS.map(lambda key: base64.urlsafe_b64encode(json.dumps(key).encode()).decode())

_VALUES_BY_FORMAT = {"uuid": IDS, "date": DATES, "date-time": INSTANTS}
_VALUES_BY_TITLE = {"Cursor": CURSORS, "Email": EMAILS, "Timezone": strategies.timezone_keys()}


def resolve_schema(schema):
    """Follow references and drop the null alternative of an optional value."""
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if "anyOf" in schema:
        return {"title": schema.get("title"), **resolve_schema(schema["anyOf"][0])}
    return schema


def _generate_edge_values(unresolved_schema):
    """Return values of the schema's own type, which tend to pass validation and reach the SQL."""
    schema = resolve_schema(unresolved_schema)
    match schema:
        case {"enum": members}:
            return strategies.sampled_from(members)
        case {"format": name}:
            return _VALUES_BY_FORMAT[name]
        case {"title": title} if title in _VALUES_BY_TITLE:
            return _VALUES_BY_TITLE[title]
        case {"type": "string", "maxLength": max_length}:
            return TEXTS | TEXTS.map(lambda text: (text * max_length)[:max_length])
        case {"type": "integer", "minimum": minimum}:
            maximum = int(schema.get("maximum") or schema["exclusiveMaximum"] - 1)
            return strategies.sampled_from([int(minimum), maximum, int(minimum) - 1, maximum + 1])
        case {"type": "integer"}:
            return NUMBERS
        case {"type": "boolean"}:
            return strategies.booleans()
        case {"type": "array", "items": item_schema}:
            items = _generate_edge_values(item_schema)
            max_count = schema.get("maxItems", 1000)
            return strategies.lists(items) | items.map(lambda item: [item] * max_count)
        case {"propertyNames": key_schema, "additionalProperties": value_schema}:
            return strategies.dictionaries(
                _generate_edge_values(key_schema), _generate_edge_values(value_schema)
            )
    return TEXTS


def generate_values(schema):
    """Return the schema's edge values and values of any other type, about equally often."""
    alternatives = [_generate_edge_values(schema), JSON_VALUES]
    return strategies.sampled_from(alternatives).flatmap(lambda alternative: alternative)
