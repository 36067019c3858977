"""The health check for load balancers and monitoring."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from wellmet.core.context import Context
from wellmet.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: Context) -> Health:
    """Answer 200 when the database answers, and 503 otherwise."""
    await context.database.fetch_rows(select(1))
    return Health(status="ok")
