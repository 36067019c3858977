"""Alembic environment. Reads DATABASE_URL unless the caller passes a database_url attribute."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from wellmet.core.database import get_driver_url
from wellmet.core.models import load_metadata
from wellmet.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
