"""An equalization tank and a lift pump that feed an intermittently aerated reactor."""

from dataclasses import replace

from dev.county.definitions import Condition, DeviceDefinition, PointDefinition, Profile, get_device_state
from dev.county.signals import HOUR_S, Signals, interpolate
from weirline.ingestion.reports import Report

HJ212_CODES = {"oxygen": "w01009", "ph": "w01001", "ammonia": "w21003", "cod": "w01018"}
HJ212_FLOW_CODE = "w00000"


def simulate_station(signals: Signals, condition: Condition) -> Report:
    tank = signals.compute_flow_cycle("tank", nominal_period_s=4 * HOUR_S, mean_duty_ratio=0.45)
    aeration = signals.compute_timer_cycle("aeration", period_s=3 * HOUR_S, duty_ratio=0.65)
    has_fault = condition.scenario == "pump_fault"
    is_pumping = condition.is_running("lift_pump", tank.is_running or condition.scenario == "high_level")
    is_pumping = is_pumping and not has_fault
    is_aerating = condition.is_running("blower", aeration.is_running or condition.scenario == "low_oxygen")

    level = condition.adjust_value("high_level", interpolate(1.4, 2.6, tank.fill_ratio), 4.45)
    # Oxygen saturates during aeration, and is consumed while the blower is stopped.
    oxygen = interpolate(3.6, 1.9, aeration.fill_ratio**2)
    if "blower" in condition.run_overrides or "blower" in condition.setpoints:
        oxygen = interpolate(1.5, 3.6, condition.get_speed_ratio("blower") if is_aerating else 0)
    oxygen += signals.compute_variation("oxygen", drift=0.4, noise=0.03)
    oxygen_deficit = 0.88 + signals.compute_variation("oxygen_deficit", drift=0.04, noise=0.015)
    ph = condition.adjust_value("high_ph", 7.3 - 0.1 * aeration.fill_ratio, 9.5)
    ammonia = condition.adjust_value("high_ammonia", 2 + 1.2 * signals.flow_ratio, 10.8)
    outflow = 3.5 + 4 * signals.flow_ratio + signals.compute_variation("outflow", drift=0.8, noise=0.15)

    return Report(
        readings={
            "level": level + signals.compute_variation("level", drift=0.1, noise=0.01),
            "oxygen": condition.adjust_value("low_oxygen", oxygen, oxygen_deficit),
            "ph": ph + signals.compute_variation("ph", drift=0.25, noise=0.02),
            "ammonia": ammonia + signals.compute_variation("ammonia", drift=0.7, noise=0.05),
            "cod": 26 + 6 * signals.flow_ratio + signals.compute_variation("cod", drift=8, noise=0.6),
            "outflow": outflow,
        },
        device_states={
            "lift_pump": get_device_state(is_pumping, has_fault=has_fault),
            "blower": get_device_state(is_aerating),
            "dosing_pump": get_device_state(condition.is_running("dosing_pump", is_pumping)),
            "flow_meter": "running",
        },
    )


def simulate_hj212_station(signals: Signals, condition: Condition) -> Report:
    report = simulate_station(signals, condition)
    readings = {HJ212_CODES.get(code, code): value for code, value in report.readings.items()}
    readings[HJ212_FLOW_CODE] = readings.pop("outflow") * 1000 / HOUR_S  # m³/h to L/s
    return replace(report, readings=readings)


PROCESS_POINTS = (
    PointDefinition("level", "调节池液位", "m", decimal_count=2, low=0.5, high=3.5),
    PointDefinition("oxygen", "溶解氧", "mg/L", decimal_count=2, low=1, high=6, device_code="blower"),
    PointDefinition("ph", "出水 pH", "", decimal_count=2, low=6, high=9),
    PointDefinition("ammonia", "出水氨氮", "mg/L", decimal_count=2, high=8),
    PointDefinition("cod", "出水 COD", "mg/L", decimal_count=1, high=60),
)

WASTEWATER_STATION = Profile(
    site_type="wastewater_station",
    devices=(
        DeviceDefinition("lift_pump", "提升泵", "pump", controllable=True),
        DeviceDefinition(
            "blower", "曝气风机", "blower", controllable=True, min_set=0, max_set=50, setpoint_unit="Hz"
        ),
        DeviceDefinition(
            "dosing_pump",
            "PAC 加药泵",
            "dosing",
            controllable=True,
            min_set=0,
            max_set=20,
            setpoint_unit="L/h",
        ),
        DeviceDefinition("flow_meter", "电磁流量计", "meter"),
    ),
    points=(
        *PROCESS_POINTS,
        PointDefinition("outflow", "出水流量", "m³/h", decimal_count=1, high=15, device_code="flow_meter"),
    ),
    scenarios=("normal", "high_level", "pump_fault", "low_oxygen", "high_ammonia", "high_ph", "silent"),
    simulate_process=simulate_station,
)

# HJ 212 has no start or stop command, so no device is controllable.
HJ212_STATION = replace(
    WASTEWATER_STATION,
    devices=tuple(
        DeviceDefinition(device.code, device.name, device.kind) for device in WASTEWATER_STATION.devices
    ),
    points=(
        *(replace(point, code=HJ212_CODES.get(point.code, point.code)) for point in PROCESS_POINTS),
        PointDefinition(
            HJ212_FLOW_CODE, "出水流量", "L/s", decimal_count=2, high=4, device_code="flow_meter"
        ),
    ),
    simulate_process=simulate_hj212_station,
)
