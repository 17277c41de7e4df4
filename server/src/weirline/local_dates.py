"""Calendar dates in `Settings.timeZone`, and the UTC periods that they cover."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator

from weirline.errors import InvalidValueError
from weirline.schemas import YEAR_OUT_OF_RANGE

ONE_DAY = timedelta(days=1)


def check_year(day: date) -> date:
    if not 2000 <= day.year < 2200:
        raise InvalidValueError(YEAR_OUT_OF_RANGE)
    return day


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
