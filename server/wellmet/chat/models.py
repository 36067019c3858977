from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("match_id", "sequence"),
        UniqueConstraint("sender_id", "match_id", "client_message_id"),
    )

    id: Mapped[UuidPrimaryKey]
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Counts from 1 in each match without gaps, so a client can detect a missed message.
    sequence: Mapped[int]
    client_message_id: Mapped[str | None]
    text: Mapped[str]
    created_at: Mapped[datetime]


class ReadPosition(Base):
    """How far a user has read a chat. There is no row until they first open it."""

    __tablename__ = "read_positions"

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    last_read_sequence: Mapped[int]
