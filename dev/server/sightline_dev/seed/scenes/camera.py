"""A pinhole camera. Coordinates are metres: x to the right, y up and z along the street."""

from PIL import Image, ImageColor, ImageDraw, ImageFont

Point = tuple[float, float, float]
Interval = tuple[float, float]

IMAGE_WIDTH, IMAGE_HEIGHT = 2400, 1800
HORIZON_ROW = 930
VANISHING_POINT_COLUMN = 1520
FOCAL_LENGTH_PX = 2100
EYE_X_M, EYE_HEIGHT_M = 1.5, 1.55
HAZE_DISTANCE_M = 150


class Camera:
    """Draws shapes in perspective. Later shapes cover earlier ones, so draw from far to near."""

    def __init__(self, *, sky_colour: str, haze_colour: str) -> None:
        size = (IMAGE_WIDTH, IMAGE_HEIGHT)
        self.image = Image.new("RGB", size, haze_colour)
        sky_mask = Image.linear_gradient("L").rotate(180).resize((IMAGE_WIDTH, HORIZON_ROW))
        self.image.paste(sky_colour, (0, 0), sky_mask)
        self._haze = ImageColor.getrgb(haze_colour)
        self._canvas = ImageDraw.Draw(self.image)

    def draw_ground(self, x: Interval, z: Interval, colour: str) -> None:
        corners = [(x[0], 0.0, z[0]), (x[1], 0.0, z[0]), (x[1], 0.0, z[1]), (x[0], 0.0, z[1])]
        self._draw_polygon(corners, colour)

    def draw_side(self, x: float, y: Interval, z: Interval, colour: str) -> None:
        """Draw an upright rectangle parallel to the street."""
        corners = [(x, y[0], z[0]), (x, y[1], z[0]), (x, y[1], z[1]), (x, y[0], z[1])]
        self._draw_polygon(corners, colour)

    def draw_face(self, x: Interval, y: Interval, z: float, colour: str, radius: float = 0) -> None:
        """Draw a rounded rectangle that faces the camera."""
        corners = (self._project((min(x), y[1], z)), self._project((max(x), y[0], z)))
        radius_px = radius * FOCAL_LENGTH_PX / z
        self._canvas.rounded_rectangle(corners, radius_px, fill=self._apply_haze(colour, z))

    def draw_disc(self, center: Point, radius: float, colour: str) -> None:
        radius_px = radius * FOCAL_LENGTH_PX / center[2]
        fill = self._apply_haze(colour, center[2])
        self._canvas.circle(self._project(center), radius_px, fill=fill)

    def draw_text(self, center: Point, text: str, height: float, colour: str) -> None:
        font = ImageFont.load_default(height * FOCAL_LENGTH_PX / center[2])
        self._canvas.text(self._project(center), text, colour, font, anchor="mm", stroke_width=1)

    def _draw_polygon(self, corners: list[Point], colour: str) -> None:
        fill = self._apply_haze(colour, corners[0][2])
        self._canvas.polygon([self._project(corner) for corner in corners], fill=fill)

    def _project(self, point: Point) -> tuple[int, int]:
        x, y, z = point
        scale = FOCAL_LENGTH_PX / z
        return (
            round(VANISHING_POINT_COLUMN + (x - EYE_X_M) * scale),
            round(HORIZON_ROW - (y - EYE_HEIGHT_M) * scale),
        )

    def _apply_haze(self, colour: str, z: float) -> tuple[int, ...]:
        weight = z / (z + HAZE_DISTANCE_M)
        return tuple(
            round(channel + (haze - channel) * weight)
            for channel, haze in zip(ImageColor.getrgb(colour), self._haze, strict=True)
        )


def darken_colour(colour: str, factor: float) -> str:
    return "#" + "".join(f"{round(channel * factor):02x}" for channel in ImageColor.getrgb(colour))
