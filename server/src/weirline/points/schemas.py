from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from weirline.schemas import ApiModel, Code, Name, NotBoolean, Number, Unit

StaleAfterMinutes = Annotated[int, Field(ge=1, le=7 * 1440), NotBoolean]


class PointCreate(ApiModel):
    code: Code
    name: Name
    unit: Unit = ""
    device_id: UUID | None = None
    low: Number | None = None
    high: Number | None = None
    stale_after_min: StaleAfterMinutes | None = None


class PointUpdate(ApiModel):
    code: Code | None = None
    name: Name | None = None
    unit: Unit | None = None
    device_id: UUID | None = None
    low: Number | None = None
    high: Number | None = None
    stale_after_min: StaleAfterMinutes | None = None


class PointResponse(ApiModel):
    id: UUID
    site_id: UUID
    device_id: UUID | None
    code: str
    name: str
    unit: str
    low: float | None
    high: float | None
    stale_after_min: int | None
    last_value: float | None
    last_at: datetime | None
    stale_at: datetime | None = Field(description="The time after which lastValue is stale.")
    recent_values: list[float] = Field(description="The latest readings, oldest first, for a sparkline.")
