"""Sending and reading commands, for users."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.clock import Clock
from weirline.commands.lifecycle import expire_commands, find_failure_cause
from weirline.commands.models import Command
from weirline.commands.schemas import CommandCreate, CommandFields, CommandResponse
from weirline.database import translate_constraint_errors
from weirline.devices.models import Device
from weirline.devices.service import get_device, lock_device
from weirline.errors import ApiError, ErrorType
from weirline.localization import format_number
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.realtime.changes import publish_change
from weirline.settings.service import get_settings
from weirline.sites.access import select_visible_site_ids
from weirline.sites.models import Site
from weirline.sites.status import is_offline
from weirline.users.models import User

# The app's request timeout of 10 s, plus the error of its estimate of the server's time.
MAX_REQUEST_DELAY = timedelta(seconds=20)

COMMAND_NOT_FOUND = ErrorType(404, "command_not_found", en="There is no such command.", zh="该指令不存在。")
COMMAND_PENDING = ErrorType(
    409,
    "command_pending",
    en="Another command for this device is still pending. Wait for its result.",
    zh="该设备还有指令在执行中，请等待结果。",
)
COMMAND_ID_IN_USE = ErrorType(
    409, "command_id_in_use", en="A different command already has this ID.", zh="该编号已被另一条指令使用。"
)
REQUEST_DELAYED = ErrorType(
    409,
    "request_delayed",
    en="The command took too long to reach the server, so it was not sent to the device.",
    zh="指令到达服务器过晚，未下发到设备。",
)
SITE_OFFLINE = ErrorType(
    409, "site_offline", en="This site is offline, so remote control is off.", zh="站点已离线，无法远程控制。"
)
NOT_CONTROLLABLE = ErrorType(
    409, "not_controllable", en="This device is not set up for remote control.", zh="该设备未启用远程控制。"
)
LOCKED_OUT = ErrorType(
    409,
    "locked_out",
    en="This device is locked out for maintenance. Only Stop is allowed.",
    zh="该设备已挂牌锁定，只能执行停止。",
)
NO_LIMITS = ErrorType(
    422,
    "no_limits",
    "value",
    en="This device has no limits, so its value cannot be set.",
    zh="该设备未配置设定范围，无法设定数值。",
)
OUT_OF_LIMITS = ErrorType(
    422,
    "out_of_limits",
    "value",
    en="Enter a value from {minimum} to {maximum}.",
    zh="请输入 {minimum} 至 {maximum} 之间的数值。",
)
ERROR_BY_CONSTRAINT = {"uq_commands_pending": COMMAND_PENDING, "pk_commands": COMMAND_ID_IN_USE}


async def create_command(
    session: AsyncSession, user: User, device_id: UUID, fields: CommandCreate, clock: Clock
) -> CommandResponse:
    device = await lock_device(session, user, device_id)
    # Read after the wait for the site lock, which counts toward MAX_REQUEST_DELAY.
    now = clock.get_time()
    await expire_commands(session, Command.device_id == device.id, now)
    if existing := await session.get(Command, fields.id):
        original_request = (existing.device_id, existing.user_id, existing.action, existing.value)
        if original_request != (device.id, user.id, fields.action, fields.value):
            raise ApiError(COMMAND_ID_IN_USE)
        return build_command_response(existing, user.name)

    if fields.confirmed_at is not None and now - fields.confirmed_at > MAX_REQUEST_DELAY:
        raise ApiError(REQUEST_DELAYED)
    require_device_accepts(device, fields)
    settings = await get_settings(session)
    site = await session.get_one(Site, device.site_id)
    if is_offline(site.last_report_at, settings.offline_after, now):
        raise ApiError(SITE_OFFLINE)

    command = Command(
        id=fields.id,
        site_id=site.id,
        device_id=device.id,
        user_id=user.id,
        action=fields.action,
        value=fields.value,
        unit=device.setpoint_unit if fields.action == "set" else None,
        created_at=now,
        expires_at=now + timedelta(seconds=settings.command_timeout_s),
    )
    session.add(command)
    with translate_constraint_errors(ERROR_BY_CONSTRAINT):
        await session.flush()
    publish_change(session, "command", [site.id])
    return build_command_response(command, user.name)


def require_device_accepts(device: Device, fields: CommandCreate) -> None:
    match find_failure_cause(device, fields.action, fields.value):
        case "lockout":
            raise ApiError(LOCKED_OUT)
        case "not_controllable":
            raise ApiError(NOT_CONTROLLABLE)
        case "out_of_limits":
            if device.min_set is None or device.max_set is None:
                raise ApiError(NO_LIMITS)
            raise ApiError(
                OUT_OF_LIMITS, minimum=format_number(device.min_set), maximum=format_number(device.max_set)
            )


async def get_command(session: AsyncSession, user: User, command_id: UUID, now: datetime) -> CommandResponse:
    is_requested = (Command.id == command_id) & Command.site_id.in_(select_visible_site_ids(user))
    await expire_commands(session, is_requested, now)
    row = (await session.execute(select(Command, User.name).join(User).where(is_requested))).first()
    if row is None:
        raise ApiError(COMMAND_NOT_FOUND)
    return build_command_response(row.Command, row.name)


async def list_commands(
    session: AsyncSession, user: User, device_id: UUID, page: PageRequest, now: datetime
) -> Page[CommandResponse]:
    device = await get_device(session, user, device_id)
    await expire_commands(session, Command.device_id == device.id, now)
    statement = select(Command, User.name).join(User).where(Command.device_id == device.id)
    rows, next_cursor = await fetch_page(
        session, statement, page, [Command.created_at, Command.id], descending=True
    )
    return Page(
        items=[build_command_response(row.Command, row.name) for row in rows], next_cursor=next_cursor
    )


def build_command_response(command: Command, user_name: str) -> CommandResponse:
    return CommandResponse(**dict(CommandFields.model_validate(command)), user_name=user_name)
