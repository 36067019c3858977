"""Routes with which browser tests arrange data and move the clock."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

from fastapi import APIRouter, Body
from sqlalchemy.exc import DBAPIError

from dev.databases import delete_all_rows
from dev.factory import Factory
from dev.factory.remote import call_factory_method
from dev.jobs import run_all_jobs
from dev.processor.api import Faults
from dev.seed import seed_database
from wellmet.core.context import AppContext
from wellmet.users.service import get_or_create_user


class OffsetClock:
    """A running clock that can be moved away from the real time."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset


def create_control_router(context: AppContext) -> APIRouter:
    router = APIRouter(prefix="/dev")
    factory = Factory(context)

    @router.post("/reset")
    async def reset_state(
        is_seeded: Annotated[bool, Body(alias="isSeeded", embed=True)] = False,
    ) -> None:
        context.clock.offset = timedelta()
        try:
            await delete_all_rows(context.database)
        except DBAPIError:
            # A job that inserts rows meanwhile causes a deadlock or a foreign key violation.
            await delete_all_rows(context.database)
        context.mailer.emails.clear()
        context.payment_gateway.processor.faults = Faults()
        if is_seeded:
            await seed_database(context)

    @router.post("/sessions")
    async def create_session(email: Annotated[str, Body(embed=True)]) -> dict[str, str]:
        async with context.database.begin_transaction() as session:
            user = await get_or_create_user(session, email=email, now=context.clock.get_time())
        return {"token": await factory.create_token(user=user)}

    @router.post("/clock")
    async def advance_clock(
        advance_seconds: Annotated[float, Body(alias="advanceSeconds", embed=True)],
    ) -> dict[str, datetime]:
        context.clock.offset += timedelta(seconds=advance_seconds)
        return {"now": context.clock.get_time()}

    @router.post("/jobs")
    async def run_jobs() -> None:
        await run_all_jobs(context)

    @router.post("/factory/{method_name}")
    async def call_factory(method_name: str, arguments: dict[str, Any] | None = None) -> object:
        return await call_factory_method(factory, method_name, arguments or {})

    return router
