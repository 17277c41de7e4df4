"""The checks and status changes that users, gateways, lockouts and the job share."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.commands.models import IS_PENDING, Command, CommandAction, CommandStatus, FailureCause
from weirline.devices.models import Device
from weirline.realtime.changes import publish_change


def find_failure_cause(device: Device, action: CommandAction, value: float | None) -> FailureCause | None:
    """Return why `device` must not run the command, or None."""
    if device.lockout_user_id is not None and action != "stop":
        return "lockout"
    if not device.controllable or device.archived_at is not None:
        return "not_controllable"
    if value is not None and (
        device.min_set is None or device.max_set is None or not device.min_set <= value <= device.max_set
    ):
        return "out_of_limits"
    return None


def resolve_command(session: AsyncSession, command: Command, status: CommandStatus, at: datetime) -> None:
    """`command` must be pending and locked."""
    command.status = status
    command.resolved_at = at
    publish_change(session, "command", [command.site_id])


def fail_command(session: AsyncSession, command: Command, cause: FailureCause, at: datetime) -> None:
    command.failure_cause = cause
    resolve_command(session, command, "failed", at)


def apply_deadline(session: AsyncSession, command: Command, now: datetime) -> None:
    if command.status == "pending" and now >= command.expires_at:
        resolve_command(session, command, "timeout", command.expires_at)


async def lock_pending_commands(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[Command]:
    """Lock the pending commands that match `condition`, time out the expired ones, and return the rest."""
    result = await session.scalars(
        select(Command)
        .where(IS_PENDING, condition)
        .order_by(Command.created_at, Command.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    commands = result.all()
    for command in commands:
        apply_deadline(session, command, now)
    return [command for command in commands if command.status == "pending"]


async def expire_commands(session: AsyncSession, condition: ColumnElement[bool], now: datetime) -> None:
    """Store the timeout before a reader sees it, so that a concurrent result cannot replace it."""
    await lock_pending_commands(session, condition & (Command.expires_at <= now), now)
