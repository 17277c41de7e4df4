from typing import Annotated

from pydantic import AfterValidator, Field

from weirline.auth.identifiers import Identifier
from weirline.schemas import ApiModel, normalize_code
from weirline.users.schemas import UserResponse


def normalize_sign_in_code(code: str) -> str:
    return normalize_code(code).replace(" ", "")


class CodeRequest(ApiModel):
    identifier: Identifier


class VerifyRequest(ApiModel):
    identifier: Identifier
    code: Annotated[str, Field(max_length=20), AfterValidator(normalize_sign_in_code)]


class VerifyResponse(ApiModel):
    token: str
    user: UserResponse
