from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from weirline.alarms.schemas import AlarmSummary
from weirline.devices.schemas import DeviceResponse
from weirline.points.schemas import PointResponse
from weirline.schemas import ApiModel, Latitude, Longitude, Name, NotBoolean, WithoutNul
from weirline.sites.models import SiteStatus, SiteType

AddressText = Annotated[str, Field(max_length=200), WithoutNul]
IntervalDays = Annotated[int, Field(ge=1, le=366), NotBoolean]


class SiteCreate(ApiModel):
    name: Name
    type: SiteType
    lat: Latitude
    lng: Longitude
    address_text: AddressText = ""
    inspection_interval_days: IntervalDays | None = None


class SiteUpdate(ApiModel):
    name: Name | None = None
    type: SiteType | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    address_text: AddressText | None = None
    inspection_interval_days: IntervalDays | None = None


class SiteResponse(ApiModel):
    id: UUID
    name: str
    type: SiteType
    lat: float
    lng: float
    address_text: str
    inspection_interval_days: int | None
    last_inspection_at: datetime | None
    inspection_due_at: datetime | None = Field(
        description="The start of the day, in Settings.timeZone, on which the next inspection is due."
    )
    status: SiteStatus
    last_report_at: datetime | None
    operator_ids: list[UUID]
    open_alarm_count: int
    critical_alarm_count: int
    top_alarm: AlarmSummary | None = Field(description="The newest open alarm of the highest level.")


class SiteDetailResponse(SiteResponse):
    devices: list[DeviceResponse]
    points: list[PointResponse]


class OperatorsUpdate(ApiModel):
    operator_ids: list[UUID] = Field(max_length=500)


class GatewayKeyResponse(ApiModel):
    key: str
