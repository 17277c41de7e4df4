from typing import Annotated
from uuid import UUID

from pydantic import Field

from weirline.auth.identifiers import Email, Phone
from weirline.localization import Language
from weirline.schemas import ApiModel, BlankAsNone, Name, WithoutNul
from weirline.users.models import Role

OptionalEmail = Annotated[Email | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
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
