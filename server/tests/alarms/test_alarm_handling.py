from datetime import timedelta

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import hold_site_lock, start_blocked_task
from tests.support.times import build_level_report

CLOSE_BODY = {"note": "Cleared the inlet"}


@pytest.fixture
async def alarm_url(station, operator):
    await station.send_levels(6)
    [alarm] = await operator.list_items("/alarms")
    return f"/alarms/{alarm['id']}"


@pytest.fixture
async def acknowledged_url(operator, alarm_url):
    await operator.fetch_json("POST", f"{alarm_url}/acknowledge")
    return alarm_url


async def test_acknowledged_alarm_stays_in_active_view(operator, acknowledged_url):
    [alarm] = await operator.list_items("/alarms")

    assert (alarm["status"], alarm["ackBy"], alarm["ackByName"]) == ("acknowledged", operator.id, "Operator")


async def test_second_concurrent_acknowledgment_names_first(context, admin, operator, station, alarm_url):
    async with hold_site_lock(context, station.id):
        first = await start_blocked_task(context, operator.post(f"{alarm_url}/acknowledge"))
        second = await start_blocked_task(context, admin.post(f"{alarm_url}/acknowledge"))

    assert (await first).status_code == 200
    assert_error(await second, 409, "already_acknowledged")
    assert "Operator" in (await second).json()["message"]


async def test_close_requires_acknowledgment(operator, alarm_url):
    assert_error(await operator.post(f"{alarm_url}/close", json=CLOSE_BODY), 409, "not_acknowledged")


@pytest.mark.parametrize(
    "note", ["ok", "  done \u3000", "👍👍👍👍", "x" * 2001], ids=["short", "padded", "emoji", "long"]
)
async def test_note_length_is_counted_in_code_points_after_trimming(operator, acknowledged_url, note):
    assert_invalid_field(await operator.post(f"{acknowledged_url}/close", json={"note": note}), "note")


async def test_closed_alarm_moves_to_history(operator, acknowledged_url):
    await operator.fetch_json("POST", f"{acknowledged_url}/close", {"note": " 已清理格栅 "})

    [alarm] = await operator.list_items("/alarms", view="history")
    assert (alarm["status"], alarm["closeNote"], alarm["closedBy"]) == ("closed", "已清理格栅", operator.id)


async def test_auto_close_wins_over_later_manual_close(context, station, operator, acknowledged_url):
    await station.send_levels(3, 3)

    async with hold_site_lock(context, station.id):
        report = await start_blocked_task(context, station.send_levels(3))
        close = await start_blocked_task(context, operator.post(f"{acknowledged_url}/close", json=CLOSE_BODY))
    await report

    assert_error(await close, 409, "already_closed")
    assert (await operator.get_json(acknowledged_url))["closeNote"] == "auto"


async def test_upgrade_keeps_acknowledgment(station, operator, acknowledged_url):
    await station.send_levels(9)

    alarm = await operator.get_json(acknowledged_url)
    assert (alarm["level"], alarm["status"]) == ("critical", "acknowledged")


async def test_next_breach_after_manual_close_opens_new_alarm(station, operator, acknowledged_url):
    closed_alarm = await operator.fetch_json("POST", f"{acknowledged_url}/close", CLOSE_BODY)

    await station.send_levels(6)

    [alarm] = await operator.list_items("/alarms")
    assert alarm["id"] != closed_alarm["id"]


@pytest.mark.parametrize(("value", "is_persisting"), [(5.5, True), (3, False)])
async def test_alarm_states_whether_condition_persists(station, operator, alarm_url, value, is_persisting):
    await station.send_levels(value)

    assert (await operator.get_json(alarm_url))["conditionPersists"] is is_persisting


async def test_history_keeps_name_of_deactivated_user(admin, operator, acknowledged_url):
    await admin.fetch_json("DELETE", f"/users/{operator.id}")

    assert (await admin.get_json(acknowledged_url))["ackByName"] == "Operator"


async def test_timeline_is_ordered_when_gateway_clock_is_ahead(clock, station, operator):
    await station.send_reports(build_level_report(clock.get_time() + timedelta(minutes=4), 6))
    [alarm] = await operator.list_items("/alarms")
    await operator.fetch_json("POST", f"/alarms/{alarm['id']}/acknowledge")

    alarm = await operator.fetch_json("POST", f"/alarms/{alarm['id']}/close", CLOSE_BODY)

    assert alarm["startAt"] <= alarm["ackAt"] <= alarm["closedAt"]


async def test_active_view_lists_critical_first(station, operator):
    await station.send_reports({"deviceStates": {"pump1": "fault"}})
    await station.send_levels(6)

    assert [alarm["level"] for alarm in await operator.list_items("/alarms")] == ["critical", "warning"]


async def test_site_filter_excludes_other_sites(factory, admin, station, alarm_url):
    await (await factory.create_station(admin)).send_levels(6)

    assert [alarm["siteId"] for alarm in await admin.list_items("/alarms", siteId=station.id)] == [station.id]
