"""Public routes that read no rows."""

from dev.examples.catalogue import Catalogue
from dev.examples.factory import ExampleFactory
from dev.examples.requests import Example

catalogue = Catalogue()


@catalogue.add_routes("GET /health", "GET /operator", "GET /share/font")
async def arrange_empty_request(factory: ExampleFactory) -> Example:
    return Example()


@catalogue.add_routes("GET /legal/{document_id}", "GET /legal-documents/{document_id}")
async def arrange_legal_document(factory: ExampleFactory) -> Example:
    return Example(path={"document_id": "privacy"})


@catalogue.add_routes("GET /share/covers/{event_type}")
async def arrange_default_cover(factory: ExampleFactory) -> Example:
    return Example(path={"event_type": "party"})


@catalogue.add_routes("GET /payments/return")
async def arrange_payment_return(factory: ExampleFactory) -> Example:
    return Example(query={"outcome": "success"})
