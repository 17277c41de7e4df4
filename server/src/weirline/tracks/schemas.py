from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from weirline.schemas import ApiModel, Latitude, Longitude, NotBoolean, Timestamp
from weirline.tracks.models import EndReason, TrackStatus

MAX_BATCH_SIZE = 1000


class TrackCreate(ApiModel):
    id: UUID
    start_at: Timestamp


class TrackFinish(ApiModel):
    end_at: Timestamp


class TrackResponse(ApiModel):
    id: UUID
    user_id: UUID
    status: TrackStatus
    start_at: datetime
    end_at: datetime | None
    end_reason: EndReason | None
    distance_m: float
    point_count: int


class TrackPointRecord(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0, allow_inf_nan=False), NotBoolean]
    at: Timestamp


class TrackPointBatch(ApiModel):
    points: Annotated[list[TrackPointRecord], Field(max_length=MAX_BATCH_SIZE)]


class TrackPointBatchResult(ApiModel):
    stored_count: int
    duplicate_count: int
    dropped_count: Annotated[
        int, Field(description="Points worse than 50 m, at 0,0, or outside the 12 hours from startAt.")
    ]
    distance_m: float
