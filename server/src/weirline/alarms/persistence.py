"""Reads and writes the records of `alarms.evaluation`. The caller holds the site locks."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from weirline.alarms.evaluation import AlarmChanges, AlarmRecord
from weirline.bulk import execute_for_records, transpose_records
from weirline.realtime.changes import publish_change

SELECT_OPEN_ALARMS = text("""
    SELECT id, site_id, point_id, device_id, kind, level, value, start_value, threshold, start_at, upgraded_at
    FROM alarms WHERE site_id = ANY(:site_ids) AND closed_at IS NULL
""")

UPDATE_ALARMS = text("""
    UPDATE alarms SET level = new.level, value = new.value, threshold = new.threshold,
        upgraded_at = new.upgraded_at, closed_at = new.closed_at, close_note = new.close_note,
        status = CASE WHEN new.closed_at IS NULL THEN status ELSE 'closed' END,
        is_upgraded_after_ack = is_upgraded_after_ack
            OR (status = 'acknowledged' AND alarms.level <> new.level)
    FROM unnest(
        CAST(:id AS uuid[]), CAST(:level AS text[]), CAST(:value AS float8[]), CAST(:threshold AS float8[]),
        CAST(:upgraded_at AS timestamptz[]), CAST(:closed_at AS timestamptz[]), CAST(:close_note AS text[])
    ) AS new (id, level, value, threshold, upgraded_at, closed_at, close_note)
    WHERE alarms.id = new.id
""")

INSERT_ALARMS = text("""
    INSERT INTO alarms (id, site_id, point_id, device_id, kind, level, value, start_value, threshold,
        start_at, upgraded_at, closed_at, close_note, status)
    SELECT *, CASE WHEN closed_at IS NULL THEN 'active' ELSE 'closed' END
    FROM unnest(
        CAST(:id AS uuid[]), CAST(:site_id AS uuid[]), CAST(:point_id AS uuid[]), CAST(:device_id AS uuid[]),
        CAST(:kind AS text[]), CAST(:level AS text[]), CAST(:value AS float8[]),
        CAST(:start_value AS float8[]), CAST(:threshold AS float8[]), CAST(:start_at AS timestamptz[]),
        CAST(:upgraded_at AS timestamptz[]), CAST(:closed_at AS timestamptz[]), CAST(:close_note AS text[])
    ) AS new (id, site_id, point_id, device_id, kind, level, value, start_value, threshold,
        start_at, upgraded_at, closed_at, close_note)
""")

# The microsecond offsets keep the messages of one transaction in the order of their notices.
INSERT_ALARM_MESSAGES = text("""
    INSERT INTO messages (id, user_id, site_id, kind, template_key, parameters,
        link_type, link_id, read, created_at)
    SELECT gen_random_uuid(), recipient.user_id, alarms.site_id, 'alarm', notice.event,
        jsonb_build_object(
            'kind', alarms.kind, 'level', notice.level, 'value', notice.value, 'threshold', alarms.threshold,
            'site_name', sites.name, 'subject_name', coalesce(points.name, devices.name), 'unit', points.unit
        ),
        'alarm', alarms.id, false, CAST(:now AS timestamptz) + (notice.index - 1) * interval '1 microsecond'
    FROM unnest(
        CAST(:alarm_id AS uuid[]), CAST(:event AS text[]), CAST(:level AS text[]), CAST(:value AS float8[])
    ) WITH ORDINALITY AS notice (alarm_id, event, level, value, index)
    JOIN alarms ON alarms.id = notice.alarm_id
    JOIN sites ON sites.id = alarms.site_id
    LEFT JOIN points ON points.id = alarms.point_id
    LEFT JOIN devices ON devices.id = alarms.device_id
    CROSS JOIN LATERAL (
        SELECT user_id FROM assignments WHERE site_id = alarms.site_id
        UNION SELECT id FROM users WHERE role = 'admin' AND active
    ) AS recipient
    RETURNING user_id
""")


async def load_open_alarms(session: AsyncSession, site_ids: Collection[UUID]) -> list[AlarmRecord]:
    result = await session.execute(SELECT_OPEN_ALARMS, {"site_ids": list(site_ids)})
    return [AlarmRecord(**row) for row in result.mappings()]


async def save_alarm_changes(session: AsyncSession, changes: AlarmChanges, now: datetime) -> None:
    """Write `changes` and their Messages to the site's operators and all admins."""
    # Updates come first: a closed alarm frees the unique index entry that its successor needs.
    await execute_for_records(session, UPDATE_ALARMS, changes.updated.values())
    await execute_for_records(session, INSERT_ALARMS, changes.created.values())
    if changes.notices:
        notices = transpose_records(changes.notices, "alarm_id", "event", "level", "value")
        recipient_ids = await session.scalars(INSERT_ALARM_MESSAGES, {**notices, "now": now})
        publish_change(session, "message", recipient_ids)
    alarms = changes.updated | changes.created
    publish_change(session, "alarm", alarms)
    publish_change(session, "site", (alarm.site_id for alarm in alarms.values()))
