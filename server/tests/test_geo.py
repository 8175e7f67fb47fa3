import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sightline.geo import (
    EARTH_RADIUS_M,
    Position,
    calculate_bounding_box,
    calculate_distance_m,
    encode_geohash7,
    get_cell_center,
)
from tests.support.strategies import bearings, move_position, positions

BERLIN = Position(52.52, 13.405)


def test_distance_from_berlin_to_paris():
    assert calculate_distance_m(BERLIN, Position(48.8566, 2.3522)) == pytest.approx(877_460, abs=50)


def test_distance_crosses_the_antimeridian():
    distance_m = calculate_distance_m(Position(0, 179.999), Position(0, -179.999))

    assert distance_m == pytest.approx(222.4, abs=0.1)


def test_distance_between_antipodes_is_half_the_circumference():
    distance_m = calculate_distance_m(BERLIN, Position(-52.52, -166.595))

    assert distance_m == pytest.approx(math.pi * EARTH_RADIUS_M)


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (Position(57.64911, 10.40744), "u4pruyd"),
        (Position(-25.382708, -49.265506), "6gkzwgj"),
        (Position(90, 180), "zzzzzzz"),
        (Position(-90, -180), "0000000"),
    ],
)
def test_geohash_of_known_positions(position, expected):
    assert encode_geohash7(position) == expected


@given(positions, bearings, st.sampled_from([300, 5_000, 12_000]))
def test_bounding_box_contains_the_whole_circle(center, bearing, radius_m):
    edge = move_position(center, bearing=bearing, distance_m=radius_m)

    box = calculate_bounding_box(center, radius_m)

    assert box.min_lat <= edge.lat <= box.max_lat
    assert box.min_lng <= edge.lng <= box.max_lng


def test_bounding_box_is_no_wider_than_the_circle():
    box = calculate_bounding_box(BERLIN, 300)

    half_width_m = calculate_distance_m(BERLIN, Position(BERLIN.lat, box.max_lng))

    assert half_width_m == pytest.approx(300, abs=2)


@given(positions, st.floats(0.001, 1), st.floats(0.001, 1))
def test_all_points_of_a_cell_give_one_center(position, lat_fraction, lng_fraction):
    center = get_cell_center(position)

    intermediate = Position(
        position.lat + (center.lat - position.lat) * lat_fraction,
        position.lng + (center.lng - position.lng) * lng_fraction,
    )

    assert get_cell_center(intermediate) == center


@given(positions, bearings)
def test_a_cell_extends_at_least_80_m_around_its_center(position, bearing):
    center = get_cell_center(position)

    assert get_cell_center(move_position(center, bearing=bearing, distance_m=80)) == center


@given(positions)
def test_a_position_is_within_180_m_of_its_cell_center(position):
    assert calculate_distance_m(position, get_cell_center(position)) < 180
