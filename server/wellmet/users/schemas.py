from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from wellmet.core.schemas import SINGLE_LINE, ApiModel, Text
from wellmet.users.models import Gender, Role


def normalize_email(address: str) -> str:
    """Return address trimmed and in lower case, or raise ValueError if it is malformed."""
    # test_environment only admits the reserved .test domain, which staging mail relays use.
    result = validate_email(
        address.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return f"{result.local_part}@{result.ascii_domain}".lower()


Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
City = Annotated[Text, Field(min_length=1, max_length=60), SINGLE_LINE]


class ProfileUpdate(ApiModel):
    first_name: Annotated[Text, Field(min_length=2, max_length=30), SINGLE_LINE]
    birth_date: Annotated[date, Field(ge=date(1900, 1, 1))]
    gender: Gender
    interested_in: Annotated[set[Gender], Field(min_length=1)]
    city: City
    bio: Annotated[Text, Field(max_length=300)] = ""
    photo_ids: Annotated[list[UUID], Field(min_length=1, max_length=4)]
    has_matching_consent: bool


class UserResponse(ApiModel):
    """The signed-in user's own account. Never sent to anyone else."""

    id: UUID
    email: str | None
    role: Role
    early_access: bool
    first_name: str | None
    birth_date: date | None
    age: int | None
    gender: Gender | None
    interested_in: list[Gender]
    city: str | None
    bio: str
    photo_ids: list[UUID]
    photo_urls: list[str]
    thumbnail_url: str | None
    has_matching_consent: bool
    is_profile_complete: bool
    created_at: datetime
