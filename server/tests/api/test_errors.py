import json

import httpx
import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.factories import Factory
from weirline.body_limit import MEGABYTE
from weirline.settings import service as settings_service

JSON_HEADERS = {"Content-Type": "application/json"}
NEW_SITE = {"name": "Riverside", "type": "pump_room", "lat": 30.6, "lng": 119.7}


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [
        ("en-GB", "Sign in to continue."),
        ("fr, zh-CN;q=0.9", "请登录后继续。"),
        ("fr", "Sign in to continue."),
    ],
)
async def test_message_follows_accept_language(anonymous, language, expected_message):
    response = await anonymous.get("/me", headers={"Accept-Language": language})

    assert response.json() == {"code": "unauthenticated", "message": expected_message}


@pytest.mark.parametrize(
    ("language", "expected_fields"),
    [
        ("en", {"name": "This is required.", "lat": "Enter 90 or less."}),
        ("zh", {"name": "此项必填。", "lat": "不能大于 90。"}),
    ],
)
async def test_each_invalid_field_has_localized_message(admin, language, expected_fields):
    response = await admin.post(
        "/sites", json=NEW_SITE | {"name": "", "lat": 91}, headers={"Accept-Language": language}
    )

    assert response.json()["fields"] == expected_fields


@pytest.mark.parametrize(
    ("method", "url", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("GET", "/docs", 404, "not_found"),
        ("GET", "/redoc", 404, "not_found"),
        ("PUT", "/me", 405, "method_not_allowed"),
        ("GET", "/sites/not-a-uuid", 422, "validation_failed"),
    ],
)
async def test_routing_failure_uses_envelope(admin, method, url, expected_status, expected_code):
    assert_error(await admin.request(method, url), expected_status, expected_code)


async def test_unexpected_error_uses_envelope_without_details(app, context, monkeypatch):
    async def raise_error(session):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(settings_service, "get_settings", raise_error)
    client = Factory(httpx.ASGITransport(app, raise_app_exceptions=False), context).create_client()

    response = await client.get("/support")

    assert_error(response, 500, "internal_error")
    assert "internal detail" not in response.text


async def test_json_syntax_error_is_attributed_to_body(admin):
    assert_invalid_field(await admin.post("/sites", content='{"name": ', headers=JSON_HEADERS), "body")


@pytest.mark.parametrize(
    "content",
    [b"", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000, b'{"\\ud800": 1}'],
    ids=["empty", "array", "null", "binary", "deep", "long-integer", "surrogate-key"],
)
async def test_unusable_body_is_client_error(admin, content):
    response = await admin.post("/sites", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] in ("bad_request", "validation_failed")


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "surrogate"])
async def test_text_that_postgresql_cannot_store_is_refused(admin, station, text):
    field_names_by_url = {
        f"/sites/{station.id}": ["name", "addressText"],
        f"/points/{station.point_id}": ["name", "code", "unit"],
        f"/devices/{station.device_id}": ["name", "code", "setpointUnit"],
        f"/users/{admin.id}": ["name", "email", "phone"],
        "/me": ["pushToken"],
        "/settings": ["supportPhone", "supportEmail", "timeZone"],
    }

    for url, field_names in field_names_by_url.items():
        for field_name in field_names:
            response = await admin.patch(url, content=json.dumps({field_name: text}), headers=JSON_HEADERS)
            assert_invalid_field(response, field_name)


@pytest.mark.parametrize("name", ["a\nb", "a\u2028b", "a\x1c"])
async def test_name_must_be_single_line(admin, name):
    assert_invalid_field(await admin.post("/sites", json=NEW_SITE | {"name": name}), "name")


async def test_number_out_of_range_is_refused(admin, station):
    for number in ("NaN", "Infinity", "1e999", "1e16", "9" * 400):
        content = f'{{"high": {number}}}'
        response = await admin.patch(f"/points/{station.point_id}", content=content, headers=JSON_HEADERS)
        assert_invalid_field(response, "high")


async def test_body_at_limit_is_accepted(admin):
    content = json.dumps(NEW_SITE).ljust(2 * MEGABYTE)

    assert (await admin.post("/sites", content=content, headers=JSON_HEADERS)).status_code == 201


async def test_declared_length_above_limit_is_refused(admin):
    response = await admin.post("/sites", content=b" " * (2 * MEGABYTE + 1), headers=JSON_HEADERS)

    assert_error(response, 413, "body_too_large")


async def test_chunked_body_is_refused_before_it_is_fully_read(station):
    chunks = iter([b" " * MEGABYTE] * 10)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    assert_error(
        await station.gateway.post("/gateway/reports", content=stream_chunks()), 413, "body_too_large"
    )
    assert len(list(chunks)) == 7


async def test_interrupted_upload_is_not_a_server_error(app, station):
    headers = [(b"authorization", f"Bearer {station.gateway.token}".encode())]
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/gateway/reports",
        "query_string": b"",
        "headers": headers,
    }
    sent_messages = []

    async def receive_disconnect():
        return {"type": "http.disconnect"}

    async def record_message(message):
        sent_messages.append(message)

    await app(scope, receive_disconnect, record_message)

    assert sent_messages[0]["status"] == 400
