from fastapi import APIRouter, Request

from wellmet.auth.dependencies import CurrentUser
from wellmet.auth.schemas import CodeRequest, CodeVerification, SessionResponse
from wellmet.auth.sessions import revoke_session
from wellmet.auth.sign_in import send_sign_in_code, verify_sign_in_code
from wellmet.core.context import Context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=204)
async def request_code(body: CodeRequest, request: Request, context: Context) -> None:
    """Mail a sign-in code. The answer is the same for known and unknown addresses."""
    client_ip = request.client.host if request.client else "unknown"
    await send_sign_in_code(context, email=body.email, client_ip=client_ip)


@router.post("/verify")
async def verify_code(body: CodeVerification, context: Context) -> SessionResponse:
    return await verify_sign_in_code(context, email=body.email, code=body.code)


@router.post("/sign-out", status_code=204)
async def end_session(current_user: CurrentUser, context: Context) -> None:
    async with context.database.begin_transaction() as session:
        await revoke_session(session, session_id=current_user.session_id)
