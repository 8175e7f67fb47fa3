"""Distances, bounding boxes and grids on a spherical Earth. Angles are in degrees."""

import math
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8
CELL_SIZE_M = 200
CELL_ROW_COUNT = round(math.pi * EARTH_RADIUS_M / CELL_SIZE_M)
CELL_CENTER_DECIMALS = 6
GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"


class Position(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


def calculate_distance_m(first: Position, second: Position) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        math.sin(math.radians(second.lat - first.lat) / 2) ** 2
        + math.cos(math.radians(first.lat))
        * math.cos(math.radians(second.lat))
        * math.sin(math.radians(second.lng - first.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def calculate_bounding_box(center: Position, radius_m: float) -> BoundingBox:
    """Return a box that contains every position within `radius_m` of `center`.

    A box that would cross a pole or the antimeridian spans all longitudes.
    """
    # The extra metre keeps a position at exactly `radius_m` inside despite rounding errors.
    radius_rad = (radius_m + 1) / EARTH_RADIUS_M
    min_lat = center.lat - math.degrees(radius_rad)
    max_lat = center.lat + math.degrees(radius_rad)
    if min_lat <= -90 or max_lat >= 90:
        return BoundingBox(min_lat, max_lat, -180, 180)

    sine = math.sin(radius_rad) / math.cos(math.radians(center.lat))
    half_width = math.degrees(math.asin(min(sine, 1)))
    if abs(center.lng) + half_width >= 180:
        return BoundingBox(min_lat, max_lat, -180, 180)
    return BoundingBox(min_lat, max_lat, center.lng - half_width, center.lng + half_width)


def get_cell_center(position: Position) -> Position:
    """Return the center of the fixed grid cell, about 200 m each way, that contains `position`.

    Rows nearer the poles have fewer columns, which keeps the cell width constant.
    """
    row_index = _get_interval_index(position.lat, limit=90, interval_count=CELL_ROW_COUNT)
    lat = (row_index + 0.5) * 180 / CELL_ROW_COUNT - 90

    column_count = round(2 * CELL_ROW_COUNT * math.cos(math.radians(lat)))
    column_index = _get_interval_index(position.lng, limit=180, interval_count=column_count)
    lng = (column_index + 0.5) * 360 / column_count - 180

    return Position(round(lat, CELL_CENTER_DECIMALS), round(lng, CELL_CENTER_DECIMALS))


def encode_geohash7(position: Position) -> str:
    """Return the 7-character geohash: 18 longitude bits interleaved with 17 latitude bits."""
    lng_index = _get_interval_index(position.lng, limit=180, interval_count=2**18)
    lat_index = _get_interval_index(position.lat, limit=90, interval_count=2**17)
    bits = [""] * 35
    bits[0::2] = f"{lng_index:018b}"
    bits[1::2] = f"{lat_index:017b}"
    return "".join(
        GEOHASH_ALPHABET[int("".join(bits[start : start + 5]), 2)] for start in range(0, 35, 5)
    )


def _get_interval_index(angle: float, *, limit: int, interval_count: int) -> int:
    """Divide [-limit, limit] into equal intervals and return the index of the one with `angle`."""
    return min(int((angle + limit) / (2 * limit) * interval_count), interval_count - 1)
