"""A Berlin street with a cycle lane, apartment blocks and trees."""

from random import Random

from sightline_dev.seed.scenes.camera import Camera, darken_colour

STREET_LENGTH_M = 240
BUILDING_LENGTH_M = 12
STOREY_HEIGHT_M = 3.2
FACADE_X_POSITIONS = (-9.5, 8.0)
TREE_X_POSITIONS = (-6.6, 5.2)
FACADE_COLOURS = ("#E9D9BF", "#D9A98C", "#F0E9DD", "#B9C6C4", "#E3C08D", "#C58F7B", "#CBD2D9")
LEAF_COLOURS = ("#3F7451", "#4F8A5A", "#69A066")
MARKING_COLOUR = "#EFF1EC"


def draw_street(camera: Camera, random: Random, *, has_crossing: bool) -> None:
    _draw_television_tower(camera, x=random.uniform(-9, 7))
    _draw_road(camera)
    if has_crossing:
        for x in range(-5, 4):
            camera.draw_ground((x, x + 0.5), (4.2, 6.4), MARKING_COLOUR)
    for z in range(STREET_LENGTH_M, 0, -BUILDING_LENGTH_M):
        for facade_x in FACADE_X_POSITIONS:
            _draw_building(camera, random, x=facade_x, z=z - 4)
    for z in range(STREET_LENGTH_M, 12, -17):
        for tree_x in TREE_X_POSITIONS:
            _draw_tree(camera, random, x=tree_x, z=z + random.uniform(-3, 3))


def _draw_television_tower(camera: Camera, *, x: float) -> None:
    z = 420
    camera.draw_face((x - 2, x + 2), (0, 112), z, "#4C636C")
    camera.draw_face((x - 0.6, x + 0.6), (112, 150), z, "#8A3A32")
    camera.draw_disc((x, 98, z), 7.5, "#3C535C")


def _draw_road(camera: Camera) -> None:
    for z in range(STREET_LENGTH_M, 1, -1):
        section = (z, z + 1)
        camera.draw_ground((-12, 12), section, "#BDBDB6")
        camera.draw_ground((-5.6, 4.2), section, "#DEDED8")
        camera.draw_ground((-5.4, 4.0), section, "#50585E")
        camera.draw_ground((2.1, 3.8), section, "#B65A4A")
        camera.draw_ground((1.92, 2.1), section, MARKING_COLOUR)
        if z % 6 in (1, 2, 3):
            camera.draw_ground((-1.8, -1.66), section, MARKING_COLOUR)


def _draw_building(camera: Camera, random: Random, *, x: float, z: float) -> None:
    colour = random.choice(FACADE_COLOURS)
    storey_count = random.randint(3, 5)
    height = storey_count * STOREY_HEIGHT_M + 0.8
    length = (z, z + BUILDING_LENGTH_M)
    camera.draw_face((x, x * 3), (0, height), z, darken_colour(colour, 0.8))
    camera.draw_side(x, (0, height), length, colour)
    camera.draw_side(x, (0, STOREY_HEIGHT_M), length, darken_colour(colour, 0.88))
    camera.draw_side(x, (height - 0.4, height), length, darken_colour(colour, 0.68))
    for storey_index in range(storey_count):
        sill = storey_index * STOREY_HEIGHT_M + 0.9
        for start in (z + 1, z + 3.9, z + 6.8, z + 9.7):
            camera.draw_side(x, (sill - 0.15, sill + 1.95), (start - 0.15, start + 1.45), "#F7F4EC")
            glass_colour = random.choice(("#41586A", "#587488", "#6F8EA0"))
            camera.draw_side(x, (sill, sill + 1.8), (start, start + 0.6), glass_colour)
            camera.draw_side(x, (sill, sill + 1.8), (start + 0.7, start + 1.3), glass_colour)


def _draw_tree(camera: Camera, random: Random, *, x: float, z: float) -> None:
    camera.draw_ground((x - 0.6, x + 0.6), (z - 0.7, z + 0.7), "#7B705F")
    camera.draw_face((x - 0.13, x + 0.13), (0, 4.5), z, "#5A4A3E")
    for layer_index, colour in enumerate(LEAF_COLOURS):
        for _ in range(12):
            center = (x + random.uniform(-1.2, 1.2), random.uniform(4.2, 6.2) + layer_index / 4, z)
            camera.draw_disc(center, 1 - layer_index / 4, colour)
