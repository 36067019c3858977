"""Draft a migration from the models: python -m dev.create_migration "Add the feedback table" """

import sys

from alembic import command
from alembic.script import ScriptDirectory

from dev.databases import create_alembic_config, create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        head = ScriptDirectory.from_config(config).get_current_head()
        command.revision(config, sys.argv[1], autogenerate=True, rev_id=f"{int(head or 0) + 1:04}")
