from datetime import datetime
from typing import Literal

from pydantic import Field

from weirline.schemas import ApiModel

TrendRange = Literal["24h", "7d", "30d"]


class TrendBucket(ApiModel):
    at: datetime = Field(description="The first reading's time, or the start of an hourly bucket.")
    min: float
    max: float
    avg: float
    is_after_gap: bool = Field(description="Whether readings are missing since the previous bucket.")


class TrendResponse(ApiModel):
    from_at: datetime = Field(serialization_alias="from", description="Inclusive.")
    to_at: datetime = Field(serialization_alias="to", description="Exclusive.")
    buckets: list[TrendBucket] = Field(description="Oldest first. A bucket without readings is omitted.")
    min: float | None
    max: float | None
    avg: float | None
    reading_count: int
