from datetime import datetime
from uuid import UUID

from weirline.alarms.models import AlarmLevel
from weirline.messages.models import LinkType, MessageKind
from weirline.pagination import Page
from weirline.schemas import ApiModel


class MessageResponse(ApiModel):
    id: UUID
    user_id: UUID
    kind: MessageKind
    level: AlarmLevel | None
    title: str
    body: str
    link_type: LinkType | None
    link_id: UUID | None
    read: bool
    created_at: datetime


class MessagePage(Page[MessageResponse]):
    unread_count: int
