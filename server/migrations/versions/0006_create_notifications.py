"""Create notifications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "notification_prefs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reminders", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("matches", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("feedback", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("releases", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_prefs_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_prefs")),
    )
    op.create_table(
        "notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder_24h",
                "reminder_2h",
                "picks_open",
                "round_result",
                "new_message",
                "feedback_request",
                "new_event",
                "ticket_confirmed",
                "ticket_refunded",
                "charge_refunded",
                "waitlist_offer",
                "event_changed",
                "event_cancelled",
                "new_report",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column(
            "sender_id",
            sa.Uuid(),
            sa.Computed("(payload ->> 'senderId')::uuid", persisted=True),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "deduplication_key", "user_id", name=op.f("uq_notifications_deduplication_key_user_id")
        ),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_notifications_due_at"), "notifications", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_notifications_sender_id"),
        "notifications",
        ["sender_id"],
        unique=False,
        postgresql_where=sa.text("sender_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread_messages",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("sender_id IS NOT NULL AND read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder_24h",
                "reminder_2h",
                "picks_open",
                "round_result",
                "new_message",
                "feedback_request",
                "new_event",
                "ticket_confirmed",
                "ticket_refunded",
                "charge_refunded",
                "waitlist_offer",
                "event_changed",
                "event_cancelled",
                "new_report",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outgoing_emails_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_created_at"), "outgoing_emails", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_outgoing_emails_due_at"), "outgoing_emails", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_outgoing_emails_user_id_created_at"),
        "outgoing_emails",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "notification_fan_outs",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder_24h",
                "reminder_2h",
                "picks_open",
                "round_result",
                "new_message",
                "feedback_request",
                "new_event",
                "ticket_confirmed",
                "ticket_refunded",
                "charge_refunded",
                "waitlist_offer",
                "event_changed",
                "event_cancelled",
                "new_report",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("after_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_notification_fan_outs_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "event_id", "kind", "due_at", name=op.f("pk_notification_fan_outs")
        ),
    )
    op.create_index(
        op.f("ix_notification_fan_outs_due_at"),
        "notification_fan_outs",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("after_user_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_notification_fan_outs_due_at"),
        table_name="notification_fan_outs",
        postgresql_where=sa.text("after_user_id IS NOT NULL"),
    )
    op.drop_table("notification_fan_outs")
    op.drop_index(op.f("ix_outgoing_emails_user_id_created_at"), table_name="outgoing_emails")
    op.drop_index(op.f("ix_outgoing_emails_due_at"), table_name="outgoing_emails")
    op.drop_index(op.f("ix_outgoing_emails_created_at"), table_name="outgoing_emails")
    op.drop_table("outgoing_emails")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread_messages",
        table_name="notifications",
        postgresql_where=sa.text("sender_id IS NOT NULL AND read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_sender_id"),
        table_name="notifications",
        postgresql_where=sa.text("sender_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_due_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("notification_prefs")
