"""The log of staff actions on people and money."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wellmet.audit.models import AuditAction, AuditEntry


def record_staff_action(
    session: AsyncSession,
    action: AuditAction,
    *,
    actor_id: UUID,
    now: datetime,
    user_id: UUID | None = None,
    event_id: UUID | None = None,
    amount_pence: int | None = None,
) -> None:
    """Add an entry that commits or rolls back with the action's own transaction."""
    session.add(
        AuditEntry(
            actor_id=actor_id,
            action=action,
            user_id=user_id,
            event_id=event_id,
            amount_pence=amount_pence,
            created_at=now,
        )
    )
