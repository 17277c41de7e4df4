from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from weirline.devices.models import DeviceKind, DeviceState
from weirline.schemas import ApiModel, Code, Name, Number, RequiredNote, Unit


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


class LockoutRequest(ApiModel):
    reason: RequiredNote


class LockoutResponse(ApiModel):
    user_id: UUID
    user_name: str
    reason: str
    locked_at: datetime


class RuntimeResponse(ApiModel):
    runtime_s: int
    start_count: int


class DailyRuntime(RuntimeResponse):
    date: date


class WeeklyRuntimeResponse(RuntimeResponse):
    days: list[DailyRuntime] = Field(description="Seven local days, ending with today.")


class DeviceFields(ApiModel):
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


class DeviceResponse(DeviceFields):
    lockout: LockoutResponse | None
    today: RuntimeResponse
