"""Draws the street scenes that stand in for photos."""

from dataclasses import dataclass
from io import BytesIO
from random import Random

from sightline_dev.seed.scenes.camera import Camera
from sightline_dev.seed.scenes.street import draw_street
from sightline_dev.seed.scenes.vehicle import draw_vehicle

SKY_AND_HAZE_COLOURS = {
    "clear": ("#79B8DE", "#E2F0F4"),
    "overcast": ("#AEBCC6", "#E8ECEE"),
    "evening": ("#86A3C9", "#FBDDB8"),
}


@dataclass(frozen=True)
class Scene:
    vehicle_type: str
    colour: str
    plate: str
    sky: str = "clear"
    distance_m: float = 6
    has_crossing: bool = False


def render_scene(scene: Scene) -> bytes:
    """Return a JPEG. Scenes with the same plate show the same street."""
    sky_colour, haze_colour = SKY_AND_HAZE_COLOURS[scene.sky]
    camera = Camera(sky_colour=sky_colour, haze_colour=haze_colour)
    random = Random(scene.plate)  # noqa: S311 (it only varies the drawing)
    draw_street(camera, random, has_crossing=scene.has_crossing)
    draw_vehicle(
        camera,
        vehicle_type=scene.vehicle_type,
        colour=scene.colour,
        plate=scene.plate,
        z=scene.distance_m,
    )
    output = BytesIO()
    # Pillow draws without anti-aliasing; halving the image smooths the edges.
    camera.image.reduce(2).save(output, "JPEG", quality=90)
    return output.getvalue()
