from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

from dev.county.signals import Signals, interpolate
from weirline.devices.models import DeviceKind, DeviceState
from weirline.hj212.schemas import Hj212Credentials
from weirline.ingestion.reports import Report
from weirline.sites.models import SiteType

NOMINAL_FREQUENCY_HZ = 50

Scenario = Literal[
    "normal",
    "high_level",
    "pump_fault",
    "pump_fault_high_level",
    "low_oxygen",
    "high_ammonia",
    "high_ph",
    "low_pressure",
    "silent",
]


@dataclass(frozen=True)
class DeviceDefinition:
    code: str
    name: str
    kind: DeviceKind
    controllable: bool = False
    min_set: float | None = None
    max_set: float | None = None
    setpoint_unit: str | None = None


@dataclass(frozen=True)
class PointDefinition:
    code: str
    name: str
    unit: str
    decimal_count: int
    low: float | None = None
    high: float | None = None
    device_code: str | None = None


@dataclass(frozen=True)
class Condition:
    scenario: Scenario
    # From 0 (normal readings) to 1 (the scenario's full effect).
    severity: float = 1.0
    # What remote commands changed, by device code. Other devices follow their automatic control.
    run_overrides: Mapping[str, bool] = field(default_factory=dict)
    setpoints: Mapping[str, float] = field(default_factory=dict)

    def is_running(self, device_code: str, is_running_automatically: bool) -> bool:
        return self.run_overrides.get(device_code, is_running_automatically)

    def get_speed_ratio(self, device_code: str) -> float:
        """Return the commanded drive frequency relative to the nominal one."""
        return self.setpoints.get(device_code, NOMINAL_FREQUENCY_HZ) / NOMINAL_FREQUENCY_HZ

    def adjust_value(self, scenario: Scenario, normal_value: float, abnormal_value: float) -> float:
        """Move `normal_value` toward `abnormal_value` if `scenario` is the current one."""
        if scenario != self.scenario:
            return normal_value
        return interpolate(normal_value, abnormal_value, self.severity)


@dataclass(frozen=True)
class Profile:
    """The equipment and behaviour that sites of one design share."""

    site_type: SiteType
    devices: tuple[DeviceDefinition, ...]
    points: tuple[PointDefinition, ...]
    scenarios: tuple[Scenario, ...]
    # Returns unrounded readings for at least the codes in `points`.
    simulate_process: Callable[[Signals, Condition], Report]


@dataclass(frozen=True)
class SiteDefinition:
    key: str
    name: str
    profile: Profile
    lat: float
    lng: float
    address_text: str
    # The scenario in which the seeded history ends and the simulator starts.
    initial_scenario: Scenario = "normal"
    # Set for a site that reports over HJ 212 instead of HTTP.
    hj212_credentials: Hj212Credentials | None = None

    @property
    def gateway_key(self) -> str:
        return f"wlk_development_{self.key}"

    def compute_report(self, at: datetime, condition: Condition) -> Report | None:
        """Return what the site's gateway reports at `at`, or None if it is silent."""
        if condition.scenario == "silent":
            return None
        process = self.profile.simulate_process(Signals(self.key, at.timestamp()), condition)
        readings = {
            point.code: round(process.readings[point.code], point.decimal_count)
            for point in self.profile.points
        }
        return Report(at, readings, process.device_states)


def get_device_state(is_running: bool, *, has_fault: bool = False) -> DeviceState:
    if has_fault:
        return "fault"
    return "running" if is_running else "stopped"
