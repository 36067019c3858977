"""What an entry point hands to the application, and how routes and jobs receive it."""

from dataclasses import dataclass
from typing import Annotated, Self

from fastapi import Depends, Request

from wellmet.adapters.mailer import Mailer
from wellmet.adapters.payment_gateway import PaymentGateway
from wellmet.adapters.photo_store import PhotoStore
from wellmet.adapters.push_sender import PushSender
from wellmet.core.clock import Clock
from wellmet.core.database import Database
from wellmet.core.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Adapters:
    clock: Clock
    database: Database
    mailer: Mailer
    payment_gateway: PaymentGateway
    photo_store: PhotoStore
    push_sender: PushSender


@dataclass(frozen=True, kw_only=True)
class AppContext(Adapters):
    settings: Settings

    @classmethod
    def from_adapters(cls, settings: Settings, adapters: Adapters) -> Self:
        return cls(**{**vars(adapters), "settings": settings})


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
