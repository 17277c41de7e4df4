import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from weirline.auth.dependencies import CurrentUser
from weirline.commands import delivery, service
from weirline.commands.long_poll import wait_for_commands, wait_for_disconnect
from weirline.commands.schemas import (
    CommandCreate,
    CommandResponse,
    CommandResult,
    GatewayCommandList,
    ResultReceipt,
)
from weirline.dependencies import Context, Now, Session
from weirline.ingestion.dependencies import GatewayKeyHash
from weirline.ingestion.gateway_keys import get_gateway_site_id
from weirline.pagination import Page, PageQuery

router = APIRouter(tags=["commands"])


@router.post("/devices/{device_id}/commands", status_code=201)
async def create_command(
    context: Context, session: Session, user: CurrentUser, device_id: UUID, body: CommandCreate
) -> CommandResponse:
    return await service.create_command(session, user, device_id, body, context.clock)


@router.get("/devices/{device_id}/commands")
async def list_commands(
    session: Session, user: CurrentUser, now: Now, device_id: UUID, page: PageQuery
) -> Page[CommandResponse]:
    """Newest first."""
    return await service.list_commands(session, user, device_id, page, now)


@router.get("/commands/{command_id}")
async def get_command(session: Session, user: CurrentUser, now: Now, command_id: UUID) -> CommandResponse:
    return await service.get_command(session, user, command_id, now)


@router.get("/gateway/commands")
async def poll_commands(
    context: Context,
    request: Request,
    response: Response,
    key_hash: GatewayKeyHash,
    timeout_s: Annotated[int, Query(alias="timeoutS", ge=0, le=55)] = 25,
) -> GatewayCommandList:
    """Waits up to `timeoutS`. A pending command is returned by every poll until its result arrives."""
    # A copy from a proxy's cache would be a stale command with a fresh expiresInS.
    response.headers["Cache-Control"] = "no-store"
    disconnect = asyncio.create_task(wait_for_disconnect(request))
    try:
        waiters = request.app.state.command_waiters
        return GatewayCommandList(
            items=await wait_for_commands(context, waiters, key_hash, timeout_s, disconnect)
        )
    finally:
        disconnect.cancel()


@router.post("/gateway/commands/{command_id}/result")
async def submit_command_result(
    session: Session, key_hash: GatewayKeyHash, now: Now, command_id: UUID, body: CommandResult
) -> ResultReceipt:
    """Safe to repeat: the first result is kept."""
    site_id = await get_gateway_site_id(session, key_hash)
    return ResultReceipt.model_validate(await delivery.record_result(session, site_id, command_id, body, now))
