import asyncio
from datetime import timedelta
from random import Random

import pytest

from tests.support.assertions import assert_error
from tests.support.times import parse_time
from tests.support.tracks import start_track

# The arc of 0.001 degrees on a sphere with a radius of 6,371,000 m.
STEP_M = 111.194927


def build_zigzag(track, count):
    """Return points that alternate between two latitudes, so that each one adds STEP_M."""
    return [track.build_point(10 * index, lat=30.6 + 0.001 * (index % 2)) for index in range(count)]


async def test_distance_is_haversine_sum(track):
    await track.add_points(
        track.build_point(0, lat=60, lng=10),
        track.build_point(10, lat=60, lng=10.002),
        track.build_point(20, lat=60.001, lng=10.002),
    )

    assert (await track.get_json())["distanceM"] == pytest.approx(2 * STEP_M)


@pytest.mark.parametrize("seed", range(3))
async def test_distance_is_independent_of_upload_order(track, seed):
    points = build_zigzag(track, 24)
    Random(seed).shuffle(points)

    for start in range(0, 24, 4):
        await track.add_points(*points[start : start + 4])

    assert (await track.get_json())["distanceM"] == pytest.approx(23 * STEP_M)


async def test_concurrent_batches_give_the_same_distance(track):
    points = build_zigzag(track, 24)

    await asyncio.gather(*(track.add_points(*points[start::4]) for start in range(4)))

    assert (await track.get_json())["distanceM"] == pytest.approx(23 * STEP_M)


async def test_repeated_batch_changes_nothing(track):
    await track.add_points(*build_zigzag(track, 3))
    track_before = await track.get_json()

    result = await track.add_points(*build_zigzag(track, 3))

    assert (result["storedCount"], result["duplicateCount"]) == (0, 3)
    assert await track.get_json() == track_before


async def test_first_point_wins_within_a_batch(track, operator):
    await track.add_points(track.build_point(0, lat=30), track.build_point(0, lat=31))

    assert [point["lat"] for point in await operator.list_items(f"{track.url}/points")] == [30]


async def test_points_are_listed_in_timestamp_order(track, operator):
    await track.add_points(track.build_point(20), track.build_point(0), track.build_point(10))

    points = await operator.list_items(f"{track.url}/points")

    assert [(parse_time(point["at"]) - track.start_at).seconds for point in points] == [0, 10, 20]


async def test_accuracy_of_exactly_50_m_is_kept(track):
    assert (await track.add_points(track.build_point(0, accuracy_m=50)))["storedCount"] == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"offset_s": 0, "accuracy_m": 50.1},
        {"offset_s": 0, "lat": 0, "lng": 0},
        {"offset_s": -1},
        {"offset_s": 12 * 3600 + 1},
    ],
)
async def test_unusable_point_is_dropped_alone(track, fields):
    result = await track.add_points(track.build_point(**fields), track.build_point(10))

    assert (result["storedCount"], result["droppedCount"]) == (1, 1)


async def test_finished_track_accepts_late_points(track):
    await track.finish_after(timedelta(minutes=5))

    assert (await track.add_points(*build_zigzag(track, 2)))["distanceM"] == pytest.approx(STEP_M)


async def test_superseded_track_accepts_late_points(track, operator, clock):
    await start_track(operator, clock.get_time())

    assert (await track.add_points(*build_zigzag(track, 2)))["storedCount"] == 2


async def test_batch_of_1001_points_is_refused(track, operator):
    response = await operator.post(f"{track.url}/points", json={"points": build_zigzag(track, 1001)})

    assert_error(response, 422, "validation_failed")


async def test_points_beyond_the_track_limit_are_refused(track, operator, monkeypatch):
    monkeypatch.setattr("weirline.tracks.points.MAX_POINT_COUNT", 2)

    response = await operator.post(f"{track.url}/points", json={"points": build_zigzag(track, 3)})

    assert_error(response, 422, "too_many_track_points")
