"""Issues and verifies one-time codes."""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth.identifiers import is_email
from weirline.auth.models import SignInCode
from weirline.auth.rate_limits import RateLimit, check_rate_limit, consume_rate_limit, reset_rate_limit
from weirline.errors import ApiError, ErrorType
from weirline.localization import LocalizedText
from weirline.mail import Mail
from weirline.settings.service import get_settings
from weirline.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

CODE_REQUEST_LIMIT = RateLimit(
    max_count=1,
    window=timedelta(minutes=1),
    error_type=ErrorType(
        429,
        "code_recently_sent",
        en="A code was just sent. You can ask for another in {retry_after_s} s.",
        zh="验证码刚刚已发送，请 {retry_after_s} 秒后再试。",
    ),
)
WRONG_CODE_LIMIT = RateLimit(
    max_count=20,
    window=timedelta(days=1),
    error_type=ErrorType(
        429,
        "too_many_wrong_codes",
        en="Too many wrong codes today. Try again tomorrow, or contact support.",
        zh="今天输错验证码的次数过多，请明天再试或联系技术支持。",
    ),
)
UNKNOWN_IDENTIFIER = ErrorType(
    404, "unknown_identifier", en="No active user has {identifier}.", zh="没有使用 {identifier} 的有效用户。"
)

CODE_SUBJECT = LocalizedText(en="Your Weirline sign-in code", zh="清堰登录验证码")
CODE_BODY = LocalizedText(
    en="Your sign-in code is {code}. It works once, for 10 minutes.\n\n"
    "If you did not ask for it, ignore this e-mail.",
    zh="您的登录验证码是 {code}，10 分钟内有效，仅可使用一次。\n\n如非本人操作，请忽略此邮件。",
)
# Support has no language setting, so this mail is bilingual.
RELAY_SUBJECT = "清堰登录验证码 / Weirline sign-in code: {name}"
RELAY_BODY = (
    "{name} 申请登录。请拨打其登记的号码 {phone} 告知验证码 {code}（10 分钟内有效），切勿告知其他号码。\n\n"
    "{name} asked to sign in. Read the code {code} to them on their registered number, {phone}, "
    "and on no other. It works for 10 minutes."
)


def hash_code(secret_key: SecretStr, identifier: str, code: str) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), f"{identifier}:{code}".encode(), "sha256")


async def find_active_user(session: AsyncSession, identifier: str) -> User | None:
    return await session.scalar(
        select(User).where(User.active, or_(User.email == identifier, User.phone == identifier))
    )


async def store_new_code(
    session: AsyncSession, secret_key: SecretStr, identifier: str, user: User | None, now: datetime
) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "user_id": user.id if user else None,
        "code_hash": hash_code(secret_key, identifier, code),
        "issued_at": now,
        "remaining_attempt_count": MAX_ATTEMPTS_PER_CODE,
    }
    await session.execute(
        insert(SignInCode)
        .values(identifier=identifier, **values)
        .on_conflict_do_update(index_elements=[SignInCode.identifier], set_=values)
    )
    return code


async def issue_code(
    session: AsyncSession, secret_key: SecretStr, identifier: str, now: datetime
) -> list[Mail]:
    """Store a new code for `identifier`, and return the mails to send after the commit."""
    await consume_rate_limit(session, CODE_REQUEST_LIMIT, identifier, now)
    user = await find_active_user(session, identifier)
    code = await store_new_code(session, secret_key, identifier, user, now)
    if user is None:
        return []
    if user.email and (is_email(identifier) or user.role == "admin"):
        return [
            Mail(user.email, CODE_SUBJECT.render(user.language), CODE_BODY.render(user.language, code=code))
        ]
    subject = RELAY_SUBJECT.format(name=user.name)
    body = RELAY_BODY.format(name=user.name, phone=user.phone, code=code)
    return [Mail(recipient, subject, body) for recipient in await list_support_addresses(session)]


async def list_support_addresses(session: AsyncSession) -> list[str]:
    """Return supportEmail or, while that is not set, the addresses of the active admins."""
    settings = await get_settings(session)
    if settings.support_email:
        return [settings.support_email]
    emails = await session.scalars(select(User.email).where(User.active, User.role == "admin"))
    return [email for email in emails if email]


async def issue_recovery_code(
    session: AsyncSession, secret_key: SecretStr, identifier: str, now: datetime
) -> str:
    """Reset the limits of `identifier` and return a new code, without mail."""
    user = await find_active_user(session, identifier)
    if user is None:
        raise ApiError(UNKNOWN_IDENTIFIER, identifier=identifier)
    await reset_rate_limit(session, CODE_REQUEST_LIMIT, identifier)
    await reset_rate_limit(session, WRONG_CODE_LIMIT, identifier)
    return await store_new_code(session, secret_key, identifier, user, now)


async def revoke_user_codes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(update(SignInCode).filter_by(user_id=user_id).values(remaining_attempt_count=0))


async def redeem_code(
    session: AsyncSession, secret_key: SecretStr, identifier: str, code: str, now: datetime
) -> User | None:
    """Return the user whom `code` signs in. A wrong code returns None, so that its count is committed."""
    wrong_code_counter = await check_rate_limit(session, WRONG_CODE_LIMIT, identifier, now)
    stored = await session.get(SignInCode, identifier, with_for_update=True)
    if stored is None or stored.remaining_attempt_count == 0 or now - stored.issued_at > CODE_LIFETIME:
        wrong_code_counter.count += 1
        return None
    user = await find_active_user(session, identifier)
    is_correct = hmac.compare_digest(stored.code_hash, hash_code(secret_key, identifier, code))
    if not is_correct or user is None or user.id != stored.user_id:
        wrong_code_counter.count += 1
        stored.remaining_attempt_count -= 1
        return None
    stored.remaining_attempt_count = 0
    return user
