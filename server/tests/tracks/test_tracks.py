import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.times import parse_time
from tests.support.tracks import start_track
from weirline.scheduler import run_job
from weirline.tracks.jobs import TRACK_AUTO_STOP_JOB


async def get_duration(track):
    return parse_time((await track.get_json())["endAt"]) - track.start_at


@pytest.fixture
async def auto_stopped_track(context, clock, track):
    clock.advance_time(timedelta(hours=12))
    await run_job(context, TRACK_AUTO_STOP_JOB)
    return track


async def test_repeated_id_returns_the_same_track(track, operator):
    await start_track(operator, track.start_at, track.id)

    assert [(item["id"], item["status"]) for item in await operator.list_items("/tracks")] == [
        (track.id, "recording")
    ]


async def test_repeated_id_does_not_reopen_a_finished_track(track, operator):
    await track.finish_after(timedelta(minutes=5))

    await start_track(operator, track.start_at, track.id)

    assert (await track.get_json())["status"] == "finished"


async def test_later_track_finishes_the_recording_one(track, operator):
    await start_track(operator, track.start_at + timedelta(minutes=20))

    assert await get_duration(track) == timedelta(minutes=20)


async def test_late_upload_of_an_earlier_track_keeps_the_later_one_recording(track, operator):
    await start_track(operator, track.start_at - timedelta(hours=1))

    assert [item["status"] for item in await operator.list_items("/tracks")] == ["recording", "finished"]


async def test_concurrent_starts_leave_only_the_latest_recording(operator, clock):
    now = clock.get_time()

    await asyncio.gather(*(start_track(operator, now - timedelta(minutes=age)) for age in (3, 1, 4, 2)))

    assert [item["status"] for item in await operator.list_items("/tracks")] == ["recording"] + [
        "finished"
    ] * 3


async def test_start_days_ahead_is_refused(operator, clock):
    start_at = clock.get_time() + timedelta(days=2)

    response = await operator.post("/tracks", json={"id": str(uuid4()), "startAt": start_at.isoformat()})

    assert_invalid_field(response, "startAt")


async def test_job_leaves_a_track_recording_within_12_hours(context, clock, track):
    clock.advance_time(timedelta(hours=10, minutes=59))

    await run_job(context, TRACK_AUTO_STOP_JOB)

    assert (await track.get_json())["status"] == "recording"


async def test_auto_stop_ends_a_track_12_hours_after_its_start(auto_stopped_track):
    assert await get_duration(auto_stopped_track) == timedelta(hours=12)


async def test_late_earlier_stop_replaces_the_auto_stop(auto_stopped_track):
    await auto_stopped_track.finish_after(timedelta(hours=3))

    assert await get_duration(auto_stopped_track) == timedelta(hours=3)


async def test_stop_replaces_the_end_of_a_superseded_track(track, operator):
    await start_track(operator, track.start_at + timedelta(minutes=20))

    await track.finish_after(timedelta(minutes=30))

    assert await get_duration(track) == timedelta(minutes=30)


async def test_second_later_stop_changes_nothing(track):
    await track.finish_after(timedelta(minutes=5))

    await track.finish_after(timedelta(minutes=9))

    assert await get_duration(track) == timedelta(minutes=5)


async def test_stop_is_limited_to_12_hours(track):
    await track.finish_after(timedelta(hours=13))

    assert await get_duration(track) == timedelta(hours=12)


async def test_stop_before_the_start_is_refused(track, operator):
    end_at = track.start_at - timedelta(seconds=1)

    response = await operator.post(f"{track.url}/finish", json={"endAt": end_at.isoformat()})

    assert_invalid_field(response, "endAt")


async def test_deactivation_finishes_the_recording_track(track, admin, operator):
    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": False})

    assert (await admin.get_json(track.url))["status"] == "finished"


async def test_operator_lists_no_track_of_another_user(track, factory, operator):
    colleague = await factory.create_user()

    assert await colleague.list_items("/tracks", userId=operator.id) == []


@pytest.mark.parametrize("suffix", ["", "/points"])
async def test_track_of_another_user_is_not_found(track, factory, suffix):
    colleague = await factory.create_user()

    assert_error(await colleague.get(track.url + suffix), 404, "not_found")


async def test_id_of_another_users_track_is_refused(track, factory):
    colleague = await factory.create_user()

    response = await colleague.post("/tracks", json={"id": track.id, "startAt": track.start_at.isoformat()})

    assert_error(response, 404, "not_found")


async def test_admin_filters_tracks_by_user(track, admin, operator, clock):
    await start_track(admin, clock.get_time())

    assert [item["id"] for item in await admin.list_items("/tracks", userId=operator.id)] == [track.id]


async def test_admin_cannot_add_points_to_another_users_track(track, admin):
    response = await admin.post(f"{track.url}/points", json={"points": [track.build_point(0)]})

    assert_error(response, 403, "not_track_owner")
