"""Reads reports as their owner sees them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.media.queries import list_report_voice_attachments, select_photos
from sightline.models import OfferRecord, PhotoRecord, ReportRecord, VerificationLinkRecord
from sightline.pagination import PageRequest, fetch_page, paginate_statement
from sightline.reports.columns import ColumnValues
from sightline.reports.rules import EDIT_WINDOW, convert_to_local_time
from sightline.reports.schemas import AppealStatus, Report, ReportPage, SharedView
from sightline.rows import AnyRow, convert_to_dicts, fetch_row
from sightline.visibility import IS_MATCH_VISIBLE, IS_OFFER_VISIBLE_TO_REPORTER, VIEWER_ID

MATCH_COUNT = select(func.count()).where(IS_MATCH_VISIBLE).correlate(ReportRecord)
OFFER_COUNT = select(func.count()).where(
    OfferRecord.report_id == ReportRecord.id, IS_OFFER_VISIBLE_TO_REPORTER
)
HAS_VERIFICATION_LINK = exists().where(VerificationLinkRecord.report_id == ReportRecord.id)

SELECT_OWN_REPORTS = select(
    ReportRecord.id,
    ReportRecord.idempotency_key,
    ReportRecord.case_number,
    ReportRecord.occurred_at,
    ReportRecord.utc_offset_minutes,
    ReportRecord.lat,
    ReportRecord.lng,
    ReportRecord.description,
    ReportRecord.vehicle_type,
    ReportRecord.vehicle_colour,
    ReportRecord.plate_hash,
    ReportRecord.plate_version,
    ReportRecord.share_description_with_matches,
    ReportRecord.seek_witnesses,
    ReportRecord.appeal_expires_at,
    MATCH_COUNT.label("match_count"),
    OFFER_COUNT.label("offer_count"),
    select_photos(PhotoRecord.report_id == ReportRecord.id),
    HAS_VERIFICATION_LINK.label("has_verification_link"),
    ReportRecord.created_at,
    ReportRecord.updated_at,
    ReportRecord.content_edited_at,
).where(ReportRecord.owner_id == VIEWER_ID)

SELECT_OWN_REPORT = SELECT_OWN_REPORTS.where(ReportRecord.id == bindparam("report_id"))
COUNT_OWN_REPORTS = select(func.count()).where(ReportRecord.owner_id == VIEWER_ID).correlate(None)
SELECT_OWN_REPORT_PAGE = paginate_statement(
    SELECT_OWN_REPORTS.add_columns(COUNT_OWN_REPORTS.label("total_count")),
    ReportRecord.occurred_at,
    ReportRecord.id,
)

SELECT_SHARED_VIEW = SELECT_OWN_REPORT.with_only_columns(
    ReportRecord.masked_description.label("description"),
    ReportRecord.rounded_occurred_at.label("occurred_at"),
    ReportRecord.cell_lat,
    ReportRecord.cell_lng,
    ReportRecord.vehicle_type,
    ReportRecord.vehicle_colour,
)


async def get_own_report(
    session: AsyncSession, *, owner_id: UUID, report_id: UUID, now: datetime
) -> Report:
    row = await fetch_row(
        session, SELECT_OWN_REPORT, {"viewer_id": owner_id, "report_id": report_id}
    )
    [report] = await _build_reports(session, [row], now=now)
    return report


async def list_own_reports(
    session: AsyncSession, *, owner_id: UUID, page: PageRequest, now: datetime
) -> ReportPage:
    parameters = {"viewer_id": owner_id}
    rows, next_cursor = await fetch_page(session, SELECT_OWN_REPORT_PAGE, page, parameters)
    total_count = (
        rows[0].total_count if rows else await session.scalar(COUNT_OWN_REPORTS, parameters)
    )
    return ReportPage(
        items=await _build_reports(session, rows, now=now),
        next_cursor=next_cursor,
        total_count=total_count,
    )


async def get_shared_view(session: AsyncSession, *, owner_id: UUID, report_id: UUID) -> SharedView:
    row = await fetch_row(
        session, SELECT_SHARED_VIEW, {"viewer_id": owner_id, "report_id": report_id}
    )
    return SharedView.model_validate(row._asdict())


def build_new_report(values: ColumnValues, *, match_count: int, now: datetime) -> Report:
    """Return the report that was just inserted with `values`, without reading it back."""
    related_values = {
        "match_count": match_count,
        "offer_count": 0,
        "has_verification_link": False,
        "photos": [],
        "voice_attachments": [],
    }
    return _build_report(values | related_values, now=now)


async def _build_reports(
    session: AsyncSession, rows: Sequence[AnyRow], *, now: datetime
) -> list[Report]:
    reports = convert_to_dicts(rows)
    report_ids = [values["id"] for values in reports]
    voice_attachments = await list_report_voice_attachments(session, report_ids=report_ids)
    for values in reports:
        values["voice_attachments"] = voice_attachments[values["id"]]
    return [_build_report(values, now=now) for values in reports]


def _build_report(values: ColumnValues, *, now: datetime) -> Report:
    derived_values = {
        "status": "active",
        "occurred_at": convert_to_local_time(values["occurred_at"], values["utc_offset_minutes"]),
        "has_plate": values["plate_hash"] is not None,
        "appeal_status": _get_appeal_status(values, now=now),
        "appeal_closes_at": values["appeal_expires_at"],
        "editable_until": values["created_at"] + EDIT_WINDOW,
    }
    return Report.model_validate(values | derived_values)


def _get_appeal_status(values: ColumnValues, *, now: datetime) -> AppealStatus:
    if values["appeal_expires_at"] is None:
        return AppealStatus.NONE
    is_open = values["seek_witnesses"] and now < values["appeal_expires_at"]
    return AppealStatus.OPEN if is_open else AppealStatus.CLOSED
