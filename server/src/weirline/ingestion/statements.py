"""The set-based statements of ingestion. Each array parameter holds one column."""

from sqlalchemy import text

LOCK_SITES = text("""
    SELECT sites.id, gateway_key_hash, last_report_at, online_since, has_outage_alarm, clock_offset_s,
        time_zone, offline_after_min
    FROM sites CROSS JOIN settings WHERE sites.id = ANY(:site_ids) AND archived_at IS NULL
    ORDER BY sites.id FOR NO KEY UPDATE OF sites
""")

SELECT_POINTS = text("""
    SELECT code, id, site_id, low, high, in_range_count, series_id, last_value, last_at
    FROM points WHERE site_id = ANY(:site_ids) AND archived_at IS NULL
""")

SELECT_DEVICES = text("""
    SELECT code, id, site_id, state, state_since, state_reported_at, interval_start_at
    FROM devices WHERE site_id = ANY(:site_ids) AND archived_at IS NULL
""")

# The writes that every batch needs, in one round trip. It rolls up only the inserted rows, and returns
# the readings that were already stored.
SAVE_REPORTS = text("""
    WITH new AS (
        SELECT * FROM unnest(
            CAST(:reading_series_id AS int[]), CAST(:reading_at AS timestamptz[]),
            CAST(:reading_value AS float8[])
        ) AS new (series_id, at, value)
    ), inserted AS (
        INSERT INTO readings (series_id, at, value) SELECT * FROM new ON CONFLICT DO NOTHING
        RETURNING series_id, at, value
    ), rolled_up AS (
        INSERT INTO hourly_rollups AS rollups
            (series_id, hour, min_value, max_value, value_sum, reading_count)
        SELECT series_id, date_bin('1 hour', at, timestamptz 'epoch'),
            min(value), max(value), sum(value), count(*)
        FROM inserted GROUP BY 1, 2
        ON CONFLICT (series_id, hour) DO UPDATE SET
            min_value = least(rollups.min_value, excluded.min_value),
            max_value = greatest(rollups.max_value, excluded.max_value),
            value_sum = rollups.value_sum + excluded.value_sum,
            reading_count = rollups.reading_count + excluded.reading_count
    ), updated_points AS (
        UPDATE points SET last_value = new.last_value, last_at = new.last_at,
            in_range_count = new.in_range_count
        FROM unnest(
            CAST(:series_id AS int[]), CAST(:last_value AS float8[]), CAST(:last_at AS timestamptz[]),
            CAST(:in_range_count AS int[])
        ) AS new (series_id, last_value, last_at, in_range_count)
        WHERE points.series_id = new.series_id
    ), updated_sites AS (
        UPDATE sites SET last_report_at = new.last_report_at, online_since = new.online_since,
            has_outage_alarm = new.has_outage_alarm, clock_offset_s = new.clock_offset_s
        FROM unnest(
            CAST(:id AS uuid[]), CAST(:last_report_at AS timestamptz[]), CAST(:online_since AS timestamptz[]),
            CAST(:has_outage_alarm AS boolean[]), CAST(:clock_offset_s AS float8[])
        ) AS new (id, last_report_at, online_since, has_outage_alarm, clock_offset_s)
        WHERE sites.id = new.id
    )
    SELECT series_id, at FROM new EXCEPT SELECT series_id, at FROM inserted
""")

UPDATE_DEVICES = text("""
    UPDATE devices SET state = new.state, state_since = new.state_since,
        state_reported_at = new.state_reported_at, interval_start_at = new.interval_start_at
    FROM unnest(
        CAST(:id AS uuid[]), CAST(:state AS text[]), CAST(:state_since AS timestamptz[]),
        CAST(:state_reported_at AS timestamptz[]), CAST(:interval_start_at AS timestamptz[])
    ) AS new (id, state, state_since, state_reported_at, interval_start_at)
    WHERE devices.id = new.id
""")

UPSERT_STATE_INTERVALS = text("""
    INSERT INTO device_state_intervals (device_id, start_at, last_reported_at, state)
    SELECT * FROM unnest(
        CAST(:device_id AS uuid[]), CAST(:start_at AS timestamptz[]),
        CAST(:last_reported_at AS timestamptz[]), CAST(:state AS text[])
    )
    ON CONFLICT (device_id, start_at) DO UPDATE SET last_reported_at = excluded.last_reported_at
""")

# Cuts a gap into each interval that a backfilled state contradicts, for INSERT_LATE_STATES to fill.
# The interval resumes offlineAfterMin later at the latest, by when its own state was reported again.
SPLIT_STATE_INTERVALS = text("""
    WITH conflicts AS (
        SELECT covering.*, new.at, lag(new.at) OVER by_time IS NULL AS is_first,
            lead(new.at) OVER by_time - interval '1 microsecond' AS resumed_until,
            least(covering.last_reported_at, new.at + interval '1 minute' * offline_after_min) AS resumed_at
        FROM unnest(CAST(:device_id AS uuid[]), CAST(:start_at AS timestamptz[]), CAST(:state AS text[]))
            AS new (device_id, at, state), settings, LATERAL (
                SELECT * FROM device_state_intervals WHERE device_id = new.device_id AND start_at < new.at
                ORDER BY start_at DESC LIMIT 1
            ) AS covering
        WHERE new.at < covering.last_reported_at AND new.state <> covering.state
        WINDOW by_time AS (PARTITION BY covering.device_id, covering.start_at ORDER BY new.at)
    ), truncated AS (
        UPDATE device_state_intervals AS intervals SET last_reported_at = at - interval '1 microsecond'
        FROM conflicts
        WHERE is_first AND intervals.device_id = conflicts.device_id
            AND intervals.start_at = conflicts.start_at
    ), resumed AS (
        INSERT INTO device_state_intervals (device_id, start_at, last_reported_at, state)
        SELECT device_id, resumed_at, coalesce(resumed_until, last_reported_at), state FROM conflicts
        WHERE resumed_at <= coalesce(resumed_until, last_reported_at)
    )
    UPDATE devices SET interval_start_at = resumed_at, state_since = resumed_at
    FROM conflicts WHERE resumed_until IS NULL AND (id, interval_start_at) = (device_id, start_at)
""")

# A backfilled state enters the history unless an interval already covers its time.
INSERT_LATE_STATES = text("""
    INSERT INTO device_state_intervals (device_id, start_at, last_reported_at, state)
    SELECT device_id, start_at, start_at, state
    FROM unnest(CAST(:device_id AS uuid[]), CAST(:start_at AS timestamptz[]), CAST(:state AS text[]))
        AS new (device_id, start_at, state)
    WHERE new.start_at > coalesce((
        SELECT last_reported_at FROM device_state_intervals AS previous
        WHERE previous.device_id = new.device_id AND previous.start_at <= new.start_at
        ORDER BY previous.start_at DESC LIMIT 1
    ), '-infinity')
    ON CONFLICT DO NOTHING
""")

UPSERT_REJECTIONS = text("""
    INSERT INTO gateway_rejections AS rejections (site_id, code, reason, occurrence_count, last_at)
    SELECT *, CAST(:now AS timestamptz) FROM unnest(
        CAST(:site_id AS uuid[]), CAST(:code AS text[]), CAST(:reason AS text[]), CAST(:count AS int[])
    )
    ON CONFLICT (site_id, code, reason) DO UPDATE SET
        occurrence_count = rejections.occurrence_count + excluded.occurrence_count, last_at = excluded.last_at
""")
