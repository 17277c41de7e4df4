"""Announces committed changes to every server process through PostgreSQL NOTIFY."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

CHANNEL = "weirline_changes"
# PostgreSQL aborts the transaction for a payload of 8,000 bytes; an ID takes 33.
MAX_IDS_PER_PAYLOAD = 200

# What the IDs of each topic identify:
#   report    sites with new readings, device states or lastReportAt
#   site      sites whose record, devices, points or status changed
#   alarm     alarms that opened or changed
#   message   users whose messages changed
#   access    users whose sessions, role or assignments changed
#   command   sites with a new or resolved command, or a revoked gateway key
Topic = Literal["report", "site", "alarm", "message", "access", "command"]

NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) payload")


def publish_change(session: AsyncSession, topic: Topic, ids: Iterable[UUID]) -> None:
    """Announce `ids` under `topic` when the session's transaction commits."""
    session.info.setdefault("changes", {}).setdefault(topic, set()).update(ids)


@event.listens_for(Session, "before_commit")
def send_notifications(session: Session) -> None:
    payloads = []
    for topic, ids in session.info.pop("changes", {}).items():
        hex_ids = [record_id.hex for record_id in ids]
        for start in range(0, len(hex_ids), MAX_IDS_PER_PAYLOAD):
            payloads.append(" ".join([topic, *hex_ids[start : start + MAX_IDS_PER_PAYLOAD]]))
    if payloads:
        session.execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payloads": payloads})


def parse_payload(payload: str) -> tuple[str, list[UUID]]:
    topic, *hex_ids = payload.split(" ")
    return topic, [UUID(hex_id) for hex_id in hex_ids]
