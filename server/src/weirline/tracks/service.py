from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.database import translate_constraint_errors
from weirline.errors import NOT_FOUND, ApiError, ErrorType
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.tracks.models import EndReason, Track
from weirline.tracks.schemas import TrackCreate, TrackResponse
from weirline.users.models import User

# A phone that starts a track offline cannot correct its clock, so the tolerance is wide.
MAX_CLOCK_OFFSET = timedelta(days=1)

NOT_TRACK_OWNER = ErrorType(
    403,
    "not_track_owner",
    en="Only the person who recorded a track can change it.",
    zh="仅记录人可修改轨迹。",
)
START_IN_FUTURE = ErrorType(
    422,
    "start_in_future",
    "startAt",
    en="This track starts in the future. Check the phone's date and time.",
    zh="轨迹的开始时间晚于当前时间，请检查手机的日期和时间。",
)
END_BEFORE_START = ErrorType(
    422,
    "end_before_start",
    "endAt",
    en="A track cannot end before it starts.",
    zh="结束时间不能早于开始时间。",
)


def select_visible_tracks(user: User) -> Select[Track]:
    return select(Track) if user.role == "admin" else select(Track).where(Track.user_id == user.id)


async def get_track(session: AsyncSession, user: User, track_id: UUID, *, lock: bool = False) -> Track:
    statement = select_visible_tracks(user).where(Track.id == track_id)
    track = await session.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if track is None:
        raise ApiError(NOT_FOUND)
    return track


async def lock_own_track(session: AsyncSession, user: User, track_id: UUID) -> Track:
    track = await get_track(session, user, track_id, lock=True)
    if track.user_id != user.id:
        raise ApiError(NOT_TRACK_OWNER)
    return track


async def lock_recording_track(session: AsyncSession, user_id: UUID) -> Track | None:
    statement = select(Track).where(Track.user_id == user_id, Track.status == "recording")
    return await session.scalar(statement.with_for_update(key_share=True))


async def list_tracks(
    session: AsyncSession, user: User, user_id: UUID | None, page: PageRequest
) -> Page[TrackResponse]:
    statement = select_visible_tracks(user)
    if user_id is not None:
        statement = statement.where(Track.user_id == user_id)
    rows, next_cursor = await fetch_page(
        session, statement, page, [Track.start_at, Track.id], descending=True
    )
    return Page(items=[TrackResponse.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


def end_track(track: Track, end_at: datetime, reason: EndReason) -> None:
    """Finish `track` at `end_at`, limited to the 12 hours from its start."""
    track.status = "finished"
    track.end_at = max(track.start_at, min(end_at, track.latest_end_at))
    track.end_reason = "time_limit" if track.end_at == track.latest_end_at else reason


async def create_track(session: AsyncSession, user: User, fields: TrackCreate, now: datetime) -> Track:
    """Return the track with `fields.id`, creating it if needed. Of two recording tracks the earlier ends."""
    # The lock serializes one user's requests even when there is no track row to lock yet.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"create_track {user.id}"))))
    existing_track = await session.get(Track, fields.id)
    if existing_track is not None:
        if existing_track.user_id != user.id:
            raise ApiError(NOT_FOUND)
        return existing_track
    if fields.start_at > now + MAX_CLOCK_OFFSET:
        raise ApiError(START_IN_FUTURE)

    track = Track(id=fields.id, user_id=user.id, start_at=fields.start_at, end_at=None, end_reason=None)
    recording_track = await lock_recording_track(session, user.id)
    if recording_track is not None:
        earlier_track, later_track = sorted([recording_track, track], key=lambda item: item.start_at)
        end_track(earlier_track, later_track.start_at, "superseded")
        await session.flush()
    if track.end_at is None and track.latest_end_at < now:
        end_track(track, now, "time_limit")
    session.add(track)
    with translate_constraint_errors({"pk_tracks": NOT_FOUND}):
        await session.flush()
    return track


def stop_track(track: Track, end_at: datetime) -> None:
    """Apply the phone's stop. It replaces an end that the server set; of two stops the earlier holds."""
    if end_at < track.start_at:
        raise ApiError(END_BEFORE_START)
    if track.end_at is None or track.end_reason != "stopped" or end_at < track.end_at:
        end_track(track, end_at, "stopped")


async def finish_recording_track(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Finish the track that the user is recording, if there is one."""
    track = await lock_recording_track(session, user_id)
    if track is not None:
        end_track(track, now, "deactivated")
