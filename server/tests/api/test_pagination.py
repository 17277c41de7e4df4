from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.times import build_level_report

ZERO_UUID = "00000000-0000-0000-0000-000000000000"


def encode_cursor(text):
    return urlsafe_b64encode(text.encode()).decode()


async def list_all_pages(client, url, **params):
    page = await client.get_json(url, **params)
    if page["nextCursor"] is None:
        return page["items"]
    return page["items"] + await list_all_pages(client, url, **params | {"cursor": page["nextCursor"]})


async def test_pages_add_up_to_whole_list_despite_equal_sort_values(factory, clock, admin):
    now = clock.get_time()
    for value in (6, 6, 9):
        await factory.create_user(name="李" * 100)
        station = await factory.create_station(admin)
        await station.send_reports(
            [build_level_report(now - timedelta(minutes=1), 0), build_level_report(now, value)]
        )
    params_by_url = [
        ("/users", {}),
        ("/sites", {}),
        ("/messages", {}),
        ("/alarms", {"view": "active"}),
        ("/alarms", {"view": "history"}),
        (f"/points/{station.point_id}/readings", {}),
    ]

    for url, params in params_by_url:
        expected_items = await admin.list_items(url, **params)
        assert len(expected_items) > 1
        assert await list_all_pages(admin, url, limit=1, **params) == expected_items


async def test_default_page_size_is_fifty(clock, admin, station):
    now = clock.get_time()
    await station.send_reports([build_level_report(now - timedelta(seconds=age_s), 3) for age_s in range(51)])

    assert len(await admin.list_items(f"/points/{station.point_id}/readings")) == 50


@pytest.mark.parametrize("limit", [0, 501, "ten"])
async def test_limit_out_of_range_is_refused(admin, limit):
    assert_invalid_field(await admin.get("/sites", params={"limit": limit}), "limit")


@pytest.mark.parametrize(
    ("url", "cursor"),
    [
        ("/sites", "not base64"),
        ("/sites", "游标"),
        ("/sites", encode_cursor("[]")),
        ("/sites", encode_cursor("[null]")),
        ("/users", encode_cursor(f'["\\u0000", "{ZERO_UUID}"]')),
        ("/users", encode_cursor(f'["\\ud800", "{ZERO_UUID}"]')),
        ("/alarms", encode_cursor(f'[99999999999, "2027-01-01T00:00:00Z", "{ZERO_UUID}"]')),
        ("/messages", encode_cursor(f'["0001-01-01T00:00:00+08:00", "{ZERO_UUID}"]')),
        ("/messages", encode_cursor(f'["2027-01-01T00:00:00", "{ZERO_UUID}"]')),
    ],
)
async def test_malformed_cursor_is_refused(admin, url, cursor):
    assert_error(await admin.get(url, params={"cursor": cursor}), 422, "invalid_cursor")
