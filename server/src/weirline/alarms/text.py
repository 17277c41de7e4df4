"""The user-facing wording of an alarm in Messages, mail and exports."""

from weirline.alarms.models import AlarmKind, AlarmLevel, AlarmStatus, SystemCloseNote
from weirline.localization import Language, LocalizedText, format_number

LEVEL_NAMES: dict[AlarmLevel, LocalizedText] = {
    "critical": LocalizedText(en="Critical", zh="严重"),
    "warning": LocalizedText(en="Warning", zh="警告"),
    "info": LocalizedText(en="Info", zh="提示"),
}
STATUS_NAMES: dict[AlarmStatus, LocalizedText] = {
    "active": LocalizedText(en="Unacknowledged", zh="待确认"),
    "acknowledged": LocalizedText(en="Acknowledged", zh="已确认"),
    "closed": LocalizedText(en="Closed", zh="已关闭"),
}
SYSTEM_CLOSE_NOTES: dict[SystemCloseNote, LocalizedText] = {
    "auto": LocalizedText(en="Cleared automatically", zh="已自动恢复"),
    "superseded": LocalizedText(en="Replaced by the opposite alarm", zh="已被反向报警取代"),
    "archived": LocalizedText(en="Closed when its source was deleted", zh="来源已删除，自动关闭"),
}
TITLES: dict[AlarmKind, LocalizedText] = {
    "high": LocalizedText(en="{name} high", zh="{name}过高"),
    "low": LocalizedText(en="{name} low", zh="{name}过低"),
    "device_fault": LocalizedText(en="{name} fault", zh="{name}故障"),
    "offline": LocalizedText(en="{name} not reporting", zh="{name}数据中断"),
}
SITE_OFFLINE_TITLE = LocalizedText(en="Site offline", zh="站点离线")
VALUE_AND_LIMIT = LocalizedText(en="{value}, limit {threshold}", zh="{value}，限值 {threshold}")


def render_alarm_title(kind: AlarmKind, subject_name: str | None, language: Language) -> str:
    """`subject_name` is the name of the alarm's point or device, and None for a site's offline alarm."""
    if subject_name is None:
        return SITE_OFFLINE_TITLE.render(language)
    return TITLES[kind].render(language, name=subject_name)


def render_breach(value: float, threshold: float, unit: str, language: Language) -> str:
    return VALUE_AND_LIMIT.render(
        language,
        value=f"{format_number(value)} {unit}".strip(),
        threshold=f"{format_number(threshold)} {unit}".strip(),
    )
