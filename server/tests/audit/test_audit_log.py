from datetime import datetime, timedelta

from sqlalchemy import Text, cast, select

from tests.support.assertions import assert_error, assert_invalid_field
from weirline.audit.models import AuditEntry
from weirline.audit.rules import RULES_BY_MODEL
from weirline.ingestion.gateway_keys import hash_gateway_key


async def list_entries(admin, **params):
    return await admin.list_items("/audit-entries", **params)


async def get_latest_entry(admin, **params):
    return (await list_entries(admin, **params))[0]


def get_changes(entry):
    return {change["field"]: (change["oldValue"], change["newValue"]) for change in entry["changes"]}


def test_every_audited_column_exists():
    for model, rules in RULES_BY_MODEL.items():
        for rule in rules:
            assert {*rule.fields, *rule.secret_fields, *rule.unlisted_columns} <= set(
                model.__table__.c.keys()
            )


async def test_threshold_change_records_old_and_new_value(admin, station):
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"high": 5.5, "low": 1})

    entry = await get_latest_entry(admin)

    assert (entry["action"], entry["subjectType"]) == ("updated", "point")
    assert get_changes(entry) == {"high": (5, 5.5)}


async def test_entry_names_actor_subject_and_site(factory, admin, station):
    other_admin = await factory.create_user(name="Wang Fang", role="admin")
    await other_admin.fetch_json("PATCH", f"/devices/{station.device_id}", {"maxSet": 45})

    entry = await get_latest_entry(admin)

    assert (entry["actorName"], entry["subjectName"], entry["siteName"]) == (
        "Wang Fang",
        "Pump 1",
        "Riverside",
    )


async def test_entry_has_request_time(admin, clock):
    clock.advance_time(timedelta(days=2))
    await admin.fetch_json("PATCH", "/settings", {"offlineAfterMin": 30})

    entry = await get_latest_entry(admin)

    assert abs(datetime.fromisoformat(entry["at"]) - clock.get_time()) < timedelta(minutes=1)


async def test_creation_records_initial_values(admin, station):
    entry = await get_latest_entry(admin, subjectType="site")

    assert entry["action"] == "created"
    assert get_changes(entry) == {
        "name": (None, "Riverside"),
        "type": (None, "pump_room"),
        "lat": (None, 30.6),
        "lng": (None, 119.7),
        "address_text": (None, "18 East Road"),
    }


async def test_archiving_is_recorded_as_deletion_with_last_values(admin, station):
    await admin.fetch_json("DELETE", f"/points/{station.point_id}")

    entry = await get_latest_entry(admin)

    assert (entry["action"], entry["subjectName"]) == ("deleted", "Level")
    assert get_changes(entry)["high"] == (5, None)


async def test_device_of_point_is_shown_by_name(admin, station):
    await admin.fetch_json("PATCH", f"/points/{station.point_id}", {"deviceId": station.device_id})

    assert get_changes(await get_latest_entry(admin)) == {"device_id": (None, "Pump 1")}


async def test_settings_change_is_recorded(admin):
    await admin.fetch_json("PATCH", "/settings", {"commandTimeoutS": 90, "supportPhone": "0572-5550100"})

    assert get_changes(await get_latest_entry(admin)) == {
        "command_timeout_s": (60, 90),
        "support_phone": (None, "0572-5550100"),
    }


async def test_role_change_is_recorded(admin, operator):
    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"role": "admin"})

    assert get_changes(await get_latest_entry(admin)) == {"role": ("operator", "admin")}


async def test_assignment_and_its_removal_are_recorded(admin, station):
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": []})

    entries = await list_entries(admin, subjectType="assignment")

    assert [(entry["action"], entry["subjectName"], entry["siteName"]) for entry in entries] == [
        ("deleted", "Operator", "Riverside"),
        ("created", "Operator", "Riverside"),
    ]


async def test_deactivation_records_removed_assignments(admin, operator, station):
    await admin.fetch_json("DELETE", f"/users/{operator.id}")

    assignment_entry, user_entry, *_ = await list_entries(admin)

    assert (assignment_entry["subjectType"], assignment_entry["action"]) == ("assignment", "deleted")
    assert get_changes(user_entry) == {"active": (True, False)}


