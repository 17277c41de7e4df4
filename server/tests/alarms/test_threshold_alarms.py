import pytest


@pytest.mark.parametrize(
    ("value", "expected_kind", "expected_level"),
    [(6, "high", "warning"), (6.5, "high", "critical"), (0.8, "low", "warning"), (0.7, "low", "critical")],
)
async def test_breach_opens_alarm_of_matching_kind_and_level(
    station, operator, value, expected_kind, expected_level
):
    await station.send_levels(value)

    [alarm] = await operator.list_items("/alarms")
    assert (alarm["kind"], alarm["level"], alarm["value"]) == (expected_kind, expected_level, value)


async def test_critical_reading_upgrades_warning_and_notifies_again(station, operator):
    await station.send_levels(6, 6.5)

    messages = await operator.list_items("/messages")
    assert [message["title"] for message in messages if message["kind"] == "alarm"] == [
        "Now critical: Level high",
        "Warning: Level high",
    ]


async def test_open_alarm_sets_site_status(station, operator):
    await station.send_levels(6)

    assert (await operator.get_json(f"/sites/{station.id}"))["status"] == "alarm"


async def test_three_in_range_readings_close_alarm(station, operator):
    await station.send_levels(6, 3, 3, 3)

    [alarm] = await operator.list_items("/alarms", view="history")
    assert (alarm["status"], alarm["closeNote"]) == ("closed", "auto")
