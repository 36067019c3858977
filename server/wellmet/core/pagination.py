"""Keyset pagination. A cursor is the sort key of a page's last row."""

import base64
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json

from wellmet.core.errors import ValidationFailedError
from wellmet.core.schemas import ApiModel, Instant

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MIN_UUID = UUID(int=0)
MAX_UUID = UUID(int=2**128 - 1)

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

TIME_AND_ID_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Instant, UUID])


class Page[T](ApiModel):
    items: list[T]
    next_cursor: str | None


def decode_cursor[K](cursor: str | None, key_type: TypeAdapter[K]) -> K | None:
    """Return the sort key in cursor, or None for the first page."""
    if not cursor:
        return None
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor of this list", fields={"cursor": "invalid"}
        ) from error


def split_page[R](
    rows: Sequence[R], *, limit: int, get_key: Callable[[R], object]
) -> tuple[Sequence[R], str | None]:
    """Split rows, fetched with LIMIT limit + 1, into one page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], base64.urlsafe_b64encode(to_json(get_key(rows[limit - 1]))).decode()
