from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import insert, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.tracks.distance import TimedPosition, compute_path_length
from weirline.tracks.models import Track, TrackPoint
from weirline.tracks.schemas import TrackPointBatchResult, TrackPointRecord

MAX_ACCURACY_M = 50
# One fix a second for 12 hours is 43,200 points.
MAX_POINT_COUNT = 50_000

TOO_MANY_POINTS = ErrorType(
    422,
    "too_many_track_points",
    "points",
    en="A track can have at most {limit:,} points.",
    zh="一条轨迹最多 {limit:,} 个轨迹点。",
)


def is_usable_point(track: Track, point: TrackPointRecord) -> bool:
    return (
        point.accuracy_m <= MAX_ACCURACY_M
        and (point.lat, point.lng) != (0, 0)
        and track.start_at <= point.at <= track.latest_end_at
    )


async def fetch_surrounding_positions(
    session: AsyncSession, track: Track, first_at: datetime, last_at: datetime
) -> list[TimedPosition]:
    """Return the stored positions from `first_at` to `last_at`, and the nearest one on each side."""
    positions = select(TrackPoint.at, TrackPoint.lat, TrackPoint.lng).where(TrackPoint.track_id == track.id)
    rows = await session.execute(
        union_all(
            positions.where(TrackPoint.at < first_at).order_by(TrackPoint.at.desc()).limit(1),
            positions.where(TrackPoint.at.between(first_at, last_at)),
            positions.where(TrackPoint.at > last_at).order_by(TrackPoint.at).limit(1),
        )
    )
    return [TimedPosition(*row) for row in rows]


async def store_points(session: AsyncSession, track: Track, points: Sequence[TrackPointRecord]) -> int:
    """Store the `points` with a new timestamp and return their count.

    Only the segment that they fall into is measured again, so the cost does not grow with the track.
    """
    # Reversed, so that the first of several points with one timestamp wins.
    point_by_time = {point.at: point for point in reversed(points)}
    stored_positions = await fetch_surrounding_positions(
        session, track, min(point_by_time), max(point_by_time)
    )
    stored_times = {position.at for position in stored_positions}
    new_points = [point for at, point in point_by_time.items() if at not in stored_times]
    if not new_points:
        return 0
    if track.point_count + len(new_points) > MAX_POINT_COUNT:
        raise ApiError(TOO_MANY_POINTS, limit=MAX_POINT_COUNT)
    await session.execute(insert(TrackPoint), [{"track_id": track.id, **dict(point)} for point in new_points])
    positions = stored_positions + [TimedPosition(point.at, point.lat, point.lng) for point in new_points]
    track.distance_m += compute_path_length(positions) - compute_path_length(stored_positions)
    track.point_count += len(new_points)
    return len(new_points)


async def add_points(
    session: AsyncSession, track: Track, points: Sequence[TrackPointRecord]
) -> TrackPointBatchResult:
    """Add `points` in any order, to a finished track too. The caller must hold the row lock of `track`."""
    usable_points = [point for point in points if is_usable_point(track, point)]
    stored_count = await store_points(session, track, usable_points) if usable_points else 0
    return TrackPointBatchResult(
        stored_count=stored_count,
        duplicate_count=len(usable_points) - stored_count,
        dropped_count=len(points) - len(usable_points),
        distance_m=track.distance_m,
    )


async def list_points(session: AsyncSession, track: Track, page: PageRequest) -> Page[TrackPointRecord]:
    statement = select(TrackPoint).where(TrackPoint.track_id == track.id)
    rows, next_cursor = await fetch_page(session, statement, page, [TrackPoint.at])
    return Page(items=[TrackPointRecord.model_validate(row[0]) for row in rows], next_cursor=next_cursor)
