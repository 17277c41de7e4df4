"""The periods in which a site departs from the normal scenario. Ingestion turns them into alarms."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dev.county.definitions import Condition, Scenario

RAMP_DURATION = timedelta(minutes=20)
# Long enough for the ramp and the next report, so that the alarm is open by then.
ACKNOWLEDGMENT_DELAY = timedelta(minutes=36)
# A level, pressure or ammonia reading at this severity is out of range but not critical.
MILD = 0.78
FULL = 1.0

# Columns: days ago, local start hour, duration in minutes, site key, scenario, peak severity, close note.
# An alarm with a note is acknowledged and closed by the site's operator; the others close automatically.
PAST_INCIDENTS: tuple[tuple[int, float, int, str, Scenario, float, str | None], ...] = (
    (29, 7.6, 80, "hedong", "high_level", MILD, None),
    (28, 10.2, 150, "nanmen", "pump_fault", FULL, "叶轮被杂物缠绕，清理后试运行正常。"),
    (27, 14.4, 110, "hehua", "low_oxygen", FULL, None),
    (26, 2.3, 95, "zhuling", "silent", FULL, None),
    (25, 19.1, 70, "hedong", "high_level", MILD, None),
    (25, 8.8, 130, "huayuan", "low_pressure", FULL, "泵腔进气，排气后供水压力恢复。"),
    (23, 9.5, 240, "shuangxi", "high_ammonia", MILD, "已加大曝气量和回流比，复测氨氮达标。"),
    (22, 13.2, 90, "shiqiao", "high_ph", FULL, None),
    (21, 18.7, 85, "hedong", "high_level", MILD, None),
    (20, 11.1, 190, "chayuan", "pump_fault", FULL, "提升泵热继电器跳闸，复位并紧固接线。"),
    (19, 15.6, 120, "hehua", "low_oxygen", FULL, "清洗溶解氧探头并重新标定。"),
    (18, 14.1, 210, "hedong", "high_level", FULL, "暴雨来水量大，加装临时泵抽排后液位回落。"),
    (18, 14.6, 150, "xigang", "high_level", FULL, None),
    (18, 15.2, 120, "tangpu", "high_level", MILD, None),
    (18, 15.4, 170, "shiqiao", "high_level", MILD, None),
    (18, 16.3, 840, "zhuling", "silent", FULL, None),
    (17, 8.2, 100, "nanmen", "high_level", MILD, None),
    (16, 19.4, 65, "yunxi", "low_pressure", MILD, None),
    (15, 7.9, 75, "hedong", "high_level", MILD, None),
    (14, 9.3, 260, "qingshan", "pump_fault", FULL, "变频器过热保护，已更换散热风扇。"),
    (13, 12.7, 140, "hehua", "low_oxygen", FULL, None),
    (12, 10.4, 160, "shiqiao", "high_ph", FULL, "pH 电极漂移，用标准缓冲液校准后正常。"),
    (11, 8.1, 125, "hedong", "high_level", FULL, "进水格栅堵塞，已清渣，液位恢复正常。"),
    (10, 9.7, 300, "tangpu", "silent", FULL, "供电线路计划检修，送电后通讯恢复。"),
    (9, 20.2, 60, "huayuan", "low_pressure", MILD, None),
    (8, 16.5, 180, "chayuan", "high_ammonia", MILD, None),
    (8, 19.3, 70, "hedong", "high_level", MILD, None),
    (6, 7.7, 80, "hedong", "high_level", MILD, None),
    (6, 13.4, 130, "hehua", "low_oxygen", FULL, "风机滤网积灰，更换滤网后风量恢复。"),
    (6, 19.6, 65, "huayuan", "low_pressure", MILD, None),
    (5, 10.8, 170, "xigang", "pump_fault", FULL, "机械密封漏水报警，已更换密封件。"),
    (5, 15.1, 90, "shiqiao", "high_ph", FULL, None),
    (4, 8.3, 160, "hedong", "high_level", FULL, "降雨导致进水增加，现场值守至液位回落。"),
    (4, 8.9, 110, "nanmen", "high_level", MILD, None),
    (4, 9.6, 140, "chayuan", "high_level", MILD, None),
    (4, 11.2, 200, "shuangxi", "high_ammonia", FULL, "雨后进水冲击，调低进水量后氨氮回落。"),
    (4, 18.8, 75, "hedong", "high_level", MILD, None),
    (3, 3.4, 70, "zhuling", "silent", FULL, None),
    (3, 14.2, 105, "yunxi", "high_level", MILD, "进水阀关闭不严，已调整阀门限位。"),
    (3, 16.6, 115, "hehua", "low_oxygen", FULL, None),
    (2, 9.1, 135, "hedong", "pump_fault", FULL, "1 号泵过载跳闸，复位后电流正常，继续观察。"),
    (2, 19.2, 80, "hedong", "high_level", MILD, None),
    (1, 7.4, 60, "huayuan", "low_pressure", MILD, None),
    (1, 10.6, 145, "shiqiao", "pump_fault", FULL, "浮球开关卡住，清理后提升泵恢复运行。"),
    (1, 13.3, 100, "hehua", "low_oxygen", FULL, None),
)


@dataclass(frozen=True)
class Incident:
    site_key: str
    scenario: Scenario
    start_at: datetime
    # None if the incident continues into the simulator's initial scenario.
    end_at: datetime | None = None
    peak_severity: float = FULL
    is_acknowledged: bool = False
    close_note: str | None = None

    def is_active(self, at: datetime) -> bool:
        return self.start_at <= at and (self.end_at is None or at < self.end_at)

    def compute_condition(self, at: datetime) -> Condition:
        """Return the condition at `at`. The severity ramps up after start_at and down before end_at."""
        ramp_ratio = min(1.0, (at - self.start_at) / RAMP_DURATION)
        if self.end_at is not None:
            ramp_ratio = min(ramp_ratio, (self.end_at - at) / RAMP_DURATION)
        return Condition(self.scenario, self.peak_severity * ramp_ratio)


def create_incidents(now: datetime, time_zone: ZoneInfo) -> list[Incident]:
    """Return all incidents in order of start_at."""
    midnight = now.astimezone(time_zone).replace(hour=0, minute=0, second=0, microsecond=0)
    incidents = [
        # A gap in the 24 h trend.
        Incident("hedong", "silent", now - timedelta(hours=14), end_at=now - timedelta(hours=12.5)),
        Incident("zhuling", "silent", now - timedelta(hours=2)),
        Incident("hehua", "low_oxygen", now - timedelta(minutes=112)),
        Incident("hedong", "pump_fault", now - timedelta(minutes=66), is_acknowledged=True),
        Incident("hedong", "pump_fault_high_level", now - timedelta(minutes=28)),
    ]
    for days_ago, hour, duration_min, site_key, scenario, severity, note in PAST_INCIDENTS:
        start_at = midnight + timedelta(days=-days_ago, hours=hour)
        end_at = start_at + timedelta(minutes=duration_min)
        incidents.append(
            Incident(
                site_key,
                scenario,
                start_at,
                end_at,
                severity,
                is_acknowledged=note is not None,
                close_note=note,
            )
        )
    return sorted(incidents, key=lambda incident: incident.start_at)
