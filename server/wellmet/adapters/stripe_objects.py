"""Conversion of Stripe's objects and events to the PaymentGateway types."""

from uuid import UUID

from stripe import Event, StripeObject

from wellmet.adapters.payment_gateway import (
    Callback,
    Checkout,
    DeclinedPayment,
    DisputedCharge,
    ExpiredCheckout,
    FailedRefund,
    OpenCheckout,
    PaidCheckout,
    RefundedCharge,
)

FAILED_REFUND_STATUSES = ("failed", "canceled")


def convert_session(session: StripeObject) -> Checkout:
    if session["payment_status"] == "paid" and session["payment_intent"]:
        return PaidCheckout(
            payment_ref=session["id"],
            charge_ref=session["payment_intent"],
            amount_pence=session["amount_total"],
            currency=session["currency"].upper(),
        )
    if session["status"] == "expired":
        return ExpiredCheckout(payment_ref=session["id"])
    # A completed session whose payment is still processing has no URL.
    return OpenCheckout(payment_ref=session["id"], checkout_url=session.get("url") or "")


def convert_refund_failure(refund: StripeObject) -> FailedRefund | None:
    if refund["status"] not in FAILED_REFUND_STATUSES:
        return None
    return FailedRefund(
        charge_ref=refund["payment_intent"],
        refund_ref=refund["id"],
        reason=refund.get("failure_reason") or "unknown",
    )


def _convert_decline(payment_intent: StripeObject) -> DeclinedPayment | None:
    try:
        return DeclinedPayment(payment_id=UUID(payment_intent["metadata"]["payment_id"]))
    except (KeyError, ValueError):
        # Another system on the same Stripe account created this PaymentIntent.
        return None


def convert_event(event: Event) -> Callback | None:
    subject = event["data"]["object"]
    charge_ref = subject.get("payment_intent")
    match event.type:
        case "checkout.session.completed" | "checkout.session.expired":
            return convert_session(subject)
        case "payment_intent.payment_failed":
            return _convert_decline(subject)
        case "refund.updated" | "refund.failed" if charge_ref:
            return convert_refund_failure(subject)
        # A partial refund sends this event too, with refunded set to false.
        case "charge.refunded" if charge_ref and subject["refunded"]:
            return RefundedCharge(charge_ref=charge_ref)
        case "charge.dispute.created" if charge_ref:
            return DisputedCharge(charge_ref=charge_ref)
    return None
