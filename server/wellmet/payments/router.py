from typing import Literal

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from wellmet.auth.dependencies import CurrentUser
from wellmet.bookings.checkout import start_checkout
from wellmet.core.context import Context
from wellmet.core.templates import render_page
from wellmet.payments.schemas import PaymentIntentRequest, PaymentIntentResponse
from wellmet.workflows.confirm_payment import apply_callback

router = APIRouter(prefix="/payments", tags=["payments"])


@router.post("/intents")
async def create_payment_intent(
    body: PaymentIntentRequest, current_user: CurrentUser, context: Context
) -> PaymentIntentResponse:
    """Open a checkout for a held booking, or return the one that is already open."""
    checkout = await start_checkout(context, booking_id=body.booking_id, user_id=current_user.id)
    return PaymentIntentResponse.model_validate(checkout)


@router.post("/confirm")
async def confirm_payment(request: Request, context: Context) -> None:
    """Receive a signed callback from the processor, which repeats it until it gets a 2xx."""
    callback = context.payment_gateway.parse_callback(await request.body(), request.headers)
    if callback is not None:
        await apply_callback(context, callback)


@router.get("/return", response_class=HTMLResponse)
async def get_payment_return_page(
    outcome: Literal["success", "cancel"], context: Context
) -> HTMLResponse:
    """Show where the hosted payment page redirects. Visiting it changes nothing."""
    return render_page(context.settings, "payment_return", is_submitted=outcome == "success")
