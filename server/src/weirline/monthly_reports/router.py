import asyncio
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from weirline.auth.dependencies import CurrentUser, ReaderLanguage
from weirline.dependencies import Now, Session
from weirline.downloads import XLSX_MEDIA_TYPE, build_attachment_headers
from weirline.monthly_reports import service
from weirline.monthly_reports.schemas import MonthlyReportResponse
from weirline.monthly_reports.workbook import render_workbook
from weirline.pagination import PageQuery

router = APIRouter(tags=["monthly_reports"])


@router.get(
    "/monthly-reports",
    response_model=MonthlyReportResponse,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
)
async def get_monthly_report(
    session: Session,
    user: CurrentUser,
    language: ReaderLanguage,
    now: Now,
    page: PageQuery,
    month: Annotated[str, Query(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM")],
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    output_format: Annotated[Literal["json", "xlsx"], Query(alias="format")] = "json",
) -> MonthlyReportResponse | Response:
    """JSON holds one page of sites, and XLSX all of them."""
    scope = await service.resolve_scope(session, user, month, site_id, now)
    totals = await service.summarize_totals(session, scope)
    if output_format == "xlsx":
        sites = await service.fetch_all_site_reports(session, scope)
        content = await asyncio.to_thread(
            render_workbook, sites, totals, scope.period, scope.settings.zone_info, language
        )
        return Response(
            content, media_type=XLSX_MEDIA_TYPE, headers=build_attachment_headers(f"report-{month}.xlsx")
        )
    sites, next_cursor = await service.fetch_site_reports(session, scope, page)
    return MonthlyReportResponse(
        month=month,
        from_at=scope.period.start_at,
        to_at=scope.period.end_at,
        totals=totals,
        sites=sites,
        next_cursor=next_cursor,
    )
