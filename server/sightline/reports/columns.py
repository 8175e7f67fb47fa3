"""Turns a create or update request into column values of `reports`."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sightline.errors import ApiError, ErrorCode
from sightline.geo import Position, encode_geohash7, get_cell_center
from sightline.masking import mask_description_async
from sightline.plates import hash_plate
from sightline.reports import rules
from sightline.reports.schemas import ReportCreate, ReportUpdate

ColumnValues = dict[str, Any]

CRITERIA_COLUMNS = {"occurred_at", "lat", "lng", "plate_hash", "vehicle_type"}
CONTENT_COLUMNS = CRITERIA_COLUMNS | {"utc_offset_minutes", "vehicle_colour", "description"}


async def build_new_columns(body: ReportCreate, *, pepper: str, now: datetime) -> ColumnValues:
    values = _convert_body(body, pepper=pepper)
    return {
        **values,
        **_derive_time_columns(body.occurred_at, now=now),
        **_derive_position_columns(Position(body.lat, body.lng)),
        "masked_description": await mask_description_async(
            body.description, plate_hash=values["plate_hash"], pepper=pepper
        ),
        "appeal_expires_at": now + rules.APPEAL_DURATION if body.seek_witnesses else None,
        "plate_version": 0,
        "hidden_at": None,
        "created_at": now,
        "updated_at": now,
        "content_edited_at": None,
    }


async def build_changed_columns(
    body: ReportUpdate, stored: Mapping[str, Any], *, pepper: str, now: datetime
) -> ColumnValues:
    """Return the values that differ from the `stored` row, and the values derived from them."""
    values = _convert_body(body, pepper=pepper)
    changes = {name: value for name, value in values.items() if value != stored[name]}
    edited = {**stored, **changes}

    if "occurred_at" in changes:
        changes |= _derive_time_columns(edited["occurred_at"], now=now)
    if changes.keys() & {"lat", "lng"}:
        changes |= _derive_position_columns(Position(edited["lat"], edited["lng"]))
    if "description" in changes:
        changes["masked_description"] = await mask_description_async(
            edited["description"], plate_hash=stored["plate_hash"], pepper=pepper
        )
    if "plate_hash" in changes:
        # Masking the masked text again keeps the previous plate hidden as well.
        masked_text = changes.get("masked_description", stored["masked_description"])
        changes["masked_description"] = await mask_description_async(
            masked_text, plate_hash=edited["plate_hash"], pepper=pepper
        )
        changes["plate_version"] = stored["plate_version"] + 1
    if edited["seek_witnesses"] and stored["appeal_expires_at"] is None:
        changes["appeal_expires_at"] = now + rules.APPEAL_DURATION

    if changes.keys() & CRITERIA_COLUMNS:
        if stored["criteria_edit_count"] >= rules.MAX_CRITERIA_EDITS:
            raise ApiError(ErrorCode.EDIT_LIMIT_REACHED)
        changes["criteria_edit_count"] = stored["criteria_edit_count"] + 1
    if changes.keys() & CONTENT_COLUMNS:
        changes["content_edited_at"] = now
    if changes:
        changes["updated_at"] = now
    return changes


def _convert_body(body: ReportCreate | ReportUpdate, *, pepper: str) -> ColumnValues:
    values = body.model_dump(by_alias=False)
    if "plate" in values:
        plate = values.pop("plate")
        values["plate_hash"] = hash_plate(plate, pepper=pepper) if plate else None
    if "occurred_at" in values:
        values["utc_offset_minutes"] = rules.get_utc_offset_minutes(values["occurred_at"])
    return values


def _derive_time_columns(requested_time: datetime, *, now: datetime) -> ColumnValues:
    occurred_at = rules.validate_occurrence_time(requested_time, now=now)
    return {"occurred_at": occurred_at, "rounded_occurred_at": rules.round_time_down(occurred_at)}


def _derive_position_columns(position: Position) -> ColumnValues:
    rules.validate_position(position)
    cell = get_cell_center(position)
    return {"geohash7": encode_geohash7(position), "cell_lat": cell.lat, "cell_lng": cell.lng}
