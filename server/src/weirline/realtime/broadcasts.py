"""Loads changed records once, serializes each once, and queues them for the clients that may see them."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from weirline.alarms.models import Alarm
from weirline.alarms.queries import IS_OPEN, SELECT_ALARM_RESPONSES
from weirline.alarms.schemas import AlarmResponse
from weirline.messages.models import Message
from weirline.messages.rendering import render_message
from weirline.realtime.client import RealtimeClient
from weirline.realtime.schemas import MessagesEvent, SiteActivity, SiteDetailsEvent, SiteRemoval
from weirline.schemas import ApiModel
from weirline.settings.service import get_settings
from weirline.sites.models import Site
from weirline.sites.queries import build_site_detail, build_site_responses
from weirline.sites.status import get_site_status
from weirline.users.models import User

MAX_NEW_MESSAGE_COUNT = 20
# created_at does not follow commit order, so new messages are found by age and by the IDs already sent.
MAX_NEW_MESSAGE_AGE = timedelta(minutes=1)


def filter_visible_sites(clients: Iterable[RealtimeClient], site_ids: set[UUID]) -> set[UUID]:
    """Return those of `site_ids` that at least one of `clients` may see."""
    return set().union(*(client.filter_visible_sites(site_ids) for client in clients))


@dataclass(frozen=True)
class Broadcaster:
    session: AsyncSession
    clients: Collection[RealtimeClient]
    now: datetime

    async def send_alarms(self, alarm_ids: Collection[UUID]) -> None:
        if not alarm_ids:
            return
        rows = (await self.session.execute(SELECT_ALARM_RESPONSES.where(Alarm.id.in_(alarm_ids)))).all()
        site_ids = filter_visible_sites(self.clients, {row.site_id for row in rows})
        self._send_items(
            "alarms",
            ((row.site_id, AlarmResponse.model_validate(row)) for row in rows if row.site_id in site_ids),
        )

    async def send_sites(self, site_ids: Collection[UUID]) -> None:
        if not site_ids:
            return
        sites = list(await self.session.scalars(select(Site).where(Site.id.in_(site_ids))))
        current_sites = [site for site in sites if site.archived_at is None]
        responses = await build_site_responses(self.session, current_sites, self.now)
        self._send_items("sites", ((response.id, response) for response in responses))
        self._send_items(
            "siteRemovals", ((site.id, SiteRemoval(id=site.id)) for site in sites if site.archived_at)
        )

    async def send_site_activities(self, site_ids: Collection[UUID]) -> None:
        if not site_ids:
            return
        offline_after = (await get_settings(self.session)).offline_after
        rows = await self.session.execute(
            select(Site.id, Site.last_report_at, exists().where(Alarm.site_id == Site.id, IS_OPEN)).where(
                Site.id.in_(site_ids)
            )
        )
        activities = [
            SiteActivity(
                id=site_id,
                status=get_site_status(last_report_at, has_open_alarm, offline_after, self.now),
                last_report_at=last_report_at,
            )
            for site_id, last_report_at, has_open_alarm in rows
        ]
        self._send_items("siteActivities", ((activity.id, activity) for activity in activities))

    async def send_site_details(self, site_ids: Collection[UUID]) -> None:
        if not site_ids:
            return
        statement = select(Site).where(Site.id.in_(site_ids), Site.archived_at.is_(None))
        for site in await self.session.scalars(statement):
            detail = await build_site_detail(self.session, site, self.now)
            frame = SiteDetailsEvent(type="siteDetails", items=[detail]).model_dump_json()
            for client in self.clients:
                if client.is_watching_site(site.id):
                    client.enqueue_frame(frame)

    async def send_messages(self, user_ids: Collection[UUID]) -> None:
        recipients = [client for client in self.clients if client.user_id in user_ids and client.access]
        if not recipients:
            return
        messages_by_user_id = await self._load_new_messages({client.user_id for client in recipients})
        for client in recipients:
            messages = messages_by_user_id[client.user_id]
            items = [
                render_message(message, client.subscription.language)
                for message in messages
                if message.id not in client.sent_message_ids
                and (message.site_id is None or client.can_see_site(message.site_id))
            ]
            client.sent_message_ids = {message.id for message in messages}
            client.enqueue_frame(MessagesEvent(type="messages", items=items).model_dump_json())

    async def _load_new_messages(self, user_ids: Collection[UUID]) -> defaultdict[UUID, list[Message]]:
        newest_rows = (
            select(Message)
            .where(Message.user_id == User.id, Message.created_at > self.now - MAX_NEW_MESSAGE_AGE)
            .order_by(Message.created_at.desc())
            .limit(MAX_NEW_MESSAGE_COUNT)
            .lateral()
        )
        newest = aliased(Message, newest_rows)
        messages_by_user_id: defaultdict[UUID, list[Message]] = defaultdict(list)
        for message in await self.session.scalars(
            select(newest)
            .join_from(User, newest, true())
            .where(User.id.in_(user_ids), ~newest.read)
            .order_by(newest.created_at.desc())
        ):
            messages_by_user_id[message.user_id].append(message)
        return messages_by_user_id

    def _send_items(self, event_type: str, items: Iterable[tuple[UUID, ApiModel]]) -> None:
        """Queue one event per client, with those of the (site ID, item) pairs that it may see."""
        json_by_site_id: defaultdict[UUID, list[str]] = defaultdict(list)
        for site_id, item in items:
            json_by_site_id[site_id].append(item.model_dump_json())
        site_ids = set(json_by_site_id)
        for client in self.clients:
            if visible_ids := client.filter_visible_sites(site_ids):
                items_json = ",".join(text for site_id in visible_ids for text in json_by_site_id[site_id])
                client.enqueue_frame(f'{{"type":"{event_type}","items":[{items_json}]}}')
