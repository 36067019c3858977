"""Create rotations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "rotations",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("round_count", sa.Integer(), nullable=False),
        sa.Column("round_minutes", sa.Integer(), nullable=False),
        sa.Column("excluded_booking_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("current_round_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("round_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_rotations_event_id")),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_rotations")),
    )
    op.create_table(
        "rotation_assignments",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("table_number", sa.Integer(), nullable=True),
        sa.Column("partner_booking_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_rotation_assignments_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["rotations.event_id"], name=op.f("fk_rotation_assignments_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["partner_booking_id"],
            ["bookings.id"],
            name=op.f("fk_rotation_assignments_partner_booking_id"),
        ),
        sa.PrimaryKeyConstraint(
            "event_id", "booking_id", "round_number", name=op.f("pk_rotation_assignments")
        ),
        sa.UniqueConstraint(
            "booking_id",
            "partner_booking_id",
            name=op.f("uq_rotation_assignments_booking_id_partner_booking_id"),
        ),
    )


def downgrade() -> None:
    op.drop_table("rotation_assignments")
    op.drop_table("rotations")
