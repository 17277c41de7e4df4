from datetime import datetime
from uuid import UUID

from pydantic import Field

from weirline.audit.models import AuditAction, AuditField, AuditSubjectType
from weirline.schemas import ApiModel

AuditValue = bool | int | float | str | None


class AuditChange(ApiModel):
    field: AuditField
    old_value: AuditValue
    new_value: AuditValue
    is_secret: bool = Field(description="The field changed, and both values are withheld.")


class AuditEntryResponse(ApiModel):
    id: UUID
    at: datetime
    actor_id: UUID
    actor_name: str
    action: AuditAction
    subject_type: AuditSubjectType
    subject_id: UUID | None
    subject_name: str | None = Field(description="The current name of the device, point or user.")
    site_id: UUID | None
    site_name: str | None
    changes: list[AuditChange] = Field(description="The values of device_id are device names.")
