"""The protocol-independent form of what a gateway sends."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from weirline.devices.models import DeviceState
from weirline.ingestion.models import RejectionReason

MAX_REJECTED_CODE_LENGTH = 64


@dataclass(slots=True)
class Report:
    # A naive time is in Settings.timeZone; None is the time of receipt.
    at: datetime | None = None
    readings: dict[str, float] = field(default_factory=dict)
    device_states: dict[str, DeviceState] = field(default_factory=dict)
    # The (code, reason) of each item that the parser rejected. The code is None for a whole report.
    rejected_items: list[tuple[str | None, RejectionReason]] = field(default_factory=list)


@dataclass(slots=True)
class Submission:
    """The reports of one request, which are committed together."""

    site_id: UUID
    # Checked again under the site lock. None when the protocol has its own credentials.
    gateway_key_hash: bytes | None
    reports: list[Report]
    received_at: datetime

    def count_items(self) -> int:
        return sum(
            1 + len(report.readings) + len(report.device_states) + len(report.rejected_items)
            for report in self.reports
        )


@dataclass(frozen=True, slots=True)
class Rejection:
    report_index: int
    code: str | None
    reason: RejectionReason


@dataclass(slots=True)
class SubmissionResult:
    is_authorized: bool = True
    stored_count: int = 0
    duplicate_count: int = 0
    rejections: list[Rejection] = field(default_factory=list)

    def add_rejection(self, report_index: int, code: str | None, reason: RejectionReason) -> None:
        """`code` is untrusted: it is truncated, and NUL and lone surrogates become "?"."""
        if code is not None:
            code = code[:MAX_REJECTED_CODE_LENGTH].encode(errors="replace").decode().replace("\x00", "?")
        self.rejections.append(Rejection(report_index, code, reason))
