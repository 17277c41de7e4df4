"""Validates drafts against the stored records, and decides what an import would write."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from weirline.devices.models import Device
from weirline.devices.schemas import DeviceCreate
from weirline.devices.service import ERROR_BY_CONSTRAINT as DEVICE_ERRORS
from weirline.error_handlers import describe_validation_error
from weirline.errors import ErrorType
from weirline.points.models import Point
from weirline.points.schemas import PointCreate
from weirline.points.service import ERROR_BY_CONSTRAINT as POINT_ERRORS
from weirline.points.service import UNIT_LOCKED
from weirline.schemas import ApiModel, get_field_values
from weirline.site_imports import messages
from weirline.site_imports.columns import COLUMN_BY_FIELD, SITE_NAME, RecordType
from weirline.site_imports.drafts import Draft, ErrorList, SiteDraft, get_site_key
from weirline.sites.models import Site
from weirline.sites.schemas import SiteCreate

Record = Site | Device | Point

SCHEMAS: dict[RecordType, type[ApiModel]] = {"site": SiteCreate, "device": DeviceCreate, "point": PointCreate}


@dataclass(frozen=True)
class StoredRecords:
    sites: Sequence[Site]
    devices: Sequence[Device]
    points: Sequence[Point]


@dataclass(frozen=True)
class RecordPlan:
    draft: Draft
    id: UUID
    # None for a new record.
    stored_record: Record | None
    # All fields of a new record, or the changed fields of a stored one.
    values: dict[str, Any]


@dataclass(frozen=True)
class SitePlan:
    site: RecordPlan
    devices: list[RecordPlan]
    points: list[RecordPlan]


def find_rule_violation(fields: ApiModel, stored_record: Record | None) -> ErrorType | None:
    """Check the cross-field rules up front: a database constraint cannot name the row."""
    if isinstance(fields, DeviceCreate):
        if (fields.min_set is None) != (fields.max_set is None):
            return DEVICE_ERRORS["ck_devices_paired_limits"]
        if fields.min_set is not None and fields.max_set is not None and fields.min_set > fields.max_set:
            return DEVICE_ERRORS["ck_devices_ordered_limits"]
    if isinstance(fields, PointCreate):
        if fields.low is not None and fields.high is not None and fields.low >= fields.high:
            return POINT_ERRORS["ck_points_ordered_thresholds"]
        if isinstance(stored_record, Point) and stored_record.last_at and fields.unit != stored_record.unit:
            return UNIT_LOCKED
    return None


def plan_record(
    draft: Draft, stored_record: Record | None, errors: ErrorList, **overrides: Any
) -> RecordPlan:
    """A blank cell keeps the stored value."""

    def add_error(field_alias: object, message: str) -> None:
        field_name = to_snake(str(field_alias))
        errors.add_error(
            draft.get_row_number(field_name), COLUMN_BY_FIELD[draft.record_type, field_name], message
        )

    schema = SCHEMAS[draft.record_type]
    stored_values = get_field_values(stored_record, schema) if stored_record else {}
    values = {}
    try:
        fields = schema.model_validate(stored_values | draft.values | overrides)
    except ValidationError as error:
        for entry in error.errors():
            add_error(entry["loc"][0], describe_validation_error(entry, errors.language))
    else:
        if violation := find_rule_violation(fields, stored_record):
            add_error(violation.field, violation.render(errors.language))
        values = {name: value for name, value in fields if not stored_record or value != stored_values[name]}
    return RecordPlan(draft, stored_record.id if stored_record else uuid4(), stored_record, values)


def build_plans(drafts: dict[str, SiteDraft], stored: StoredRecords, errors: ErrorList) -> list[SitePlan]:
    """Match sites by name, and devices and points by their code within the site."""
    sites: dict[str, Site] = {}
    for stored_site in stored.sites:
        key = get_site_key(stored_site.name)
        if sites.setdefault(key, stored_site) is not stored_site and key in drafts:
            errors.add_error(
                drafts[key].row_number, SITE_NAME, messages.AMBIGUOUS_SITE.render(errors.language)
            )
    devices = {(device.site_id, device.code): device for device in stored.devices}
    points = {(point.site_id, point.code): point for point in stored.points}

    plans = []
    for key, draft in drafts.items():
        stored_name = {"name": sites[key].name} if key in sites else {}
        site = plan_record(draft, sites.get(key), errors, **stored_name)
        device_plans = {
            code: plan_record(device, devices.get((site.id, code)), errors)
            for code, device in draft.devices.items()
        }
        point_plans = []
        for code, point in draft.points.items():
            link = {"device_id": device_plans[point.device_code].id} if point.device_code else {}
            point_plans.append(plan_record(point, points.get((site.id, code)), errors, **link))
        plans.append(SitePlan(site, list(device_plans.values()), point_plans))
    return plans
