"""Keyset pagination over (time, id), newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import DateTime, Select, SQLColumnExpression, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.errors import ApiError, ErrorCode
from sightline.rows import AnyRow
from sightline.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Cursor(NamedTuple):
    """The sort key of the previous page's last item. It holds only values that item shows."""

    time: datetime
    id: UUID


FIRST_PAGE_CURSOR = Cursor(datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))


@dataclass(frozen=True)
class PageRequest:
    cursor: Cursor
    limit: int


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(f"{cursor.time.isoformat()} {cursor.id}".encode()).decode()


def decode_cursor(text: str | None) -> Cursor:
    if not text:
        return FIRST_PAGE_CURSOR
    try:
        time_text, id_text = urlsafe_b64decode(text).decode().split(" ")
        return Cursor(datetime.fromisoformat(time_text).astimezone(UTC), UUID(id_text))
    except (ValueError, OverflowError):
        raise ApiError(ErrorCode.INVALID_INPUT, field="cursor") from None


def paginate_statement(
    statement: AnySelect,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> AnySelect:
    """Add the order, the cursor condition and the limit that `fetch_page` binds."""
    cursor = tuple_(
        bindparam("before_time", type_=DateTime(timezone=True)), bindparam("before_id", type_=Uuid)
    )
    return (
        statement.add_columns(time_column.label("cursor_time"), id_column.label("cursor_id"))
        .where(tuple_(time_column, id_column) < cursor)
        .order_by(time_column.desc(), id_column.desc())
        .limit(bindparam("row_limit"))
    )


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    page: PageRequest,
    parameters: Mapping[str, object],
) -> tuple[Sequence[AnyRow], str | None]:
    """Run a statement built by `paginate_statement`; return its rows and the next page's cursor."""
    result = await session.execute(
        statement,
        {
            **parameters,
            "before_time": page.cursor.time,
            "before_id": page.cursor.id,
            "row_limit": page.limit + 1,
        },
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], encode_cursor(Cursor(last_row.cursor_time, last_row.cursor_id))
