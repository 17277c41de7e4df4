from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.scheduler import Job
from weirline.tracks.models import MAX_TRACK_DURATION, Track
from weirline.tracks.service import end_track


async def finish_overdue_tracks(context: AppContext, session: AsyncSession) -> None:
    now = context.clock.get_time()
    overdue_tracks = await session.scalars(
        select(Track)
        .where(Track.status == "recording", Track.start_at < now - MAX_TRACK_DURATION)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for track in overdue_tracks:
        end_track(track, now, "time_limit")


TRACK_AUTO_STOP_JOB = Job(finish_overdue_tracks, interval_s=10)

JOBS = [TRACK_AUTO_STOP_JOB]
