"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.errors import InvalidRequestError
from pacefolk.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
# Converting a time in year 1 or 9999 to UTC can overflow.
CURSOR_YEARS = range(2, 9999)

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT", bound=tuple[Any, ...])


class Page(ApiModel, Generic[ItemT]):
    """Subclass it to name the schema: class RunPage(Page[RunSummary])."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


@dataclass(frozen=True)
class Keyset:
    """A unique sort order: its non-null columns and the adapter that validates a cursor.

    Example: Keyset((Run.starts_at, Run.id), TypeAdapter(tuple[AwareDatetime, UUID]))
    """

    columns: Sequence[SQLColumnExpression[Any]]
    cursor_adapter: TypeAdapter[Any]
    is_descending: bool = False


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(list(sort_key))).decode()


def decode_cursor(cursor: str, adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        sort_key = adapter.validate_json(urlsafe_b64decode(cursor))
        if any(
            isinstance(value, datetime) and value.year not in CURSOR_YEARS for value in sort_key
        ):
            raise ValueError(f"year is not in {CURSOR_YEARS}")
        return sort_key
    except ValueError as error:
        raise InvalidRequestError("cursor is not a nextCursor value of this list") from error


async def fetch_page(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], keyset: Keyset, page: PageRequest
) -> tuple[list[tuple[Any, ...]], str | None]:
    """Return one page of the statement's rows in keyset order, and the next page's cursor."""
    if page.cursor is not None:
        sort_key = tuple_(*keyset.columns)
        boundary = decode_cursor(page.cursor, keyset.cursor_adapter)
        statement = statement.where(
            sort_key < boundary if keyset.is_descending else sort_key > boundary
        )
    ordering = [column.desc() if keyset.is_descending else column for column in keyset.columns]
    statement = statement.add_columns(*keyset.columns).order_by(*ordering).limit(page.limit + 1)
    rows = (await session.execute(statement)).all()

    key_length = len(keyset.columns)
    has_next_page = len(rows) > page.limit
    next_cursor = encode_cursor(rows[page.limit - 1][-key_length:]) if has_next_page else None
    return [tuple(row[:-key_length]) for row in rows[: page.limit]], next_cursor
