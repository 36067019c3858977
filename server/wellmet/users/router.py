from fastapi import APIRouter

from wellmet.auth.dependencies import CurrentUser
from wellmet.core.context import Context
from wellmet.users import service
from wellmet.users.models import User
from wellmet.users.schemas import ProfileUpdate, UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_own_account(current_user: CurrentUser, context: Context) -> UserResponse:
    async with context.database.open_read_session() as session:
        user = await session.get_one(User, current_user.id)
    return service.build_user_response(context.settings, user, now=context.clock.get_time())


@router.put("/me/profile")
async def update_profile(
    profile: ProfileUpdate, current_user: CurrentUser, context: Context
) -> UserResponse:
    now = context.clock.get_time()
    async with context.database.begin_transaction() as session:
        user = await service.update_profile(
            session, user_id=current_user.id, profile=profile, now=now
        )
    return service.build_user_response(context.settings, user, now=now)
