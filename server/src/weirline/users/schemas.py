from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from weirline.auth.identifiers import Email, Phone
from weirline.localization import Language
from weirline.schemas import ApiModel, Name, WithoutNul
from weirline.users.models import Role


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


OptionalEmail = Annotated[Email | None, BeforeValidator(convert_blank_to_none)]
OptionalPhone = Annotated[Phone | None, BeforeValidator(convert_blank_to_none)]
PushToken = Annotated[str, Field(max_length=500), WithoutNul]


class UserCreate(ApiModel):
    name: Name
    email: OptionalEmail = None
    phone: OptionalPhone = None
    role: Role
    language: Language = "zh"
    active: bool = True


class UserUpdate(ApiModel):
    name: Name | None = None
    email: OptionalEmail = None
    phone: OptionalPhone = None
    role: Role | None = None
    language: Language | None = None
    active: bool | None = None


class UserSitesUpdate(ApiModel):
    site_ids: list[UUID] = Field(max_length=5000)


class Preferences(ApiModel):
    language: Language
    notifications_enabled: bool
    push_token: PushToken | None


class PreferencesUpdate(ApiModel):
    language: Language | None = None
    notifications_enabled: bool | None = None
    push_token: PushToken | None = None


class UserResponse(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    role: Role
    language: Language
    notifications_enabled: bool
    push_token: str | None
    active: bool
