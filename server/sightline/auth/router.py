from fastapi import APIRouter, Request

from sightline.auth import service
from sightline.auth.dependencies import CurrentUserSession
from sightline.auth.schemas import SignInCodeRequest, SignInCodeVerification, SignInResult
from sightline.dependencies import (
    CurrentTime,
    DatabaseDependency,
    LanguageDependency,
    MailerDependency,
    SessionDependency,
    SettingsDependency,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_sign_in_code(
    body: SignInCodeRequest,
    request: Request,
    database: DatabaseDependency,
    mailer: MailerDependency,
    settings: SettingsDependency,
    now: CurrentTime,
    language: LanguageDependency,
) -> None:
    """E-mail a 6-digit code that is valid for 10 minutes and replaces any earlier one."""
    await service.send_sign_in_code(
        database,
        mailer,
        settings,
        email=body.email,
        client_ip=request.client.host if request.client else "",
        language=language,
        now=now,
    )


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: SignInCodeVerification,
    database: DatabaseDependency,
    settings: SettingsDependency,
    now: CurrentTime,
) -> SignInResult:
    """Exchange a code for a token. The first sign-in creates the account."""
    return await service.verify_sign_in_code(
        database, settings, email=body.email, code=body.code, now=now
    )


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user_session: CurrentUserSession, session: SessionDependency) -> None:
    await service.revoke_session(session, user_session=user_session)


@router.post("/auth/sign-out-others", status_code=204)
async def sign_out_other_devices(
    user_session: CurrentUserSession, session: SessionDependency
) -> None:
    await service.revoke_other_sessions(session, user_session=user_session)
