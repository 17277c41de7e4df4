"""Deterministic waveforms: the same site key and time always give the same value."""

import hashlib
import math
from dataclasses import dataclass
from functools import cache

HOUR_S = 3600
DAY_S = 24 * HOUR_S
UTC_OFFSET_S = 8 * HOUR_S
# The (amplitude, period, local peak time) of each cosine in the daily flow pattern.
# Their sum has a morning peak, an evening peak and a minimum at 02:00.
DAILY_FLOW_HARMONICS = ((0.4, DAY_S, 14 * HOUR_S), (0.25, DAY_S / 2, 8 * HOUR_S))
DRIFT_PERIODS_S = (7.3 * HOUR_S, 2.3 * DAY_S, 11 * DAY_S)


def hash_to_fraction(text: str) -> float:
    """Return a pseudo-random number in [0, 1) that depends only on `text`."""
    return int.from_bytes(hashlib.blake2b(text.encode(), digest_size=4).digest()) / 2**32


@cache
def get_phase_offset(site_key: str, channel: str) -> float:
    return hash_to_fraction(f"{site_key}/{channel}")


def interpolate(start: float, end: float, fraction: float) -> float:
    return start + (end - start) * fraction


@dataclass(frozen=True, slots=True)
class Cycle:
    """The state of equipment that runs during the last part of each cycle."""

    index: int
    is_running: bool
    # Rises from 0 to 1 while the equipment is stopped, and falls to 0 while it runs.
    fill_ratio: float


def create_cycle(cycle_count: float, duty_ratio: float) -> Cycle:
    index, phase = divmod(cycle_count, 1)
    is_running = phase >= 1 - duty_ratio
    fill_ratio = (1 - phase) / duty_ratio if is_running else phase / (1 - duty_ratio)
    return Cycle(int(index), is_running, fill_ratio)


class Signals:
    """The waveforms of one site at one time. Different `channel` names are uncorrelated."""

    def __init__(self, site_key: str, epoch_s: float) -> None:
        self._site_key = site_key
        self._time_s = epoch_s + UTC_OFFSET_S
        # The flow relative to its daily mean, and the integral of that ratio over time.
        self.flow_ratio = 1.0
        self._flow_integral_s = self._time_s
        for amplitude, period_s, peak_s in DAILY_FLOW_HARMONICS:
            angle = math.tau * (self._time_s - peak_s) / period_s
            self.flow_ratio += amplitude * math.cos(angle)
            self._flow_integral_s += amplitude * math.sin(angle) * period_s / math.tau

    def compute_variation(self, channel: str, *, drift: float, noise: float) -> float:
        """Return a slow drift within ±`drift` plus white noise within ±`noise`."""
        offset = get_phase_offset(self._site_key, channel)
        wave_sum = 0.0
        for period_s in DRIFT_PERIODS_S:
            wave_sum += math.sin(math.tau * (self._time_s / period_s + offset * period_s))
        fraction = hash_to_fraction(f"{self._site_key}/{channel}/{self._time_s:.0f}")
        return drift * wave_sum / len(DRIFT_PERIODS_S) + noise * (2 * fraction - 1)

    def compute_timer_cycle(self, channel: str, period_s: float, duty_ratio: float) -> Cycle:
        return create_cycle(self._time_s / period_s + get_phase_offset(self._site_key, channel), duty_ratio)

    def compute_flow_cycle(self, channel: str, nominal_period_s: float, mean_duty_ratio: float) -> Cycle:
        """Return a level-controlled cycle: it repeats faster at high flow, and its run time is constant."""
        # Tank sizes differ between sites by up to ±15%.
        period_s = nominal_period_s * interpolate(0.85, 1.15, get_phase_offset(self._site_key, channel))
        return create_cycle(self._flow_integral_s / period_s, mean_duty_ratio * self.flow_ratio)
