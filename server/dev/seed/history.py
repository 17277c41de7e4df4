"""Replays the signal model and the incidents through ingestion, the offline job and the alarm service."""

from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.county.definitions import Condition
from dev.fakes import AdjustableClock
from dev.seed.incidents import ACKNOWLEDGMENT_DELAY, Incident, create_incidents
from dev.seed.sites import SeededSite
from weirline.alarms.jobs import update_offline_alarms
from weirline.alarms.models import Alarm, AlarmStatus
from weirline.alarms.service import acknowledge_alarm, close_alarm
from weirline.context import AppContext
from weirline.ingestion.reports import Submission
from weirline.ingestion.service import ingest_submissions
from weirline.settings.service import get_settings

# At most the default offlineAfterMin, or every report would end an outage.
COARSE_INTERVAL = timedelta(minutes=15)
FINE_INTERVAL = timedelta(minutes=3)
FINE_DURATION = timedelta(days=1)
# The default offlineAfterMin plus one report interval.
MAX_OUTAGE_DETECTION_DELAY = timedelta(minutes=15) + COARSE_INTERVAL
NORMAL_CONDITION = Condition("normal")


async def seed_history(
    context: AppContext,
    clock: AdjustableClock,
    session: AsyncSession,
    sites: dict[str, SeededSite],
    start_at: datetime,
    now: datetime,
) -> None:
    """`clock` is the clock of `context`, and is set to each replayed time."""
    incidents = create_incidents(now, (await get_settings(session)).zone_info)
    pending: dict[str, list[Submission]] = {key: [] for key in sites}
    for at, next_at in pairwise(generate_report_times(start_at, now)):
        active_incidents = [incident for incident in incidents if incident.is_active(at)]
        # A site's later incident overrides its earlier one.
        conditions = {incident.site_key: incident.compute_condition(at) for incident in active_incidents}
        for key, site in sites.items():
            if report := site.definition.compute_report(at, conditions.get(key, NORMAL_CONDITION)):
                pending[key].append(
                    Submission(site.id, gateway_key_hash=None, reports=[report], received_at=at)
                )

        # Messages take the time of the ingestion call, so a site with an incident is ingested at every
        # report. The others are batched: each update of a row slows the next one in the same transaction.
        await ingest_pending(session, pending, conditions.keys(), at)
        if at == now or any(is_outage_starting(incident, at) for incident in active_incidents):
            await ingest_pending(session, pending, sites.keys(), at)
            clock.set_time(at)
            await update_offline_alarms(context, session)
            await session.flush()
        for incident in active_incidents:
            await apply_operator_actions(session, sites[incident.site_key], incident, at, next_at)


def generate_report_times(start_at: datetime, now: datetime) -> Iterator[datetime]:
    """Yield the report times up to `now`, and one more that ends the last interval."""
    at = start_at
    while at <= now + FINE_INTERVAL:
        yield at
        at += FINE_INTERVAL if at >= now - FINE_DURATION else COARSE_INTERVAL


def is_outage_starting(incident: Incident, at: datetime) -> bool:
    return incident.scenario == "silent" and at - incident.start_at < MAX_OUTAGE_DETECTION_DELAY


async def ingest_pending(
    session: AsyncSession, pending: dict[str, list[Submission]], site_keys: Iterable[str], now: datetime
) -> None:
    """Ingest the submissions of `site_keys`, and remove them from `pending`."""
    submissions = []
    for key in site_keys:
        submissions += pending[key]
        pending[key] = []
    if submissions:
        await ingest_submissions(session, submissions, now)


async def apply_operator_actions(
    session: AsyncSession, site: SeededSite, incident: Incident, after: datetime, until: datetime
) -> None:
    """Apply the acknowledgment and the manual close of `incident` that fall in (`after`, `until`]."""
    acknowledged_at = incident.start_at + ACKNOWLEDGMENT_DELAY
    if incident.is_acknowledged and after < acknowledged_at <= until:
        for alarm_id in await list_alarm_ids(session, site.id, "active"):
            await acknowledge_alarm(session, site.operator, alarm_id, acknowledged_at)
    if incident.close_note and incident.end_at and after < incident.end_at <= until:
        for alarm_id in await list_alarm_ids(session, site.id, "acknowledged"):
            await close_alarm(session, site.operator, alarm_id, incident.close_note, incident.end_at)


async def list_alarm_ids(session: AsyncSession, site_id: UUID, status: AlarmStatus) -> list[UUID]:
    return list(await session.scalars(select(Alarm.id).filter_by(site_id=site_id, status=status)))
