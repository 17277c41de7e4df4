"""A wet well that two alternating pumps draw down."""

from dev.county.definitions import Condition, DeviceDefinition, PointDefinition, Profile, get_device_state
from dev.county.signals import HOUR_S, Signals, interpolate
from weirline.ingestion.reports import Report


def simulate_pump_room(signals: Signals, condition: Condition) -> Report:
    cycle = signals.compute_flow_cycle("wet_well", nominal_period_s=2.5 * HOUR_S, mean_duty_ratio=0.4)
    has_fault = condition.scenario in ("pump_fault", "pump_fault_high_level")
    is_level_high = condition.scenario in ("high_level", "pump_fault_high_level")
    is_pumping = cycle.is_running or is_level_high
    is_pump1_on_duty = not has_fault and cycle.index % 2 == 0
    is_pump1_running = condition.is_running("pump1", is_pumping and is_pump1_on_duty) and not has_fault
    is_pump2_running = condition.is_running("pump2", is_pumping and not is_pump1_on_duty)
    pump1_speed = 1.0 if is_pump1_running else 0.0
    pump2_speed = condition.get_speed_ratio("pump2") if is_pump2_running else 0.0

    level = interpolate(1.5, 3.5, cycle.fill_ratio)
    if is_level_high:
        level = interpolate(level, 6.5, condition.severity)
    level += signals.compute_variation("level", drift=0.15, noise=0.015)
    # A higher level reduces the static head, which increases flow and motor current.
    outflow = 36 + 1.6 * level + signals.compute_variation("outflow", drift=2, noise=0.6)
    current = 7.6 + 0.09 * outflow + signals.compute_variation("current", drift=0.3, noise=0.1)
    pressure = interpolate(0.12, 0.21, max(pump1_speed, pump2_speed))
    pressure += signals.compute_variation("pressure", drift=0.008, noise=0.003)

    fan_cycle = signals.compute_timer_cycle("fan", period_s=6 * HOUR_S, duty_ratio=0.1)
    return Report(
        readings={
            "level": level,
            "outflow": outflow * (pump1_speed + pump2_speed),
            "pressure": pressure,
            "pump1_current": current * pump1_speed,
            "pump2_current": current * pump2_speed,
        },
        device_states={
            "pump1": get_device_state(is_pump1_running, has_fault=has_fault),
            "pump2": get_device_state(is_pump2_running),
            "fan": get_device_state(fan_cycle.is_running),
        },
    )


PUMP_ROOM = Profile(
    site_type="pump_room",
    devices=(
        DeviceDefinition("pump1", "1 号泵", "pump", controllable=True),
        DeviceDefinition(
            "pump2", "2 号泵", "pump", controllable=True, min_set=0, max_set=50, setpoint_unit="Hz"
        ),
        DeviceDefinition("fan", "通风机", "blower"),
    ),
    points=(
        PointDefinition("level", "集水井液位", "m", decimal_count=2, low=0.5, high=5),
        PointDefinition("outflow", "出水流量", "m³/h", decimal_count=1, high=90),
        PointDefinition("pressure", "出口压力", "MPa", decimal_count=3, low=0.08, high=0.4),
        PointDefinition("pump1_current", "1 号泵电流", "A", decimal_count=1, high=15, device_code="pump1"),
        PointDefinition("pump2_current", "2 号泵电流", "A", decimal_count=1, high=15, device_code="pump2"),
    ),
    scenarios=("normal", "high_level", "pump_fault", "pump_fault_high_level", "silent"),
    simulate_process=simulate_pump_room,
)
