from uuid import UUID

from weirline.messages.models import LinkType
from weirline.schemas import ApiModel, Name, RequiredNote


class AnnouncementCreate(ApiModel):
    title: Name
    body: RequiredNote
    link_type: LinkType | None = None
    link_id: UUID | None = None


class AnnouncementResponse(ApiModel):
    recipient_count: int
