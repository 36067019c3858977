"""Reserve the hold index for the expiry job"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.drop_index(
        op.f("ix_bookings_hold_expires_at"),
        table_name="bookings",
        postgresql_where="((status)::text = 'held'::text)",
    )
    op.create_index(
        "ix_bookings_unpaid_hold_expires_at",
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("is_active AND paid_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_bookings_unpaid_hold_expires_at",
        table_name="bookings",
        postgresql_where=sa.text("is_active AND paid_at IS NULL"),
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where="((status)::text = 'held'::text)",
    )
