"""SQL conditions for who may see what, shared by all features.

A statement that uses them is executed with the parameters `viewer_id` and `now`.
"""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from sightline.models import (
    BlockRecord,
    ContactRequestRecord,
    ContactRequestStatus,
    MatchRecord,
    OfferRecord,
    OfferStatus,
    ReportRecord,
    TargetType,
)

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
NOW = bindparam("now", type_=DateTime(timezone=True))


def is_blocked_by_viewer(
    target_type: TargetType, target_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    return exists().where(
        BlockRecord.blocker_id == VIEWER_ID,
        BlockRecord.target_type == target_type,
        BlockRecord.target_id == target_id,
    )


IS_APPEAL_OPEN = and_(
    ReportRecord.seek_witnesses,
    ReportRecord.hidden_at.is_(None),
    ReportRecord.appeal_expires_at > NOW,
)

IS_OFFER_VISIBLE_TO_REPORTER = and_(
    OfferRecord.status != OfferStatus.WITHDRAWN,
    ~OfferRecord.is_suppressed,
    OfferRecord.hidden_at.is_(None),
)

IS_CONTACT_REQUEST_VISIBLE = and_(
    or_(
        ContactRequestRecord.from_user_id == VIEWER_ID,
        and_(ContactRequestRecord.to_user_id == VIEWER_ID, ~ContactRequestRecord.is_suppressed),
    ),
    ~is_blocked_by_viewer(TargetType.CONTACT_REQUEST, ContactRequestRecord.id),
)

IS_CONTACT_REQUEST_UNANSWERED = and_(
    ContactRequestRecord.to_user_id == VIEWER_ID,
    ContactRequestRecord.status == ContactRequestStatus.PENDING,
    ContactRequestRecord.expires_at > NOW,
)

# Each match twice, once from the point of view of each of its reports.
MATCH_SIDES = union_all(
    *(
        select(
            MatchRecord.id,
            MatchRecord.reason,
            MatchRecord.distance_m,
            MatchRecord.created_at,
            MatchRecord.invalidated_at,
            own_column.label("report_id"),
            other_column.label("other_report_id"),
        )
        for own_column, other_column in (
            (MatchRecord.report_a_id, MatchRecord.report_b_id),
            (MatchRecord.report_b_id, MatchRecord.report_a_id),
        )
    )
).subquery("match_sides")

OTHER_REPORT = aliased(ReportRecord, name="other_reports")

# Joins MATCH_SIDES to the viewer's ReportRecord and to OTHER_REPORT.
IS_MATCH_VISIBLE = and_(
    MATCH_SIDES.c.report_id == ReportRecord.id,
    MATCH_SIDES.c.other_report_id == OTHER_REPORT.id,
    MATCH_SIDES.c.invalidated_at.is_(None),
    ReportRecord.owner_id == VIEWER_ID,
    ReportRecord.hidden_at.is_(None),
    OTHER_REPORT.hidden_at.is_(None),
    ~is_blocked_by_viewer(TargetType.MATCH, MATCH_SIDES.c.id),
)


def select_current_contact_request_id(parent_condition: ColumnElement[bool]) -> ScalarSelect[UUID]:
    """Select the viewer's accepted or unexpired request for one match or offer."""
    return (
        select(ContactRequestRecord.id)
        .where(
            parent_condition,
            IS_CONTACT_REQUEST_VISIBLE,
            or_(
                ContactRequestRecord.status == ContactRequestStatus.ACCEPTED,
                ContactRequestRecord.expires_at > NOW,
            ),
        )
        .order_by(ContactRequestRecord.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
