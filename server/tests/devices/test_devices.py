import pytest

from tests.support.assertions import assert_error

NEW_DEVICE = {"code": "blower1", "name": "Blower 1", "kind": "blower"}


async def test_new_device_is_listed_with_unknown_state(admin, station):
    await admin.fetch_json("POST", f"/sites/{station.id}/devices", NEW_DEVICE)

    devices = (await admin.get_json(f"/sites/{station.id}"))["devices"]
    assert [(device["code"], device["state"]) for device in devices] == [
        ("pump1", "unknown"),
        ("blower1", "unknown"),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_status", "expected_code"),
    [
        ({"code": " ｐｕｍｐ１"}, 409, "device_code_in_use"),
        ({"minSet": 0}, 422, "limits_incomplete"),
        ({"minSet": 10, "maxSet": 5}, 422, "limits_out_of_order"),
    ],
)
async def test_conflicting_fields_are_refused(admin, station, fields, expected_status, expected_code):
    response = await admin.post(f"/sites/{station.id}/devices", json=NEW_DEVICE | fields)

    assert_error(response, expected_status, expected_code)


async def test_update_is_checked_against_stored_limits(admin, station):
    response = await admin.patch(f"/devices/{station.device_id}", json={"minSet": 60})

    assert_error(response, 422, "limits_out_of_order")


async def test_deletion_closes_fault_alarm_as_archived(admin, station):
    await station.send_reports({"deviceStates": {"pump1": "fault"}})

    await admin.fetch_json("DELETE", f"/devices/{station.device_id}")

    [alarm] = await admin.list_items("/alarms", view="history")
    assert (alarm["closeNote"], alarm["deviceName"]) == ("archived", "Pump 1")


async def test_deletion_detaches_points(admin, station):
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"deviceId": station.device_id})

    await admin.fetch_json("DELETE", f"/devices/{station.device_id}")

    assert (await admin.get_json(f"/points/{station.point_id}"))["deviceId"] is None


async def test_state_of_deleted_device_is_rejected(admin, station):
    await admin.fetch_json("DELETE", f"/devices/{station.device_id}")

    result = await station.send_reports({"deviceStates": {"pump1": "fault"}})

    assert result["rejections"] == [{"reportIndex": 0, "code": "pump1", "reason": "unknown_device"}]
