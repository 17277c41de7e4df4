import logging
from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response

from weirline.auth import sessions, sign_in
from weirline.auth.dependencies import Authentication
from weirline.auth.rate_limits import RateLimit, consume_rate_limit
from weirline.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from weirline.dependencies import Context, Now, Session
from weirline.errors import ApiError, ErrorType
from weirline.mail import Mail, MailDeliveryError, MailSender
from weirline.users.schemas import UserResponse

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/auth", tags=["auth"])

CLIENT_ADDRESS_LIMIT = RateLimit(
    max_count=100,
    window=timedelta(minutes=10),
    error_type=ErrorType(
        429,
        "too_many_requests",
        en="Too many sign-in attempts from this network. Try again in {retry_after_s} s.",
        zh="该网络的登录尝试过于频繁，请 {retry_after_s} 秒后再试。",
    ),
)
WRONG_CODE = ErrorType(
    400,
    "wrong_code",
    "code",
    en="That code is wrong or has expired. Check it, or ask for a new one.",
    zh="验证码错误或已过期，请核对或重新获取。",
)


async def limit_client_address(request: Request, context: Context, now: Now) -> None:
    """Count the request in its own transaction, so that refused requests count too."""
    async with context.session_factory.begin() as session:
        address = request.client.host if request.client else ""
        await consume_rate_limit(session, CLIENT_ADDRESS_LIMIT, address, now)


async def send_sign_in_mail(mail_sender: MailSender, mail: Mail) -> None:
    try:
        await mail_sender.send_mail(mail)
    except MailDeliveryError as error:
        logger.error("Sign-in mail to %s failed: %s", mail.recipient, error)


@router.post("/code", status_code=202, response_class=Response, dependencies=[Depends(limit_client_address)])
async def request_code(
    context: Context, session: Session, now: Now, background_tasks: BackgroundTasks, body: CodeRequest
) -> None:
    # Mail goes out after the response, whose timing therefore does not reveal a known identifier.
    for mail in await sign_in.issue_code(session, context.config.secret_key, body.identifier, now):
        background_tasks.add_task(send_sign_in_mail, context.mail_sender, mail)


@router.post("/verify", dependencies=[Depends(limit_client_address)])
async def verify_code(context: Context, now: Now, body: VerifyRequest) -> VerifyResponse:
    secret_key = context.config.secret_key
    async with context.session_factory.begin() as session:
        user = await sign_in.redeem_code(session, secret_key, body.identifier, body.code, now)
        if user is not None:
            token = await sessions.create_token(session, secret_key, user, now)
            return VerifyResponse(token=token, user=UserResponse.model_validate(user))
    raise ApiError(WRONG_CODE)


@router.post("/sign-out", status_code=204)
async def sign_out(session: Session, authentication: Authentication) -> None:
    auth_session, user = authentication
    user.push_token = None
    await sessions.revoke_session(session, auth_session)
