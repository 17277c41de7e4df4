from datetime import UTC, datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from weirline.alarms.evaluation import AlarmChanges, PointAlarmState, evaluate_reading, get_breach_level

LOW, HIGH = 1.0, 5.0
START_AT = datetime(2027, 1, 1, tzinfo=UTC)

value_lists = st.lists(st.sampled_from([0.0, 0.9, LOW, 3.0, HIGH, 5.5, 6.0, 9.0]), max_size=30)


def evaluate_values(values):
    """Return the alarms that `values`, one a minute, create."""
    point = PointAlarmState(uuid4(), uuid4(), LOW, HIGH, in_range_count=0)
    changes = AlarmChanges()
    for index, value in enumerate(values):
        evaluate_reading(point, value, START_AT + timedelta(minutes=index), changes)
    return list(changes.created.values())


@pytest.mark.parametrize(
    ("value", "threshold", "expected_level"),
    [
        (3.6, 3, "warning"),
        (3.61, 3, "critical"),
        (-12, -10, "warning"),
        (-12.1, -10, "critical"),
        (0.01, 0, "critical"),
    ],
)
def test_level_depends_on_deviation_relative_to_threshold(value, threshold, expected_level):
    assert get_breach_level(value, threshold) == expected_level


@given(st.decimals(-100_000, 100_000, places=3), st.sampled_from(["0.8", "1.2"]))
def test_deviation_of_exactly_twenty_percent_is_warning(threshold, ratio):
    assert get_breach_level(float(threshold * Decimal(ratio)), float(threshold)) == "warning"


@given(value_lists)
def test_alarm_is_open_exactly_when_one_of_last_three_readings_breaches(values):
    open_count = sum(alarm.closed_at is None for alarm in evaluate_values(values))

    assert open_count == int(any(not LOW <= value <= HIGH for value in values[-3:]))


@given(value_lists)
def test_alarms_of_one_point_never_overlap(values):
    for earlier, later in pairwise(evaluate_values(values)):
        assert earlier.start_at < earlier.closed_at <= later.start_at


@given(value_lists)
def test_alarm_has_value_and_level_of_its_worst_reading(values):
    for alarm in evaluate_values(values):
        start_index = (alarm.start_at - START_AT).seconds // 60
        end_index = (alarm.closed_at - START_AT).seconds // 60 if alarm.closed_at else None
        worst_value = (max if alarm.kind == "high" else min)(values[start_index:end_index])
        assert (alarm.value, alarm.level) == (worst_value, get_breach_level(worst_value, alarm.threshold))
