"""The base of every request and response model, and shared field types."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_JSON_BYTES = 64 * 1024

# Text from a user. PostgreSQL cannot store the NUL character.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

# Annotates Text that is displayed on one line.
SINGLE_LINE = AfterValidator(lambda text: " ".join(text.split()))

# An instant from a user, bounded so that date arithmetic on it cannot overflow.
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ErrorResponse(ApiModel):
    code: str = Field(description="Stable identifier of the error")
    message: str = Field(description="Technical description, not meant for users")
    fields: Mapping[str, str] | None = Field(
        default=None, description="Stable error code for each invalid field"
    )
