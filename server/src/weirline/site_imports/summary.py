"""Describes the outcome of an import to the user."""

from collections.abc import Iterator
from uuid import UUID

from weirline.localization import Language, format_number
from weirline.site_imports.cells import get_choice_label
from weirline.site_imports.columns import COLUMN_BY_FIELD, Column
from weirline.site_imports.drafts import DEVICE_CODE, ErrorList
from weirline.site_imports.plan import RecordPlan, SitePlan, StoredRecords
from weirline.site_imports.schemas import (
    MAX_LISTED_COUNT,
    ImportChange,
    ImportCounts,
    ImportedSite,
    SiteImportResponse,
)
from weirline.site_imports.table import Table


def count_records(records: list[RecordPlan]) -> ImportCounts:
    created = sum(record.stored_record is None for record in records)
    unchanged = sum(not record.values for record in records)
    return ImportCounts(created=created, updated=len(records) - created - unchanged, unchanged=unchanged)


def get_final_value(record: RecordPlan, field_name: str) -> object:
    return record.values.get(field_name, getattr(record.stored_record, field_name, None))


def format_value(column: Column, value: object, language: Language) -> str:
    if column.choices:
        return get_choice_label(column, value, language)
    return format_number(value) if isinstance(value, float) else str(value or "")


def list_changes(plans: list[SitePlan], stored: StoredRecords, errors: ErrorList) -> Iterator[ImportChange]:
    device_codes: dict[UUID, str] = {device.id: device.code for device in stored.devices}
    for plan in plans:
        for record in (plan.site, *plan.devices, *plan.points):
            if record.stored_record is None:
                continue
            names = [plan.site] if record is plan.site else [plan.site, record]
            for field_name, new_value in record.values.items():
                old_value = getattr(record.stored_record, field_name)
                if field_name == "device_id":
                    column, old_value, new_value = (
                        DEVICE_CODE,
                        device_codes.get(old_value),
                        record.draft.device_code,
                    )
                else:
                    column = COLUMN_BY_FIELD[record.draft.record_type, field_name]
                yield ImportChange(
                    row=record.draft.get_row_number(field_name),
                    column=errors.get_header(column),
                    subject=" · ".join(str(get_final_value(named, "name")) for named in names),
                    old_value=format_value(column, old_value, errors.language),
                    new_value=format_value(column, new_value, errors.language),
                )


def describe_site(plan: SitePlan) -> ImportedSite:
    return ImportedSite(
        name=get_final_value(plan.site, "name"),
        type=get_final_value(plan.site, "type"),
        is_new=plan.site.stored_record is None,
        device_count=len(plan.devices),
        point_count=len(plan.points),
    )


def build_summary(
    table: Table, plans: list[SitePlan], stored: StoredRecords, errors: ErrorList
) -> SiteImportResponse:
    """Call this before the plans are applied, while the stored records have their old values."""
    row_errors = errors.list_errors()
    valid_plans = [] if row_errors else plans
    changes = list(list_changes(valid_plans, stored, errors))
    return SiteImportResponse(
        error_count=len(row_errors),
        errors=row_errors[:MAX_LISTED_COUNT],
        ignored_columns=table.list_ignored_headers(),
        site_counts=count_records([plan.site for plan in valid_plans]),
        device_counts=count_records([device for plan in valid_plans for device in plan.devices]),
        point_counts=count_records([point for plan in valid_plans for point in plan.points]),
        sites=[describe_site(plan) for plan in valid_plans[:MAX_LISTED_COUNT]],
        change_count=len(changes),
        changes=changes[:MAX_LISTED_COUNT],
    )
