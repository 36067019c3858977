from fastapi import APIRouter

from wellmet.core.settings import Settings


class DevPaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings


def create_payment_router(gateway: DevPaymentGateway) -> APIRouter:
    return APIRouter()
