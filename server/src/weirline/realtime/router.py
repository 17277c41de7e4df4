from fastapi import APIRouter, WebSocket

from weirline.dependencies import Context
from weirline.errors import ApiError, ErrorType
from weirline.realtime.connection import serve_connection
from weirline.realtime.schemas import RealtimeProtocol

router = APIRouter(tags=["realtime"])

UPGRADE_REQUIRED = ErrorType(
    426,
    "upgrade_required",
    en="This address needs a WebSocket. A proxy must forward the Upgrade header.",
    zh="该地址需要 WebSocket 连接，代理须转发 Upgrade 请求头。",
)


@router.websocket("/realtime")
async def serve_realtime(websocket: WebSocket, context: Context) -> None:
    await serve_connection(websocket, context, websocket.app.state.realtime_hub)


@router.get("/realtime", response_description="The frames that the WebSocket carries")
async def refuse_realtime_without_upgrade() -> RealtimeProtocol:
    """A WebSocket; a plain request gets 426.

    The close codes are 4401 (invalid or revoked token), 4408 (no first frame within 10 s),
    1008 (invalid frame) and 1013 (slow client or database failure).
    """
    raise ApiError(UPGRADE_REQUIRED)
