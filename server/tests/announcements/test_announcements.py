from uuid import uuid4

import pytest

from tests.support.assertions import assert_error, assert_invalid_field

ANNOUNCEMENT = {"title": "Storm {warning}", "body": "Check the pumps.\nReport by 18:00."}


async def test_announcement_reaches_user_as_written(admin, operator):
    await admin.fetch_json("POST", "/announcements", ANNOUNCEMENT)

    [message] = await operator.list_items("/messages")
    assert message.items() >= {**ANNOUNCEMENT, "kind": "announcement", "read": False}.items()


async def test_deactivated_user_is_not_a_recipient(admin, operator):
    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": False})

    assert await admin.fetch_json("POST", "/announcements", ANNOUNCEMENT) == {"recipientCount": 1}


async def test_announcement_with_site_link_reaches_unassigned_user(factory, admin, station):
    other_operator = await factory.create_user()

    await admin.fetch_json(
        "POST", "/announcements", {**ANNOUNCEMENT, "linkType": "site", "linkId": station.id}
    )

    [message] = await other_operator.list_items("/messages")
    assert (message["linkType"], message["linkId"]) == ("site", station.id)


async def test_operator_cannot_publish(operator):
    assert_error(await operator.post("/announcements", json=ANNOUNCEMENT), 403, "forbidden")


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [({"title": " "}, "title"), ({"body": " "}, "body"), ({"linkType": "site"}, "linkId")],
)
async def test_invalid_field_is_refused(admin, fields, field_name):
    assert_invalid_field(await admin.post("/announcements", json=ANNOUNCEMENT | fields), field_name)


@pytest.mark.parametrize("link_type", ["site", "alarm", "document"])
async def test_link_to_unknown_record_is_refused(admin, link_type):
    link = {"linkType": link_type, "linkId": str(uuid4())}

    assert_error(await admin.post("/announcements", json=ANNOUNCEMENT | link), 422, "link_not_found")


async def test_link_to_deleted_site_is_refused(admin, station):
    await admin.fetch_json("DELETE", f"/sites/{station.id}")
    link = {"linkType": "site", "linkId": station.id}

    assert_error(await admin.post("/announcements", json=ANNOUNCEMENT | link), 422, "link_not_found")
