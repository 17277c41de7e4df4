"""The wording of alarm digests and the test mail."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from weirline.alarms.schemas import AlarmResponse
from weirline.alarms.text import LEVEL_NAMES, render_alarm_title, render_breach
from weirline.localization import Language, LocalizedText
from weirline.mail import Mail

MAX_LISTED_ALARM_COUNT = 100

SINGLE_SUBJECT = LocalizedText(en="[Weirline] {headline}", zh="【清堰】{headline}")
DIGEST_SUBJECT = LocalizedText(
    en="[Weirline] {alarm_count} alarms need attention", zh="【清堰】{alarm_count} 条报警待处理"
)
CRITICAL_SUFFIX = LocalizedText(en=" ({critical_count} critical)", zh="（{critical_count} 条严重）")
HEADLINE = LocalizedText(en="{level}: {title} at {site_name}", zh="{level}：{site_name} {title}")
UNACKNOWLEDGED = LocalizedText(en="Since {start_time}, not acknowledged", zh="{start_time} 发生，尚未确认")
UPGRADED = LocalizedText(
    en="Since {start_time}, became critical after {name} acknowledged it",
    zh="{start_time} 发生，{name}确认后升级为严重",
)
REMAINDER = LocalizedText(en="And {count} more, listed in the app.", zh="另有 {count} 条，请在应用中查看。")
FOOTER = LocalizedText(
    en="Open Alarms in Weirline to handle this. Times are in {time_zone}.",
    zh="请打开清堰的“报警”页处理。时间所用时区为 {time_zone}。",
)
TEST_SUBJECT = LocalizedText(en="[Weirline] Test e-mail", zh="【清堰】测试邮件")
TEST_BODY = LocalizedText(
    en="Weirline can send e-mail to this address. Alarm e-mails come from the same sender, "
    "so make sure that it is not filtered as spam.",
    zh="清堰可以向此邮箱发送邮件。报警邮件来自同一发件人，请确认不会被归入垃圾邮件。",
)


def render_headline(alarm: AlarmResponse, language: Language) -> str:
    return HEADLINE.render(
        language,
        level=LEVEL_NAMES[alarm.level].render(language),
        title=render_alarm_title(alarm.kind, alarm.point_name or alarm.device_name, language),
        site_name=alarm.site_name,
    )


def render_paragraph(alarm: AlarmResponse, language: Language, time_zone: ZoneInfo) -> str:
    lines = [render_headline(alarm, language)]
    if alarm.value is not None and alarm.threshold is not None:
        lines.append(render_breach(alarm.value, alarm.threshold, alarm.unit or "", language))
    state = UNACKNOWLEDGED if alarm.status == "active" else UPGRADED
    start_time = f"{alarm.start_at.astimezone(time_zone):%Y-%m-%d %H:%M}"
    lines.append(state.render(language, start_time=start_time, name=alarm.ack_by_name))
    return "\n".join(lines)


def render_subject(alarms: Sequence[AlarmResponse], language: Language) -> str:
    if len(alarms) == 1:
        return SINGLE_SUBJECT.render(language, headline=render_headline(alarms[0], language))
    subject = DIGEST_SUBJECT.render(language, alarm_count=len(alarms))
    if critical_count := sum(alarm.level == "critical" for alarm in alarms):
        subject += CRITICAL_SUFFIX.render(language, critical_count=critical_count)
    return subject


def render_digest(
    recipient: str, alarms: Sequence[AlarmResponse], language: Language, time_zone: ZoneInfo
) -> Mail:
    paragraphs = [render_paragraph(alarm, language, time_zone) for alarm in alarms[:MAX_LISTED_ALARM_COUNT]]
    if len(alarms) > MAX_LISTED_ALARM_COUNT:
        paragraphs.append(REMAINDER.render(language, count=len(alarms) - MAX_LISTED_ALARM_COUNT))
    paragraphs.append(FOOTER.render(language, time_zone=time_zone.key))
    return Mail(recipient, render_subject(alarms, language), "\n\n".join(paragraphs))


def render_test_mail(recipient: str, language: Language) -> Mail:
    return Mail(recipient, TEST_SUBJECT.render(language), TEST_BODY.render(language))
