from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sightline.auth.tokens import UserSession, decode_token, get_valid_session
from sightline.dependencies import SessionDependency, get_resources
from sightline.errors import ApiError, ErrorCode

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(
    request: Request, credentials: Credentials, session: SessionDependency
) -> UserSession:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    resources = get_resources(request)
    user_session_id = decode_token(credentials.credentials, secret=resources.settings.jwt_secret)
    return await get_valid_session(session, user_session_id=user_session_id, now=resources.clock())


async def get_user_id(
    request: Request, credentials: Credentials, session: SessionDependency
) -> UUID:
    user_session = await authenticate_request(request, credentials, session)
    return user_session.user_id


async def get_detached_user_id(request: Request, credentials: Credentials) -> UUID:
    async with get_resources(request).database.begin() as session:
        return await get_user_id(request, credentials, session)


CurrentUserSession = Annotated[UserSession, Depends(authenticate_request)]
# Authenticates in the request's transaction; use it with SessionDependency.
CurrentUserId = Annotated[UUID, Depends(get_user_id)]
# Holds no connection afterwards; use it with DatabaseDependency.
DetachedUserId = Annotated[UUID, Depends(get_detached_user_id)]
