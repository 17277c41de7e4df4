import re
from typing import Annotated

from pydantic import AfterValidator, Field

from weirline.errors import InvalidValueError
from weirline.hj212.frames import MN_PATTERN
from weirline.localization import LocalizedText
from weirline.schemas import ApiModel, normalize_code

# Visible ASCII without the characters that delimit frames and fields.
PASSWORD_PATTERN = re.compile(r"(?:(?![#&,;])[!-~]){1,32}")

INVALID_MN = LocalizedText(
    en="Enter the logger's MN: up to 32 letters and digits.", zh="请输入数采仪的 MN：不超过 32 位字母或数字。"
)
INVALID_PASSWORD = LocalizedText(
    en="Use up to 32 letters, digits or symbols, without spaces or # & , ;",
    zh="请使用不超过 32 位的字母、数字或符号，不含空格和 # & , ;",
)


def normalize_mn(text: str) -> str:
    """Nameplates print a long MN in groups, so inner spaces are removed too."""
    mn = "".join(normalize_code(text).split()).upper()
    if not MN_PATTERN.fullmatch(mn):
        raise InvalidValueError(INVALID_MN)
    return mn


def normalize_password(text: str) -> str:
    password = normalize_code(text)
    if not PASSWORD_PATTERN.fullmatch(password):
        raise InvalidValueError(INVALID_PASSWORD)
    return password


class Hj212Credentials(ApiModel):
    mn: Annotated[str, AfterValidator(normalize_mn)]
    password: Annotated[str, AfterValidator(normalize_password)]


class Hj212BindingResponse(ApiModel):
    mn: str


class StandardCodeResponse(ApiModel):
    code: str
    legacy_code: str | None = Field(description="The code in the 2005 edition.")
    name: str
    unit: str
