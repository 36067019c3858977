from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, update

from wellmet.core.database import Database
from wellmet.core.outbox import OutboxRow


async def release_leases(
    database: Database, model: type[OutboxRow], retry_times: Mapping[UUID, datetime | None]
) -> None:
    """Set the due_at of each claimed row in retry_times. Rows deleted meanwhile are skipped."""
    if not retry_times:
        return
    statement = (
        update(model)
        .where(model.id == bindparam("row_id"))
        .values(due_at=bindparam("retry_time"), locked_until=None)
    )
    async with database.begin_transaction() as session:
        connection = await session.connection()
        await connection.execute(
            statement,
            [{"row_id": row_id, "retry_time": time} for row_id, time in retry_times.items()],
        )
