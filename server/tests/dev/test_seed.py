from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.county.sites import SITES
from dev.seed import seed_database
from dev.seed.incidents import create_incidents
from weirline.alarms.models import Alarm
from weirline.sites.models import Site


async def test_seed_ends_with_four_open_alarms(context):
    await seed_database(context.config, history_day_count=1)

    async with context.session_factory() as session:
        open_alarms = await session.execute(
            select(Site.name, Alarm.kind, Alarm.level, Alarm.status)
            .join(Site)
            .where(Alarm.closed_at.is_(None))
            .order_by(Alarm.kind)
        )
    assert open_alarms.all() == [
        ("河东泵房", "device_fault", "critical", "acknowledged"),
        ("河东泵房", "high", "critical", "active"),
        ("荷花村污水站", "low", "warning", "active"),
        ("竹岭污水站", "offline", "warning", "active"),
    ]


async def test_database_with_a_user_is_not_seeded(context, admin):
    await seed_database(context.config)

    async with context.session_factory() as session:
        assert await session.scalar(select(Site.id)) is None


def test_history_ends_in_the_initial_scenarios_of_the_simulator():
    now = datetime(2027, 1, 10, tzinfo=UTC)
    incidents = create_incidents(now, ZoneInfo("Asia/Shanghai"))

    final_scenarios = {
        incident.site_key: incident.scenario for incident in incidents if incident.is_active(now)
    }

    assert final_scenarios == {
        site.key: site.initial_scenario for site in SITES if site.initial_scenario != "normal"
    }
