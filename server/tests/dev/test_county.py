from datetime import UTC, datetime, timedelta

import pytest

from dev.county.definitions import Condition
from dev.county.sites import SITES

START_AT = datetime(2027, 1, 1, tzinfo=UTC)
SAMPLE_TIMES = [START_AT + index * timedelta(minutes=97) for index in range(400)]

for_each_site = pytest.mark.parametrize("site", SITES, ids=lambda site: site.key)


def compute_reports(site, scenario):
    return [site.compute_report(at, Condition(scenario)) for at in SAMPLE_TIMES]


def find_out_of_range_codes(site, report):
    return [
        point.code
        for point in site.profile.points
        if (point.low is not None and report.readings[point.code] < point.low)
        or (point.high is not None and report.readings[point.code] > point.high)
    ]


@for_each_site
def test_normal_scenario_stays_in_range(site):
    for report in compute_reports(site, "normal"):
        assert find_out_of_range_codes(site, report) == []


@for_each_site
def test_high_level_scenario_puts_only_the_level_out_of_range(site):
    for report in compute_reports(site, "high_level"):
        assert find_out_of_range_codes(site, report) == ["level"]


@for_each_site
def test_pump_fault_scenario_reports_one_faulty_device(site):
    for report in compute_reports(site, "pump_fault"):
        assert list(report.device_states.values()).count("fault") == 1


def test_same_site_and_time_give_the_same_report():
    assert compute_reports(SITES[0], "normal") == compute_reports(SITES[0], "normal")
