"""Every table. The triggers that the docstrings mention are created by the migrations."""

from sightline.models.base import Record
from sightline.models.contacts import ContactRequestRecord, ContactRequestStatus
from sightline.models.matches import MatchReason, MatchRecord
from sightline.models.media import PhotoRecord, UnreferencedFileRecord, VoiceAttachmentRecord
from sightline.models.moderation import BlockRecord, FlagRecord, TargetType
from sightline.models.notifications import NotificationRecord, NotificationType
from sightline.models.offers import OfferRecord, OfferStatus
from sightline.models.rate_limits import RateLimitEventRecord, RateLimitKind
from sightline.models.reports import (
    ReportRecord,
    VehicleColour,
    VehicleType,
    VerificationLinkRecord,
)
from sightline.models.users import SignInCodeRecord, UserRecord, UserSessionRecord

__all__ = [
    "BlockRecord",
    "ContactRequestRecord",
    "ContactRequestStatus",
    "FlagRecord",
    "MatchReason",
    "MatchRecord",
    "NotificationRecord",
    "NotificationType",
    "OfferRecord",
    "OfferStatus",
    "PhotoRecord",
    "RateLimitEventRecord",
    "RateLimitKind",
    "Record",
    "ReportRecord",
    "SignInCodeRecord",
    "TargetType",
    "UnreferencedFileRecord",
    "UserRecord",
    "UserSessionRecord",
    "VehicleColour",
    "VehicleType",
    "VerificationLinkRecord",
    "VoiceAttachmentRecord",
]
