import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import hold_site_lock, start_blocked_task


@pytest.fixture
async def colleague(factory, admin, operator, station):
    user = await factory.create_user(name="Colleague")
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": [operator.id, user.id]})
    return user


@pytest.mark.parametrize("fields", [{"action": "start"}, {"action": "set", "value": 10}])
async def test_lockout_blocks_start_and_set(pump, fields):
    await pump.lock_out()

    assert_error(await pump.post_command(**fields), 409, "locked_out")


async def test_lockout_allows_stop(pump):
    await pump.lock_out()
    await pump.send_command("stop")

    assert [item["action"] for item in await pump.poll_commands()] == ["stop"]


@pytest.mark.parametrize(("action", "expected_status"), [("start", "failed"), ("stop", "pending")])
async def test_lockout_fails_a_pending_command_other_than_stop(pump, action, expected_status):
    command = await pump.send_command(action)

    await pump.lock_out()

    assert (await pump.get_command(command))["status"] == expected_status


async def test_lockout_that_takes_the_site_lock_first_prevents_delivery(context, pump):
    command = await pump.send_command()

    async with hold_site_lock(context, pump.station.id):
        lockout = await start_blocked_task(context, pump.lock_out())
        poll = await start_blocked_task(context, pump.poll_commands())
    await lockout

    assert await poll == []
    assert (await pump.get_command(command))["deliveredAt"] is None


async def test_lockout_that_takes_the_site_lock_first_refuses_a_start(context, pump):
    async with hold_site_lock(context, pump.station.id):
        lockout = await start_blocked_task(context, pump.lock_out())
        start = await start_blocked_task(context, pump.post_command())
    await lockout

    assert_error(await start, 409, "locked_out")


async def test_result_after_a_lockout_is_recorded_beside_the_failure(pump):
    command = await pump.deliver_command()
    await pump.lock_out()

    await pump.post_result(command)

    failed = await pump.get_command(command)
    assert (failed["status"], failed["failureCause"], failed["resultStatus"]) == ("failed", "lockout", "done")


async def test_offline_site_accepts_a_lockout_and_shows_its_owner(operator, station):
    await operator.fetch_json("PUT", f"/devices/{station.device_id}/lockout", {"reason": " New seal "})

    [device] = (await operator.get_json(f"/sites/{station.id}"))["devices"]
    assert (device["lockout"]["userName"], device["lockout"]["reason"]) == ("Operator", "New seal")


async def test_lockout_requires_a_reason(operator, pump):
    assert_invalid_field(await operator.put(f"{pump.url}/lockout", json={"reason": "  "}), "reason")


async def test_colleague_cannot_take_over_a_lockout(colleague, pump):
    await pump.lock_out()

    assert_error(
        await colleague.put(f"{pump.url}/lockout", json={"reason": "Mine"}), 409, "already_locked_out"
    )


async def test_colleague_cannot_release_a_lockout(colleague, pump):
    await pump.lock_out()

    assert_error(await colleague.delete(f"{pump.url}/lockout"), 403, "not_lockout_owner")


@pytest.mark.parametrize("role", ["operator", "admin"])
async def test_owner_or_admin_releases_a_lockout(admin, operator, pump, role):
    await pump.lock_out()

    await {"operator": operator, "admin": admin}[role].fetch_json("DELETE", f"{pump.url}/lockout")

    assert (await pump.send_command())["status"] == "pending"
