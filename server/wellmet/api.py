"""The HTTP API: every feature's routes, with the shared middleware and error handlers."""

from fastapi import FastAPI
from starlette.types import Lifespan

from wellmet.accounts.router import router as accounts_router
from wellmet.auth.router import router as auth_router
from wellmet.bookings.router import router as bookings_router
from wellmet.chat.router import router as chat_router
from wellmet.check_ins.router import router as check_ins_router
from wellmet.core.error_handlers import add_error_handlers
from wellmet.core.health import router as health_router
from wellmet.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from wellmet.core.schemas import MAX_JSON_BYTES, ErrorResponse
from wellmet.events.router import router as events_router
from wellmet.feedback.router import router as feedback_router
from wellmet.hosting.router import router as hosting_router
from wellmet.legal.router import router as legal_router
from wellmet.matching.router import router as matching_router
from wellmet.moderation.router import router as moderation_router
from wellmet.notifications.router import router as notifications_router
from wellmet.payments.router import router as payments_router
from wellmet.photos.processing import MAX_PHOTO_BYTES
from wellmet.photos.router import router as photos_router
from wellmet.rotations.router import router as rotations_router
from wellmet.sharing.router import router as sharing_router
from wellmet.users.router import router as users_router

# Routes are matched in order, so the busiest come first.
ROUTERS = [
    events_router,
    bookings_router,
    payments_router,
    chat_router,
    matching_router,
    notifications_router,
    photos_router,
    auth_router,
    users_router,
    accounts_router,
    feedback_router,
    rotations_router,
    check_ins_router,
    hosting_router,
    moderation_router,
    sharing_router,
    legal_router,
    health_router,
]
MULTIPART_OVERHEAD_BYTES = 4096


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the API. Before it serves requests, its state.context must be an AppContext."""
    api = FastAPI(
        title="Wellmet API",
        version="1.0.0",
        lifespan=lifespan,
        # The schema is committed as openapi.json instead of being served.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "A dependency is unavailable"},
        },
    )
    for router in ROUTERS:
        api.include_router(router)
    add_error_handlers(api)
    api.add_middleware(
        BodyLimitMiddleware,
        max_bytes=MAX_JSON_BYTES,
        max_bytes_by_path={"/photos": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    api.add_middleware(RequestContextMiddleware)
    return api
