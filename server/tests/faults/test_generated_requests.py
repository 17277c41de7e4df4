"""Schemathesis generates valid and invalid requests for every route in the OpenAPI document."""

import asyncio
import sys

# The first would wait, and the second would end the session of the run.
EXCLUDED_OPERATION_IDS = ["poll_commands", "sign_out"]


async def run_schemathesis(server, caller, working_directory, *arguments):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli"),
        *("run", f"{server.url}/openapi.json", f"--header=Authorization: Bearer {caller.token}"),
        *("--checks=not_a_server_error", "--phases=coverage,fuzzing", "--mode=all", "--max-examples=10"),
        *("--seed=1", "--generation-database=none", "--suppress-health-check=all", "--no-color"),
        *(f"--exclude-operation-id={operation_id}" for operation_id in EXCLUDED_OPERATION_IDS),
        *arguments,
        cwd=working_directory,
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


async def test_generated_user_requests_cause_no_server_error(server, admin, operator, station, tmp_path):
    await station.send_levels(6)
    [alarm] = await admin.list_items("/alarms")
    ids = {
        "alarm_id": alarm["id"],
        "device_id": station.device_id,
        "point_id": station.point_id,
        "site_id": station.id,
        "user_id": operator.id,
    }
    parameters = "".join(f'"path.{name}" = "{value}"\n' for name, value in ids.items())
    (tmp_path / "schemathesis.toml").write_text(f"[parameters]\n{parameters}")

    # A deletion would turn every later request for that record into a 404.
    exit_status, output = await run_schemathesis(
        server, admin, tmp_path, "--exclude-method=DELETE", "--exclude-tag=gateway"
    )

    assert exit_status == 0, output


async def test_generated_gateway_requests_cause_no_server_error(server, station, tmp_path):
    exit_status, output = await run_schemathesis(server, station.gateway, tmp_path, "--include-tag=gateway")

    assert exit_status == 0, output
