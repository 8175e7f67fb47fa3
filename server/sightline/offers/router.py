from uuid import UUID

from fastapi import APIRouter, UploadFile

from sightline.auth.dependencies import CurrentUserId, DetachedUserId
from sightline.dependencies import (
    CurrentTime,
    DatabaseDependency,
    IdempotencyKey,
    MediaStoreDependency,
    PageDependency,
    SessionDependency,
)
from sightline.media.router import MAX_PHOTO_BODY_SIZE
from sightline.media.schemas import Photo
from sightline.media.uploads import OFFER_PHOTO, Upload
from sightline.offers import queries, service
from sightline.offers.schemas import (
    OfferCreate,
    OwnOffer,
    OwnOfferPage,
    ReceivedOffer,
    ReceivedOfferPage,
)

router = APIRouter(tags=["offers"])


@router.post("/reports/{id}/offers", status_code=201)
async def create_offer(
    id: UUID,
    body: OfferCreate,
    user_id: CurrentUserId,
    session: SessionDependency,
    now: CurrentTime,
    idempotency_key: IdempotencyKey = None,
) -> OwnOffer:
    return await service.create_offer(
        session,
        user_id=user_id,
        report_id=id,
        statement=body.statement,
        idempotency_key=idempotency_key,
        now=now,
    )


@router.get("/reports/{id}/offers")
async def list_received_offers(
    id: UUID,
    user_id: CurrentUserId,
    session: SessionDependency,
    page: PageDependency,
    now: CurrentTime,
) -> ReceivedOfferPage:
    return await queries.list_received_offers(
        session, user_id=user_id, report_id=id, page=page, now=now
    )


@router.get("/offers/mine")
async def list_own_offers(
    user_id: CurrentUserId, session: SessionDependency, page: PageDependency, now: CurrentTime
) -> OwnOfferPage:
    return await queries.list_own_offers(session, user_id=user_id, page=page, now=now)


@router.get("/offers/mine/{id}")
async def get_own_offer(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> OwnOffer:
    return await queries.get_own_offer(session, user_id=user_id, offer_id=id, now=now)


@router.get("/offers/{id}")
async def get_received_offer(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> ReceivedOffer:
    return await queries.get_received_offer(session, user_id=user_id, offer_id=id, now=now)


@router.post("/offers/{id}/photos", status_code=201, max_body_size=MAX_PHOTO_BODY_SIZE)
async def upload_offer_photo(
    id: UUID,
    file: UploadFile,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
    now: CurrentTime,
    idempotency_key: IdempotencyKey = None,
) -> Photo:
    """Accept the same files as a report does; an offer holds 3."""
    upload = Upload(OFFER_PHOTO, id, user_id, idempotency_key, now)
    return await service.add_offer_photo(database, media_store, upload, file=file.file)


@router.post("/offers/{id}/withdraw")
async def withdraw_offer(
    id: UUID,
    user_id: DetachedUserId,
    database: DatabaseDependency,
    media_store: MediaStoreDependency,
    now: CurrentTime,
) -> OwnOffer:
    """Erase the statement and photos. The witness cannot offer on that report again."""
    return await service.withdraw_offer(
        database, media_store, user_id=user_id, offer_id=id, now=now
    )


@router.post("/offers/{id}/acknowledge")
async def acknowledge_offer(
    id: UUID, user_id: CurrentUserId, session: SessionDependency, now: CurrentTime
) -> ReceivedOffer:
    return await service.acknowledge_offer(session, user_id=user_id, offer_id=id, now=now)
