from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from weirline.audit import queries
from weirline.audit.models import AuditSubjectType
from weirline.audit.schemas import AuditEntryResponse
from weirline.auth.dependencies import Admin
from weirline.dependencies import Session
from weirline.pagination import Page, PageQuery
from weirline.schemas import WithoutNul

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
async def list_audit_entries(
    session: Session,
    admin: Admin,
    page: PageQuery,
    subject_type: Annotated[AuditSubjectType | None, Query(alias="subjectType")] = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    search: Annotated[str, Query(max_length=100), WithoutNul] = "",
) -> Page[AuditEntryResponse]:
    """Newest first. `search` matches the names of the actor, the subject and the site."""
    return await queries.list_audit_entries(
        session, page, subject_type=subject_type, site_id=site_id, search=search
    )
