"""Finding members by a prefix of their first name or e-mail address."""

import sys
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, String, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.core.context import AppContext
from wellmet.core.pagination import Page, decode_cursor, split_page
from wellmet.core.schemas import Text
from wellmet.moderation.models import EMAIL_SEARCH_KEY, NAME_SEARCH_KEY
from wellmet.moderation.responses import build_member_summary
from wellmet.moderation.schemas import MemberSearchQuery, MemberSummary
from wellmet.users.models import User


class SearchPosition(NamedTuple):
    is_name_match: bool
    search_key: Text
    user_id: UUID


_CURSOR_KEY = TypeAdapter(SearchPosition)


async def search_members(context: AppContext, query: MemberSearchQuery) -> Page[MemberSummary]:
    """List the members whose name matches, then the others whose address matches.

    Each group is one range of an index, so the time does not depend on the number of matches.
    """
    position = decode_cursor(query.cursor, _CURSOR_KEY)
    matches: list[tuple[User, SearchPosition]] = []
    async with context.database.open_read_session() as session:
        if position is None or position.is_name_match:
            matches += await _list_matches(session, query, position, is_name_match=True)
        if len(matches) <= query.limit:
            matches += await _list_matches(session, query, position, is_name_match=False)

    page, next_cursor = split_page(matches, limit=query.limit, get_key=lambda match: match[1])
    now = context.clock.get_time()
    items = [build_member_summary(context.settings, user, now=now) for user, _ in page]
    return Page(items=items, next_cursor=next_cursor)


async def _list_matches(
    session: AsyncSession,
    query: MemberSearchQuery,
    position: SearchPosition | None,
    *,
    is_name_match: bool,
) -> list[tuple[User, SearchPosition]]:
    key = NAME_SEARCH_KEY if is_name_match else EMAIL_SEARCH_KEY
    statement = select(User, key).where(_has_prefix(key, query.search))
    if not is_name_match:
        statement = statement.where(_has_prefix(NAME_SEARCH_KEY, query.search).is_not(True))
    if position and position.is_name_match == is_name_match:
        statement = statement.where(tuple_(key, User.id) > (position.search_key, position.user_id))
    rows = await session.execute(statement.order_by(key, User.id).limit(query.limit + 1))
    return [(user, SearchPosition(is_name_match, value, user.id)) for user, value in rows]


def _has_prefix(key: ColumnElement[str], search: str) -> ColumnElement[bool]:
    """Match a prefix as a range. Unlike LIKE, a range uses the index in a prepared statement."""
    prefix = func.fold_search_text(search, type_=String)
    return key.between(prefix, prefix.concat(chr(sys.maxunicode)))
