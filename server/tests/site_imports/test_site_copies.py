from tests.support.assertions import assert_error

FIELDS = {"name": "Hilltop", "lat": 30.7, "lng": 119.8}


async def test_a_copied_point_belongs_to_the_copied_device(admin, station):
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"deviceId": station.device_id})

    site = await admin.fetch_json("POST", f"/sites/{station.id}/copies", FIELDS)

    [device], [point] = site["devices"], site["points"]
    assert (point["code"], point["high"], device["maxSet"]) == ("level", 5, 50)
    assert point["deviceId"] == device["id"] != station.device_id


async def test_a_copy_has_no_readings_or_operators(admin, station):
    await station.send_levels(2)

    site = await admin.fetch_json("POST", f"/sites/{station.id}/copies", FIELDS)

    assert (site["points"][0]["lastValue"], site["lastReportAt"], site["operatorIds"]) == (None, None, [])


async def test_an_operator_cannot_copy_a_site(operator, station):
    assert_error(await operator.post(f"/sites/{station.id}/copies", json=FIELDS), 403, "forbidden")


async def test_copied_records_are_audited(admin, station):
    site = await admin.fetch_json("POST", f"/sites/{station.id}/copies", FIELDS)

    entries = await admin.list_items("/audit-entries", siteId=site["id"])

    assert [(entry["action"], entry["subjectType"]) for entry in entries] == [
        ("created", "point"),
        ("created", "device"),
        ("created", "site"),
    ]
