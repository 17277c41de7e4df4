import asyncio
from datetime import timedelta

import httpx
import pytest

from dev.databases import replace_database_name
from tests.support.assertions import assert_error
from tests.support.database import hold_locks
from tests.support.factories import Factory
from weirline.app import create_app
from weirline.features import JOBS
from weirline.scheduler import Job, run_job, run_scheduled_job


@pytest.fixture(autouse=True)
async def completed_jobs(app, context):
    for job in JOBS:
        await run_job(context, job)
    app.state.jobs = JOBS
    yield
    app.state.jobs = []


async def test_health_is_ok_after_jobs_ran(anonymous):
    assert await anonymous.get_json("/health") == {"status": "ok"}


async def test_health_fails_when_jobs_are_overdue(clock, anonymous):
    clock.advance_time(timedelta(minutes=2))

    assert_error(await anonymous.get("/health"), 503, "jobs_overdue")


async def test_job_is_skipped_while_another_process_runs_it(context, clock, anonymous):
    clock.advance_time(timedelta(days=1))
    skipped_job = JOBS[0]

    async with hold_locks(context, "SELECT pg_advisory_xact_lock(hashtext(:name))", name=skipped_job.name):
        for job in JOBS:
            await run_job(context, job)

    assert (await anonymous.get("/health")).json()["message"].endswith(f": {skipped_job.name}.")


@pytest.mark.parametrize(("method", "url"), [("GET", "/health"), ("POST", "/gateway/reports")])
async def test_unusable_database_gives_503_with_retry_after(context, method, url):
    database_url = replace_database_name(context.config.database_url, "weirline_missing")
    config = context.config.model_copy(update={"database_url": database_url})
    app = create_app(config, context.clock, context.mail_sender)
    client = Factory(httpx.ASGITransport(app), app.state.context).create_client("wlk_key")

    response = await client.request(method, url)

    assert_error(response, 503, "unavailable")
    assert response.headers["Retry-After"] == "5"


async def test_job_that_hangs_is_cancelled(context, monkeypatch, caplog):
    async def wait_indefinitely(context, session):
        await asyncio.Future()

    monkeypatch.setattr("weirline.scheduler.JOB_TIMEOUT_S", 0.05)

    await asyncio.wait_for(run_scheduled_job(context, Job(wait_indefinitely, interval_s=1)), 5)

    assert "TimeoutError" in caplog.text


@pytest.mark.parametrize(("elapsed_s", "expected_run_count"), [(0, 1), (600, 2), (-600, 2)])
async def test_scheduled_job_is_skipped_only_right_after_a_run(context, clock, elapsed_s, expected_run_count):
    runs = []

    async def record_run(context, session):
        runs.append(session)

    job = Job(record_run, interval_s=600)
    await run_scheduled_job(context, job)
    clock.advance_time(timedelta(seconds=elapsed_s))
    await run_scheduled_job(context, job)

    assert len(runs) == expected_run_count
