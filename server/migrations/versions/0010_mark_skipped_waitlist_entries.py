"""Mark skipped waitlist entries"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column(
        "waitlist_entries",
        sa.Column("was_skipped", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.create_index(
        "ix_waitlist_entries_skipped",
        "waitlist_entries",
        ["event_id"],
        unique=False,
        postgresql_where=sa.text("was_skipped"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_waitlist_entries_skipped",
        table_name="waitlist_entries",
        postgresql_where=sa.text("was_skipped"),
    )
    op.drop_column("waitlist_entries", "was_skipped")
