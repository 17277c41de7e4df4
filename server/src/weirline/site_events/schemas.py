from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from weirline.photos.schemas import PhotoUrl
from weirline.schemas import ApiModel, RequiredNote, Timestamp
from weirline.site_events.models import EventType

MAX_PHOTO_COUNT = 3

PhotoUrls = Annotated[list[PhotoUrl], Field(max_length=MAX_PHOTO_COUNT)]


class EventContent(ApiModel):
    type: EventType
    note: RequiredNote


class EventCreate(EventContent):
    id: UUID = Field(default_factory=uuid4, description="A repeated ID returns the existing event.")
    photo_urls: PhotoUrls = Field(default_factory=list)
    occurred_at: Timestamp | None = Field(
        default=None, description="When the event was written. Defaults to, and is capped at, receipt time."
    )


class EventUpdate(ApiModel):
    type: EventType | None = None
    note: RequiredNote | None = None
    photo_urls: PhotoUrls | None = None


class EventResponse(ApiModel):
    id: UUID
    site_id: UUID
    author_id: UUID
    author_name: str
    type: EventType
    note: str
    photo_urls: list[str]
    occurred_at: datetime
    created_at: datetime
    updated_at: datetime
    editable_until: datetime = Field(description="Until this time the author may edit or delete the event.")
