"""The UTC hours that hourly rollups cover."""

from datetime import UTC, datetime, timedelta

ONE_HOUR = timedelta(hours=1)


def floor_to_hour(time: datetime) -> datetime:
    return time.astimezone(UTC).replace(minute=0, second=0, microsecond=0)


def ceil_to_hour(time: datetime) -> datetime:
    return floor_to_hour(time + ONE_HOUR - timedelta.resolution)
