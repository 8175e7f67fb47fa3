"""Creates, edits and deletes reports."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, delete, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.errors import ApiError, ErrorCode
from sightline.idempotency import find_created_id
from sightline.locks import lock_user
from sightline.matches.locks import lock_matching
from sightline.matches.matching import (
    SELECT_MATCHABLE_REPORTS,
    create_matches,
    publish_match_removals,
    recompute_matches,
)
from sightline.matches.rules import MatchableReport
from sightline.models import RateLimitKind, ReportRecord
from sightline.offers.events import SELECT_WITNESSES_BY_REPORTS, publish_offer_events
from sightline.rate_limits import consume_daily_limit
from sightline.reports.columns import (
    CRITERIA_COLUMNS,
    ColumnValues,
    build_changed_columns,
    build_new_columns,
)
from sightline.reports.queries import build_new_report, get_own_report
from sightline.reports.rules import EDIT_WINDOW, convert_to_local_time, generate_case_number
from sightline.reports.schemas import Report, ReportCreate, ReportUpdate
from sightline.rows import fetch_row
from sightline.visibility import MATCH_SIDES

INSERT_REPORT = (
    insert(ReportRecord)
    .on_conflict_do_nothing(index_elements=[ReportRecord.case_number])
    .returning(ReportRecord.id)
)
SELECT_STORED_COLUMNS = select(ReportRecord.__table__).where(
    ReportRecord.id == bindparam("report_id"), ReportRecord.owner_id == bindparam("owner_id")
)


async def create_report(
    session: AsyncSession,
    *,
    owner_id: UUID,
    body: ReportCreate,
    idempotency_key: str | None,
    pepper: str,
    now: datetime,
) -> Report:
    existing_report = await find_created_report(
        session, owner_id=owner_id, idempotency_key=idempotency_key, now=now
    )
    if existing_report is not None:
        return existing_report

    values = await build_new_columns(body, pepper=pepper, now=now)
    values |= {"id": uuid4(), "owner_id": owner_id, "idempotency_key": idempotency_key}
    await consume_daily_limit(session, user_id=owner_id, kind=RateLimitKind.REPORT, now=now)

    report = _build_matchable_report(values)
    await lock_matching(session, [report])
    values["case_number"] = await _insert_with_case_number(session, values)
    matched_report_ids = await create_matches(session, report, now=now)
    return build_new_report(values, match_count=len(matched_report_ids), now=now)


async def find_created_report(
    session: AsyncSession, *, owner_id: UUID, idempotency_key: str | None, now: datetime
) -> Report | None:
    """Lock the owner, which waits for a creation in progress, and look up `idempotency_key`."""
    await lock_user(session, user_id=owner_id)
    report_id = await find_created_id(
        session, ReportRecord.owner_id, user_id=owner_id, idempotency_key=idempotency_key
    )
    if report_id is None:
        return None
    return await get_own_report(session, owner_id=owner_id, report_id=report_id, now=now)


async def update_report(
    session: AsyncSession,
    *,
    owner_id: UUID,
    report_id: UUID,
    body: ReportUpdate,
    pepper: str,
    now: datetime,
) -> Report:
    stored = await _load_for_update(session, owner_id=owner_id, report_id=report_id)
    if now > stored["created_at"] + EDIT_WINDOW:
        raise ApiError(ErrorCode.EDIT_WINDOW_CLOSED)

    changes = await build_changed_columns(body, stored, pepper=pepper, now=now)
    if changes.keys() & CRITERIA_COLUMNS:
        edited_report = _build_matchable_report(stored | changes)
        await lock_matching(session, [_build_matchable_report(stored), edited_report])
        await recompute_matches(session, edited_report, now=now)
    if changes:
        await _update_columns(session, report_id, changes)
    return await get_own_report(session, owner_id=owner_id, report_id=report_id, now=now)


async def close_appeal(
    session: AsyncSession, *, owner_id: UUID, report_id: UUID, now: datetime
) -> Report:
    stored = await _load_for_update(session, owner_id=owner_id, report_id=report_id)
    if stored["seek_witnesses"]:
        await _update_columns(session, report_id, {"seek_witnesses": False, "updated_at": now})
    return await get_own_report(session, owner_id=owner_id, report_id=report_id, now=now)


async def delete_report(session: AsyncSession, *, owner_id: UUID, report_id: UUID) -> None:
    stored = await _load_for_update(session, owner_id=owner_id, report_id=report_id)
    await _delete_reports(session, [_build_matchable_report(stored)])


async def delete_own_reports(session: AsyncSession, *, owner_id: UUID) -> None:
    await lock_user(session, user_id=owner_id)
    rows = await session.execute(SELECT_MATCHABLE_REPORTS.where(ReportRecord.owner_id == owner_id))
    await _delete_reports(session, [MatchableReport(*row) for row in rows])


async def _delete_reports(session: AsyncSession, reports: list[MatchableReport]) -> None:
    report_ids = [report.id for report in reports]
    any_report_id = any_(literal(report_ids, ARRAY(Uuid())))
    await lock_matching(session, reports)
    await publish_match_removals(
        session,
        and_(MATCH_SIDES.c.report_id == any_report_id, MATCH_SIDES.c.invalidated_at.is_(None)),
    )
    await publish_offer_events(session, SELECT_WITNESSES_BY_REPORTS, report_ids=report_ids)
    await session.execute(delete(ReportRecord).where(ReportRecord.id == any_report_id))


async def _load_for_update(
    session: AsyncSession, *, owner_id: UUID, report_id: UUID
) -> ColumnValues:
    await lock_user(session, user_id=owner_id)
    row = await fetch_row(
        session, SELECT_STORED_COLUMNS, {"owner_id": owner_id, "report_id": report_id}
    )
    return row._asdict()


async def _insert_with_case_number(session: AsyncSession, values: ColumnValues) -> str:
    """Insert the row and return its case number, generating another after each collision."""
    filing_time = convert_to_local_time(values["created_at"], values["utc_offset_minutes"])
    while True:
        case_number = generate_case_number(filing_time)
        if await session.scalar(INSERT_REPORT, {**values, "case_number": case_number}):
            return case_number


async def _update_columns(session: AsyncSession, report_id: UUID, values: ColumnValues) -> None:
    await session.execute(update(ReportRecord).where(ReportRecord.id == report_id).values(values))


def _build_matchable_report(values: ColumnValues) -> MatchableReport:
    return MatchableReport._make(values[name] for name in MatchableReport._fields)
