"""The allowlist of the audit log. A column that no rule names is never recorded."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any

from weirline.audit.models import AuditField, AuditSubjectType
from weirline.database import Base
from weirline.devices.models import Device
from weirline.hj212.models import Hj212Binding
from weirline.points.models import Point
from weirline.settings.models import Settings
from weirline.sites.models import Assignment, Site
from weirline.users.models import User

ColumnValues = Mapping[str, Any]


@dataclass(frozen=True)
class AuditRule:
    subject_type: AuditSubjectType
    fields: tuple[AuditField, ...] = ()
    # A change to these is recorded without its values.
    secret_fields: tuple[AuditField, ...] = ()
    # A change to these makes an entry, but is not listed in it.
    unlisted_columns: tuple[str, ...] = ()
    subject_id_column: str | None = None
    site_id_column: str | None = None
    # Whether a row with these values holds the subject: an archived site counts as deleted.
    is_present: Callable[[ColumnValues], bool] = lambda values: values.get("archived_at") is None


RULES_BY_MODEL: dict[type[Base], list[AuditRule]] = {
    Site: [
        AuditRule(
            "site",
            ("name", "type", "lat", "lng", "address_text", "inspection_interval_days"),
            site_id_column="id",
        ),
        AuditRule(
            "gateway_key",
            unlisted_columns=("gateway_key_hash",),
            site_id_column="id",
            is_present=lambda values: values.get("gateway_key_hash") is not None,
        ),
    ],
    Device: [
        AuditRule(
            "device",
            ("name", "code", "kind", "controllable", "min_set", "max_set", "setpoint_unit"),
            subject_id_column="id",
            site_id_column="site_id",
        ),
        AuditRule(
            "lockout",
            ("lockout_reason",),
            subject_id_column="id",
            site_id_column="site_id",
            is_present=lambda values: values.get("lockout_reason") is not None,
        ),
    ],
    Point: [
        AuditRule(
            "point",
            ("name", "code", "unit", "low", "high", "device_id", "stale_after_min"),
            subject_id_column="id",
            site_id_column="site_id",
        )
    ],
    User: [AuditRule("user", ("name", "email", "phone", "role", "active"), subject_id_column="id")],
    Assignment: [AuditRule("assignment", subject_id_column="user_id", site_id_column="site_id")],
    Hj212Binding: [
        AuditRule("hj212_binding", ("mn",), secret_fields=("password_hash",), site_id_column="site_id")
    ],
    Settings: [
        AuditRule(
            "settings",
            (
                "support_phone",
                "support_email",
                "offline_after_min",
                "command_timeout_s",
                "escalate_after_min",
                "time_zone",
            ),
        )
    ],
}
