from uuid import UUID

from wellmet.core.schemas import ApiModel


class UploadedPhoto(ApiModel):
    id: UUID
    url: str
