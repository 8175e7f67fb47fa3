"""Looks up the resource that an earlier request with the same Idempotency-Key created."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

IDEMPOTENCY_KEY_PATTERN = r"^[ -~]{1,200}$"


async def find_created_id(
    session: AsyncSession,
    creator_column: InstrumentedAttribute[UUID],
    *,
    user_id: UUID,
    idempotency_key: str | None,
) -> UUID | None:
    """Search the table of `creator_column`. The caller must hold the lock of `lock_user`."""
    if idempotency_key is None:
        return None
    return await session.scalar(
        _build_lookup(creator_column), {"user_id": user_id, "idempotency_key": idempotency_key}
    )


@cache
def _build_lookup(creator_column: InstrumentedAttribute[UUID]) -> Select[UUID]:
    columns = creator_column.table.columns
    return select(columns.id).where(
        creator_column == bindparam("user_id"),
        columns.idempotency_key == bindparam("idempotency_key"),
    )
