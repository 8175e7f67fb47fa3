from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import Executable, Row
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.errors import ApiError, ErrorCode

AnyRow = Row[*tuple[Any, ...]]


async def fetch_row(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> AnyRow:
    """Return the first row of `statement`, or raise `not_found`."""
    result = await session.execute(statement, parameters)
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return row


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    """Equivalent to calling `Row._asdict` on each row, and several times faster."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]
