from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import Admin, CurrentUser
from weirline.dependencies import Now, Session
from weirline.devices import service
from weirline.devices.schemas import DeviceCreate, DeviceResponse, DeviceUpdate

router = APIRouter(tags=["devices"])


@router.post("/sites/{site_id}/devices", status_code=201)
async def create_device(session: Session, admin: Admin, site_id: UUID, body: DeviceCreate) -> DeviceResponse:
    return DeviceResponse.model_validate(await service.create_device(session, admin, site_id, body))


@router.get("/devices/{device_id}")
async def get_device(session: Session, user: CurrentUser, device_id: UUID) -> DeviceResponse:
    return DeviceResponse.model_validate(await service.get_device(session, user, device_id))


@router.patch("/devices/{device_id}")
async def update_device(
    session: Session, admin: Admin, device_id: UUID, body: DeviceUpdate
) -> DeviceResponse:
    return DeviceResponse.model_validate(await service.update_device(session, admin, device_id, body))


@router.delete("/devices/{device_id}", status_code=204)
async def archive_device(session: Session, admin: Admin, now: Now, device_id: UUID) -> None:
    """Closes the device's open alarm and detaches its points. The history is kept."""
    await service.archive_device(session, admin, device_id, now)
