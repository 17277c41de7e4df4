"""Delivering commands and recording results, for gateways."""

import math
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.clock import Clock
from weirline.commands.lifecycle import (
    apply_deadline,
    fail_command,
    find_failure_cause,
    lock_pending_commands,
    resolve_command,
)
from weirline.commands.models import IS_PENDING, Command
from weirline.commands.schemas import CommandResult, GatewayCommand
from weirline.commands.service import COMMAND_NOT_FOUND
from weirline.devices.models import Device
from weirline.errors import ApiError, ErrorType
from weirline.ingestion.gateway_keys import INVALID_GATEWAY_KEY
from weirline.realtime.changes import publish_change
from weirline.sites.access import select_visible_site_ids
from weirline.sites.models import Site
from weirline.users.models import User

COMMAND_NOT_DELIVERED = ErrorType(
    409,
    "command_not_delivered",
    en="This command was never delivered, so it has no result.",
    zh="该指令尚未下发，不能上报结果。",
)


async def deliver_commands(
    session: AsyncSession, site_id: UUID, key_hash: bytes, poll_received_at: datetime, clock: Clock
) -> list[GatewayCommand]:
    """Return the site's pending commands that may still run, and fail or time out the others."""
    if not await session.scalar(select(exists().where(IS_PENDING, Command.site_id == site_id))):
        return []
    # Lockout, device edits, assignment and key rotation take this lock too.
    locked_site_id = await session.scalar(
        select(Site.id).filter_by(id=site_id, gateway_key_hash=key_hash).with_for_update(key_share=True)
    )
    if locked_site_id is None:
        raise ApiError(INVALID_GATEWAY_KEY)

    now = clock.get_time()
    deliveries = []
    for command in await lock_pending_commands(session, Command.site_id == site_id, now):
        device = await session.get_one(Device, command.device_id)
        if cause := find_failure_cause(device, command.action, command.value):
            fail_command(session, command, cause, now)
        elif not await has_sender_access(session, command):
            fail_command(session, command, "access_revoked", now)
        else:
            command.delivered_at = command.delivered_at or now
            deliveries.append(
                GatewayCommand(
                    id=command.id,
                    device_code=device.code,
                    action=command.action,
                    value=command.value,
                    expires_in_s=math.floor((command.expires_at - poll_received_at).total_seconds()),
                )
            )
    return deliveries


async def has_sender_access(session: AsyncSession, command: Command) -> bool:
    sender = await session.get_one(User, command.user_id)
    visible_site = select_visible_site_ids(sender).where(Site.id == command.site_id)
    return sender.active and await session.scalar(visible_site) is not None


async def record_result(
    session: AsyncSession, site_id: UUID, command_id: UUID, result: CommandResult, now: datetime
) -> Command:
    """Store the first result. It sets the status only if the command is still pending."""
    command = await session.scalar(
        select(Command).filter_by(id=command_id, site_id=site_id).with_for_update()
    )
    if command is None:
        raise ApiError(COMMAND_NOT_FOUND)
    if command.delivered_at is None:
        raise ApiError(COMMAND_NOT_DELIVERED)
    if command.result_status is not None:
        return command

    apply_deadline(session, command, now)
    command.result_status = result.status
    command.result_reason = result.reason or None
    command.result_at = now
    if command.status != "pending":
        publish_change(session, "command", [site_id])
    elif result.status == "failed":
        fail_command(session, command, "gateway", now)
    else:
        resolve_command(session, command, "done", now)
    return command
