from fastapi import APIRouter

from sightline.auth.dependencies import CurrentUserId, DetachedUserId
from sightline.dependencies import DatabaseDependency, MediaStoreDependency, SessionDependency
from sightline.media.files import delete_unreferenced_files
from sightline.users import service
from sightline.users.schemas import User, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users/me")
async def get_current_user(user_id: CurrentUserId, session: SessionDependency) -> User:
    return await service.get_user(session, user_id=user_id)


@router.patch("/users/me")
async def update_current_user(
    body: UserUpdate, user_id: CurrentUserId, session: SessionDependency
) -> User:
    return await service.update_user(session, user_id=user_id, body=body)


@router.delete("/users/me", status_code=204)
async def delete_current_user(
    user_id: DetachedUserId, database: DatabaseDependency, media_store: MediaStoreDependency
) -> None:
    """Delete the account with all of its rows and files."""
    async with database.begin() as session:
        await service.delete_user(session, user_id=user_id)
    await delete_unreferenced_files(database, media_store)
