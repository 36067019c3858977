from datetime import date
from enum import StrEnum

from pydantic import Field

from wellmet.core.schemas import ApiModel


class DocumentId(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"
    DELETE_ACCOUNT = "delete-account"


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str] = Field(default=[])
    items: list[str] = Field(default=[], description="A bulleted list below the paragraphs")


class LegalDocument(ApiModel):
    title: str
    summary: str
    updated_on: date
    sections: list[LegalSection]


class Operator(ApiModel):
    name: str
    support_email: str
