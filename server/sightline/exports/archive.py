"""Streams a user's data as a ZIP archive.

It reads through the same queries as the API, so it holds nothing of other users that the API does
not already show. Each page of results has its own short transaction.
"""

from collections.abc import AsyncIterable, AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from stat import S_IFREG
from typing import TypeVar
from uuid import UUID

from pydantic_core import to_json
from stream_zip import ZIP_AUTO, AsyncMemberFile, async_stream_zip

from sightline.contacts.queries import list_contact_requests
from sightline.database import Database
from sightline.matches.service import list_report_matches
from sightline.media.schemas import PhotoSize
from sightline.media.service import open_photo, open_voice_attachment
from sightline.media.store import MediaStore, StoredFile
from sightline.notifications.service import list_notifications
from sightline.offers.queries import list_own_offers, list_received_offers
from sightline.pagination import MAX_PAGE_SIZE, Page, PageRequest, decode_cursor
from sightline.reports.queries import list_own_reports
from sightline.reports.schemas import Report
from sightline.users.service import get_user

FILE_MODE = S_IFREG | 0o600
# Most of the bytes are JPEGs and ciphertext, which do not compress.
COMPRESSION_LEVEL = 0

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class UserArchive:
    database: Database
    media_store: MediaStore
    user_id: UUID
    now: datetime

    def stream_bytes(self) -> AsyncIterable[bytes]:
        return async_stream_zip(self._generate_members())

    async def _generate_members(self) -> AsyncIterator[AsyncMemberFile]:
        user_id, now = self.user_id, self.now
        async with self.database.begin() as session:
            user = await get_user(session, user_id=user_id)
        yield self._build_json_member("user.json", user)

        notifications = await self._fetch_all(partial(list_notifications, user_id=user_id, now=now))
        yield self._build_json_member("notifications.json", notifications)

        requests = await self._fetch_all(partial(list_contact_requests, user_id=user_id, now=now))
        yield self._build_json_member("contact-requests.json", requests)

        offers = await self._fetch_all(partial(list_own_offers, user_id=user_id, now=now))
        yield self._build_json_member("statements.json", offers)
        for offer in offers:
            for photo in offer.photos:
                yield await self._open_photo_member("statement-photos", photo.id)

        for report in await self._fetch_all(partial(list_own_reports, owner_id=user_id, now=now)):
            async for member in self._generate_report_members(report):
                yield member

    async def _generate_report_members(self, report: Report) -> AsyncIterator[AsyncMemberFile]:
        user_id, now = self.user_id, self.now
        directory = f"reports/{report.case_number}"
        yield self._build_json_member(f"{directory}/report.json", report)
        for photo in report.photos:
            yield await self._open_photo_member(f"{directory}/photos", photo.id)
        for attachment in report.voice_attachments:
            file = await open_voice_attachment(
                self.database, self.media_store, user_id=user_id, attachment_id=attachment.id
            )
            yield self._build_member(f"{directory}/voice/{attachment.id}.encrypted", file)

        if report.match_count:
            matches = await self._fetch_all(
                partial(list_report_matches, user_id=user_id, report_id=report.id, now=now)
            )
            yield self._build_json_member(f"{directory}/matches.json", matches)
        if report.offer_count:
            offers = await self._fetch_all(
                partial(list_received_offers, user_id=user_id, report_id=report.id, now=now)
            )
            yield self._build_json_member(f"{directory}/witness-statements.json", offers)
            for photo_id in (photo.id for offer in offers for photo in offer.photos):
                yield await self._open_photo_member(f"{directory}/witness-photos", photo_id)

    async def _fetch_all(self, list_page: Callable[..., Awaitable[Page[ItemT]]]) -> list[ItemT]:
        items: list[ItemT] = []
        cursor = None
        while True:
            page_request = PageRequest(decode_cursor(cursor), MAX_PAGE_SIZE)
            async with self.database.begin() as session:
                page = await list_page(session, page=page_request)
            items += page.items
            cursor = page.next_cursor
            if cursor is None:
                return items

    async def _open_photo_member(self, directory: str, photo_id: UUID) -> AsyncMemberFile:
        file = await open_photo(
            self.database,
            self.media_store,
            user_id=self.user_id,
            photo_id=photo_id,
            size=PhotoSize.FULL,
        )
        return self._build_member(f"{directory}/{photo_id}.jpg", file)

    def _build_json_member(self, path: str, value: object) -> AsyncMemberFile:
        content = to_json(value, indent=2)

        async def generate_chunks() -> AsyncIterator[bytes]:
            yield content

        return self._build_member(path, StoredFile(len(content), generate_chunks()))

    def _build_member(self, path: str, file: StoredFile) -> AsyncMemberFile:
        return path, self.now, FILE_MODE, ZIP_AUTO(file.size, COMPRESSION_LEVEL), file.chunks
