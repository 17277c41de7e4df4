from typing import Annotated
from uuid import UUID

from pydantic import Field

from weirline.messages.models import LinkType
from weirline.schemas import ApiModel, Name, WithoutNul


class AnnouncementCreate(ApiModel):
    title: Name
    body: Annotated[str, Field(min_length=1, max_length=2000), WithoutNul]
    link_type: LinkType | None = None
    link_id: UUID | None = None


class AnnouncementResponse(ApiModel):
    recipient_count: int
