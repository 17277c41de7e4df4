from datetime import timedelta

from tests.support.assertions import assert_error
from tests.support.times import build_level_report

WARNING_LEVEL = 5.5
CRITICAL_LEVEL = 7


def get_recipients(mails):
    return sorted(mail.recipient for mail in mails)


async def acknowledge_open_alarm(user):
    [alarm] = await user.list_items("/alarms")
    await user.fetch_json("POST", f"/alarms/{alarm['id']}/acknowledge")


async def test_critical_alarm_is_mailed_to_operators_at_once(station, operator, escalate_after):
    await station.send_levels(CRITICAL_LEVEL)

    [mail] = await escalate_after()

    assert (mail.recipient, mail.subject) == (operator.email, "[Weirline] Critical: Level high at Riverside")
    assert "7 m, limit 5 m" in mail.body


async def test_mail_is_in_language_of_recipient(station, operator, escalate_after):
    await operator.fetch_json("PATCH", "/me", {"language": "zh"})
    await station.send_levels(CRITICAL_LEVEL)

    [mail] = await escalate_after()

    assert mail.subject == "【清堰】严重：Riverside Level过高"


async def test_critical_alarm_is_not_repeated_before_escalation(station, escalate_after):
    await station.send_levels(CRITICAL_LEVEL)
    await escalate_after()

    assert await escalate_after(minutes=14) == []


async def test_admins_are_mailed_at_once_if_no_operator_has_email(factory, admin, escalate_after):
    phone_operator = await factory.create_user(email=None, phone="13800138000")
    station = await factory.create_station(admin, operators=[phone_operator])
    await station.send_levels(CRITICAL_LEVEL)

    assert get_recipients(await escalate_after()) == [admin.email]


async def test_warning_is_not_mailed_before_escalation(station, escalate_after):
    await station.send_levels(WARNING_LEVEL)

    assert await escalate_after(minutes=14) == []


async def test_unacknowledged_warning_reaches_site_operators_and_admins(
    factory, station, admin, operator, escalate_after
):
    await factory.create_user(name="Unassigned")
    await station.send_levels(WARNING_LEVEL)

    assert get_recipients(await escalate_after(minutes=15)) == sorted([admin.email, operator.email])


async def test_escalation_follows_setting(station, admin, escalate_after):
    await admin.fetch_json("PATCH", "/settings", {"escalateAfterMin": 5})
    await station.send_levels(WARNING_LEVEL)

    assert len(await escalate_after(minutes=5)) == 2


async def test_acknowledged_alarm_is_not_escalated(station, operator, escalate_after):
    await station.send_levels(WARNING_LEVEL)
    await acknowledge_open_alarm(operator)

    assert await escalate_after(minutes=15) == []


async def test_warning_gets_no_reminder(station, escalate_after):
    await station.send_levels(WARNING_LEVEL)
    await escalate_after(minutes=15)

    assert await escalate_after(hours=2) == []


async def test_critical_alarm_is_mailed_again_hourly(station, escalate_after):
    await station.send_levels(CRITICAL_LEVEL)
    await escalate_after(minutes=15)

    mail_counts = [len(await escalate_after(minutes=30)) for _ in range(4)]

    assert mail_counts == [0, 2, 0, 2]


async def test_acknowledgment_ends_reminders(station, operator, escalate_after):
    await station.send_levels(CRITICAL_LEVEL)
    await escalate_after(minutes=15)
    await acknowledge_open_alarm(operator)

    assert await escalate_after(hours=1) == []


async def test_upgrade_of_acknowledged_warning_is_mailed_despite_slow_gateway_clock(
    clock, station, operator, escalate_after
):
    gateway_time = clock.get_time() - timedelta(minutes=3)
    await station.send_reports(build_level_report(gateway_time, WARNING_LEVEL))
    await acknowledge_open_alarm(operator)
    await station.send_reports(build_level_report(gateway_time + timedelta(seconds=10), CRITICAL_LEVEL))

    [mail] = await escalate_after()

    assert "became critical after Operator acknowledged it" in mail.body


async def test_upgrade_acknowledged_before_sending_is_not_mailed(station, operator, escalate_after):
    await station.send_levels(WARNING_LEVEL, CRITICAL_LEVEL)
    await acknowledge_open_alarm(operator)

    assert await escalate_after() == []


async def test_user_gets_at_most_one_digest_a_minute(factory, station, admin, operator, escalate_after):
    await station.send_levels(CRITICAL_LEVEL)
    await escalate_after()
    for name in ("Hilltop", "Lakeside"):
        other_station = await factory.create_station(admin, name, [operator])
        await other_station.send_levels(CRITICAL_LEVEL)

    assert await escalate_after(seconds=20) == []
    [mail] = await escalate_after(seconds=40)
    assert mail.subject == "[Weirline] 2 alarms need attention (2 critical)"


async def test_alarms_that_start_within_a_minute_are_escalated_together(
    clock, factory, station, admin, operator, escalate_after
):
    other_station = await factory.create_station(admin, "Hilltop", [operator])
    await station.send_levels(WARNING_LEVEL)
    clock.advance_time(timedelta(seconds=40))
    await other_station.send_levels(WARNING_LEVEL)

    assert await escalate_after(minutes=14, seconds=25) == []
    mails = await escalate_after(seconds=35)
    assert [mail.subject for mail in mails] == ["[Weirline] 2 alarms need attention"] * 2


async def test_timeline_names_recipients_by_reason(station, operator, escalate_after):
    await station.send_levels(CRITICAL_LEVEL)
    for minutes in (0, 15, 60, 60):
        await escalate_after(minutes=minutes)
    [alarm] = await operator.list_items("/alarms")

    summaries = await operator.list_items(f"/alarms/{alarm['id']}/mails")

    assert [(item["reason"], item["recipientNames"], item["sentCount"]) for item in summaries] == [
        ("critical", ["Operator"], 1),
        ("unacknowledged", ["Admin", "Operator"], 1),
        ("reminder", ["Admin", "Operator"], 2),
    ]


async def test_timeline_is_hidden_from_unassigned_operator(factory, station, operator):
    await station.send_levels(CRITICAL_LEVEL)
    [alarm] = await operator.list_items("/alarms")
    unassigned_operator = await factory.create_user()

    assert_error(await unassigned_operator.get(f"/alarms/{alarm['id']}/mails"), 404, "alarm_not_found")
