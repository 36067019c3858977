from typing import Annotated

from pydantic import BeforeValidator, Field

from wellmet.core.schemas import ApiModel
from wellmet.users.schemas import Email, UserResponse


def _remove_spaces(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_spaces)]


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
