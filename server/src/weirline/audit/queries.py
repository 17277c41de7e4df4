from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from weirline.audit.models import AuditEntry, AuditSubjectType
from weirline.audit.schemas import AuditEntryResponse
from weirline.devices.models import Device
from weirline.pagination import Page, PageRequest, fetch_page
from weirline.points.models import Point
from weirline.sites.models import Site
from weirline.users.models import User


async def list_audit_entries(
    session: AsyncSession,
    page: PageRequest,
    *,
    subject_type: AuditSubjectType | None,
    site_id: UUID | None,
    search: str,
) -> Page[AuditEntryResponse]:
    """List entries newest first. Each word of `search` must occur in the actor, subject or site name."""
    actor = aliased(User)
    subject_name = func.coalesce(Device.name, Point.name, User.name)
    statement = (
        select(
            *AuditEntry.__table__.columns,
            actor.name.label("actor_name"),
            subject_name.label("subject_name"),
            Site.name.label("site_name"),
        )
        .select_from(AuditEntry)
        .join(actor, actor.id == AuditEntry.actor_id)
        .outerjoin(Site, Site.id == AuditEntry.site_id)
        .outerjoin(Device, Device.id == AuditEntry.subject_id)
        .outerjoin(Point, Point.id == AuditEntry.subject_id)
        .outerjoin(User, User.id == AuditEntry.subject_id)
    )
    if subject_type:
        statement = statement.where(AuditEntry.subject_type == subject_type)
    if site_id:
        statement = statement.where(AuditEntry.site_id == site_id)
    for word in search.split():
        statement = statement.where(
            or_(*(name.icontains(word, autoescape=True) for name in (actor.name, subject_name, Site.name)))
        )
    rows, next_cursor = await fetch_page(
        session, statement, page, [AuditEntry.sequence_number], descending=True
    )
    entries = [AuditEntryResponse.model_validate(row) for row in rows]
    await replace_device_ids_with_names(session, entries)
    return Page(items=entries, next_cursor=next_cursor)


async def replace_device_ids_with_names(session: AsyncSession, entries: Sequence[AuditEntryResponse]) -> None:
    changes = [change for entry in entries for change in entry.changes if change.field == "device_id"]
    device_ids = {
        UUID(str(value)) for change in changes for value in (change.old_value, change.new_value) if value
    }
    rows = await session.execute(select(Device.id, Device.name).where(Device.id.in_(device_ids)))
    names = {str(device_id): name for device_id, name in rows}
    for change in changes:
        change.old_value = names.get(str(change.old_value))
        change.new_value = names.get(str(change.new_value))
