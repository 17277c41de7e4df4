import pytest

from tests.support.assertions import assert_error

SITE_SCOPED_ROUTES = [
    ("GET", "/sites/{site}", None),
    ("GET", "/devices/{device}", None),
    ("GET", "/points/{point}", None),
    ("GET", "/points/{point}/readings", None),
    ("GET", "/alarms/{alarm}", None),
    ("POST", "/alarms/{alarm}/acknowledge", None),
    ("POST", "/alarms/{alarm}/close", {"note": "Cleared the inlet"}),
]
ADMIN_ROUTES = [
    ("POST", "/sites"),
    ("PATCH", "/sites/{site}"),
    ("DELETE", "/sites/{site}"),
    ("PUT", "/sites/{site}/operators"),
    ("POST", "/sites/{site}/gateway-key"),
    ("POST", "/sites/{site}/devices"),
    ("POST", "/sites/{site}/points"),
    ("PATCH", "/devices/{device}"),
    ("DELETE", "/devices/{device}"),
    ("PATCH", "/points/{point}"),
    ("DELETE", "/points/{point}"),
    ("GET", "/users"),
    ("POST", "/users"),
    ("GET", "/users/{user}"),
    ("PATCH", "/users/{user}"),
    ("DELETE", "/users/{user}"),
    ("PATCH", "/settings"),
]


@pytest.fixture
async def ids(admin, station):
    await station.send_levels(6)
    [alarm] = await admin.list_items("/alarms")
    return {
        "site": station.id,
        "device": station.device_id,
        "point": station.point_id,
        "alarm": alarm["id"],
        "user": admin.id,
    }


async def test_records_of_unassigned_site_are_not_found(factory, ids):
    other_operator = await factory.create_user()

    for method, url, body in SITE_SCOPED_ROUTES:
        response = await other_operator.request(method, url.format(**ids), json=body)
        assert response.status_code == 404, url


async def test_records_of_assigned_site_are_accessible(operator, ids):
    for method, url, body in SITE_SCOPED_ROUTES:
        assert (await operator.request(method, url.format(**ids), json=body)).status_code == 200, url


async def test_admin_routes_are_forbidden_to_operator(operator, ids):
    for method, url in ADMIN_ROUTES:
        assert_error(await operator.request(method, url.format(**ids), json={}), 403, "forbidden")


async def test_routes_require_sign_in(anonymous, ids):
    for method, url, *_ in SITE_SCOPED_ROUTES + ADMIN_ROUTES:
        assert_error(await anonymous.request(method, url.format(**ids), json={}), 401, "unauthenticated")


async def test_operator_lists_only_assigned_sites(factory, admin, operator, station):
    await factory.create_station(admin, name="Hillside")

    assert [site["id"] for site in await operator.list_items("/sites")] == [station.id]


async def test_removed_assignment_hides_alarms_and_their_count(admin, operator, station):
    await station.send_levels(6)

    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": []})

    page = await operator.get_json("/alarms", siteId=station.id)
    assert (page["items"], page["activeCount"]) == ([], 0)
