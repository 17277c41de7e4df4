from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from weirline.auth.dependencies import CurrentUser
from weirline.dependencies import Now, Session
from weirline.pagination import Page, PageQuery
from weirline.tracks import points, service
from weirline.tracks.schemas import (
    TrackCreate,
    TrackFinish,
    TrackPointBatch,
    TrackPointBatchResult,
    TrackPointRecord,
    TrackResponse,
)

router = APIRouter(prefix="/tracks", tags=["tracks"])


@router.post("", status_code=201)
async def create_track(session: Session, user: CurrentUser, now: Now, body: TrackCreate) -> TrackResponse:
    """Start a track. A repeated `id` returns the same track."""
    return TrackResponse.model_validate(await service.create_track(session, user, body, now))


@router.get("")
async def list_tracks(
    session: Session,
    user: CurrentUser,
    page: PageQuery,
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
) -> Page[TrackResponse]:
    """Newest first. An admin sees every user's tracks."""
    return await service.list_tracks(session, user, user_id, page)


@router.get("/{track_id}")
async def get_track(session: Session, user: CurrentUser, track_id: UUID) -> TrackResponse:
    return TrackResponse.model_validate(await service.get_track(session, user, track_id))


@router.post("/{track_id}/points")
async def add_track_points(
    session: Session, user: CurrentUser, track_id: UUID, batch: TrackPointBatch
) -> TrackPointBatchResult:
    """Add points in any order. A point with a stored `at` changes nothing."""
    track = await service.lock_own_track(session, user, track_id)
    return await points.add_points(session, track, batch.points)


@router.get("/{track_id}/points")
async def list_track_points(
    session: Session, user: CurrentUser, track_id: UUID, page: PageQuery
) -> Page[TrackPointRecord]:
    """Oldest first."""
    return await points.list_points(session, await service.get_track(session, user, track_id), page)


@router.post("/{track_id}/finish")
async def finish_track(
    session: Session, user: CurrentUser, track_id: UUID, body: TrackFinish
) -> TrackResponse:
    track = await service.lock_own_track(session, user, track_id)
    service.stop_track(track, body.end_at)
    return TrackResponse.model_validate(track)
