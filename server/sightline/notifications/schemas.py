from datetime import datetime
from uuid import UUID

from sightline.models import MatchReason, NotificationType
from sightline.pagination import Page
from sightline.schemas import Schema


class Notification(Schema):
    id: UUID
    type: NotificationType
    ref_id: UUID
    """The id of the match, witness offer or contact request."""
    read: bool
    created_at: datetime
    report_id: UUID | None
    """The caller's own report; null when the caller is the witness."""
    case_number: str | None
    """The case number of `reportId`."""
    match_reason: MatchReason | None
    expires_at: datetime | None
    """When the contact request expires; null unless it still awaits the caller's answer."""


class NotificationPage(Page[Notification]):
    unread_count: int
