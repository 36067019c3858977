from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import create_alembic_config, create_temporary_database
from wellmet.core.database import get_driver_url
from wellmet.core.models import load_metadata


def connect_to_database(database_url):
    return create_engine(get_driver_url(database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(database_url):
    with connect_to_database(database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


def test_downgrades_remove_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        with connect_to_database(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
