import pytest


async def test_alarm_reaches_site_operators_and_admins_once(factory, admin, operator, station):
    other_operator = await factory.create_user()
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": [admin.id, operator.id]})

    await station.send_levels(6, 5.5)

    for user, expected_count in ((admin, 1), (operator, 1), (other_operator, 0)):
        assert [message["kind"] for message in await user.list_items("/messages")].count(
            "alarm"
        ) == expected_count


async def test_alarm_message_links_to_alarm(admin, station):
    await station.send_levels(6)

    [alarm] = await admin.list_items("/alarms")
    [message] = await admin.list_items("/messages")
    assert (message["linkType"], message["linkId"]) == ("alarm", alarm["id"])


@pytest.mark.parametrize(
    ("headers", "expected_body"),
    [({}, "Riverside · 6 m, limit 5 m"), ({"Accept-Language": "zh-CN"}, "Riverside · 6 m，限值 5 m")],
)
async def test_message_is_rendered_in_reader_language(admin, station, headers, expected_body):
    await station.send_levels(6)

    [message] = (await admin.get("/messages", headers=headers)).json()["items"]
    assert message["body"] == expected_body


async def test_braces_in_names_are_not_placeholders(admin, station):
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"name": "{level}"})

    await station.send_levels(6)

    assert (await admin.list_items("/messages"))[0]["title"] == "Warning: {level} high"


async def test_disabled_notifications_do_not_suppress_messages(admin, station):
    await admin.fetch_json("PATCH", "/me", {"notificationsEnabled": False})

    await station.send_levels(6)

    assert (await admin.get_json("/messages"))["unreadCount"] == 1


async def test_repeated_assignment_sends_one_message(admin, operator, station):
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": [operator.id]})

    [message] = await operator.list_items("/messages")
    assert (message["kind"], message["linkId"]) == ("assignment", station.id)


async def test_messages_disappear_with_assignment(admin, operator, station):
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": []})

    page = await operator.get_json("/messages")
    assert (page["items"], page["unreadCount"]) == ([], 0)


async def test_marking_read_affects_one_message(operator, station):
    await station.send_levels(6)
    newest, _ = await operator.list_items("/messages")

    await operator.fetch_json("POST", f"/messages/{newest['id']}/read")

    assert [message["read"] for message in await operator.list_items("/messages")] == [True, False]


async def test_marking_all_read_affects_only_caller(admin, operator, station):
    await station.send_levels(6)

    await operator.fetch_json("POST", "/messages/read-all")

    assert [(await user.get_json("/messages"))["unreadCount"] for user in (operator, admin)] == [0, 1]


async def test_message_of_another_user_is_not_found(admin, operator, station):
    [message] = await operator.list_items("/messages")

    assert (await admin.post(f"/messages/{message['id']}/read")).status_code == 404
