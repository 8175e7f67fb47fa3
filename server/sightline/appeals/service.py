import math
from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.appeals.schemas import Appeal, AppealPage
from sightline.geo import EARTH_RADIUS_M, Position, calculate_bounding_box
from sightline.models import OfferRecord, ReportRecord, TargetType
from sightline.pagination import PageRequest, fetch_page, paginate_statement
from sightline.rows import convert_to_dicts, fetch_row
from sightline.visibility import IS_APPEAL_OPEN, VIEWER_ID, is_blocked_by_viewer

# No statement here reads the exact time or position: a filter or sort order on them would let
# repeated queries reveal their values.
SELECT_APPEALS = select(
    ReportRecord.id,
    ReportRecord.rounded_occurred_at.label("occurred_at"),
    ReportRecord.cell_lat,
    ReportRecord.cell_lng,
    ReportRecord.vehicle_type,
    ReportRecord.vehicle_colour,
    ReportRecord.masked_description.label("description"),
    (ReportRecord.owner_id == VIEWER_ID).label("is_own"),
    select(OfferRecord.id)
    .where(OfferRecord.report_id == ReportRecord.id, OfferRecord.witness_id == VIEWER_ID)
    .label("own_offer_id"),
).where(IS_APPEAL_OPEN, ~is_blocked_by_viewer(TargetType.APPEAL, ReportRecord.id))

SELECT_APPEAL = SELECT_APPEALS.where(ReportRecord.id == bindparam("appeal_id"))

CENTER_LAT = bindparam("center_lat", type_=Double[float]())
# The spherical law of cosines, for the angle between the search center and the cell center.
DISTANCE_COSINE = func.sind(ReportRecord.cell_lat) * func.sind(CENTER_LAT) + (
    func.cosd(ReportRecord.cell_lat)
    * func.cosd(CENTER_LAT)
    * func.cosd(ReportRecord.cell_lng - bindparam("center_lng"))
)

SELECT_NEARBY_APPEALS = paginate_statement(
    SELECT_APPEALS.where(
        ReportRecord.cell_lat.between(bindparam("min_lat"), bindparam("max_lat")),
        ReportRecord.cell_lng.between(bindparam("min_lng"), bindparam("max_lng")),
        bindparam("radius_cosine", type_=Double[float]()) <= DISTANCE_COSINE,
    ),
    ReportRecord.rounded_occurred_at,
    ReportRecord.id,
)


async def list_appeals(
    session: AsyncSession,
    *,
    user_id: UUID,
    center: Position,
    radius_m: float,
    page: PageRequest,
    now: datetime,
) -> AppealPage:
    parameters = {
        "viewer_id": user_id,
        "now": now,
        "center_lat": center.lat,
        "center_lng": center.lng,
        "radius_cosine": math.cos(radius_m / EARTH_RADIUS_M),
        **calculate_bounding_box(center, radius_m)._asdict(),
    }
    rows, next_cursor = await fetch_page(session, SELECT_NEARBY_APPEALS, page, parameters)
    appeals = [Appeal.model_validate(values) for values in convert_to_dicts(rows)]
    return AppealPage(items=appeals, next_cursor=next_cursor)


async def get_appeal(
    session: AsyncSession, *, user_id: UUID, appeal_id: UUID, now: datetime
) -> Appeal:
    parameters = {"viewer_id": user_id, "now": now, "appeal_id": appeal_id}
    row = await fetch_row(session, SELECT_APPEAL, parameters)
    return Appeal.model_validate(row._asdict())
