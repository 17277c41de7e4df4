from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field, ValidationInfo, field_validator

from weirline.commands.models import CommandAction, CommandStatus, FailureCause, ResultStatus
from weirline.errors import InvalidValueError
from weirline.localization import LocalizedText
from weirline.schemas import ApiModel, Note, Number, Timestamp

VALUE_REQUIRED = LocalizedText(en="Enter a value to set.", zh="请输入设定值。")
VALUE_NOT_ALLOWED = LocalizedText(en="Start and Stop take no value.", zh="启动和停止指令不能带数值。")


class CommandCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated ID returns the same command.")
    action: CommandAction
    value: Number | None = Field(default=None, validate_default=True)
    confirmed_at: Timestamp | None = Field(
        default=None, description="When the user confirmed. A request that arrives 20 s later is refused."
    )

    @field_validator("value")
    @classmethod
    def require_value_only_for_set(cls, value: float | None, info: ValidationInfo) -> float | None:
        action = info.data.get("action")
        if action == "set" and value is None:
            raise InvalidValueError(VALUE_REQUIRED)
        if action in ("start", "stop") and value is not None:
            raise InvalidValueError(VALUE_NOT_ALLOWED)
        return value


class CommandResult(ApiModel):
    status: ResultStatus
    reason: Note | None = None


class CommandFields(ApiModel):
    id: UUID
    device_id: UUID
    user_id: UUID
    action: CommandAction
    value: float | None
    unit: str | None
    status: CommandStatus
    created_at: datetime
    expires_at: datetime
    delivered_at: datetime | None = Field(description="Null if no gateway was given the command.")
    resolved_at: datetime | None
    failure_cause: FailureCause | None
    result_status: ResultStatus | None = Field(description="The gateway's result, a late one included.")
    result_reason: str | None
    result_at: datetime | None


class CommandResponse(CommandFields):
    user_name: str


class GatewayCommand(ApiModel):
    id: UUID
    device_code: str
    action: CommandAction
    value: float | None
    expires_in_s: int = Field(description="Count it from when the poll was sent, not from the response.")


class GatewayCommandList(ApiModel):
    items: list[GatewayCommand]


class ResultReceipt(ApiModel):
    id: UUID
    status: CommandStatus = Field(description="The final status, which a late result does not change.")
