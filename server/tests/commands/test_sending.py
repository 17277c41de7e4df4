import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import fetch_rows
from weirline.commands.jobs import COMMAND_TIMEOUT_JOB
from weirline.scheduler import run_job

TIMEOUT = timedelta(seconds=60)


async def test_simultaneous_commands_yield_one_pending_command(context, pump):
    responses = await asyncio.gather(*(pump.post_command() for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert await fetch_rows(context, "SELECT status FROM commands") == [("pending",)]


async def test_double_tap_returns_the_same_command(pump):
    command_id = str(uuid4())

    first, second = await asyncio.gather(pump.send_command(id=command_id), pump.send_command(id=command_id))

    assert first == second


async def test_repeated_id_does_not_run_a_finished_command_again(pump):
    command = await pump.deliver_command()
    await pump.post_result(command)

    repeated = await pump.send_command(id=command["id"])

    assert (repeated["status"], await pump.poll_commands()) == ("done", [])


async def test_repeated_id_with_another_action_is_refused(pump):
    command = await pump.send_command("start")

    assert_error(await pump.post_command("stop", id=command["id"]), 409, "command_id_in_use")


async def test_request_delayed_in_the_network_is_refused(clock, pump):
    confirmed_at = clock.get_time() - timedelta(seconds=21)

    assert_error(await pump.post_command(confirmedAt=confirmed_at.isoformat()), 409, "request_delayed")


@pytest.mark.parametrize("value", [0, 50])
async def test_limits_are_inclusive(pump, value):
    assert (await pump.send_command("set", value=value))["value"] == value


@pytest.mark.parametrize("value", [-0.1, 50.1, None, "", True])
async def test_set_refuses_a_value_outside_the_limits(pump, value):
    assert_invalid_field(await pump.post_command("set", value=value), "value")


async def test_set_requires_a_value(pump):
    assert_invalid_field(await pump.post_command("set"), "value")


async def test_start_refuses_a_value(pump):
    assert_invalid_field(await pump.post_command("start", value=10), "value")


async def test_set_requires_limits(admin, pump):
    await admin.fetch_json("PATCH", pump.url, {"minSet": None, "maxSet": None})

    assert_error(await pump.post_command("set", value=10), 422, "no_limits")


async def test_device_must_be_controllable(admin, pump):
    await admin.fetch_json("PATCH", pump.url, {"controllable": False})

    assert_error(await pump.post_command(), 409, "not_controllable")


async def test_offline_site_refuses_commands(clock, pump):
    clock.advance_time(timedelta(minutes=20))

    assert_error(await pump.post_command(), 409, "site_offline")


async def test_unassigned_operator_can_neither_send_nor_read(factory, pump):
    command = await pump.send_command()
    stranger = await factory.create_user()

    responses = [
        await stranger.post(f"{pump.url}/commands", json={"action": "stop"}),
        await stranger.get(f"{pump.url}/commands"),
        await stranger.get(f"/commands/{command['id']}"),
    ]

    assert [response.status_code for response in responses] == [404] * 3


async def test_read_applies_the_deadline(clock, pump):
    command = await pump.send_command()
    clock.advance_time(TIMEOUT)

    expired = await pump.get_command(command)

    assert (expired["status"], expired["resolvedAt"]) == ("timeout", command["expiresAt"])


async def test_job_applies_the_deadline(context, clock, pump):
    await pump.send_command()
    clock.advance_time(TIMEOUT)

    await run_job(context, COMMAND_TIMEOUT_JOB)

    assert await fetch_rows(context, "SELECT status FROM commands") == [("timeout",)]


async def test_expired_command_does_not_block_the_next(operator, clock, pump):
    await pump.send_command("start")
    clock.advance_time(TIMEOUT)

    await pump.send_command("stop")

    history = await operator.list_items(f"{pump.url}/commands")
    assert [(item["action"], item["status"], item["userName"]) for item in history] == [
        ("stop", "pending", "Operator"),
        ("start", "timeout", "Operator"),
    ]
