from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, Response, StreamingResponse

from sightline.auth.dependencies import CurrentUserId, DetachedUserId
from sightline.dependencies import (
    CurrentTime,
    DatabaseDependency,
    LanguageDependency,
    MediaStoreDependency,
    SessionDependency,
    SettingsDependency,
)
from sightline.exports import verification
from sightline.exports.archive import UserArchive
from sightline.exports.schemas import VerificationLink
from sightline.exports.verification_page import render_verification_page
from sightline.media.router import BINARY_CONTENT

ZIP = "application/zip"
HTML_CONTENT = {"text/html": {"schema": {"type": "string"}}}
VERIFICATION_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Frame-Options": "DENY",
    "X-Robots-Tag": "noindex, nofollow",
}

router = APIRouter(tags=["exports"])


@router.get(
    "/users/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {ZIP: BINARY_CONTENT}}},
)
async def export_user_data(
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
    now: CurrentTime,
) -> StreamingResponse:
    """Stream the caller's data as a ZIP archive of JSON files and media."""
    archive = UserArchive(database, media_store, user_id, now)
    headers = {"Content-Disposition": f'attachment; filename="Sightline-{now:%Y-%m-%d}.zip"'}
    return StreamingResponse(archive.stream_bytes(), media_type=ZIP, headers=headers)


@router.post("/reports/{id}/verification-link", status_code=201)
async def create_verification_link(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, settings: SettingsDependency
) -> VerificationLink:
    """Return the report's link. It stays the same until it is revoked."""
    return await verification.create_verification_link(
        session, user_id=user_id, report_id=id, public_url=settings.public_url
    )


@router.delete("/reports/{id}/verification-link", status_code=204)
async def revoke_verification_link(
    id: UUID, user_id: CurrentUserId, session: SessionDependency
) -> None:
    await verification.revoke_verification_link(session, user_id=user_id, report_id=id)


@router.get(
    "/verification/{token}",
    response_class=Response,
    responses={
        200: {"content": HTML_CONTENT},
        404: {"content": HTML_CONTENT, "description": "The link is unknown or revoked."},
    },
)
async def get_verification_page(
    token: str, session: SessionDependency, now: CurrentTime, language: LanguageDependency
) -> HTMLResponse:
    facts = await verification.find_verified_facts(session, token=token, now=now)
    return HTMLResponse(
        render_verification_page(facts, language=language),
        status_code=404 if facts is None else 200,
        headers=VERIFICATION_PAGE_HEADERS,
    )
