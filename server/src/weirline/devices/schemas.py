from datetime import datetime
from uuid import UUID

from weirline.devices.models import DeviceKind, DeviceState
from weirline.schemas import ApiModel, Code, Name, Number, Unit


class DeviceCreate(ApiModel):
    code: Code
    name: Name
    kind: DeviceKind
    controllable: bool = False
    min_set: Number | None = None
    max_set: Number | None = None
    setpoint_unit: Unit | None = None


class DeviceUpdate(ApiModel):
    code: Code | None = None
    name: Name | None = None
    kind: DeviceKind | None = None
    controllable: bool | None = None
    min_set: Number | None = None
    max_set: Number | None = None
    setpoint_unit: Unit | None = None


class DeviceResponse(ApiModel):
    id: UUID
    site_id: UUID
    code: str
    name: str
    kind: DeviceKind
    controllable: bool
    min_set: float | None
    max_set: float | None
    setpoint_unit: str | None
    state: DeviceState
    state_since: datetime | None
    state_reported_at: datetime | None
