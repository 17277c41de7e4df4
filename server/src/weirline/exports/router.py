from uuid import UUID

from fastapi import APIRouter

from weirline.alarms.queries import build_filter_conditions, build_list_query
from weirline.alarms.router import AlarmFilterQuery
from weirline.auth.dependencies import CurrentUser, ReaderLanguage
from weirline.dependencies import Context, Now, Session
from weirline.downloads import build_attachment_headers
from weirline.exports.csv_files import CsvResponse, generate_csv
from weirline.exports.tables import define_alarm_table, define_reading_table
from weirline.points.service import get_point
from weirline.settings.service import get_settings
from weirline.sites.access import get_site
from weirline.trends.router import TrendRangeQuery
from weirline.trends.service import get_range_period

router = APIRouter(tags=["exports"])


@router.get("/points/{point_id}/trend/export", response_class=CsvResponse)
async def export_readings(
    context: Context,
    session: Session,
    user: CurrentUser,
    language: ReaderLanguage,
    now: Now,
    point_id: UUID,
    trend_range: TrendRangeQuery = "24h",
) -> CsvResponse:
    """Every reading in the trend's range, oldest first."""
    point = await get_point(session, user, point_id)
    site = await get_site(session, user, point.site_id)
    time_zone = (await get_settings(session)).zone_info
    table = define_reading_table(site.name, point, get_range_period(trend_range, now), language, time_zone)
    return CsvResponse(
        generate_csv(context.session_factory, table, time_zone),
        headers=build_attachment_headers(f"readings-{trend_range}.csv"),
    )


@router.get("/alarms/export", response_class=CsvResponse)
async def export_alarms(
    context: Context,
    session: Session,
    user: CurrentUser,
    language: ReaderLanguage,
    alarm_filter: AlarmFilterQuery,
) -> CsvResponse:
    """Every alarm that `GET /alarms` lists for the same filters, in the same order."""
    time_zone = (await get_settings(session)).zone_info
    query = build_list_query(alarm_filter.view, await build_filter_conditions(session, user, alarm_filter))
    return CsvResponse(
        generate_csv(context.session_factory, define_alarm_table(query, language, time_zone), time_zone),
        headers=build_attachment_headers("alarms.csv"),
    )
