from collections.abc import Iterable
from datetime import datetime
from itertools import pairwise
from math import asin, cos, fsum, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000


class TimedPosition(NamedTuple):
    at: datetime
    lat: float
    lng: float


def compute_distance(start: TimedPosition, end: TimedPosition) -> float:
    """Return the haversine distance in metres."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat)) * cos(radians(end.lat)) * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def compute_path_length(positions: Iterable[TimedPosition]) -> float:
    """Return the length in metres of the path through `positions` in timestamp order."""
    return fsum(compute_distance(start, end) for start, end in pairwise(sorted(positions)))
