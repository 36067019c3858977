from uuid import UUID

from fastapi import APIRouter, Depends, Response, UploadFile

from wellmet.auth.dependencies import CurrentUser, require_staff
from wellmet.core.context import Context
from wellmet.core.signing import verify_signed_url
from wellmet.photos import service
from wellmet.photos.models import PhotoPurpose, PhotoSize
from wellmet.photos.schemas import UploadedPhoto
from wellmet.photos.urls import build_cover_url, build_profile_photo_url

router = APIRouter(tags=["photos"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("/photos", status_code=201)
async def upload_photo(
    file: UploadFile,
    current_user: CurrentUser,
    context: Context,
    purpose: PhotoPurpose = PhotoPurpose.PROFILE,
) -> UploadedPhoto:
    """Store a JPEG, PNG or WebP image. Covers are public, so only staff may upload them."""
    if purpose is PhotoPurpose.COVER:
        await require_staff(current_user)
    photo = await service.create_photo(
        context, owner_id=current_user.id, purpose=purpose, file=file.file
    )
    if purpose is PhotoPurpose.COVER:
        return UploadedPhoto(id=photo.id, url=build_cover_url(context.settings, photo.id))
    url = build_profile_photo_url(context.settings, photo.id, now=photo.created_at)
    return UploadedPhoto(id=photo.id, url=url)


@router.get(
    "/photos/{photo_id}/{size}",
    response_class=JpegResponse,
    dependencies=[Depends(verify_signed_url)],
)
async def get_profile_photo(photo_id: UUID, size: PhotoSize, context: Context) -> JpegResponse:
    content = await service.read_photo(context, photo_id, purpose=PhotoPurpose.PROFILE, size=size)
    return JpegResponse(content, headers={"Cache-Control": "private, max-age=86400"})


@router.get("/covers/{photo_id}/{size}", response_class=JpegResponse)
async def get_cover_photo(photo_id: UUID, size: PhotoSize, context: Context) -> JpegResponse:
    content = await service.read_photo(context, photo_id, purpose=PhotoPurpose.COVER, size=size)
    return JpegResponse(content, headers={"Cache-Control": "public, max-age=31536000, immutable"})
