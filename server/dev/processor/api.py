"""The part of Stripe's HTTP API that StripeGateway uses, with faults on demand."""

import time
from collections.abc import Mapping
from copy import deepcopy
from typing import NamedTuple
from urllib.parse import parse_qsl, urlsplit

from dev.processor.account import InvalidRequestError, JsonObject, ProcessorAccount
from wellmet.core.schemas import ApiModel

MIN_CHARGE_PENCE = 30
MIN_SESSION_SECONDS = 30 * 60

type Parameters = dict[str, str]


class ApiResponse(NamedTuple):
    status_code: int
    body: JsonObject


class Faults(ApiModel):
    # Every API call fails with this status.
    error_status: int | None = None
    # The call takes effect before it fails, and its idempotency key replays the failure.
    is_error_after_effect: bool = False
    # Every new refund fails with this reason.
    refund_failure_reason: str | None = None
    is_dropping_callbacks: bool = False


def _build_error(status_code: int, error_type: str, code: str | None = None) -> ApiResponse:
    message = f"The processor stand-in answered with status_code={status_code} and code={code}"
    error = {"type": error_type, "code": code, "message": message}
    return ApiResponse(status_code, {"error": error})


def _build_list(items: list[JsonObject]) -> JsonObject:
    return {"object": "list", "data": items, "has_more": False}


def _get_nested_parameters(parameters: Parameters, name: str) -> Parameters:
    """Return {"key": value} for each parameter that is named name[key]."""
    prefix = f"{name}["
    return {
        key.removeprefix(prefix).removesuffix("]"): value
        for key, value in parameters.items()
        if key.startswith(prefix)
    }


class Processor(ProcessorAccount):
    """An account that answers API requests."""

    def __init__(self) -> None:
        super().__init__()
        self.faults = Faults()
        self.request_count = 0
        self._results_by_key: dict[str, tuple[Parameters, ApiResponse]] = {}

    def handle_request(
        self, method: str, url: str, headers: Mapping[str, str], body: str
    ) -> ApiResponse:
        self.request_count += 1
        if not headers.get("Authorization", "").startswith("Bearer sk_"):
            return _build_error(401, "invalid_request_error")
        if self.faults.error_status and not self.faults.is_error_after_effect:
            return _build_error(self.faults.error_status, "api_error")

        url_parts = urlsplit(url)
        parameters = dict(parse_qsl(body or url_parts.query))
        key = headers.get("Idempotency-Key")
        if key in self._results_by_key:
            first_parameters, first_response = self._results_by_key[key]
            is_repeat = parameters == first_parameters
            return first_response if is_repeat else _build_error(400, "idempotency_error")

        response = self._run_request(method, url_parts.path, parameters)
        if key:
            self._results_by_key[key] = (parameters, deepcopy(response))
        return response

    def _run_request(self, method: str, path: str, parameters: Parameters) -> ApiResponse:
        try:
            response_body = self._route_request(method, path, parameters)
        except InvalidRequestError as error:
            return _build_error(error.status_code, "invalid_request_error", error.code)
        if self.faults.error_status:
            return _build_error(self.faults.error_status, "api_error")
        return ApiResponse(200, response_body)

    def _route_request(self, method: str, path: str, parameters: Parameters) -> JsonObject:
        match method.upper(), path.removeprefix("/v1/").split("/"):
            case "POST", ["checkout", "sessions"]:
                return self._create_session_from_parameters(parameters)
            case "GET", ["checkout", "sessions"]:
                payment_ref = self.get_charge(parameters["payment_intent"]).payment_ref
                return _build_list([self.sessions[payment_ref]] if payment_ref else [])
            case "GET", ["checkout", "sessions", payment_ref]:
                return self.get_session(payment_ref)
            case "POST", ["checkout", "sessions", payment_ref, "expire"]:
                return self.expire_session(payment_ref)
            case "POST", ["refunds"]:
                return self.refund_charge(
                    parameters["payment_intent"], failure_reason=self.faults.refund_failure_reason
                )
            case "GET", ["refunds"]:
                return _build_list(self.get_charge(parameters["payment_intent"]).refunds)
        raise InvalidRequestError("url_invalid", f"{method} {path} is unknown", status_code=404)

    def _create_session_from_parameters(self, parameters: Parameters) -> JsonObject:
        price = _get_nested_parameters(parameters, "line_items[0][price_data]")
        amount_pence = int(price["unit_amount"]) * int(parameters["line_items[0][quantity]"])
        if amount_pence < MIN_CHARGE_PENCE:
            raise InvalidRequestError("amount_too_small", f"amount={amount_pence} is too small")
        if int(parameters["expires_at"]) < time.time() + MIN_SESSION_SECONDS:
            raise InvalidRequestError(None, "expires_at is less than 30 minutes away")
        fields = {
            "mode": parameters["mode"],
            "amount_total": amount_pence,
            "currency": price["currency"],
            "client_reference_id": parameters["client_reference_id"],
            "metadata": _get_nested_parameters(parameters, "metadata"),
            "success_url": parameters["success_url"],
            "cancel_url": parameters["cancel_url"],
        }
        intent_metadata = _get_nested_parameters(parameters, "payment_intent_data[metadata]")
        return self.create_session(fields, intent_metadata=intent_metadata)
