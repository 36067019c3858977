from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from wellmet.core.context import Context
from wellmet.core.templates import render_page
from wellmet.legal.schemas import DocumentId, LegalDocument, Operator
from wellmet.legal.service import build_document

router = APIRouter(tags=["legal"])


@router.get("/operator")
async def get_operator(context: Context) -> Operator:
    settings = context.settings
    return Operator(name=settings.operator_name, support_email=settings.support_email)


@router.get("/legal-documents/{document_id}")
async def get_legal_document(document_id: DocumentId, context: Context) -> LegalDocument:
    return build_document(context.settings, document_id)


@router.get("/legal/{document_id}", response_class=HTMLResponse)
async def get_legal_page(document_id: DocumentId, context: Context) -> HTMLResponse:
    documents = {each_id: build_document(context.settings, each_id) for each_id in DocumentId}
    document = documents.pop(document_id)
    return render_page(context.settings, "legal", document=document, other_documents=documents)
