from datetime import date
from uuid import UUID

from pydantic import Field

from weirline.alarms.schemas import AlarmResponse
from weirline.schemas import ApiModel


class LevelCounts(ApiModel):
    critical: int
    warning: int
    info: int


class DayCount(ApiModel):
    date: date
    count: int
    counts_by_level: LevelCounts


class SiteCount(ApiModel):
    site_id: UUID
    site_name: str
    count: int


class PointCount(SiteCount):
    point_id: UUID
    point_name: str


class RepeatingPoint(PointCount):
    peak_count: int = Field(description="The most alarms that the point raised within 24 hours.")


class AnalysisResponse(ApiModel):
    from_date: date = Field(serialization_alias="from")
    to_date: date = Field(serialization_alias="to")
    total_count: int
    counts_by_level: LevelCounts
    counts_by_site: list[SiteCount]
    counts_by_day: list[DayCount]
    top_points: list[PointCount]
    mean_time_to_close_s: float | None = Field(description="Over the alarms closed in the range.")
    repeating_points: list[RepeatingPoint] = Field(
        description="Up to 10 points that raised 3 or more alarms within 24 hours."
    )
    long_open_count: int = Field(description="The alarms now open for over 24 hours, whatever the range.")
    long_open_alarms: list[AlarmResponse] = Field(description="The 10 oldest of those alarms.")
