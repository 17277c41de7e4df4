"""The route class for multipart uploads.

A route decodes its file in a dependency that precedes its user parameter. The first query takes a
database connection, and a few slow decodes must not exhaust the pool that the jobs and commands share.
"""

from collections.abc import Callable, Coroutine
from typing import Any, ClassVar

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.datastructures import UploadFile

from weirline.auth.dependencies import require_admin, user_bearer
from weirline.auth.sessions import authenticate_token
from weirline.body_limit import FILE_LIMIT_MB_BY_PATH, MEGABYTE
from weirline.dependencies import get_context
from weirline.errors import BODY_TOO_LARGE, UNAUTHENTICATED, ApiError
from weirline.file_storage import translate_storage_errors
from weirline.users.models import User

MAX_FORM_FIELD_COUNT = 10


async def authenticate_uploader(request: Request) -> User:
    """Uses its own transaction, so that a slow upload holds no database connection."""
    credentials = await user_bearer(request)
    if credentials is None:
        raise ApiError(UNAUTHENTICATED)
    context = await get_context(request)
    async with context.session_factory.begin() as session:
        _, user = await authenticate_token(
            session, context.config.secret_key, credentials.credentials, context.clock.get_time()
        )
    return user


async def read_form(request: Request, limit_mb: int) -> None:
    """Cache the form in `request`. The limit of BodyLimitMiddleware includes a margin for other fields."""
    with translate_storage_errors():
        form = await request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT)
    file = form.get("file")
    if isinstance(file, UploadFile) and (file.size or 0) > limit_mb * MEGABYTE:
        await form.close()
        raise ApiError(BODY_TOO_LARGE, limit_mb=limit_mb)


class UploadRoute(APIRoute):
    """Authenticates an upload before reading its form. FastAPI spools a form before dependencies run."""

    requires_admin: ClassVar[bool] = False

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        limit_mb = FILE_LIMIT_MB_BY_PATH.get(self.path)
        if limit_mb is None or self.methods != {"POST"}:
            return handle_request

        async def handle_upload(request: Request) -> Response:
            user = await authenticate_uploader(request)
            if self.requires_admin:
                await require_admin(user)
            await read_form(request, limit_mb)
            return await handle_request(request)

        return handle_upload


class AdminUploadRoute(UploadRoute):
    requires_admin = True
