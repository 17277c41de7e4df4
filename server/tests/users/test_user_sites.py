import asyncio
from uuid import uuid4

from tests.support.assertions import assert_error


async def put_sites(admin, user, site_ids):
    return await admin.put(f"/users/{user.id}/sites", json={"siteIds": site_ids})


async def list_site_names(user):
    return sorted(site["name"] for site in await user.list_items("/sites"))


async def test_sites_replace_previous_assignments(factory, admin, operator, station):
    new_station = await factory.create_station(admin, name="Stone Bridge")

    await put_sites(admin, operator, [new_station.id])

    assert await list_site_names(operator) == ["Stone Bridge"]


async def test_only_new_sites_send_message(factory, admin, operator, station):
    new_station = await factory.create_station(admin, name="Stone Bridge")

    await put_sites(admin, operator, [station.id, new_station.id])

    messages = await operator.list_items("/messages")
    assert [message["linkId"] for message in messages] == [new_station.id, station.id]


async def test_other_operators_keep_their_assignments(factory, admin, operator):
    colleague = await factory.create_user()
    await factory.create_station(admin, operators=[operator, colleague])

    await put_sites(admin, operator, [])

    assert await list_site_names(colleague) == ["Riverside"]


async def test_unknown_site_is_refused(admin, operator, station):
    assert_error(await put_sites(admin, operator, [str(uuid4())]), 422, "unknown_site")
    assert await list_site_names(operator) == ["Riverside"]


async def test_archived_site_is_refused(admin, operator, station):
    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    assert_error(await put_sites(admin, operator, [station.id]), 422, "unknown_site")


async def test_deactivated_user_is_refused(admin, operator, station):
    await admin.fetch_json("DELETE", f"/users/{operator.id}")

    assert_error(await put_sites(admin, operator, [station.id]), 409, "user_inactive")


async def test_concurrent_deactivation_leaves_no_assignment(factory, admin, station):
    other_station = await factory.create_station(admin, name="Stone Bridge")
    for _ in range(5):
        user = await factory.create_user()

        responses = await asyncio.gather(
            put_sites(admin, user, [station.id, other_station.id]),
            admin.put(f"/sites/{station.id}/operators", json={"operatorIds": [user.id]}),
            admin.delete(f"/users/{user.id}"),
        )

        assert all(response.status_code < 500 for response in responses)
        assert all(user.id not in site["operatorIds"] for site in await admin.list_items("/sites"))
