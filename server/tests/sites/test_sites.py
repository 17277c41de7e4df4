from uuid import uuid4

import pytest

from tests.support.assertions import assert_error, assert_invalid_field

NEW_SITE = {"name": "Riverside", "type": "pump_room", "lat": 30.6, "lng": 119.7}


async def test_new_site_is_offline_without_alarm(admin):
    await admin.fetch_json("POST", "/sites", NEW_SITE)

    [site] = await admin.list_items("/sites")
    assert (site["status"], site["lastReportAt"], site["openAlarmCount"]) == ("offline", None, 0)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", " "), ("name", "站" * 101), ("type", "lake"), ("lat", 90.1), ("lng", -181), ("lat", True)],
)
async def test_invalid_field_is_refused(admin, field_name, value):
    assert_invalid_field(await admin.post("/sites", json=NEW_SITE | {field_name: value}), field_name)


async def test_update_keeps_omitted_fields(admin, station):
    original = await admin.get_json(f"/sites/{station.id}")

    await admin.fetch_json("PATCH", f"/sites/{station.id}", {"name": "东街泵房"})

    assert await admin.get_json(f"/sites/{station.id}") == original | {"name": "东街泵房"}


async def test_required_field_cannot_be_set_to_null(admin, station):
    assert_invalid_field(await admin.patch(f"/sites/{station.id}", json={"name": None}), "name")


async def test_site_summarizes_open_alarms(operator, station):
    await station.send_reports({"deviceStates": {"pump1": "fault"}})
    await station.send_levels(6)

    [site] = await operator.list_items("/sites")
    assert (site["openAlarmCount"], site["criticalAlarmCount"]) == (2, 1)
    assert site["topAlarm"]["deviceName"] == "Pump 1"


async def test_assignment_replaces_operators(factory, admin, station):
    successor = await factory.create_user()

    site = await admin.fetch_json(
        "PUT", f"/sites/{station.id}/operators", {"operatorIds": [successor.id] * 2}
    )

    assert site["operatorIds"] == [successor.id]


async def test_unknown_or_inactive_user_cannot_be_assigned(factory, admin, station):
    inactive = await factory.create_user(active=False)

    for user_id in (inactive.id, str(uuid4())):
        response = await admin.put(f"/sites/{station.id}/operators", json={"operatorIds": [user_id]})
        assert_error(response, 422, "unknown_operator")


async def test_deleted_site_and_its_records_are_not_found(admin, station):
    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    assert await admin.list_items("/sites") == []
    for url in (f"/sites/{station.id}", f"/points/{station.point_id}", f"/devices/{station.device_id}"):
        assert (await admin.get(url)).status_code == 404


async def test_deletion_closes_alarms_as_archived(admin, operator, station):
    await station.send_reports({"readings": {"level": 6}, "deviceStates": {"pump1": "fault"}})

    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    history = await operator.list_items("/alarms", view="history")
    assert [alarm["closeNote"] for alarm in history] == ["archived", "archived"]


async def test_deletion_revokes_gateway_key(admin, station):
    await station.send_levels(3)

    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    assert_error(await station.gateway.post("/gateway/reports", json={}), 401, "invalid_gateway_key")
