from datetime import datetime, timedelta

from weirline.sites.models import SiteStatus


def is_offline(last_report_at: datetime | None, offline_after: timedelta, now: datetime) -> bool:
    return last_report_at is None or now - last_report_at > offline_after


def get_site_status(
    last_report_at: datetime | None, open_alarm_count: int, offline_after: timedelta, now: datetime
) -> SiteStatus:
    if is_offline(last_report_at, offline_after, now):
        return "offline"
    return "alarm" if open_alarm_count else "online"