async def test_key_rotation_is_recorded_without_values(admin, station):
    await admin.fetch_json("POST", f"/sites/{station.id}/gateway-key")

    entries = await list_entries(admin, subjectType="gateway_key")

    assert [(entry["action"], entry["changes"]) for entry in entries] == [("updated", []), ("created", [])]


async def test_logger_password_change_is_recorded_without_values(admin, station):
    await admin.fetch_json(
        "PUT", f"/sites/{station.id}/hj212", {"mn": "88888880000001", "password": "123456"}
    )
    await admin.fetch_json(
        "PUT", f"/sites/{station.id}/hj212", {"mn": "88888880000001", "password": "654321"}
    )

    entry = await get_latest_entry(admin)

    assert (entry["subjectType"], entry["action"]) == ("hj212_binding", "updated")
    assert entry["changes"] == [
        {"field": "password_hash", "oldValue": None, "newValue": None, "isSecret": True}
    ]


async def test_logger_unbinding_records_its_mn(admin, station):
    await admin.fetch_json(
        "PUT", f"/sites/{station.id}/hj212", {"mn": "88888880000001", "password": "123456"}
    )
    await admin.fetch_json("DELETE", f"/sites/{station.id}/hj212")

    entry = await get_latest_entry(admin)

    assert (entry["action"], get_changes(entry)["mn"]) == ("deleted", ("88888880000001", None))


async def test_lockout_and_release_are_recorded(admin, operator, station):
    await operator.fetch_json("PUT", f"/devices/{station.device_id}/lockout", {"reason": "Impeller repair"})
    await operator.fetch_json("DELETE", f"/devices/{station.device_id}/lockout")

    entries = await list_entries(admin, subjectType="lockout")

    assert [(entry["action"], entry["actorName"], get_changes(entry)) for entry in entries] == [
        ("deleted", "Operator", {"lockout_reason": ("Impeller repair", None)}),
        ("created", "Operator", {"lockout_reason": (None, "Impeller repair")}),
    ]


async def test_no_secret_is_stored(context, admin, operator, station):
    await operator.fetch_json("PATCH", "/me", {"pushToken": "secret-push-token"})
    await admin.fetch_json("DELETE", f"/users/{operator.id}")
    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    async with context.session_factory() as session:
        stored_text = " ".join(await session.scalars(select(cast(AuditEntry.changes, Text))))

    for secret in [station.gateway.token, hash_gateway_key(station.gateway.token).hex(), "secret-push-token"]:
        assert secret not in stored_text


async def test_refused_change_is_not_recorded(admin, station):
    entries = await list_entries(admin)

    response = await admin.patch(f"/points/{station.point_id}", json={"high": 0})

    assert_error(response, 422, "thresholds_out_of_order")
    assert await list_entries(admin) == entries


async def test_unchanged_values_are_not_recorded(admin, station):
    entries = await list_entries(admin)

    await admin.fetch_json("PATCH", f"/sites/{station.id}", {"name": "Riverside"})

    assert await list_entries(admin) == entries


async def test_gateway_reports_are_not_recorded(admin, station):
    entries = await list_entries(admin)

    await station.send_reports({"readings": {"level": 9}, "deviceStates": {"pump1": "fault"}})

    assert await list_entries(admin) == entries


async def test_site_filter_excludes_other_sites(factory, admin, station):
    await factory.create_station(admin, name="Stone Bridge")

    entries = await list_entries(admin, siteId=station.id)

    assert {entry["siteName"] for entry in entries} == {"Riverside"}


async def test_search_matches_every_word_ignoring_case(factory, admin, station):
    await factory.create_station(admin, name="Stone Bridge")

    entries = await list_entries(admin, search=" stone LEVEL ")

    assert [(entry["siteName"], entry["subjectName"]) for entry in entries] == [("Stone Bridge", "Level")]


async def test_search_treats_wildcards_as_text(admin, station):
    assert await list_entries(admin, search="%") == []


async def test_search_with_nul_is_refused(admin):
    assert_invalid_field(await admin.get("/audit-entries", params={"search": "a\x00"}), "search")
