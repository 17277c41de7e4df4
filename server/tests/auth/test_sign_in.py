import asyncio
import re
from datetime import timedelta

import pytest

from tests.support.assertions import assert_error, assert_invalid_field
from tests.support.database import fetch_rows, hold_locks, start_blocked_task
from weirline.auth.jobs import AUTH_CLEANUP_JOB
from weirline.auth.router import CLIENT_ADDRESS_LIMIT
from weirline.scheduler import run_job

EMAIL = "li@example.com"
PHONE = "+8613800138000"


@pytest.fixture(autouse=True)
async def user(factory):
    return await factory.create_user(name="Li Wei", email=EMAIL, phone=PHONE)


@pytest.fixture
def request_code(anonymous, mails):
    """Request a code and return the one in the newest mail."""

    async def send_code_request(identifier=EMAIL):
        await anonymous.fetch_json("POST", "/auth/code", {"identifier": identifier})
        return re.search(r"(?<!\d)\d{6}(?!\d)", mails[-1].body)[0]

    return send_code_request


@pytest.fixture
def verify_code(anonymous):
    def send_verification(code, identifier=EMAIL):
        return anonymous.post("/auth/verify", json={"identifier": identifier, "code": code})

    return send_verification


async def test_mailed_code_returns_working_token(factory, user, request_code, verify_code):
    body = (await verify_code(await request_code())).json()

    assert body["user"]["id"] == user.id
    assert await factory.create_client(body["token"]).get_json("/me") == body["user"]


@pytest.mark.parametrize(
    ("typed", "canonical"),
    [
        ("  LI@Example.COM ", EMAIL),
        ("ｌｉ＠example.com", EMAIL),
        ("138 0013 8000", PHONE),
        ("+86 138-0013-8000", PHONE),
        ("１３８００１３８０００", PHONE),
    ],
)
async def test_identifier_formatting_is_ignored(admin, request_code, verify_code, typed, canonical):
    assert (await verify_code(await request_code(typed), canonical)).status_code == 200


async def test_code_may_contain_spaces_and_full_width_digits(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(" ".join(chr(ord(digit) + 0xFEE0) for digit in code))).status_code == 200


@pytest.mark.parametrize("identifier", ["", "li@", "12345", "li\x00@example.com", "a@b.com\nBcc: c@d.com"])
async def test_malformed_identifier_is_refused(anonymous, identifier):
    assert_invalid_field(await anonymous.post("/auth/code", json={"identifier": identifier}), "identifier")


async def test_code_is_not_stored_in_plain_text(context, request_code):
    code = await request_code()

    [(code_hash,)] = await fetch_rows(context, "SELECT code_hash FROM sign_in_codes")
    assert code.encode() not in code_hash


