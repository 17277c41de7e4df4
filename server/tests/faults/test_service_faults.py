import asyncio
import io
import json
from uuid import uuid4

import pytest
from PIL import Image
from websockets.asyncio.client import connect

from tests.support.deployment import TIMEOUT_S, wait_until

LISTENER_CONDITION = "datname = current_database() AND application_name = 'weirline_listener'"


async def receive_event(websocket, event_type):
    async with asyncio.timeout(TIMEOUT_S):
        async for frame in websocket:
            if (event := json.loads(frame))["type"] == event_type:
                return event
    pytest.fail(f"the WebSocket closed before an event of type {event_type}")


async def test_websocket_resumes_after_the_listen_connection_is_cut(deployment, server, operator, station):
    async with connect(f"ws{server.url.removeprefix('http')}/realtime", proxy=None) as websocket:
        await websocket.send(json.dumps({"token": operator.token}))
        await receive_event(websocket, "resync")

        await deployment.fetch_value(
            f"SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity WHERE {LISTENER_CONDITION}"
        )
        await receive_event(websocket, "resync")
        await station.send_levels(6)

        [alarm] = (await receive_event(websocket, "alarms"))["items"]
    assert alarm["value"] == 6


async def test_unreachable_smtp_server_is_reported_without_failing_health(admin, anonymous, station):
    await station.send_levels(9)

    await wait_until(lambda: admin.list_items("/mail-deliveries", failuresOnly=True))

    assert (await anonymous.get("/health")).status_code == 200


class TestUnwritableUploadDirectory:
    @pytest.fixture
    def obstacle_path(self, tmp_path):
        """A file in the directory's path blocks writes even for root, which permissions do not."""
        path = tmp_path / "storage"
        path.touch()
        return path

    @pytest.fixture
    def server_environment(self, obstacle_path):
        return {"UPLOAD_DIRECTORY": str(obstacle_path / "uploads")}

    async def test_photo_is_refused_until_the_directory_is_writable(self, operator, obstacle_path):
        image = io.BytesIO()
        Image.new("RGB", (8, 8)).save(image, "JPEG")
        upload = {"data": {"id": str(uuid4())}, "files": {"file": ("photo.jpg", image.getvalue())}}

        refusal = await operator.post("/photos", **upload)
        obstacle_path.unlink()
        retry = await operator.post("/photos", **upload)

        assert (refusal.status_code, retry.is_success) == (503, True)
