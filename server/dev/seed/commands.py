"""A week of commands at the hedong pump room, whose faulty pump is locked out."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.county.sites import SITES
from dev.seed.users import SeededUsers
from weirline.commands.delivery import record_result
from weirline.commands.lifecycle import apply_deadline
from weirline.commands.models import Command, CommandAction
from weirline.commands.schemas import CommandResult
from weirline.context import AppContext
from weirline.devices.lockout import set_lockout
from weirline.devices.models import Device
from weirline.sites.models import Site

COMMAND_TIMEOUT = timedelta(seconds=60)
RESULT_DELAY = timedelta(seconds=2)
DONE = CommandResult(status="done")

# The (device code, age, action, value, result) of each command, oldest first. No result is a timeout.
HISTORY: tuple[tuple[str, timedelta, CommandAction, float | None, CommandResult | None], ...] = (
    ("pump2", timedelta(days=6, hours=3), "set", 45, DONE),
    ("pump2", timedelta(days=4, minutes=25), "stop", None, None),
    ("pump2", timedelta(days=4, minutes=22), "stop", None, DONE),
    ("pump2", timedelta(days=2), "start", None, CommandResult(status="failed", reason="控制柜处于就地模式")),
    ("pump2", timedelta(minutes=14), "set", 50, DONE),
    ("pump1", timedelta(minutes=12), "start", None, CommandResult(status="failed", reason="热继电器已跳闸")),
)


async def seed_commands(
    context: AppContext, session: AsyncSession, users: SeededUsers, now: datetime
) -> None:
    [site_name] = [site.name for site in SITES if site.key == "hedong"]
    site_devices = await session.scalars(select(Device).join(Site).where(Site.name == site_name))
    devices = {device.code: device for device in site_devices}
    for device_code, age, action, value, result in HISTORY:
        device = devices[device_code]
        created_at = now - age
        command = Command(
            site_id=device.site_id,
            device_id=device.id,
            user_id=users.admin.id if action == "set" else users.email_operator.id,
            action=action,
            value=value,
            unit=device.setpoint_unit if action == "set" else None,
            created_at=created_at,
            expires_at=created_at + COMMAND_TIMEOUT,
            delivered_at=created_at,
        )
        session.add(command)
        await session.flush()
        if result is None:
            apply_deadline(session, command, now)
        else:
            await record_result(session, device.site_id, command.id, result, created_at + RESULT_DELAY)
        await session.flush()

    reason = "热继电器跳闸，拆检叶轮是否缠绕"
    await set_lockout(session, users.email_operator, devices["pump1"].id, reason, now - timedelta(minutes=5))
