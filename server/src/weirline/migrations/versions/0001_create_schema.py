"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "hourly_rollups",
        sa.Column("series_id", sa.Integer(), nullable=False),
        sa.Column("hour", sa.DateTime(timezone=True), nullable=False),
        sa.Column("min_value", sa.Double(), nullable=False),
        sa.Column("max_value", sa.Double(), nullable=False),
        sa.Column("value_sum", sa.Double(), nullable=False),
        sa.Column("reading_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "hour", name=op.f("pk_hourly_rollups")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("window_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "readings",
        sa.Column("series_id", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("series_id", "at", name=op.f("pk_readings")),
    )
    op.create_table(
        "settings",
        sa.Column("id", sa.Integer(), server_default="1", autoincrement=False, nullable=False),
        sa.Column("support_phone", sa.Text(), server_default="", nullable=False),
        sa.Column("support_email", sa.Text(), server_default="", nullable=False),
        sa.Column("offline_after_min", sa.Integer(), server_default="15", nullable=False),
        sa.Column("command_timeout_s", sa.Integer(), server_default="60", nullable=False),
        sa.Column("escalate_after_min", sa.Integer(), server_default="15", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="Asia/Shanghai", nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settings")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=False),
        sa.Column("inspection_interval_days", sa.Integer(), nullable=True),
        sa.Column("inspections_tracked_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("inspection_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("gateway_key_hash", sa.LargeBinary(), nullable=True),
        sa.Column("last_report_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("online_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_outage_alarm", sa.Boolean(), nullable=False),
        sa.Column("clock_offset_s", sa.Double(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
        sa.UniqueConstraint("gateway_key_hash", name=op.f("uq_sites_gateway_key_hash")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("email IS NOT NULL OR role <> 'admin'", name=op.f("ck_users_admin_has_email")),
        sa.CheckConstraint("email IS NOT NULL OR phone IS NOT NULL", name=op.f("ck_users_has_identifier")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "uq_users_active_email", "users", ["email"], unique=True, postgresql_where=sa.text("active")
    )
    op.create_index(
        "uq_users_active_phone", "users", ["phone"], unique=True, postgresql_where=sa.text("active")
    )
    op.create_table(
        "assignments",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_assignments_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_assignments_user_id")),
        sa.PrimaryKeyConstraint("site_id", "user_id", name=op.f("pk_assignments")),
    )
    op.create_index(op.f("ix_assignments_user_id"), "assignments", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_type", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_audit_entries_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_audit_entries_sequence_number")),
    )
    op.create_index(
        op.f("ix_audit_entries_site_id_sequence_number"),
        "audit_entries",
        ["site_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creation_index", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("controllable", sa.Boolean(), nullable=False),
        sa.Column("min_set", sa.Double(), nullable=True),
        sa.Column("max_set", sa.Double(), nullable=True),
        sa.Column("setpoint_unit", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("state_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("state_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("interval_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lockout_user_id", sa.Uuid(), nullable=True),
        sa.Column("lockout_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lockout_reason", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(min_set IS NULL) = (max_set IS NULL)", name=op.f("ck_devices_paired_limits")),
        sa.CheckConstraint("min_set <= max_set", name=op.f("ck_devices_ordered_limits")),
        sa.CheckConstraint(
            "num_nulls(lockout_user_id, lockout_at, lockout_reason) IN (0, 3)",
            name=op.f("ck_devices_whole_lockout"),
        ),
        sa.ForeignKeyConstraint(["lockout_user_id"], ["users.id"], name=op.f("fk_devices_lockout_user_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_devices_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        "uq_devices_code",
        "devices",
        ["site_id", "code"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("file_path", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_documents_site_id")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_documents_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_created_at_id"), "documents", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_documents_site_id"), "documents", ["site_id"], unique=False)
    op.create_table(
        "gateway_rejections",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("occurrence_count", sa.BigInteger(), nullable=False),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_gateway_rejections_site_id")),
        sa.PrimaryKeyConstraint("site_id", "code", "reason", name=op.f("pk_gateway_rejections")),
    )
    op.create_table(
        "hj212_bindings",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("mn", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.LargeBinary(), nullable=False),
        sa.Column("last_frame_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_real_time_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_aggregate_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_hj212_bindings_site_id")),
        sa.PrimaryKeyConstraint("site_id", name=op.f("pk_hj212_bindings")),
        sa.UniqueConstraint("mn", name=op.f("uq_hj212_bindings_mn")),
    )
    op.create_table(
        "mail_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("alarm_count", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mail_deliveries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_deliveries")),
    )
    op.create_index(
        op.f("ix_mail_deliveries_created_at_id"), "mail_deliveries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_mail_deliveries_user_id_attempted_at"),
        "mail_deliveries",
        ["user_id", "attempted_at"],
        unique=False,
    )
    op.create_index(
        "uq_mail_deliveries_retrying",
        "mail_deliveries",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'retrying'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("template_key", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("link_type", sa.Text(), nullable=True),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_messages_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_messages_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["user_id", "site_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_messages_user_id_created_at_id"), "messages", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("remaining_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id")),
        sa.PrimaryKeyConstraint("identifier", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "site_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_site_events_author_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_site_events_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_events")),
    )
    op.create_index(
        "ix_site_events_inspections",
        "site_events",
        ["site_id", "occurred_at"],
        unique=False,
        postgresql_where=sa.text("type = 'inspection'"),
    )
    op.create_index(
        op.f("ix_site_events_site_id_occurred_at_id"),
        "site_events",
        ["site_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_reason", sa.Text(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'recording') = (end_at IS NULL)", name=op.f("ck_tracks_end_matches_status")
        ),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_tracks_end_after_start")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tracks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracks")),
    )
    op.create_index(op.f("ix_tracks_start_at_id"), "tracks", ["start_at", "id"], unique=False)
    op.create_index(
        op.f("ix_tracks_user_id_start_at_id"), "tracks", ["user_id", "start_at", "id"], unique=False
    )
    op.create_index(
        "uq_tracks_recording",
        "tracks",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'recording'"),
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_cause", sa.Text(), nullable=True),
        sa.Column("result_status", sa.Text(), nullable=True),
        sa.Column("result_reason", sa.Text(), nullable=True),
        sa.Column("result_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(action = 'set') = (value IS NOT NULL)", name=op.f("ck_commands_value_for_set")),
        sa.CheckConstraint(
            "(status = 'pending') = (resolved_at IS NULL)", name=op.f("ck_commands_resolved_unless_pending")
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_commands_device_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_commands_site_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_commands_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index("ix_commands_history", "commands", ["device_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_commands_pending_site",
        "commands",
        ["site_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "uq_commands_pending",
        "commands",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "device_state_intervals",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_state_intervals_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", "start_at", name=op.f("pk_device_state_intervals")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("file_path", sa.Text(), nullable=False),
        sa.Column("thumbnail_path", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["site_events.id"], name=op.f("fk_photos_event_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_event_id"), "photos", ["event_id"], unique=False)
    op.create_index(
        "ix_photos_unattached",
        "photos",
        ["uploaded_at"],
        unique=False,
        postgresql_where=sa.text("event_id IS NULL"),
    )
    op.create_table(
        "points",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("low", sa.Double(), nullable=True),
        sa.Column("high", sa.Double(), nullable=True),
        sa.Column("stale_after_min", sa.Integer(), nullable=True),
        sa.Column("last_value", sa.Double(), nullable=True),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_range_count", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("low < high", name=op.f("ck_points_ordered_thresholds")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_points_device_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_points_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points")),
        sa.UniqueConstraint("series_id", name=op.f("uq_points_series_id")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        "uq_points_code",
        "points",
        ["site_id", "code"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "track_points",
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["track_id"], ["tracks.id"], name=op.f("fk_track_points_track_id")),
        sa.PrimaryKeyConstraint("track_id", "at", name=op.f("pk_track_points")),
    )
    op.create_table(
        "alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("point_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("start_value", sa.Double(), nullable=True),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("upgraded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_upgraded_after_ack", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("ack_by", sa.Uuid(), nullable=True),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("close_note", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_at IS NOT NULL)", name=op.f("ck_alarms_closed_has_time")
        ),
        sa.ForeignKeyConstraint(["ack_by"], ["users.id"], name=op.f("fk_alarms_ack_by")),
        sa.ForeignKeyConstraint(["closed_by"], ["users.id"], name=op.f("fk_alarms_closed_by")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_alarms_device_id")),
        sa.ForeignKeyConstraint(["point_id"], ["points.id"], name=op.f("fk_alarms_point_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_alarms_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarms")),
    )
    op.create_index(
        "ix_alarms_history",
        "alarms",
        ["closed_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_alarms_open", "alarms", ["site_id"], unique=False, postgresql_where=sa.text("closed_at IS NULL")
    )
    op.create_index(
        "ix_alarms_site_history",
        "alarms",
        ["site_id", "closed_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_alarms_stale_history",
        "alarms",
        ["point_id", "start_at"],
        unique=False,
        postgresql_where=sa.text("kind = 'offline'"),
    )
    op.create_index(op.f("ix_alarms_start_at"), "alarms", ["start_at"], unique=False)
    op.create_index(
        "uq_alarms_open_fault",
        "alarms",
        ["device_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL AND kind = 'device_fault'"),
    )
    op.create_index(
        "uq_alarms_open_offline",
        "alarms",
        ["site_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL AND kind = 'offline' AND point_id IS NULL"),
    )
    op.create_index(
        "uq_alarms_open_stale",
        "alarms",
        ["point_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL AND kind = 'offline'"),
    )
    op.create_index(
        "uq_alarms_open_threshold",
        "alarms",
        ["point_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL AND kind IN ('high', 'low')"),
    )
    op.create_table(
        "alarm_escalations",
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["alarm_id"], ["alarms.id"], name=op.f("fk_alarm_escalations_alarm_id")),
        sa.PrimaryKeyConstraint("alarm_id", "reason", name=op.f("pk_alarm_escalations")),
    )
    op.create_table(
        "alarm_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["alarm_id"], ["alarms.id"], name=op.f("fk_alarm_mails_alarm_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alarm_mails_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarm_mails")),
    )
    op.create_index(op.f("ix_alarm_mails_alarm_id"), "alarm_mails", ["alarm_id"], unique=False)
    op.create_index(
        "uq_alarm_mails_pending",
        "alarm_mails",
        ["user_id", "alarm_id", "reason"],
        unique=True,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.execute("INSERT INTO settings DEFAULT VALUES")
