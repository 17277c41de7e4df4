from datetime import datetime, timedelta
from itertools import pairwise
from math import pi, sin
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.county.sites import SITES
from dev.seed.users import SeededUsers
from weirline.context import AppContext
from weirline.tracks.distance import TimedPosition, compute_distance
from weirline.tracks.points import add_points
from weirline.tracks.schemas import TrackCreate, TrackPointRecord
from weirline.tracks.service import create_track, stop_track

SAMPLE_INTERVAL = timedelta(seconds=10)
DRIVING_DISTANCE_PER_SAMPLE_M = 80
VISIT_SAMPLE_COUNT = 60
SITE_BY_KEY = {site.key: site for site in SITES}


def build_leg(start: TimedPosition, end: TimedPosition) -> list[tuple[float, float]]:
    """Return the coordinates of a winding road from `start` to `end`, and of a visit there."""
    step_count = round(compute_distance(start, end) / DRIVING_DISTANCE_PER_SAMPLE_M)
    lat_span, lng_span = end.lat - start.lat, end.lng - start.lng
    coordinates = []
    for step in range(step_count):
        fraction = step / step_count
        bend = 0.09 * sin(2 * pi * fraction) + 0.035 * sin(7 * pi * fraction)
        coordinates.append(
            (
                start.lat + lat_span * fraction + lng_span * bend,
                start.lng + lng_span * fraction - lat_span * bend,
            )
        )
    return coordinates + [(end.lat, end.lng)] * VISIT_SAMPLE_COUNT


def build_round(site_keys: list[str], start_at: datetime) -> list[TrackPointRecord]:
    stops = [TimedPosition(start_at, SITE_BY_KEY[key].lat, SITE_BY_KEY[key].lng) for key in site_keys]
    coordinates = [coordinate for start, end in pairwise(stops) for coordinate in build_leg(start, end)]
    return [
        TrackPointRecord(lat=lat, lng=lng, accuracy_m=8, at=start_at + index * SAMPLE_INTERVAL)
        for index, (lat, lng) in enumerate(coordinates)
    ]


async def seed_tracks(context: AppContext, session: AsyncSession, users: SeededUsers, now: datetime) -> None:
    morning = now.astimezone(ZoneInfo("Asia/Shanghai")).replace(hour=8, minute=30, second=0)
    rounds = [
        (users.email_operator, 1, ["huayuan", "hedong", "hehua", "xigang", "tangpu"]),
        (users.email_operator, 2, ["yunxi", "qingshan", "shiqiao", "zhuling"]),
        (users.email_operator, 5, ["tangpu", "shuangxi"]),
        (users.phone_operator, 1, ["nanmen", "chayuan"]),
    ]
    for user, age_days, site_keys in rounds:
        start_at = morning - timedelta(days=age_days) + timedelta(minutes=7 * age_days)
        points = build_round(site_keys, start_at)
        track = await create_track(session, user, TrackCreate(id=uuid4(), start_at=start_at), now)
        await add_points(session, track, points)
        stop_track(track, points[-1].at)
