from datetime import datetime
from uuid import UUID

from pydantic import Field

from weirline.analysis.schemas import LevelCounts
from weirline.schemas import ApiModel


class PointReport(ApiModel):
    point_id: UUID
    name: str
    unit: str
    low: float | None
    high: float | None
    min: float | None
    avg: float | None
    max: float | None
    reading_count: int
    out_of_range_count: int = Field(description="Readings outside the point's current thresholds.")
    completeness: float = Field(description="The share of the period outside data gaps, from 0 to 1.")


class DeviceReport(ApiModel):
    device_id: UUID
    name: str
    runtime_s: int
    start_count: int


class EventCounts(ApiModel):
    inspection: int
    repair: int
    cleaning: int
    other: int


class Activity(ApiModel):
    alarm_counts: LevelCounts = Field(description="The alarms raised in the period.")
    mean_time_to_close_s: float | None = Field(description="Over the alarms closed in the period.")
    event_counts: EventCounts


class SiteReport(Activity):
    site_id: UUID
    site_name: str
    completeness: float | None = Field(description="The mean over the site's points; null without points.")
    points: list[PointReport]
    devices: list[DeviceReport]


class MonthlyReportResponse(ApiModel):
    month: str
    from_at: datetime = Field(serialization_alias="from", description="Inclusive.")
    to_at: datetime = Field(serialization_alias="to", description="Exclusive; now, for the current month.")
    totals: Activity = Field(description="Over the sites of all pages.")
    sites: list[SiteReport]
    next_cursor: str | None
