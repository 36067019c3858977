"""The addresses that may not sign in, stored as the keyed hashes of hash_email."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.auth.models import SuspendedAddress


async def suspend_address(session: AsyncSession, *, email_hash: str, now: datetime) -> None:
    await session.execute(
        insert(SuspendedAddress)
        .values(email_hash=email_hash, created_at=now)
        .on_conflict_do_nothing()
    )


async def reinstate_address(session: AsyncSession, *, email_hash: str) -> None:
    await session.execute(delete(SuspendedAddress).where(SuspendedAddress.email_hash == email_hash))
