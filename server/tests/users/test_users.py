from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import hold_locks, start_blocked_task
from weirline.users.models import User

NEW_USER = {"name": "Li Wei", "role": "operator"}
LOCK_USER = "SELECT FROM users WHERE id = :id FOR NO KEY UPDATE"


async def test_identifiers_are_stored_in_canonical_form(admin):
    user = await admin.fetch_json(
        "POST", "/users", NEW_USER | {"email": " LI@Example.com", "phone": "138 0013 8000"}
    )

    assert (user["email"], user["phone"]) == ("li@example.com", "+8613800138000")


@pytest.mark.parametrize(
    ("fields", "expected_status", "expected_code"),
    [
        ({"email": "", "phone": " "}, 422, "identifier_required"),
        ({"role": "admin", "phone": "13900139000"}, 422, "admin_email_required"),
        ({"email": "TAKEN@example.com"}, 409, "email_in_use"),
        ({"phone": "+86 138-0013-8000"}, 409, "phone_in_use"),
    ],
)
async def test_missing_or_duplicate_identifier_is_refused(
    factory, admin, fields, expected_status, expected_code
):
    await factory.create_user(email="taken@example.com", phone="13800138000")

    assert_error(await admin.post("/users", json=NEW_USER | fields), expected_status, expected_code)


async def test_reactivation_is_refused_after_identifier_was_reused(admin, operator):
    await admin.fetch_json("DELETE", f"/users/{operator.id}")
    await admin.fetch_json("POST", "/users", NEW_USER | {"email": operator.email})

    assert_error(await admin.patch(f"/users/{operator.id}", json={"active": True}), 409, "email_in_use")


async def test_reactivation_revokes_a_session_that_outlived_deactivation(context, admin, operator):
    async with context.session_factory.begin() as session:
        await session.execute(update(User).filter_by(email=operator.email).values(active=False))

    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": True})

    assert_error(await operator.get("/me"), 401, "unauthenticated")


async def test_update_keeps_omitted_fields(admin, operator):
    original = await operator.get_json("/me")

    assert await admin.fetch_json("PATCH", f"/users/{operator.id}", {"name": "Li"}) == original | {
        "name": "Li"
    }


async def test_update_of_unknown_user_is_not_found(admin):
    assert_error(await admin.patch(f"/users/{uuid4()}", json={"name": "Li"}), 404, "user_not_found")


@pytest.mark.parametrize("patch", [{"active": False}, {"role": "operator"}])
async def test_last_active_admin_cannot_be_removed(factory, admin, patch):
    await factory.create_user(role="admin", active=False)

    assert_error(await admin.patch(f"/users/{admin.id}", json=patch), 409, "last_admin")


async def test_admins_who_deactivate_each_other_leave_one_admin(context, clock, factory, admin):
    other_admin = await factory.create_user(role="admin")
    clock.advance_time(timedelta(hours=1))

    async with hold_locks(context, LOCK_USER, id=min(admin.id, other_admin.id)):
        first = await start_blocked_task(context, admin.delete(f"/users/{other_admin.id}"))
        second = await start_blocked_task(context, other_admin.delete(f"/users/{admin.id}"))

    assert sorted([(await first).status_code, (await second).status_code]) == [204, 409]


async def test_concurrent_user_update_and_assignment_both_succeed(context, factory, admin, station):
    users = sorted([await factory.create_user() for _ in range(3)], key=lambda user: user.id)
    await admin.fetch_json("PATCH", f"/users/{users[2].id}", {"role": "admin"})
    body = {"operatorIds": [user.id for user in users]}

    async with hold_locks(context, LOCK_USER, id=users[1].id):
        assignment = await start_blocked_task(context, admin.put(f"/sites/{station.id}/operators", json=body))
        update = await start_blocked_task(context, admin.patch(f"/users/{users[0].id}", json={"name": "Li"}))

    assert [(await assignment).status_code, (await update).status_code] == [200, 200]


async def test_deactivation_clears_push_token(admin, operator):
    await operator.fetch_json("PATCH", "/me", {"pushToken": "device-1"})

    user = await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": False})

    assert user["pushToken"] is None


async def test_deactivation_removes_assignments(admin, operator, station):
    await admin.fetch_json("DELETE", f"/users/{operator.id}")

    assert (await admin.get_json(f"/sites/{station.id}"))["operatorIds"] == []


async def test_preferences_are_saved(operator):
    preferences = {"language": "zh", "notificationsEnabled": False, "pushToken": "device-1"}

    await operator.fetch_json("PATCH", "/me", preferences)

    assert preferences.items() <= (await operator.get_json("/me")).items()


async def test_user_cannot_change_own_role(operator):
    assert_invalid_field(await operator.patch("/me", json={"role": "admin"}), "role")
