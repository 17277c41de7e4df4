from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Now, Session
from weirline.devices import lockout, queries, service
from weirline.devices.schemas import (
    DeviceCreate,
    DeviceResponse,
    DeviceUpdate,
    LockoutRequest,
    WeeklyRuntimeResponse,
)

router = APIRouter(tags=["devices"])


@router.post("/sites/{site_id}/devices", status_code=201)
async def create_device(
    session: Session, admin: Admin, now: Now, site_id: UUID, body: DeviceCreate
) -> DeviceResponse:
    device = await service.create_device(session, admin, site_id, body)
    return await queries.build_device_response(session, device, now)


@router.get("/devices/{device_id}")
async def get_device(session: Session, user: CurrentUser, now: Now, device_id: UUID) -> DeviceResponse:
    device = await service.get_device(session, user, device_id)
    return await queries.build_device_response(session, device, now)


@router.patch("/devices/{device_id}")
async def update_device(
    session: Session, admin: Admin, now: Now, device_id: UUID, body: DeviceUpdate
) -> DeviceResponse:
    device = await service.update_device(session, admin, device_id, body)
    return await queries.build_device_response(session, device, now)


@router.delete("/devices/{device_id}", status_code=204)
async def archive_device(session: Session, admin: Admin, now: Now, device_id: UUID) -> None:
    """Closes the device's open alarm and detaches its points. The history is kept."""
    await service.archive_device(session, admin, device_id, now)


@router.get("/devices/{device_id}/runtime")
async def get_weekly_runtime(
    session: Session, user: CurrentUser, now: Now, device_id: UUID
) -> WeeklyRuntimeResponse:
    return await queries.get_weekly_runtime(session, await service.get_device(session, user, device_id), now)


@router.put("/devices/{device_id}/lockout")
async def set_lockout(
    session: Session, user: CurrentUser, now: Now, device_id: UUID, body: LockoutRequest
) -> DeviceResponse:
    """Blocks remote Start and Set, and fails such a command if it is pending. Stop stays available."""
    device = await lockout.set_lockout(session, user, device_id, body.reason, now)
    return await queries.build_device_response(session, device, now)


@router.delete("/devices/{device_id}/lockout", status_code=204)
async def release_lockout(session: Session, user: CurrentUser, device_id: UUID) -> None:
    """Only for the user who set the lockout, or an admin."""
    await lockout.release_lockout(session, user, device_id)
