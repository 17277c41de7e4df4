from datetime import timedelta

import jwt
import pytest

from tests.support.assertions import assert_error
from tests.support.database import hold_locks, start_blocked_task


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff\xfe"])
async def test_malformed_credentials_are_refused(anonymous, header):
    assert_error(await anonymous.get("/me", headers={"Authorization": header}), 401, "unauthenticated")


async def test_token_with_another_signature_is_refused(factory, operator):
    claims = jwt.decode(operator.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 40, "HS256"), "HS256")

    assert_error(await factory.create_client(token).get("/me"), 401, "unauthenticated")


async def test_token_expires_after_thirty_days_without_use(clock, operator):
    clock.advance_time(timedelta(days=30, seconds=1))

    assert_error(await operator.get("/me"), 401, "unauthenticated")


async def test_use_extends_token_lifetime(clock, operator):
    clock.advance_time(timedelta(days=29))
    await operator.get_json("/me")
    clock.advance_time(timedelta(days=29))

    assert (await operator.get("/me")).status_code == 200


async def test_sign_out_revokes_token(clock, operator):
    clock.advance_time(timedelta(hours=1))
    await operator.fetch_json("POST", "/auth/sign-out")

    assert_error(await operator.get("/me"), 401, "unauthenticated")


async def test_sign_out_clears_push_token(admin, operator):
    await operator.fetch_json("PATCH", "/me", {"pushToken": "device-1"})

    await operator.fetch_json("POST", "/auth/sign-out")

    assert (await admin.get_json(f"/users/{operator.id}"))["pushToken"] is None


async def test_reactivation_does_not_restore_token(admin, operator):
    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": False})
    await admin.fetch_json("PATCH", f"/users/{operator.id}", {"active": True})

    assert_error(await operator.get("/me"), 401, "unauthenticated")


async def test_demotion_applies_to_existing_token(factory, admin):
    other_admin = await factory.create_user(role="admin")

    await admin.fetch_json("PATCH", f"/users/{other_admin.id}", {"role": "operator"})

    assert_error(await other_admin.get("/users"), 403, "forbidden")


async def test_request_that_overlaps_revocation_does_not_fail(context, clock, operator):
    clock.advance_time(timedelta(hours=1))

    async with hold_locks(context, "DELETE FROM auth_sessions"):
        task = await start_blocked_task(context, operator.get("/sites"))

    assert (await task).status_code == 200


async def test_gateway_key_is_refused_on_user_route(station):
    assert_error(await station.gateway.get("/sites"), 401, "unauthenticated")


async def test_user_token_is_refused_on_gateway_route(admin):
    assert_error(await admin.post("/gateway/reports", json={}), 401, "invalid_gateway_key")
