"""Fictional incidents within 5 km of central Berlin (52.5200, 13.4050)."""

from dataclasses import dataclass
from datetime import timedelta

from sightline.geo import Position
from sightline_dev.seed.scenes import Scene


@dataclass(frozen=True, kw_only=True)
class Incident:
    age: timedelta
    position: Position
    vehicle_type: str
    colour: str | None
    description: str
    plate: str | None = None
    seek_witnesses: bool = True
    share_description: bool = False
    scenes: tuple[Scene, ...] = ()


CLOSE_PASS = Incident(
    age=timedelta(days=1, hours=6, minutes=40),
    position=Position(52.5219, 13.4112),
    vehicle_type="van",
    colour="white",
    plate="B-AB 123",
    description="Van overtook me with about 30 cm to spare, then cut in and turned right.",
    share_description=True,
    scenes=(Scene("van", "white", "B-AB 123"), Scene("van", "white", "B-AB 123", distance_m=10)),
)
CLOSE_PASS_FROM_PAVEMENT = Incident(
    age=CLOSE_PASS.age - timedelta(minutes=2),
    position=Position(52.5223, 13.4119),
    vehicle_type="van",
    colour="white",
    description="A van swung round the corner while we were crossing on green.",
    seek_witnesses=False,
)
TAILGATING = Incident(
    age=timedelta(days=10, hours=16),
    position=Position(52.5391, 13.4243),
    vehicle_type="van",
    colour="white",
    plate="bab123",
    description="Tailgated me along the whole street, hooting, then forced me onto the kerb.",
    seek_witnesses=False,
    share_description=True,
    scenes=(Scene("van", "white", "B-AB 123", sky="overcast", distance_m=8),),
)
RED_LIGHT = Incident(
    age=timedelta(days=21, hours=16, minutes=25),
    position=Position(52.5109, 13.3896),
    vehicle_type="bus",
    colour="yellow",
    description="Drove through the crossing on red while we were on it.",
    seek_witnesses=False,
)
RED_LIGHT_FROM_OPPOSITE_SIDE = Incident(
    age=RED_LIGHT.age - timedelta(minutes=3),
    position=Position(52.5112, 13.3917),
    vehicle_type="bus",
    colour="yellow",
    description="The bus sped up at the red light. Two people had to jump back.",
    share_description=True,
    scenes=(Scene("bus", "yellow", "B-V 3308", sky="overcast", distance_m=8, has_crossing=True),),
)
SIDE_STREET = Incident(
    age=timedelta(days=5, hours=7),
    position=Position(52.5297, 13.4014),
    vehicle_type="car",
    colour="blue",
    plate="B-MX 2046",
    description="Pulled out of a side street without looking. I braked so hard that I fell.",
    scenes=(Scene("car", "blue", "B-MX 2046", sky="evening", distance_m=5),),
)
HIT_AND_RUN = Incident(
    age=timedelta(hours=4),
    position=Position(52.5246, 13.4021),
    vehicle_type="car",
    colour="black",
    plate="B-KT 4471",
    description=(
        "Turned across the cycle lane and hit my front wheel, then drove off. "
        "Several people were waiting at the lights."
    ),
    scenes=(Scene("car", "black", "B-KT 4471", sky="evening", distance_m=5),),
)
ZEBRA_CROSSING = Incident(
    age=timedelta(days=4, hours=9),
    position=Position(52.5036, 13.4172),
    vehicle_type="car",
    colour="silver",
    plate="B-RS 902",
    description="Did not stop at the zebra crossing by the school. The plate was B-RS 902.",
    scenes=(Scene("car", "silver", "B-RS 902", distance_m=7, has_crossing=True),),
)
BUS_STOP = Incident(
    age=timedelta(days=1, hours=10),
    position=Position(52.5172, 13.4254),
    vehicle_type="bus",
    colour="yellow",
    description="Closed in on me at the stop although I was level with the front door.",
)

# The first two share their grid cell with BUS_STOP.
UNANSWERED_APPEALS = (
    Incident(
        age=timedelta(days=3, hours=14),
        position=BUS_STOP.position,
        vehicle_type="truck",
        colour="orange",
        description="Turned right at speed without indicating. I had to jump off my bike.",
    ),
    Incident(
        age=timedelta(days=8, hours=5),
        position=BUS_STOP.position,
        vehicle_type="car",
        colour="grey",
        description="The driver opened the door into the cycle lane and left while I was down.",
    ),
    Incident(
        age=timedelta(hours=11),
        position=Position(52.5161, 13.3961),
        vehicle_type="motorcycle",
        colour="red",
        description="Rode along the pavement to pass the queue and clipped our pushchair.",
    ),
    Incident(
        age=timedelta(days=2, hours=8),
        position=Position(52.5328, 13.4127),
        vehicle_type="van",
        colour="brown",
        description="Reversed out of a driveway across the pavement and knocked over my bike.",
    ),
    Incident(
        age=timedelta(days=6, hours=3),
        position=Position(52.5251, 13.3779),
        vehicle_type="car",
        colour="white",
        description="Two cars raced from the lights at about 90 km/h. One swerved towards me.",
    ),
    Incident(
        age=timedelta(days=12, hours=12),
        position=Position(52.5019, 13.4452),
        vehicle_type="truck",
        colour="green",
        description="Overtook on the bridge despite oncoming traffic and brushed my handlebar.",
    ),
    Incident(
        age=timedelta(days=17, hours=6),
        position=Position(52.4934, 13.3877),
        vehicle_type="other",
        colour=None,
        description="A quad without lights came the wrong way down the one-way street.",
    ),
)
