"""The JSON frames of the /realtime WebSocket."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from weirline.alarms.schemas import AlarmResponse
from weirline.localization import Language
from weirline.messages.schemas import MessageResponse
from weirline.schemas import ApiModel
from weirline.sites.models import SiteStatus
from weirline.sites.schemas import SiteDetailResponse, SiteResponse


class SubscriptionFrame(ApiModel):
    """Replaces the client's subscription."""

    language: Language = "en"
    watched_site_ids: list[UUID] = Field(
        default=[], max_length=20, description="The sites for which the client receives siteDetails events."
    )


class AuthenticationFrame(SubscriptionFrame):
    """The client's first frame."""

    token: str = Field(max_length=1000)


class ResyncEvent(ApiModel):
    """The first event. Repeated when events were lost or the user's access changed: the client refetches."""

    type: Literal["resync"]


class HeartbeatEvent(ApiModel):
    """Sent after 25 s without another event."""

    type: Literal["heartbeat"]


class AlarmsEvent(ApiModel):
    type: Literal["alarms"]
    items: list[AlarmResponse]


class SitesEvent(ApiModel):
    """Sites that were created, or whose record, devices, points or alarms changed."""

    type: Literal["sites"]
    items: list[SiteResponse]


class SiteRemoval(ApiModel):
    id: UUID


class SiteRemovalsEvent(ApiModel):
    type: Literal["siteRemovals"]
    items: list[SiteRemoval]


class SiteActivity(ApiModel):
    id: UUID
    status: SiteStatus
    last_report_at: datetime | None


class SiteActivitiesEvent(ApiModel):
    """The sites that reported, at most once in 2 s."""

    type: Literal["siteActivities"]
    items: list[SiteActivity]


class SiteDetailsEvent(ApiModel):
    """The readings and device states of watched sites."""

    type: Literal["siteDetails"]
    items: list[SiteDetailResponse]


class MessagesEvent(ApiModel):
    """The user's messages changed. `items` has up to 20 new ones, and is empty after a mark-read."""

    type: Literal["messages"]
    items: list[MessageResponse]


class RealtimeProtocol(ApiModel):
    """Lists the frames of both directions for the OpenAPI document."""

    client_frame: AuthenticationFrame | SubscriptionFrame
    server_event: (
        ResyncEvent
        | HeartbeatEvent
        | AlarmsEvent
        | SitesEvent
        | SiteRemovalsEvent
        | SiteActivitiesEvent
        | SiteDetailsEvent
        | MessagesEvent
    )
