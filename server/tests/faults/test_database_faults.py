import asyncio
import sys
import time

import pytest

from tests.support.deployment import wait_until


async def test_database_outage_during_ingestion_gives_503_and_loses_nothing(deployment, fleet):
    async def has_seen_refusals():
        return fleet.status_codes.count(503) >= 20

    sending = asyncio.create_task(fleet.send_all_reports())
    await fleet.has_partial_progress.wait()

    async with deployment.disconnect_database():
        await wait_until(has_seen_refusals)
    await sending

    assert await deployment.count_records() == fleet.get_expected_counts()
    assert set(fleet.status_codes) == {200, 503}


async def test_health_follows_a_database_outage(deployment, anonymous):
    async def is_healthy():
        return (await anonymous.get("/health")).status_code == 200

    async with deployment.disconnect_database():
        assert (await anonymous.get("/health")).status_code == 503

    await wait_until(is_healthy)


@pytest.mark.skipif(sys.platform != "linux", reason="reads the resident size from /proc")
async def test_overload_gives_503_with_bounded_memory(deployment, server, station):
    now_s = int(time.time())
    report_count = 1000

    def post_reports(request_index):
        times = range(now_s - (request_index + 1) * report_count, now_s - request_index * report_count)
        body = [{"at": at, "readings": {"level": 3}} for at in times]
        return asyncio.create_task(station.gateway.post("/gateway/reports", json=body))

    async with deployment.connect() as connection, connection.transaction():
        await connection.execute("SELECT FROM sites FOR UPDATE")
        requests = [post_reports(index) for index in range(90)]
        refusal = await next(asyncio.as_completed(requests))
        memory_mib = server.get_worker_memory_mib()
    status_codes = [response.status_code for response in await asyncio.gather(*requests)]

    assert (refusal.status_code, refusal.headers["Retry-After"]) == (503, "5")
    assert memory_mib < 250
    assert (
        await deployment.fetch_value("SELECT count(*) FROM readings")
        == status_codes.count(200) * report_count
    )
