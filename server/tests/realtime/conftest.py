import asyncio
import json
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dev.fakes import RecordingMailSender
from weirline.app import create_app

EVENT_TIMEOUT_S = 20


class EventReader:
    def __init__(self, websocket):
        self.websocket = websocket
        self.events = []

    async def send_frame(self, **fields):
        await self.websocket.send(json.dumps(fields))

    async def wait_for_event(self, event_type, predicate=lambda event: True):
        async with asyncio.timeout(EVENT_TIMEOUT_S):
            while True:
                event = json.loads(await self.websocket.recv())
                self.events.append(event)
                if event["type"] == event_type and predicate(event):
                    return event

    async def wait_for_items(self, event_type):
        return (await self.wait_for_event(event_type, lambda event: event["items"]))["items"]

    async def wait_for_close_code(self):
        with pytest.raises(ConnectionClosed):
            await self.wait_for_event(None)
        return self.websocket.close_code


@pytest.fixture(scope="module")
async def second_server(app):
    """A second app on a real port. It shares only the database and the clock with `app`."""
    context = app.state.context
    second_app = create_app(context.config, context.clock, RecordingMailSender(), jobs=[])
    server = uvicorn.Server(uvicorn.Config(second_app, port=0, log_level="warning"))
    task = asyncio.create_task(server.serve())
    while not server.started and not task.done():  # noqa: ASYNC110
        await asyncio.sleep(0.01)
    yield server
    server.should_exit = True
    await task


@pytest.fixture
def hub(second_server):
    return second_server.config.app.state.realtime_hub


@pytest.fixture
async def open_socket(second_server, context):
    _, port = second_server.servers[0].sockets[0].getsockname()
    async with AsyncExitStack() as stack:

        async def open_socket():
            url = f"ws://127.0.0.1:{port}/realtime"
            return EventReader(await stack.enter_async_context(connect(url, proxy=None)))

        yield open_socket


@pytest.fixture
def connect_user(open_socket):
    async def connect_user(user, **subscription):
        reader = await open_socket()
        await reader.send_frame(token=user.token, **subscription)
        await reader.wait_for_event("resync")
        return reader

    return connect_user
