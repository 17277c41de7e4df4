from datetime import timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.commands import Pump
from tests.support.database import hold_locks, hold_site_lock, start_blocked_task

TIMEOUT = timedelta(seconds=60)


async def test_pending_command_is_delivered_on_each_poll(pump):
    command = await pump.send_command("set", value=35)

    deliveries = await pump.poll_commands() + await pump.poll_commands()

    assert [(item["id"], item["deviceCode"], item["action"], item["value"]) for item in deliveries] == [
        (command["id"], "pump1", "set", 35)
    ] * 2


async def test_gateway_that_reconnects_after_the_timeout_receives_nothing(clock, pump):
    await pump.send_command()
    clock.advance_time(TIMEOUT)

    assert await pump.poll_commands() == []


async def test_command_that_expires_while_the_poll_waits_for_the_lock_is_not_delivered(context, clock, pump):
    await pump.send_command()

    async with hold_site_lock(context, pump.station.id):
        poll = await start_blocked_task(context, pump.poll_commands())
        clock.advance_time(TIMEOUT)

    assert await poll == []


async def test_gateway_sees_only_its_own_site(factory, admin, pump):
    command = await pump.deliver_command()
    other_pump = Pump(await factory.create_station(admin, name="Hillside"), admin)

    assert await other_pump.poll_commands() == []
    assert_error(await other_pump.post_result(command), 404, "command_not_found")


async def test_user_token_cannot_poll(operator, pump):
    assert_error(await operator.get("/gateway/commands?timeoutS=0"), 401, "invalid_gateway_key")


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_cause"),
    [
        ("PATCH", "/devices/{device_id}", {"controllable": False}, "not_controllable"),
        ("DELETE", "/devices/{device_id}", None, "not_controllable"),
        ("PATCH", "/devices/{device_id}", {"maxSet": 30}, "out_of_limits"),
        ("PUT", "/sites/{site_id}/operators", {"operatorIds": []}, "access_revoked"),
        ("PATCH", "/users/{user_id}", {"active": False}, "access_revoked"),
    ],
)
async def test_repeated_delivery_rechecks_the_command(admin, pump, method, path, body, expected_cause):
    command = await pump.send_command("set", value=35)
    await pump.poll_commands()
    url = path.format(device_id=pump.station.device_id, site_id=pump.station.id, user_id=pump.operator.id)
    await admin.fetch_json(method, url, body)

    assert await pump.poll_commands() == []
    assert (await admin.get_json(f"/commands/{command['id']}"))["failureCause"] == expected_cause


async def test_done_does_not_change_the_device_state(operator, pump):
    command = await pump.deliver_command()

    await pump.post_result(command)

    assert (await pump.get_command(command))["status"] == "done"
    assert (await operator.get_json(pump.url))["state"] == "stopped"


async def test_failure_keeps_the_reason(pump):
    command = await pump.deliver_command()

    await pump.post_result(command, "failed", reason="Local mode")

    failed = await pump.get_command(command)
    assert (failed["status"], failed["failureCause"], failed["resultReason"]) == (
        "failed",
        "gateway",
        "Local mode",
    )


async def test_first_result_wins(pump):
    command = await pump.deliver_command()
    await pump.post_result(command, "done")

    assert (await pump.post_result(command, "failed")).json()["status"] == "done"


async def test_late_result_is_recorded_beside_the_timeout(clock, pump):
    command = await pump.deliver_command()
    clock.advance_time(TIMEOUT)

    await pump.post_result(command)

    expired = await pump.get_command(command)
    assert (expired["status"], expired["resultStatus"]) == ("timeout", "done")


async def test_result_does_not_replace_a_concurrent_timeout(context, pump):
    command = await pump.deliver_command()

    async with hold_locks(context, "UPDATE commands SET status = 'timeout', resolved_at = expires_at"):
        result = await start_blocked_task(context, pump.post_result(command))

    assert (await result).json()["status"] == "timeout"


async def test_undelivered_command_takes_no_result(pump):
    assert_error(await pump.post_result(await pump.send_command()), 409, "command_not_delivered")
