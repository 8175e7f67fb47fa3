from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sightline.dependencies import SessionDependency
from sightline.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    """Succeed if this worker reaches the database."""
    await session.execute(select(1))
    return Health(status="ok")
