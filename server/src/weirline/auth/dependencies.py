from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from weirline.audit.recording import set_audit_actor
from weirline.auth.models import AuthSession
from weirline.auth.sessions import authenticate_token, record_session_use
from weirline.dependencies import Context, Now, Session
from weirline.errors import FORBIDDEN, UNAUTHENTICATED, ApiError
from weirline.localization import Language, parse_accept_language
from weirline.users.models import User

user_bearer = HTTPBearer(scheme_name="UserToken", auto_error=False)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(user_bearer)],
    context: Context,
    session: Session,
    now: Now,
) -> AsyncIterator[tuple[AuthSession, User]]:
    if credentials is None:
        raise ApiError(UNAUTHENTICATED)
    secret_key = context.config.secret_key
    auth_session, user = await authenticate_token(session, secret_key, credentials.credentials, now)
    set_audit_actor(session, user.id, now)
    yield auth_session, user
    # The session row is locked last: deactivation deletes it while holding the lock on the user.
    await record_session_use(session, auth_session, now)


Authentication = Annotated[tuple[AuthSession, User], Depends(authenticate_request, scope="function")]


async def get_current_user(authentication: Authentication) -> User:
    _, user = authentication
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_admin(user: CurrentUser) -> User:
    if user.role != "admin":
        raise ApiError(FORBIDDEN)
    return user


Admin = Annotated[User, Depends(require_admin)]


async def get_reader_language(request: Request, user: CurrentUser) -> Language:
    return parse_accept_language(request.headers.get("accept-language"), default=user.language)


ReaderLanguage = Annotated[Language, Depends(get_reader_language)]