async def test_code_works_once_among_concurrent_requests(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_s", "expected_status"), [(590, 200), (601, 400)])
async def test_code_expires_after_ten_minutes(clock, request_code, verify_code, age_s, expected_status):
    code = await request_code()
    clock.advance_time(timedelta(seconds=age_s))

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_expires_after_five_wrong_attempts(
    request_code, verify_code, attempt_count, expected_status
):
    code = await request_code()
    await asyncio.gather(*(verify_code("wrong") for _ in range(attempt_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_new_code_replaces_previous_code(clock, request_code, verify_code):
    previous_code = await request_code()
    clock.advance_time(timedelta(seconds=61))
    await request_code()

    assert_error(await verify_code(previous_code), 400, "wrong_code")


async def test_identifier_gets_one_code_a_minute(anonymous, mails):
    responses = await asyncio.gather(
        *(anonymous.post("/auth/code", json={"identifier": email}) for email in (EMAIL, EMAIL.upper()))
    )

    assert sorted(response.status_code for response in responses) == [202, 429]
    assert len(mails) == 1


@pytest.mark.parametrize(("delay_h", "expected_status"), [(23, 429), (25, 200)])
async def test_twenty_wrong_attempts_block_identifier_for_a_day(
    clock, request_code, verify_code, delay_h, expected_status
):
    for _ in range(20):
        await verify_code("wrong")
    clock.advance_time(timedelta(hours=delay_h))

    assert (await verify_code(await request_code())).status_code == expected_status


async def test_client_address_is_limited_across_identifiers(anonymous):
    for index in range(CLIENT_ADDRESS_LIMIT.max_count):
        await anonymous.post("/auth/code", json={"identifier": f"user{index}@example.com"})

    response = await anonymous.post("/auth/code", json={"identifier": EMAIL})

    assert_error(response, 429, "too_many_requests")
    assert 0 < int(response.headers["Retry-After"]) <= 600


async def test_known_unknown_and_inactive_identifiers_get_same_responses(factory, anonymous, verify_code):
    inactive = await factory.create_user(active=False)

    async def collect_responses(identifier):
        first = await anonymous.post("/auth/code", json={"identifier": identifier})
        second = await anonymous.post("/auth/code", json={"identifier": identifier})
        wrong = await verify_code("wrong", identifier)
        return first.status_code, first.text, second.json()["code"], wrong.status_code, wrong.text

    expected = await collect_responses(EMAIL)
    assert await collect_responses("nobody@example.com") == expected
    assert await collect_responses(inactive.email) == expected


async def test_inactive_user_gets_no_mail(factory, anonymous, mails):
    inactive = await factory.create_user(active=False)

    await anonymous.fetch_json("POST", "/auth/code", {"identifier": inactive.email})

    assert mails == []


async def test_operator_phone_code_goes_to_support_with_name_and_number(admin, mails, request_code):
    await admin.fetch_json("PATCH", "/settings", {"supportEmail": "support@example.com"})

    await request_code(PHONE)

    [mail] = mails
    assert mail.recipient == "support@example.com"
    assert "Li Wei" in mail.body
    assert PHONE in mail.body


async def test_phone_code_goes_to_admins_without_support_email(admin, mails, request_code):
    await request_code(PHONE)

    assert [mail.recipient for mail in mails] == [admin.email]


async def test_admin_phone_code_goes_only_to_own_email(admin, mails, request_code):
    await admin.fetch_json("PATCH", "/settings", {"supportEmail": "support@example.com"})
    await admin.fetch_json("PATCH", f"/users/{admin.id}", {"phone": "13900139000"})

    await request_code("13900139000")

    assert [mail.recipient for mail in mails] == [admin.email]


async def test_relayed_code_does_not_sign_in_newly_promoted_admin(admin, user, request_code, verify_code):
    code = await request_code(PHONE)
    await admin.fetch_json("PATCH", f"/users/{user.id}", {"role": "admin"})

    assert_error(await verify_code(code, PHONE), 400, "wrong_code")


async def test_code_does_not_sign_in_next_owner_of_identifier(
    factory, admin, user, request_code, verify_code
):
    code = await request_code()
    await admin.fetch_json("DELETE", f"/users/{user.id}")
    await factory.create_user(email=EMAIL)

    assert_error(await verify_code(code), 400, "wrong_code")


async def test_code_is_issued_while_previous_code_is_being_deleted(context, clock, request_code, verify_code):
    await request_code()
    clock.advance_time(timedelta(minutes=11))

    async with hold_locks(context, "DELETE FROM sign_in_codes"):
        task = await start_blocked_task(context, request_code())

    assert (await verify_code(await task)).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_counts"), [(0, (1, 2, 1)), (31, (0, 0, 0))])
async def test_cleanup_deletes_only_expired_records(context, clock, request_code, age_days, expected_counts):
    await request_code()
    clock.advance_time(timedelta(days=age_days))

    await run_job(context, AUTH_CLEANUP_JOB)

    assert await fetch_rows(
        context,
        "SELECT (SELECT count(*) FROM sign_in_codes), (SELECT count(*) FROM rate_limit_counters),"
        " (SELECT count(*) FROM auth_sessions)",
    ) == [expected_counts]
