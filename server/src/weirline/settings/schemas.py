from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field

from weirline.auth.identifiers import normalize_email
from weirline.errors import InvalidValueError
from weirline.localization import LocalizedText
from weirline.schemas import ApiModel, NotBoolean, SingleLine, WithoutNul, normalize_if_string

UNKNOWN_TIME_ZONE = LocalizedText(
    en="Enter a time zone such as Asia/Shanghai.", zh="请输入时区名称，例如 Asia/Shanghai。"
)


@cache
def get_time_zones_by_lower_case_name() -> dict[str, str]:
    # "localtime" and "Factory" are files of the tz database that name no region.
    return {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def normalize_time_zone(name: str) -> str:
    time_zone = get_time_zones_by_lower_case_name().get(name.lower())
    if time_zone is None:
        raise InvalidValueError(UNKNOWN_TIME_ZONE)
    return time_zone


def normalize_optional_email(email: str) -> str:
    return email and normalize_email(email)


Minutes = Annotated[int, Field(ge=1, le=1440), NotBoolean]
CommandTimeout = Annotated[int, Field(ge=5, le=600)]
TimeZone = Annotated[str, Field(max_length=64), AfterValidator(normalize_time_zone)]
SupportPhone = Annotated[
    str, Field(max_length=40), BeforeValidator(normalize_if_string), WithoutNul, SingleLine
]
SupportEmail = Annotated[str, Field(max_length=254), AfterValidator(normalize_optional_email)]


class SupportResponse(ApiModel):
    support_phone: SupportPhone
    support_email: SupportEmail


class SettingsResponse(SupportResponse):
    offline_after_min: Minutes
    command_timeout_s: CommandTimeout
    escalate_after_min: Minutes
    time_zone: TimeZone


class SettingsUpdate(ApiModel):
    support_phone: SupportPhone | None = None
    support_email: SupportEmail | None = None
    offline_after_min: Minutes | None = None
    command_timeout_s: CommandTimeout | None = None
    escalate_after_min: Minutes | None = None
    time_zone: TimeZone | None = None
