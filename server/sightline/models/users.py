from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from sightline.models.base import RandomId, Record, build_foreign_key


class UserRecord(Record):
    __tablename__ = "users"

    id: Mapped[RandomId]
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    pseudonym: Mapped[str]
    notify_matches: Mapped[bool] = mapped_column(server_default="true")
    notify_appeals: Mapped[bool] = mapped_column(server_default="true")
    appeal_radius_km: Mapped[int] = mapped_column(server_default="5")
    push_enabled: Mapped[bool] = mapped_column(server_default="true")
    banned_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class UserSessionRecord(Record):
    """One signed-in device. A token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[RandomId]
    user_id: Mapped[UUID] = mapped_column(build_foreign_key("users"), index=True)
    expires_at: Mapped[datetime]


class SignInCodeRecord(Record):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
