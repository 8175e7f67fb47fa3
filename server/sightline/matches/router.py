from uuid import UUID

from fastapi import APIRouter

from sightline.auth.dependencies import CurrentUserId
from sightline.dependencies import CurrentTime, PageDependency, SessionDependency
from sightline.matches import service
from sightline.matches.schemas import Match, MatchPage

router = APIRouter(tags=["matches"])


@router.get("/reports/{id}/matches")
async def list_report_matches(
    id: UUID,
    user_id: CurrentUserId,
    session: SessionDependency,
    page: PageDependency,
    now: CurrentTime,
) -> MatchPage:
    return await service.list_report_matches(
        session, user_id=user_id, report_id=id, page=page, now=now
    )


@router.get("/matches/{id}")
async def get_match(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> Match:
    return await service.get_match(session, user_id=user_id, match_id=id, now=now)
