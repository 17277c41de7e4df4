import pytest

from tests.support.hj212 import build_frame, parse_stream
from weirline.hj212.reports import ReportBuilder


def build_reports(*encoded_frames):
    builder = ReportBuilder()
    return [builder.build_report(frame) for frame in parse_stream(b"".join(encoded_frames))]


def build_report(parameter_text, **header):
    [report] = build_reports(build_frame(parameter_text, **header))
    return report


def build_packet(packet_number, parameter_text):
    return build_frame(parameter_text, Flag="7", PNUM="2", PNO=str(packet_number))


@pytest.mark.parametrize("flag_field", ["", ",011-Flag=N", ",011-Flag=T", ",011-Flag=n", ",011-Flag="])
def test_measurement_becomes_reading(flag_field):
    assert build_report(f"011-Rtd=20.5{flag_field}").readings == {"011": 20.5}


@pytest.mark.parametrize(
    ("flag", "expected_reason"),
    [
        ("F", "flag_stopped"),
        ("M", "flag_maintenance"),
        ("S", "flag_manual"),
        ("D", "flag_fault"),
        ("C", "flag_calibration"),
        ("B", "flag_communication"),
        ("X", "flag_unknown"),
    ],
)
def test_flagged_value_is_rejected(flag, expected_reason):
    report = build_report(f"011-Rtd=0.00,011-Flag={flag};060-Rtd=1.2")

    assert (report.readings, report.rejected_items) == ({"060": 1.2}, [("011", expected_reason)])


def test_fault_flag_prevails_over_repeated_normal_flag():
    assert build_report("01-Rtd=0,01-Flag=D;01-ZsRtd=0,01-Flag=N").readings == {}


def test_non_numeric_value_is_rejected():
    assert build_report("011-Rtd=NaN").rejected_items == [("011", "invalid_value")]


def test_equipment_states_are_mapped():
    report = build_report("SB1-RS=0;SB2-RS=1;SB3-RS=4;pump-4-RS=3", CN="2021")

    assert report.device_states == {"SB1": "stopped", "SB2": "running", "SB3": "fault", "pump-4": "unknown"}


@pytest.mark.parametrize("data_time", ["20270110081530", "20270110081530000"])
def test_data_time_is_naive(data_time):
    assert build_report(f"DataTime={data_time}").at.isoformat() == "2027-01-10T08:15:30"


@pytest.mark.parametrize("data_time", ["20271310081530", "202701100815", "00000000000000"])
def test_invalid_data_time_rejects_report(data_time):
    report = build_report(f"DataTime={data_time};011-Rtd=1")

    assert (report.readings, report.rejected_items) == ({}, [(None, "invalid_time")])


@pytest.mark.parametrize("command", ["2051", "2061", "2031", "2041", "9015", "8013"])
def test_other_commands_are_not_reports(command):
    assert build_report("011-Rtd=1", CN=command) is None


def test_later_packet_takes_time_of_first():
    first, second = build_reports(
        build_packet(1, "DataTime=20270110081530;011-Rtd=1"), build_packet(2, "060-Rtd=2")
    )

    assert (second.at, second.readings) == (first.at, {"060": 2})


def test_packet_does_not_take_time_of_earlier_message():
    *_, orphan = build_reports(
        build_packet(1, "DataTime=20270110081530"), build_packet(2, "060-Rtd=2"), build_packet(2, "060-Rtd=3")
    )

    assert orphan.rejected_items == [(None, "missing_time")]
