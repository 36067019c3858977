from datetime import datetime

from sqlalchemy import inspect

from wellmet.core.context import AppContext
from wellmet.core.models import Base


class BaseFactory:
    def __init__(self, context: AppContext) -> None:
        self.context = context

    @property
    def now(self) -> datetime:
        return self.context.clock.get_time()

    async def save_row[T: Base](self, row: T) -> T:
        async with self.context.database.begin_transaction() as session:
            session.add(row)
        return await self.reload_row(row)

    async def reload_row[T: Base](self, row: T) -> T:
        """Return row as the database has it now."""
        async with self.context.database.open_read_session() as session:
            return await session.get_one(type(row), inspect(row).identity)

    async def update_row[T: Base](self, row: T, **columns: object) -> T:
        current_row = await self.reload_row(row)
        for name, value in columns.items():
            setattr(current_row, name, value)
        return await self.save_row(current_row)
