from uuid import UUID

from pydantic import Field

from wellmet.core.schemas import ApiModel


class PaymentIntentRequest(ApiModel):
    booking_id: UUID


class PaymentIntentResponse(ApiModel):
    payment_ref: str
    checkout_url: str = Field(description="The processor's hosted payment page")
