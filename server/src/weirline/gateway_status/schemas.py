from datetime import datetime

from pydantic import Field

from weirline.ingestion.models import RejectionReason
from weirline.schemas import ApiModel


class RecentRejection(ApiModel):
    code: str = Field(description="The point code, device code or unknown field; empty for a whole report.")
    reason: RejectionReason
    occurrence_count: int
    last_at: datetime


class LoggerStatus(ApiModel):
    mn: str
    last_frame_at: datetime | None
    sends_aggregates_only: bool = Field(description="Whether real-time upload must be enabled on the logger.")


class GatewayStatusResponse(ApiModel):
    has_key: bool
    is_online: bool
    last_report_at: datetime | None
    clock_offset_s: float | None = Field(description="Positive when the gateway's clock is ahead.")
    hj212_port: int | None = Field(description="Null when the server does not listen for HJ 212.")
    logger: LoggerStatus | None
    rejections: list[RecentRejection] = Field(description="The latest first.")
