"""When two reports of different owners match. All limits are inclusive."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sightline.geo import Position, calculate_distance_m
from sightline.models import MatchReason, VehicleType

PLATE_TIME_WINDOW = timedelta(days=30)
PROXIMITY_TIME_WINDOW = timedelta(minutes=15)
PROXIMITY_RADIUS_M = 300


class MatchableReport(NamedTuple):
    """The columns of a report that matching reads."""

    id: UUID
    owner_id: UUID
    occurred_at: datetime
    lat: float
    lng: float
    plate_hash: bytes | None
    vehicle_type: VehicleType
    hidden_at: datetime | None

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)


class MatchResult(NamedTuple):
    other_report: MatchableReport
    reason: MatchReason
    distance_m: float
    time_difference: timedelta


def compare_reports(report: MatchableReport, other: MatchableReport) -> MatchResult | None:
    if report.hidden_at or other.hidden_at:
        return None
    # Rounded to millimetres, so that floating-point error cannot exclude exactly 300 m.
    distance_m = round(calculate_distance_m(report.position, other.position), 3)
    time_difference = abs(report.occurred_at - other.occurred_at)

    if report.plate_hash and other.plate_hash:
        reason = MatchReason.PLATE
        is_match = report.plate_hash == other.plate_hash and time_difference <= PLATE_TIME_WINDOW
    else:
        reason = MatchReason.PROXIMITY
        is_match = (
            distance_m <= PROXIMITY_RADIUS_M
            and time_difference <= PROXIMITY_TIME_WINDOW
            and _are_vehicle_types_compatible(report.vehicle_type, other.vehicle_type)
        )
    return MatchResult(other, reason, distance_m, time_difference) if is_match else None


def _are_vehicle_types_compatible(first: VehicleType, second: VehicleType) -> bool:
    return first == second or VehicleType.OTHER in (first, second)
