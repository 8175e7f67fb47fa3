from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sightline.appeals import service
from sightline.appeals.schemas import Appeal, AppealPage
from sightline.auth.dependencies import CurrentUserId
from sightline.dependencies import CurrentTime, PageDependency, SessionDependency
from sightline.geo import Position
from sightline.schemas import Latitude, Longitude

router = APIRouter(tags=["appeals"])


@router.get("/appeals")
async def list_appeals(
    lat: Latitude,
    lng: Longitude,
    user_id: CurrentUserId,
    session: SessionDependency,
    page: PageDependency,
    now: CurrentTime,
    km: Annotated[float, Query(gt=0, le=12)] = 5,
) -> AppealPage:
    """List the open appeals whose cell center is within `km`, newest incident first."""
    return await service.list_appeals(
        session, user_id=user_id, center=Position(lat, lng), radius_m=km * 1000, page=page, now=now
    )


@router.get("/appeals/{id}")
async def get_appeal(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> Appeal:
    """An appeal's id is its report's id. A closed appeal is not found."""
    return await service.get_appeal(session, user_id=user_id, appeal_id=id, now=now)
