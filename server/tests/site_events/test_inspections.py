from datetime import timedelta

import pytest

from tests.support.events import create_event, unassign_operators
from tests.support.times import parse_time
from weirline.scheduler import run_job
from weirline.site_events.jobs import JOBS


@pytest.fixture
async def weekly_station(admin, station):
    await admin.fetch_json("PATCH", f"/sites/{station.id}", {"inspectionIntervalDays": 7})
    return station


async def advance_days(context, day_count):
    context.clock.advance_time(timedelta(days=day_count))
    for job in JOBS:
        await run_job(context, job)


async def count_due_messages(client):
    return sum(message["title"] == "Inspection due" for message in await client.list_items("/messages"))


async def test_the_due_day_follows_the_local_date_of_the_latest_inspection(operator, weekly_station):
    await create_event(operator, weekly_station, occurredAt="2025-03-01T23:30:00Z")
    await create_event(operator, weekly_station, occurredAt="2025-02-20T02:00:00Z")
    await create_event(operator, weekly_station, type="repair")

    [site] = await operator.list_items("/sites")

    assert parse_time(site["lastInspectionAt"]) == parse_time("2025-03-02T07:30:00+08:00")
    assert parse_time(site["inspectionDueAt"]) == parse_time("2025-03-09T00:00:00+08:00")


async def test_a_site_without_an_interval_is_never_due(operator, station):
    await create_event(operator, station)

    assert (await operator.get_json(f"/sites/{station.id}"))["inspectionDueAt"] is None


async def test_the_first_inspection_is_due_one_interval_after_it_was_set(context, operator, weekly_station):
    await advance_days(context, 0)
    await advance_days(context, 5)
    assert await count_due_messages(operator) == 0

    await advance_days(context, 2)

    assert await count_due_messages(operator) == 1


async def test_an_overdue_site_sends_one_message(context, admin, operator, weekly_station):
    await create_event(operator, weekly_station)

    await advance_days(context, 7)
    await advance_days(context, 10)

    assert (await count_due_messages(operator), await count_due_messages(admin)) == (1, 0)


async def test_the_next_due_day_sends_another_message(context, operator, weekly_station):
    await create_event(operator, weekly_station)
    await advance_days(context, 8)
    await create_event(operator, weekly_station)

    await advance_days(context, 7)

    assert await count_due_messages(operator) == 2


async def test_admins_are_told_about_a_site_without_operators(context, admin, weekly_station):
    await create_event(admin, weekly_station)
    await unassign_operators(admin, weekly_station)

    await advance_days(context, 7)

    assert await count_due_messages(admin) == 1
