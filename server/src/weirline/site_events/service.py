from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import ApiError, ErrorType
from weirline.photos.attachments import set_event_photos
from weirline.realtime.changes import publish_change
from weirline.schemas import apply_patch
from weirline.site_events.models import SiteEvent
from weirline.site_events.queries import get_event
from weirline.site_events.schemas import EventContent, EventCreate, EventUpdate
from weirline.sites.access import get_site
from weirline.users.models import User

EVENT_ID_IN_USE = ErrorType(
    409, "event_id_in_use", en="Another event already has this ID.", zh="该编号已被其他事件使用。"
)
NOT_EVENT_AUTHOR = ErrorType(
    403, "not_event_author", en="Only its author can change an event.", zh="只有记录人可以修改或删除事件。"
)
EDIT_WINDOW_CLOSED = ErrorType(
    403,
    "edit_window_closed",
    en="An event can be changed for 24 hours only.",
    zh="事件仅可在 24 小时内修改或删除。",
)


async def create_event(
    session: AsyncSession, author: User, site_id: UUID, fields: EventCreate, now: datetime
) -> SiteEvent:
    """Create the event, or return it unchanged if `author` already sent `fields.id` for this site."""
    event = await session.get(SiteEvent, fields.id)
    # A repeat succeeds even if the site was unassigned after the first response was lost.
    if event is not None and (event.author_id, event.site_id) == (author.id, site_id):
        return event

    await get_site(session, author, site_id)
    event = await session.scalar(
        insert(SiteEvent)
        .values(
            id=fields.id,
            site_id=site_id,
            author_id=author.id,
            type=fields.type,
            note=fields.note,
            occurred_at=min(fields.occurred_at or now, now),
            created_at=now,
            updated_at=now,
        )
        .on_conflict_do_nothing()
        .returning(SiteEvent)
    )
    if event is not None:
        await set_event_photos(session, event, fields.photo_urls)
        publish_change(session, "site", [site_id])
        return event

    # The ID belongs to a concurrent repeat of this request, or to another event.
    event = await session.get(SiteEvent, fields.id)
    if event is None or (event.author_id, event.site_id) != (author.id, site_id):
        raise ApiError(EVENT_ID_IN_USE)
    return event


async def get_editable_event(session: AsyncSession, user: User, event_id: UUID, now: datetime) -> SiteEvent:
    event = await get_event(session, user, event_id, lock=True)
    if event.author_id != user.id:
        raise ApiError(NOT_EVENT_AUTHOR)
    if now > event.editable_until:
        raise ApiError(EDIT_WINDOW_CLOSED)
    return event


async def update_event(
    session: AsyncSession, user: User, event_id: UUID, patch: EventUpdate, now: datetime
) -> SiteEvent:
    event = await get_editable_event(session, user, event_id, now)
    content_fields = patch.model_dump(exclude_unset=True, exclude={"photo_urls"})
    apply_patch(event, EventUpdate.model_validate(content_fields), EventContent)
    if patch.photo_urls is not None:
        await set_event_photos(session, event, patch.photo_urls)
    event.updated_at = now
    publish_change(session, "site", [event.site_id])
    return event


async def delete_event(session: AsyncSession, user: User, event_id: UUID, now: datetime) -> None:
    """The event's photos become unattached, and the clean-up job removes them."""
    event = await get_editable_event(session, user, event_id, now)
    await session.delete(event)
    publish_change(session, "site", [event.site_id])
