import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.config import SECRET_KEY
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from weirline.cli import cli
from weirline.migration import is_database_current

CREATE_ADMIN = ("create-admin", "--name", "Li Wei", "--email", "LI@example.com")


@pytest.fixture
def run_cli(context):
    """Run a command in a thread, since it starts its own event loop. A None value unsets a variable."""
    environment = {
        "DATABASE_URL": context.config.database_url,
        "SECRET_KEY": SECRET_KEY,
        "UPLOAD_DIRECTORY": str(context.config.upload_directory),
        "SMTP_HOST": "localhost",
        "MAIL_FROM": "noreply@example.com",
    }

    def run_command(*arguments, **overrides):
        return asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env=environment | overrides, catch_exceptions=False
        )

    return run_command


@pytest.fixture(autouse=True)
def forbid_serving(monkeypatch):
    monkeypatch.setattr("uvicorn.run", lambda *_args, **_kwargs: pytest.fail("The server was started."))


@pytest.fixture
async def empty_database_url(database_url):
    url = replace_database_name(database_url, f"weirline_test_{uuid4().hex[:12]}")
    await create_database_if_missing(url)
    yield url
    await drop_database(url)


def assert_failure(result, expected_text):
    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert expected_text in line


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "UPLOAD_DIRECTORY", "SMTP_HOST", "MAIL_FROM"])
async def test_missing_variable_stops_start_up_with_its_name(run_cli, name):
    assert_failure(await run_cli("serve", **{name: None}), f"{name} is not set")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "mysql://db"),
        ("SMTP_PORT", "smtp"),
        ("MAIL_FROM", "Weirline"),
    ],
)
async def test_invalid_variable_stops_start_up_with_its_name(run_cli, name, value):
    assert_failure(await run_cli("serve", **{name: value}), f"{name} is invalid")


async def test_malformed_database_url_is_reported_without_password(run_cli):
    result = await run_cli("migrate", DATABASE_URL="postgresql://localhost:secret/part@localhost/weirline")

    assert_failure(result, "DATABASE_URL")
    assert "secret" not in result.stderr


async def test_unreachable_database_gives_one_line(run_cli, tmp_path):
    result = await run_cli("migrate", DATABASE_URL=f"postgresql:///weirline?host={tmp_path}")

    assert_failure(result, "cannot use the database")


async def test_unmigrated_database_names_migrate_command(run_cli, empty_database_url):
    for arguments in (("serve",), CREATE_ADMIN, ("create-sign-in-code", "li@example.com")):
        assert_failure(await run_cli(*arguments, DATABASE_URL=empty_database_url), "weirline migrate")


async def test_migrate_is_repeatable(run_cli, empty_database_url):
    results = [await run_cli("migrate", DATABASE_URL=empty_database_url) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    assert await is_database_current(empty_database_url)


async def test_created_admin_signs_in_with_printed_code(run_cli, anonymous):
    await run_cli(*CREATE_ADMIN)
    code = (await run_cli("create-sign-in-code", "li@example.com")).stdout.strip()

    body = await anonymous.fetch_json("POST", "/auth/verify", {"identifier": "li@example.com", "code": code})

    assert (body["user"]["name"], body["user"]["role"]) == ("Li Wei", "admin")


async def test_printed_code_resets_wrong_attempt_limit(run_cli, anonymous, operator):
    for _ in range(20):
        await anonymous.post("/auth/verify", json={"identifier": operator.email, "code": "wrong"})

    code = (await run_cli("create-sign-in-code", operator.email)).stdout.strip()

    response = await anonymous.post("/auth/verify", json={"identifier": operator.email, "code": code})
    assert response.status_code == 200


async def test_duplicate_admin_is_refused(run_cli):
    await run_cli(*CREATE_ADMIN)

    assert_failure(await run_cli(*CREATE_ADMIN), "Another user has this e-mail address")


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (("create-admin", "--name", "Li", "--email", "li"), "valid e-mail address"),
        (("create-sign-in-code", "nobody@example.com"), "No active user"),
        (("create-sign-in-code", "nobody"), "valid e-mail address or phone number"),
    ],
)
async def test_invalid_argument_gives_one_line(run_cli, arguments, expected_text):
    assert_failure(await run_cli(*arguments), expected_text)
