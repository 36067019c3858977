"""Create picks, matches and messages"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel_id",
            sa.Text(),
            sa.Computed(
                "id::text || ':' || user_a_id::text || ':' || user_b_id::text", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("chat_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "expired", "blocked", name="matchstate", native_enum=False, length=32),
            server_default="open",
            nullable=False,
        ),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_matches_users_in_order")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_matches_event_id")),
        sa.ForeignKeyConstraint(["user_a_id"], ["users.id"], name=op.f("fk_matches_user_a_id")),
        sa.ForeignKeyConstraint(["user_b_id"], ["users.id"], name=op.f("fk_matches_user_b_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint(
            "event_id",
            "user_a_id",
            "user_b_id",
            name=op.f("uq_matches_event_id_user_a_id_user_b_id"),
        ),
    )
    op.create_index(
        op.f("ix_matches_chat_expires_at"),
        "matches",
        ["chat_expires_at"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(op.f("ix_matches_user_a_id"), "matches", ["user_a_id"], unique=False)
    op.create_index(op.f("ix_matches_user_b_id"), "matches", ["user_b_id"], unique=False)
    op.create_table(
        "pick_submissions",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_opted_out", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_pick_submissions_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pick_submissions_user_id")
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_pick_submissions")),
    )
    op.create_index(
        op.f("ix_pick_submissions_user_id"), "pick_submissions", ["user_id"], unique=False
    )
    op.create_table(
        "picks",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("from_user_id <> to_user_id", name=op.f("ck_picks_distinct_users")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_picks_event_id")),
        sa.ForeignKeyConstraint(["from_user_id"], ["users.id"], name=op.f("fk_picks_from_user_id")),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"], name=op.f("fk_picks_to_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_picks")),
        sa.UniqueConstraint(
            "event_id",
            "from_user_id",
            "to_user_id",
            name=op.f("uq_picks_event_id_from_user_id_to_user_id"),
        ),
    )
    op.create_index(op.f("ix_picks_from_user_id"), "picks", ["from_user_id"], unique=False)
    op.create_index(op.f("ix_picks_to_user_id"), "picks", ["to_user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["match_id"], ["matches.id"], name=op.f("fk_messages_match_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("match_id", "sequence", name=op.f("uq_messages_match_id_sequence")),
        sa.UniqueConstraint(
            "sender_id",
            "match_id",
            "client_message_id",
            name=op.f("uq_messages_sender_id_match_id_client_message_id"),
        ),
    )
    op.create_table(
        "read_positions",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_read_positions_match_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_positions_user_id")),
        sa.PrimaryKeyConstraint("match_id", "user_id", name=op.f("pk_read_positions")),
    )
    op.create_index(op.f("ix_read_positions_user_id"), "read_positions", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_read_positions_user_id"), table_name="read_positions")
    op.drop_table("read_positions")
    op.drop_table("messages")
    op.drop_index(op.f("ix_picks_to_user_id"), table_name="picks")
    op.drop_index(op.f("ix_picks_from_user_id"), table_name="picks")
    op.drop_table("picks")
    op.drop_index(op.f("ix_pick_submissions_user_id"), table_name="pick_submissions")
    op.drop_table("pick_submissions")
    op.drop_index(op.f("ix_matches_user_b_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_user_a_id"), table_name="matches")
    op.drop_index(
        op.f("ix_matches_chat_expires_at"),
        table_name="matches",
        postgresql_where=sa.text("state = 'open'"),
    )
    op.drop_table("matches")
