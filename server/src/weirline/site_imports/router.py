import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response, UploadFile

from weirline.auth.dependencies import Admin, ReaderLanguage
from weirline.dependencies import Now, Session
from weirline.downloads import XLSX_MEDIA_TYPE, build_attachment_headers
from weirline.site_imports import copying, service
from weirline.site_imports.schemas import SiteCopy, SiteImportResponse
from weirline.site_imports.table import Table, read_table
from weirline.site_imports.template import build_template
from weirline.sites.queries import build_site_detail
from weirline.sites.schemas import SiteDetailResponse
from weirline.uploads import AdminUploadRoute

router = APIRouter(tags=["site_imports"], route_class=AdminUploadRoute)


async def read_uploaded_table(file: UploadFile) -> Table:
    return await asyncio.to_thread(read_table, await file.read())


@router.post("/site-imports")
async def import_sites(
    table: Annotated[Table, Depends(read_uploaded_table)],
    session: Session,
    admin: Admin,
    language: ReaderLanguage,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> SiteImportResponse:
    """A dry run lists the errors and writes nothing. Otherwise any error is a 422 and nothing is written."""
    return await service.import_sites(session, table, language, is_dry_run=is_dry_run)


@router.get("/site-imports/template", response_class=Response)
async def download_import_template(admin: Admin, language: ReaderLanguage) -> Response:
    headers = build_attachment_headers("sites.xlsx")
    return Response(
        await asyncio.to_thread(build_template, language), media_type=XLSX_MEDIA_TYPE, headers=headers
    )


@router.post("/sites/{site_id}/copies", status_code=201)
async def copy_site(
    session: Session, admin: Admin, now: Now, site_id: UUID, body: SiteCopy
) -> SiteDetailResponse:
    """Copies the devices and points, but no readings, operators, documents or gateway credentials."""
    site = await copying.copy_site(session, admin, site_id, body)
    return await build_site_detail(session, site, now)
