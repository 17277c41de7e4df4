import asyncio
from datetime import timedelta
from uuid import UUID

from tests.support.assertions import assert_error
from tests.support.database import fetch_rows, hold_locks, hold_site_lock, start_blocked_task
from tests.support.times import build_level_report
from weirline.errors import ApiError
from weirline.ingestion import writer
from weirline.ingestion.reports import Report, Submission


def build_submission(station, at, value):
    return Submission(UUID(station.id), None, [Report(at=at, readings={"level": value})], at)


async def test_concurrent_duplicates_are_stored_once(clock, station):
    report = build_level_report(clock.get_time(), 6)

    results = await asyncio.gather(*(station.send_reports(report) for _ in range(10)))

    assert sorted((result["storedCount"], result["duplicateCount"]) for result in results) == [(0, 1)] * 9 + [
        (1, 0)
    ]


async def test_writers_of_two_processes_open_one_alarm(context, clock, admin, station):
    other_writer = writer.ReportWriter(context.config.database_url, clock)

    async with other_writer.run():
        async with hold_site_lock(context, station.id):
            first = await start_blocked_task(context, station.send_levels(6))
            second = await start_blocked_task(
                context, other_writer.submit(build_submission(station, clock.get_time(), 9))
            )
        await asyncio.gather(first, second)

    [alarm] = await admin.list_items("/alarms")
    assert alarm["value"] == 9


async def test_failing_submission_does_not_fail_its_batch(context, clock, station):
    now = clock.get_time()
    submissions = [
        build_submission(station, now + timedelta(seconds=index), value)
        for index, value in enumerate([3.0, None, 4.0])
    ]

    first, failure, last = await asyncio.gather(
        *map(context.report_writer.submit, submissions), return_exceptions=True
    )

    assert isinstance(failure, ApiError)
    assert (first.stored_count, last.stored_count) == (1, 1)


async def test_key_revoked_while_report_waits_is_refused(context, station):
    async with hold_locks(context, "UPDATE sites SET gateway_key_hash = NULL"):
        task = await start_blocked_task(context, station.gateway.post("/gateway/reports", json={}))

    assert_error(await task, 401, "invalid_gateway_key")


async def test_full_queue_gives_503_until_it_drains(context, monkeypatch, station):
    monkeypatch.setattr(writer, "MAX_QUEUED_ITEM_COUNT", 2)

    async with hold_site_lock(context, station.id):
        queued = await start_blocked_task(context, station.send_levels(3))
        response = await station.gateway.post("/gateway/reports", json={})
    await queued

    assert_error(response, 503, "unavailable")
    assert response.headers["Retry-After"] == "5"
    assert (await station.gateway.post("/gateway/reports", json={})).status_code == 200


async def test_writer_recovers_after_losing_its_connection(context, station):
    async with hold_site_lock(context, station.id):
        task = await start_blocked_task(context, station.gateway.post("/gateway/reports", json={}))
        await fetch_rows(
            context,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0",
        )
        assert_error(await task, 503, "unavailable")

    assert (await station.send_reports({"readings": {"level": 3}}))["storedCount"] == 1


async def test_cancelled_request_does_not_stop_writer(context, station):
    async with hold_site_lock(context, station.id):
        (await start_blocked_task(context, station.send_levels(3))).cancel()

    assert (await station.send_reports({"readings": {"level": 4}}))["storedCount"] == 1
