"""Index the member search"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

# NFKD separates accents into combining marks, which the pattern then removes.
CREATE_FUNCTION = r"""
CREATE FUNCTION fold_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(
    regexp_replace(normalize(translate(value, '’', ''''), NFKD), '[\u0300-\u036f]', '', 'g')
)
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    op.create_index(
        op.f("ix_reports_reported_email_hash"), "reports", ["reported_email_hash"], unique=False
    )
    op.create_index("ix_users_created_at", "users", ["created_at"], unique=False)
    op.create_index(
        "ix_users_email_search_key",
        "users",
        [sa.literal_column('(email COLLATE "C")'), "id"],
        unique=False,
    )
    op.create_index(
        "ix_users_name_search_key",
        "users",
        [sa.literal_column('(fold_search_text(first_name) COLLATE "C")'), "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_users_name_search_key", table_name="users")
    op.drop_index("ix_users_email_search_key", table_name="users")
    op.drop_index("ix_users_created_at", table_name="users")
    op.drop_index(op.f("ix_reports_reported_email_hash"), table_name="reports")
    op.execute("DROP FUNCTION fold_search_text")
