from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from weirline.errors import BODY_TOO_LARGE, ApiError

MEGABYTE = 1024 * 1024
JSON_LIMIT_MB = 2
FILE_LIMIT_MB_BY_PATH = {"/photos": 5, "/site-imports": 5, "/documents": 50}
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Raises a 413 ApiError as soon as a request body is known to exceed its limit.

    Starlette's RequestBodyLimitMiddleware answers in plain text, not with the error envelope.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        file_limit_mb = FILE_LIMIT_MB_BY_PATH.get(scope["path"].removeprefix(scope.get("root_path", "")))
        limit_mb = file_limit_mb or JSON_LIMIT_MB
        limit_bytes = limit_mb * MEGABYTE + (MULTIPART_OVERHEAD_BYTES if file_limit_mb else 0)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit_bytes:
                raise ApiError(BODY_TOO_LARGE, limit_mb=limit_mb)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise ApiError(BODY_TOO_LARGE, limit_mb=limit_mb)
            return message

        await self.app(scope, receive_within_limit, send)
