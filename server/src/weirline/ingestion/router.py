from uuid import UUID

from fastapi import APIRouter, Request, Response

from weirline.dependencies import get_context
from weirline.errors import ApiError
from weirline.ingestion.dependencies import gateway_key_bearer
from weirline.ingestion.gateway_keys import INVALID_GATEWAY_KEY, get_gateway_site_id
from weirline.ingestion.parsing import parse_reports
from weirline.ingestion.reports import Submission
from weirline.ingestion.schemas import REPORTS_REQUEST_BODY, ReportsResponse

router = APIRouter(tags=["gateway"])

# Saves a query per request. The writer checks the key again under the site lock.
site_id_by_key_hash: dict[bytes, UUID] = {}


# This route uses no dependency and serializes its own response, because FastAPI's handling of those
# takes longer than parsing and evaluating a report.
@router.post(
    "/gateway/reports",
    response_model=ReportsResponse,
    openapi_extra={"requestBody": REPORTS_REQUEST_BODY, "security": [{gateway_key_bearer.scheme_name: []}]},
)
async def submit_reports(request: Request) -> Response:
    """Answers after the commit. The counts are readings."""
    context = await get_context(request)
    key_hash = await gateway_key_bearer(request)
    site_id = site_id_by_key_hash.get(key_hash)
    if site_id is None:
        async with context.session_factory() as session:
            site_id = site_id_by_key_hash[key_hash] = await get_gateway_site_id(session, key_hash)

    reports = parse_reports(await request.body())
    result = await context.report_writer.submit(
        Submission(site_id, key_hash, reports, context.clock.get_time())
    )
    if not result.is_authorized:
        site_id_by_key_hash.pop(key_hash, None)
        raise ApiError(INVALID_GATEWAY_KEY)
    body = ReportsResponse.model_validate(result).model_dump_json(exclude_none=True)
    return Response(body, media_type="application/json")
