from pydantic import Field

from weirline.ingestion.models import RejectionReason
from weirline.schemas import ApiModel

# Documentation only: `ingestion.parsing` reads the body, because a bad item must not fail the request.
REPORT_JSON_SCHEMA = {
    "type": "object",
    "properties": {
        "at": {
            "type": ["string", "number", "null"],
            "description": "RFC 3339, epoch seconds or epoch milliseconds. Required among several reports.",
        },
        "readings": {"type": "object", "additionalProperties": {"type": ["number", "string", "null"]}},
        "deviceStates": {
            "type": "object",
            "additionalProperties": {"enum": ["running", "stopped", "fault", "unknown", None]},
        },
    },
}
REPORTS_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {
            "schema": {"oneOf": [REPORT_JSON_SCHEMA, {"type": "array", "items": REPORT_JSON_SCHEMA}]}
        }
    },
}


class RejectionResponse(ApiModel):
    report_index: int
    code: str | None = Field(default=None, description="The point code, device code or unknown field.")
    reason: RejectionReason


class ReportsResponse(ApiModel):
    stored_count: int
    duplicate_count: int
    rejections: list[RejectionResponse]
