"""Walks every route with the IDs of real records, as each caller to whom they do not belong."""

import json
from pathlib import Path

import pytest
from sqlalchemy import Text, cast, select

from tests.support.private_records import MARKER, create_private_records
from tests.support.route_cases import list_route_cases
from weirline.database import Base

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@pytest.fixture
async def owner(factory):
    return await factory.create_user(name=f"{MARKER} operator")


@pytest.fixture
async def private_station(factory, admin, owner):
    return await factory.create_station(admin, name=f"{MARKER} site", operators=[owner])


@pytest.fixture
async def records(admin, owner, private_station, clock):
    return await create_private_records(admin, owner, private_station, clock.get_time())


@pytest.fixture
def cases(records, clock):
    return list_route_cases(records.ids, clock.get_time())


@pytest.fixture
def outsider(operator, station):
    """An operator who is assigned to another site."""
    return operator


@pytest.fixture
def send_cases(cases, records):
    async def send_requests(client, *access_kinds):
        """Return the response to each case of `access_kinds`, by the case's name."""
        return {
            case.name: await case.send(client, records.ids) for case in cases if case.access in access_kinds
        }

    return send_requests


def assert_all_statuses(responses, expected_status):
    statuses = {name: response.status_code for name, response in responses.items()}
    assert statuses == dict.fromkeys(statuses, expected_status)


def assert_no_leaks(responses, records):
    assert {
        name: leaks for name, response in responses.items() if (leaks := records.find_leaks(response))
    } == {}
    assert [name for name, response in responses.items() if response.status_code == 500] == []


async def fetch_private_rows(context, records):
    """Return, as text, every database row that holds a private ID."""
    async with context.session_factory() as session:
        rows = [
            row
            for table in Base.metadata.sorted_tables
            for row in await session.scalars(select(cast(table.table_valued(), Text)))
        ]
    return {row for row in rows if any(record_id in row for record_id in records.ids.values())}


def list_routes(openapi):
    return {
        f"{method.upper()} {path}" for path, operations in openapi["paths"].items() for method in operations
    }


async def test_every_route_is_classified(app, cases):
    documented_routes = list_routes(json.loads(OPENAPI_PATH.read_text(encoding="utf-8")))

    assert {case.route for case in cases} == documented_routes | list_routes(app.openapi())


async def test_every_case_succeeds_for_its_rightful_caller(admin, owner, private_station, cases, records):
    """The control: the refusals below are caused by the caller, not by a wrong ID or body."""
    callers = {"user": owner, "owner": owner, "admin": admin, "gateway": private_station.gateway}
    failures = {}
    for case in cases:
        if case.access != "public":
            response = await case.send(callers[case.access], records.ids)
            if not response.is_success:
                failures[case.name] = response.text

    assert failures == {}


@pytest.mark.parametrize(
    "url", ["/sites", "/alarms/export", "/monthly-reports?format=xlsx&month={now:%Y-%m}"]
)
async def test_leak_detection_finds_private_data_in_each_format(owner, records, clock, url):
    assert MARKER in records.find_leaks(await owner.get(url.format(now=clock.get_time())))


async def test_anonymous_caller_is_refused_on_protected_routes(anonymous, send_cases):
    assert_all_statuses(await send_cases(anonymous, "user", "owner", "admin", "gateway"), 401)


async def test_public_routes_reveal_nothing(anonymous, send_cases, records):
    assert_no_leaks(await send_cases(anonymous, "public"), records)


async def test_gateway_key_is_refused_on_user_routes(private_station, send_cases):
    assert_all_statuses(await send_cases(private_station.gateway, "user", "owner", "admin"), 401)


async def test_admin_token_is_refused_on_gateway_routes(admin, send_cases):
    assert_all_statuses(await send_cases(admin, "gateway"), 401)


async def test_gateway_of_another_site_reads_nothing(station, send_cases, records):
    assert_no_leaks(await send_cases(station.gateway, "gateway"), records)


async def test_gateway_of_another_site_changes_nothing(context, station, send_cases, records):
    rows = await fetch_private_rows(context, records)

    await send_cases(station.gateway, "gateway")

    assert await fetch_private_rows(context, records) == rows


async def test_assigned_operator_is_refused_on_admin_routes(owner, send_cases):
    assert_all_statuses(await send_cases(owner, "admin"), 403)


async def test_unassigned_operator_is_refused_on_admin_routes(outsider, send_cases):
    assert_all_statuses(await send_cases(outsider, "admin"), 403)


async def test_unassigned_operator_finds_no_private_record(outsider, send_cases):
    assert_all_statuses(await send_cases(outsider, "owner"), 404)


async def test_unassigned_operator_reads_nothing(outsider, send_cases, records):
    assert_no_leaks(await send_cases(outsider, "user", "owner", "admin"), records)


async def test_unassigned_operator_changes_nothing(context, outsider, send_cases, records):
    rows = await fetch_private_rows(context, records)

    await send_cases(outsider, "user", "owner", "admin")

    assert await fetch_private_rows(context, records) == rows


async def test_private_event_id_cannot_be_replayed_at_own_site(outsider, station, records):
    body = {"id": records.ids["event_id"], "type": "repair", "note": "Replayed"}

    response = await outsider.post(f"/sites/{station.id}/events", json=body)

    assert (response.is_client_error, records.find_leaks(response)) == (True, [])


async def test_private_photo_cannot_be_attached_at_own_site(outsider, station, records):
    body = {"type": "repair", "note": "Borrowed", "photoUrls": [f"/photos/{records.ids['photo_id']}"]}

    response = await outsider.post(f"/sites/{station.id}/events", json=body)

    assert (response.is_client_error, records.find_leaks(response)) == (True, [])


async def test_private_command_id_cannot_be_replayed_on_own_device(outsider, station, records):
    await station.send_levels(3)
    body = {"id": records.ids["command_id"], "action": "stop"}

    response = await outsider.post(f"/devices/{station.device_id}/commands", json=body)

    assert (response.is_client_error, records.find_leaks(response)) == (True, [])
