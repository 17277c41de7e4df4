import pytest

from tests.support.assertions import assert_invalid_field


async def test_defaults_are_readable_by_operator(operator):
    settings = await operator.get_json("/settings")

    assert (settings["offlineAfterMin"], settings["commandTimeoutS"], settings["timeZone"]) == (
        15,
        60,
        "Asia/Shanghai",
    )


async def test_support_contacts_are_public(admin, anonymous):
    contacts = {"supportPhone": "400-800-1234", "supportEmail": "support@example.com"}

    await admin.fetch_json("PATCH", "/settings", contacts)

    assert await anonymous.get_json("/support") == contacts


async def test_time_zone_letter_case_is_ignored(admin):
    assert (await admin.fetch_json("PATCH", "/settings", {"timeZone": "asia/urumqi"}))[
        "timeZone"
    ] == "Asia/Urumqi"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("offlineAfterMin", 0),
        ("offlineAfterMin", 1441),
        ("offlineAfterMin", None),
        ("offlineAfterMin", True),
        ("commandTimeoutS", 4),
        ("commandTimeoutS", 601),
        ("timeZone", "Beijing"),
        ("supportEmail", "support"),
        ("supportPhone", "㎥" * 40),
    ],
)
async def test_invalid_setting_is_refused(admin, field_name, value):
    assert_invalid_field(await admin.patch("/settings", json={field_name: value}), field_name)


async def test_time_zone_that_only_python_knows_is_refused(admin, monkeypatch):
    monkeypatch.setattr(
        "weirline.settings.schemas.get_time_zones_by_lower_case_name", lambda: {"asia/new": "Asia/New"}
    )

    assert_invalid_field(await admin.patch("/settings", json={"timeZone": "Asia/New"}), "timeZone")
