from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from dev.county.signals import Signals, interpolate
from weirline.devices.models import DeviceKind, DeviceState
from weirline.ingestion.reports import Report
from weirline.sites.models import SiteType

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
