"""FastAPI dependencies of all routers. They are coroutines, so FastAPI needs no thread for them."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Header, Query, Request
from sqlalchemy.ext.asyncio import AsyncSession

from sightline.database import Database
from sightline.idempotency import IDEMPOTENCY_KEY_PATTERN
from sightline.languages import DEFAULT_LANGUAGE, choose_language
from sightline.mail import Mailer
from sightline.media.store import MediaStore
from sightline.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest, decode_cursor
from sightline.resources import Resources
from sightline.settings import Settings


def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def get_settings(request: Request) -> Settings:
    return get_resources(request).settings


async def get_database(request: Request) -> Database:
    return get_resources(request).database


async def get_media_store(request: Request) -> MediaStore:
    return get_resources(request).media_store


async def get_mailer(request: Request) -> Mailer:
    return get_resources(request).mailer


async def get_current_time(request: Request) -> datetime:
    return get_resources(request).clock()


async def begin_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with get_resources(request).database.begin() as session:
        yield session


async def parse_page_request(
    cursor: Annotated[str | None, Query(description="`nextCursor` of the previous page")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(decode_cursor(cursor), limit)


async def negotiate_language(
    accept_language: Annotated[str, Header(alias="Accept-Language")] = DEFAULT_LANGUAGE,
) -> str:
    return choose_language(accept_language)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
MediaStoreDependency = Annotated[MediaStore, Depends(get_media_store)]
MailerDependency = Annotated[Mailer, Depends(get_mailer)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
PageDependency = Annotated[PageRequest, Depends(parse_page_request)]
LanguageDependency = Annotated[str, Depends(negotiate_language)]

# The request's transaction. The "function" scope commits it before the response starts.
SessionDependency = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
# For routes that do slow I/O between or after their own short transactions.
DatabaseDependency = Annotated[Database, Depends(get_database)]

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=IDEMPOTENCY_KEY_PATTERN,
        description="A repeated key returns the resource that the first request created.",
    ),
]
