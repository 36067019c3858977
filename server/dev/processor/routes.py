"""The stand-in over HTTP: Stripe's API, and the routes that play the customer and set faults."""

from typing import Annotated, Literal

from fastapi import APIRouter, Body, HTTPException, Request
from fastapi.responses import JSONResponse

from dev.processor.account import InvalidRequestError, JsonObject
from dev.processor.api import Faults, Processor
from dev.processor.callbacks import CallbackSender

Outcome = Annotated[Literal["success", "decline", "timeout"], Body(embed=True)]


def create_api_router(processor: Processor) -> APIRouter:
    router = APIRouter()

    @router.api_route("/v1/{path:path}", methods=["GET", "POST"])
    async def handle_api_request(request: Request) -> JSONResponse:
        body = (await request.body()).decode()
        response = processor.handle_request(request.method, str(request.url), request.headers, body)
        return JSONResponse(response.body, response.status_code)

    return router


def create_processor_control_router(processor: Processor, sender: CallbackSender) -> APIRouter:
    router = APIRouter(prefix="/dev/payments")

    @router.post("/{payment_ref}/outcome")
    async def submit_outcome(payment_ref: str, outcome: Outcome) -> None:
        """Answer as the customer's bank. After a timeout the checkout is still open."""
        try:
            if outcome == "success":
                processor.pay_session(payment_ref)
            elif outcome == "decline":
                processor.decline_session(payment_ref)
        except InvalidRequestError as error:
            raise HTTPException(409, str(error)) from error
        await sender.send_events()

    @router.post("/faults")
    async def set_faults(faults: Faults) -> None:
        processor.faults = faults

    @router.get("/charges")
    async def list_charges() -> list[JsonObject]:
        return [
            {
                "chargeRef": charge.charge_ref,
                "paymentRef": charge.payment_ref,
                "amountPence": charge.amount_pence,
                "refundedPence": charge.refunded_pence,
                "refundCount": len(charge.refunds),
            }
            for charge in processor.charges.values()
        ]

    return router
