from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from weirline.alarms.models import AlarmKind, AlarmLevel, AlarmStatus
from weirline.errors import InvalidValueError
from weirline.localization import LocalizedText
from weirline.pagination import Page
from weirline.schemas import ApiModel, Note

MIN_CLOSE_NOTE_LENGTH = 5
MAX_BULK_ALARM_COUNT = 500

AlarmView = Literal["active", "history", "all"]

CLOSE_NOTE_TOO_SHORT = LocalizedText(
    en="Write at least 5 characters about what was done.", zh="请填写处理情况，至少 5 个字。"
)


class AlarmFilter(ApiModel):
    view: AlarmView
    site_id: UUID | None
    point_id: UUID | None
    level: AlarmLevel | None
    from_date: date | None
    to_date: date | None


class AlarmSummary(ApiModel):
    id: UUID
    kind: AlarmKind
    level: AlarmLevel
    value: float | None = Field(description="The worst reading of a threshold alarm.")
    unit: str | None
    point_name: str | None
    device_name: str | None


class AlarmResponse(AlarmSummary):
    site_id: UUID
    site_name: str
    point_id: UUID | None
    device_id: UUID | None
    status: AlarmStatus
    start_value: float | None
    threshold: float | None
    start_at: datetime
    upgraded_at: datetime | None
    ack_by: UUID | None
    ack_by_name: str | None
    ack_at: datetime | None
    closed_by: UUID | None
    closed_by_name: str | None
    closed_at: datetime | None
    close_note: str | None
    current_value: float | None = Field(description="The point's latest reading.")
    condition_persists: bool = Field(description="Whether the cause of an open alarm is still present.")


class AlarmPage(Page[AlarmResponse]):
    active_count: int = Field(description="The number of open alarms that match the filters.")


class BulkAcknowledgeRequest(ApiModel):
    alarm_ids: set[UUID] = Field(max_length=MAX_BULK_ALARM_COUNT)


class BulkAcknowledgeResponse(ApiModel):
    acknowledged_count: int
    already_handled: list[AlarmResponse] = Field(
        description="Alarms that were acknowledged or closed before."
    )
    unavailable_count: int = Field(description="Alarms that do not exist or are not visible to the caller.")


def check_close_note_length(note: str) -> str:
    if len(note) < MIN_CLOSE_NOTE_LENGTH:
        raise InvalidValueError(CLOSE_NOTE_TOO_SHORT)
    return note


class CloseRequest(ApiModel):
    note: Annotated[Note, AfterValidator(check_close_note_length)]
