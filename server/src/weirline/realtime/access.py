from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.auth.models import AuthSession
from weirline.auth.sessions import is_session_valid
from weirline.realtime.client import CLOSE_UNAUTHENTICATED, RESYNC_FRAME, Access, RealtimeClient
from weirline.sites.models import Assignment
from weirline.users.models import User


async def refresh_access(session: AsyncSession, clients: Collection[RealtimeClient], now: datetime) -> None:
    """Close the clients whose session has ended, and resync those whose access changed."""
    if not clients:
        return
    user_rows = await session.execute(
        select(AuthSession.id, User)
        .join(User)
        .where(
            AuthSession.id.in_({client.auth_session_id for client in clients}),
            is_session_valid(now),
        )
    )
    users_by_session_id = {row.id: row.User for row in user_rows}
    site_ids_by_user_id: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for user_id, site_id in await session.execute(
        select(Assignment.user_id, Assignment.site_id).where(
            Assignment.user_id.in_({client.user_id for client in clients})
        )
    ):
        site_ids_by_user_id[user_id].add(site_id)

    for client in clients:
        user = users_by_session_id.get(client.auth_session_id)
        if user is None:
            client.close(CLOSE_UNAUTHENTICATED)
            continue
        access = Access(
            user.role, frozenset(site_ids_by_user_id[user.id]), (user.name, user.email, user.phone)
        )
        if access != client.access:
            client.access = access
            client.enqueue_frame(RESYNC_FRAME)
