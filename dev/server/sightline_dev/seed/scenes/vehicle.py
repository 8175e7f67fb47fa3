"""A vehicle seen from behind, centered on x = 0."""

from dataclasses import dataclass

from sightline_dev.seed.scenes.camera import Camera, darken_colour

PAINT_COLOURS = {
    "white": "#F5F6F4",
    "silver": "#BFC6CB",
    "black": "#2A3036",
    "blue": "#2B5AA6",
    "red": "#BF3A2D",
    "yellow": "#F0C52E",
}
TRIM_COLOUR = "#1C2226"
BODY_SECTION_COUNT = 60


@dataclass(frozen=True)
class BodyShape:
    """Dimensions in metres. The windows span the heights from `window_bottom` to `window_top`."""

    half_width: float
    roof_half_width: float
    height: float
    length: float
    window_bottom: float
    window_top: float


BODY_SHAPES = {
    "car": BodyShape(0.92, 0.76, 1.52, 3.2, window_bottom=1.08, window_top=1.42),
    "van": BodyShape(1.0, 0.96, 2.4, 4.6, window_bottom=1.45, window_top=2.1),
    "bus": BodyShape(1.27, 1.27, 3.1, 11, window_bottom=1.65, window_top=2.7),
}


def draw_vehicle(camera: Camera, *, vehicle_type: str, colour: str, plate: str, z: float) -> None:
    shape, paint = BODY_SHAPES[vehicle_type], PAINT_COLOURS[colour]
    edge = shape.half_width
    camera.draw_ground((-edge - 0.1, edge + 0.2), (z - 0.1, z + shape.length), "#343B40")
    for wheel_z in (z + shape.length - 0.5, z + 0.4):
        for side in (-1, 1):
            wheel_x = (side * (edge - 0.3), side * edge)
            camera.draw_face(wheel_x, (0, 0.7), wheel_z, TRIM_COLOUR, radius=0.08)

    # Cross-sections drawn from front to rear form the side of the rounded body.
    for index in range(BODY_SECTION_COUNT, 0, -1):
        section_z = z + shape.length * index / BODY_SECTION_COUNT
        _draw_body_section(camera, shape, darken_colour(paint, 0.82), section_z)
    window_y = (shape.window_bottom, shape.window_top)
    camera.draw_side(shape.roof_half_width, window_y, (z + 0.6, z + shape.length - 0.4), "#2E414D")
    _draw_body_section(camera, shape, paint, z)
    _draw_rear(camera, shape, paint, z)
    _draw_plate(camera, plate, z)


def _draw_body_section(camera: Camera, shape: BodyShape, paint: str, z: float) -> None:
    roof_x = (-shape.roof_half_width, shape.roof_half_width)
    camera.draw_face(roof_x, (0.6, shape.height), z, paint, radius=0.24)
    camera.draw_face((-shape.half_width, shape.half_width), (0.28, 1.08), z, paint, radius=0.14)


def _draw_rear(camera: Camera, shape: BodyShape, paint: str, z: float) -> None:
    edge, window_edge = shape.half_width, shape.roof_half_width - 0.14
    window_y = (shape.window_bottom, shape.window_top)
    reflection_y = (shape.window_top - 0.12, shape.window_top - 0.06)
    camera.draw_face((-window_edge, window_edge), window_y, z, "#2E414D", radius=0.1)
    camera.draw_face((0.1 - window_edge, window_edge - 0.1), reflection_y, z, "#4F6978", 0.02)
    camera.draw_face((-0.2, 0.2), (0.86, 0.91), z, darken_colour(paint, 0.6), radius=0.02)
    camera.draw_face((-edge, edge), (0.26, 0.48), z, TRIM_COLOUR, radius=0.07)
    for side in (-1, 1):
        light_x = (side * (edge - 0.32), side * (edge - 0.06))
        camera.draw_face(light_x, (0.7, 0.98), z, "#E0392B", radius=0.05)
        camera.draw_face(light_x, (0.7, 0.78), z, "#F6B35A", radius=0.02)


def _draw_plate(camera: Camera, plate: str, z: float) -> None:
    camera.draw_face((-0.39, 0.39), (0.545, 0.745), z, TRIM_COLOUR, radius=0.025)
    camera.draw_face((-0.375, 0.375), (0.56, 0.73), z, "#FFFFFF", radius=0.015)
    camera.draw_face((-0.375, -0.31), (0.56, 0.73), z, "#1F4BA5")
    camera.draw_text((0.03, 0.645, z), plate, 0.125, TRIM_COLOUR)
