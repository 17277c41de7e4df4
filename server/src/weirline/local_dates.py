"""Calendar dates in `Settings.timeZone`, and the UTC periods that they cover."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator

from weirline.schemas import check_year

ONE_DAY = timedelta(days=1)


LocalDate = Annotated[date, AfterValidator(check_year)]


@dataclass(frozen=True)
class Period:
    """`start_at` is inclusive and `end_at` is exclusive."""

    start_at: datetime
    end_at: datetime

    @property
    def duration(self) -> timedelta:
        return self.end_at - self.start_at


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)
