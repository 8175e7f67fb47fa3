"""Limits and derived values of a report."""

import secrets
from datetime import UTC, datetime, timedelta, timezone

from sightline.errors import ApiError, ErrorCode
from sightline.geo import Position

MAX_AGE = timedelta(days=90)
MAX_CLOCK_SKEW = timedelta(minutes=5)
EDIT_WINDOW = timedelta(days=30)
APPEAL_DURATION = timedelta(days=60)
# A change of the matching criteria is in effect a search of other users' reports.
MAX_CRITERIA_EDITS = 10
TIME_ROUNDING_MINUTES = 5
CROCKFORD_BASE32 = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


def validate_occurrence_time(occurred_at: datetime, *, now: datetime) -> datetime:
    """Return `occurred_at`, clamped to `now` if the phone's clock is slightly ahead."""
    if occurred_at > now + MAX_CLOCK_SKEW:
        raise ApiError(ErrorCode.TIME_IN_FUTURE, field="occurredAt")
    if occurred_at < now - MAX_AGE:
        raise ApiError(ErrorCode.TIME_TOO_OLD, field="occurredAt")
    # JavaScript drops microseconds, which would make the value look changed in a later edit.
    return now.replace(microsecond=0) if occurred_at > now else occurred_at


def validate_position(position: Position) -> None:
    if position == Position(0, 0):
        raise ApiError(ErrorCode.INVALID_POSITION, field="lat")


def round_time_down(time: datetime) -> datetime:
    utc_time = time.astimezone(UTC)
    minute = utc_time.minute - utc_time.minute % TIME_ROUNDING_MINUTES
    return utc_time.replace(minute=minute, second=0, microsecond=0)


def get_utc_offset_minutes(time: datetime) -> int:
    return int((time.utcoffset() or timedelta()) / timedelta(minutes=1))


def convert_to_local_time(time: datetime, utc_offset_minutes: int) -> datetime:
    return time.astimezone(timezone(timedelta(minutes=utc_offset_minutes)))


def generate_case_number(local_filing_time: datetime) -> str:
    suffix = "".join(secrets.choice(CROCKFORD_BASE32) for _ in range(5))
    return f"{local_filing_time:%y%m%d}-{suffix}"
