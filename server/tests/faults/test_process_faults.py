import asyncio
import copy
import signal

from tests.support.deployment import wait_until

COUNT_LOCK_WAITS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
        AND query LIKE '%gateway_key_hash, last_report_at%'
"""


async def test_kill_during_ingestion_loses_no_acknowledged_reading(deployment, server, fleet):
    sending = asyncio.create_task(fleet.send_all_reports())
    await fleet.has_partial_progress.wait()

    await server.send_signal(signal.SIGKILL)
    fleet.server_url = (await deployment.start_server()).url
    await sending

    assert await deployment.count_records() == fleet.get_expected_counts()


async def test_two_processes_store_the_same_reports_once(deployment, fleet):
    second_fleet = copy.copy(fleet)
    second_fleet.server_url = (await deployment.start_server()).url

    await asyncio.gather(fleet.send_all_reports(), second_fleet.send_all_reports())

    assert await deployment.count_records() == fleet.get_expected_counts()
    assert set(fleet.status_codes) == {200}


async def test_sigterm_finishes_an_accepted_report(deployment, server, station):
    async def is_refusing_connections():
        try:
            _, writer = await asyncio.open_connection("127.0.0.1", int(server.url.rpartition(":")[2]))
        except ConnectionError:
            return True
        writer.close()
        return False

    async with deployment.connect() as connection, connection.transaction():
        await connection.execute("SELECT FROM sites FOR UPDATE")
        sending = asyncio.create_task(station.send_reports({"readings": {"level": 3}}))
        await wait_until(lambda: deployment.fetch_value(COUNT_LOCK_WAITS))
        stopping = asyncio.create_task(server.send_signal(signal.SIGTERM))
        await wait_until(is_refusing_connections)

    assert (await sending)["storedCount"] == 1
    await stopping
    assert await deployment.fetch_value("SELECT count(*) FROM readings") == 1
