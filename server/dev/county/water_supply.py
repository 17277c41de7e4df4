"""A storage tank and two variable-speed booster pumps that hold a constant pressure."""

from dev.county.definitions import Condition, DeviceDefinition, PointDefinition, Profile, get_device_state
from dev.county.signals import HOUR_S, Signals, interpolate
from weirline.ingestion.reports import Report


def simulate_water_supply(signals: Signals, condition: Condition) -> Report:
    refill = signals.compute_flow_cycle("tank", nominal_period_s=5 * HOUR_S, mean_duty_ratio=0.25)
    rotation = signals.compute_timer_cycle("rotation", period_s=16 * HOUR_S, duty_ratio=0.5)
    has_fault = condition.scenario == "pump_fault"
    is_pump1_on_duty = rotation.is_running and not has_fault
    is_pump1_running = condition.is_running("pump1", is_pump1_on_duty) and not has_fault
    is_pump2_running = condition.is_running("pump2", not is_pump1_on_duty)
    is_valve_open = condition.is_running(
        "inlet_valve", refill.is_running or condition.scenario == "high_level"
    )

    # Demand lowers the level until the inlet valve opens.
    level = condition.adjust_value("high_level", interpolate(2.4, 1.6, refill.fill_ratio), 3.5)
    pressure = condition.adjust_value("low_pressure", 0.44 - 0.015 * signals.flow_ratio, 0.22)
    outflow = signals.flow_ratio * (14 + signals.compute_variation("outflow", drift=2, noise=0.7))
    automatic_frequency = 33 + 0.5 * outflow + signals.compute_variation("frequency", drift=0.4, noise=0.2)
    automatic_frequency = condition.adjust_value("low_pressure", automatic_frequency, 50)
    frequency = max(
        condition.setpoints.get("pump1", automatic_frequency) if is_pump1_running else 0.0,
        condition.setpoints.get("pump2", automatic_frequency) if is_pump2_running else 0.0,
    )
    speed_ratio = frequency / automatic_frequency
    pressure += signals.compute_variation("pressure", drift=0.005, noise=0.003)

    return Report(
        readings={
            "level": level + signals.compute_variation("level", drift=0.05, noise=0.005),
            "pressure": pressure * speed_ratio,
            "outflow": outflow * speed_ratio,
            "frequency": frequency,
            "chlorine": 0.35 + signals.compute_variation("chlorine", drift=0.12, noise=0.008),
            "turbidity": 0.32 + signals.compute_variation("turbidity", drift=0.14, noise=0.015),
        },
        device_states={
            "pump1": get_device_state(is_pump1_running, has_fault=has_fault),
            "pump2": get_device_state(is_pump2_running),
            "inlet_valve": get_device_state(is_valve_open),
        },
    )


WATER_SUPPLY = Profile(
    site_type="water_supply",
    devices=(
        DeviceDefinition(
            "pump1", "1 号加压泵", "pump", controllable=True, min_set=0, max_set=50, setpoint_unit="Hz"
        ),
        DeviceDefinition(
            "pump2", "2 号加压泵", "pump", controllable=True, min_set=0, max_set=50, setpoint_unit="Hz"
        ),
        DeviceDefinition(
            "inlet_valve", "进水电动阀", "valve", controllable=True, min_set=0, max_set=100, setpoint_unit="%"
        ),
    ),
    points=(
        PointDefinition("level", "水箱液位", "m", decimal_count=2, low=0.8, high=2.8),
        PointDefinition("pressure", "供水压力", "MPa", decimal_count=3, low=0.3, high=0.55),
        PointDefinition("outflow", "供水流量", "m³/h", decimal_count=1, high=40),
        PointDefinition("frequency", "变频器频率", "Hz", decimal_count=1),
        PointDefinition("chlorine", "余氯", "mg/L", decimal_count=2, low=0.05, high=2),
        PointDefinition("turbidity", "浊度", "NTU", decimal_count=2, high=1),
    ),
    scenarios=("normal", "high_level", "pump_fault", "low_pressure", "silent"),
    simulate_process=simulate_water_supply,
)
