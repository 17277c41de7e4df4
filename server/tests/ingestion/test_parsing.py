import json
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from weirline.errors import ApiError
from weirline.ingestion.parsing import parse_reports

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3),
    max_leaves=5,
)


def parse_one(raw_report):
    [report] = parse_reports(json.dumps(raw_report).encode())
    return report


@pytest.mark.parametrize(
    ("raw_value", "expected"), [("42.0", 42), (" -1.5e2 ", -150), ("６．５", 6.5), (0, 0), (1e15, 1e15)]
)
def test_number_or_numeric_string_is_a_reading(raw_value, expected):
    assert parse_one({"readings": {"level": raw_value}}).readings == {"level": expected}


@pytest.mark.parametrize(
    "raw_value",
    ["", "6,5", "1_000", "0x10", "6 m", "10³", "NaN", float("nan"), float("inf"), 10**400, True, [1]],
)
def test_non_numeric_value_is_rejected(raw_value):
    assert parse_one({"readings": {"level": raw_value}}).rejected_items == [("level", "invalid_value")]


def test_magnitude_above_limit_is_rejected():
    assert parse_one({"readings": {"level": -2e15}}).rejected_items == [("level", "value_too_large")]


def test_null_is_skipped():
    report = parse_one({"readings": {"level": None}, "deviceStates": {"pump1": None}})

    assert (report.readings, report.device_states, report.rejected_items) == ({}, {}, [])


@pytest.mark.parametrize(
    ("raw_report", "expected_item"),
    [
        ({"readings": {"level": 3}, "time": 1}, ("time", "unknown_field")),
        ({"readings": [3]}, (None, "invalid_report")),
        ({"at": "2027-01-10"}, (None, "invalid_time")),
        ({"at": "01/10/2027 10:00"}, (None, "invalid_time")),
        ({"at": "2027-02-30T10:00:00Z"}, (None, "invalid_time")),
        ({"at": 1e300}, (None, "invalid_time")),
        ({"deviceStates": {"pump1": 1}}, ("pump1", "invalid_state")),
    ],
)
def test_malformed_report_names_reason(raw_report, expected_item):
    report = parse_one(raw_report)

    assert (report.readings, report.rejected_items) == ({}, [expected_item])


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b"", 400, id="empty"),
        pytest.param(b"\xff", 400, id="binary"),
        pytest.param(b"[" * 100_000, 400, id="deep"),
        pytest.param(b"3", 422, id="scalar"),
        pytest.param(json.dumps([{}] * 1001).encode(), 413, id="reports"),
        pytest.param(json.dumps({"readings": dict.fromkeys(range(20_001), 1)}).encode(), 413, id="readings"),
    ],
)
def test_unusable_body_is_refused(body, expected_status):
    with pytest.raises(ApiError) as error:
        parse_reports(body)

    assert error.value.status_code == expected_status


def test_request_at_both_limits_is_accepted():
    body = json.dumps([{"at": 1_800_000_000, "readings": dict.fromkeys(range(20), 1)}] * 1000)

    assert sum(len(report.readings) for report in parse_reports(body.encode())) == 20_000


@given(st.floats(-1e15, 1e15))
def test_number_and_its_string_give_same_reading(value):
    assert parse_one({"readings": {"a": value, "b": repr(value)}}).readings == {"a": value, "b": value}


@given(st.integers(1_500_000_000_000, 2_500_000_000_000))
def test_all_time_formats_give_same_instant(epoch_ms):
    expected = EPOCH + timedelta(milliseconds=epoch_ms)

    for raw_time in (epoch_ms, str(epoch_ms), epoch_ms / 1000, expected.isoformat()):
        assert parse_one({"at": raw_time}).at == expected


@given(json_values)
def test_arbitrary_item_does_not_affect_other_items(raw_value):
    report = parse_one({"readings": {"other": raw_value, "level": 3}, "deviceStates": {"pump1": raw_value}})

    assert report.readings["level"] == 3


@given(json_values | st.dictionaries(st.sampled_from(["at", "readings", "deviceStates"]), json_values))
def test_arbitrary_report_does_not_affect_other_reports(raw_report):
    body = json.dumps([raw_report, {"at": 1_800_000_000, "readings": {"level": 3}}])

    assert parse_reports(body.encode())[1].readings == {"level": 3}
