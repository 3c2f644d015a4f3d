"""Keyset pagination. A cursor is the last row's sort value and id, as base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import BeforeValidator, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.errors import InvalidFieldError
from app.schemas import CalendarDate, Instant, RequestModel, remove_unstorable_characters

RowT = TypeVar("RowT")

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_CURSOR_LENGTH = 2000

CURSOR_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(tuple[Annotated[str, BeforeValidator(remove_unstorable_characters)], UUID]),
    int: TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**63)], UUID]),
    date: TypeAdapter(tuple[CalendarDate, UUID]),
    datetime: TypeAdapter(tuple[Instant, UUID]),
}


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    items: list[RowT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    *,
    sort_column: InstrumentedAttribute[Any],
    query: PageQuery,
    is_descending: bool = False,
) -> RowPage[RowT]:
    """Return one page of `statement`, ordered by `sort_column` and then by its table's id."""
    columns = (sort_column, sort_column.class_.id)
    if query.cursor:
        key = tuple_(*columns)
        last_key = decode_cursor(query.cursor, sort_column.type.python_type)
        statement = statement.where(key < last_key if is_descending else key > last_key)

    ordering = [column.desc() if is_descending else column.asc() for column in columns]
    rows = list(await session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return RowPage(rows, next_cursor=None)

    items = rows[: query.limit]
    next_key = [getattr(items[-1], column.key) for column in columns]
    return RowPage(items, next_cursor=urlsafe_b64encode(to_json(next_key)).decode())


def decode_cursor(cursor: str, sort_type: type) -> tuple[object, ...]:
    try:
        return tuple(CURSOR_ADAPTERS[sort_type].validate_json(urlsafe_b64decode(cursor)))
    except ValueError as error:
        raise InvalidFieldError(
            "cursor is not a nextCursor of this list", field="cursor", code="invalid_cursor"
        ) from error
