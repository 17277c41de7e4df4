from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.errors import NOT_FOUND, ApiError
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.photos.attachments import list_photo_urls
from weirline.site_events.models import SiteEvent
from weirline.site_events.schemas import EventResponse
from weirline.sites.access import get_site, select_visible_site_ids
from weirline.users.models import User


def select_visible_events(user: User) -> Select[SiteEvent]:
    return select(SiteEvent).where(SiteEvent.site_id.in_(select_visible_site_ids(user)))


async def get_event(session: AsyncSession, user: User, event_id: UUID, *, lock: bool = False) -> SiteEvent:
    statement = select_visible_events(user).where(SiteEvent.id == event_id)
    event = await session.scalar(statement.with_for_update(of=SiteEvent) if lock else statement)
    if event is None:
        raise ApiError(NOT_FOUND)
    return event


async def list_events(
    session: AsyncSession, user: User, site_id: UUID, page: PageRequest
) -> Page[EventResponse]:
    site = await get_site(session, user, site_id)
    rows, next_cursor = await fetch_page(
        session,
        select(SiteEvent).filter_by(site_id=site.id),
        page,
        [SiteEvent.occurred_at, SiteEvent.id],
        descending=True,
    )
    items = await build_event_responses(session, [row.SiteEvent for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def build_event_responses(session: AsyncSession, events: Sequence[SiteEvent]) -> list[EventResponse]:
    photo_urls = await list_photo_urls(session, [event.id for event in events])
    authors = await session.scalars(select(User).where(User.id.in_({event.author_id for event in events})))
    author_names = {author.id: author.name for author in authors}
    return [
        EventResponse(
            id=event.id,
            site_id=event.site_id,
            author_id=event.author_id,
            author_name=author_names[event.author_id],
            type=event.type,
            note=event.note,
            photo_urls=photo_urls[event.id],
            occurred_at=event.occurred_at,
            created_at=event.created_at,
            updated_at=event.updated_at,
            editable_until=event.editable_until,
        )
        for event in events
    ]


async def build_event_response(session: AsyncSession, event: SiteEvent) -> EventResponse:
    [response] = await build_event_responses(session, [event])
    return response
