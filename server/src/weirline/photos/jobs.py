from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.context import AppContext
from weirline.file_storage import delete_file_after_commit
from weirline.photos.models import Photo
from weirline.scheduler import Job

UNATTACHED_RETENTION = timedelta(days=7)
MAX_BATCH_SIZE = 200


async def remove_unattached_photos(context: AppContext, session: AsyncSession) -> None:
    """A phone that returns after UNATTACHED_RETENTION gets "photo_not_found" and uploads its copy again."""
    expired_ids = (
        select(Photo.id)
        .where(Photo.event_id.is_(None), Photo.uploaded_at < context.clock.get_time() - UNATTACHED_RETENTION)
        .limit(MAX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for photo in await session.scalars(delete(Photo).where(Photo.id.in_(expired_ids)).returning(Photo)):
        delete_file_after_commit(session, context.config.upload_directory, photo.file_path)
        delete_file_after_commit(session, context.config.upload_directory, photo.thumbnail_path)


PHOTO_CLEANUP_JOB = Job(remove_unattached_photos, interval_s=600)

JOBS = [PHOTO_CLEANUP_JOB]
