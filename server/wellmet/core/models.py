"""The declarative base of every table."""

import enum
import importlib
from datetime import datetime
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Text, func
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

UuidPrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, default=uuid4, server_default=func.gen_random_uuid())
]


def create_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Store enum_class by value in a text column, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: create_enum_type(enum.StrEnum),
        },
    )
    # Fetch generated columns with RETURNING: an async session cannot load them lazily.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012


def load_metadata() -> MetaData:
    """Import each feature's models module and return the metadata of all tables."""
    for path in sorted(Path(__file__).parents[1].glob("*/models.py")):
        importlib.import_module(f"wellmet.{path.parent.name}.models")
    return Base.metadata
