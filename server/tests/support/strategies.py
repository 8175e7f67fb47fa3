"""Hypothesis strategies for positions anywhere on Earth."""

import math

from hypothesis import strategies as st

from sightline.geo import EARTH_RADIUS_M, Position

latitudes = st.floats(-90, 90) | st.floats(89.99, 90) | st.floats(-90, -89.99)
longitudes = st.floats(-180, 180) | st.floats(179.998, 180) | st.floats(-180, -179.998)
positions = st.builds(Position, latitudes, longitudes)
bearings = st.floats(0, 360)


def move_position(start, *, bearing, distance_m):
    """Travel along a great circle. Unit vectors keep the result accurate at the poles."""
    lat, direction = math.radians(start.lat), math.radians(bearing)
    angle = distance_m / EARTH_RADIUS_M
    north = math.sin(angle) * math.cos(direction)
    x = math.cos(lat) * math.cos(angle) - math.sin(lat) * north
    y = math.sin(angle) * math.sin(direction)
    z = math.sin(lat) * math.cos(angle) + math.cos(lat) * north
    return Position(
        math.degrees(math.atan2(z, math.hypot(x, y))),
        (start.lng + math.degrees(math.atan2(y, x)) + 180) % 360 - 180,
    )
