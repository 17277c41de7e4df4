import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.events import create_event, post_event, unassign_operators, upload_photo
from tests.support.times import parse_time


async def test_events_are_listed_newest_first_by_the_time_they_were_written(operator, station, clock):
    await create_event(operator, station, note="online")
    yesterday = clock.get_time() - timedelta(days=1)
    await create_event(operator, station, note="offline", occurredAt=yesterday.isoformat())

    events = await operator.list_items(f"/sites/{station.id}/events")

    assert [(event["note"], event["authorName"]) for event in events] == [
        ("online", "Operator"),
        ("offline", "Operator"),
    ]


async def test_a_future_time_is_capped_at_receipt(operator, station, clock):
    tomorrow = clock.get_time() + timedelta(days=1)

    event = await create_event(operator, station, occurredAt=tomorrow.isoformat())

    assert event["occurredAt"] == event["createdAt"]


async def test_concurrent_repeats_create_one_event(operator, station):
    fields = {"id": str(uuid4()), "photoUrls": [await upload_photo(operator)]}

    responses = await asyncio.gather(*(create_event(operator, station, **fields) for _ in range(4)))

    assert responses == await operator.list_items(f"/sites/{station.id}/events") * 4


async def test_a_repeat_succeeds_after_the_site_was_unassigned(admin, operator, station):
    event = await create_event(operator, station)
    await unassign_operators(admin, station)

    assert await create_event(operator, station, id=event["id"]) == event


async def test_the_id_of_another_authors_event_is_refused(admin, operator, station):
    event = await create_event(admin, station)

    assert_error(await post_event(operator, station, id=event["id"]), 409, "event_id_in_use")


async def test_an_unassigned_operator_can_neither_add_nor_read(admin, operator, station):
    event = await create_event(operator, station)
    await unassign_operators(admin, station)

    assert_error(await post_event(operator, station), 404, "site_not_found")
    assert_error(await operator.get(f"/sites/{station.id}/events"), 404, "site_not_found")
    assert_error(await operator.get(f"/events/{event['id']}"), 404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"note": "  "},
        {"note": "泵" * 2001},
        {"type": "holiday"},
        {"photoUrls": [f"/photos/{uuid4()}" for _ in range(4)]},
    ],
    ids=["blank note", "long note", "unknown type", "four photos"],
)
async def test_an_invalid_field_is_named(operator, station, fields):
    assert_invalid_field(await post_event(operator, station, **fields), *fields)


async def test_an_edit_changes_only_the_given_fields(operator, station):
    event = await create_event(operator, station, photoUrls=[await upload_photo(operator)])

    edited = await operator.fetch_json("PATCH", f"/events/{event['id']}", {"type": "repair"})

    assert edited == event | {"type": "repair", "updatedAt": edited["updatedAt"]}


async def test_a_deleted_event_leaves_the_list(operator, station):
    event = await create_event(operator, station)

    await operator.fetch_json("DELETE", f"/events/{event['id']}")

    assert await operator.list_items(f"/sites/{station.id}/events") == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_an_admin_cannot_change_the_event_of_another_author(admin, operator, station, method):
    event = await create_event(operator, station)

    assert_error(await admin.request(method, f"/events/{event['id']}", json={}), 403, "not_event_author")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_an_edit_does_not_extend_the_24_hour_window(operator, station, clock, method):
    url = f"/events/{(await create_event(operator, station))['id']}"
    clock.advance_time(timedelta(hours=23))
    await operator.fetch_json("PATCH", url, {"note": "Corrected"})
    clock.advance_time(timedelta(hours=2))

    assert_error(await operator.request(method, url, json={}), 403, "edit_window_closed")


async def test_the_window_of_a_late_upload_runs_from_its_receipt(operator, station, clock):
    last_week = clock.get_time() - timedelta(days=7)

    event = await create_event(operator, station, occurredAt=last_week.isoformat())

    assert parse_time(event["editableUntil"]) == parse_time(event["createdAt"]) + timedelta(hours=24)
