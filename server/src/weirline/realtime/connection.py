"""Runs one WebSocket from its first frame to its close."""

import asyncio
from contextlib import suppress
from typing import TypeVar

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from weirline.auth.sessions import authenticate_token, record_session_use
from weirline.context import AppContext
from weirline.database import DATABASE_ERRORS
from weirline.errors import ApiError
from weirline.realtime.client import (
    CLOSE_AUTHENTICATION_TIMEOUT,
    CLOSE_INVALID_FRAME,
    CLOSE_TRY_AGAIN_LATER,
    CLOSE_UNAUTHENTICATED,
    RealtimeClient,
)
from weirline.realtime.hub import RealtimeHub
from weirline.realtime.schemas import AuthenticationFrame, SubscriptionFrame

AUTHENTICATION_TIMEOUT_S = 10
CLOSE_TIMEOUT_S = 5
# Limits the rate at which one client can cause loads of site details.
SUBSCRIPTION_PAUSE_S = 0.1

FrameT = TypeVar("FrameT", bound=SubscriptionFrame)


class CloseRequestedError(Exception):
    def __init__(self, code: int) -> None:
        super().__init__(f"WebSocket close code {code}")
        self.code = code


async def receive_frame(websocket: WebSocket, frame_type: type[FrameT]) -> FrameT:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return frame_type.model_validate_json(message.get("text") or "")
    except ValidationError as error:
        raise CloseRequestedError(CLOSE_INVALID_FRAME) from error


async def authenticate_client(websocket: WebSocket, context: AppContext) -> RealtimeClient:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
            frame = await receive_frame(websocket, AuthenticationFrame)
    except TimeoutError as error:
        raise CloseRequestedError(CLOSE_AUTHENTICATION_TIMEOUT) from error
    now = context.clock.get_time()
    try:
        async with context.session_factory.begin() as session:
            auth_session, user = await authenticate_token(
                session, context.config.secret_key, frame.token, now
            )
            await record_session_use(session, auth_session, now)
    except ApiError as error:
        raise CloseRequestedError(CLOSE_UNAUTHENTICATED) from error
    except DATABASE_ERRORS as error:
        raise CloseRequestedError(CLOSE_TRY_AGAIN_LATER) from error
    client = RealtimeClient(user.id, auth_session.id)
    client.subscription = SubscriptionFrame(language=frame.language, watched_site_ids=frame.watched_site_ids)
    return client


async def send_frames(websocket: WebSocket, client: RealtimeClient) -> None:
    while True:
        await websocket.send_text(await client.wait_for_frame())


async def receive_subscriptions(websocket: WebSocket, hub: RealtimeHub, client: RealtimeClient) -> None:
    while True:
        hub.update_subscription(client, await receive_frame(websocket, SubscriptionFrame))
        await asyncio.sleep(SUBSCRIPTION_PAUSE_S)


async def raise_on_close(client: RealtimeClient) -> None:
    raise CloseRequestedError(await client.wait_for_close())


async def exchange_frames(websocket: WebSocket, hub: RealtimeHub, client: RealtimeClient) -> None:
    """Run until one of the three tasks raises, and raise its exception."""
    tasks = [
        asyncio.create_task(send_frames(websocket, client)),
        asyncio.create_task(receive_subscriptions(websocket, hub, client)),
        asyncio.create_task(raise_on_close(client)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def serve_connection(websocket: WebSocket, context: AppContext, hub: RealtimeHub) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            client = await authenticate_client(websocket, context)
            with hub.add_client(client):
                await exchange_frames(websocket, hub, client)
        except CloseRequestedError as error:
            # A peer that does not read also blocks the close frame.
            with suppress(TimeoutError):
                await asyncio.wait_for(websocket.close(error.code), CLOSE_TIMEOUT_S)
