from uuid import UUID

from fastapi import APIRouter

from sightline.auth.dependencies import CurrentUserId
from sightline.contacts import queries, service
from sightline.contacts.schemas import (
    ContactRequest,
    ContactRequestAccept,
    ContactRequestCreate,
    ContactRequestPage,
)
from sightline.dependencies import CurrentTime, PageDependency, SessionDependency

router = APIRouter(tags=["contacts"])


@router.post("/contact-requests", status_code=201)
async def create_contact_request(
    body: ContactRequestCreate, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> ContactRequest:
    """A match or offer has one request until its `expiresAt`; a repeat returns that request.

    If the other side has already asked, this accepts their request.
    """
    return await service.create_contact_request(session, user_id=user_id, request=body, now=now)


@router.get("/contact-requests")
async def list_contact_requests(
    user_id: CurrentUserId, session: SessionDependency, page: PageDependency, now: CurrentTime
) -> ContactRequestPage:
    return await queries.list_contact_requests(session, user_id=user_id, page=page, now=now)


@router.get("/contact-requests/{id}")
async def get_contact_request(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> ContactRequest:
    return await queries.get_contact_request(session, user_id=user_id, request_id=id, now=now)


@router.post("/contact-requests/{id}/accept")
async def accept_contact_request(
    id: UUID,
    body: ContactRequestAccept,
    user_id: CurrentUserId,
    session: SessionDependency,
    now: CurrentTime,
) -> ContactRequest:
    return await service.accept_contact_request(
        session, user_id=user_id, request_id=id, detail=body.detail, now=now
    )


@router.post("/contact-requests/{id}/decline")
async def decline_contact_request(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> ContactRequest:
    """The requester is not told: they see `pending`, then `expired`."""
    return await service.decline_contact_request(session, user_id=user_id, request_id=id, now=now)


@router.post("/contact-requests/{id}/cancel")
async def cancel_contact_request(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> ContactRequest:
    return await service.cancel_contact_request(session, user_id=user_id, request_id=id, now=now)
