from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession


async def finish_recording_track(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Finish the track that the user is recording, if there is one."""
