"""Routes for the preview's dev panel and the end-to-end tests. Production has none of them."""

import re
from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import func, select

from dev.databases import delete_all_records
from dev.fakes import AdjustableClock, RecordingMailSender
from weirline.auth.schemas import CodeRequest, VerifyResponse
from weirline.auth.sessions import create_token
from weirline.auth.sign_in import find_active_user
from weirline.dependencies import Context, Now, Session
from weirline.errors import NOT_FOUND, ApiError
from weirline.features import JOBS
from weirline.mail import Mail
from weirline.schemas import ApiModel
from weirline.users.models import Role, User
from weirline.users.schemas import UserCreate, UserResponse
from weirline.users.service import create_user

SIGN_IN_CODE = re.compile(r"sign-in code is (\d{6})|验证码是? (\d{6})")


class ClockAdvance(ApiModel):
    seconds: float


class Login(ApiModel):
    name: str
    role: Role
    identifier: str
    latest_code: str | None


def find_latest_code(mails: list[Mail], user: User) -> str | None:
    for mail in reversed(mails):
        is_relayed = user.phone is not None and user.phone in mail.body
        is_direct = mail.recipient == user.email and "/" not in mail.subject
        if (is_direct or is_relayed) and (match := SIGN_IN_CODE.search(mail.body)):
            return match[1] or match[2]
    return None


async def sign_in_user(context: Context, session: Session, user: User, now: Now) -> VerifyResponse:
    token = await create_token(session, context.config.secret_key, user, now)
    return VerifyResponse(token=token, user=UserResponse.model_validate(user))


def create_dev_router(clock: AdjustableClock, mail_sender: RecordingMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/clock/advance", status_code=204)
    async def advance_clock(body: ClockAdvance) -> None:
        clock.advance_time(timedelta(seconds=body.seconds))

    @router.get("/mails")
    async def list_mails() -> list[Mail]:
        return mail_sender.mails

    @router.get("/logins")
    async def list_logins(session: Session) -> list[Login]:
        users = await session.scalars(select(User).where(User.active).order_by(User.role, User.name))
        return [
            Login(
                name=user.name,
                role=user.role,
                identifier=user.email or user.phone or "",
                latest_code=find_latest_code(mail_sender.mails, user),
            )
            for user in users
        ]

    @router.post("/users", status_code=201)
    async def create_signed_in_user(
        context: Context, session: Session, now: Now, body: UserCreate
    ) -> VerifyResponse:
        return await sign_in_user(context, session, await create_user(session, body), now)

    @router.post("/sessions", status_code=201)
    async def create_session(
        context: Context, session: Session, now: Now, body: CodeRequest
    ) -> VerifyResponse:
        user = await find_active_user(session, body.identifier)
        if user is None:
            raise ApiError(NOT_FOUND)
        return await sign_in_user(context, session, user, now)

    @router.post("/reset", status_code=204)
    async def reset_state(session: Session) -> None:
        # Holding every job's lock keeps the jobs from writing during the deletion.
        for job in JOBS:
            await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(job.name))))
        await delete_all_records(session)
        clock.reset_time()
        mail_sender.mails.clear()

    return router
