import asyncio
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.bulk import is_id_in
from weirline.devices.models import Device
from weirline.errors import ApiError
from weirline.localization import Language
from weirline.points.models import Point
from weirline.realtime.changes import publish_change
from weirline.site_imports import messages
from weirline.site_imports.drafts import ErrorList, build_drafts, get_site_key
from weirline.site_imports.plan import Record, RecordPlan, SitePlan, StoredRecords, build_plans
from weirline.site_imports.schemas import SiteImportResponse
from weirline.site_imports.summary import build_summary
from weirline.site_imports.table import Table
from weirline.sites.models import Site

IMPORT_LOCK_NAME = "site_import"
# Bounds the time for which one flush occupies the event loop.
FLUSH_RECORD_COUNT = 250


async def load_stored_records(
    session: AsyncSession, site_keys: Collection[str], *, lock: bool
) -> StoredRecords:
    """Load the sites that the file names, with their devices and points."""
    if lock:
        # Site names are not unique in the database, so only this lock keeps two imports from duplicating one.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(IMPORT_LOCK_NAME, 0))))
    names = await session.execute(select(Site.id, Site.name).filter_by(archived_at=None))
    site_ids = [site_id for site_id, name in names if get_site_key(name) in site_keys]
    # Ingestion locks sites in the same order.
    sites = select(Site).where(is_id_in(Site.id, site_ids), Site.archived_at.is_(None)).order_by(Site.id)
    devices = select(Device).where(is_id_in(Device.site_id, site_ids), Device.archived_at.is_(None))
    points = select(Point).where(is_id_in(Point.site_id, site_ids), Point.archived_at.is_(None))
    return StoredRecords(
        sites=(await session.scalars(sites.with_for_update(key_share=True) if lock else sites)).all(),
        devices=(await session.scalars(devices)).all(),
        points=(await session.scalars(points)).all(),
    )


def apply_record_plan(session: AsyncSession, model: type[Record], plan: RecordPlan, site_id: UUID) -> None:
    record = plan.stored_record
    if record is None:
        parent = {} if model is Site else {"site_id": site_id}
        session.add(model(id=plan.id, **parent, **plan.values))
        return
    for field_name, value in plan.values.items():
        setattr(record, field_name, value)
    if isinstance(record, Point) and plan.values.keys() & {"low", "high"}:
        record.in_range_count = 0


async def write_records(
    session: AsyncSession, model: type[Record], plans: list[tuple[UUID, RecordPlan]]
) -> None:
    """Write through the ORM, whose flush also writes the audit log. Each plan comes with its site's ID."""
    changed_plans = [(site_id, plan) for site_id, plan in plans if plan.values]
    for start in range(0, len(changed_plans), FLUSH_RECORD_COUNT):
        for site_id, plan in changed_plans[start : start + FLUSH_RECORD_COUNT]:
            apply_record_plan(session, model, plan, site_id)
        await session.flush()
    publish_change(session, "site", [site_id for site_id, _ in changed_plans])


async def apply_plans(session: AsyncSession, plans: list[SitePlan]) -> None:
    await write_records(session, Site, [(plan.site.id, plan.site) for plan in plans])
    await write_records(
        session, Device, [(plan.site.id, device) for plan in plans for device in plan.devices]
    )
    await write_records(session, Point, [(plan.site.id, point) for plan in plans for point in plan.points])


async def import_sites(
    session: AsyncSession, table: Table, language: Language, *, is_dry_run: bool
) -> SiteImportResponse:
    errors = ErrorList(table, language)
    drafts = await asyncio.to_thread(build_drafts, table, errors)
    stored = await load_stored_records(session, drafts, lock=not is_dry_run)
    plans = await asyncio.to_thread(build_plans, drafts, stored, errors)
    summary = await asyncio.to_thread(build_summary, table, plans, stored, errors)
    if is_dry_run:
        return summary
    if summary.errors:
        error = summary.errors[0]
        raise ApiError(messages.INVALID_ROWS, row_number=error.row, column=error.column, reason=error.message)
    await apply_plans(session, plans)
    return summary
