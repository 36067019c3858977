"""Create accounts, events and bookings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_index(
        op.f("ix_rate_limit_windows_ends_at"), "rate_limit_windows", ["ends_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "suspended_addresses",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_suspended_addresses")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("attendee", "staff", name="role", native_enum=False, length=32),
            server_default="attendee",
            nullable=False,
        ),
        sa.Column("early_access", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("woman", "man", "non_binary", name="gender", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "interested_in",
            postgresql.ARRAY(
                sa.Enum("woman", "man", "non_binary", name="gender", native_enum=False, length=32)
            ),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("matching_consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_profile_complete",
            sa.Boolean(),
            sa.Computed(
                "matching_consent_at IS NOT NULL AND cardinality(photo_ids) > 0", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_role"), "users", ["role"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("profile", "cover", name="photopurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("usage_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_index(op.f("ix_photos_usage_check_at"), "photos", ["usage_check_at"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_expires_at"), "sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "speed_dating",
                "party",
                "run_club",
                "other",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "pairing_format",
            sa.Enum(
                "women_meet_men", "everyone", name="pairingformat", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("venue_name", sa.Text(), nullable=False),
        sa.Column("venue_address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("city_search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="Europe/London", nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("age_min", sa.Integer(), nullable=False),
        sa.Column("age_max", sa.Integer(), nullable=False),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), server_default="GBP", nullable=False),
        sa.Column("early_access_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("public_sale_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column(
            "seat_quotas",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("active_booking_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "gender_booking_counts",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "cancelled",
                "completed",
                name="eventstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("matching_closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(gender_booking_counts ->> 'man')::int <= (seat_quotas ->> 'man')::int",
            name=op.f("ck_events_within_man_quota"),
        ),
        sa.CheckConstraint(
            "(gender_booking_counts ->> 'non_binary')::int <= (seat_quotas ->> 'non_binary')::int",
            name=op.f("ck_events_within_non_binary_quota"),
        ),
        sa.CheckConstraint(
            "(gender_booking_counts ->> 'woman')::int <= (seat_quotas ->> 'woman')::int",
            name=op.f("ck_events_within_woman_quota"),
        ),
        sa.CheckConstraint(
            "active_booking_count BETWEEN 0 AND capacity", name=op.f("ck_events_within_capacity")
        ),
        sa.CheckConstraint("age_min <= age_max", name=op.f("ck_events_age_band_in_order")),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_events_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["cover_photo_id"], ["photos.id"], name=op.f("fk_events_cover_photo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        op.f("ix_events_city_search_key_starts_at"),
        "events",
        ["city_search_key", "starts_at"],
        unique=False,
    )
    op.create_index(op.f("ix_events_cover_photo_id"), "events", ["cover_photo_id"], unique=False)
    op.create_index(op.f("ix_events_status_ends_at"), "events", ["status", "ends_at"], unique=False)
    op.create_index(
        op.f("ix_events_status_starts_at_id"), "events", ["status", "starts_at", "id"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "paid",
                "cancelled",
                "refunded",
                "checked_in",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_active",
            sa.Boolean(),
            sa.Computed("status IN ('held', 'paid', 'checked_in')", persisted=True),
            nullable=False,
        ),
        sa.Column("is_offer", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("amount_pence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "quota_gender",
            sa.Enum("woman", "man", "non_binary", name="gender", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "rotation_side",
            sa.Enum("women", "men", name="rotationside", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("badge_number", sa.Integer(), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_key", sa.Text(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("woman", "man", "non_binary", name="gender", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "interested_in",
            postgresql.ARRAY(
                sa.Enum("woman", "man", "non_binary", name="gender", native_enum=False, length=32)
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_bookings_event_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("code", name=op.f("uq_bookings_code")),
        sa.UniqueConstraint(
            "event_id", "badge_number", name=op.f("uq_bookings_event_id_badge_number")
        ),
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'held'"),
    )
    op.create_index(op.f("ix_bookings_user_id"), "bookings", ["user_id"], unique=False)
    op.create_index(
        "uq_bookings_active_user_event",
        "bookings",
        ["user_id", "event_id"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "rotation_side",
            sa.Enum("women", "men", name="rotationside", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_waitlist_entries_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "user_id", "event_id", name=op.f("uq_waitlist_entries_user_id_event_id")
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_event_id_sequence"),
        "waitlist_entries",
        ["event_id", "sequence"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_waitlist_entries_event_id_sequence"), table_name="waitlist_entries")
    op.drop_table("waitlist_entries")
    op.drop_index(
        "uq_bookings_active_user_event",
        table_name="bookings",
        postgresql_where=sa.text("is_active"),
    )
    op.drop_index(op.f("ix_bookings_user_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_hold_expires_at"),
        table_name="bookings",
        postgresql_where=sa.text("status = 'held'"),
    )
    op.drop_table("bookings")
    op.drop_index(op.f("ix_events_status_starts_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_status_ends_at"), table_name="events")
    op.drop_index(op.f("ix_events_cover_photo_id"), table_name="events")
    op.drop_index(op.f("ix_events_city_search_key_starts_at"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_expires_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_photos_usage_check_at"), table_name="photos")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_users_role"), table_name="users")
    op.drop_table("users")
    op.drop_table("suspended_addresses")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_windows_ends_at"), table_name="rate_limit_windows")
    op.drop_table("rate_limit_windows")
