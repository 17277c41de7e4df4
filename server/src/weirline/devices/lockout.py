"""Maintenance lockout. It takes the site lock, so it is ordered with command creation and delivery."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from weirline.commands.lifecycle import fail_command, find_failure_cause, lock_pending_commands
from weirline.commands.models import Command
from weirline.devices.models import Device
from weirline.devices.service import lock_device, save_device
from weirline.errors import ApiError, ErrorType
from weirline.users.models import User

ALREADY_LOCKED_OUT = ErrorType(
    409,
    "already_locked_out",
    en="{name} has already locked out this device.",
    zh="{name} 已对该设备挂牌锁定。",
)
NOT_LOCKOUT_OWNER = ErrorType(
    403,
    "not_lockout_owner",
    en="Only {name} or an admin can release this lockout.",
    zh="仅 {name} 或管理员可解除该锁定。",
)


async def set_lockout(
    session: AsyncSession, user: User, device_id: UUID, reason: str, now: datetime
) -> Device:
    """Lock the device out, and fail its pending Start or Set. A repeat by the owner changes the reason."""
    device = await lock_device(session, user, device_id)
    if device.lockout_user_id is None:
        device.lockout_user_id = user.id
        device.lockout_at = now
    elif device.lockout_user_id != user.id:
        owner = await session.get_one(User, device.lockout_user_id)
        raise ApiError(ALREADY_LOCKED_OUT, name=owner.name)
    device.lockout_reason = reason
    for command in await lock_pending_commands(session, Command.device_id == device.id, now):
        if cause := find_failure_cause(device, command.action, command.value):
            fail_command(session, command, cause, now)
    return await save_device(session, device)


async def release_lockout(session: AsyncSession, user: User, device_id: UUID) -> None:
    device = await lock_device(session, user, device_id)
    if device.lockout_user_id is None:
        return
    if device.lockout_user_id != user.id and user.role != "admin":
        owner = await session.get_one(User, device.lockout_user_id)
        raise ApiError(NOT_LOCKOUT_OWNER, name=owner.name)
    device.lockout_user_id = None
    device.lockout_at = None
    device.lockout_reason = None
    await save_device(session, device)
