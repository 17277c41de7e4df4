import asyncio
import signal
from datetime import timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.database import fetch_rows, terminate_listen_connection
from weirline.commands import long_poll
from weirline.commands.waiters import CommandWaiters, observe_signal
from weirline.ingestion.gateway_keys import hash_gateway_key

POLL_TIMEOUT_S = 55
RESPONSE_TIMEOUT_S = 10


@pytest.fixture
def start_poll(monkeypatch):
    """Start a poll, and return its task once its first check has found nothing."""
    checked = asyncio.Event()
    deliver_commands = long_poll.deliver_commands

    async def deliver_and_signal(*arguments):
        commands = await deliver_commands(*arguments)
        checked.set()
        return commands

    monkeypatch.setattr(long_poll, "deliver_commands", deliver_and_signal)

    async def start_task(coroutine):
        checked.clear()
        task = asyncio.create_task(asyncio.wait_for(coroutine, RESPONSE_TIMEOUT_S))
        await checked.wait()
        return task

    return start_task


def call_long_poll(context, pump, waiters, disconnect):
    key_hash = hash_gateway_key(pump.station.gateway.token)
    return long_poll.wait_for_commands(context, waiters, key_hash, POLL_TIMEOUT_S, disconnect)


async def test_waiting_polls_hold_no_connection(pump, start_poll):
    polls = [await start_poll(pump.poll_commands(POLL_TIMEOUT_S)) for _ in range(12)]

    command = await pump.send_command()

    assert [items[0]["id"] for items in await asyncio.gather(*polls)] == [command["id"]] * 12


async def test_expiry_runs_from_when_the_poll_was_received(clock, pump, start_poll):
    poll = await start_poll(pump.poll_commands(POLL_TIMEOUT_S))
    clock.advance_time(timedelta(seconds=20))

    await pump.send_command()

    [delivery] = await poll
    assert 80 <= delivery["expiresInS"] <= 80 + RESPONSE_TIMEOUT_S


async def test_poll_with_a_rotated_key_receives_no_command(admin, pump, start_poll):
    poll = await start_poll(pump.station.gateway.get(f"/gateway/commands?timeoutS={POLL_TIMEOUT_S}"))

    await admin.fetch_json("POST", f"/sites/{pump.station.id}/gateway-key")
    await pump.send_command()

    assert_error(await poll, 401, "invalid_gateway_key")


async def test_archiving_the_site_ends_the_poll(admin, pump, start_poll):
    poll = await start_poll(pump.station.gateway.get(f"/gateway/commands?timeoutS={POLL_TIMEOUT_S}"))

    await admin.fetch_json("DELETE", f"/sites/{pump.station.id}")

    assert_error(await poll, 401, "invalid_gateway_key")


async def test_listen_reconnect_delivers_a_missed_command(context, monkeypatch, pump, start_poll):
    # Without the handler, a notification is lost as it is while LISTEN is disconnected.
    monkeypatch.setattr(CommandWaiters, "handle_change", lambda *arguments: None)
    poll = await start_poll(pump.poll_commands(POLL_TIMEOUT_S))
    command = await pump.send_command()

    await terminate_listen_connection(context)

    assert [item["id"] for item in await poll] == [command["id"]]


async def test_client_disconnect_ends_the_poll(context, pump, start_poll):
    disconnect = asyncio.Future()
    poll = await start_poll(call_long_poll(context, pump, CommandWaiters(), disconnect))

    disconnect.set_result(None)

    assert await poll == []


async def test_shutdown_signal_ends_the_poll_and_reaches_the_server(context, pump, start_poll):
    waiters = CommandWaiters()
    poll = await start_poll(call_long_poll(context, pump, waiters, asyncio.Future()))
    received_signals = []
    original_handler = signal.signal(signal.SIGUSR1, lambda number, _frame: received_signals.append(number))

    with observe_signal(signal.SIGUSR1, waiters.close):
        signal.raise_signal(signal.SIGUSR1)
    signal.signal(signal.SIGUSR1, original_handler)

    assert (await poll, received_signals) == ([], [signal.SIGUSR1])


async def test_poll_is_not_a_report(context, station):
    await station.gateway.get_json("/gateway/commands", timeoutS=0)

    assert await fetch_rows(context, "SELECT last_report_at FROM sites") == [(None,)]
