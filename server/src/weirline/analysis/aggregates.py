"""The alarm figures that the analysis and the monthly report share."""

from collections import Counter

from sqlalchemy import ColumnElement, Double, func

from weirline.alarms.models import Alarm, AlarmLevel
from weirline.analysis.schemas import LevelCounts
from weirline.local_dates import Period

MEAN_TIME_TO_CLOSE_S = func.avg(func.extract("epoch", Alarm.closed_at - Alarm.start_at)).cast(Double)


def is_raised_in(period: Period) -> ColumnElement[bool]:
    return (Alarm.start_at >= period.start_at) & (Alarm.start_at < period.end_at)


def is_closed_in(period: Period) -> ColumnElement[bool]:
    return (Alarm.closed_at >= period.start_at) & (Alarm.closed_at < period.end_at)


def build_level_counts(counts: Counter[AlarmLevel]) -> LevelCounts:
    return LevelCounts(critical=counts["critical"], warning=counts["warning"], info=counts["info"])
