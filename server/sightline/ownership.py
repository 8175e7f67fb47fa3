from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.models import ReportRecord
from sightline.rows import fetch_row

SELECT_OWN_REPORT_ID = select(ReportRecord.id).where(
    ReportRecord.id == bindparam("report_id"), ReportRecord.owner_id == bindparam("user_id")
)


async def require_own_report(session: AsyncSession, *, user_id: UUID, report_id: UUID) -> None:
    """Raise `not_found` unless `report_id` exists and belongs to `user_id`."""
    await fetch_row(session, SELECT_OWN_REPORT_ID, {"user_id": user_id, "report_id": report_id})
