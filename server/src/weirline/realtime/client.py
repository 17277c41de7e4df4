import asyncio
from dataclasses import dataclass
from uuid import UUID

from weirline.realtime.schemas import HeartbeatEvent, ResyncEvent, SubscriptionFrame
from weirline.users.models import Role

HEARTBEAT_INTERVAL_S = 25
MAX_QUEUED_CHARACTER_COUNT = 1_000_000

CLOSE_INVALID_FRAME = 1008
CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_UNAUTHENTICATED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408

HEARTBEAT_FRAME = HeartbeatEvent(type="heartbeat").model_dump_json()
RESYNC_FRAME = ResyncEvent(type="resync").model_dump_json()


@dataclass(frozen=True)
class Access:
    role: Role
    assigned_site_ids: frozenset[UUID]
    # Name, e-mail and phone, so that an edit of the profile also causes a resync.
    profile: tuple[str, str | None, str | None]


class RealtimeClient:
    """The hub's side of one WebSocket. Only `wait_for_frame` and `wait_for_close` can block."""

    def __init__(self, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.subscription = SubscriptionFrame()
        # None until the hub has loaded it, and after `close`.
        self.access: Access | None = None
        self.sent_message_ids: set[UUID] = set()
        self._frames: asyncio.Queue[str] = asyncio.Queue()
        self._queued_character_count = 0
        self._close_code: asyncio.Future[int] = asyncio.get_running_loop().create_future()

    @property
    def is_closed(self) -> bool:
        return self._close_code.done()

    def filter_visible_sites(self, site_ids: set[UUID]) -> set[UUID]:
        """The in-memory equivalent of `select_visible_sites` with `include_archived`."""
        if self.access is None:
            return set()
        return site_ids if self.access.role == "admin" else site_ids & self.access.assigned_site_ids

    def can_see_site(self, site_id: UUID) -> bool:
        return bool(self.filter_visible_sites({site_id}))

    def is_watching_site(self, site_id: UUID) -> bool:
        return site_id in self.subscription.watched_site_ids and self.can_see_site(site_id)

    def enqueue_frame(self, frame: str) -> None:
        """Queue `frame`, or close a client that has fallen behind; it refetches when it reconnects."""
        if self._queued_character_count > MAX_QUEUED_CHARACTER_COUNT:
            self.close(CLOSE_TRY_AGAIN_LATER)
        elif not self.is_closed:
            self._queued_character_count += len(frame)
            self._frames.put_nowait(frame)

    def close(self, code: int) -> None:
        self.access = None
        if not self.is_closed:
            self._close_code.set_result(code)

    async def wait_for_frame(self) -> str:
        try:
            async with asyncio.timeout(HEARTBEAT_INTERVAL_S):
                frame = await self._frames.get()
        except TimeoutError:
            return HEARTBEAT_FRAME
        self._queued_character_count -= len(frame)
        return frame

    async def wait_for_close(self) -> int:
        """Return the WebSocket close code."""
        return await self._close_code
