"""Conversion of exceptions to {code, message, fields} responses."""

from collections.abc import Mapping, Sequence
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from wellmet.core.errors import DomainError, ServiceUnavailableError, ValidationFailedError
from wellmet.core.schemas import ErrorResponse

logger = structlog.get_logger()

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}
FIELD_ERROR_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> ValidationFailedError:
    """Summarise Pydantic's errors by top-level field, without repeating the input."""
    errors_by_field = {
        next((part for part in error["loc"] if isinstance(part, str)), "body"): error
        for error in errors
    }
    return ValidationFailedError(
        "; ".join(f"{field}: {error['msg']}" for field, error in errors_by_field.items()),
        fields={
            field: FIELD_ERROR_CODES.get(error["type"], "invalid")
            for field, error in errors_by_field.items()
        },
    )


def convert_database_error(error: OperationalError) -> ServiceUnavailableError:
    logger.warning("database_unavailable", exc_info=error)
    return ServiceUnavailableError("the database is unreachable or a statement timed out")


def _build_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def add_error_handlers(api: FastAPI) -> None:
    @api.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
        return _build_response(error.status_code, body, error.headers)

    @api.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI starts each location with "body", "query" or "path".
        errors = [{**item, "loc": item["loc"][1:]} for item in error.errors()]
        return await handle_domain_error(request, convert_validation_errors(errors))

    @api.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        return await handle_domain_error(request, convert_database_error(error))

    @api.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        body = ErrorResponse(code=code, message=error.detail)
        return _build_response(error.status_code, body, error.headers)

    @api.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and Uvicorn logs it.
        body = ErrorResponse(code="internal_error", message="unexpected server error")
        return _build_response(500, body)
