from uuid import UUID

from fastapi import APIRouter

from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Now, Session
from weirline.pagination import Page, PageQuery
from weirline.site_events import queries, service
from weirline.site_events.schemas import EventCreate, EventResponse, EventUpdate

router = APIRouter(tags=["site_events"])


@router.get("/sites/{site_id}/events")
async def list_events(
    session: Session, user: CurrentUser, site_id: UUID, page: PageQuery
) -> Page[EventResponse]:
    """Newest first, by occurredAt."""
    return await queries.list_events(session, user, site_id, page)


@router.post("/sites/{site_id}/events", status_code=201)
async def create_event(
    session: Session, user: CurrentUser, now: Now, site_id: UUID, body: EventCreate
) -> EventResponse:
    event = await service.create_event(session, user, site_id, body, now)
    return await queries.build_event_response(session, event)


@router.get("/events/{event_id}")
async def get_event(session: Session, user: CurrentUser, event_id: UUID) -> EventResponse:
    event = await queries.get_event(session, user, event_id)
    return await queries.build_event_response(session, event)


@router.patch("/events/{event_id}")
async def update_event(
    session: Session, user: CurrentUser, now: Now, event_id: UUID, body: EventUpdate
) -> EventResponse:
    """For the author only, within 24 hours of createdAt."""
    event = await service.update_event(session, user, event_id, body, now)
    return await queries.build_event_response(session, event)


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(session: Session, user: CurrentUser, now: Now, event_id: UUID) -> None:
    """For the author only, within 24 hours of createdAt."""
    await service.delete_event(session, user, event_id, now)
