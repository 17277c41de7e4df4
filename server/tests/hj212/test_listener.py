import asyncio
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.database import fetch_rows, hold_site_lock, start_blocked_task
from tests.support.hj212 import MN, PASSWORD, bind_logger, build_frame, connect_logger, start_listener
from weirline.errors import UNAVAILABLE, ApiError
from weirline.hj212 import connection, server


@pytest.fixture
async def port(context):
    async with start_listener(context) as port:
        yield port


@pytest.fixture
async def logger(port, admin, station):
    await bind_logger(admin, station)
    async with connect_logger(port) as client:
        yield client


def format_data_time(time):
    return f"DataTime={time.astimezone(ZoneInfo('Asia/Shanghai')):%Y%m%d%H%M%S}"


async def fetch_values(context):
    return [value for (value,) in await fetch_rows(context, "SELECT value FROM readings ORDER BY at")]


async def get_status(admin, station):
    return await admin.get_json(f"/sites/{station.id}/gateway")


async def list_rejections(admin, station):
    return [(item["code"], item["reason"]) for item in (await get_status(admin, station))["rejections"]]


async def test_logger_raises_and_clears_alarm(logger, operator):
    for value in (7, 3, 3, 3):
        await logger.exchange_frame(f"level-Rtd={value},level-Flag=N")

    [alarm] = await operator.list_items("/alarms", view="history")
    assert (alarm["level"], alarm["value"], alarm["closeNote"]) == ("critical", 7, "auto")


async def test_equipment_fault_raises_alarm(logger, operator):
    await logger.exchange_frame("pump1-RS=4", CN="2021")

    assert [alarm["kind"] for alarm in await operator.list_items("/alarms")] == ["device_fault"]


async def test_acknowledgment_echoes_request(logger):
    reply = await logger.exchange_frame("level-Rtd=3", QN="20270110080000999")

    expected = {"QN": "20270110080000999", "ST": "91", "CN": "9014", "PW": PASSWORD, "MN": MN, "Flag": "4"}
    assert reply.header == expected | {"CP": ""}


async def test_acknowledgment_waits_for_commit(context, logger, station):
    async with hold_site_lock(context, station.id):
        exchange = await start_blocked_task(context, logger.exchange_frame("level-Rtd=3"))
        assert not exchange.done()
    await exchange

    assert await fetch_values(context) == [3]


async def test_frame_without_request_is_stored_silently(context, logger):
    logger.write_bytes(build_frame("level-Rtd=3", QN=None, Flag=None))

    assert (await logger.read_until_closed(), await fetch_values(context)) == ([], [3])


async def test_failed_commit_is_retried(context, monkeypatch, logger):
    async def fail_once(submission):
        monkeypatch.undo()
        monkeypatch.setattr(connection, "COMMIT_RETRY_DELAY_S", 0)
        raise ApiError(UNAVAILABLE)

    monkeypatch.setattr(context.report_writer, "submit", fail_once)

    await logger.exchange_frame("level-Rtd=3")

    assert await fetch_values(context) == [3]


async def test_backfill_is_stored_once_in_platform_time_zone(context, clock, logger):
    at = clock.get_time().replace(microsecond=0) - timedelta(days=60)

    for _ in range(2):
        await logger.exchange_frame(f"{format_data_time(at)};level-Rtd=3")

    assert await fetch_rows(context, "SELECT at FROM readings") == [(at,)]


async def test_clock_hours_ahead_is_rejected(clock, logger, admin, station):
    await logger.exchange_frame(f"{format_data_time(clock.get_time() + timedelta(hours=2))};level-Rtd=3")

    assert await list_rejections(admin, station) == [("", "time_in_future")]


async def test_flagged_value_is_only_a_rejection(context, logger, admin, station):
    await logger.exchange_frame("level-Rtd=0.00,level-Flag=C")

    assert (await fetch_values(context), await admin.list_items("/alarms")) == ([], [])
    assert await list_rejections(admin, station) == [("level", "flag_calibration")]


async def test_corrupt_frame_is_reported_and_next_is_stored(context, logger, admin, station):
    logger.write_bytes(build_frame("level-Rtd=2")[:-6] + b"FFFF\r\n")

    await logger.exchange_frame("level-Rtd=3")

    assert (await fetch_values(context), await list_rejections(admin, station)) == (
        [3],
        [("", "invalid_crc")],
    )


@pytest.mark.parametrize("header", [{"MN": "UNBOUND0000001"}, {"PW": "000000"}, {"PW": None}])
async def test_wrong_credentials_store_and_acknowledge_nothing(context, logger, admin, station, header):
    logger.write_bytes(build_frame("level-Rtd=3", **header))

    assert (await logger.read_until_closed(), await fetch_values(context)) == ([], [])
    assert (await get_status(admin, station))["lastReportAt"] is None


async def test_changed_password_applies_to_open_connection(context, logger, admin, station):
    await logger.exchange_frame("level-Rtd=3")
    await bind_logger(admin, station, password="135790")

    logger.write_bytes(build_frame("level-Rtd=4"))
    await logger.read_until_closed()

    assert await fetch_values(context) == [3]
    assert await list_rejections(admin, station) == [("", "wrong_password")]


@pytest.mark.parametrize("path_suffix", ["/hj212", ""])
async def test_unbinding_or_deleting_site_applies_to_open_connection(
    context, logger, admin, station, path_suffix
):
    await logger.exchange_frame("level-Rtd=3")
    await admin.fetch_json("DELETE", f"/sites/{station.id}{path_suffix}")

    logger.write_bytes(build_frame("level-Rtd=4"))

    assert (await logger.read_until_closed(), await fetch_values(context)) == ([], [3])


async def test_heartbeat_is_answered_but_is_not_a_report(logger, admin, station):
    reply = await logger.exchange_frame(CN="9015", Flag="9")

    assert (reply.command, (await get_status(admin, station))["lastReportAt"]) == ("9013", None)


async def test_vendor_command_keeps_connection(logger):
    logger.write_bytes(build_frame("HeartbeatTime=120", CN="8013", Flag="0"))

    assert (await logger.exchange_frame("level-Rtd=3")).command == "9014"


@pytest.mark.parametrize(
    ("commands", "expected"), [(["2051"], True), (["2011", "2061"], False), (["2051", "2011"], False)]
)
async def test_status_tells_when_logger_sends_only_aggregates(logger, admin, station, commands, expected):
    for command in commands:
        await logger.exchange_frame(CN=command)

    assert (await get_status(admin, station))["logger"]["sendsAggregatesOnly"] is expected


async def test_connection_without_authenticated_frame_times_out(monkeypatch, port):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_S", 0.01)

    async with connect_logger(port) as client:
        assert await client.read_line() == b""


async def test_idle_connection_times_out(monkeypatch, logger):
    monkeypatch.setattr(connection, "IDLE_TIMEOUT_S", 0.01)
    await logger.exchange_frame()

    assert await logger.read_line() == b""


async def test_connection_beyond_limit_is_closed(monkeypatch, port, logger):
    await logger.exchange_frame()
    monkeypatch.setattr(server, "MAX_CONNECTION_COUNT", 1)

    async with connect_logger(port) as client:
        assert await client.read_line() == b""


async def test_workers_share_port(context, port, logger):
    async def exchange_on_new_connection():
        async with connect_logger(port) as client:
            return (await client.exchange_frame()).command

    async with start_listener(context, port):
        commands = await asyncio.gather(*(exchange_on_new_connection() for _ in range(8)))

    assert commands == ["9014"] * 8
