import asyncio
from datetime import timedelta

import pytest

from tests.support.assertions import assert_error
from tests.support.database import fetch_rows
from weirline.alarms.jobs import OFFLINE_ALARM_JOB
from weirline.app import create_app
from weirline.escalation import delivery
from weirline.escalation.jobs import DELIVERY_CLEANUP_JOB, ESCALATION_JOB
from weirline.scheduler import run_job


@pytest.fixture
async def undelivered_alarm(smtp_server, station, operator, escalate_after):
    """A critical alarm whose mail failed once. The SMTP server is up again."""
    smtp_server.stop_listening()
    await station.send_levels(7)
    await escalate_after()
    await smtp_server.start_listening()
    [alarm] = await operator.list_items("/alarms")
    return alarm


async def test_mail_is_delivered_once_after_outage(smtp_server, undelivered_alarm, operator, escalate_after):
    await escalate_after(minutes=1)
    await escalate_after(minutes=1)

    assert [message["To"] for message in smtp_server.messages] == [operator.email]


async def test_escalation_during_outage_gives_one_mail_per_person(
    smtp_server, undelivered_alarm, admin, operator, escalate_after
):
    smtp_server.stop_listening()
    for minutes in (15, 60, 60):
        await escalate_after(minutes=minutes)
    await smtp_server.start_listening()

    await escalate_after(minutes=1)

    assert sorted((message["To"], message["Subject"]) for message in smtp_server.messages) == [
        (address, "[Weirline] Critical: Level high at Riverside")
        for address in sorted([admin.email, operator.email])
    ]


async def test_pending_mail_survives_restart(context, clock, smtp_server, undelivered_alarm):
    clock.advance_time(timedelta(minutes=1))
    restarted_app = create_app(context.config, clock, smtp_server.create_sender(), jobs=[])

    async with restarted_app.router.lifespan_context(restarted_app):
        await run_job(restarted_app.state.context, ESCALATION_JOB)

    assert len(smtp_server.messages) == 1


async def test_alarm_acknowledged_during_outage_is_not_mailed(
    smtp_server, undelivered_alarm, operator, escalate_after
):
    await operator.fetch_json("POST", f"/alarms/{undelivered_alarm['id']}/acknowledge")

    await escalate_after(minutes=1)

    assert smtp_server.messages == []


async def test_alarm_closed_during_outage_ends_retries(undelivered_alarm, station, admin, escalate_after):
    await station.send_levels(3, 3, 3)

    await escalate_after(minutes=1)

    assert [item["status"] for item in await admin.list_items("/mail-deliveries")] == ["failed"]


async def test_user_unassigned_during_outage_is_not_mailed(
    smtp_server, undelivered_alarm, station, admin, escalate_after
):
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": []})

    await escalate_after(minutes=1)

    assert smtp_server.messages == []


async def test_admin_sees_failure(undelivered_alarm, admin):
    page = await admin.get_json("/mail-deliveries", failuresOnly=True)

    [failure] = page["items"]
    assert (page["retryingCount"], failure["status"], failure["userName"]) == (1, "retrying", "Operator")
    assert "Error connecting" in failure["error"]


async def test_timeline_shows_undelivered_mail_as_pending(undelivered_alarm, operator):
    [summary] = await operator.list_items(f"/alarms/{undelivered_alarm['id']}/mails")

    assert (summary["recipientNames"], summary["pendingNames"]) == ([], ["Operator"])


async def test_job_counts_as_healthy_during_outage(context, undelivered_alarm):
    assert await fetch_rows(context, "SELECT name FROM job_runs") == [(ESCALATION_JOB.name,)]


async def test_site_accepts_reports_while_smtp_is_slow(smtp_server, station, escalate_after):
    await station.send_levels(7)
    smtp_server.may_reply.clear()
    escalation = asyncio.create_task(escalate_after())
    await smtp_server.has_received_mail.wait()

    await station.send_levels(8)

    assert not escalation.done()
    smtp_server.may_reply.set()
    await escalation


async def test_unresponsive_smtp_server_times_out(monkeypatch, smtp_server, admin):
    monkeypatch.setattr(delivery, "SEND_TIMEOUT_S", 0.05)
    smtp_server.may_reply.clear()

    result = await admin.fetch_json("POST", "/mail-deliveries/test")

    assert (result["status"], result["error"]) == ("failed", "SMTP exchange timed out after 0.05 s")


async def test_40_sites_going_offline_give_one_digest_per_person(
    context, clock, factory, smtp_server, admin, escalate_after
):
    operators = [await factory.create_user(), await factory.create_user()]
    stations = [
        await factory.create_station(admin, f"Station {index}", [operators[index % 2]]) for index in range(40)
    ]
    await asyncio.gather(*(station.send_levels(3) for station in stations))
    clock.advance_time(timedelta(minutes=16))
    await run_job(context, OFFLINE_ALARM_JOB)

    for minutes in (0, 15, 1, 60):
        await escalate_after(minutes=minutes)

    assert sorted(
        (message["To"], message.get_content().count("Site offline")) for message in smtp_server.messages
    ) == sorted([(admin.email, 40), (operators[0].email, 20), (operators[1].email, 20)])


async def test_test_mail_goes_to_calling_admin(smtp_server, admin):
    result = await admin.fetch_json("POST", "/mail-deliveries/test")

    assert (result["status"], [message["To"] for message in smtp_server.messages]) == ("sent", [admin.email])


async def test_refused_test_mail_reports_server_reply(smtp_server, admin):
    smtp_server.reply = "554 Sender not allowed"

    result = await admin.fetch_json("POST", "/mail-deliveries/test")

    assert result["status"] == "failed"
    assert "Sender not allowed" in result["error"]


async def test_operator_cannot_send_test_mail(operator):
    assert_error(await operator.post("/mail-deliveries/test"), 403, "forbidden")


async def test_deliveries_are_deleted_after_30_days(context, clock, admin):
    await admin.fetch_json("POST", "/mail-deliveries/test")
    clock.advance_time(timedelta(days=31))

    await run_job(context, DELIVERY_CLEANUP_JOB)

    assert await fetch_rows(context, "SELECT id FROM mail_deliveries") == []
