from uuid import UUID, uuid4

import asyncpg
import pytest

from tests.support.assertions import assert_error
from tests.support.database import fetch_rows, terminate_listen_connection
from weirline.realtime import client as client_module
from weirline.realtime import connection as connection_module
from weirline.realtime.broadcasts import Broadcaster
from weirline.realtime.client import RealtimeClient


async def test_invalid_token_is_refused(open_socket):
    reader = await open_socket()

    await reader.send_frame(token="invalid")

    assert (await reader.wait_for_close_code(), reader.events) == (4401, [])


@pytest.mark.parametrize("frame", ["not JSON", "{}", b"\x00"])
async def test_invalid_first_frame_is_refused(open_socket, frame):
    reader = await open_socket()

    await reader.websocket.send(frame)

    assert await reader.wait_for_close_code() == 1008


async def test_missing_first_frame_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(connection_module, "AUTHENTICATION_TIMEOUT_S", 0)

    reader = await open_socket()

    assert await reader.wait_for_close_code() == 4408


async def test_sign_out_disconnects(connect_user, operator):
    reader = await connect_user(operator)

    await operator.fetch_json("POST", "/auth/sign-out")

    assert await reader.wait_for_close_code() == 4401


async def test_deactivation_disconnects(connect_user, admin, operator):
    reader = await connect_user(operator)

    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": False})

    assert await reader.wait_for_close_code() == 4401


async def test_idle_connection_receives_heartbeat(connect_user, monkeypatch, operator):
    monkeypatch.setattr(client_module, "HEARTBEAT_INTERVAL_S", 0.01)
    reader = await connect_user(operator)

    assert await reader.wait_for_event("heartbeat") == {"type": "heartbeat"}


async def test_listen_reconnect_causes_resync(connect_user, context, operator):
    reader = await connect_user(operator)

    await terminate_listen_connection(context)

    assert await reader.wait_for_event("resync") == {"type": "resync"}


async def test_listen_reconnects_after_unexpected_error(connect_user, context, monkeypatch, operator):
    reader = await connect_user(operator)

    async def fail_once(*arguments, **settings):
        monkeypatch.undo()
        raise asyncpg.TargetServerAttributeNotMatched("no primary server")

    monkeypatch.setattr("weirline.realtime.listener.connect_database", fail_once)

    await terminate_listen_connection(context)

    assert await reader.wait_for_event("resync") == {"type": "resync"}


async def test_failed_flush_makes_clients_reconnect(connect_user, monkeypatch, operator, station):
    reader = await connect_user(operator)

    async def raise_connection_error(*_arguments):
        raise ConnectionError

    monkeypatch.setattr(Broadcaster, "send_alarms", raise_connection_error)
    await station.send_levels(6)

    assert await reader.wait_for_close_code() == 1013


async def test_client_that_never_reads_does_not_delay_others(connect_user, context, hub, admin, station):
    [(auth_session_id,)] = await fetch_rows(
        context, f"SELECT id FROM auth_sessions WHERE user_id = '{admin.id}'"
    )
    reader = await connect_user(admin)

    with hub.add_client(RealtimeClient(UUID(admin.id), auth_session_id)):
        await station.send_levels(6)

        assert len(await reader.wait_for_items("alarms")) == 1


async def test_full_queue_closes_client():
    client = RealtimeClient(uuid4(), uuid4())

    for _ in range(3):
        client.enqueue_frame("x" * client_module.MAX_QUEUED_CHARACTER_COUNT)

    assert client.is_closed


async def test_request_without_upgrade_is_refused(anonymous):
    assert_error(await anonymous.get("/realtime"), 426, "upgrade_required")
