"""Route dependencies that identify and authorise the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wellmet.auth.sessions import AuthenticatedUser, authenticate_session, decode_token
from wellmet.core.context import get_context
from wellmet.core.errors import ForbiddenError, UnauthenticatedError
from wellmet.users.models import Role

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_user(request: Request, credentials: Credentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no Bearer token")
    context = await get_context(request)
    session_id = decode_token(context.settings, credentials.credentials)
    return await authenticate_session(context, session_id)


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_staff(current_user: CurrentUser) -> AuthenticatedUser:
    if current_user.role is not Role.STAFF:
        raise ForbiddenError(f"role={current_user.role} is not {Role.STAFF}")
    return current_user


StaffUser = Annotated[AuthenticatedUser, Depends(require_staff)]
