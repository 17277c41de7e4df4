import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import fetch_rows
from tests.support.hj212 import PASSWORD, bind_logger


async def test_mn_is_normalized(admin, station):
    response = await bind_logger(admin, station, mn=" ０1000 0a89 ")

    assert response.json() == {"mn": "010000A89"}


@pytest.mark.parametrize(
    "fields", [{"mn": ""}, {"mn": "编号1"}, {"mn": "1" * 33}, {"password": "a;b"}, {"password": ""}]
)
async def test_value_that_no_frame_can_carry_is_refused(admin, station, fields):
    [field_name] = fields

    assert_invalid_field(await bind_logger(admin, station, **fields), field_name)


async def test_password_is_not_stored(context, admin, station):
    await bind_logger(admin, station)

    [(password_hash,)] = await fetch_rows(context, "SELECT password_hash FROM hj212_bindings")

    assert PASSWORD.encode() not in password_hash


async def test_mn_of_another_site_is_refused(factory, admin, station):
    await bind_logger(admin, station)

    assert_error(await bind_logger(admin, await factory.create_station(admin, "Hilltop")), 409, "mn_in_use")


async def test_mn_of_deleted_site_can_be_reused(factory, admin, station):
    await bind_logger(admin, station)
    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    assert (await bind_logger(admin, await factory.create_station(admin, "Hilltop"))).status_code == 200


async def test_operator_cannot_bind(operator, station):
    assert_error(await bind_logger(operator, station), 403, "forbidden")


async def test_standard_codes_are_in_language_of_reader(admin):
    response = await admin.get("/hj212/codes", headers={"Accept-Language": "zh"})

    assert {"code": "w21003", "legacyCode": "060", "name": "氨氮", "unit": "mg/L"} in response.json()["items"]
