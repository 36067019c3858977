from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wellmet.core.models import Base, UuidPrimaryKey


class SignInCode(Base):
    """The latest code mailed to an address, and the wrong attempts at that address."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SuspendedAddress(Base):
    """An address that may not sign in, even after its account is deleted."""

    __tablename__ = "suspended_addresses"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
