from uuid import uuid4

import pytest

from tests.support.assertions import assert_invalid_field
from tests.support.database import hold_locks, hold_site_lock, start_blocked_task


@pytest.fixture
async def alarm_ids(factory, admin, operator, station):
    """One active alarm at each of two sites of `operator`, the one at `station` first."""
    await station.send_levels(6)
    await (await factory.create_station(admin, "Lotus", [operator])).send_levels(6)
    return [alarm["id"] for alarm in reversed(await operator.list_items("/alarms"))]


def acknowledge_alarms(user, alarm_ids):
    return user.fetch_json("POST", "/alarms/acknowledge", {"alarmIds": alarm_ids})


async def test_one_request_acknowledges_alarms_at_several_sites(operator, alarm_ids):
    result = await acknowledge_alarms(operator, alarm_ids + alarm_ids)

    assert result == {"acknowledgedCount": 2, "alreadyHandled": [], "unavailableCount": 0}
    assert [alarm["ackBy"] for alarm in await operator.list_items("/alarms")] == [operator.id] * 2


async def test_concurrent_acknowledgment_wins_and_is_named(context, admin, operator, station, alarm_ids):
    async with hold_site_lock(context, station.id):
        single = await start_blocked_task(context, admin.post(f"/alarms/{alarm_ids[0]}/acknowledge"))
        bulk = await start_blocked_task(context, acknowledge_alarms(operator, alarm_ids))
    await single

    result = await bulk
    assert result["acknowledgedCount"] == 1
    assert [alarm["ackByName"] for alarm in result["alreadyHandled"]] == ["Admin"]


async def test_closed_alarm_is_reported_and_stays_closed(operator, station, alarm_ids):
    await station.send_levels(3, 3, 3)

    result = await acknowledge_alarms(operator, alarm_ids)

    assert [alarm["id"] for alarm in result["alreadyHandled"]] == [alarm_ids[0]]
    assert (await operator.get_json(f"/alarms/{alarm_ids[0]}"))["status"] == "closed"


async def test_alarms_of_unassigned_sites_are_unavailable(factory, alarm_ids):
    result = await acknowledge_alarms(await factory.create_user(), alarm_ids)

    assert result == {"acknowledgedCount": 0, "alreadyHandled": [], "unavailableCount": 2}


async def test_sites_are_locked_in_id_order(context, operator, alarm_ids):
    first_id, second_id = sorted(site["id"] for site in await operator.list_items("/sites"))

    async with hold_site_lock(context, first_id):
        bulk = await start_blocked_task(context, acknowledge_alarms(operator, alarm_ids))
        # NOWAIT fails if the request took the second lock while it waits for the first.
        async with hold_locks(context, "SELECT FROM sites WHERE id = :id FOR UPDATE NOWAIT", id=second_id):
            assert not bulk.done()

    assert (await bulk)["acknowledgedCount"] == 2


async def test_more_than_500_alarms_are_refused(operator):
    body = {"alarmIds": [str(uuid4()) for _ in range(501)]}

    assert_invalid_field(await operator.post("/alarms/acknowledge", json=body), "alarmIds")
