from uuid import UUID

from fastapi import APIRouter, Depends, Response

from wellmet.accounts.deletion_preview import fetch_deletion_preview
from wellmet.accounts.export import build_export_link, fetch_data_export
from wellmet.accounts.schemas import DataExport, DeletionPreview, ExportLink
from wellmet.auth.dependencies import CurrentUser
from wellmet.auth.sessions import authenticate_session
from wellmet.core.context import Context
from wellmet.core.signing import verify_signed_url
from wellmet.workflows.delete_account import delete_account

router = APIRouter(tags=["accounts"])


@router.get("/me/deletion-preview")
async def get_deletion_preview(current_user: CurrentUser, context: Context) -> DeletionPreview:
    return await fetch_deletion_preview(context, user_id=current_user.id)


@router.delete("/me", status_code=204)
async def delete_own_account(current_user: CurrentUser, context: Context) -> None:
    await delete_account(context, user_id=current_user.id)


@router.post("/me/export")
async def create_export_link(current_user: CurrentUser, context: Context) -> ExportLink:
    return build_export_link(context, session_id=current_user.session_id)


@router.get(
    "/exports/{session_id}", response_model=DataExport, dependencies=[Depends(verify_signed_url)]
)
async def download_export(session_id: UUID, context: Context) -> Response:
    user = await authenticate_session(context, session_id)
    export = await fetch_data_export(context, user_id=user.id)
    return Response(
        export.model_dump_json(indent=2),
        media_type="application/json",
        headers={
            "Content-Disposition": 'attachment; filename="wellmet-data.json"',
            "Cache-Control": "no-store",
        },
    )
