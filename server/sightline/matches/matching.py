"""Finds and stores a report's matches. The caller must hold the locks of `lock_matching`."""

from collections.abc import Set
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, bindparam, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.geo import calculate_bounding_box
from sightline.matches.rules import (
    PLATE_TIME_WINDOW,
    PROXIMITY_RADIUS_M,
    PROXIMITY_TIME_WINDOW,
    MatchableReport,
    MatchResult,
    compare_reports,
)
from sightline.models import (
    ContactRequestRecord,
    ContactRequestStatus,
    MatchRecord,
    NotificationRecord,
    NotificationType,
    ReportRecord,
)
from sightline.notifications.delivery import (
    EventName,
    NewNotification,
    SocketEvent,
    publish_events,
    send_notifications,
)
from sightline.visibility import MATCH_SIDES, OTHER_REPORT

SELECT_MATCHABLE_REPORTS = select(*ReportRecord.__table__.c[MatchableReport._fields])

# An index-friendly superset of the matches; `compare_reports` decides.
SELECT_CANDIDATES = SELECT_MATCHABLE_REPORTS.where(
    ReportRecord.owner_id != bindparam("owner_id"),
    or_(
        and_(
            ReportRecord.plate_hash == bindparam("plate_hash"),
            ReportRecord.occurred_at.between(bindparam("plate_start"), bindparam("plate_end")),
        ),
        and_(
            ReportRecord.occurred_at.between(bindparam("nearby_start"), bindparam("nearby_end")),
            ReportRecord.lat.between(bindparam("min_lat"), bindparam("max_lat")),
            ReportRecord.lng.between(bindparam("min_lng"), bindparam("max_lng")),
        ),
    ),
)

INSERT_MATCH = insert(MatchRecord)
UPSERT_MATCH = INSERT_MATCH.on_conflict_do_update(
    index_elements=[MatchRecord.report_a_id, MatchRecord.report_b_id],
    set_={
        "reason": INSERT_MATCH.excluded.reason,
        "distance_m": INSERT_MATCH.excluded.distance_m,
        "delta_min": INSERT_MATCH.excluded.delta_min,
        "invalidated_at": None,
    },
)


async def create_matches(
    session: AsyncSession,
    report: MatchableReport,
    *,
    now: datetime,
    notified_report_ids: Set[UUID] = frozenset(),
) -> set[UUID]:
    """Store the matches, notify both owners of each new one, and return the other reports' ids."""
    results = await _find_matches(session, report)
    if not results:
        return set()

    rows = []
    notifications = []
    for other_report, reason, distance_m, time_difference in results:
        match_id = uuid4()
        rows.append(
            {
                "id": match_id,
                "report_a_id": min(report.id, other_report.id),
                "report_b_id": max(report.id, other_report.id),
                "reason": reason,
                "distance_m": distance_m,
                "delta_min": time_difference // timedelta(minutes=1),
                "created_at": now,
            }
        )
        if other_report.id not in notified_report_ids:
            notifications += [
                NewNotification(side.owner_id, NotificationType.MATCH, match_id, side.id)
                for side in (report, other_report)
            ]
    await session.execute(UPSERT_MATCH, rows)
    await send_notifications(session, notifications, now=now)
    return {result.other_report.id for result in results}


async def recompute_matches(
    session: AsyncSession, report: MatchableReport, *, now: datetime
) -> None:
    """Invalidate all matches of an edited `report`, then restore those that still hold."""
    earlier_pairs = await session.execute(
        update(MatchRecord)
        .where(or_(MatchRecord.report_a_id == report.id, MatchRecord.report_b_id == report.id))
        .values(invalidated_at=func.coalesce(MatchRecord.invalidated_at, now))
        .returning(MatchRecord.report_a_id, MatchRecord.report_b_id)
    )
    earlier_report_ids = {report_id for pair in earlier_pairs for report_id in pair} - {report.id}
    matched_report_ids = await create_matches(
        session, report, now=now, notified_report_ids=earlier_report_ids
    )
    if earlier_report_ids - matched_report_ids:
        await _retract_matches(session, report_id=report.id, invalidated_at=now)


async def publish_match_removals(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Make the other owner of each selected row of MATCH_SIDES refetch, without a notification."""
    rows = await session.execute(
        select(OTHER_REPORT.owner_id, MATCH_SIDES.c.id).where(
            MATCH_SIDES.c.other_report_id == OTHER_REPORT.id, condition
        )
    )
    events = [SocketEvent(owner_id, EventName.MATCH, match_id) for owner_id, match_id in rows]
    await publish_events(session, events)


async def _retract_matches(
    session: AsyncSession, *, report_id: UUID, invalidated_at: datetime
) -> None:
    condition = and_(
        MATCH_SIDES.c.report_id == report_id, MATCH_SIDES.c.invalidated_at == invalidated_at
    )
    match_ids = select(MATCH_SIDES.c.id).where(condition)
    await session.execute(
        delete(NotificationRecord).where(NotificationRecord.match_id.in_(match_ids))
    )
    await session.execute(
        delete(ContactRequestRecord).where(
            ContactRequestRecord.match_id.in_(match_ids),
            ContactRequestRecord.status != ContactRequestStatus.ACCEPTED,
        )
    )
    await publish_match_removals(session, condition)


async def _find_matches(session: AsyncSession, report: MatchableReport) -> list[MatchResult]:
    candidates = await session.execute(
        SELECT_CANDIDATES,
        {
            "owner_id": report.owner_id,
            "plate_hash": report.plate_hash,
            "plate_start": report.occurred_at - PLATE_TIME_WINDOW,
            "plate_end": report.occurred_at + PLATE_TIME_WINDOW,
            "nearby_start": report.occurred_at - PROXIMITY_TIME_WINDOW,
            "nearby_end": report.occurred_at + PROXIMITY_TIME_WINDOW,
            **calculate_bounding_box(report.position, PROXIMITY_RADIUS_M)._asdict(),
        },
    )
    results = (compare_reports(report, MatchableReport(*row)) for row in candidates)
    return [result for result in results if result is not None]
