"""Initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


# Triggers also cover cascades and changes made in the database console.
# Maps the name of each trigger and its function to (event, statement).
TRIGGERS = {
    "list_photo_files": (
        "AFTER DELETE ON photos FOR EACH ROW",
        """
        INSERT INTO unreferenced_files (storage_id)
        VALUES (OLD.storage_id), (OLD.thumbnail_storage_id) ON CONFLICT DO NOTHING
        """,
    ),
    "list_voice_file": (
        "AFTER DELETE ON voice_attachments FOR EACH ROW",
        """
        INSERT INTO unreferenced_files (storage_id) VALUES (OLD.storage_id) ON CONFLICT DO NOTHING
        """,
    ),
    "publish_deleted_session": (
        "AFTER DELETE ON user_sessions FOR EACH ROW",
        """
        PERFORM pg_notify('revoked_sessions', OLD.id::text)
        """,
    ),
    "publish_banned_sessions": (
        "AFTER UPDATE OF banned_at ON users FOR EACH ROW WHEN (NEW.banned_at IS NOT NULL)",
        """
        PERFORM pg_notify('revoked_sessions', id::text) FROM user_sessions WHERE user_id = NEW.id
        """,
    ),
    "delete_hidden_report_notifications": (
        "AFTER UPDATE OF hidden_at ON reports FOR EACH ROW WHEN (NEW.hidden_at IS NOT NULL)",
        """
        DELETE FROM notifications
        WHERE match_id IN (SELECT id FROM matches WHERE NEW.id IN (report_a_id, report_b_id))
        """,
    ),
    "delete_hidden_offer_notifications": (
        "AFTER UPDATE OF hidden_at ON witness_offers FOR EACH ROW WHEN (NEW.hidden_at IS NOT NULL)",
        """
        DELETE FROM notifications WHERE offer_id = NEW.id
        """,
    ),
}


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "unreferenced_files",
        sa.Column("storage_id", sa.Uuid(), nullable=False),
        sa.Column("upload_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("storage_id", name=op.f("pk_unreferenced_files")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("pseudonym", sa.Text(), nullable=False),
        sa.Column("notify_matches", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("notify_appeals", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("appeal_radius_km", sa.Integer(), server_default="5", nullable=False),
        sa.Column("push_enabled", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("banned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email_hash", name=op.f("uq_users_email_hash")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("appeal", "match", "offer", "contact_request", name="targettype"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "target_type", "target_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("flagger_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("appeal", "match", "offer", "contact_request", name="targettype"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("flagged_text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_flags_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["flagger_id"], ["users.id"], name=op.f("fk_flags_flagger_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
        sa.UniqueConstraint(
            "flagger_id",
            "target_type",
            "target_id",
            name=op.f("uq_flags_flagger_id_target_type_target_id"),
        ),
    )
    op.create_index(op.f("ix_flags_author_id"), "flags", ["author_id"], unique=False)
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind", sa.Enum("report", "offer", "sign_in_code", name="ratelimitkind"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("subject_hash", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(user_id, subject_hash) = 1", name=op.f("ck_rate_limit_events_one_subject")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_rate_limit_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_subject_hash"),
        "rate_limit_events",
        ["subject_hash"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rate_limit_events_user_id"), "rate_limit_events", ["user_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_number", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("geohash7", sa.Text(), nullable=False),
        sa.Column("plate_hash", sa.LargeBinary(), nullable=True),
        sa.Column("plate_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum(
                "car", "van", "truck", "bus", "motorcycle", "bicycle", "other", name="vehicletype"
            ),
            nullable=False,
        ),
        sa.Column(
            "vehicle_colour",
            sa.Enum(
                "white",
                "silver",
                "grey",
                "black",
                "blue",
                "red",
                "green",
                "yellow",
                "orange",
                "brown",
                name="vehiclecolour",
            ),
            nullable=True,
        ),
        sa.Column("description", sa.LargeBinary(), nullable=False),
        sa.Column("rounded_occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cell_lat", sa.Double(), nullable=False),
        sa.Column("cell_lng", sa.Double(), nullable=False),
        sa.Column("masked_description", sa.LargeBinary(), nullable=False),
        sa.Column("share_description_with_matches", sa.Boolean(), nullable=False),
        sa.Column("seek_witnesses", sa.Boolean(), nullable=False),
        sa.Column("appeal_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("criteria_edit_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_reports_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("case_number", name=op.f("uq_reports_case_number")),
        sa.UniqueConstraint(
            "owner_id", "idempotency_key", name=op.f("uq_reports_owner_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_reports_open_appeals",
        "reports",
        ["rounded_occurred_at", "id", "cell_lat", "cell_lng"],
        unique=False,
        postgresql_where=sa.text("seek_witnesses AND hidden_at IS NULL"),
    )
    op.create_index("ix_reports_owner", "reports", ["owner_id", "occurred_at", "id"], unique=False)
    op.create_index("ix_reports_plate", "reports", ["plate_hash", "occurred_at"], unique=False)
    op.create_index("ix_reports_proximity", "reports", ["occurred_at", "lat", "lng"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_a_id", sa.Uuid(), nullable=False),
        sa.Column("report_b_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Enum("plate", "proximity", name="matchreason"), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("delta_min", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invalidated_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("report_a_id < report_b_id", name=op.f("ck_matches_ordered_pair")),
        sa.ForeignKeyConstraint(
            ["report_a_id"], ["reports.id"], name=op.f("fk_matches_report_a_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["report_b_id"], ["reports.id"], name=op.f("fk_matches_report_b_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint(
            "report_a_id", "report_b_id", name=op.f("uq_matches_report_a_id_report_b_id")
        ),
    )
    op.create_index(op.f("ix_matches_report_b_id"), "matches", ["report_b_id"], unique=False)
    op.create_table(
        "verification_links",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.LargeBinary(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_verification_links_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", name=op.f("pk_verification_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_verification_links_token_hash")),
    )
    op.create_table(
        "voice_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("storage_id", sa.Uuid(), nullable=False),
        sa.Column("enc_key_ref", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("transcript", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_voice_attachments_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_voice_attachments_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voice_attachments")),
        sa.UniqueConstraint(
            "owner_id",
            "idempotency_key",
            name=op.f("uq_voice_attachments_owner_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_voice_attachments_report_id"), "voice_attachments", ["report_id"], unique=False
    )
    op.create_table(
        "witness_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("witness_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("witness_number", sa.Integer(), nullable=True),
        sa.Column("statement", sa.LargeBinary(), nullable=True),
        sa.Column("masked_statement", sa.LargeBinary(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("offered", "withdrawn", "acknowledged", name="offerstatus"),
            nullable=False,
        ),
        sa.Column("is_suppressed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_witness_offers_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["witness_id"],
            ["users.id"],
            name=op.f("fk_witness_offers_witness_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_witness_offers")),
        sa.UniqueConstraint(
            "report_id", "witness_id", name=op.f("uq_witness_offers_report_id_witness_id")
        ),
        sa.UniqueConstraint(
            "witness_id",
            "idempotency_key",
            name=op.f("uq_witness_offers_witness_id_idempotency_key"),
        ),
    )
    op.create_table(
        "contact_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("from_report_id", sa.Uuid(), nullable=True),
        sa.Column("to_report_id", sa.Uuid(), nullable=True),
        sa.Column("from_detail", sa.LargeBinary(), nullable=True),
        sa.Column("to_detail", sa.LargeBinary(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "accepted", "declined", "expired", name="contactrequeststatus"),
            nullable=False,
        ),
        sa.Column("is_suppressed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(match_id, offer_id) = 1", name=op.f("ck_contact_requests_one_parent")
        ),
        sa.ForeignKeyConstraint(
            ["from_report_id"],
            ["reports.id"],
            name=op.f("fk_contact_requests_from_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["from_user_id"],
            ["users.id"],
            name=op.f("fk_contact_requests_from_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_contact_requests_match_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"],
            ["witness_offers.id"],
            name=op.f("fk_contact_requests_offer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_report_id"],
            ["reports.id"],
            name=op.f("fk_contact_requests_to_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"],
            ["users.id"],
            name=op.f("fk_contact_requests_to_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_requests")),
    )
    op.create_index(
        op.f("ix_contact_requests_from_report_id"),
        "contact_requests",
        ["from_report_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contact_requests_from_user_id"), "contact_requests", ["from_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_contact_requests_match_id"), "contact_requests", ["match_id"], unique=False
    )
    op.create_index(
        op.f("ix_contact_requests_offer_id"), "contact_requests", ["offer_id"], unique=False
    )
    op.create_index(
        op.f("ix_contact_requests_to_report_id"), "contact_requests", ["to_report_id"], unique=False
    )
    op.create_index(
        op.f("ix_contact_requests_to_user_id"), "contact_requests", ["to_user_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("storage_id", sa.Uuid(), nullable=False),
        sa.Column("thumbnail_storage_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(report_id, offer_id) = 1", name=op.f("ck_photos_one_parent")
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["witness_offers.id"], name=op.f("fk_photos_offer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_photos_report_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint(
            "owner_id", "idempotency_key", name=op.f("uq_photos_owner_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_photos_offer_id"), "photos", ["offer_id"], unique=False)
    op.create_index(op.f("ix_photos_report_id"), "photos", ["report_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "match",
                "witness_offer",
                "contact_request",
                "contact_accepted",
                name="notificationtype",
            ),
            nullable=False,
        ),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("contact_request_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(match_id, offer_id, contact_request_id) = 1",
            name=op.f("ck_notifications_one_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["contact_request_id"],
            ["contact_requests.id"],
            name=op.f("fk_notifications_contact_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_notifications_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"],
            ["witness_offers.id"],
            name=op.f("fk_notifications_offer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["reports.id"],
            name=op.f("fk_notifications_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_contact_request_id"),
        "notifications",
        ["contact_request_id"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_match_id"), "notifications", ["match_id"], unique=False)
    op.create_index(op.f("ix_notifications_offer_id"), "notifications", ["offer_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_report_id"), "notifications", ["report_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        "ix_notifications_user", "notifications", ["user_id", "created_at", "id"], unique=False
    )
    for name, (event, statement) in TRIGGERS.items():
        op.execute(
            f"CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql "
            f"AS $$ BEGIN {statement}; RETURN NULL; END $$"
        )
        op.execute(f"CREATE TRIGGER {name} {event} EXECUTE FUNCTION {name}()")


def downgrade() -> None:
    op.drop_index("ix_notifications_user", table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("NOT read")
    )
    op.drop_index(op.f("ix_notifications_report_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_offer_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_match_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_contact_request_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_photos_report_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_offer_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_contact_requests_to_user_id"), table_name="contact_requests")
    op.drop_index(op.f("ix_contact_requests_to_report_id"), table_name="contact_requests")
    op.drop_index(op.f("ix_contact_requests_offer_id"), table_name="contact_requests")
    op.drop_index(op.f("ix_contact_requests_match_id"), table_name="contact_requests")
    op.drop_index(op.f("ix_contact_requests_from_user_id"), table_name="contact_requests")
    op.drop_index(op.f("ix_contact_requests_from_report_id"), table_name="contact_requests")
    op.drop_table("contact_requests")
    op.drop_table("witness_offers")
    op.drop_index(op.f("ix_voice_attachments_report_id"), table_name="voice_attachments")
    op.drop_table("voice_attachments")
    op.drop_table("verification_links")
    op.drop_index(op.f("ix_matches_report_b_id"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index("ix_reports_proximity", table_name="reports")
    op.drop_index("ix_reports_plate", table_name="reports")
    op.drop_index("ix_reports_owner", table_name="reports")
    op.drop_index(
        "ix_reports_open_appeals",
        table_name="reports",
        postgresql_where=sa.text("seek_witnesses AND hidden_at IS NULL"),
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_rate_limit_events_user_id"), table_name="rate_limit_events")
    op.drop_index(op.f("ix_rate_limit_events_subject_hash"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_index(op.f("ix_flags_author_id"), table_name="flags")
    op.drop_table("flags")
    op.drop_index(op.f("ix_blocks_blocked_user_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("unreferenced_files")
    op.drop_table("sign_in_codes")
    for name in TRIGGERS:
        op.execute(f"DROP FUNCTION {name}")
    for name in (
        "contactrequeststatus",
        "matchreason",
        "notificationtype",
        "offerstatus",
        "ratelimitkind",
        "targettype",
        "vehiclecolour",
        "vehicletype",
    ):
        op.execute(f"DROP TYPE {name}")
