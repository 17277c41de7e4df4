from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth.sessions import revoke_user_sessions
from weirline.auth.sign_in import revoke_user_codes
from weirline.database import translate_constraint_errors
from weirline.errors import ApiError, ErrorType
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.realtime.changes import publish_change
from weirline.schemas import apply_patch
from weirline.sites.assignments import remove_user_assignments
from weirline.tracks.service import finish_recording_track
from weirline.users.models import User
from weirline.users.schemas import UserCreate, UserResponse, UserUpdate

USER_NOT_FOUND = ErrorType(404, "user_not_found", en="This user does not exist.", zh="该用户不存在。")
LAST_ADMIN = ErrorType(
    409,
    "last_admin",
    en="This is the only active admin. Make someone else an admin first.",
    zh="这是唯一的有效管理员，请先指定另一位管理员。",
)
ERROR_BY_CONSTRAINT = {
    "uq_users_active_email": ErrorType(
        409,
        "email_in_use",
        "email",
        en="Another user has this e-mail address.",
        zh="该邮箱已被其他用户使用。",
    ),
    "uq_users_active_phone": ErrorType(
        409,
        "phone_in_use",
        "phone",
        en="Another user has this phone number.",
        zh="该手机号已被其他用户使用。",
    ),
    "ck_users_has_identifier": ErrorType(
        422,
        "identifier_required",
        "email",
        en="Enter an e-mail address, a phone number or both.",
        zh="邮箱和手机号至少填写一项。",
    ),
    "ck_users_admin_has_email": ErrorType(
        422,
        "admin_email_required",
        "email",
        en="An admin needs an e-mail address.",
        zh="管理员必须填写邮箱。",
    ),
}


async def list_users(session: AsyncSession, page: PageRequest) -> Page[UserResponse]:
    rows, next_cursor = await fetch_page(session, select(User), page, [User.name, User.id])
    return Page(items=[UserResponse.model_validate(row.User) for row in rows], next_cursor=next_cursor)


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise ApiError(USER_NOT_FOUND)
    return user


async def create_user(session: AsyncSession, fields: UserCreate) -> User:
    user = User(**dict(fields))
    session.add(user)
    with translate_constraint_errors(ERROR_BY_CONSTRAINT):
        await session.flush()
    return user


async def update_user(session: AsyncSession, user_id: UUID, patch: UserUpdate, now: datetime) -> User:
    # Locking the admins stops two of them from demoting each other at the same time. The target is
    # locked by the same statement, because every transaction must lock users in ID order.
    locked_users = await session.scalars(
        select(User)
        .where((User.active & (User.role == "admin")) | (User.id == user_id))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    is_last_admin = [user.id for user in locked_users if user.active and user.role == "admin"] == [user_id]
    user = await get_user(session, user_id)
    changes = apply_patch(user, patch, UserCreate)
    if is_last_admin and not (user.active and user.role == "admin"):
        raise ApiError(LAST_ADMIN)
    with translate_constraint_errors(ERROR_BY_CONSTRAINT):
        await session.flush()
    if changes.get("role") == "admin":
        # Support may have seen an operator's code, which must not give access as an admin.
        await revoke_user_codes(session, user.id)
    # Reactivation revokes too: a sign-in that raced the deactivation may have left a session.
    if "active" in changes:
        await revoke_access(session, user, now)
    publish_change(session, "access", [user.id])
    return user


async def revoke_access(session: AsyncSession, user: User, now: datetime) -> None:
    user.push_token = None
    await revoke_user_sessions(session, user.id)
    await remove_user_assignments(session, user.id)
    await finish_recording_track(session, user.id, now)
