"""The legal texts. One TOML file in documents/ is the source of both a screen and a public page."""

import tomllib
from functools import cache
from importlib.resources import files

from wellmet.core.settings import Settings
from wellmet.legal.schemas import DocumentId, LegalDocument, LegalSection


@cache
def _read_source(document_id: DocumentId) -> LegalDocument:
    path = files("wellmet.legal") / "documents" / f"{document_id}.toml"
    return LegalDocument.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))


def build_document(settings: Settings, document_id: DocumentId) -> LegalDocument:
    """Return the document with its {operator_name} and {support_email} placeholders filled."""

    def fill_placeholders(text: str) -> str:
        return text.format(
            operator_name=settings.operator_name, support_email=settings.support_email
        )

    source = _read_source(document_id)
    return LegalDocument(
        title=source.title,
        summary=fill_placeholders(source.summary),
        updated_on=source.updated_on,
        sections=[
            LegalSection(
                heading=section.heading,
                paragraphs=[fill_placeholders(text) for text in section.paragraphs],
                items=[fill_placeholders(text) for text in section.items],
            )
            for section in source.sections
        ],
    )
